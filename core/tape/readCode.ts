import { dailyTape } from './daily';
import { readMadeCode, type CodeProblem } from './madeCode';
import { DAILY_SPEEDS, dayOf, isFutureTape, type Tape } from './tape';

export type CodeReading<Problem = CodeProblem> =
  { tape: Tape; problem?: undefined } | { tape?: undefined; problem: Problem };

/** What the app, the server and `render` say of a code that they cannot play. */
export const CODE_PROBLEMS: Record<CodeProblem | 'future', string> = {
  mistyped: 'This tape code is mistyped. Check it, or paste the whole link.',
  cut: 'This tape code is cut short. Some of its characters are missing.',
  newer: 'This tape was made by a newer version of the app. Update to play it.',
  future: 'This daily tape is for a day that has not yet begun in UTC.',
};

/**
 * A link's code ends at a space. A shared message has it on a labelled line.
 * The last one counts, since the tape's name comes first and may be anything.
 */
const WITHIN_TEXT = /^[^]*(?:\/TAPE\/([^?#\s]*)|TAPE CODE:(.*))/;

/** The code in a link, a shared message or a bare code, in capitals. */
function codeIn(pasted: string): string {
  const text = pasted.normalize('NFKC').toUpperCase();
  const [, linked, labelled] = WITHIN_TEXT.exec(text) ?? [];
  return (linked ?? labelled ?? text).replace(
    /%20|[\s!-/:-@[-`{-~\u2000-\u206F]/g,
    '',
  );
}

function readDailyCode(code: string): Tape | CodeProblem {
  const [, digits = '', word = ''] = /^(\d*)(.*)$/.exec(code)!;
  if (digits.length < 8 && word === '') return 'cut';
  const day = digits.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const date = new Date(`${day}T00:00:00Z`);
  const speed = DAILY_SPEEDS.find((each) =>
    each.startsWith(word.toLowerCase()),
  );
  if (Number.isNaN(date.getTime()) || dayOf(date) !== day || !speed) {
    return 'mistyped';
  }
  return speed.length > word.length ? 'cut' : dailyTape(day, speed);
}

/** Reads a tape's code or link as people paste or type it, whatever its date. */
export function readTapeCode(pasted: string): CodeReading {
  const code = codeIn(pasted);
  // A made code starts with a letter, and a daily one with its year.
  const read = /^[A-Z]/.test(code) ? readMadeCode(code) : readDailyCode(code);
  return typeof read === 'string' ? { problem: read } : { tape: read };
}

/** The tape behind a code or link, or in these words why it cannot be played now. */
export function playableTape(
  pasted: string,
  now: Date,
  words = CODE_PROBLEMS,
): CodeReading<string> {
  const { tape, problem } = readTapeCode(pasted);
  if (!tape) return { problem: words[problem] };
  return isFutureTape(tape, now) ? { problem: words.future } : { tape };
}
