import { rerun } from '@/core/rerun';
import { sendsOf } from '@/core/pileup/send';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { readTapeCode } from '@/core/tape/readCode';
import { tapeSettings } from '@/core/tape/tape';
import { bundledListNamed } from '@/data/bundledList';
import { sha256 } from '@/server/sha256';

export function scenarioFor(tape, listener = DEFAULT_RUN_SETTINGS) {
  const { seed, algoVersion, listId } = tape;
  const settings = tapeSettings(tape, listener);
  return {
    settings,
    seed,
    algoVersion,
    pool: bundledListNamed(listId).pool(seed, settings),
  };
}

/** A tape's callers when nothing is typed. */
export const untouched = (tape) => rerun(scenarioFor(tape), []).results;

export const stationOf = ({ call, wpm, pitchHz, gainDb, place, seed }) => ({
  call,
  wpm,
  pitchHz,
  gainDb,
  place,
  seed,
});

const CODES = [
  '2027-01-06-slow',
  '2027-01-06-medium',
  '2027-03-01-fast',
  'CHYAAAAAB9MGWENAARWXJAAYJQ',
  'CHYADZGYLAARBDBY5L8GVJMCY6',
];

/** What core/tape/pinned/tapes.txt must say, going by today's code. */
export const pinnedTapesText = () =>
  CODES.map((code) => {
    const { tape } = readTapeCode(code);
    const results = untouched(tape);
    const whole = results.map((each) => ({
      ...stationOf(each),
      sends: sendsOf(each).map(({ startMs, endMs }) => [
        startMs,
        endMs.toFixed(3),
      ]),
    }));
    const calls = results.slice(0, 5).map(({ call }) => call);
    // The pinned file lists a made tape's pitch spread last.
    const { pitchSpreadHz, ...others } = tape.recipe;
    const recipe = tape.daily ? tape.recipe : { ...others, pitchSpreadHz };
    return `${code}\n${JSON.stringify(recipe)}\n${results.length} calls, from ${calls.join(' ')}\n${sha256(JSON.stringify(whole))}\n`;
  }).join('\n');
