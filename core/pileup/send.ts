import { SETTINGS } from '@/constants/settings';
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

/** The place of the operator's own station, which is outside the pileup. */
export const OWN_PLACE = -1;

/**
 * The operator's station, centred and at the tone centre. It is heard clean and
 * past the filter, and the receiver is muted while it sends. Give each of its
 * sends a text, since it has no call.
 */
export const ownStation = (wpm: number): Station => ({
  call: '',
  wpm,
  farnsworthWpm: null,
  pitchHz: SETTINGS.toneCentreHz.initial,
  gainDb: -4,
  pan: 0,
  place: OWN_PLACE,
  seed: 0,
});

/** One transmission, on the run's clock, which starts with the lead-in. */
export interface Send {
  station: Station;
  /** It matches `SENDABLE_MESSAGE`. */
  text: string;
  /** The first key-down at half amplitude, in whole milliseconds. */
  startMs: number;
  /** The last key-up at half amplitude. */
  endMs: number;
}

export const sendAt = (
  station: Station,
  startMs: number,
  text = station.call,
): Send => ({
  station,
  text,
  startMs,
  endMs: startMs + sendLengthMs(text, station.wpm, station.farnsworthWpm),
});

/**
 * Each character of a send that has no fist, as a send of its own. Its times
 * depend only on what comes before it, so a mended message keeps them.
 */
export function charactersOf({ station, text, startMs }: Send): Send[] {
  const lengthMs = (part: string): number =>
    sendLengthMs(part, station.wpm, station.farnsworthWpm);
  return Array.from(text).flatMap((character, i) => {
    if (character === ' ') return [];
    const afterMs = lengthMs(text.slice(0, i + 1)) - lengthMs(character);
    return sendAt(station, startMs + afterMs, character);
  });
}

/** What is left of a send's text if no character may begin after this time. */
export function textBegunBy(send: Send, ms: number): string {
  const begun = charactersOf(send).filter(({ startMs }) => startMs <= ms);
  return new RegExp(`^( ?.){${begun.length}}`).exec(send.text)![0];
}

export const isOwn = ({ station }: Send): boolean =>
  station.place === OWN_PLACE;

const STATION_FIELDS = Object.keys(ownStation(0)) as (keyof Station)[];

/** An entry can change any of a queued send, such as its speed in a Ladder. */
export const isSameSend = (a: Send, b: Send): boolean =>
  a.startMs === b.startMs &&
  a.text === b.text &&
  STATION_FIELDS.every((name) => a.station[name] === b.station[name]);

/** A caller's speed from the time at which it heard QRS. */
export interface Slowing {
  fromMs: number;
  wpm: number;
  farnsworthWpm: number;
}

/** On air a caller sends more than its call, and can be asked to slow down. */
export interface SentTexts {
  /** The text of each of its sends. */
  texts: string[];
  slowings: Slowing[];
}

/** A caller's send, at the speed that the caller has by then. */
export function sendOf(
  caller: Station & Partial<SentTexts>,
  startMs: number,
  text?: string,
): Send {
  const slowing = caller.slowings?.filter((it) => it.fromMs <= startMs).pop();
  if (!slowing) return sendAt(caller, startMs, text);
  const { wpm, farnsworthWpm } = slowing;
  return sendAt({ ...caller, wpm, farnsworthWpm }, startMs, text);
}

/** Each send of a caller that began, in order. */
export function sendsOf(
  caller: Station & Partial<SentTexts> & { sends: number[] },
): Send[] {
  const { call, sends, texts } = caller;
  if (texts)
    return sends.map((startMs, i) => sendOf(caller, startMs, texts[i]));
  const lengthMs = sendLengthMs(call, caller.wpm, caller.farnsworthWpm);
  return sends.map((startMs) => ({
    station: caller,
    text: call,
    startMs,
    endMs: startMs + lengthMs,
  }));
}
