import { getMinuteOfDay } from '../time';
import { createTimeWindow, isWithinWindow, type TimeWindow } from '../timeWindow';
import type { LightScheduleEntry } from './profile';

/** Returns one window per entry with a level above 0. Their union is the day period. */
export function getLightWindows(schedule: LightScheduleEntry[]): TimeWindow[] {
  return schedule
    .filter(({ level }) => level > 0)
    .map(({ onTime, offTime }) => createTimeWindow(onTime, offTime));
}

export function isDayPeriod(schedule: LightScheduleEntry[], epochMs: number, timeZone: string): boolean {
  const minuteOfDay = getMinuteOfDay(epochMs, timeZone);
  return getLightWindows(schedule).some((window) => isWithinWindow(minuteOfDay, window));
}
