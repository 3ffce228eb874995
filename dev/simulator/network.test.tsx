import { MAIN_TENT } from './definitions';
import { createSimulatedNetwork } from './network';
import { createSimulator } from './simulator';

const ADDRESS = { host: 'tent.test', port: 80 };

function createFixture() {
  const simulator = createSimulator({ definition: MAIN_TENT, timeZone: 'UTC' });
  const network = createSimulatedNetwork();
  network.attach(ADDRESS, simulator);
  const abortController = new AbortController();
  const headers = { Authorization: `Bearer ${simulator.issueToken()}` };

  async function fetchJson(path: string, method = 'GET', body?: object) {
    const response = await network.fetch(`http://tent.test${path}`, {
      method,
      headers,
      body: body && JSON.stringify(body),
      signal: abortController.signal,
      redirect: 'error',
      credentials: 'omit',
    });
    const reader = response.body!.getReader();
    const decoder = new TextDecoder();
    let text = '';
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      text += decoder.decode(chunk.value, { stream: true });
    }
    return { status: response.status, body: JSON.parse(text) };
  }

  /** Returns an object that gains `response` or `error` when the request settles. */
  function startRequest(...parameters: Parameters<typeof fetchJson>) {
    const outcome: { response?: Awaited<ReturnType<typeof fetchJson>>; error?: string } = {};
    fetchJson(...parameters).then(
      (response) => (outcome.response = response),
      (error) => (outcome.error = error.message),
    );
    return outcome;
  }

  async function sendRequest(...parameters: Parameters<typeof fetchJson>) {
    const outcome = startRequest(...parameters);
    await jest.advanceTimersByTimeAsync(0);
    return outcome;
  }

  return { simulator, network, abortController, headers, sendRequest };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-05-20T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('simulated network under fake timers', () => {
  it('answers a read without advancing the clock', async () => {
    const { response } = await createFixture().sendRequest('/api/sensors');

    expect(response?.body[3]).toMatchObject({ label: 'CO₂', updatedAt: '2026-05-20T12:00:00Z' });
  });

  it('answers a write without advancing the clock', async () => {
    const { response } = await createFixture().sendRequest('/api/channels/light2', 'PATCH', { level: 40 });

    expect(response?.body).toMatchObject({ level: 40, mode: 'Manual' });
  });

  it('answers a wrong password with 401', async () => {
    const { response } = await createFixture().sendRequest('/api/login', 'POST', { password: 'wrong' });

    expect(response?.status).toBe(401);
  });

  it('delays a response by exactly the latency', async () => {
    const { simulator, sendRequest } = createFixture();
    simulator.faults.setLatency(500);

    const outcome = await sendRequest('/api/sensors');
    await jest.advanceTimersByTimeAsync(499);
    expect(outcome).toEqual({});
    await jest.advanceTimersByTimeAsync(1);

    expect(outcome.response?.status).toBe(200);
  });

  it('rejects a hung request when it is aborted', async () => {
    const { simulator, abortController, sendRequest } = createFixture();
    simulator.faults.setHang(true);
    const outcome = await sendRequest('/api/sensors');

    abortController.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome).toEqual({ error: 'The request was canceled.' });
  });

  it('rejects a stalled body when it is aborted', async () => {
    const { simulator, abortController, sendRequest } = createFixture();
    simulator.faults.setInterceptor(() => new Response(new ReadableStream()));
    const outcome = await sendRequest('/api/sensors');

    abortController.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome).toEqual({ error: 'The request was canceled.' });
  });

  it('does not apply a request that was aborted before it was sent', async () => {
    const { simulator, abortController, sendRequest } = createFixture();
    abortController.abort();

    await sendRequest('/api/channels/relay1', 'PATCH', { on: true });

    expect(simulator.requestLog).toEqual([]);
  });

  it('rejects for a detached address', async () => {
    const { network, sendRequest } = createFixture();
    network.detach(ADDRESS);

    expect(await sendRequest('/api/sensors')).toEqual({ error: 'No simulator is attached at tent.test:80.' });
  });

  it('rejects for a simulator that is powered off', async () => {
    const { simulator, sendRequest } = createFixture();
    simulator.faults.powerOff();

    expect(await sendRequest('/api/sensors')).toEqual({ error: 'Main tent is powered off.' });
  });

  it('rejects a redirect', async () => {
    const { simulator, sendRequest } = createFixture();
    simulator.faults.setInterceptor(() => new Response(null, { status: 302 }));

    expect(await sendRequest('/api/sensors')).toEqual({ error: 'Refused a redirect with status 302.' });
  });

  it('logs the URL, method, headers and body', async () => {
    const { network, headers, sendRequest } = createFixture();

    await sendRequest('/api/channels/fan2', 'PATCH', { on: true });

    expect(network.requestLog).toMatchObject([
      {
        url: 'http://tent.test/api/channels/fan2',
        method: 'PATCH',
        headers: { authorization: headers.Authorization },
        body: '{"on":true}',
      },
    ]);
  });
});
