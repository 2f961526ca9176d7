import { create } from 'zustand';

import type { CallList } from '@/core/calls/callList';
import type { Pool } from '@/core/pileup/pool';
import type { Verdict } from '@/core/pileup/pileup';
import { refOf, type RunStart, type RunRef } from '@/core/run';
import type { RunSettings } from '@/core/settings';
import { deviceHost } from '@/services/audio/deviceHost';
import { LiveRun, type Readout } from '@/services/game/liveRun';
import { vibrateRight, vibrateWrong } from '@/services/device/haptics';
import { prepareRun } from '@/services/game/prepareRun';
import {
  keepCheckpoints,
  type Checkpoints,
} from '@/services/storage/checkpoints';
import { history } from '@/services/storage/device';

import { endRun } from './endRun';
import { useAccount } from './useAccount';

type Stage =
  | { name: 'idle' | 'starting' }
  | { name: 'playing'; setup: RunSettings }
  /** `detail` is the system's own words; null if the device never answered. */
  | { name: 'silent'; setup: RunSettings; detail: string | null }
  | { name: 'ended'; run: RunRef; stopped: boolean };

interface RunState {
  stage: Stage;
  readout: Readout;
  /** The last entry's. It is numbered, so that the same twice shows twice. */
  verdict: (Verdict & { serial: number }) | null;
  /** Resolves, once sound has started or failed, to whether to show Run. */
  start(setup: RunSettings, list?: CallList): Promise<boolean>;
  enter(typed: string): void;
  stop(): void;
}

export const useRun = create<RunState>((set, get) => {
  let live: LiveRun | undefined;
  let checkpoints: Checkpoints | undefined;

  function play(start: RunStart, pool: Pool, settled: () => void): LiveRun {
    const { setup } = start;
    const run = new LiveRun(deviceHost, start, pool, {
      onReadout(readout) {
        set({ readout });
        if (checkpoints) return;
        checkpoints = keepCheckpoints(history, () => run.checkpoint());
        set({ stage: { name: 'playing', setup } });
        settled();
      },
      onFinish(ended) {
        checkpoints?.stop();
        live = checkpoints = undefined;
        void endRun(ended);
        const stopped = ended.ending === 'stopped';
        set({ stage: { name: 'ended', run: refOf(ended), stopped } });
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
    readout: { secondsLeft: 0, score: 0, activeCount: 0, rungWpm: null },
    verdict: null,

    async start(setup, list) {
      if (live || get().stage.name === 'starting') return false;
      set({ stage: { name: 'starting' }, verdict: null });
      try {
        const owner = useAccount.getState().profile?.userId ?? null;
        const { start, pool } = await prepareRun(setup, owner, list);
        await new Promise<void>(
          (settled) => (live = play(start, pool, settled)),
        );
      } catch (error) {
        set({ stage: { name: 'silent', setup, detail: String(error) } });
      }
      return get().stage.name !== 'idle';
    },

    enter(typed) {
      const verdict = live?.enter(typed).pop();
      if (!verdict) return;
      checkpoints?.write();
      (verdict.kind === 'copied' ? vibrateRight : vibrateWrong)();
      set({
        verdict: { ...verdict, serial: (get().verdict?.serial ?? 0) + 1 },
      });
    },

    stop: () => live?.stop(),
  };
});
