/** Long work that stops often, so that whoever runs it can let a screen draw. */
export type Steps<Result> = Generator<void, Result>;

const ITEMS_A_STEP = 1000;

export function* inSteps<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Steps<void> {
  for (let from = 0; from < items.length; from += ITEMS_A_STEP) {
    items.slice(from, from + ITEMS_A_STEP).forEach(visit);
    yield;
  }
}

/** Visits each match of a pattern that never matches an empty text. */
export function* eachMatch(
  text: string,
  pattern: RegExp,
  visit: (match: RegExpExecArray) => void,
): Steps<void> {
  const finder = new RegExp(
    pattern.source,
    `g${pattern.ignoreCase ? 'i' : ''}`,
  );
  for (let count = 1; ; count++) {
    const match = finder.exec(text);
    if (!match) return;
    visit(match);
    if (count % ITEMS_A_STEP === 0) yield;
  }
}

/** Does all of the work without a pause. */
export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
