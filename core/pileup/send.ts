import { sendLengthMs } from '@/core/morse/timing';

/** Everything that decides how one caller sounds. */
export interface Station {
  call: string;
  wpm: number;
  /** Stretches its letter gaps to this overall speed, if that is slower. */
  farnsworthWpm: number | null;
  pitchHz: number;
  gainDb: number;
  pan: number;
  /** Its place in the pileup. Callers in one place never overlap. */
  place: number;
  /** Fixes its fist, chirp, clicks, hum and fading for life. */
  seed: number;
}

/** One transmission, on the run's clock, which starts with the lead-in. */
export interface Send {
  station: Station;
  /** The first key-down at half amplitude, in whole milliseconds. */
  startMs: number;
  /** The last key-up at half amplitude. */
  endMs: number;
}

export const sendAt = (station: Station, startMs: number): Send => ({
  station,
  startMs,
  endMs:
    startMs + sendLengthMs(station.call, station.wpm, station.farnsworthWpm),
});

/** Each send of a caller that began, in order. */
export const sendsOf = (caller: Station & { sends: number[] }): Send[] =>
  caller.sends.map((startMs) => sendAt(caller, startMs));
