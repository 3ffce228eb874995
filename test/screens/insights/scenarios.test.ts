import { MAIN_TENT, SEEDLING_SHELF, type ControllerDefinition } from '../../../dev/simulator/definitions';
import { createSimulatedNetwork } from '../../../dev/simulator/network';
import type { ScenarioName } from '../../../dev/simulator/scenarios';
import { createSimulator } from '../../../dev/simulator/simulator';
import { createHttpControllerClient } from '../../../src/api/httpControllerClient';
import { createHistory } from '../../../src/domain/history/history';
import { calculateVpdHistory } from '../../../src/domain/history/vpdHistory';
import { createReport, getVerdict } from '../../../src/domain/insights/report';
import { getReadings } from '../../../src/domain/reading';
import type { Sensor } from '../../../src/domain/sensor';
import { DAY_MS } from '../../../src/domain/time';
import { getSimulatorAddress } from '../../support/fixture';
import { listEventKinds } from '../../support/reportFixtures';

/** The weeks in Berlin and Sydney include a change of daylight saving time. */
const CONDITIONS = [
  { seed: 1, timeZone: 'UTC', now: '2026-05-20T14:02:00Z' },
  { seed: 2, timeZone: 'Europe/Berlin', now: '2026-10-26T04:20:00Z' },
  { seed: 3, timeZone: 'America/Los_Angeles', now: '2026-05-21T06:10:00Z' },
  { seed: 4, timeZone: 'Asia/Kathmandu', now: '2026-01-09T21:47:00Z' },
  { seed: 5, timeZone: 'Australia/Sydney', now: '2026-10-05T09:33:00Z' },
];

async function analyzeWeek(
  definition: ControllerDefinition,
  { seed, timeZone, now }: (typeof CONDITIONS)[number],
  scenario?: ScenarioName,
) {
  jest.useFakeTimers({ now: Date.parse(now), advanceTimers: true });
  const simulator = createSimulator({ definition, seed, timeZone });
  const network = createSimulatedNetwork();
  const credentials = { address: getSimulatorAddress(0), token: simulator.issueToken() };
  network.attach(credentials.address, simulator);
  if (scenario) {
    simulator.faults.injectScenario(scenario);
  }
  const client = createHttpControllerClient(definition.serial, {
    fetch: network.fetch,
    getCredentials: () => credentials,
    onUnauthorized: () => {},
  });
  const range = { startMs: Date.now() - 7 * DAY_MS, endMs: Date.now() };
  const loadHistory = async (sensor: Sensor) =>
    createHistory(await client.getHistory(sensor, range), sensor.type, range);
  const { sensors } = await client.poll(new AbortController().signal);
  const readings = getReadings(sensors, { primaryTemperatureSensorId: null, primaryHumiditySensorId: null });
  const recordings = await Promise.all(
    readings.map(async (reading) => {
      const sources = reading.calculatedFrom;
      const history = sources
        ? calculateVpdHistory(await loadHistory(sources.temperature), await loadHistory(sources.humidity))
        : await loadHistory(reading);
      return { reading, history: { ...history, missingRanges: [] } };
    }),
  );
  const profile = definition.profiles.find(({ active }) => active)!;
  return createReport(recordings, range, { profile, timeZone, targetsChangedAtMs: null });
}

describe.each(CONDITIONS)('a week in $timeZone with seed $seed', (conditions) => {
  describe.each([MAIN_TENT, SEEDLING_SHELF])('on $name', (definition) => {
    it('is all clear when healthy', async () => {
      expect(getVerdict(await analyzeWeek(definition, conditions))).toBe('allClear');
    });

    it.each([
      ['heatSpike', 'tooWarm'],
      ['powerCut', 'powerCut'],
      ['humidNight', 'tooHumid'],
    ] as const)('turns %s into exactly one %s event', async (scenario, kind) => {
      expect(listEventKinds(await analyzeWeek(definition, conditions, scenario))).toEqual([kind]);
    });
  });

  it('turns lightLeak into exactly one lightLeak event', async () => {
    expect(listEventKinds(await analyzeWeek(MAIN_TENT, conditions, 'lightLeak'))).toEqual(['lightLeak']);
  });
});
