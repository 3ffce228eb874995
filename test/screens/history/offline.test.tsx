import { screen } from '@testing-library/react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { HOUR_MS, SECOND_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import type { TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { getStatistic, openSensor, pressTile, selectPeriod } from './sensorDetail';

async function relaunchOffline(app: TestApp): Promise<void> {
  await app.enterBackground();
  app.simulator.faults.powerOff();
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);
  await app.relaunch();
  await advanceTime(20 * SECOND_MS);
}

async function measureCacheLength(app: TestApp): Promise<number> {
  await app.enterBackground();
  return (await app.services.keyValueStore.getItem(`cache:${MAIN_TENT.serial}`))!.length;
}

describe('Sensor detail offline', () => {
  it('opens the last drawn chart after a restart, with its age', async () => {
    const app = await openSensor('Temperature');
    const average = getStatistic('Average');

    await relaunchOffline(app);
    await pressTile('Temperature');

    expect(getStatistic('Average')).toBe(average);
    expect(screen.getByText('This chart ends at 14:02, 3 h ago.')).toBeOnTheScreen();
  });

  it('dates an open chart by its last successful download', async () => {
    const { simulator } = await openSensor('Temperature');

    await advanceTime(50 * SECOND_MS);
    simulator.faults.powerOff();
    await advanceTime(130 * SECOND_MS);

    expect(screen.getByText('This chart ends at 14:02, 3 min ago.')).toBeOnTheScreen();
  });

  it('dates the chart after hours in the background, until it has been updated', async () => {
    const app = await openSensor('Temperature');
    await app.enterBackground();
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    app.simulator.faults.setLatency(2000, '/history');

    await app.enterForeground();

    expect(screen.getByText('This chart ends at 14:02, 3 h ago. Updating…')).toBeOnTheScreen();
  });

  it('cannot share a saved chart, which has only some of the samples', async () => {
    await relaunchOffline(await openSensor('Temperature'));

    await pressTile('Temperature');

    expect(screen.getByRole('button', { name: 'Share as CSV' })).toBeDisabled();
  });

  it('explains a chart that was never drawn', async () => {
    await relaunchOffline(await openSensor('Temperature'));

    await pressTile('Tent RH');

    expect(screen.getByRole('heading', { name: 'Can’t reach Main tent' })).toBeOnTheScreen();
  });

  it('loads the history when the controller is back', async () => {
    const app = await openSensor('Temperature');
    await relaunchOffline(app);
    await pressTile('Tent RH');

    app.simulator.faults.powerOn();
    await pressButton('Try again');

    expect(screen.getByRole('img', { name: /^Chart of Tent RH/ })).toBeOnTheScreen();
  });

  it('stores only the downsampled chart of a week at 1 min intervals', async () => {
    const app = await openSensor('Temperature', {
      definitions: [{ ...MAIN_TENT, historyIntervalMs: 60 * SECOND_MS }],
    });

    await selectPeriod('7 d');

    expect(await measureCacheLength(app)).toBeLessThan(60_000);
  });

  it('keeps the eight charts that were drawn last', async () => {
    const app = await openSensor('Temperature');
    for (const label of ['Tent RH', 'VPD', 'CO₂', 'Soil']) {
      await pressButton('Back');
      await pressTile(label);
      await selectPeriod('1 h');
    }

    await relaunchOffline(app);
    await pressTile('Temperature');
    const oldestChart = screen.queryByRole('img', { name: /^Chart of/ });
    await pressButton('Back');
    await pressTile('Tent RH');

    expect(oldestChart).toBeNull();
    expect(screen.getByRole('img', { name: /^Chart of Tent RH/ })).toBeOnTheScreen();
  });
});
