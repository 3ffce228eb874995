import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { createRecord } from '../../support/energyFixtures';
import { openTab, pressButton } from '../../support/userActions';
import { getEnergyQueries, renderEnergy, serveEnergy } from './renderEnergy';

const POLL_STEP_MS = 5000;

describe('first download', () => {
  it('shows a skeleton until the records arrive', async () => {
    await renderEnergy(undefined, {
      beforeLaunch: ({ simulator }) => simulator.faults.setLatency(2000, 'energy'),
    });

    expect(screen.getByLabelText('Loading energy use')).toBeOnTheScreen();
  });

  it('says when the period has no records', async () => {
    await renderEnergy([]);

    expect(screen.getByText('No energy use recorded')).toBeOnTheScreen();
  });

  it('gives the cause of a failure and stays Online', async () => {
    await renderEnergy({ records: [] });

    expect(screen.getByText('The controller sent an unexpected response.')).toBeOnTheScreen();
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  it('loads on Try again', async () => {
    const { simulator } = await renderEnergy({ records: [] });
    serveEnergy(simulator, [createRecord()]);

    await pressButton('Try again');

    expect(screen.getByLabelText('Total: 2.00 kWh')).toBeOnTheScreen();
  });

  it('says that nothing is saved when the controller is unreachable', async () => {
    await renderEnergy([], { beforeLaunch: ({ simulator }) => simulator.faults.powerOff() });

    await advanceTime(15_000);

    expect(screen.getByText('No figures to show')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  it('updates every minute while visible', async () => {
    const { simulator } = await renderEnergy([createRecord()]);
    serveEnergy(simulator, [createRecord({ kWh: 2.5 })]);

    await advanceTime(MINUTE_MS, POLL_STEP_MS);

    expect(screen.getByLabelText('Total: 2.50 kWh')).toBeOnTheScreen();
  });

  it('updates on pull to refresh', async () => {
    const { simulator } = await renderEnergy([createRecord()]);
    serveEnergy(simulator, [createRecord({ kWh: 2.5 })]);

    act(() => void screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
    await advanceTime();

    expect(screen.getByLabelText('Total: 2.50 kWh')).toBeOnTheScreen();
  });

  it('sends no request while another tab is shown', async () => {
    const { simulator } = await renderEnergy([createRecord()]);

    await openTab('Control');
    await advanceTime(2 * MINUTE_MS, POLL_STEP_MS);

    expect(getEnergyQueries(simulator)).toHaveLength(1);
  });

  it('sends no request in the background', async () => {
    const app = await renderEnergy([createRecord()]);

    await app.enterBackground();
    await advanceTime(2 * MINUTE_MS, POLL_STEP_MS);

    expect(getEnergyQueries(app.simulator)).toHaveLength(1);
  });

  it('keeps the figures, with their age, when a refresh fails', async () => {
    const { simulator } = await renderEnergy([createRecord()]);
    serveEnergy(simulator, 'broken');

    await advanceTime(75_000, POLL_STEP_MS);

    expect(screen.getByLabelText('Total: 2.00 kWh')).toBeOnTheScreen();
    expect(screen.getByText(/unexpected response\. Figures from 14:02, 1 min ago\./)).toBeOnTheScreen();
  });
});

describe('offline after a relaunch', () => {
  async function relaunchOffline(elapsedMs: number): Promise<void> {
    const app = await renderEnergy([createRecord()]);
    await app.enterBackground();
    app.simulator.faults.powerOff();
    jest.setSystemTime(Date.now() + elapsedMs);
    await app.relaunch();
    await openTab('Energy');
  }

  it('shows the cached figures with their age', async () => {
    await relaunchOffline(3 * HOUR_MS);

    expect(screen.getByLabelText('Total: 2.00 kWh')).toBeOnTheScreen();
    expect(screen.getByText('Figures from 14:02, 3 h ago.')).toBeOnTheScreen();
  });

  it('does not show yesterday’s figures as today’s', async () => {
    await relaunchOffline(12 * HOUR_MS);

    expect(screen.getByText('No saved figures for this period')).toBeOnTheScreen();
  });

  it('leaves yesterday’s incomplete figures out of the daily average', async () => {
    await relaunchOffline(12 * HOUR_MS);

    await openTab('7 d');

    expect(screen.getByText('kWh per day')).toBeOnTheScreen();
    expect(screen.queryByText('Daily average')).toBeNull();
  });

  it('keeps yesterday’s figures in the longer periods', async () => {
    await relaunchOffline(12 * HOUR_MS);

    await openTab('7 d');

    expect(screen.getByLabelText('Total: 2.00 kWh')).toBeOnTheScreen();
  });
});

describe('the controller’s date', () => {
  const savedController = { timeZone: 'America/Los_Angeles' };
  const records = [createRecord(), createRecord({ date: '2026-05-21', kWh: 0.01 })];

  it('is 2026-05-20 at 2026-05-21T03:30Z in America/Los_Angeles', async () => {
    const { simulator } = await renderEnergy(records, { now: '2026-05-21T03:30:00Z', savedController });

    expect(getEnergyQueries(simulator)).toEqual(['?from=2026-04-21&to=2026-05-20']);
    expect(screen.getByLabelText('Total: 2.00 kWh')).toBeOnTheScreen();
  });

  it('rolls over at its midnight while the screen is open', async () => {
    await renderEnergy(records, { now: '2026-05-21T06:59:55Z', savedController });

    await advanceTime(15_000);

    expect(screen.getByLabelText('Total: 0.01 kWh')).toBeOnTheScreen();
  });

  it('gets a warning when its clock is wrong', async () => {
    await renderEnergy([], {
      beforeLaunch: ({ simulator }) => simulator.faults.setClockOffset(48 * HOUR_MS),
    });

    expect(screen.getByText(/may record use under other dates/)).toBeOnTheScreen();
  });
});
