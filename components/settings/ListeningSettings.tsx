import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/common/SectionLabel';
import { PITCH_HZ, type Span } from '@/constants/rules';
import { pitchBand } from '@/core/pileup/pitch';
import { heardHz } from '@/core/signal/toneCentre';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';

import { EarCheck, type SamplePlayer } from './Samples';
import { SettingCard } from './SettingCard';

/** The band in which callers are heard, and whether it can be no wider. */
function useBand(): Span & { full: boolean } {
  const [spreadHz] = useSetting('pitchSpreadHz');
  const [toneCentreHz] = useSetting('toneCentreHz');
  const { min, max } = pitchBand(spreadHz);
  return {
    min: heardHz(min, { toneCentreHz }),
    max: heardHz(max, { toneCentreHz }),
    full: max === PITCH_HZ.max,
  };
}

export function ListeningSettings({
  player,
}: {
  player: SamplePlayer;
}): ReactElement {
  const { min, max, full } = useBand();
  return (
    <>
      <SectionLabel>{t('settings.listening')}</SectionLabel>
      <SettingCard
        field="pitchSpreadHz"
        hint={t(full ? 'settings.spreadFull' : 'settings.spreadHint', {
          min,
          max,
        })}
      />
      <SettingCard field="binaural">
        <EarCheck player={player} />
      </SettingCard>
    </>
  );
}

/** The options that suit the sound to the listener. None affects a best. */
export function ListeningOptions(): ReactElement {
  const { min, max } = useBand();
  return (
    <>
      <SettingCard
        field="toneCentreHz"
        hint={t('settings.toneCentreHint', { min, max })}
      />
      <SettingCard field="resultTones" />
      <SettingCard field="keepEarphonesAwake" />
    </>
  );
}
