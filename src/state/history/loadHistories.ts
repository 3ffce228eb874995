import { getRequestFailure, isConnectionFailure, type RequestFailure } from '../../api/requestError';
import { createHistory, type History } from '../../domain/history/history';
import { joinSeries } from '../../domain/history/series';
import { calculateVpdHistory } from '../../domain/history/vpdHistory';
import type { Reading } from '../../domain/reading';
import type { Sensor } from '../../domain/sensor';
import type { TimeRange } from '../../domain/time';
import { mergeRanges, subtractRanges } from '../../domain/timeRanges';
import { splitIntoDays, type HistoryDay, type HistoryDayCache } from './historyDays';

/** After this many in a row, the remaining days are reported as missing instead of timing out one by one. */
const MAX_CONNECTION_FAILURE_COUNT = 3;

export interface ReadingHistory extends History {
  /** The parts of `range` that could not be downloaded. `gaps` includes them. */
  missingRanges: TimeRange[];
}

export interface LoadedHistories {
  range: TimeRange;
  /** By reading id. It has every requested reading. */
  histories: ReadonlyMap<string, ReadingHistory>;
  /** Why a day is missing. Null when none is. */
  failure: RequestFailure | null;
}

interface LoadOptions {
  cache: HistoryDayCache;
  range: TimeRange;
  isBackground: boolean;
  /** Checked before each request. Once it returns false, only cached days are used. */
  canRequest(): boolean;
  /** Receives the share of the days that are done, from 0 to 1. */
  onProgress(progress: number): void;
}

export function getSourceSensors(reading: Reading): Sensor[] {
  const { calculatedFrom } = reading;
  return calculatedFrom ? [calculatedFrom.temperature, calculatedFrom.humidity] : [reading];
}

/** Sends one request at a time, so that another screen's read never waits for more than one day. */
async function loadDays(
  sensors: Sensor[],
  { cache, range, isBackground, canRequest, onProgress }: LoadOptions,
): Promise<{ daysBySensorId: Map<string, HistoryDay[]>; failure: RequestFailure | null }> {
  const requests = splitIntoDays(range).flatMap((day) => sensors.map((sensor) => ({ sensor, range: day })));
  const daysBySensorId = new Map<string, HistoryDay[]>(sensors.map(({ id }) => [id, []]));
  let failure: RequestFailure | null = null;
  let connectionFailureCount = 0;
  for (const [index, request] of requests.entries()) {
    onProgress(index / requests.length);
    let day = cache.findDay(request);
    if (!canRequest()) {
      failure ??= { kind: 'aborted' };
    } else if (connectionFailureCount < MAX_CONNECTION_FAILURE_COUNT) {
      try {
        day = await cache.loadDay(request, isBackground);
        connectionFailureCount = 0;
      } catch (error) {
        failure = getRequestFailure(error);
        connectionFailureCount = isConnectionFailure(failure) ? connectionFailureCount + 1 : 0;
      }
    }
    if (day) {
      daysBySensorId.get(request.sensor.id)?.unshift(day);
    }
  }
  return { daysBySensorId, failure };
}

/** Loads the history of `readings` a day per request. A day that fails is reported in the result. */
export async function loadHistories(readings: Reading[], options: LoadOptions): Promise<LoadedHistories> {
  const { cache, range } = options;
  const sensorsById = new Map(readings.flatMap(getSourceSensors).map((sensor) => [sensor.id, sensor]));
  const { daysBySensorId, failure } = await loadDays([...sensorsById.values()], options);
  cache.evictExcessDays();

  function createSensorHistory({ id, type }: Sensor): ReadingHistory {
    const days = daysBySensorId.get(id) ?? [];
    return {
      ...createHistory(joinSeries(days.map(({ series }) => series)), type, range),
      missingRanges: failure
        ? subtractRanges(
            [range],
            days.map((day) => day.range),
          )
        : [],
    };
  }

  function createReadingHistory(reading: Reading): ReadingHistory {
    if (!reading.calculatedFrom) {
      return createSensorHistory(reading);
    }
    const temperature = createSensorHistory(reading.calculatedFrom.temperature);
    const humidity = createSensorHistory(reading.calculatedFrom.humidity);
    return {
      ...calculateVpdHistory(temperature, humidity),
      missingRanges: mergeRanges([...temperature.missingRanges, ...humidity.missingRanges]),
    };
  }

  const histories = new Map(readings.map((reading) => [reading.id, createReadingHistory(reading)]));
  const hasMissingRanges = [...histories.values()].some(({ missingRanges }) => missingRanges.length > 0);
  return { range, histories, failure: hasMissingRanges ? failure : null };
}
