import { MAIN_TENT } from '../../dev/simulator/definitions';
import { createTestClient } from '../../test/support/createTestClient';
import { HOUR_MS } from '../domain/time';
import type { ControllerClient } from './controllerClient';
import { getRequestFailure } from './requestError';

const TURN_OFF = { type: 'override', on: false, level: 80, overrideMin: 60 } as const;

function pollOnce(client: ControllerClient) {
  return client.poll(new AbortController().signal);
}

describe('failures', () => {
  it.each([
    [401, 'unauthorized'],
    [403, 'refused'],
    [404, 'notFound'],
    [500, 'serverError'],
    [302, 'network'],
  ])('reports status %d as %s', async (status, kind) => {
    const { client, simulator } = createTestClient();
    simulator.faults.setInterceptor(() => new Response('', { status }));

    await expect(pollOnce(client)).rejects.toMatchObject({ failure: { kind } });
  });

  it('reports the field errors of a 422', async () => {
    const { client } = createTestClient();

    await expect(client.sendCommand('light1', { ...TURN_OFF, overrideMin: 1 })).rejects.toMatchObject({
      failure: { kind: 'validation', fieldErrors: { overrideMin: expect.any(String) } },
    });
  });

  it('refuses records that name another controller', async () => {
    const { client, simulator } = createTestClient();
    simulator.faults.setInterceptor(() => Response.json([{ id: 's1', controllerId: 'GC:OTHER' }]));

    await expect(pollOnce(client)).rejects.toMatchObject({ failure: { kind: 'differentController' } });
  });

  it('stops reading an endless body after 8 MB', async () => {
    const { client, simulator } = createTestClient();
    const chunk = new Uint8Array(1024 * 1024).fill(32);
    let chunkCount = 0;
    const body = new ReadableStream({
      pull(controller) {
        chunkCount += 1;
        controller.enqueue(chunk);
      },
    });
    simulator.faults.setInterceptor(() => new Response(body));

    await expect(pollOnce(client)).rejects.toMatchObject({ failure: { kind: 'responseTooLarge' } });
    expect(chunkCount).toBeLessThanOrEqual(10);
  });
});

describe('deadline', () => {
  it('covers both requests of a poll', async () => {
    const { client, simulator } = createTestClient();
    simulator.faults.setLatency(2100);

    const result = pollOnce(client).catch(getRequestFailure);
    await jest.advanceTimersByTimeAsync(4000);

    expect(await result).toEqual({ kind: 'timeout' });
  });

  it('stays armed while the body is read', async () => {
    const { client, simulator } = createTestClient();
    simulator.faults.setInterceptor(() => new Response(new ReadableStream()));

    const result = client.rules.list().catch(getRequestFailure);
    await jest.advanceTimersByTimeAsync(4000);

    expect(await result).toEqual({ kind: 'timeout' });
  });

  it('starts when a queued request is sent', async () => {
    const { client, simulator } = createTestClient();
    simulator.faults.setLatency(3000);

    const results = Promise.all([client.profiles.list(), client.rules.list()]);
    await jest.advanceTimersByTimeAsync(6000);

    await expect(results).resolves.toHaveLength(2);
  });
});

describe('queues', () => {
  it('sends a command while a read hangs', async () => {
    const { client, simulator } = createTestClient();
    simulator.faults.dropNextResponse('/rules');
    void client.rules.list().catch(getRequestFailure);

    await expect(client.sendCommand('light1', TURN_OFF)).resolves.toMatchObject({ on: false });
  });

  it('has at most three requests in flight', async () => {
    const { client, simulator } = createTestClient();
    simulator.faults.setHang(true);

    const requests = [1, 2, 3].flatMap(() => [
      pollOnce(client),
      client.rules.list(),
      client.sendCommand('light1', TURN_OFF),
    ]);
    void Promise.allSettled(requests);
    await jest.advanceTimersByTimeAsync(1000);

    expect(simulator.requestLog).toHaveLength(3);
  });

  it('sends a foreground read before a waiting background read', async () => {
    const { client, simulator } = createTestClient();

    await Promise.all([
      client.rules.list(),
      client.rules.list({ isBackground: true }),
      client.profiles.list(),
    ]);

    expect(simulator.requestLog.map(({ path }) => path)).toEqual([
      '/api/rules',
      '/api/profiles',
      '/api/rules',
    ]);
  });
});

describe('wire format', () => {
  it('encodes ids in paths', async () => {
    const channels = [{ ...MAIN_TENT.channels[0]!, id: 'a/b?c' }];
    const { client, simulator } = createTestClient({ ...MAIN_TENT, channels, rules: [] });

    await client.sendCommand('a/b?c', TURN_OFF);

    expect(simulator.requestLog[0]?.url).toMatch(/\/api\/channels\/a%2Fb%3Fc$/);
  });

  it('preserves unknown fields in a PUT', async () => {
    const { client, simulator } = createTestClient();
    Object.assign(simulator.state.profiles[0]!, { sunriseMin: 15 });
    Object.assign(simulator.state.profiles[0]!.lightSchedule[0]!, { spectrum: 'red' });
    const [profile] = await client.profiles.list();

    await client.profiles.update('basil', profile!);

    const body = JSON.parse(simulator.requestLog.at(-1)!.body);
    expect([body.sunriseMin, body.lightSchedule[0].spectrum]).toEqual([15, 'red']);
  });

  it("moves an override's end to the phone's clock", async () => {
    const { client, simulator } = createTestClient();
    simulator.faults.setClockOffset(3 * HOUR_MS);
    await pollOnce(client);

    const channel = await client.sendCommand('light1', TURN_OFF);

    expect(channel?.overrideUntilMs).toBe(Date.now() + HOUR_MS);
  });
});
