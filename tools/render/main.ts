import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import * as z from 'zod';

import { sendsOf } from '@/core/pileup/send';

import { ENGINES, openStudio } from './engines';
import { perform } from './perform';
import { sceneSchema } from './scene';
import { wavBytes } from './wav';

const USAGE =
  'Usage: npm run -s render -- SCENE.json OUT.wav [--engine web|phone]';

async function render(): Promise<string> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { engine: { type: 'string', default: 'web' } },
  });
  const [input, output, extra] = positionals;
  const engine = ENGINES.find((name) => name === values.engine);
  if (!input || !output || extra || !engine) throw new Error(USAGE);
  const text = new TextDecoder().decode(readFileSync(input));
  const scene = sceneSchema.parse(JSON.parse(text));

  const studio = await openStudio(engine, scene.seconds);
  const started = performance.now();
  const { run, ...recording } = await perform(studio, scene);
  const renderMs = performance.now() - started;
  writeFileSync(output, wavBytes(recording));

  const callers = run.results.map((caller) => {
    const { call, wpm, pitchHz, gainDb, pan } = caller;
    const sends = sendsOf(caller).map(({ startMs, endMs }) => ({
      startMs,
      endMs,
    }));
    return { call, wpm, pitchHz, gainDb, pan, sends };
  });
  return JSON.stringify({ callers, run, renderMs });
}

// Both engines keep threads of their own, so the process must be told to end.
render().then(
  (report) => process.stdout.write(`${report}\n`, () => process.exit(0)),
  (error: Error) => {
    console.error(
      error instanceof z.ZodError ? z.prettifyError(error) : error.message,
    );
    process.exit(1);
  },
);
