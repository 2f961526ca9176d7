import { ditMs } from '@/core/morse/timing';
import { sendAt, type Send } from '@/core/pileup/send';
import type { ListenerSettings } from '@/core/settings';

import { PLAIN_STATION } from './plainStation';
import { SEND_MARGIN_MS } from './shape';

/**
 * Each tune lies above the callers, their chirp and their hum, and follows the
 * tone centre as they do. A copy rises, a miss is flat, and the end falls.
 */
const TUNES = {
  copy: { notesHz: [1400, 1760], noteMs: 40 },
  miss: { notesHz: [1320], noteMs: 150 },
  end: { notesHz: [1980, 1660, 1320], noteMs: 100 },
};
export type ResultTone = keyof typeof TUNES;

/** Leaves room for the edges of both notes. */
export const BETWEEN_NOTES_MS = 2 * SEND_MARGIN_MS + 4;

/** A tone's peak in each ear, where a full-strength caller has amplitude 1. */
export const resultToneAmplitude = ({
  resultTones,
}: Pick<ListenerSettings, 'resultTones'>): number => (resultTones ? 0.3 : 0);

/** Each note is sent as the letter E, so it has the edges of clean keying. */
export function notesOf(tone: ResultTone, startMs: number): Send[] {
  const { notesHz, noteMs } = TUNES[tone];
  const wpm = ditMs(1) / noteMs;
  return notesHz.map((pitchHz, i) =>
    sendAt(
      { ...PLAIN_STATION, call: 'E', wpm, pitchHz },
      startMs + i * (noteMs + BETWEEN_NOTES_MS),
    ),
  );
}
