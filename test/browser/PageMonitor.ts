import { setTimeout } from 'node:timers/promises';
import type { Page, Request } from 'playwright-core';

const IDLE_CHECK_INTERVAL_MS = 50;
const IDLE_TIMEOUT_MS = 750;

/** Tracks a page's errors and its requests in flight. */
export class PageMonitor {
  private readonly errors: string[] = [];
  private readonly pendingRequests = new Set<Request>();

  constructor(page: Page) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs every refused connection and 4xx response, which tests cause on purpose.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        this.errors.push(message.text());
      }
    });
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Also resolves after `IDLE_TIMEOUT_MS`, because a request to a hung simulator never finishes. */
  async waitForNetworkIdle(): Promise<void> {
    const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
    do {
      await setTimeout(IDLE_CHECK_INTERVAL_MS);
    } while (this.pendingRequests.size > 0 && Date.now() < deadlineMs);
  }

  assertNoErrors(): void {
    if (this.errors.length > 0) {
      throw new Error(`The page reported errors:\n${this.errors.join('\n')}`);
    }
  }
}
