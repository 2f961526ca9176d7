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

/** Does all of the work without a pause. */
export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
