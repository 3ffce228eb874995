import { createHistory } from '../../src/domain/history/history';
import type { ScoringBasis } from '../../src/domain/history/periods';
import type { RecordedReading } from '../../src/domain/insights/event';
import type { Report } from '../../src/domain/insights/report';
import type { Reading } from '../../src/domain/reading';
import type { SensorType } from '../../src/domain/sensor';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { parseTimeOfDay } from '../../src/domain/timeWindow';
import { createSensor } from './liveRecords';
import { createSeries } from './series';

/** The first day of the epoch, in UTC. */
export const REPORT_DAY = { startMs: 0, endMs: 24 * HOUR_MS };

/** Lights are on from 06:00 to 18:00. Temperature is in range at 23–27 °C by day and 18–22 °C at night. */
export const REPORT_BASIS: ScoringBasis = {
  timeZone: 'UTC',
  targetsChangedAtMs: null,
  profile: {
    name: 'Chili',
    phase: 'Flowering',
    lightSchedule: [{ channelIndex: 1, onTime: '06:00', offTime: '18:00', level: 100 }],
    tempDayC: 25,
    tempNightC: 20,
    humDay: 60,
    humNight: 60,
    vpdMin: 0.8,
    vpdMax: 1.2,
    co2Target: 800,
    soilMin: 30,
    soilMax: 60,
  },
};

const HEALTHY_VALUES: Record<SensorType, [day: number, night: number]> = {
  Temperature: [25, 20],
  Humidity: [60, 60],
  VPD: [1, 1],
  CO2: [800, 450],
  Light: [400, 0],
  SoilMoisture: [45, 45],
  Other: [6, 6],
};

/** From `start` to `end`, as `HH:mm`, the sensor logs `value`. Null logs nothing. */
export type Deviation = [start: string, end: string, value: number | null];

export function toEpochMs(timeOfDay: string): number {
  return parseTimeOfDay(timeOfDay) * MINUTE_MS;
}

/** Returns one sample a minute for `REPORT_DAY`, healthy except for `deviations`. */
export function recordDay(
  type: SensorType,
  deviations: Deviation[] = [],
  changes: Partial<Reading> = {},
): RecordedReading {
  const samples = Array.from({ length: 24 * 60 }, (_, minute) => {
    const deviation = deviations.find(
      ([start, end]) => minute >= parseTimeOfDay(start) && minute < parseTimeOfDay(end),
    );
    const value = deviation
      ? deviation[2]
      : HEALTHY_VALUES[type][minute >= 6 * 60 && minute < 18 * 60 ? 0 : 1];
    return value === null ? [] : [[minute, value] as [number, number]];
  }).flat();
  return {
    reading: {
      ...createSensor(type, null, { unit: type === 'Light' ? 'µmol/m²/s' : '', updatedAtMs: null }),
      hasTarget: true,
      calculatedFrom: null,
      ...changes,
    },
    history: { ...createHistory(createSeries(samples), type, REPORT_DAY), missingRanges: [] },
  };
}

export function listEventKinds({ groups }: Report): string[] {
  return groups.flatMap(({ events }) => events.map(({ kind }) => kind));
}
