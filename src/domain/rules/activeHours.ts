import type { RuleDraft } from '../rule';
import { MINUTES_PER_DAY } from '../time';
import { createTimeWindow, type TimeWindow } from '../timeWindow';

export const WHOLE_DAY: TimeWindow = { startMinute: 0, endMinute: MINUTES_PER_DAY };

/** Returns the daily window in which the rule can trigger. */
export function getActiveWindow({
  activeFrom,
  activeTo,
}: Pick<RuleDraft, 'activeFrom' | 'activeTo'>): TimeWindow {
  return activeFrom === null || activeTo === null ? WHOLE_DAY : createTimeWindow(activeFrom, activeTo);
}
