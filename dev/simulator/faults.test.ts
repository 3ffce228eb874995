import { HOUR_MS } from '../../src/domain/time';
import { createFixture, NOON_MS } from './testFixture';

const PUMP_ON = ['PATCH', '/channels/relay1', { on: true }] as const;

async function isSettledWithin(durationMs: number, promise: Promise<unknown>) {
  const handleSettled = jest.fn();
  promise.then(handleSettled, handleSettled);
  await jest.advanceTimersByTimeAsync(durationMs);
  return handleSettled.mock.calls.length > 0;
}

describe('transport faults', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('neither applies nor answers a request while hung', async () => {
    const { faults, sendRequest, getChannel } = createFixture();

    faults.setHang(true);

    expect(await isSettledWithin(HOUR_MS, sendRequest(...PUMP_ON))).toBe(false);
    expect(getChannel('relay1').on).toBe(false);
  });

  it('applies a request whose response is dropped', async () => {
    const { faults, sendRequest, getChannel } = createFixture();

    faults.dropNextResponse('PATCH');

    expect(await isSettledWithin(HOUR_MS, sendRequest(...PUMP_ON))).toBe(false);
    expect(getChannel('relay1').on).toBe(true);
  });

  it('drops only one response', async () => {
    const { faults, sendRequest } = createFixture();
    faults.dropNextResponse();

    await isSettledWithin(0, sendRequest(...PUMP_ON));

    expect(await isSettledWithin(0, sendRequest(...PUMP_ON))).toBe(true);
  });

  it('delays only the matching route', async () => {
    const { faults, sendRequest } = createFixture();

    faults.setLatency(1000, /GET .*rules/);

    expect(await isSettledWithin(0, sendRequest('GET', '/sensors'))).toBe(true);
    expect(await isSettledWithin(999, sendRequest('GET', '/rules'))).toBe(false);
  });

  it('answers a delayed read with the state at its arrival', async () => {
    const { faults, sendRequest } = createFixture();
    faults.setLatency(1000, 'GET');
    const read = sendRequest('GET', '/channels');
    await jest.advanceTimersByTimeAsync(0);

    await sendRequest('PATCH', '/channels/light1', { level: 40 });
    await jest.advanceTimersByTimeAsync(1000);

    expect((await read).body[0].level).toBe(80);
  });

  it('does not apply a request that an interceptor answers', async () => {
    const { faults, sendRequest, getChannel } = createFixture();

    faults.setInterceptor(() => Response.json({}, { status: 503 }));

    expect((await sendRequest(...PUMP_ON)).status).toBe(503);
    expect(getChannel('relay1').on).toBe(false);
  });

  it('resets a request in flight at a reboot', async () => {
    const { faults, sendRequest } = createFixture();
    faults.setLatency(1000);
    const read = sendRequest('GET', '/sensors');
    await jest.advanceTimersByTimeAsync(0);

    faults.reboot();

    await expect(read).rejects.toThrow('reset the connection');
  });
});

describe('device faults', () => {
  it('records no history while powered off', async () => {
    const { faults, advanceMinutes, getHistory } = createFixture();

    faults.powerOff();
    advanceMinutes(58);
    faults.powerOn();
    advanceMinutes(2);

    expect((await getHistory('co2', NOON_MS)).map(({ t }) => t)).toEqual([
      '2026-05-20T12:00:00Z',
      '2026-05-20T13:00:00Z',
    ]);
  });

  it('ends overrides at a reboot', async () => {
    const { faults, sendRequest, getChannel } = createFixture();
    await sendRequest(...PUMP_ON);

    faults.reboot();

    expect(getChannel('relay1')).toMatchObject({ on: false, mode: 'Profile' });
  });

  it('answers a revoked token with 401', async () => {
    const { faults, sendRequest } = createFixture();

    faults.revokeTokens();

    expect((await sendRequest('GET', '/sensors')).status).toBe(401);
  });

  it('shifts readings and history by the clock offset', async () => {
    const { faults, getSensor, getHistory } = createFixture();

    faults.setClockOffset(-NOON_MS);

    expect(getSensor('co2').updatedAt).toBe('1970-01-01T00:00:00Z');
    expect(await getHistory('co2', 0, HOUR_MS)).toMatchObject([{ t: '1970-01-01T00:00:00Z' }]);
  });

  it('keeps the remaining override time when the clock offset changes', async () => {
    const { faults, sendRequest, getChannel } = createFixture();
    await sendRequest(...PUMP_ON);

    faults.setClockOffset(3 * HOUR_MS);

    expect(getChannel('relay1').overrideUntil).toBe('2026-05-20T16:00:00Z');
  });

  it('runs the schedule on the wrong clock', () => {
    const { faults, getChannel } = createFixture();

    faults.setClockOffset(12 * HOUR_MS);

    expect(getChannel('light1').on).toBe(false);
  });

  it('reports a forced null value', () => {
    const { faults, getSensor } = createFixture();

    faults.forceSensorValue('temperature', null);

    expect(getSensor('temperature').value).toBeNull();
  });

  it('stops the timestamp of a frozen sensor only', () => {
    const { faults, getSensor, advanceMinutes } = createFixture();

    faults.freezeSensor('temperature');
    advanceMinutes(10);

    expect(getSensor('temperature').updatedAt).toBe('2026-05-20T12:00:00Z');
    expect(getSensor('humidity').updatedAt).toBe('2026-05-20T12:10:00Z');
  });

  it('disables the rules of a removed sensor', () => {
    const { faults, simulator } = createFixture();

    faults.removeSensor('humidity');

    expect(simulator.state.rules).toMatchObject([
      { sensorId: 'humidity', enabled: false },
      { sensorId: 'temperature', enabled: true },
    ]);
  });
});
