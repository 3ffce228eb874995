import type { SavedController } from './controller';
import { roundTo } from './number';
import { getValidValue, type Sensor, type SensorType } from './sensor';
import { MINUTE_MS } from './time';
import { calculateVpd } from './vpd';

const CALCULATED_VPD_ID = 'calculated:vpd';
const MAX_READING_AGE_MS = 5 * MINUTE_MS;

export interface VpdSources {
  temperature: Sensor;
  humidity: Sensor;
}

/** A sensor as the app presents it: one of the controller's, or the calculated VPD. */
export interface Reading extends Sensor {
  /** False for temperature and humidity sensors other than the primary ones. */
  hasTarget: boolean;
  /** Null for a sensor of the controller. */
  calculatedFrom: VpdSources | null;
}

type PrimarySensorIds = Pick<SavedController, 'primaryTemperatureSensorId' | 'primaryHumiditySensorId'>;

function findPrimarySensor(
  sensors: Sensor[],
  type: SensorType,
  selectedId: string | null,
): Sensor | undefined {
  const candidates = sensors.filter((sensor) => sensor.type === type);
  return candidates.find(({ id }) => id === selectedId) ?? candidates[0];
}

export function getPrimarySensors(sensors: Sensor[], selection: PrimarySensorIds): Partial<VpdSources> {
  return {
    temperature: findPrimarySensor(sensors, 'Temperature', selection.primaryTemperatureSensorId),
    humidity: findPrimarySensor(sensors, 'Humidity', selection.primaryHumiditySensorId),
  };
}

function createCalculatedVpd({ temperature, humidity }: VpdSources): Reading {
  const temperatureC = getValidValue(temperature);
  const humidityPercent = getValidValue(humidity);
  const hasValues = temperatureC !== null && humidityPercent !== null;
  return {
    id: CALCULATED_VPD_ID,
    type: 'VPD',
    label: 'VPD',
    unit: 'kPa',
    reportsFahrenheit: false,
    value: hasValues ? roundTo(calculateVpd(temperatureC, humidityPercent), 2) : null,
    updatedAtMs:
      temperature.updatedAtMs === null || humidity.updatedAtMs === null
        ? null
        : Math.min(temperature.updatedAtMs, humidity.updatedAtMs),
    hasTarget: true,
    calculatedFrom: { temperature, humidity },
  };
}

/** Returns the sensors in the controller's order. Without a VPD sensor, calculated VPD follows its sources. */
export function getReadings(sensors: Sensor[], selection: PrimarySensorIds): Reading[] {
  const { temperature, humidity } = getPrimarySensors(sensors, selection);
  const readings = sensors.map<Reading>((sensor) => ({
    ...sensor,
    hasTarget:
      sensor === temperature || sensor === humidity || !['Temperature', 'Humidity'].includes(sensor.type),
    calculatedFrom: null,
  }));
  if (temperature && humidity && !sensors.some(({ type }) => type === 'VPD')) {
    const lastSourceIndex = Math.max(sensors.indexOf(temperature), sensors.indexOf(humidity));
    readings.splice(lastSourceIndex + 1, 0, createCalculatedVpd({ temperature, humidity }));
  }
  return readings;
}

export function isOutdated({ updatedAtMs }: Sensor, nowMs: number): boolean {
  return updatedAtMs === null || nowMs - updatedAtMs > MAX_READING_AGE_MS;
}
