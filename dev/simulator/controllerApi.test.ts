import fc from 'fast-check';

import { createLightSchedule, MAIN_TENT } from './definitions';
import { createFixture, HUMIDITY_RULE } from './testFixture';

const PROFILE = { ...MAIN_TENT.profiles[0]!, name: 'Mint' };

const WRITES = {
  profile: ['POST', '/profiles', PROFILE],
  rule: ['POST', '/rules', HUMIDITY_RULE],
  command: ['PATCH', '/channels/light1', { on: true }],
} as const;

async function listErrorFields(write: keyof typeof WRITES, overrides: object) {
  const [method, path, validBody] = WRITES[write];
  const { status, body } = await createFixture().sendRequest(method, path, { ...validBody, ...overrides });
  expect([200, 201, 422]).toContain(status);
  return status === 422 ? Object.keys(body.errors) : [];
}

describe('login', () => {
  it('returns a token, the serial and the firmware version', async () => {
    const { body } = await createFixture().sendRequest('POST', '/login', { password: 'basil' });

    expect(body).toEqual({ token: expect.any(String), serial: 'GC:10:00:01', fw: '2.4.1' });
  });

  it('does not trim the password', async () => {
    expect((await createFixture().sendRequest('POST', '/login', { password: 'basil ' })).status).toBe(401);
  });

  it('is required for other routes', async () => {
    const response = await createFixture().simulator.handleRequest(new Request('http://tent.test/api/rules'));

    expect(response.status).toBe(401);
  });
});

describe('records', () => {
  it('creates a profile as inactive, with a new id', async () => {
    const { simulator, sendRequest } = createFixture();

    await sendRequest('POST', '/profiles', PROFILE);

    expect(simulator.state.profiles.at(-1)).toEqual({ ...PROFILE, id: 'profile-1', active: false });
  });

  it('deactivates the other profiles when one is applied', async () => {
    const { simulator, sendRequest } = createFixture();

    await sendRequest('POST', '/profiles/chili/apply');

    expect(simulator.state.profiles.map(({ active }) => active)).toEqual([false, true, false]);
  });

  it('refuses to delete the active profile', async () => {
    expect((await createFixture().sendRequest('DELETE', '/profiles/basil')).status).toBe(422);
  });

  it('stores unknown fields from a PUT to an encoded id', async () => {
    const rule = { ...HUMIDITY_RULE, id: 'a/b c' };
    const { simulator, sendRequest } = createFixture({ rules: [rule] });

    await sendRequest('PUT', '/rules/a%2Fb%20c', { ...rule, vendorFlag: 7 });

    expect(simulator.state.rules).toEqual([{ ...rule, vendorFlag: 7 }]);
  });

  it('answers an unknown id with 404', async () => {
    expect((await createFixture().sendRequest('PUT', '/rules/missing', HUMIDITY_RULE)).status).toBe(404);
  });

  it('shares no records between simulators', async () => {
    await createFixture().sendRequest('POST', '/profiles/chili/apply');

    expect(createFixture().simulator.state.profiles[0]?.active).toBe(true);
  });
});

describe('validation', () => {
  it.each([
    ['profile', 'tempDayC', 5, 40],
    ['profile', 'tempNightC', 5, 40],
    ['profile', 'humDay', 0, 100],
    ['profile', 'humNight', 0, 100],
    ['profile', 'co2Target', 300, 2000],
    ['rule', 'holdSec', 0, 3600],
    ['rule', 'cooldownMin', 0, 1440],
    ['rule', 'durationMin', 1, 1440],
    ['rule', 'level', 0, 100],
    ['command', 'level', 0, 100],
    ['command', 'overrideMin', 5, 720],
  ] as const)('limits %s field %s to %d–%d', async (write, field, min, max) => {
    const results = await Promise.all(
      [min - 1, min, max, max + 1].map((value) => listErrorFields(write, { [field]: value })),
    );

    expect(results).toEqual([[field], [], [], [field]]);
  });

  it.each([
    ['profile', { vpdMin: 0, vpdMax: 3, soilMin: 0, soilMax: 100 }],
    ['profile', { name: '🌱'.repeat(40) }],
    ['rule', { activeFrom: '22:00', activeTo: '06:00' }],
    ['rule', { sensorId: 'removed', enabled: false }],
  ] as const)('accepts a %s with %j', async (write, overrides) => {
    expect(await listErrorFields(write, overrides)).toEqual([]);
  });

  it.each([
    ['profile', { name: ' ' }, 'name'],
    ['profile', { name: 'x'.repeat(41) }, 'name'],
    ['profile', { name: 'BASIL 18/6 ' }, 'name'],
    ['profile', { vpdMin: 1.2, vpdMax: 1.2 }, 'vpdMax'],
    ['profile', { vpdMax: 3.01 }, 'vpdMax'],
    ['profile', { soilMin: 65, soilMax: 65 }, 'soilMax'],
    ['profile', { co2Target: '800' }, 'co2Target'],
    [
      'profile',
      { lightSchedule: createLightSchedule('06:00', '06:00', 50).slice(3) },
      'lightSchedule[0].offTime',
    ],
    ['rule', { sensorId: 'removed' }, 'sensorId'],
    ['rule', { channelId: 'removed' }, 'channelId'],
    ['rule', { action: 'SetLevel' }, 'level'],
    ['rule', { action: 'SetLevel', level: 50, channelId: 'relay1' }, 'action'],
    ['rule', { activeFrom: '22:00' }, 'activeTo'],
    ['rule', { activeFrom: '22:00', activeTo: '22:00' }, 'activeTo'],
  ] as const)('rejects a %s with %j', async (write, overrides, expectedField) => {
    expect(await listErrorFields(write, overrides)).toEqual([expectedField]);
  });

  it('rejects a level for a channel that is not dimmable', async () => {
    expect(await createFixture().sendRequest('PATCH', '/channels/relay1', { on: true, level: 100 })).toEqual({
      status: 422,
      body: { errors: { level: 'Channel is not dimmable' } },
    });
  });

  it.each(['profile', 'rule', 'command'] as const)(
    'never fails with 500 for arbitrary JSON in a %s field',
    async (write) => {
      const fields = fc.constantFrom(...Object.keys(WRITES[write][2]));

      await fc.assert(
        fc.asyncProperty(fields, fc.jsonValue(), async (field, value) => {
          await listErrorFields(write, { [field]: value });
        }),
      );
    },
  );
});
