/** Returns the saturation vapour pressure in kPa (Tetens equation). */
export function calculateSaturationPressure(temperatureC: number): number {
  return 0.6108 * Math.exp((17.27 * temperatureC) / (temperatureC + 237.3));
}

/** A humidity reading above 100 % would otherwise give a negative air VPD. */
export function clampVpd(vpd: number): number {
  return Math.max(0, vpd);
}

/** Returns the unrounded air VPD in kPa. It is 0 when `humidity` exceeds 100 %. */
export function calculateVpd(temperatureC: number, humidity: number): number {
  return clampVpd(calculateSaturationPressure(temperatureC) * (1 - humidity / 100));
}
