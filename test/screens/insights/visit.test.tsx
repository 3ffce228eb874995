import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { NOW_MS } from '../../support/fixture';
import { leaveApp, openInsights, renderDashboard, renderInsights, selectPeriod } from './insightsActions';

const MORNING_VISIT = { savedController: { lastVisitAtMs: NOW_MS - 6 * HOUR_MS } };

async function openVisitVerdict() {
  await openInsights();
  await selectPeriod('Since visit');
  return screen.getByText(/^Nothing went wrong/);
}

describe('since the last visit', () => {
  it('is not offered during the first visit', async () => {
    await renderInsights();

    expect(screen.queryByRole('tab', { name: 'Since visit' })).toBeNull();
  });

  it('starts where the previous visit ended', async () => {
    const app = await renderDashboard();

    await leaveApp(app, 4 * HOUR_MS);

    expect(await openVisitVerdict()).toHaveTextContent(/since your last visit, today 14:02/);
  });

  it('survives a brief switch to another app', async () => {
    const app = await renderDashboard(MORNING_VISIT);

    await leaveApp(app, 10 * MINUTE_MS);

    expect(await openVisitVerdict()).toHaveTextContent(/since your last visit, today 08:02/);
  });

  it('survives a quick relaunch', async () => {
    const app = await renderDashboard(MORNING_VISIT);
    await app.enterBackground();

    await app.relaunch();
    await advanceTime(1000);

    expect(await openVisitVerdict()).toHaveTextContent(/since your last visit, today 08:02/);
  });

  it('stays the same during a long visit', async () => {
    const app = await renderDashboard(MORNING_VISIT);

    for (let tripCount = 0; tripCount < 3; tripCount += 1) {
      await leaveApp(app, 20 * MINUTE_MS);
    }

    expect(await openVisitVerdict()).toHaveTextContent(/since your last visit, today 08:02/);
  });

  it('covers at most 7 days', async () => {
    await renderDashboard({ savedController: { lastVisitAtMs: NOW_MS - 30 * DAY_MS } });

    expect(await openVisitVerdict()).toHaveTextContent(/in the last 7 days/);
  });

  it('stays within 7 days as the visit goes on', async () => {
    const lastVisitAtMs = NOW_MS - 7 * DAY_MS + 5 * MINUTE_MS;
    const app = await renderDashboard({ savedController: { lastVisitAtMs } });

    await leaveApp(app, 10 * MINUTE_MS);

    expect(await openVisitVerdict()).toHaveTextContent(/in the last 7 days/);
  });

  it('includes a power cut that began as the grower left', async () => {
    const app = await renderDashboard();
    app.simulator.faults.injectScenario('powerCut', NOW_MS);
    await leaveApp(app, 4 * HOUR_MS);

    await openInsights();
    await selectPeriod('Since visit');

    expect(screen.getByText('Possible power cut')).toBeOnTheScreen();
  });

  it('does not count a launch that cannot reach the controller', async () => {
    const app = await renderDashboard({
      ...MORNING_VISIT,
      beforeLaunch: ({ simulator }) => simulator.faults.powerOff(),
    });

    expect(await app.getSavedControllers()).toMatchObject([MORNING_VISIT.savedController]);
  });

  it('does not write the visit on every poll', async () => {
    const app = await renderDashboard();

    await advanceTime(MINUTE_MS, 5000);

    expect((await app.getSavedControllers())[0]?.lastVisitAtMs).toBeLessThan(NOW_MS + 1000);
  });
});
