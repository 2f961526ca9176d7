import { useState } from 'react';

import { replayProgramme, type ReplayMode } from '@/core/programme/replay';
import type { CallerResult, Run } from '@/core/run';

import { useAudition, type Audition } from './useAudition';

interface Choice {
  caller: CallerResult;
  mode: ReplayMode;
  /** Which of the caller's sends, from 0. */
  send: number;
}

export interface Replay {
  /** The caller whose row is open. */
  choice: Choice | null;
  audition: Audition<'replay'>;
  /** Opens a caller and plays it, or closes it if it is open. */
  toggle(caller: CallerResult): void;
  play(choice: Choice): void;
}

export function useReplay(run: Run): Replay {
  const audition = useAudition<'replay'>();
  const [choice, setChoice] = useState<Choice | null>(null);
  const [mode, setMode] = useState<ReplayMode>('pileup');

  function play(next: Choice): void {
    setChoice(next);
    setMode(next.mode);
    const startMs = next.caller.sends[next.send];
    if (startMs === undefined) return audition.stop();
    audition.play('replay', () =>
      replayProgramme(run, next.caller, startMs, next.mode),
    );
  }

  function toggle(caller: CallerResult): void {
    if (choice?.caller.call !== caller.call) {
      return play({ caller, mode, send: 0 });
    }
    audition.stop();
    setChoice(null);
  }

  return { choice, audition, toggle, play };
}
