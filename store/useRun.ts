import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { kindOf } from '@/core/kinds';
import type { Plan } from '@/core/kinds/kind';
import type { Game, Verdict } from '@/core/pileup/game';
import type { Pool } from '@/core/pileup/pool';
import { refOf, type RunRef, type RunStart } from '@/core/run';
import type { Filter } from '@/core/signal/filter';
import { deviceHost } from '@/services/audio/deviceHost';
import { NoCalls } from '@/services/callLists';
import { vibrate } from '@/services/device/haptics';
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
import { useBand } from './useBand';
import { useSettings } from './useSettings';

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
export type NumberedVerdict = Verdict & { serial: number; atSec: number };

interface RunState {
  stage: Stage;
  readout: Readout;
  /** The most time that was ever left, which is the length of the run. */
  lengthSec: number;
  /** All of the run's, oldest first. */
  verdicts: NumberedVerdict[];
  /** How many of those are copies, or on air good contacts. */
  copies: number;
  /** The receiver's filter, once the operator has set it. */
  filter?: Filter;
  /**
   * What the latest entry or contact came to. With several calls it can be both
   * copied and missed. One that was refused has no verdict.
   */
  latestEntry?: {
    serial: number;
    copied: boolean;
    missed: boolean;
    verdicts: Verdict[];
  };
  /**
   * Call it within a press. It resolves, once sound has started or failed, to
   * whether to show Run.
   */
  start(plan: Plan): Promise<boolean>;
  /** Acts on what was typed. It is false if the run refuses that. */
  enter(typed: string): boolean;
  /** The game being played, of which its kind's own controls can ask more. */
  game(): Game | undefined;
  setFilter(filter: Filter): void;
  stop(): void;
  /** The Run screen has gone, so nothing may play or wait to be shown on it. */
  leave(): void;
  /** The Review that followed the run has gone. */
  leaveReview(): void;
}

/** Whether a run is being played, or is about to be. */
export const isRunning = ({ stage }: RunState): boolean =>
  stage.name === 'starting' || stage.name === 'playing';

export const useRun = create<RunState>((set, get) => {
  let live: LiveRun | undefined;
  let checkpoints: Checkpoints | undefined;

  /** Shows verdicts, and lets them be felt. With none, it marks a refusal. */
  function react(judged: Verdict[]): void {
    const { verdicts, copies, latestEntry, lengthSec, readout } = get();
    const atSec = lengthSec - readout.secondsLeft;
    const numbered = judged.map((it, i) => ({
      ...it,
      atSec,
      serial: verdicts.length + i,
    }));
    const gained = judged.filter(({ kind }) => kind === 'copied').length;
    const copied = gained > 0;
    const missed = !copied || gained < judged.length;
    const serial = (latestEntry?.serial ?? 0) + 1;
    set({
      verdicts: [...verdicts, ...numbered],
      copies: copies + gained,
      latestEntry: { serial, copied, missed, verdicts: judged },
    });
    vibrate(copied);
  }

  /** Resolves once sound has started, or has failed to. */
  const play = (start: RunStart, pool: Pool, retry: Retry): Promise<void> =>
    new Promise((settled) => {
      const run = new LiveRun(deviceHost, start, pool, {
        onReadout(readout) {
          const lengthSec = Math.max(get().lengthSec, readout.secondsLeft);
          set({ readout, lengthSec });
          // A tape is complete from here on, even if the app is killed.
          if (readout.soundOver) checkpoints?.writeSoon();
          if (checkpoints) return;
          checkpoints = keepCheckpoints(history, () => run.checkpoint());
          set({ stage: { name: 'playing', start } });
          settled();
        },
        onVerdicts: react,
        onBand: (marks) => useBand.setState({ marks }),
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
    copies: 0,

    async start(plan) {
      if (live || get().stage.name === 'starting') return false;
      const dropKeyboard = prepareKeyboard();
      const retry = (): void => void get().start(plan);
      const starting: Stage = { name: 'starting' };
      set({
        stage: starting,
        lengthSec: 0,
        verdicts: [],
        copies: 0,
        filter: undefined,
        latestEntry: undefined,
      });
      useBand.setState({ marks: [] });
      try {
        const { profile } = useAccount.getState();
        const { settings } = useSettings.getState();
        const listener = kindOf(plan.setup).listenerSettings(
          settings,
          profile?.callsign,
        );
        const owner = profile?.userId ?? null;
        const { start, pool } = await prepareRun(plan, listener, owner);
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
      if (!live?.refuses(typed)) {
        live?.enter(typed);
        checkpoints?.writeSoon();
        return true;
      }
      // An Enter that is only held down is no mistake.
      if (typed.trim()) react([]);
      return false;
    },

    game: () => live?.game,

    setFilter(filter) {
      if (shallow(filter, get().filter)) return;
      live?.setFilter(filter);
      set({ filter });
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
