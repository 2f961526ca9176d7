import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { PlayerNotices } from '@/components/common/SoundNotices';
import { Words } from '@/components/common/Words';
import { runSettingsOf } from '@/core/kinds';
import { earCheckTrack, sampleTrack } from '@/core/track/listen';
import { useChosenCalls } from '@/hooks/useChosenCalls';
import type { Player } from '@/hooks/usePlayer';
import { t } from '@/i18n';
import { newSeed } from '@/services/identity';
import { useSettings } from '@/store/useSettings';

/** The two sounds of Settings share a player, so that only one plays at a time. */
export type SamplePlayer = Player<'listen' | 'earCheck'>;

/** A slide makes many changes, so the sample waits until they pause. */
const RESTART_AFTER_MS = 250;

/** Plays the first seconds of a run, and starts again when a setting changes. */
export function Listen({
  player,
  children,
}: {
  player: SamplePlayer;
  /** A button that stands beside it. */
  children: ReactNode;
}): ReactElement {
  const settings = useSettings((state) => state.settings);
  const { list, problem } = useChosenCalls();
  const playing = player.playing === 'listen';

  function play(): void {
    if (!list) return player.stop();
    const setup = runSettingsOf(settings);
    const seed = newSeed();
    player.play('listen', () =>
      sampleTrack({ settings: setup, seed, pool: list.pool(seed, setup) }),
    );
  }

  const restart = useEffectEvent(() => playing && play());
  const restartIfPlaying = useEffectEvent(() =>
    playing ? setTimeout(restart, RESTART_AFTER_MS) : undefined,
  );
  useEffect(() => {
    const timer = restartIfPlaying();
    return () => clearTimeout(timer);
  }, [settings, list]);

  return (
    <>
      {problem && <Notice text={problem} />}
      <PlayerNotices {...player} />
      <PillRow>
        {children}
        <Pill
          label={t(playing ? 'settings.stop' : 'settings.listen')}
          icon={playing ? 'stop' : 'play'}
          onPress={playing ? player.stop : play}
          disabled={!list}
          filled
        />
      </PillRow>
    </>
  );
}

export function EarCheck({ player }: { player: SamplePlayer }): ReactElement {
  const playing = player.playing === 'earCheck';
  const play = (): void =>
    player.play('earCheck', () =>
      earCheckTrack(useSettings.getState().settings),
    );
  return (
    <>
      <Pill
        label={t(playing ? 'settings.stop' : 'settings.earCheck')}
        icon={playing ? 'stop' : 'headset-outline'}
        onPress={playing ? player.stop : play}
      />
      {playing && (
        <Words as="small" tone="secondary" centred role="alert">
          {t('settings.earCheckHint')}
        </Words>
      )}
    </>
  );
}
