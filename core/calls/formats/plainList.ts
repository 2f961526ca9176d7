import { isClearCall, isLocator, WORD, wordsOf } from '../shape';
import { eachMatch } from '../steps';
import type { Reader } from './format';

/** A remark runs to the end of its line. `#12` is a number, not a remark. */
const REMARK = /#(?!\d).*/;
const REMARK_OR_WORD = new RegExp(`(${REMARK.source})|${WORD.source}`);

/** Whether most calls have a locator beside them, as in `K1ABC Al FN42AB`. */
function listsLocators(start: string): boolean {
  const lines = start
    .split('\n', 200)
    .map(wordsOf)
    .filter((words) => words.some(isClearCall));
  const located = lines.filter(
    (words) => words.some(isLocator) && words.filter(isClearCall).length === 1,
  );
  return located.length > Math.max(1, lines.length / 2);
}

/** Any text at all: MASTER.SCP, one of qrq's lists, or calls in a message. */
export function plainList(start: string): Reader {
  const skipsLocators = listsLocators(start);
  return {
    read: (text, offer) =>
      eachMatch(text, REMARK_OR_WORD, ([word, remark]) => {
        if (!remark && !(skipsLocators && isLocator(word))) offer(word);
      }),
  };
}
