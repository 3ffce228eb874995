import { MAIN_TENT } from '../../../dev/simulator/definitions';
import type { ControllerClient } from '../../../src/api/controllerClient';
import { createHttpControllerClient } from '../../../src/api/httpControllerClient';
import { requestLogin } from '../../../src/api/login';
import { getRequestFailure } from '../../../src/api/requestError';
import type { Channel } from '../../../src/domain/channel';
import { createEnergyCsv } from '../../../src/domain/energy/energyCsv';
import { summarizeEnergy } from '../../../src/domain/energy/summary';
import { createHistory } from '../../../src/domain/history/history';
import { summarizeHistory } from '../../../src/domain/history/summary';
import { describeOutput, describeOverrideEnd } from '../../../src/domain/override';
import { toProfileValues } from '../../../src/domain/profiles/profileValues';
import { createRuleFormValues } from '../../../src/domain/rules/ruleForm';
import { describeRule } from '../../../src/domain/rules/ruleSentence';
import type { Sensor } from '../../../src/domain/sensor';
import { DAY_MS } from '../../../src/domain/time';
import {
  formatLightHours,
  formatLightTimes,
  formatTargets,
} from '../../../src/features/profiles/profileText';
import type { Fetch } from '../../../src/platform/fetch';
import { describeFailure } from '../../../src/state/describeFailure';
import { lastPollSchema, QUERY_DATA_SCHEMAS } from '../../../src/state/storage/cacheSchemas';
import { createFormatter } from '../../support/createFormatter';
import { getSimulatorAddress } from '../../support/fixture';
import { createWireRule, EQUIPMENT } from '../../support/ruleFixtures';

const TIMESTAMP = '2026-05-20T14:02:00Z';
export const NOW_MS = Date.parse(TIMESTAMP);
const RANGE = { startMs: NOW_MS - DAY_MS, endMs: NOW_MS + 1 };
const DATES = { firstDate: '2026-05-15', lastDate: '2026-06-13' };
const ADDRESS = getSimulatorAddress(0);
const RELEASE = { type: 'release' } as const;

const WIRE_SENSOR = {
  id: 's',
  type: 'Temperature',
  label: 'Air',
  unit: '°F',
  value: 77,
  updatedAt: TIMESTAMP,
};
const WIRE_CHANNEL = {
  ...MAIN_TENT.channels[0]!,
  on: true,
  level: 40,
  mode: 'Manual',
  overrideUntil: TIMESTAMP,
};
const SENSOR: Sensor = { ...EQUIPMENT.sensors[3]!, value: null, updatedAtMs: null };
const formatter = createFormatter({ temperatureUnit: 'F' });

interface Endpoint {
  /** Matches the requests that get the tested body. All others get an empty list. */
  route: RegExp;
  status?: number;
  validBody: object;
  /** Requests the body, asserts that the result is valid, and returns the text that the app would show for it. */
  readResult(client: ControllerClient, fetch: Fetch): Promise<unknown>;
}

/** Valid domain data is what the cache accepts, and what JSON stores without loss. */
function assertValid(schemaName: string, data: unknown): void {
  const schema = schemaName === 'lastPoll' ? lastPollSchema : QUERY_DATA_SCHEMAS.get(schemaName)!;
  expect(schema.validateSync(JSON.parse(JSON.stringify(data)), { strict: true })).toEqual(data);
}

function describeChannel(channel: Channel): string[] {
  assertValid('lastPoll', { sensors: [], channels: [channel], lastSeenAtMs: null });
  return [channel.label, describeOutput(channel), describeOverrideEnd(channel, NOW_MS, formatter)];
}

async function readPoll(client: ControllerClient): Promise<unknown> {
  const { sensors, channels } = await client.poll(new AbortController().signal);
  assertValid('lastPoll', { sensors, channels, lastSeenAtMs: null });
  await Promise.all(sensors.map((sensor) => client.getHistory(sensor, RANGE)));
  await Promise.all(channels.map(({ id }) => client.sendCommand(id, RELEASE)));
  return [
    channels.map(describeChannel),
    sensors.map((sensor) => [
      sensor.label,
      formatter.formatValueWithUnit(sensor, sensor.value),
      formatter.formatTimestamp(sensor.updatedAtMs ?? NOW_MS, NOW_MS),
    ]),
  ];
}

