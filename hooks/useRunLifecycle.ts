import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { keepScreenAwake } from '@/services/device/screenAwake';
import { useRun } from '@/store/useRun';
import { letSettle } from '@/store/useSettling';

import { useStack } from './routes';
import { awaitStillKeyboard } from './useEnterKey';

/** An operator who is not looking goes on typing for a moment after the end. */
const TYPING_ON_MS = 1000;

/** After a reload, the navigator cannot send the browser forward at all. */
const RETURNS_WITHIN_MS = 500;

/** Ties the Run screen to the run: leaving is Stop, and the end is Review. */
export function useRunLifecycle(): void {
  const stack = useStack();
  const stage = useRun((state) => state.stage);
  const stop = useRun((state) => state.stop);
  const leave = useRun((state) => state.leave);
  const playing = stage.name === 'playing';

  usePreventRemove(playing, () => {
    if (Platform.OS !== 'web') return stop();
    // The browser has gone back already, and the navigator now sends it forward
    // again. Until it has arrived, Review would take Home's place in its history.
    window.addEventListener('popstate', stop, { once: true });
    setTimeout(stop, RETURNS_WITHIN_MS);
  });
  useEffect(() => leave, [leave]);
  useEffect(() => (playing ? keepScreenAwake() : undefined), [playing]);

  useEffect(() => {
    if (stage.name === 'ended') {
      if (!stage.stopped) {
        letSettle(TYPING_ON_MS);
        awaitStillKeyboard();
      }
      stack.replace('Review', stage.run);
    }
    // A reloaded page, or a retry that was interrupted: there is no run.
    if (stage.name === 'idle') stack.popToTop();
  }, [stack, stage]);
}

/** Whether the end of this run opened its Review, rather than a list did. */
export function useFollowsRun(id: string): boolean {
  const [follows] = useState(() => {
    const { stage } = useRun.getState();
    return stage.name === 'ended' && stage.run.id === id;
  });
  const leaveReview = useRun((state) => state.leaveReview);
  useEffect(() => (follows ? leaveReview : undefined), [follows, leaveReview]);
  return follows;
}
