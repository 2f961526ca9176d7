import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/common/SectionLabel';
import { PITCH_HZ, type Span } from '@/constants/rules';
import { pitchBand } from '@/core/pileup/pitch';
import { heardHz } from '@/core/signal/toneCentre';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';

import { EarCheck, type SamplePlayer } from './Samples';
import { RangeSetting } from './RangeSetting';
import { SwitchSetting } from './SwitchSetting';

const hzText = (hz: number): string => t('common.hz', { hz });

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
      <RangeSetting
        field="pitchSpreadHz"
        name={t('settings.spread')}
        hint={t(full ? 'settings.spreadFull' : 'settings.spreadHint', {
          min,
          max,
        })}
        textOf={hzText}
      />
      <SwitchSetting field="binaural">
        <EarCheck player={player} />
      </SwitchSetting>
    </>
  );
}

/** The options that suit the sound to the listener. None affects a best. */
export function ListeningOptions(): ReactElement {
  const { min, max } = useBand();
  return (
    <>
      <RangeSetting
        field="toneCentreHz"
        name={t('settings.toneCentre')}
        hint={t('settings.toneCentreHint', { min, max })}
        textOf={hzText}
      />
      <SwitchSetting field="resultTones" />
      <SwitchSetting field="keepEarphonesAwake" />
    </>
  );
}
