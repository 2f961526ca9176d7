import path from 'node:path';

import { hermesProgram } from '@/tools/bench/hermes/run';

/** The tallies that the phones' JavaScript engine makes of these runs' records. */
export const rerunUnderHermes = (runs) =>
  hermesProgram(
    path.join(__dirname, 'rerunAll.ts'),
    runs.map(({ setup, seed, log, endedAtMs }) => ({
      setup,
      seed,
      log,
      endedAtMs,
    })),
  )();
