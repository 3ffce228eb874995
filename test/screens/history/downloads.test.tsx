import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { stubResponse } from '../../support/stubResponse';
import { pressButton } from '../../support/userActions';
import {
  createPoints,
  getStatistic,
  listRequestedRanges,
  openSensor,
  pressTile,
  selectPeriod,
  serveHistory,
} from './sensorDetail';

const MAY_16_MS = Date.parse('2026-05-16');
const TODAY_MS = Date.parse('2026-05-20');
const MISSING_DAY_TEXT = /Readings from 16 May, 00:00 to 17 May, 00:00 are missing\./;

async function enterBackgroundWhileLoading() {
  const app = await openSensor('Temperature');
  app.simulator.faults.setLatency(1000, '/history');
  await selectPeriod('7 d');
  await app.enterBackground();
  return app;
}

describe('Sensor detail downloads', () => {
  it('requests at most one day at a time', async () => {
    const { simulator } = await openSensor('Temperature');

    await selectPeriod('7 d');

    const lengthsMs = listRequestedRanges(simulator, 'temperature').map(
      ({ startMs, endMs }) => endMs - startMs,
    );
    expect(Math.max(...lengthsMs)).toBe(DAY_MS);
  });

  it('shows progress while the days load', async () => {
    const { simulator } = await openSensor('Temperature');
    simulator.faults.setLatency(1000, '/history');

    await selectPeriod('7 d');
    await advanceTime(3000);

    expect(screen.getByRole('progressbar', { name: 'Loading history' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('downloads only the current day on reopening', async () => {
    const { simulator } = await openSensor('Temperature');
    await selectPeriod('7 d');
    await pressButton('Back');
    await advanceTime(2 * MINUTE_MS, 5000);
    simulator.requestLog.length = 0;

    await pressTile('Temperature');
    await selectPeriod('7 d');

    const startsMs = listRequestedRanges(simulator, 'temperature').map(({ startMs }) => startMs);
    expect(startsMs).not.toHaveLength(0);
    expect(Math.min(...startsMs)).toBeGreaterThanOrEqual(TODAY_MS);
  });

  it('adds new samples while the screen is open', async () => {
    const { simulator } = await openSensor('Temperature');

    simulator.faults.forceSensorValue('temperature', 41);
    await advanceTime(5 * MINUTE_MS, 5000);

    expect(getStatistic('Max')).toBe('41.0 °C');
  });

  it('stops downloading in the background', async () => {
    const { simulator } = await enterBackgroundWhileLoading();
    simulator.requestLog.length = 0;

    await advanceTime(10_000);

    expect(simulator.requestLog).toEqual([]);
  });

  it('continues downloading on return from the background', async () => {
    const app = await enterBackgroundWhileLoading();
    await advanceTime(10_000);

    await app.enterForeground();
    await advanceTime(20_000);

    expect(screen.getByRole('img', { name: /in the last 7 days/ })).toBeOnTheScreen();
    expect(screen.queryByText(/are missing/)).toBeNull();
  });
});

describe('Sensor detail failures', () => {
  it('shows a failed day as missing, not as a gap in the record', async () => {
    const { simulator } = await openSensor('Temperature');
    stubResponse(simulator, 'from=2026-05-16', 500);

    await selectPeriod('7 d');

    expect(screen.getByText(MISSING_DAY_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(/^No readings from/)).toBeNull();
  });

  it('retries only the failed day', async () => {
    const { simulator } = await openSensor('Temperature');
    stubResponse(simulator, 'from=2026-05-16', 500);
    await selectPeriod('7 d');
    simulator.faults.setInterceptor(null);
    simulator.requestLog.length = 0;

    await pressButton('Try again');

    expect(screen.queryByText(MISSING_DAY_TEXT)).toBeNull();
    expect(listRequestedRanges(simulator, 'temperature').filter(({ startMs }) => startMs < TODAY_MS)).toEqual(
      [{ startMs: MAY_16_MS, endMs: MAY_16_MS + DAY_MS }],
    );
  });

  it('stays Online while history requests time out', async () => {
    const { simulator } = await openSensor('Temperature');
    simulator.faults.setLatency(5000, '/history');

    await selectPeriod('7 d');
    await advanceTime(50_000);

    expect(screen.getByText(/didn’t answer in time/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  it('names the cause when nothing loads', async () => {
    await openSensor('Temperature', {
      beforeLaunch: ({ simulator }) => stubResponse(simulator, '/history', 500),
    });

    expect(screen.getByText('Couldn’t load the history')).toBeOnTheScreen();
    expect(screen.getByText('The controller reported a problem of its own.')).toBeOnTheScreen();
  });

  it('shows the empty state when the controller has no samples', async () => {
    await openSensor('Temperature', serveHistory({}));

    expect(screen.getByText('No readings in the last 24 hours')).toBeOnTheScreen();
  });

  it('says when every sample is a fault', async () => {
    await openSensor('Temperature', serveHistory({ temperature: createPoints([-127, -127]) }));

    expect(screen.getByText(/sent only impossible values/)).toBeOnTheScreen();
  });

  it('offers to enter the password after the token is revoked', async () => {
    const { simulator } = await openSensor('Temperature');

    simulator.faults.revokeTokens();
    await selectPeriod('7 d');

    expect(screen.getByRole('button', { name: 'Enter password' })).toBeOnTheScreen();
  });
});
