import type { BrowserContext } from 'playwright-core';

/** One clock for the page and its simulators. It runs at real speed from `startMs`. */
export class SharedClock {
  private offsetMs: number;

  constructor(startMs: number) {
    this.offsetMs = startMs - Date.now();
  }

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  async installIn(context: BrowserContext): Promise<void> {
    await context.clock.install({ time: this.getNowMs() });
  }

  /** Each page timer that becomes due fires once. */
  async jumpForward(context: BrowserContext, durationMs: number): Promise<void> {
    this.offsetMs += durationMs;
    await context.clock.fastForward(durationMs);
  }
}
