import { act } from '@testing-library/react-native';

/** Each round lets React render, which may start the next request of a chain. */
const SETTLE_ROUND_COUNT = 6;

/** Advances the fake clock in steps, rendering after each, then runs the work that is due at once. */
export async function advanceTime(durationMs = 0, stepMs = 1000): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)));
  }
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}
