import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/common/Words';
import type { FoundCalls } from '@/core/calls/readCalls';
import { t } from '@/i18n';
import { callsText, countText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

const CALLS_SHOWN = 6;

function leftOutText({
  repeated,
  leftOut,
  leftOutExamples,
}: FoundCalls): string {
  const counted = (count: number): { count: number; text: string } => ({
    count,
    text: countText(count),
  });
  const sentences = [
    repeated > 0 && t('lists.repeated', counted(repeated)),
    leftOut > 0 && t('lists.leftOut', counted(leftOut)),
    leftOutExamples.length > 0 &&
      t('lists.examples', { examples: leftOutExamples.join(', ') }),
  ];
  return sentences.filter(Boolean).join(' ') || t('lists.nothingLeftOut');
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
          {t(`lists.kind.${kind}`)}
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
      <Words as="small" tone="secondary">
        {leftOutText(found)}
      </Words>
    </>
  );
}
