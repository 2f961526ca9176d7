#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parentPort } from 'node:worker_threads';

import { ADMIN_USAGE, runAdmin } from './admin/admin';
import { readConfig } from './config';
import { answerReruns } from './scores/reruns';
import { serve } from './serve';

/** Relative to the bundle, dist/server/main.mjs. */
const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

const USAGE = `Usage: morse-pileup-trainer [admin COMMAND]

With no argument, serves the app and its API. Settings come from the
environment: PORT, HOST, DATA_DIR, DATABASE_URL and those in docs/hosting.md.

${ADMIN_USAGE}`;

async function main([command, ...rest]: string[]): Promise<void> {
  switch (command) {
    case undefined:
      return serve(readConfig(process.env), WEB_DIR, new URL(import.meta.url));
    case 'admin':
      return console.log(await runAdmin(readConfig(process.env), rest));
    case '--help':
    case '-h':
      return console.log(USAGE);
    default:
      throw new Error(USAGE);
  }
}

function fail(error: Error): never {
  // A host that refuses on each of its addresses gives an AggregateError.
  const causes: Error[] =
    error instanceof AggregateError ? error.errors : [error];
  for (const { message } of causes) console.error(message);
  process.exit(1);
}

// The server starts this same bundle again as its thread for re-runs.
if (parentPort) answerReruns(parentPort);
else main(process.argv.slice(2)).catch(fail);
