import type { Page } from 'playwright-core';

import type { FakeSettings } from '../../dev/preview/fakeSettings';
import type { Simulator } from '../../dev/simulator/simulator';
import { SECOND_MS } from '../../src/domain/time';
import type { LifecycleState } from '../../src/platform/device';
import type { DiscoveredController } from '../../src/platform/discovery';
import type { PageMonitor } from './PageMonitor';
import type { SharedClock } from './SharedClock';

const TIME_STEP_MS = 5 * SECOND_MS;

/** One launched app and its simulators. Every function may be destructured. */
export interface AppSession {
  page: Page;
  /** The first of `simulators`. */
  simulator: Simulator;
  simulators: Simulator[];
  /** The address of each of `simulators`. */
  addresses: DiscoveredController[];
  getNowMs(): number;
  /** Skips `durationMs` in one step, as on a phone that slept. */
  jumpTime(durationMs: number): Promise<void>;
  /** Skips `durationMs` in steps of one poll interval, so that every poll runs. */
  advanceTime(durationMs: number): Promise<void>;
  /** The change lasts until the page reloads. */
  configureFakes(settings: FakeSettings): Promise<void>;
  setLifecycleState(state: LifecycleState): Promise<void>;
  /** Enters the background, so that the app saves its cache, and reloads the page. */
  relaunchApp(): Promise<void>;
  waitForNetworkIdle(): Promise<void>;
}

interface SessionParts extends Pick<AppSession, 'page' | 'simulators' | 'addresses'> {
  clock: SharedClock;
  monitor: PageMonitor;
}

export function createAppSession({ page, simulators, addresses, clock, monitor }: SessionParts): AppSession {
  async function jumpTime(durationMs: number): Promise<void> {
    // Otherwise the jump would time out a request that is about to succeed.
    await monitor.waitForNetworkIdle();
    await clock.jumpForward(page.context(), durationMs);
  }

  function setLifecycleState(state: LifecycleState): Promise<void> {
    return page.evaluate((state) => window.preview.setLifecycleState(state), state);
  }

  return {
    page,
    simulator: simulators[0]!,
    simulators,
    addresses,
    getNowMs: () => clock.getNowMs(),
    jumpTime,
    async advanceTime(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
        await jumpTime(Math.min(remainingMs, TIME_STEP_MS));
      }
    },
    configureFakes: (settings) =>
      page.evaluate((settings) => window.preview.configureFakes(settings), settings),
    setLifecycleState,
    async relaunchApp() {
      await setLifecycleState('background');
      await page.reload();
    },
    waitForNetworkIdle: () => monitor.waitForNetworkIdle(),
  };
}
