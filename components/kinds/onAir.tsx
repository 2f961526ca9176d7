import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OwnCallSetting } from '@/components/onAir/OwnCallSetting';
import { Figure, Total } from '@/components/review/Figure';
import { accuracyOf, firstTryOf, ratePerHour } from '@/core/onAir/record';
import { hasMistake, transcriptsOf } from '@/core/onAir/transcript';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { percentText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

import { pileup } from './pileup';
import type { KindView } from './view';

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

export const onAir: KindView = {
  ...pileup,
  Headline,
  ringPercent: (run) => accuracyOf(run).percent,
  Cards: undefined,
  MissLines: undefined,
  OwnSettings: OwnCallSetting,
  listsOf(run) {
    const contacts = transcriptsOf(run);
    return {
      contacts,
      mistakes: contacts.filter(hasMistake),
      notWorked: run.results.filter(({ status }) => status === 'notWorked'),
    };
  },
};
