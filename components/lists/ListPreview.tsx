import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/common/Words';
import type { FoundCalls } from '@/core/calls/readCalls';
import { t } from '@/i18n';
import { callsText, countText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

const CALLS_SHOWN = 6;

interface NotTakenProps {
  why: 'repeated' | 'leftOut' | 'others';
  count: number;
  examples?: string[];
}

function NotTaken({ why, count, examples = [] }: NotTakenProps): ReactNode {
  if (count === 0) return null;
  const shown = count > examples.length ? [...examples, '…'] : examples;
  return (
    <Words as="small" tone="secondary">
      {t(`lists.${why}`, { count, text: countText(count) })}
      {examples.length > 0 ? `: ${shown.join(', ')}` : '.'}
    </Words>
  );
}

/** What was read, so that a misreading shows before anything is saved. */
export function ListPreview({ found }: { found: FoundCalls }): ReactElement {
  const { kind, calls } = found;
  return (
    <>
      <View role="alert">
        <Words as="title" tone="action">
          {callsText(calls.length)}
        </Words>
        <Words as="small" tone="muted">
          {t(`lists.kind.${found.facts ? 'withExchanges' : kind}`)}
        </Words>
      </View>
      <View style={[layout.wrap, { columnGap: space(5) }]}>
        {calls.slice(0, CALLS_SHOWN).map((call) => (
          <Words key={call} as="call">
            {call}
          </Words>
        ))}
        {calls.length > CALLS_SHOWN && <Words aria-hidden>…</Words>}
      </View>
      <NotTaken why="repeated" count={found.repeated} />
      <NotTaken
        why="leftOut"
        count={found.leftOut}
        examples={found.leftOutExamples}
      />
      <NotTaken
        why="others"
        count={found.others}
        examples={found.otherExamples}
      />
    </>
  );
}
