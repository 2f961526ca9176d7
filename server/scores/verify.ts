import { MAX_ENTRIES, MAX_ENTRY_LENGTH } from '@/constants/rules';
import { logSchema, type Submission } from '@/core/api/scores';
import { signatureText } from '@/core/bests/signature';
import { kindOf } from '@/core/kinds';
import type { Scenario } from '@/core/pileup/game';
import { MAX_HOLDS, rerun } from '@/core/rerun';
import type { Tally } from '@/core/run';
import {
  DEFAULT_RUN_SETTINGS,
  setupOf,
  type RunSettings,
} from '@/core/settings';
import { wrongEntries } from '@/core/tape/result';
import { tapeSettings } from '@/core/tape/tape';
import { bundledListNamed } from '@/data/bundledList';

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

export const impossibleRecord = (): HttpError =>
  refusal('No run could have had the record of this score.');

/** What a record was played from, if this server has the rules and list that it names. */
function scenarioOf(
  settings: RunSettings,
  algoVersion: number,
  { seed, listId }: RunRecord,
): Scenario | undefined {
  const list = bundledListNamed(listId);
  if (!list || !kindOf(settings).rules[algoVersion]) return undefined;
  return { settings, seed, algoVersion, pool: list.pool(seed, settings) };
}

function rerunOrRefuse(
  scenario: Scenario,
  { log }: RunRecord,
  total: number,
): Tally {
  const events =
    log.length <= MAX_ENTRIES + MAX_HOLDS && logSchema.safeParse(log).data;
  const tally = events && rerun(scenario, events);
  if (!tally) throw impossibleRecord();
  if (tally.total !== total)
    throw refusal('This score is not the total that its record gives.');
  return tally;
}

function verifyStandard(submission: Submission): Findings {
  const { algoVersion, setup, record, total } = submission;
  const objection = objectionTo(submission);
  if (objection) throw refusal(objection);
  const settings = { ...DEFAULT_RUN_SETTINGS, ...setup };
  const scenario = record && scenarioOf(settings, algoVersion, record);
  if (!scenario) return { replayed: 0 };
  if (!setup) throw refusal('A record can be checked only with its setup.');
  rerunOrRefuse(scenario, record, total);
  return { replayed: 1 };
}

function verifyTape(submission: Submission, code: string): Findings {
  const { algoVersion, setup, record, total } = submission;
  const tape = tapeOrRefuse(code, 422);
  const settings = tapeSettings(tape, DEFAULT_RUN_SETTINGS);
  if (!setup || !record)
    throw refusal("A tape's score needs its setup and its record.");
  const scenario = scenarioOf(settings, algoVersion, record);
  const isOfThisTape =
    scenario &&
    algoVersion === tape.algoVersion &&
    record.listId === tape.listId &&
    record.seed === tape.seed &&
    describes(settings, submission) &&
    signatureText(setup) === signatureText(setupOf(settings));
  if (!isOfThisTape) throw refusal('This score was not made on that tape.');

  const tally = rerunOrRefuse(scenario, record, total);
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