export const ENDPOINTS: Record<string, Endpoint> = {
  login: {
    route: /login$/,
    validBody: { token: 'token', serial: 'GC:1', fw: '2.4.1' },
    async readResult(_client, fetch) {
      const { token, serial, firmwareVersion } = await requestLogin(fetch, ADDRESS, 'basil');
      expect(new Headers({ token }).get('token')).toBe(token);
      return [encodeURIComponent(serial), firmwareVersion.trim()];
    },
  },
  sensors: { route: /sensors$/, validBody: [WIRE_SENSOR], readResult: readPoll },
  channels: { route: /channels$/, validBody: [WIRE_CHANNEL], readResult: readPoll },
  command: {
    route: /channels\//,
    validBody: WIRE_CHANNEL,
    async readResult(client) {
      const channel = await client.sendCommand(WIRE_CHANNEL.id, RELEASE);
      return channel && describeChannel(channel);
    },
  },
  history: {
    route: /history/,
    validBody: ['13:00', '13:05', '13:10'].map((time) => ({ t: `2026-05-20T${time}:00Z`, value: 70 })),
    async readResult(client) {
      const history = createHistory(await client.getHistory(SENSOR, RANGE), 'Other', RANGE);
      const reading = { type: 'Other', hasTarget: false } as const;
      const summary = summarizeHistory(history, { reading, basis: null, missingRanges: [] });
      assertValid('historySummary', summary);
      return formatter.formatValue('Other', summary.statistics?.average ?? null);
    },
  },
  profiles: {
    route: /profiles$/,
    validBody: [
      { ...MAIN_TENT.profiles[0], lightSchedule: MAIN_TENT.profiles[0]!.lightSchedule.slice(0, 1) },
    ],
    async readResult(client) {
      const profiles = await client.profiles.list();
      assertValid('profiles', profiles);
      await Promise.all(profiles.map(({ id }) => client.profiles.remove(id)));
      return profiles.map((profile) => [
        formatLightHours(profile.lightSchedule),
        formatLightTimes(profile.lightSchedule, formatter),
        formatTargets(profile, formatter),
        toProfileValues(profile, formatter),
      ]);
    },
  },
  rules: {
    route: /rules$/,
    validBody: [createWireRule({ activeFrom: '06:00', activeTo: '18:00', lastTriggeredAt: TIMESTAMP })],
    async readResult(client) {
      const rules = await client.rules.list();
      assertValid('rules', rules);
      await Promise.all(rules.map(({ id }) => client.rules.remove(id)));
      return rules.map((rule) => [
        describeRule(rule, EQUIPMENT, formatter),
        createRuleFormValues({ initialRule: rule, equipment: EQUIPMENT, formatter }),
        formatter.formatTimestamp(rule.lastTriggeredAtMs ?? NOW_MS, NOW_MS),
      ]);
    },
  },
  energy: {
    route: /energy/,
    validBody: [{ channelId: 'light1', date: '2026-05-20', kWh: 2, runtimeMin: 60 }],
    async readResult(client) {
      const records = await client.getEnergy(DATES);
      assertValid('energy', { lastDate: DATES.lastDate, records });
      const summary = summarizeEnergy({ records, range: DATES, channels: [], lightSchedule: [] });
      return [
        summary.days.map(({ date }) => formatter.formatIsoDate(date)),
        createEnergyCsv(summary, { energyPrice: 30, currency: 'EUR' }, formatter),
      ];
    },
  },
  'validation errors': {
    route: /apply$/,
    status: 422,
    validBody: { errors: { name: 'Too long' } },
    readResult: (client) =>
      client.applyProfile('basil').catch((error) => {
        const failure = getRequestFailure(error);
        expect(failure.kind).toBe('validation');
        return describeFailure(failure);
      }),
  },
};

/** Answers `endpoint` with `body` through the real client. Rejects with a `RequestError` if that refuses it. */
export async function readBody({ route, status, readResult }: Endpoint, body: unknown): Promise<unknown> {
  const misdirectedUrls: string[] = [];
  const fetch: Fetch = async (url) => {
    // An id such as `..` would address another resource.
    if (!url.startsWith(`http://${ADDRESS.host}:${ADDRESS.port}${new URL(url).pathname}`)) {
      misdirectedUrls.push(url);
    }
    return route.test(url) ? Response.json(body, { status }) : Response.json([]);
  };
  const getCredentials = () => ({ address: ADDRESS, token: 'token' });
  const client = createHttpControllerClient('GC:1', {
    fetch,
    getCredentials,
    onUnauthorized: () => undefined,
  });
  const result = await readResult(client, fetch);
  expect(misdirectedUrls).toEqual([]);
  return result;
}
