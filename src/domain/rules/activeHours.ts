import { MINUTES_PER_DAY } from '../time';
import { createTimeWindow, type TimeWindow } from '../timeWindow';
import type { RuleDraft } from './rule';

export type ActiveHours = Pick<RuleDraft, 'activeFrom' | 'activeTo'>;

export const WHOLE_DAY: TimeWindow = { startMinute: 0, endMinute: MINUTES_PER_DAY };

/** Returns the daily window in which the rule can trigger. */
export function getActiveWindow({ activeFrom, activeTo }: ActiveHours): TimeWindow {
  return activeFrom === null || activeTo === null ? WHOLE_DAY : createTimeWindow(activeFrom, activeTo);
}
