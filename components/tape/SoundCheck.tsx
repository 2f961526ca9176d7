import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/common/SectionLabel';
import { PlayerNotices } from '@/components/common/SoundNotices';
import { EarCheck, type SamplePlayer } from '@/components/settings/Samples';
import { SettingCard } from '@/components/settings/SettingCard';
import { usePlayer } from '@/hooks/usePlayer';
import { t } from '@/i18n';

/** Tries the headphones, so that a fault in them does not cost the first hearing. */
export function SoundCheck(): ReactElement {
  const player: SamplePlayer = usePlayer();
  return (
    <>
      <SectionLabel>{t('tape.soundCheck')}</SectionLabel>
      <SettingCard field="binaural">
        <EarCheck player={player} />
      </SettingCard>
      <PlayerNotices {...player} />
    </>
  );
}
