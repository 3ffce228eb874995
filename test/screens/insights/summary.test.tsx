import { screen } from '@testing-library/react-native';

import { SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { NOW_MS } from '../../support/fixture';
import { stubResponse } from '../../support/stubResponse';
import { pressButton } from '../../support/userActions';
import { getSummaryText, leaveApp, openInsights, renderDashboard } from './insightsActions';

describe('Insights summary', () => {
  it('shows time in range after a quiet day', async () => {
    await renderDashboard();

    expect(getSummaryText()).toMatch(/^In range 9\d % of the last 24\u00a0h$/);
  });

  it('names the worst event and counts the others', async () => {
    await renderDashboard({
      beforeLaunch({ simulator }) {
        simulator.faults.injectScenario('lightLeak');
        simulator.faults.injectScenario('powerCut');
      },
    });

    expect(getSummaryText()).toBe('Possible power cut +1 more in the last 24\u00a0h');
  });

  it('covers an absence of more than a day', async () => {
    await renderDashboard({
      savedController: { lastVisitAtMs: NOW_MS - 3 * DAY_MS },
      beforeLaunch: ({ simulator }) => void simulator.faults.injectScenario('heatSpike', NOW_MS - 2 * DAY_MS),
    });

    expect(getSummaryText()).toMatch(/^Too warm Monday 14:\d\d$/);
  });

  it('counts the repeats of an event', async () => {
    await renderDashboard({
      savedController: { lastVisitAtMs: NOW_MS - 3 * DAY_MS },
      beforeLaunch: ({ simulator }) =>
        [1, 2].forEach((ageDays) => simulator.faults.injectScenario('heatSpike', NOW_MS - ageDays * DAY_MS)),
    });

    expect(getSummaryText()).toBe('Too warm on 2 afternoons since Sunday');
  });

  it.each([
    [72, 'Since visit', /since Sunday$/],
    [6, '24 h', /of the last 24\u00a0h$/],
  ])('after %d h away, opens the period that it describes: %s', async (absenceHours, period, summary) => {
    await renderDashboard({ savedController: { lastVisitAtMs: NOW_MS - absenceHours * HOUR_MS } });
    expect(getSummaryText()).toMatch(summary);

    await openInsights();

    expect(screen.getByRole('tab', { name: period, selected: true })).toBeOnTheScreen();
  });

  it('gives no verdict in the first minutes after a change of profile', async () => {
    const app = await renderDashboard();
    app.simulator.state.profiles.forEach((profile) => (profile.active = profile.id === 'chili'));
    await advanceTime(2 * MINUTE_MS, 5000);

    await leaveApp(app, 20 * MINUTE_MS);

    expect(getSummaryText()).toBe('Too early to judge the new targets');
  });

  it('gives no verdict when history is missing', async () => {
    await renderDashboard({ beforeLaunch: ({ simulator }) => stubResponse(simulator, 'soil/history', 500) });

    expect(getSummaryText()).toBe('Couldn’t check everything in the last 24\u00a0h');
  });

  it('follows a retry on the Insights screen', async () => {
    const { simulator } = await renderDashboard({
      beforeLaunch: ({ simulator }) => stubResponse(simulator, 'soil/history', 500),
    });
    simulator.faults.setInterceptor(null);

    await openInsights();
    await pressButton('Back');

    expect(getSummaryText()).toMatch(/^In range/);
  });

  it('dates its verdict while offline', async () => {
    const { simulator } = await renderDashboard();

    simulator.faults.powerOff();
    await advanceTime(45_000);

    expect(getSummaryText()).toMatch(/up to today 14:02$/);
  });

  it('dates its verdict after an absence until the new history is loaded', async () => {
    const app = await renderDashboard();
    app.simulator.faults.setLatency(3000, '/history');

    await leaveApp(app, 3 * HOUR_MS);

    expect(getSummaryText()).toMatch(/up to today 14:02$/);
  });

  it('reports an absence at once, also one that began during a throttled refresh', async () => {
    const app = await renderDashboard({ definitions: [SEEDLING_SHELF] });
    await advanceTime(5.4 * MINUTE_MS, 5000);
    app.simulator.faults.injectScenario('heatSpike', NOW_MS + HOUR_MS);

    await leaveApp(app, 3 * HOUR_MS);

    expect(getSummaryText()).toMatch(/^Too warm today 15:\d\d$/);
  });

  it('finds a new event while the Dashboard stays open', async () => {
    const { simulator } = await renderDashboard({ definitions: [SEEDLING_SHELF] });
    simulator.faults.addDisturbance({
      startMs: NOW_MS - 9 * MINUTE_MS,
      endMs: NOW_MS + 21 * MINUTE_MS,
      change: { temperatureC: 9 },
    });
    expect(getSummaryText()).toMatch(/^In range/);

    await advanceTime(13 * MINUTE_MS, 10_000);

    expect(getSummaryText()).toMatch(/^Too warm today (13|14):\d\d$/);
  });

  it('does not delay the tiles', async () => {
    await renderDashboard({ beforeLaunch: ({ simulator }) => simulator.faults.setLatency(3500, '/history') });

    expect(getSummaryText()).toBe('Insights are loading…');
    expect(screen.getByRole('button', { name: /^Temperature.*\d °C/ })).toBeOnTheScreen();
  });
});
