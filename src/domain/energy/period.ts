import type { DateRange } from './energyRecord';
import { DAY_MS, type IsoDate } from '../time';

export const MAX_PERIOD_DAY_COUNT = 30;

// Dates are counted in UTC, where every day has 24 hours.
function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the `dayCount` dates that end with `lastDate`. */
export function getDateRange(lastDate: IsoDate, dayCount: number): DateRange {
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}

export function listDates({ firstDate, lastDate }: DateRange): IsoDate[] {
  const dayCount = (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
