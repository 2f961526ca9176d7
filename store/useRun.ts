import { create } from 'zustand';

import type { Verdict } from '@/core/pileup/pileup';
import { refOf, type RunHeading, type RunRef } from '@/core/run';
import type { Settings } from '@/core/settings';
import { deviceHost } from '@/services/audio/deviceHost';
import { LiveRun, type Readout } from '@/services/audio/liveRun';
import { bundledPool } from '@/services/callsigns';
import { buzzRight, buzzWrong } from '@/services/device/haptics';
import { newHeading } from '@/services/identity';
import { keepCheckpoints } from '@/services/storage/checkpoints';
import { history } from '@/services/storage/device';

import { useAccount } from './useAccount';
import { useRecords } from './useRecords';

type Stage =
  | { name: 'idle' | 'starting' }
  | { name: 'playing'; setup: Settings }
  /** `detail` is the system's own words; null if the device never answered. */
  | { name: 'silent'; setup: Settings; detail: string | null }
  | { name: 'ended'; run: RunRef };

interface RunState {
  stage: Stage;
  readout: Readout;
  /** The last entry's. It is numbered, so that the same twice shows twice. */
  verdict: (Verdict & { serial: number }) | null;
  /** Resolves, once sound has started or failed, to whether to show Run. */
  start(setup: Settings): Promise<boolean>;
  enter(typed: string): void;
  stop(): void;
}

export const useRun = create<RunState>((set, get) => {
  let live: LiveRun | undefined;

  function play(heading: RunHeading, settled: () => void): LiveRun {
    const { setup } = heading;
    const userId = useAccount.getState().profile?.userId;
    let stopCheckpoints: (() => void) | undefined;
    const run = new LiveRun(deviceHost, heading, bundledPool(heading.seed), {
      onReadout(readout) {
        set({ readout });
        if (stopCheckpoints) return;
        stopCheckpoints = keepCheckpoints(history, () => run.checkpoint());
        set({ stage: { name: 'playing', setup } });
        settled();
      },
      onFinish(ended) {
        stopCheckpoints?.();
        live = undefined;
        void useRecords.getState().keep({ run: ended, userId });
        set({ stage: { name: 'ended', run: refOf(ended) } });
      },
      onAbort(end) {
        live = undefined;
        // Android reports a call in progress as an interruption at the start.
        const failed = end.why === 'audioLost' || end.why === 'interrupted';
        const detail = end.why === 'audioLost' ? end.detail : null;
        set({
          stage: failed ? { name: 'silent', setup, detail } : { name: 'idle' },
        });
        settled();
      },
    });
    return run;
  }

  return {
    stage: { name: 'idle' },
    readout: { secondsLeft: 0, score: 0, activeCount: 0 },
    verdict: null,

    async start(setup) {
      if (live || get().stage.name === 'starting') return false;
      set({ stage: { name: 'starting' }, verdict: null });
      try {
        const heading = await newHeading(setup);
        await new Promise<void>((settled) => (live = play(heading, settled)));
      } catch (error) {
        set({ stage: { name: 'silent', setup, detail: String(error) } });
      }
      return get().stage.name !== 'idle';
    },

    enter(typed) {
      const verdict = live?.enter(typed);
      if (!verdict) return;
      (verdict.kind === 'copied' ? buzzRight : buzzWrong)();
      set({
        verdict: { ...verdict, serial: (get().verdict?.serial ?? 0) + 1 },
      });
    },

    stop: () => live?.stop(),
  };
});
