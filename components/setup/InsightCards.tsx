import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';
import { Words } from '@/components/common/Words';
import { Confusions } from '@/components/progress/Confusions';
import type { BandRate, Insights } from '@/core/bests/insights';
import { t } from '@/i18n';
import { signedText } from '@/i18n/format';
import { layout } from '@/theme/look';

interface RatesProps {
  by: 'Speed' | 'Strength';
  rates: BandRate[];
}

function Rates({ by, rates }: RatesProps): ReactElement {
  return (
    <Card>
      <Words as="strong">{t(`setup.by${by}`)}</Words>
      {rates.map(({ min, max, percent, copied, heard }) => (
        <View key={min} accessible style={layout.tight}>
          <View style={layout.spread}>
            <Words as="small" tone="secondary">
              {t(`setup.band${by}`, {
                min: signedText(min),
                max: signedText(max),
              })}
            </Words>
            <Words as="small">{t('setup.rate', { percent, heard })}</Words>
          </View>
          <Meter share={copied / heard} />
        </View>
      ))}
    </Card>
  );
}

export function InsightCards({
  bySpeed,
  byStrength,
  confusions,
}: Insights): ReactElement | null {
  if (bySpeed.length === 0) return null;
  return (
    <>
      <Rates by="Speed" rates={bySpeed} />
      <Rates by="Strength" rates={byStrength} />
      <Confusions
        title={t('progress.confusions.inSetup')}
        confusions={confusions}
      />
    </>
  );
}
