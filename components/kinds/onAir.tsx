import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ContactRow } from '@/components/onAir/ContactRow';
import { callerRows } from '@/components/review/CallerRow';
import { Figure, Total } from '@/components/review/Figure';
import { accuracyOf, firstTryOf, ratePerHour } from '@/core/onAir/record';
import {
  hasMistake,
  transcriptsOf,
  type Transcript,
} from '@/core/onAir/transcript';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { percentText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

import { pileup } from './pileup';
import type { KindView, ReviewRow } from './view';

function Headline({ run, gold }: { run: Run; gold: boolean }): ReactElement {
  const { percent } = firstTryOf(run);
  return (
    <>
      <Figure
        label={t('onAir.rate')}
        value={ratePerHour(run.total, run.durationSec)}
        gold={gold}
        testID="review-rate"
      />
      <View style={[layout.wrap, { columnGap: space(4) }]}>
        <Total run={run} small />
        <Figure
          label={t('onAir.firstTry')}
          value={percentText(percent)}
          testID="review-first-try"
          small
        />
      </View>
    </>
  );
}

const contactRow = (transcript: Transcript): ReviewRow => ({
  call: transcript.caller?.call,
  passage: transcript.sends,
  draw: (props) => <ContactRow {...props} transcript={transcript} />,
});

export const onAir: KindView = {
  ...pileup,
  Headline,
  ringPercent: (run) => accuracyOf(run).percent,
  Points: undefined,
  listsOf(run) {
    const contacts = transcriptsOf(run);
    return {
      contacts: contacts.map(contactRow),
      mistakes: contacts.filter(hasMistake).map(contactRow),
      notWorked: callerRows(
        run.results.filter(({ status }) => status === 'notWorked'),
      ),
    };
  },
};
