import { DAY_MS, getIsoDate, type IsoDate } from '../time';

/** Returns 1 on `startDate`, and counts calendar days in `timeZone` from there. */
export function getPhaseDay(startDate: IsoDate, nowMs: number, timeZone: string): number {
  return Math.max(1, (Date.parse(getIsoDate(nowMs, timeZone)) - Date.parse(startDate)) / DAY_MS + 1);
}
