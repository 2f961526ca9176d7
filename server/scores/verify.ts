import { ALGO_VERSION, MAX_ENTRIES, MAX_ENTRY_LENGTH } from '@/constants/rules';
import { logSchema, type Submission } from '@/core/api/scores';
import { signatureText } from '@/core/bests/signature';
import { MAX_HOLDS, rerun } from '@/core/pileup/rerun';
import type { Tally } from '@/core/run';
import {
  DEFAULT_RUN_SETTINGS,
  setupOf,
  type RunSettings,
} from '@/core/settings';
import { wrongEntries } from '@/core/tape/result';
import { tapeSettings } from '@/core/tape/tape';
import { bundledList } from '@/data/bundledList';

import type { Tables } from '../db/tables';
import { MAX_BODY_BYTES } from '../http/bodies';
import { HttpError } from '../http/httpError';
import { describes, objectionTo } from './plausibility';
import { tapeOrRefuse } from './tapeCode';

/** JSON spends up to six bytes on a character, and 40 on the rest of an event. */
export const MAX_SCORE_BYTES =
  MAX_BODY_BYTES +
  MAX_ENTRIES * MAX_ENTRY_LENGTH * 6 +
  (MAX_ENTRIES + MAX_HOLDS) * 40;

/** What the server itself has found out about a score. */
export type Findings = Pick<Tables['scores'], 'replayed'> &
  Partial<Pick<Tables['scores'], 'tape' | 'wrongEntries' | 'copiedCalls'>>;

type RunRecord = NonNullable<Submission['record']>;

const refusal = (message: string): HttpError => new HttpError(422, message);

/** This server has only today's rules and today's list to play a record with. */
const canRerun = (
  { algoVersion }: Submission,
  { listId }: RunRecord,
): boolean => algoVersion === ALGO_VERSION && listId === bundledList.id;

function rerunOrRefuse(
  settings: RunSettings,
  { seed, log }: RunRecord,
  total: number,
): Tally {
  const events =
    log.length <= MAX_ENTRIES + MAX_HOLDS && logSchema.safeParse(log).data;
  const tally =
    events &&
    rerun({ settings, seed, pool: bundledList.pool(seed, settings) }, events);
  if (!tally) throw refusal('No run could have had the record of this score.');
  if (tally.total !== total)
    throw refusal('This score is not the total that its record gives.');
  return tally;
}

function verifyStandard(submission: Submission): Findings {
  const { setup, record, total } = submission;
  const objection = objectionTo(submission);
  if (objection) throw refusal(objection);
  if (!record || !canRerun(submission, record)) return { replayed: 0 };
  if (!setup) throw refusal('A record can be checked only with its setup.');
  rerunOrRefuse({ ...DEFAULT_RUN_SETTINGS, ...setup }, record, total);
  return { replayed: 1 };
}

function verifyTape(submission: Submission, code: string): Findings {
  const { setup, record, total } = submission;
  const tape = tapeOrRefuse(code, 422);
  const settings = tapeSettings(tape, DEFAULT_RUN_SETTINGS);
  if (!setup || !record)
    throw refusal("A tape's score needs its setup and its record.");
  const isOfThisTape =
    canRerun(submission, record) &&
    record.seed === tape.seed &&
    describes(settings, submission) &&
    signatureText(setup) === signatureText(setupOf(settings));
  if (!isOfThisTape) throw refusal('This score was not made on that tape.');

  const tally = rerunOrRefuse(settings, record, total);
  const copied = tally.results.filter(({ status }) => status === 'copied');
  return {
    replayed: 1,
    tape: tape.code,
    wrongEntries: wrongEntries(tally),
    copiedCalls: copied.map(({ call }) => call).join(' '),
  };
}

/** Checks a score as far as what was sent allows, and refuses it with 422. */
export const verify = (submission: Submission): Findings =>
  submission.tape === undefined
    ? verifyStandard(submission)
    : verifyTape(submission, submission.tape);
