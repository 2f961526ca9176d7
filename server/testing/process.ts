import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import type { Env } from './storage';

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface Program {
  child: ChildProcessWithoutNullStreams;
  ended: Promise<Outcome>;
}

/** Sees only the given variables and PATH. Killed when the test ends. */
export function launch([command, ...args]: string[], env: Env): Program {
  const child = spawn(command!, args, {
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...env },
  });
  let stdout = '';
  child.stdout.on('data', (chunk) => (stdout += chunk));
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[code], stderr]) => ({ code, stdout, stderr }),
  );
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  return { child, ended };
}

/** Starts a server on a free port, and waits for the address that it prints. */
export async function launchServer(
  command: string[],
  env: Env,
): Promise<Program & { url: string }> {
  const program = launch(command, { PORT: '0', ...env });
  const printed = await Promise.race([
    once(program.child.stdout, 'data').then(String),
    program.ended.then(({ stderr }) => stderr),
  ]);
  const url = printed.match(/http:\/\/localhost:\d+/)?.[0];
  if (!url) throw new Error(`The server did not start: ${printed}`);
  return { ...program, url };
}
