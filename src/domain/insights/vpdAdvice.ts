import type { ValueRange } from '../sensor';
import { calculateSaturationPressure } from '../vpd';

/** Returns the VPD in kPa at a leaf that is `leafOffsetC` warmer than the air. Below 0, water condenses on it. */
export function calculateLeafVpd(temperatureC: number, humidity: number, leafOffsetC: number): number {
  const vapourPressure = (calculateSaturationPressure(temperatureC) * Math.min(humidity, 100)) / 100;
  return calculateSaturationPressure(temperatureC + leafOffsetC) - vapourPressure;
}

/** Returns the humidity at which air has `vpd`. It is negative when the air is too cold to reach `vpd`. */
export function calculateHumidityForVpd(temperatureC: number, vpd: number): number {
  return 100 * (1 - vpd / calculateSaturationPressure(temperatureC));
}

/** Returns the whole humidity percentages that put air VPD in `vpdRange`, or null when it is too cold for any. */
export function getHumidityRange(temperatureC: number, vpdRange: ValueRange): ValueRange | null {
  const highestHumidity = calculateHumidityForVpd(temperatureC, vpdRange.min);
  if (highestHumidity < 0) {
    return null;
  }
  const max = Math.floor(highestHumidity);
  const min = Math.max(0, Math.ceil(calculateHumidityForVpd(temperatureC, vpdRange.max)));
  // A very narrow `vpdRange` may contain no whole percentage.
  return { min: Math.min(min, max), max };
}
