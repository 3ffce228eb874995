import { roundTo } from '../../domain/number';
import type { ProfileDraft } from '../../domain/profiles/profile';
import { convertFromCelsius, convertToCelsius, type TemperatureUnit } from '../../domain/temperature';

/** Returns `template` with temperature targets that are whole degrees in `unit`, stored as °C with two decimals. */
export function roundTemperatures(template: ProfileDraft, unit: TemperatureUnit): ProfileDraft {
  const roundTarget = (celsius: number): number =>
    roundTo(convertToCelsius(Math.round(convertFromCelsius(celsius, unit)), unit), 2);
  return {
    ...template,
    tempDayC: roundTarget(template.tempDayC),
    tempNightC: roundTarget(template.tempNightC),
  };
}
