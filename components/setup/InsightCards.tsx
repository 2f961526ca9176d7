import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';
import { Words } from '@/components/common/Words';
import type { BandRate, Confusion, Insights } from '@/core/bests/insights';
import { t } from '@/i18n';
import { signedText } from '@/i18n/format';
import { layout } from '@/theme/look';

const MOST_CONFUSIONS = 6;

interface RatesProps {
  title: string;
  rates: BandRate[];
  bandKey: 'setup.speedBand' | 'setup.strengthBand';
}

function Rates({ title, rates, bandKey }: RatesProps): ReactElement {
  return (
    <Card>
      <Words as="strong">{title}</Words>
      {rates.map(({ min, max, percent, copied, heard }) => (
        <View key={min} accessible style={layout.tight}>
          <View style={layout.spread}>
            <Words as="small" tone="secondary">
              {t(bandKey, { min: signedText(min), max: signedText(max) })}
            </Words>
            <Words as="small">{t('setup.rate', { percent, heard })}</Words>
          </View>
          <Meter share={copied / heard} />
        </View>
      ))}
    </Card>
  );
}

function Confusions({ confusions }: { confusions: Confusion[] }): ReactElement {
  return (
    <Card>
      <Words as="strong">{t('setup.confused')}</Words>
      {confusions.length === 0 && (
        <Words as="small" tone="muted">
          {t('setup.noConfusions')}
        </Words>
      )}
      {confusions.slice(0, MOST_CONFUSIONS).map(({ sent, typed, count }) => (
        <View key={sent + typed} accessible style={layout.spread}>
          <Words as="small" tone="secondary">
            <Words as="call">{sent}</Words>
            {`  ${t('setup.typedAs')}  `}
            <Words as="call" tone="wrong">
              {typed}
            </Words>
          </Words>
          <Words as="small">{t('setup.times', { count })}</Words>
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
      <Rates
        title={t('setup.bySpeed')}
        rates={bySpeed}
        bandKey="setup.speedBand"
      />
      <Rates
        title={t('setup.byStrength')}
        rates={byStrength}
        bandKey="setup.strengthBand"
      />
      <Confusions confusions={confusions} />
    </>
  );
}
