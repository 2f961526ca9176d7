import { expect, test, vi } from 'vitest';

import { takingTurns } from './turns';

const requestFrom = (socket = { destroyed: false }): any => ({ socket });

/** Fills the queue's places with tasks that end when `finish` is called. */
function occupy(inTurn) {
  let finish;
  const ending = new Promise((resolve) => (finish = resolve));
  const running = [1, 2].map(() => inTurn(requestFrom(), () => ending));
  return () => {
    finish();
    return Promise.all(running);
  };
}

test('40 tasks all get their turn, and no more than two run at once', async () => {
  const inTurn = takingTurns(2, 60_000);
  let running = 0;
  const seen = await Promise.all(
    Array.from({ length: 40 }, () =>
      inTurn(requestFrom(), async () => {
        running += 1;
        await new Promise(setImmediate);
        return running--;
      }),
    ),
  );
  expect(Math.max(...seen)).toBe(2);
});

test('a task that waits too long is told when to retry, and never runs', async () => {
  const inTurn = takingTurns(2, 10);
  const finish = occupy(inTurn);
  const task = vi.fn();
  await expect(inTurn(requestFrom(), task)).rejects.toMatchObject({
    status: 503,
    headers: { 'retry-after': 2 },
  });
  await finish();
  expect(await inTurn(requestFrom(), async () => 'next')).toBe('next');
  expect(task).not.toHaveBeenCalled();
});

test('a task whose client has gone never runs', async () => {
  const inTurn = takingTurns(2, 60_000);
  const finish = occupy(inTurn);
  const [socket, task] = [{ destroyed: false }, vi.fn()];
  const waiting = inTurn(requestFrom(socket), task);
  socket.destroyed = true;
  await Promise.all([finish(), expect(waiting).rejects.toThrow('busy')]);
  expect(task).not.toHaveBeenCalled();
});
