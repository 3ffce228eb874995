import type { LightScheduleEntry, Phase, ProfileDraft } from './profile';

export const LIGHT_INDEXES = [1, 2, 3, 4];

function createSchedule(onTime: string, offTime: string, level: number): LightScheduleEntry[] {
  return LIGHT_INDEXES.map((channelIndex) => ({ channelIndex, onTime, offTime, level }));
}

const DEFAULT_SOIL_RANGE = { soilMin: 30, soilMax: 50 };

/** Growers' conventions. Each pair of temperature and humidity targets implies a VPD within the VPD range. */
export const PROFILE_TEMPLATES: Record<Phase, ProfileDraft> = {
  Seedling: {
    name: 'Seedling',
    phase: 'Seedling',
    lightSchedule: createSchedule('06:00', '22:00', 50),
    tempDayC: 23,
    tempNightC: 21,
    humDay: 75,
    humNight: 75,
    vpdMin: 0.4,
    vpdMax: 0.8,
    co2Target: 500,
    ...DEFAULT_SOIL_RANGE,
  },
  Vegetative: {
    name: 'Vegetative',
    phase: 'Vegetative',
    lightSchedule: createSchedule('05:00', '23:00', 80),
    tempDayC: 25,
    tempNightC: 22,
    humDay: 67,
    humNight: 62,
    vpdMin: 0.8,
    vpdMax: 1.2,
    co2Target: 800,
    ...DEFAULT_SOIL_RANGE,
  },
  Flowering: {
    name: 'Flowering',
    phase: 'Flowering',
    lightSchedule: createSchedule('07:00', '19:00', 100),
    tempDayC: 25,
    tempNightC: 21,
    humDay: 57,
    humNight: 47,
    vpdMin: 1.2,
    vpdMax: 1.5,
    co2Target: 1000,
    ...DEFAULT_SOIL_RANGE,
  },
  Drying: {
    name: 'Drying',
    phase: 'Drying',
    lightSchedule: createSchedule('07:00', '19:00', 0),
    tempDayC: 18,
    tempNightC: 18,
    humDay: 60,
    humNight: 60,
    vpdMin: 0.7,
    vpdMax: 0.9,
    co2Target: 400,
    // No watering.
    soilMin: 0,
    soilMax: 1,
  },
  Custom: {
    name: 'My profile',
    phase: 'Custom',
    lightSchedule: createSchedule('06:00', '20:00', 70),
    tempDayC: 24,
    tempNightC: 20,
    humDay: 65,
    humNight: 60,
    vpdMin: 0.8,
    vpdMax: 1.2,
    co2Target: 600,
    ...DEFAULT_SOIL_RANGE,
  },
};
