import { formatAge, roundToDisplayPrecision, type Formatter } from '../../domain/formatter';
import type { Profile } from '../../domain/profiles/profile';
import { getRangePosition, getTargetRange, type TargetRange } from '../../domain/profiles/targets';
import { isOutdated, type Reading } from '../../domain/reading';
import { getValidValue, isPpfdSensor, type Sensor, type SensorType } from '../../domain/sensor';
import { HOUR_MS } from '../../domain/time';
import { findBaseline, getTrend, type Sample, type Trend } from '../../domain/trend';
import { calculateVpd } from '../../domain/vpd';

/** Holds only primitives, so that a shallow comparison finds the tiles that a poll has changed. */
export interface TileModel {
  sensorId: string;
  type: SensorType;
  label: string;
  isCalculated: boolean;
  /** Null for a missing or faulty value. */
  value: number | null;
  valueText: string;
  unitText: string;
  rangeMin: number | null;
  rangeMax: number | null;
  statusText: string;
  hasWarning: boolean;
  trend: Trend | null;
  ageText: string;
  /** False when the controller is not Online, or the reading is outdated. */
  isLive: boolean;
}

export interface TileContext {
  formatter: Formatter;
  nowMs: number;
  isOnline: boolean;
  profile: Profile | null;
  isDay: boolean;
  areLightsOn: boolean;
  getSamples(sensorId: string): Sample[];
}

/** A time of day alone would be ambiguous for an older reading. */
const MAX_CLOCK_TIME_AGE_MS = 12 * HOUR_MS;

function findReadingBaseline(
  { id, calculatedFrom }: Reading,
  { getSamples, nowMs }: TileContext,
): number | null {
  if (!calculatedFrom) {
    return findBaseline(getSamples(id), nowMs);
  }
  const temperatureC = findBaseline(getSamples(calculatedFrom.temperature.id), nowMs);
  const humidity = findBaseline(getSamples(calculatedFrom.humidity.id), nowMs);
  return temperatureC === null || humidity === null ? null : calculateVpd(temperatureC, humidity);
}

function describeAge({ updatedAtMs }: Sensor, { formatter, nowMs, isOnline }: TileContext): string {
  if (updatedAtMs === null) {
    return 'time unknown';
  }
  const ageMs = nowMs - updatedAtMs;
  return isOnline || ageMs > MAX_CLOCK_TIME_AGE_MS ? formatAge(ageMs) : formatter.formatTime(updatedAtMs);
}

function describePosition(type: SensorType, value: number, range: TargetRange, formatter: Formatter): string {
  const rangeText = `${formatter.formatTarget(type, range.min)}–${formatter.formatTarget(type, range.max)}`;
  const position = getRangePosition(value, range);
  if (position !== 'inRange') {
    return `${position === 'high' ? 'High' : 'Low'} · ${rangeText}`;
  }
  return `Target ${range.target === null ? rangeText : formatter.formatTarget(type, range.target)}`;
}

function describeWithoutTarget({ type }: Reading, { profile, areLightsOn }: TileContext): string {
  if (type === 'Light') {
    return areLightsOn ? 'Lights on' : 'Lights off';
  }
  return type === 'CO2' && profile ? 'Day target only' : 'No target';
}

function getStatus(
  reading: Reading,
  value: number | null,
  range: TargetRange | null,
  context: TileContext,
): Pick<TileModel, 'statusText' | 'hasWarning'> {
  if (value === null) {
    const isFault = reading.value !== null;
    return { statusText: isFault ? 'Sensor fault' : 'No reading', hasWarning: isFault };
  }
  if (context.isOnline && isOutdated(reading, context.nowMs)) {
    return { statusText: 'Outdated', hasWarning: false };
  }
  if (!range) {
    return { statusText: describeWithoutTarget(reading, context), hasWarning: false };
  }
  return {
    statusText: describePosition(reading.type, value, range, context.formatter),
    hasWarning: getRangePosition(value, range) !== 'inRange',
  };
}

export function createTileModel(reading: Reading, context: TileContext): TileModel {
  const { formatter, nowMs, isOnline, profile, isDay } = context;
  const { id, type, label } = reading;
  const validValue = getValidValue(reading);
  const value = validValue === null ? null : roundToDisplayPrecision(type, validValue);
  const range = profile && reading.hasTarget ? getTargetRange(type, profile, isDay) : null;
  const isLive = isOnline && !isOutdated(reading, nowMs);
  const baseline = isLive ? findReadingBaseline(reading, context) : null;
  return {
    sensorId: id,
    type,
    label,
    isCalculated: reading.calculatedFrom !== null,
    value,
    valueText: formatter.formatValue(type, validValue),
    unitText: isPpfdSensor(reading) ? 'PPFD' : formatter.formatUnit(reading),
    rangeMin: range?.min ?? null,
    rangeMax: range?.max ?? null,
    ...getStatus(reading, value, range, context),
    trend: value === null || baseline === null ? null : getTrend(type, value, baseline),
    ageText: describeAge(reading, context),
    isLive,
  };
}
