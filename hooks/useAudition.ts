import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Programme } from '@/core/programme/programme';
import { deviceHost } from '@/services/audio/deviceHost';
import { Playback } from '@/services/audio/playback';

export interface Audition<Name> {
  /** The name given to what is playing. */
  playing: Name | null;
  /** Why the last one gave no sound, and a way to try it again. */
  failure: { detail: string | null; retry: () => void } | null;
  play(name: Name, programme: Programme): void;
  stop(): void;
}

/** Plays samples and replays for a screen. Leaving it silences them. */
export function useAudition<Name>(): Audition<Name> {
  const playback = useRef<Playback>(null);
  const [playing, setPlaying] = useState<Name | null>(null);
  const [failure, setFailure] = useState<Audition<Name>['failure']>(null);

  const stop = useCallback(() => playback.current?.stop(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  function play(name: Name, programme: Programme): void {
    stop();
    setPlaying(name);
    setFailure(null);
    playback.current = new Playback(deviceHost, programme, {
      onEnd(end) {
        playback.current = null;
        setPlaying(null);
        if (end.why !== 'audioLost') return;
        setFailure({ detail: end.detail, retry: () => play(name, programme) });
      },
    });
  }

  return { playing, failure, play, stop };
}
