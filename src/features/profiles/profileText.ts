import type { Channel } from '../../domain/channel';
import { formatDuration, type Formatter } from '../../domain/formatter';
import { findLight, getLightMinutes } from '../../domain/profiles/lighting';
import { getLightWindows } from '../../domain/profiles/lightSchedule';
import type { LightScheduleEntry, ProfileDraft } from '../../domain/profiles/profile';
import type { SensorType } from '../../domain/sensor';
import { MINUTES_PER_DAY } from '../../domain/time';
import { mergeWindows, toTimeOfDay } from '../../domain/timeWindow';

export function getLightLabel(channels: Channel[], channelIndex: number): string {
  return findLight(channels, channelIndex)?.label || `Light ${channelIndex}`;
}

/** Returns text such as "18 h light". */
export function formatLightHours(schedule: LightScheduleEntry[]): string {
  const lightMinutes = getLightMinutes(schedule);
  return lightMinutes === 0 ? 'No light' : `${formatDuration(lightMinutes)} light`;
}

/** Returns text such as "18:00–10:00", with one range per period in which any light is on. */
export function formatLightTimes(schedule: LightScheduleEntry[], formatter: Formatter): string {
  const windows = mergeWindows(getLightWindows(schedule));
  const [first, last] = [windows[0], windows.at(-1)];
  if (!first || !last) {
    return 'Always off';
  }
  const crossesMidnight = first.startMinute === 0 && last.endMinute === MINUTES_PER_DAY;
  if (crossesMidnight && first === last) {
    return 'Always on';
  }
  const periods = crossesMidnight
    ? [...windows.slice(1, -1), { ...last, endMinute: first.endMinute }]
    : windows;
  const formatMinute = (minute: number): string => formatter.formatTimeOfDay(toTimeOfDay(minute));
  return periods
    .map(({ startMinute, endMinute }) => `${formatMinute(startMinute)}–${formatMinute(endMinute)}`)
    .join(', ');
}

/** Returns one level when the lights agree, otherwise each light's. */
export function formatLightLevels(schedule: LightScheduleEntry[], formatter: Formatter): string {
  const levels = schedule.map(({ level }) => formatter.formatNumber(level));
  return `${new Set(levels).size > 1 ? levels.join(' / ') : (levels[0] ?? 0)} %`;
}

type TargetTexts = Record<'temperature' | 'humidity' | 'vpd' | 'co2' | 'soil', string>;

/** Temperature and humidity read "day / night". The VPD range has no unit, so that it fits a column. */
export function formatTargets(profile: ProfileDraft, formatter: Formatter): TargetTexts {
  const formatPair = (type: SensorType, values: number[], separator: string): string =>
    values.map((value) => formatter.formatTarget(type, value)).join(separator);
  return {
    temperature: `${formatPair('Temperature', [profile.tempDayC, profile.tempNightC], ' / ')} °${formatter.options.temperatureUnit}`,
    humidity: `${formatPair('Humidity', [profile.humDay, profile.humNight], ' / ')} %`,
    vpd: formatPair('VPD', [profile.vpdMin, profile.vpdMax], '–'),
    co2: `${formatter.formatTarget('CO2', profile.co2Target)} ppm`,
    soil: `${formatPair('SoilMoisture', [profile.soilMin, profile.soilMax], '–')} %`,
  };
}
