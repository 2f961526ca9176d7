import { useState } from 'react';

import { sendsOf, type Send } from '@/core/pileup/send';
import { passageTrack, type ReplayMode } from '@/core/track/replay';
import type { CallerResult, Run } from '@/core/run';
import { useSettings } from '@/store/useSettings';

import { usePlayer, type Player } from './usePlayer';

interface Choice {
  caller: CallerResult;
  mode: ReplayMode;
  /** Which of the caller's sends, from 0. */
  send: number;
  /** A whole contact, which is played in place of one send. */
  passage?: Send[];
}

export interface Replay {
  /** The caller whose row is open. */
  choice: Choice | null;
  player: Player<'replay'>;
  /** Opens a caller and plays it, or closes it if it is open. */
  toggle(caller: CallerResult, passage?: Send[]): void;
  play(choice: Choice): void;
  close(): void;
}

export function useReplay(run: Run): Replay {
  const player = usePlayer<'replay'>();
  const [choice, setChoice] = useState<Choice | null>(null);
  const [mode, setMode] = useState<ReplayMode>('pileup');

  function play(next: Choice): void {
    setChoice(next);
    setMode(next.mode);
    const { caller, passage, mode, send } = next;
    const sends = passage ?? sendsOf(caller).slice(send, send + 1);
    if (sends.length === 0) return player.stop();
    const listener = useSettings.getState().settings;
    player.play('replay', () => passageTrack(run, sends, mode, listener));
  }

  function close(): void {
    player.stop();
    setChoice(null);
  }

  const toggle = (caller: CallerResult, passage?: Send[]): void =>
    choice?.caller.call === caller.call
      ? close()
      : play({ caller, mode, send: 0, passage });

  return { choice, player, toggle, play, close };
}
