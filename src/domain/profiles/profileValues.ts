import isEqual from 'fast-deep-equal';

import type { Formatter } from '../formatter';
import { parseDecimal, roundTo } from '../number';
import { convertFromCelsius, convertToCelsius } from '../temperature';
import type { TimeOfDay } from '../timeWindow';
import type { LightScheduleEntry, Phase, ProfileDraft } from './profile';
import { LIGHT_INDEXES } from './templates';

export const TARGET_FIELDS = [
  'tempDayC',
  'tempNightC',
  'humDay',
  'humNight',
  'vpdMin',
  'vpdMax',
  'co2Target',
  'soilMin',
  'soilMax',
] as const;
export type TargetField = (typeof TARGET_FIELDS)[number];

export interface LightTiming {
  onTime: TimeOfDay;
  offTime: TimeOfDay;
  level: string;
}

export interface LightValues extends LightTiming {
  channelIndex: number;
}

export interface LightingValues {
  /** Selects whether `allLights` or `lights` is shown and saved. */
  isSameForAllLights: boolean;
  allLights: LightTiming;
  lights: LightValues[];
}

/** The editor's fields. Numbers are the typed text, and temperatures are in the grower's unit. */
export interface ProfileValues extends LightingValues, Record<TargetField, string> {
  name: string;
  phase: Phase;
}

const UNSCHEDULED_LIGHT = { onTime: '06:00', offTime: '18:00', level: 0 };
const INPUT_DECIMAL_COUNT = 4;

function isTemperatureField(field: TargetField): boolean {
  return field === 'tempDayC' || field === 'tempNightC';
}

function mapTargets<Value>(getValue: (field: TargetField) => Value): Record<TargetField, Value> {
  return Object.fromEntries(TARGET_FIELDS.map((field) => [field, getValue(field)])) as Record<
    TargetField,
    Value
  >;
}

function formatTarget(field: TargetField, value: number, formatter: Formatter): string {
  if (isTemperatureField(field) && formatter.options.temperatureUnit === 'F') {
    // Two stored decimals of °C determine one decimal of °F.
    return formatter.formatInput(convertFromCelsius(value, 'F'), 1);
  }
  return formatter.formatInput(value, INPUT_DECIMAL_COUNT);
}

/** Returns the value to store for typed text, or null when it is not a number. */
export function parseTarget(field: TargetField, text: string, formatter: Formatter): number | null {
  const value = parseDecimal(text);
  return value !== null && isTemperatureField(field)
    ? roundTo(convertToCelsius(value, formatter.options.temperatureUnit), 2)
    : value;
}

/**
 * Returns the entries in channel order, with one at level 0 for each light that `schedule` omits. Such an entry
 * has the times of a light that is in use, so that raising its level does not light the dark period.
 */
function completeSchedule(schedule: LightScheduleEntry[]): LightScheduleEntry[] {
  const { onTime, offTime } = schedule.find(({ level }) => level > 0) ?? UNSCHEDULED_LIGHT;
  const missingEntries = LIGHT_INDEXES.filter((index) =>
    schedule.every(({ channelIndex }) => channelIndex !== index),
  ).map((channelIndex) => ({ channelIndex, onTime, offTime, level: 0 }));
  return [...schedule, ...missingEntries].sort((a, b) => a.channelIndex - b.channelIndex);
}

/** Returns the timing that "same for all lights" starts from: that of the first light that is in use. */
export function getSharedTiming(lights: LightValues[]): LightTiming {
  const light = lights.find(({ level }) => parseDecimal(level) !== 0) ?? lights[0];
  const { onTime, offTime, level } = light ?? UNSCHEDULED_LIGHT;
  return { onTime, offTime, level: String(level) };
}

/** Returns one entry per light, as the form would save them. */
export function getEffectiveLights({ isSameForAllLights, allLights, lights }: LightingValues): LightValues[] {
  return isSameForAllLights ? lights.map(({ channelIndex }) => ({ channelIndex, ...allLights })) : lights;
}

export function toProfileValues(draft: ProfileDraft, formatter: Formatter): ProfileValues {
  const lights = completeSchedule(draft.lightSchedule).map((entry) => ({
    ...entry,
    level: formatter.formatInput(entry.level, INPUT_DECIMAL_COUNT),
  }));
  const allLights = getSharedTiming(lights);
  return {
    name: draft.name,
    phase: draft.phase,
    isSameForAllLights: lights.every(({ channelIndex, ...timing }) => isEqual(timing, allLights)),
    allLights,
    lights,
    ...mapTargets((field) => formatTarget(field, draft[field], formatter)),
  };
}

/** Converts valid `values`. A target that still reads as it did in `source` keeps its exact value. */
export function toProfileDraft(
  values: ProfileValues,
  source: ProfileDraft,
  formatter: Formatter,
): ProfileDraft {
  return {
    name: values.name.trim(),
    phase: values.phase,
    lightSchedule: getEffectiveLights(values).map((light) => ({
      ...light,
      level: parseDecimal(light.level) ?? 0,
    })),
    ...mapTargets((field) => {
      const isEdited = values[field] !== formatTarget(field, source[field], formatter);
      return (isEdited ? parseTarget(field, values[field], formatter) : null) ?? source[field];
    }),
  };
}
