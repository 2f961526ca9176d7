import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Track } from '@/core/track/track';
import { deviceHost } from '@/services/audio/deviceHost';
import { Playback, type PlaybackEnd } from '@/services/audio/playback';
import { onLeaveApp } from '@/services/device/foreground';

export interface Player<Name> {
  /** The name given to what is playing. */
  playing: Name | null;
  /** Why the last one gave no sound, and a way to try it again. */
  failure: { detail: string | null; retry: () => void } | null;
  play(name: Name, make: () => Track): void;
  stop(): void;
}

interface Attempt<Name> {
  name: Name;
  make: () => Track;
  end?: PlaybackEnd;
}

/** Plays samples and replays for a screen. Leaving it silences them. */
export function usePlayer<Name>(): Player<Name> {
  const playback = useRef<Playback>(null);
  const [last, setLast] = useState<Attempt<Name>>();

  const stop = useCallback(() => playback.current?.stop(), []);
  // Sound may be back after a visit elsewhere, so a failure is forgotten too.
  useFocusEffect(
    useCallback(() => {
      const forget = (): void => {
        stop();
        setLast(undefined);
      };
      const unwatch = onLeaveApp(forget);
      return () => {
        unwatch();
        forget();
      };
    }, [stop]),
  );

  const play = (name: Name, make: () => Track): void => {
    stop();
    setLast({ name, make });
    playback.current = new Playback(deviceHost, make(), {
      onEnd(end) {
        playback.current = null;
        setLast({ name, make, end });
      },
    });
  };

  return {
    playing: last && !last.end ? last.name : null,
    failure:
      last?.end?.why === 'audioLost'
        ? { detail: last.end.detail, retry: () => play(last.name, last.make) }
        : null,
    play,
    stop,
  };
}
