import { combineHistories } from '../history/combineHistories';
import { createHistory } from '../history/history';
import { clampNumber } from '../number';
import type { TimeRange } from '../time';
import { findEpisodes } from './episodes';
import { INCIDENT_INTENSITY, type RecordedReading, type ReportEvent } from './event';

const MAGNUS_SLOPE = 17.62;
const MAGNUS_OFFSET_C = 243.12;
const MIN_DEW_POINT_DISTANCE_C = 2;

/** Returns the dew point in °C (Magnus formula). `humidity` is limited to 1–100 %. */
export function calculateDewPoint(temperatureC: number, humidity: number): number {
  const gamma =
    Math.log(clampNumber(humidity, 1, 100) / 100) +
    (MAGNUS_SLOPE * temperatureC) / (MAGNUS_OFFSET_C + temperatureC);
  return (MAGNUS_OFFSET_C * gamma) / (MAGNUS_SLOPE - gamma);
}

export function findCondensation(
  temperature: RecordedReading,
  humidity: RecordedReading,
  range: TimeRange,
): ReportEvent[] {
  const distances = combineHistories(
    temperature.history,
    humidity.history,
    (temperatureC, humidityPercent) => temperatureC - calculateDewPoint(temperatureC, humidityPercent),
  );
  const history = createHistory(distances, 'Other', humidity.history.range);
  const periods = [{ ...range, limit: MIN_DEW_POINT_DISTANCE_C }];
  return findEpisodes(history, periods, { range, side: 'below' }).map((episode) => ({
    ...episode,
    kind: 'condensation',
    reading: humidity.reading,
    intensity: INCIDENT_INTENSITY,
    consequences: [],
  }));
}
