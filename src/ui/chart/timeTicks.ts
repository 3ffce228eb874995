import { DateTime } from 'luxon';

import type { Formatter } from '../../domain/formatter';
import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '../../domain/time';

/** Divisors of a day, so that ticks repeat at the same wall-clock times. */
const STEP_MINUTES = [10, 15, 30, 60, 120, 180, 360, 720];
const NOON_MINUTE = 720;

interface TimeTickOptions {
  range: TimeRange;
  formatter: Formatter;
  /** Returns the share of the axis that `label` takes, spacing included. */
  measureLabel(label: string): number;
}

function listWallClockTimes(range: TimeRange, timeZone: string, minutesOfDay: number[]): number[] {
  const timesMs: number[] = [];
  let day = DateTime.fromMillis(range.startMs, { zone: timeZone }).startOf('day');
  for (; day.toMillis() < range.endMs; day = day.plus({ days: 1 })) {
    const midnight = day;
    // Each luxon conversion calls Intl, which is slow on Hermes. The hour allows for a DST change.
    const minutesNearRange = minutesOfDay.filter((minute) => {
      const approximateMs = midnight.toMillis() + minute * MINUTE_MS;
      return approximateMs >= range.startMs - HOUR_MS && approximateMs <= range.endMs + HOUR_MS;
    });
    timesMs.push(
      ...minutesNearRange.map((minute) =>
        midnight.set({ hour: Math.floor(minute / 60), minute: minute % 60 }).toMillis(),
      ),
    );
  }
  return timesMs;
}

/** Returns labels by time: weekdays at noon for a range over two days, otherwise round times of day. */
export function createTimeTicks({ range, formatter, measureLabel }: TimeTickOptions): Map<number, string> {
  const { timeZone } = formatter.options;
  const spanMs = range.endMs - range.startMs;
  const showsDays = spanMs > 2 * DAY_MS;
  const formatLabel = (timeMs: number): string =>
    showsDays ? formatter.formatDate(timeMs, { weekday: 'short' }) : formatter.formatTime(timeMs);
  const labelSpanMs =
    spanMs * measureLabel(showsDays ? formatLabel(range.endMs) : formatter.formatTimeOfDay('22:00'));
  const stepMin = STEP_MINUTES.find((step) => step * MINUTE_MS >= labelSpanMs) ?? NOON_MINUTE;
  const minutesOfDay = showsDays
    ? [NOON_MINUTE]
    : Array.from({ length: DAY_MS / MINUTE_MS / stepMin }, (_, index) => index * stepMin);
  const stride = Math.ceil(labelSpanMs / (showsDays ? DAY_MS : stepMin * MINUTE_MS));
  const timesMs = listWallClockTimes(range, timeZone, minutesOfDay)
    // A label is centered on its tick, and the surface clips it at the left edge.
    .filter((timeMs) => timeMs >= range.startMs + labelSpanMs * 0.4 && timeMs <= range.endMs)
    .filter((_, index) => index % stride === 0);
  return new Map(timesMs.map((timeMs) => [timeMs, formatLabel(timeMs)]));
}
