import { DateTime } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** The half-open interval [startMs, endMs) in epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;

export const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function getIsoDate(epochMs: number, timeZone: string): IsoDate {
  return DateTime.fromMillis(epochMs, { zone: timeZone }).toFormat('yyyy-MM-dd', { locale: 'en-US' });
}

export function getMinuteOfDay(epochMs: number, timeZone: string): number {
  const { hour, minute } = DateTime.fromMillis(epochMs, { zone: timeZone });
  return hour * 60 + minute;
}
