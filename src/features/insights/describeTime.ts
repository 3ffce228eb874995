import { DateTime } from 'luxon';

import { formatDuration, type Formatter } from '../../domain/formatter';
import { DAY_MS, getIsoDate, HOUR_MS, MINUTE_MS } from '../../domain/time';

export interface TextContext {
  formatter: Formatter;
  nowMs: number;
}

const MAX_WEEKDAY_AGE_DAYS = 6;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns text such as "a, b and c". */
export function joinWords(words: string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}

/** Returns "today", "yesterday", a weekday, or the date where a weekday would be ambiguous. */
export function describeDay(timeMs: number, { formatter, nowMs }: TextContext): string {
  const getDateMs = (epochMs: number): number => Date.parse(getIsoDate(epochMs, formatter.options.timeZone));
  const ageDays = (getDateMs(nowMs) - getDateMs(timeMs)) / DAY_MS;
  if (ageDays <= 1) {
    return ageDays === 1 ? 'yesterday' : 'today';
  }
  return formatter.formatDate(timeMs, ageDays <= MAX_WEEKDAY_AGE_DAYS ? { weekday: 'long' } : undefined);
}

/** Returns text such as "yesterday 14:30". */
export function describeTime(timeMs: number, context: TextContext): string {
  return `${describeDay(timeMs, context)} ${context.formatter.formatTime(timeMs)}`;
}

/** Omits the minutes from 10 h on. The text has no line break opportunity. */
export function describeDuration(durationMs: number): string {
  const stepMs = durationMs < 10 * HOUR_MS ? MINUTE_MS : HOUR_MS;
  const minuteCount = (Math.max(1, Math.round(durationMs / stepMs)) * stepMs) / MINUTE_MS;
  return formatDuration(minuteCount).replaceAll(' ', '\u00a0');
}

const NIGHT_END_HOUR = 6;
const DAY_PARTS = [
  { name: 'mornings', endHour: 11 },
  { name: 'afternoons', endHour: 18 },
  { name: 'evenings', endHour: 22 },
];

/** Returns "on 6 afternoons" when `timesMs` share a part of the day, or else text such as "6 times". */
export function describeRepeats(timesMs: number[], timeZone: string): string {
  const partNames = new Set<string>();
  const dates = new Set<string>();
  for (const timeMs of timesMs) {
    const { hour } = DateTime.fromMillis(timeMs, { zone: timeZone });
    const part = hour < NIGHT_END_HOUR ? undefined : DAY_PARTS.find(({ endHour }) => hour < endHour);
    partNames.add(part?.name ?? 'nights');
    // A night belongs to the date on which it began.
    dates.add(getIsoDate(timeMs - NIGHT_END_HOUR * HOUR_MS, timeZone));
  }
  if (partNames.size === 1 && dates.size === timesMs.length) {
    return `on ${dates.size} ${[...partNames].join()}`;
  }
  return timesMs.length === 2 ? 'twice' : `${timesMs.length} times`;
}
