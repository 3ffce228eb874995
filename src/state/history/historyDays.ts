import type { QueryClient } from '@tanstack/react-query';
import { joinSeries, sliceSeries, type Series } from '../../domain/history/series';

import type { Sensor } from '../../domain/sensor';
import { DAY_MS, MINUTE_MS, type TimeRange } from '../../domain/time';
import type { ControllerSession } from '../session/controllerSession';

const QUERY_NAME = 'historyDay';
/** Samples this recent may still be added: the controller logs with a delay, and its clock may lag by 5 min. */
const SETTLING_TIME_MS = 10 * MINUTE_MS;
/** About 24 MB, at 16 bytes per sample. */
const MAX_CACHED_SAMPLE_COUNT = 1_500_000;
/** The memory of a cache entry itself, in samples. */
const ENTRY_OVERHEAD = 200;

/** The downloaded part of one UTC day. */
export interface HistoryDay {
  series: Series;
  range: TimeRange;
  /** Samples before this time are final and are not requested again. */
  settledUntilMs: number;
}

export interface DayRequest {
  sensor: Sensor;
  /** Within one UTC day. */
  range: TimeRange;
}

function getDayStartMs(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS) * DAY_MS;
}

/** Splits `range` at UTC midnights, newest first. Unless `range` is under a day, the oldest part is a whole day. */
export function splitIntoDays({ startMs, endMs }: TimeRange): TimeRange[] {
  const firstMs = endMs - startMs < DAY_MS ? startMs : getDayStartMs(startMs);
  const days: TimeRange[] = [];
  for (let dayStartMs = getDayStartMs(startMs); dayStartMs < endMs; dayStartMs += DAY_MS) {
    days.unshift({ startMs: Math.max(dayStartMs, firstMs), endMs: Math.min(dayStartMs + DAY_MS, endMs) });
  }
  return days;
}

/** Raw history of one controller, by sensor and UTC day. It lives in memory only. */
export class HistoryDayCache {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly session: ControllerSession,
  ) {}

  /** Returns the cached day, if it reaches back to the start of the request. */
  findDay(request: DayRequest): HistoryDay | undefined {
    const day = this.queryClient.getQueryData<HistoryDay>(this.getQueryKey(request));
    return day && day.range.startMs <= request.range.startMs ? day : undefined;
  }

  /** Downloads the part of the request that is not cached yet. Rejects with a `RequestError`. */
  async loadDay(request: DayRequest, isBackground: boolean): Promise<HistoryDay> {
    const cachedDay = this.findDay(request);
    if (cachedDay && cachedDay.settledUntilMs >= request.range.endMs) {
      return cachedDay;
    }
    const day = await this.queryClient.fetchQuery({
      queryKey: this.getQueryKey(request),
      queryFn: () => this.downloadDay(request, cachedDay, isBackground),
      // With 0, cached data would count as fresh after the phone's clock moves backward.
      staleTime: -Infinity,
      structuralSharing: false,
    });
    // `fetchQuery` joins a download that is already in flight, which may be for a shorter range.
    const coversRequest =
      day.range.startMs <= request.range.startMs && day.range.endMs >= request.range.endMs;
    return coversRequest ? day : this.loadDay(request, isBackground);
  }

  /** Evicts the least recently downloaded days, of any controller, that exceed the memory limit. */
  evictExcessDays(): void {
    const queryCache = this.queryClient.getQueryCache();
    const queries = queryCache
      .findAll({ fetchStatus: 'idle', predicate: ({ queryKey }) => queryKey[1] === QUERY_NAME })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    let sampleCount = 0;
    for (const query of queries) {
      sampleCount +=
        ENTRY_OVERHEAD + ((query.state.data as HistoryDay | undefined)?.series.values.length ?? 0);
      if (sampleCount > MAX_CACHED_SAMPLE_COUNT) {
        queryCache.remove(query);
      }
    }
  }

  private async downloadDay(
    { sensor, range }: DayRequest,
    cachedDay: HistoryDay | undefined,
    isBackground: boolean,
  ): Promise<HistoryDay> {
    const startMs = cachedDay?.range.startMs ?? range.startMs;
    const resumeMs = cachedDay?.settledUntilMs ?? startMs;
    const settledUntilMs = Math.max(resumeMs, Math.min(range.endMs, Date.now() - SETTLING_TIME_MS));
    const newSamples = await this.session.client.getHistory(
      sensor,
      { startMs: resumeMs, endMs: range.endMs },
      { isBackground },
    );
    return {
      series: cachedDay
        ? joinSeries([sliceSeries(cachedDay.series, { startMs, endMs: resumeMs }), newSamples])
        : newSamples,
      range: { startMs, endMs: range.endMs },
      settledUntilMs,
    };
  }

  private getQueryKey({ sensor, range }: DayRequest): unknown[] {
    const { controllerId, liveStore } = this.session;
    // Cached times include the clock offset, so another offset needs another download.
    return [
      controllerId,
      QUERY_NAME,
      sensor.id,
      liveStore.getState().clockOffsetMs,
      getDayStartMs(range.startMs),
    ];
  }
}
