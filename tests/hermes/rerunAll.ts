// Runs under Hermes: plays each record again, and prints the tallies.
import { rerun } from '@/core/rerun';
import { readTapeCode } from '@/core/tape/readCode';
import { tapeSettings } from '@/core/tape/tape';
import { bundledList } from '@/data/bundledList';

function tallyOf({ setup, seed, log, endedAtMs }) {
  // A tape is made from its code alone, as on another operator's phone.
  const tape = setup.tape && readTapeCode(setup.tape).tape;
  const scenario = tape
    ? { settings: tapeSettings(tape, setup), seed: tape.seed }
    : { settings: setup, seed };
  const pool = bundledList.pool(scenario.seed, scenario.settings);
  return rerun({ ...scenario, pool }, log, endedAtMs);
}

globalThis.print(JSON.stringify(globalThis.INPUT.map(tallyOf)));
