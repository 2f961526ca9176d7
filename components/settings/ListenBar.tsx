import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { PlayerNotices } from '@/components/common/SoundNotices';
import { Words } from '@/components/common/Words';
import { earCheckTrack, sampleTrack } from '@/core/track/listen';
import type { Track } from '@/core/track/track';
import { usePlayer } from '@/hooks/usePlayer';
import { t } from '@/i18n';
import { bundledPool } from '@/data/bundledList';
import { newSeed } from '@/services/identity';
import { useSettings } from '@/store/useSettings';

function currentSample(): Track {
  const { settings } = useSettings.getState();
  const seed = newSeed();
  return sampleTrack({ settings, seed, pool: bundledPool(seed) });
}

const SOUNDS = [
  { name: 'earCheck', icon: 'headset-outline', make: earCheckTrack },
  { name: 'listen', icon: 'play', make: currentSample },
] as const satisfies { name: string; icon: IconName; make: () => Track }[];

export function ListenBar(): ReactElement {
  const player = usePlayer<(typeof SOUNDS)[number]['name']>();
  return (
    <>
      <PlayerNotices {...player} />
      {player.playing === 'earCheck' && (
        <Words as="small" tone="secondary" centred role="alert">
          {t('settings.earCheckHint')}
        </Words>
      )}
      <PillRow>
        {SOUNDS.map(({ name, icon, make }) => {
          const playing = player.playing === name;
          return (
            <Pill
              key={name}
              label={t(playing ? 'settings.stop' : `settings.${name}`)}
              icon={playing ? 'stop' : icon}
              filled={name === 'listen'}
              onPress={() =>
                playing ? player.stop() : player.play(name, make)
              }
            />
          );
        })}
      </PillRow>
    </>
  );
}
