import { DEFAULT_SETTINGS } from '@/core/settings';
import { fixedSends } from '@/core/track/track';
import { Playback } from '@/services/audio/playback';
import { openStudio } from '@/tools/render/engines';
import { perform, startTake } from '@/tools/render/perform';
import { readScene } from '@/tools/render/scene';

import { idealMiddles } from './measure';

export { WORST } from '@/tools/simulation/worst';

export const render = async (engine, scene) =>
  perform(await openStudio(engine, scene.seconds), readScene(scene));

/** Plays a scene while `script` makes things happen. */
export async function scripted(engine, scene, script) {
  const studio = await openStudio(engine, scene.seconds + 10);
  const take = await startTake(studio, readScene(scene));
  const until = (ms) => studio.runUntil(take.zeroMs + ms);
  await script({ studio, take, until });
  await until(scene.seconds * 1000);
  take.live.stop();
  await studio.runFor(1000);
  return {
    run: take.run,
    ...(await studio.card.recording(take.zeroMs, scene.seconds * 1000 + 500)),
  };
}

/** One centred, full-strength caller that sends once, unless told otherwise. */
export async function solo(engine, given = {}, settings = {}, scene = {}) {
  const caller = {
    call: 'LQ5FY/CB7X',
    wpm: 25,
    pitchHz: 700,
    gainDb: 0,
    pan: 0,
    ...given,
  };
  const take = await render(engine, {
    seconds:
      Math.ceil(idealMiddles(caller.call, caller.wpm).at(-1) / 1000) + 1.5,
    callers: [caller],
    settings: { callers: 1, repeats: 1, ...settings },
    ...scene,
  });
  return { ...caller, ...take, sends: take.run.results[0].sends };
}

/** These sends on a quiet band, or on the one that `settings` gives. */
export const trackOf = (sends, settings = {}, rest = {}) => ({
  conditions: { ...DEFAULT_SETTINGS, callers: 1, ...settings },
  bandSeed: 1,
  fromMs: 150,
  toMs: Math.ceil(Math.max(...sends.map(({ endMs }) => endMs))) + 300,
  sendsDue: fixedSends(sends),
  ...rest,
});

/**
 * Plays a track to its end, while `script` makes things happen. Time 0 is the
 * start of its lead-in.
 */
export async function playTrack(
  engine,
  track,
  afterMs = 0,
  { filter, script } = {},
) {
  const lengthMs = track.toMs - track.fromMs + 250 + afterMs;
  const studio = await openStudio(engine, lengthMs / 1000);
  let zeroMs, end;
  const playback = new Playback(
    studio,
    track,
    {
      onStart: () => (zeroMs = studio.wallMs()),
      onEnd: (how) => (end = how),
    },
    filter,
  );
  await studio.runFor(500, () => zeroMs !== undefined);
  await script?.({
    studio,
    playback,
    until: (ms) => studio.runUntil(zeroMs + ms),
  });
  await studio.runUntil(lengthMs + 500);
  return { end, ...(await studio.card.recording(zeroMs, lengthMs)) };
}
