import type { Steps } from '@/core/calls/steps';

/** A phone's timer waits for the next frame, so shorter turns would only idle. */
const TURN_MS = 40;

/** Does long work in turns, between which the screen draws and takes taps. */
export async function betweenFrames<Result>(
  steps: Steps<Result>,
): Promise<Result> {
  let turnEndsAt = Date.now() + TURN_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < turnEndsAt) continue;
    await new Promise((resume) => setTimeout(resume, 0));
    turnEndsAt = Date.now() + TURN_MS;
  }
}
