import * as yup from 'yup';

import { roundTo } from '../domain/number';
import { SENSOR_TYPES, type Sensor, type SensorType } from '../domain/sensor';
import { convertToCelsius } from '../domain/temperature';
import { clampVpd } from '../domain/vpd';
import {
  createEnumField,
  lenientNumber,
  lenientText,
  lenientTimestamp,
  parseRecords,
  recordFields,
} from './schemaFields';

const FAHRENHEIT_UNIT_PATTERN = /^\s*((°|º|deg)?\s*F(ahrenheit)?|℉)\s*$/i;

const sensorSchema = yup.object({
  ...recordFields,
  type: createEnumField(SENSOR_TYPES, 'Other'),
  label: lenientText,
  unit: lenientText,
  value: lenientNumber,
  updatedAt: lenientTimestamp,
});

function normalizeValue(value: number, type: SensorType, reportsFahrenheit: boolean): number {
  if (reportsFahrenheit) {
    return roundTo(convertToCelsius(value, 'F'), 2);
  }
  return type === 'VPD' ? clampVpd(value) : value;
}

/** `updatedAtMs` of the result is still on the controller's clock. */
export function parseSensors(body: unknown, serial: string): Sensor[] {
  return parseRecords(sensorSchema, body, serial).map(({ id, type, label, unit, value, updatedAt }) => {
    const reportsFahrenheit = type === 'Temperature' && FAHRENHEIT_UNIT_PATTERN.test(unit);
    return {
      id,
      type,
      label: label.trim() || id,
      unit: type === 'Temperature' ? '°C' : unit,
      reportsFahrenheit,
      value: value === null ? null : normalizeValue(value, type, reportsFahrenheit),
      updatedAtMs: updatedAt,
    };
  });
}
