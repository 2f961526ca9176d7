import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { AuditionNotices } from '@/components/common/SoundNotices';
import { Words } from '@/components/common/Words';
import { earCheckProgramme, sampleProgramme } from '@/core/programme/listen';
import type { Programme } from '@/core/programme/programme';
import { useAudition } from '@/hooks/useAudition';
import { t } from '@/i18n';
import { bundledPool } from '@/services/callsigns';
import { newSeed } from '@/services/identity';
import { usePreferences } from '@/store/usePreferences';

function currentSample(): Programme {
  const { settings } = usePreferences.getState();
  const seed = newSeed();
  return sampleProgramme({ settings, seed, pool: bundledPool(seed) });
}

const SOUNDS = [
  { name: 'earCheck', icon: 'headset-outline', make: earCheckProgramme },
  { name: 'listen', icon: 'play', make: currentSample },
] as const satisfies { name: string; icon: IconName; make: () => Programme }[];

export function ListenBar(): ReactElement {
  const audition = useAudition<(typeof SOUNDS)[number]['name']>();
  return (
    <>
      <AuditionNotices {...audition} />
      {audition.playing === 'earCheck' && (
        <Words as="small" tone="secondary" centred role="alert">
          {t('settings.earCheckHint')}
        </Words>
      )}
      <PillRow>
        {SOUNDS.map(({ name, icon, make }) => {
          const playing = audition.playing === name;
          return (
            <Pill
              key={name}
              label={t(playing ? 'settings.stop' : `settings.${name}`)}
              icon={playing ? 'stop' : icon}
              filled={name === 'listen'}
              onPress={() =>
                playing ? audition.stop() : audition.play(name, make)
              }
            />
          );
        })}
      </PillRow>
    </>
  );
}
