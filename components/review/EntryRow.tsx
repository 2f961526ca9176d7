import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { ReviewRow } from '@/components/kinds/view';
import { callMeant } from '@/core/review/callMeant';
import type { JudgedEntry, Run } from '@/core/run';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

import { momentInRun } from './momentInRun';
import { Spelled } from './Spelled';

const TONES = {
  copied: 'right',
  near: 'wrong',
  tooLate: 'warning',
  alreadyCopied: 'muted',
  unknown: 'muted',
  sent: 'muted',
} as const;

interface Props {
  entry: JudgedEntry;
  run: Run;
}

export const entryRow = (entry: JudgedEntry): ReviewRow => ({
  draw: ({ run }) => <EntryRow entry={entry} run={run} />,
});

/** One entry: when it was made, what was typed, and what it came to. */
function EntryRow({ entry, run }: Props): ReactElement {
  const { atMs, text, match } = entry;
  const call = callMeant(entry, run.results);
  const words = call && match === 'unknown' ? 'lateSlip' : match;
  const result = t(`review.entry.${words}`, { call });
  return (
    <Card
      accessible
      style={[cardStyles.listed, layout.spread]}
      testID="entry-row"
    >
      <View style={layout.wrap}>
        <Words as="small" tone="muted">
          {momentInRun(atMs)}
        </Words>
        <Spelled as="call">{text}</Spelled>
      </View>
      <Spelled as="small" tone={TONES[match]} calls={call ? [call] : []}>
        {result}
      </Spelled>
    </Card>
  );
}
