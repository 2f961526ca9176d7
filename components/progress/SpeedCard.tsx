import type { ReactElement } from 'react';

import { Card, cardStyles } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';
import { Words } from '@/components/common/Words';
import { FEWEST_SENDS } from '@/core/progress/copySpeed';
import type { Overview } from '@/core/progress/overview';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

import { marginText, speedName, speedText } from './speedText';

/** Today's copy speed, or how near one is if the operator's usual runs can give it. */
export function SpeedCard({
  overview,
}: {
  overview: Overview;
}): ReactElement | null {
  const { speed, spaced, playsOnAir } = overview;
  if (speed.kind === 'tooFew' && (playsOnAir || speed.sends === 0)) return null;
  const measured = speed.kind === 'measured';
  return (
    <Card style={[layout.tight, measured && cardStyles.gold]}>
      <Words as="label" tone="secondary">
        {speedName(spaced)}
      </Words>
      <Words
        as={measured ? 'display' : 'title'}
        tone={measured ? 'gold' : 'text'}
        testID="copy-speed"
      >
        {speedText(speed)}
        <Words as="heading" tone="secondary">
          {marginText(speed)}
        </Words>
      </Words>
      <Words as="small" tone="secondary">
        {speed.kind === 'above' || speed.kind === 'below'
          ? t(`progress.speed.${speed.kind}Hint`)
          : t(`progress.speed.${spaced ? 'spacedMeaning' : 'meaning'}`)}
      </Words>
      {speed.kind === 'tooFew' && (
        <>
          <Meter share={speed.sends / FEWEST_SENDS} />
          <Words as="caption" tone="muted">
            {t('progress.speed.sendsSoFar', {
              sends: speed.sends,
              needed: FEWEST_SENDS,
            })}
          </Words>
        </>
      )}
    </Card>
  );
}
