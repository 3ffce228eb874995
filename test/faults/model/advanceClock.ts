import { setImmediate as flushPromises } from 'node:timers/promises';

/** Like `jest.advanceTimersByTimeAsync`, which waits a real millisecond for every timer. */
export async function advanceClock(durationMs: number): Promise<void> {
  let isDone = false;
  setTimeout(() => (isDone = true), durationMs);
  await flushPromises();
  while (!isDone) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}
