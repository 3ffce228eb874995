/** Measures time across device sleep, which the monotonic clock omits, and across changes of the wall clock. */
export class Stopwatch {
  private readonly wallStartMs = Date.now();
  private readonly monotonicStartMs = performance.now();

  /** Returns true as well when the wall clock is behind the start, because the elapsed time is then unknown. */
  hasReached(durationMs: number): boolean {
    const wallElapsedMs = Date.now() - this.wallStartMs;
    const monotonicElapsedMs = performance.now() - this.monotonicStartMs;
    return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= durationMs;
  }
}
