import { createServerApp, startSimulatorServer, type SimulatorServer } from './server';
import { createFixture } from './testFixture';

describe('simulator server', () => {
  let fixture: ReturnType<typeof createFixture>;
  let server: SimulatorServer;

  const fetchPath = (path: string, init?: RequestInit) =>
    fetch(`http://127.0.0.1:${server.port}${path}`, { method: 'POST', ...init });
  const sendLogin = () => fetchPath('/api/login', { body: '{"password":"basil"}' });

  beforeEach(async () => {
    fixture = createFixture();
    server = await startSimulatorServer(fixture.simulator);
  });
  afterEach(() => server.close());

  it('serves the API over HTTP', async () => {
    expect(await (await sendLogin()).json()).toMatchObject({ serial: 'GC:10:00:01' });
  });

  it('lets a browser read an error response', async () => {
    const response = await fetchPath('/api/rules');

    expect([response.status, response.headers.get('Access-Control-Allow-Origin')]).toEqual([401, '*']);
  });

  it('answers a preflight with a cache lifetime', async () => {
    const response = await fetchPath('/api/channels/light1', {
      method: 'OPTIONS',
      headers: { 'Access-Control-Request-Headers': 'authorization' },
    });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-max-age': '7200',
      'access-control-allow-headers': 'authorization',
      'access-control-allow-methods': expect.stringContaining('PATCH'),
    });
  });

  it('resets connections while powered off', async () => {
    await fetchPath('/simulator/power-off');

    await expect(sendLogin()).rejects.toMatchObject({ cause: { code: 'ECONNRESET' } });
  });

  it('can be powered on by hand', async () => {
    fixture.faults.powerOff();

    await fetchPath('/simulator/power-on');

    expect((await sendLogin()).status).toBe(200);
  });

  it.each([
    ['72.5', 72.5],
    ['null', null],
  ])('forces a sensor value of %s by hand', async (text, expected) => {
    await fetchPath(`/simulator/force-sensor?id=humidity&value=${text}`);

    expect(fixture.getSensor('humidity').value).toBe(expected);
  });

  it('injects a scenario by hand', async () => {
    await fetchPath('/simulator/scenario?name=powerCut');

    expect(await fixture.getHistory('co2')).toHaveLength(7 * 288 + 1 - 24);
  });

  it.each([
    ['/simulator/latency?ms=slow', 'ms must be a `number`'],
    ['/simulator/freeze-sensor?id=ph', 'no sensor with the id "ph"'],
    ['/simulator/unknown', 'Use one of: power-off'],
  ])('names the error in %s', async (path, expectedText) => {
    expect(await (await fetchPath(path)).text()).toContain(expectedText);
  });

  it('refuses a control request from a web page', async () => {
    const response = await fetchPath('/simulator/power-off', { headers: { Origin: 'http://page.test' } });

    expect(response.status).toBe(403);
  });
});

describe('control routes', () => {
  it.each([
    ['::1', 200],
    ['::ffff:127.0.0.1', 200],
    ['192.0.2.7', 403],
    ['::ffff:192.0.2.7', 403],
  ])('answer a client at %s with %d', async (remoteAddress, expectedStatus) => {
    const app = createServerApp(createFixture().simulator);

    const response = await app.request('/simulator/state', {}, { incoming: { socket: { remoteAddress } } });

    expect(response.status).toBe(expectedStatus);
  });
});
