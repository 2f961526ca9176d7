import { ownSendsOf } from '@/core/onAir/transcript';
import { wordGapMs } from '@/core/morse/timing';
import { placePans } from '@/core/pileup/pan';
import { isOwn, sendsOf, type Send } from '@/core/pileup/send';
import { NO_IMPAIRMENTS } from '@/core/settings';
import { fullStrength, type Conditions } from '@/core/signal/loudness';
import { shapeSend } from '@/core/signal/shape';
import { wordsOf } from '@/core/signal/words';
import type { AudioKit } from '@/services/audio/host';

import { OVERHEAD_MS, perform } from './perform';
import { phoneCard } from './phoneCard';
import type { Scene } from './scene';
import { Studio } from './studio';

/** The receiver has faded out or in by this long from a message of the operator's. */
const MUTING_MS = 30;
/** The last sounds of a run are faded out. */
const ENDING_MS = 100;

/** The middle of an element or a gap, with its level as heard and as shaped. */
interface Stroke {
  atMs: number;
  heard: number;
  planned: number;
}

/** Puts one place in each ear, and unplugs the other places and the band. */
function withTwoPlaces(kit: AudioKit, pans: readonly number[]): AudioKit {
  const unplugged = { connect: <Node>(node: Node): Node => node };
  class StereoPannerNode extends kit.StereoPannerNode {
    constructor(
      ...[context, options]: ConstructorParameters<AudioKit['StereoPannerNode']>
    ) {
      const ear = pans.indexOf(options!.pan!);
      super(context, { pan: ear === 0 ? -1 : 1 });
      if (ear < 0) Object.assign(this, unplugged);
    }
  }
  class AudioBufferSourceNode extends kit.AudioBufferSourceNode {
    override connect = unplugged.connect;
  }
  return { ...kit, StereoPannerNode, AudioBufferSourceNode };
}

function peakAround(values: Float32Array, perMs: number, ms: number): number {
  const [from, to] = [ms - 2, ms + 2].map((each) => Math.round(each * perMs));
  return Math.max(...values.subarray(from, to).map(Math.abs));
}

function strokesOf(
  send: Send,
  conditions: Conditions,
  levelAt: (ms: number) => number,
): Stroke[] {
  const levels = { ...conditions, ...(isOwn(send) && NO_IMPAIRMENTS) };
  const full = fullStrength(conditions) * (isOwn(send) ? Math.SQRT1_2 : 1);
  return wordsOf(send, levels.fist).flatMap((word) => {
    const { values, stepMs, startMs } = shapeSend(word, levels).gain;
    return word.keyTimesMs.slice(1).map((endMs, i) => {
      const atMs = (word.keyTimesMs[i]! + endMs) / 2;
      const planned = peakAround(values, 1 / stepMs, atMs - startMs);
      return { atMs, heard: levelAt(atMs) / full, planned };
    });
  });
}

/**
 * Plays a stereo scene on the phone engine, once for each two places. It checks
 * each element and gap in the words of the run's record, the operator's too, against the sound.
 */
export async function lostStrokes(
  scene: Scene,
): Promise<{ checked: number; lost: Stroke[] }> {
  const { settings, seconds } = scene;
  const strokes: Stroke[] = [];
  for (const rest = placePans(settings); rest.length > 0;) {
    const pans = rest.splice(0, 2);
    const card = phoneCard(seconds * 1000 + OVERHEAD_MS);
    const studio = new Studio({ ...card, kit: withTwoPlaces(card.kit, pans) });
    const { left, right, sampleRate, run } = await perform(studio, scene);
    const own = ownSendsOf(run);
    const isMuted = (ms: number): boolean =>
      own.some(
        ({ station, startMs, endMs }) =>
          ms > startMs - wordGapMs(station.wpm) - MUTING_MS &&
          ms < endMs + MUTING_MS,
      );
    const heardIn = (ear: Float32Array, sends: Send[]): Stroke[] =>
      sends
        .flatMap((send) =>
          strokesOf(send, settings, (ms) =>
            peakAround(ear, sampleRate / 1000, ms),
          ),
        )
        .filter(({ atMs }) => atMs < run.endedAtMs - ENDING_MS);
    [left, right].forEach((ear, i) => {
      const callers = run.results.filter(({ pan }) => pan === pans[i]);
      for (const stroke of heardIn(ear, callers.flatMap(sendsOf))) {
        if (!isMuted(stroke.atMs)) strokes.push(stroke);
      }
    });
    if (rest.length === 0) heardIn(left, own).forEach((it) => strokes.push(it));
  }
  const lost = strokes.filter(
    ({ heard, planned }) => Math.abs(heard - planned) > 0.25 * planned + 1e-5,
  );
  return { checked: strokes.length, lost };
}
