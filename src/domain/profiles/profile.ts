import type { TimeOfDay } from '../timeWindow';

export const PHASES = ['Seedling', 'Vegetative', 'Flowering', 'Drying', 'Custom'] as const;
export type Phase = (typeof PHASES)[number];

export interface LightScheduleEntry {
  channelIndex: number;
  onTime: TimeOfDay;
  offTime: TimeOfDay;
  level: number;
}

/** The fields of a profile that a grower edits. */
export interface ProfileDraft {
  name: string;
  phase: Phase;
  lightSchedule: LightScheduleEntry[];
  tempDayC: number;
  tempNightC: number;
  humDay: number;
  humNight: number;
  vpdMin: number;
  vpdMax: number;
  co2Target: number;
  soilMin: number;
  soilMax: number;
}

export interface Profile extends ProfileDraft {
  id: string;
  active: boolean;
}
