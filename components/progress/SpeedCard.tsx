import type { ReactElement } from 'react';

import { Card, cardStyles } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';
import { Words } from '@/components/common/Words';
import { FEWEST_SENDS } from '@/core/progress/copySpeed';
import type { Overview } from '@/core/progress/overview';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

import { marginText, speedName, speedText } from './speedText';

function footnote({ speed, speedRuns }: Overview): string {
  if (speed.kind === 'tooFew') return t('progress.speed.counting');
  if (speed.kind !== 'measured') return t(`progress.speed.${speed.kind}Hint`);
  return t('progress.speed.basis', { count: speedRuns });
}

/** Today's copy speed, or what is still needed for one. */
export function SpeedCard({ overview }: { overview: Overview }): ReactElement {
  const { speed, spaced, recent } = overview;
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
        {recent.length > 0 ? speedText(speed) : t('progress.speed.none')}
        <Words as="heading" tone="secondary">
          {marginText(speed)}
        </Words>
      </Words>
      <Words as="small">
        {t(spaced ? 'progress.speed.spacedMeaning' : 'progress.speed.meaning')}
      </Words>
      <Words as="small" tone="muted">
        {footnote(overview)}
      </Words>
      {speed.kind === 'tooFew' && speed.sends > 0 && (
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
