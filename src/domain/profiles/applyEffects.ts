import type { Channel } from '../channel';
import { isDayPeriod } from './lightSchedule';
import type { LightScheduleEntry } from './profile';

export interface LightChange {
  light: Channel;
  kind: 'turnsOn' | 'turnsOff' | 'changesLevel';
  level: number;
}

/** Returns the lights that would change at once if `schedule` were applied. Only lights in Profile mode can. */
export function getImmediateLightChanges(
  schedule: LightScheduleEntry[],
  channels: Channel[],
  nowMs: number,
  timeZone: string,
): LightChange[] {
  const litEntries = schedule.filter((entry) => isDayPeriod([entry], nowMs, timeZone));
  return channels
    .filter(({ kind, mode }) => kind === 'Light' && mode === 'Profile')
    .flatMap((light): LightChange[] => {
      const level = litEntries.find(({ channelIndex }) => channelIndex === light.index)?.level ?? 0;
      const willBeOn = level > 0;
      if (willBeOn !== light.on) {
        return [{ light, kind: willBeOn ? 'turnsOn' : 'turnsOff', level }];
      }
      return willBeOn && light.dimmable && light.level !== level
        ? [{ light, kind: 'changesLevel', level }]
        : [];
    });
}
