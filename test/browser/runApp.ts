import { DateTime } from 'luxon';
import type { Browser } from 'playwright-core';

import { toDiscoveredController } from '../../dev/devControllers';
import { MAIN_TENT, SEEDLING_SHELF } from '../../dev/simulator/definitions';
import type { AppOptions } from './appOptions';
import { createAppSession, type AppSession } from './AppSession';
import { createStorage } from './createStorage';
import { REGULAR_PHONE } from './devices';
import { openPhonePage } from './openPhonePage';
import { PageMonitor } from './PageMonitor';
import { SharedClock } from './SharedClock';
import { startSimulators } from './startSimulators';

const START_DATE = '2026-05-20';

/** Launches the app with new simulators, runs `action` and closes both. Rejects when the page reported an error. */
export async function runApp<Result>(
  browser: Browser,
  origin: string,
  options: AppOptions,
  action: (app: AppSession) => Promise<Result>,
): Promise<Result> {
  const {
    definitions = [MAIN_TENT, SEEDLING_SHELF],
    timeOfDay = '14:02',
    timeZone = 'Europe/Berlin',
    locale = 'en-GB',
    device = REGULAR_PHONE,
    fontScale = 1,
  } = options;
  const clock = new SharedClock(
    DateTime.fromISO(`${START_DATE}T${timeOfDay}`, { zone: timeZone }).toMillis(),
  );
  const servers = await startSimulators(definitions, () => clock.getNowMs(), timeZone);
  try {
    const simulators = servers.map(({ simulator }) => simulator);
    const addresses = servers.map(({ simulator, port }) =>
      toDiscoveredController(simulator.definition, port),
    );
    const launchOptions = {
      fontScale,
      fakeSettings: { discoveredControllers: addresses, ...options.fakeSettings },
    };
    const storage = await createStorage(servers, timeZone, options);
    const page = await openPhonePage(browser, { origin, device, locale, timeZone, storage, launchOptions });
    const monitor = new PageMonitor(page);
    const app = createAppSession({ page, simulators, addresses, clock, monitor });
    try {
      options.prepareSimulators?.(app);
      await clock.installIn(page.context());
      await page.goto(origin);
      return await action(app);
    } finally {
      await page.close();
      // A page error takes precedence over the locator timeout that it usually causes.
      monitor.assertNoErrors();
    }
  } finally {
    await Promise.all(servers.map((server) => server.close()));
  }
}
