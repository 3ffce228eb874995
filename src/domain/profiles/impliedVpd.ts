import { findNumberError } from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { roundTo } from '../number';
import { calculateVpd } from '../vpd';
import { getTargetLimits } from './profileSchema';
import { parseTarget } from './profileValues';
import { getRangePosition, type RangePosition } from './targets';

export const VPD_INPUT_FIELDS = ['tempDayC', 'humDay', 'tempNightC', 'humNight', 'vpdMin', 'vpdMax'] as const;

interface ImpliedVpd {
  period: 'Day' | 'Night';
  /** Null while the temperature or the humidity is invalid. */
  vpd: number | null;
  /** Null while `vpd` is null or the VPD range is invalid. */
  position: RangePosition | null;
}

/** `texts` holds the typed text of each of `VPD_INPUT_FIELDS`, in that order. */
export function getImpliedVpds(texts: readonly string[], formatter: Formatter): ImpliedVpd[] {
  const [dayC, dayHumidity, nightC, nightHumidity, min, max] = VPD_INPUT_FIELDS.map((field, index) => {
    const text = texts[index] ?? '';
    const isValid = findNumberError(text, getTargetLimits(field, formatter.options.temperatureUnit)) === null;
    return (isValid ? parseTarget(field, text, formatter) : null) ?? undefined;
  });
  const range = min !== undefined && max !== undefined && min < max ? { min, max } : null;

  function getImpliedVpd(period: ImpliedVpd['period'], temperatureC?: number, humidity?: number): ImpliedVpd {
    if (temperatureC === undefined || humidity === undefined) {
      return { period, vpd: null, position: null };
    }
    // The comparison uses the value as it is shown.
    const vpd = roundTo(calculateVpd(temperatureC, humidity), 2);
    return { period, vpd, position: range && getRangePosition(vpd, range) };
  }

  return [getImpliedVpd('Day', dayC, dayHumidity), getImpliedVpd('Night', nightC, nightHumidity)];
}
