import { isDayPeriod } from '../../src/domain/profiles/lightSchedule';
import { getRangePosition, getTargetRange } from '../../src/domain/profiles/targets';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { MAIN_TENT, SEEDLING_SHELF } from './definitions';
import { createFixture, NOON_MS } from './testFixture';

describe('climate model', () => {
  it.each([
    ['switching a light off cools the air', 'light1', { on: false }, 'temperature', -1],
    ['the heater warms the air', 'relay2', { on: true }, 'temperature', 1],
    ['the exhaust fan dries the air', 'fan1', { on: true }, 'humidity', -1],
    ['the pump wets the soil', 'relay1', { on: true }, 'soil', 1],
  ])('%s', async (_title, channelId, command, sensorId, expectedSign) => {
    const [changed, unchanged] = [createFixture(), createFixture()];

    await changed.sendRequest('PATCH', `/channels/${channelId}`, command);
    changed.advanceMinutes(10);
    unchanged.advanceMinutes(10);

    expect(Math.sign(changed.getSensor(sensorId).value! - unchanged.getSensor(sensorId).value!)).toBe(
      expectedSign,
    );
  });

  it('gives the same readings however often it is read', () => {
    const [polled, idle] = [createFixture(), createFixture()];

    for (let index = 0; index < 720; index++) {
      polled.advanceMinutes(1);
      polled.getSensor('temperature');
    }
    idle.advanceMinutes(720);

    expect(polled.simulator.state.sensors).toEqual(idle.simulator.state.sensors);
  });

  it('gives different readings for different seeds', () => {
    expect(createFixture({}, { seed: 1 }).simulator.state.sensors).not.toEqual(
      createFixture({}, { seed: 2 }).simulator.state.sensors,
    );
  });

  it('reports Fahrenheit for a sensor in °F', () => {
    const { getSensor } = createFixture({ sensors: [{ ...MAIN_TENT.sensors[0]!, unit: '°F' }] });

    expect(getSensor('temperature').value).toBeCloseTo(
      createFixture().getSensor('temperature').value! * 1.8 + 32,
      0,
    );
  });
});

describe('history', () => {
  it.each([MAIN_TENT, SEEDLING_SHELF])(
    'of $name stays in range, except for 20 min after lights switch',
    async (definition) => {
      const { getHistory, advanceMinutes } = createFixture(definition);
      const profile = definition.profiles[0]!;
      const isDay = (timeMs: number) => isDayPeriod(profile.lightSchedule, timeMs, 'UTC');
      advanceMinutes(4 * 24 * 60);

      for (const { id, type } of definition.sensors) {
        const points = await getHistory(id, NOON_MS - 7 * DAY_MS);
        const excursions = points.filter(({ t, value }) => {
          const timeMs = Date.parse(t);
          const range = getTargetRange(type, profile, isDay(timeMs));
          return (
            range &&
            getRangePosition(value, range) !== 'inRange' &&
            isDay(timeMs) === isDay(timeMs - 20 * MINUTE_MS)
          );
        });

        expect({ id, pointCount: points.length, excursions }).toEqual({
          id,
          pointCount: 11 * 288 + 1,
          excursions: [],
        });
      }
    },
  );

  it.each(['12:02', '05:07', '23:13'])('continues without a jump from a start at %s', async (time) => {
    const startMs = Date.parse(`2026-05-20T${time}:00Z`);
    const [earlier, later] = [
      createFixture({}, { startMs }),
      createFixture({}, { startMs: startMs + HOUR_MS }),
    ];
    earlier.advanceMinutes(60);

    const recordedPoints = await earlier.getHistory('temperature', startMs - HOUR_MS);
    const initialPoints = await later.getHistory('temperature', startMs - HOUR_MS);

    expect(recordedPoints).toEqual(initialPoints);
  });

  it('has 60,481 points in 7 d at an interval of 10 s', async () => {
    expect(await createFixture({ historyIntervalMs: 10_000 }).getHistory('co2')).toHaveLength(60_481);
  });

  it('records a forced value', async () => {
    const { faults, advanceMinutes, getHistory } = createFixture();

    faults.forceSensorValue('temperature', 85);
    advanceMinutes(5);

    expect((await getHistory('temperature')).at(-1)).toEqual({ t: '2026-05-20T12:05:00Z', value: 85 });
  });

  it('stays sorted and unique after the clock goes back', async () => {
    const { advanceMinutes, getHistory, getSensor } = createFixture();
    for (const minuteCount of [30, -20, 30]) {
      advanceMinutes(minuteCount);
      getSensor('co2');
    }

    const times = (await getHistory('co2', NOON_MS)).map(({ t }) => t.slice(14, 16));

    expect(times).toEqual(['00', '05', '10', '15', '20', '25', '30', '35', '40']);
  });
});

describe('scenarios', () => {
  it.each([
    ['heatSpike', 'temperature', 27, '2026-05-20T10'],
    ['lightLeak', 'light', 0, '2026-05-20T03'],
    ['humidNight', 'humidity', 65, '2026-05-20T02'],
  ] as const)('%s raises %s above %d', async (name, sensorId, limit, expectedHour) => {
    const { faults, getHistory } = createFixture();

    const { startMs, endMs } = faults.injectScenario(name);

    const [middlePoint] = await getHistory(sensorId, (startMs + endMs) / 2);
    expect(middlePoint?.t).toContain(expectedHour);
    expect(middlePoint?.value).toBeGreaterThan(limit);
  });

  it('leaves the history before and after a scenario unchanged', async () => {
    const [planted, healthy] = [createFixture(), createFixture()];
    const { startMs, endMs } = planted.faults.injectScenario('heatSpike');
    const isOutside = ({ t }: { t: string }) => Date.parse(t) < startMs || Date.parse(t) >= endMs;

    expect((await planted.getHistory('temperature')).filter(isOutside)).toEqual(
      (await healthy.getHistory('temperature')).filter(isOutside),
    );
  });

  it.each(MAIN_TENT.sensors)('powerCut leaves a gap in $id', async ({ id }) => {
    const { faults, getHistory } = createFixture();

    const { startMs, endMs } = faults.injectScenario('powerCut');

    expect(await getHistory(id, startMs, endMs - 1)).toEqual([]);
  });

  it('names the cause when a scenario does not fit', () => {
    expect(() => createFixture({ profiles: [] }).faults.injectScenario('heatSpike')).toThrow('no day period');
  });
});
