// A re-run can take a tenth of a second, in which its thread does nothing else.
// So the server gives re-runs a thread of their own, on which they take turns.
import { once } from 'node:events';
import { Worker, type MessagePort } from 'node:worker_threads';

import type { FastifyRequest } from 'fastify';

import type { Submission } from '@/core/api/scores';
import { callsOn } from '@/core/tape/calls';
import type { Tape } from '@/core/tape/tape';
import { bundledListNamed } from '@/data/bundledList';

import { HttpError } from '../http/httpError';
import { takingTurns } from '../limits/turns';
import { POST_WAIT_MS } from './postTurns';
import { impossibleRecord, verify, type Findings } from './verify';

type Job = { submission: Submission } | { tape: Tape };

/** An error loses its class between threads, so a refusal travels as plain data. */
type JobResult =
  { value: unknown } | { status: number; message: string } | { error: unknown };

/** Does a job. It is never given another before it has finished. */
export type Rerunner = (job: Job) => JobResult | Promise<JobResult>;

export function onThisThread(job: Job): JobResult {
  try {
    return {
      value:
        'tape' in job
          ? callsOn(job.tape, bundledListNamed(job.tape.listId)!)
          : verify(job.submission),
    };
  } catch (error) {
    if (!(error instanceof HttpError)) return { error };
    return { status: error.status, message: error.message };
  }
}

/** A log that is nested too deeply to be written out is no run's. */
function asText(job: Job): string {
  try {
    return JSON.stringify(job);
  } catch {
    throw impossibleRecord();
  }
}

/** Starts a program as a thread, in which it must call `answerReruns`. */
export function onOwnThread(program: URL): Rerunner {
  const thread = new Worker(program);
  // The server stops if the thread dies, as after any other uncaught error.
  thread.on('error', (error) => {
    throw error;
  });
  return async (job) => {
    thread.postMessage(asText(job));
    return (await once(thread, 'message'))[0];
  };
}

export function answerReruns(port: MessagePort): void {
  port.on('message', (job: string) =>
    port.postMessage(onThisThread(JSON.parse(job))),
  );
}

export interface Reruns {
  verify(request: FastifyRequest, submission: Submission): Promise<Findings>;
  callsOn(request: FastifyRequest, tape: Tape): Promise<string[]>;
}

export function rerunsBy(rerunner: Rerunner): Reruns {
  const inTurn = takingTurns(1, POST_WAIT_MS);
  async function run<Value>(request: FastifyRequest, job: Job): Promise<Value> {
    const result = await inTurn(request, async () => rerunner(job));
    if ('value' in result) return result.value as Value;
    if ('error' in result) throw result.error;
    throw new HttpError(result.status, result.message);
  }
  return {
    verify: (request, submission) => run(request, { submission }),
    callsOn: (request, tape) => run(request, { tape }),
  };
}
