import { FULL_LEVEL, type Channel } from '../channel';
import type { LightScheduleEntry } from '../profiles/profile';

/** The power that an estimate assumes for the whole runtime. */
export interface Assumption {
  ratedWatts: number;
  level: number;
  levelSource: 'profile' | 'channel' | 'default';
}

/** Returns null for a channel without rated watts. `lightSchedule` is the active profile's. */
export function getAssumption(channel: Channel, lightSchedule: LightScheduleEntry[]): Assumption | null {
  const { kind, index, dimmable, ratedWatts } = channel;
  if (ratedWatts === null || ratedWatts <= 0) {
    return null;
  }
  const scheduleEntry =
    kind === 'Light' ? lightSchedule.find(({ channelIndex }) => channelIndex === index) : undefined;
  const level = scheduleEntry ? scheduleEntry.level : channel.level;
  if (!dimmable || level === null || level === 0) {
    return { ratedWatts, level: FULL_LEVEL, levelSource: 'default' };
  }
  return { ratedWatts, level, levelSource: scheduleEntry ? 'profile' : 'channel' };
}

export function estimateKWh(
  { ratedWatts, level }: Pick<Assumption, 'ratedWatts' | 'level'>,
  runtimeMin: number,
): number {
  return (ratedWatts * (level / FULL_LEVEL) * runtimeMin) / 60 / 1000;
}
