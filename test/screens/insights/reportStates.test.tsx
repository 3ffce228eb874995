import { screen } from '@testing-library/react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { HOUR_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { stubResponse } from '../../support/stubResponse';
import { pressButton } from '../../support/userActions';
import { leaveApp, renderInsights, retryDownload, selectPeriod } from './insightsActions';

describe('Insights states', () => {
  it('shows progress while loading', async () => {
    const { simulator } = await renderInsights();
    simulator.faults.setLatency(500, '/history');

    await selectPeriod('7 d');
    await advanceTime(5000);

    expect(
      screen.getByRole('progressbar', { name: 'Loading report' }).props['aria-valuenow'],
    ).toBeGreaterThan(0);
  });

  it('reports the time before the record as missing', async () => {
    await renderInsights({ definitions: [{ ...MAIN_TENT, historyDayCount: 2 }] });

    await selectPeriod('7 d');

    expect(
      screen.getByText(/6 sensors recorded nothing from 13 May 14:02 to Monday 14:00/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('All clear')).toBeNull();
  });

  it('says when the controller recorded nothing', async () => {
    await renderInsights({ definitions: [{ ...MAIN_TENT, historyDayCount: 0 }] });

    expect(screen.getByText('The controller recorded nothing in the last 24 h.')).toBeOnTheScreen();
  });

  it('counts sensor faults in a note', async () => {
    const points = [85, 86].map((value, index) => ({ t: `2026-05-20T0${index}:00:00Z`, value }));
    await renderInsights({
      beforeLaunch: ({ simulator }) =>
        simulator.faults.setInterceptor(({ path }, respond) =>
          path.endsWith('/temperature/history') ? Response.json(points) : respond(),
        ),
    });

    expect(screen.getByText(/Impossible readings left out as sensor faults: 2\./)).toBeOnTheScreen();
  });

  it('reports a failed day as missing, not as a power cut', async () => {
    await renderInsights({
      beforeLaunch: ({ simulator }) => stubResponse(simulator, 'from=2026-05-16', 500),
    });

    await selectPeriod('7 d');

    expect(screen.getByText(/Readings are missing from Saturday 00:00 to Sunday 00:00/)).toBeOnTheScreen();
    expect(screen.getByText('Only partly checked')).toBeOnTheScreen();
  });

  it('completes the report on retry', async () => {
    const { simulator } = await renderInsights({
      beforeLaunch: ({ simulator }) => stubResponse(simulator, 'from=2026-05-16', 500),
    });
    await selectPeriod('7 d');
    simulator.faults.setInterceptor(null);

    await retryDownload('Try again');

    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });

  it('gives the cause when no history loads', async () => {
    await renderInsights({ beforeLaunch: ({ simulator }) => stubResponse(simulator, '/history', 500) });

    expect(screen.getByText('The controller reported a problem of its own.')).toBeOnTheScreen();
  });

  it('says when the profile does not load', async () => {
    await renderInsights({ beforeLaunch: ({ simulator }) => stubResponse(simulator, '/profiles', 500) });

    expect(screen.getByText('Couldn’t load the profile')).toBeOnTheScreen();
  });

  it('offers to choose a profile when none is active', async () => {
    await renderInsights({ definitions: [{ ...MAIN_TENT, profiles: [] }] });

    await pressButton('Choose a profile');

    expect(screen.getByRole('tab', { name: 'Automation', selected: true })).toBeOnTheScreen();
  });

  it('withdraws the all clear while offline', async () => {
    const { simulator } = await renderInsights();

    simulator.faults.powerOff();
    await advanceTime(45_000);

    expect(screen.queryByText('All clear')).toBeNull();
    expect(screen.getByText('This report ends today 14:02.')).toBeOnTheScreen();
  });

  it('withdraws the all clear after an absence until the new history is loaded', async () => {
    const app = await renderInsights();
    app.simulator.faults.setLatency(3000, '/history');

    await leaveApp(app, 3 * HOUR_MS);

    expect(screen.getByText(/Nothing went wrong up to today 14:02/)).toBeOnTheScreen();
  });

  it('explains a period that cannot load while offline', async () => {
    const { simulator } = await renderInsights();
    simulator.faults.powerOff();
    await advanceTime(45_000);

    await selectPeriod('7 d');

    expect(screen.getByText('The history loads when it’s back.')).toBeOnTheScreen();
  });
});
