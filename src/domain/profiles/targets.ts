import { roundTo } from '../number';
import type { SensorType, ValueRange } from '../sensor';
import type { ProfileDraft } from './profile';

export interface TargetRange extends ValueRange {
  /** Null when the profile sets a minimum and a maximum instead of one value. */
  target: number | null;
}

export type RangePosition = 'low' | 'inRange' | 'high';

const TEMPERATURE_TOLERANCE_C = 2;
const HUMIDITY_TOLERANCE = 5;
const CO2_TOLERANCE_PPM = 200;

function createRangeAround(target: number, tolerance: number): TargetRange {
  return { target, min: roundTo(target - tolerance, 2), max: roundTo(target + tolerance, 2) };
}

/** Returns null when the profile has no target for `type` in that period. */
export function getTargetRange(type: SensorType, profile: ProfileDraft, isDay: boolean): TargetRange | null {
  switch (type) {
    case 'Temperature':
      return createRangeAround(isDay ? profile.tempDayC : profile.tempNightC, TEMPERATURE_TOLERANCE_C);
    case 'Humidity':
      return createRangeAround(isDay ? profile.humDay : profile.humNight, HUMIDITY_TOLERANCE);
    case 'CO2':
      return isDay ? createRangeAround(profile.co2Target, CO2_TOLERANCE_PPM) : null;
    case 'VPD':
      return { target: null, min: profile.vpdMin, max: profile.vpdMax };
    case 'SoilMoisture':
      return { target: null, min: profile.soilMin, max: profile.soilMax };
    case 'Light':
    case 'Other':
      return null;
  }
}

export function getRangePosition(value: number, { min, max }: ValueRange): RangePosition {
  if (value < min) {
    return 'low';
  }
  return value > max ? 'high' : 'inRange';
}
