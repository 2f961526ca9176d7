import { START_TIMEOUT_MS } from '@/constants/audio';
import { BUNDLED_LIST_ID } from '@/constants/rules';
import type { CallList } from '@/core/calls/callList';
import { runSettingsOf, versionOf } from '@/core/kinds';
import type { Run } from '@/core/run';
import { LiveRun, type Readout } from '@/services/game/liveRun';
import type { PlaybackEnd } from '@/services/audio/playback';
import { sha256 } from '@/server/sha256';
import { bundledListNamed } from '@/data/bundledList';
import { exchangeList } from '@/data/exchangeList';
import { runStartFor } from '@/tools/simulation/runStart';

import type { Scene } from './scene';
import type { Recording } from './soundCard';
import type { Studio } from './studio';

/** What a card must hold beyond a scene: the device's start and its close. */
export const OVERHEAD_MS = 1000;

/** A scene's run under way, with what it has reported so far. */
export interface Take {
  live: LiveRun;
  /** The studio's time at the start of the lead-in. */
  zeroMs: number;
  readout?: Readout;
  run?: Run;
  abort?: PlaybackEnd;
}

function listOf({ settings, callers, listId }: Scene): CallList {
  const bundled = bundledListNamed(listId ?? BUNDLED_LIST_ID)!;
  const list: CallList = callers
    ? {
        id: sha256(JSON.stringify(callers)).slice(0, bundled.id.length),
        count: () => callers.length,
        pool: () => (turn) => callers[turn],
      }
    : bundled;
  const { exchange } = runSettingsOf(settings);
  return exchange === 'none' ? list : exchangeList(list, exchange);
}

/** Presses Start, and waits until the lead-in begins or audio fails. */
export async function startTake(studio: Studio, scene: Scene): Promise<Take> {
  const { settings, seed, algoVersion = versionOf(settings) } = scene;
  const list = listOf(scene);
  const start = {
    ...runStartFor(settings, seed),
    algoVersion,
    listId: list.id,
  };
  const pool = list.pool(seed, settings);
  const take: Take = {
    zeroMs: 0,
    live: new LiveRun(studio, start, pool, {
      onReadout: (readout) => (take.readout = readout),
      onFinish: (run) => (take.run = run),
      onAbort: (end) => (take.abort = end),
    }),
  };
  if (scene.filter) take.live.setFilter(scene.filter);
  await studio.runFor(4 * START_TIMEOUT_MS, () =>
    Boolean(take.readout ?? take.abort),
  );
  take.zeroMs = studio.wallMs();
  return take;
}

/** Plays a scene through the app's own run and engine code. */
export async function perform(
  studio: Studio,
  scene: Scene,
): Promise<Recording & { run: Run }> {
  const take = await startTake(studio, scene);
  const lengthMs = scene.seconds * 1000;
  const entries = scene.entries.filter(({ atMs }) => atMs <= lengthMs);
  for (const { atMs, text } of entries.sort((a, b) => a.atMs - b.atMs)) {
    await studio.runUntil(take.zeroMs + atMs);
    if (take.run) break;
    take.live.enter(text);
  }
  await studio.runUntil(take.zeroMs + lengthMs);
  take.live.stop();
  await studio.runFor(OVERHEAD_MS / 2);
  if (!take.run) throw new Error(`No audio: ${JSON.stringify(take.abort)}`);
  return {
    ...(await studio.card.recording(take.zeroMs, lengthMs)),
    run: take.run,
  };
}
