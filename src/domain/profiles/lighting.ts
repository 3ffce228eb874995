import { FULL_LEVEL, type Channel } from '../channel';
import { estimateKWh } from '../energy/estimate';
import { getCoveredMinutes } from '../timeWindow';
import { getLightWindows } from './lightSchedule';
import type { LightScheduleEntry } from './profile';

/** Returns the minutes per day in which at least one light is on. */
export function getLightMinutes(schedule: LightScheduleEntry[]): number {
  return getCoveredMinutes(getLightWindows(schedule));
}

export function findLight(channels: Channel[], channelIndex: number): Channel | undefined {
  return channels.find(({ kind, index }) => kind === 'Light' && index === channelIndex);
}

export interface EnergyProjection {
  dailyKWh: number;
  /** Lights that the schedule turns on, but that have no rated watts and so are not counted. */
  unratedLights: Channel[];
}

/** Projects the lights' energy from their rated watts. Entries for lights that `channels` lacks are ignored. */
export function projectLightEnergy(schedule: LightScheduleEntry[], channels: Channel[]): EnergyProjection {
  const projection: EnergyProjection = { dailyKWh: 0, unratedLights: [] };
  for (const entry of schedule.filter(({ level }) => level > 0)) {
    const light = findLight(channels, entry.channelIndex);
    if (light?.ratedWatts) {
      const level = light.dimmable ? entry.level : FULL_LEVEL;
      projection.dailyKWh += estimateKWh({ ratedWatts: light.ratedWatts, level }, getLightMinutes([entry]));
    } else if (light) {
      projection.unratedLights.push(light);
    }
  }
  return projection;
}
