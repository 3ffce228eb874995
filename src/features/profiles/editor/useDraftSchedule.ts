import { useWatch, type Control } from 'react-hook-form';
import type { LightScheduleEntry } from '../../../domain/profiles/profile';

import { parseLevel } from '../../../domain/profiles/profileSchema';
import { getEffectiveLights, type ProfileValues } from '../../../domain/profiles/profileValues';

/** Returns the schedule as typed so far. A light with an invalid level counts as off. */
export function useDraftSchedule(control: Control<ProfileValues>): LightScheduleEntry[] {
  const [isSameForAllLights, allLights, lights] = useWatch({
    control,
    name: ['isSameForAllLights', 'allLights', 'lights'],
  });
  return getEffectiveLights({ isSameForAllLights, allLights, lights }).map((light) => ({
    ...light,
    level: parseLevel(light.level) ?? 0,
  }));
}
