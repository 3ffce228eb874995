import { MAIN_TENT } from '../../dev/simulator/definitions';
import { createTestClient } from '../../test/support/createTestClient';
import { createWireRule } from '../../test/support/ruleFixtures';
import { parseProfiles } from './parseProfiles';
import { parseRules } from './parseRules';
import { parseSensors } from './parseSensors';

const CONTEXT = { serial: 'GC:1', clockOffsetMs: 0 };

function createRules(count: number) {
  return Array.from({ length: count }, (_, index) => createWireRule({ id: `rule${index}` }));
}

it('accepts 2,000 records', () => {
  expect(parseRules(createRules(2000), CONTEXT)).toHaveLength(2000);
});

it('refuses 2,001 records', () => {
  expect(() => parseRules(createRules(2001), CONTEXT)).toThrow('unexpectedResponse');
});

it('refuses a light schedule with 17 entries', () => {
  const profile = MAIN_TENT.profiles[0]!;
  const lightSchedule = Array(17).fill(profile.lightSchedule[0]);

  expect(() => parseProfiles([{ ...profile, lightSchedule }], CONTEXT)).toThrow('unexpectedResponse');
});

it('truncates a label to 200 characters', () => {
  expect(parseSensors([{ id: 's', label: 'x'.repeat(1e6) }], 'GC:1')[0]?.label).toHaveLength(200);
});

it('keeps the first 50 messages of a 422, truncated to 200 characters', async () => {
  const { client, simulator } = createTestClient();
  const createErrors = (count: number, length: number) =>
    Object.fromEntries(Array.from({ length: count }, (_, index) => [`field${index}`, 'x'.repeat(length)]));
  simulator.faults.setInterceptor(() => Response.json({ errors: createErrors(51, 201) }, { status: 422 }));

  const error = await client.applyProfile('basil').catch((reason) => reason);

  expect(error.failure.fieldErrors).toEqual(createErrors(50, 200));
});

it('accepts a dense history of almost 8 MB', async () => {
  const { client, simulator } = createTestClient();
  const [sensor] = (await client.poll(new AbortController().signal)).sensors;
  const body = JSON.stringify(Array(210_000).fill({ t: '2026-05-20T14:00:00Z', value: 1 }));
  simulator.faults.setInterceptor(() => new Response(body));

  const series = await client.getHistory(sensor!, { startMs: 0, endMs: Date.now() });

  expect([...series.values]).toEqual([1]);
});
