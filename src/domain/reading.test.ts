import { createSensor } from '../../test/support/liveRecords';
import { getReadings, isOutdated } from './reading';
import type { Sensor } from './sensor';
import { MINUTE_MS } from './time';

const TEMPERATURE = createSensor('Temperature', 25);
const PROBE = createSensor('Temperature', 20, { id: 'probe' });
const HUMIDITY = createSensor('Humidity', 60);

function listReadings(sensors: Sensor[], primaryTemperatureSensorId: string | null = null) {
  return getReadings(sensors, { primaryTemperatureSensorId, primaryHumiditySensorId: null });
}

function findCalculatedVpd(sensors: Sensor[], primaryTemperatureSensorId?: string) {
  return listReadings(sensors, primaryTemperatureSensorId).find(({ calculatedFrom }) => calculatedFrom);
}

describe('calculated VPD', () => {
  it('follows its sources in the list', () => {
    const readings = listReadings([HUMIDITY, TEMPERATURE, createSensor('CO2', 800)]);

    expect(readings.map(({ type }) => type)).toEqual(['Humidity', 'Temperature', 'VPD', 'CO2']);
  });

  it.each([
    ['beside a VPD sensor', [TEMPERATURE, HUMIDITY, createSensor('VPD', null)]],
    ['without a humidity sensor', [TEMPERATURE]],
  ])('is absent %s', (_title, sensors) => {
    expect(findCalculatedVpd(sensors)).toBeUndefined();
  });

  it('uses the selected temperature sensor', () => {
    expect(findCalculatedVpd([TEMPERATURE, PROBE, HUMIDITY], 'probe')?.value).toBe(0.94);
  });

  it('uses the first temperature sensor once the selected one is removed', () => {
    expect(findCalculatedVpd([TEMPERATURE, HUMIDITY], 'probe')?.value).toBe(1.27);
  });

  it('has no value while a source is faulty', () => {
    expect(findCalculatedVpd([createSensor('Temperature', 85), HUMIDITY])?.value).toBeNull();
  });

  it('is as old as its older source', () => {
    const sensors = [
      { ...TEMPERATURE, updatedAtMs: 2000 },
      { ...HUMIDITY, updatedAtMs: 1000 },
    ];

    expect(findCalculatedVpd(sensors)?.updatedAtMs).toBe(1000);
  });
});

describe('getReadings', () => {
  it('gives a target to the primary temperature sensor only', () => {
    expect(listReadings([TEMPERATURE, PROBE], 'probe').map(({ hasTarget }) => hasTarget)).toEqual([
      false,
      true,
    ]);
  });
});

describe('isOutdated', () => {
  it.each([
    [5 * MINUTE_MS, false],
    [5 * MINUTE_MS + 1, true],
  ])('at an age of %d ms is %p', (ageMs, expected) => {
    expect(isOutdated({ ...HUMIDITY, updatedAtMs: 0 }, ageMs)).toBe(expected);
  });

  it('is true without a timestamp', () => {
    expect(isOutdated({ ...HUMIDITY, updatedAtMs: null }, 0)).toBe(true);
  });
});
