import { isOwn, type Send, type Station } from './send';

/** A copy's mark goes when a send next begins or ends after this long. */
const LIT_MS = 1500;

/** One station in the picture of the band. Only a copied one has a call. */
export type BandMark = Pick<Station, 'pitchHz' | 'pan' | 'gainDb'> & {
  call?: string;
};

const markOf = ({ station: { pitchHz, pan, gainDb } }: Send): BandMark => ({
  pitchHz,
  pan,
  gainDb,
});

/** No two stations share both a pitch and a side at one time. */
export const spotOf = ({ pitchHz, pan }: BandMark): string =>
  `${pitchHz} ${pan}`;

/** What the picture of the band may show: only what the sound has told already. */
export class Band {
  /** The latest send of each station that has been heard, by its call. */
  private readonly heard = new Map<string, Send>();
  private lit: { mark: BandMark; untilMs: number }[] = [];
  private spots = '';
  private newlyLit = false;

  /** Names a station that was copied, unless it was never heard. */
  light(call: string, nowMs: number): void {
    const send = this.heard.get(call);
    if (!send) return;
    const untilMs = Math.max(nowMs + LIT_MS, send.endMs);
    this.lit.push({ mark: { ...markOf(send), call }, untilMs });
    this.newlyLit = true;
  }

  /** Takes the sends in progress, and gives the marks if they have changed. */
  follow(sends: readonly Send[], nowMs: number): BandMark[] | undefined {
    // The receiver is muted while the operator's own station sends.
    const audible = sends.some(isOwn) ? [] : sends;
    for (const send of audible) this.heard.set(send.station.call, send);
    const sending = audible.map(markOf).sort((a, b) => a.pitchHz - b.pitchHz);
    const spots = sending.map(spotOf).join();
    if (spots === this.spots && !this.newlyLit) return undefined;

    this.spots = spots;
    this.newlyLit = false;
    this.lit = this.lit.filter(({ untilMs }) => untilMs > nowMs);
    const marks = [...sending, ...this.lit.map(({ mark }) => mark)];
    // A lit mark comes later, and so takes the place of its station's plain one.
    return [...new Map(marks.map((mark) => [spotOf(mark), mark])).values()];
  }
}
