import { create } from 'zustand';

import type { Plan } from '@/core/kinds/kind';
import type { Verdict } from '@/core/pileup/game';
import type { Pool } from '@/core/pileup/pool';
import { refOf, type RunRef, type RunStart } from '@/core/run';
import { deviceHost } from '@/services/audio/deviceHost';
import { NoCalls } from '@/services/callLists';
import { vibrateRight, vibrateWrong } from '@/services/device/haptics';
import { prepareKeyboard } from '@/services/device/keyboard';
import { LiveRun, type Readout } from '@/services/game/liveRun';
import { prepareRun } from '@/services/game/prepareRun';
import {
  keepCheckpoints,
  type Checkpoints,
} from '@/services/storage/checkpoints';
import { history } from '@/services/storage/device';

import { endRun } from './endRun';
import { useAccount } from './useAccount';
import { useSettings } from './useSettings';

/** How many of the latest entries stay on screen. */
export const RECENT_ENTRIES = 3;

type Retry = () => void;

export type Stage =
  | { name: 'idle' | 'starting' }
  | { name: 'playing'; start: RunStart }
  /** `detail` is the system's own words; null if the device never answered. */
  | { name: 'silent'; detail: string | null; retry: Retry }
  /** Its call source is empty or gone. The message is meant for the user. */
  | { name: 'noCalls'; message: string }
  /** Something else that it needs, such as the call list, could not be had. */
  | { name: 'unprepared'; detail: string; retry: Retry }
  | { name: 'ended'; run: RunRef; stopped: boolean };

/** Verdicts are numbered, so that the same one twice shows twice. */
export type NumberedVerdict = Verdict & { serial: number };

interface RunState {
  stage: Stage;
  readout: Readout;
  /** The most time that was ever left, which is the length of the run. */
  lengthSec: number;
  /** Those of the latest entries, oldest first. */
  verdicts: NumberedVerdict[];
  /** What the last press of Enter came to. With several calls it can be both. */
  latestEntry?: { serial: number; copied: boolean; missed: boolean };
  /**
   * Call it within a press. It resolves, once sound has started or failed, to
   * whether to show Run.
   */
  start(plan: Plan): Promise<boolean>;
  /** Judges each call in what was typed, and returns the verdicts. */
  enter(typed: string): Verdict[];
  stop(): void;
  /** The Run screen has gone, so nothing may play or wait to be shown on it. */
  leave(): void;
  /** The Review that followed the run has gone. */
  leaveReview(): void;
}

export const useRun = create<RunState>((set, get) => {
  let live: LiveRun | undefined;
  let checkpoints: Checkpoints | undefined;

  /** Resolves once sound has started, or has failed to. */
  const play = (start: RunStart, pool: Pool, retry: Retry): Promise<void> =>
    new Promise((settled) => {
      const run = new LiveRun(deviceHost, start, pool, {
        onReadout(readout) {
          const lengthSec = Math.max(get().lengthSec, readout.secondsLeft);
          set({ readout, lengthSec });
          if (checkpoints) return;
          checkpoints = keepCheckpoints(history, () => run.checkpoint());
          set({ stage: { name: 'playing', start } });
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
          // An interruption, such as a call that rings just then, can begin
          // before the first sound.
          const failed = end.why === 'audioLost' || end.why === 'interrupted';
          const detail = end.why === 'audioLost' ? end.detail : null;
          set({
            stage: failed
              ? { name: 'silent', detail, retry }
              : { name: 'idle' },
          });
          settled();
        },
      });
      live = run;
    });

  return {
    stage: { name: 'idle' },
    readout: { secondsLeft: 0, soundOver: false, score: 0, activeCount: 0 },
    lengthSec: 0,
    verdicts: [],

    async start(plan) {
      if (live || get().stage.name === 'starting') return false;
      const dropKeyboard = prepareKeyboard();
      const retry = (): void => void get().start(plan);
      const starting: Stage = { name: 'starting' };
      set({
        stage: starting,
        lengthSec: 0,
        verdicts: [],
        latestEntry: undefined,
      });
      try {
        const owner = useAccount.getState().profile?.userId ?? null;
        const ears = useSettings.getState().settings;
        const { start, pool } = await prepareRun(plan, ears, owner);
        // The operator may have left Run while a retry was being prepared.
        if (get().stage === starting) await play(start, pool, retry);
      } catch (error) {
        set({
          stage:
            error instanceof NoCalls
              ? { name: 'noCalls', message: error.message }
              : { name: 'unprepared', detail: String(error), retry },
        });
      }
      if (get().stage.name !== 'playing') dropKeyboard();
      return get().stage.name !== 'idle';
    },

    enter(typed) {
      const judged = live?.enter(typed) ?? [];
      if (judged.length === 0) return judged;
      const { verdicts } = get();
      const first = (verdicts.at(-1)?.serial ?? 0) + 1;
      const numbered = judged.map((it, i) => ({ ...it, serial: first + i }));
      const copied = judged.some(({ kind }) => kind === 'copied');
      const missed = judged.some(({ kind }) => kind !== 'copied');
      set({
        verdicts: [...verdicts, ...numbered].slice(-RECENT_ENTRIES),
        latestEntry: { serial: first, copied, missed },
      });
      checkpoints?.write();
      (copied ? vibrateRight : vibrateWrong)();
      return judged;
    },

    stop: () => live?.stop(),

    leave() {
      live?.stop();
      if (get().stage.name !== 'ended') set({ stage: { name: 'idle' } });
    },

    leaveReview() {
      if (get().stage.name === 'ended') set({ stage: { name: 'idle' } });
    },
  };
});
