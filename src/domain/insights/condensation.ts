import { combineHistories } from '../history/combineHistories';
import { createHistory, type History } from '../history/history';
import { joinSeries, sliceSeries, type Series } from '../history/series';
import { clampNumber } from '../number';
import type { TimeRange } from '../time';
import { mergeRanges } from '../timeRanges';
import { findEpisodes } from './episodes';
import { INCIDENT_INTENSITY, type RecordedReading, type ReportEvent } from './event';

const MAGNUS_SLOPE = 17.62;
const MAGNUS_OFFSET_C = 243.12;
const MIN_DEW_POINT_DISTANCE_C = 2;
/** Drier air is more than `MIN_DEW_POINT_DISTANCE_C` from its dew point at any temperature from −40 °C. */
const MIN_RISK_HUMIDITY = 80;

/** Returns the dew point in °C (Magnus formula). `humidity` is limited to 1–100 %. */
export function calculateDewPoint(temperatureC: number, humidity: number): number {
  const gamma =
    Math.log(clampNumber(humidity, 1, 100) / 100) +
    (MAGNUS_SLOPE * temperatureC) / (MAGNUS_OFFSET_C + temperatureC);
  return (MAGNUS_OFFSET_C * gamma) / (MAGNUS_SLOPE - gamma);
}

function calculateDewPointDistance(temperatureC: number, humidity: number): number {
  return temperatureC - calculateDewPoint(temperatureC, humidity);
}

/** Returns the distances to the dew point in and around the humid parts of `range`, and skips the rest. */
function calculateHumidDistances(temperature: History, humidity: History, range: TimeRange): Series {
  const periods = [{ ...range, limit: MIN_RISK_HUMIDITY }];
  const marginMs = 2 * Math.max(temperature.medianIntervalMs, humidity.medianIntervalMs);
  const humidRanges = findEpisodes(humidity, periods, { range, side: 'above', minDurationMs: 0 }).map(
    ({ startMs, endMs }) => ({ startMs: startMs - marginMs, endMs: endMs + marginMs }),
  );
  return joinSeries(
    mergeRanges(humidRanges).map((humidRange) =>
      combineHistories(
        { ...temperature, ...sliceSeries(temperature, humidRange) },
        { ...humidity, ...sliceSeries(humidity, humidRange) },
        calculateDewPointDistance,
      ),
    ),
  );
}

export function findCondensation(
  temperature: RecordedReading,
  humidity: RecordedReading,
  range: TimeRange,
): ReportEvent[] {
  const distances = calculateHumidDistances(temperature.history, humidity.history, range);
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
