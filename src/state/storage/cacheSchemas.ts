import * as yup from 'yup';

import { CHANNEL_KINDS, CHANNEL_MODES } from '../../domain/channel';
import type { EnergyRecord } from '../../domain/energy/energyRecord';
import type { ChartPoint } from '../../domain/history/downsample';
import type { HistorySummary } from '../../domain/history/summary';
import type { Visit } from '../../domain/insights/visit';
import { PHASES, type Profile } from '../../domain/profiles/profile';
import { RULE_ACTIONS, RULE_OPERATORS, type Rule } from '../../domain/rules/rule';
import { SENSOR_TYPES } from '../../domain/sensor';
import { ISO_DATE_PATTERN } from '../../domain/time';
import { TIME_OF_DAY_PATTERN } from '../../domain/timeWindow';
import type { LastPoll } from '../session/liveState';

const text = yup.string().defined();
const flag = yup.boolean().defined();
const number = yup.number().defined();
const nullableNumber = number.nullable();
const timeOfDay = text.matches(TIME_OF_DAY_PATTERN);
const isoDate = text.matches(ISO_DATE_PATTERN);
const timeRange = yup.object({ startMs: number, endMs: number }).defined();

const sensorSchema = yup.object({
  id: text,
  type: text.oneOf(SENSOR_TYPES),
  label: text,
  unit: text,
  reportsFahrenheit: flag,
  value: nullableNumber,
  updatedAtMs: nullableNumber,
});

const channelSchema = yup.object({
  id: text,
  kind: text.oneOf(CHANNEL_KINDS),
  index: number,
  label: text,
  on: flag,
  level: nullableNumber,
  dimmable: flag,
  ratedWatts: nullableNumber,
  mode: text.oneOf(CHANNEL_MODES),
  overrideUntilMs: nullableNumber,
});

export const lastPollSchema: yup.ObjectSchema<LastPoll> = yup.object({
  sensors: yup.array(sensorSchema).defined(),
  channels: yup.array(channelSchema).defined(),
  lastSeenAtMs: nullableNumber,
});

const profileSchema: yup.ObjectSchema<Profile> = yup.object({
  id: text,
  active: flag,
  name: text,
  phase: text.oneOf(PHASES),
  lightSchedule: yup
    .array(yup.object({ channelIndex: number, onTime: timeOfDay, offTime: timeOfDay, level: number }))
    .defined(),
  tempDayC: number,
  tempNightC: number,
  humDay: number,
  humNight: number,
  vpdMin: number,
  vpdMax: number,
  co2Target: number,
  soilMin: number,
  soilMax: number,
});

const ruleSchema: yup.ObjectSchema<Rule> = yup.object({
  id: text,
  lastTriggeredAtMs: nullableNumber,
  name: text,
  enabled: flag,
  sensorId: text,
  operator: text.oneOf(RULE_OPERATORS),
  threshold: number,
  holdSec: number,
  channelId: text,
  action: text.oneOf(RULE_ACTIONS),
  level: nullableNumber,
  durationMin: nullableNumber,
  cooldownMin: number,
  activeFrom: timeOfDay.nullable(),
  activeTo: timeOfDay.nullable(),
});

const energyRecordSchema: yup.ObjectSchema<EnergyRecord> = yup.object({
  channelId: text,
  date: isoDate,
  kWh: nullableNumber,
  runtimeMin: number,
});

/** A type guard, because a schema per point would delay the launch. */
function areChartPoints(value: unknown): value is ChartPoint[] {
  return (
    Array.isArray(value) &&
    value.every(
      (point) =>
        Array.isArray(point) && Number.isFinite(point[0]) && (point[1] === null || Number.isFinite(point[1])),
    )
  );
}

const targetPeriodSchema = timeRange.shape({
  isDay: flag,
  target: yup.object({ min: number, max: number, target: nullableNumber }).defined(),
});

const comparisonSchema = yup.object({
  profileName: text,
  scoredFromMs: nullableNumber,
  darkPeriods: yup.array(timeRange).defined(),
  targetPeriods: yup.array(targetPeriodSchema).defined(),
  dayAverage: nullableNumber,
  nightAverage: nullableNumber,
  inRangePercent: nullableNumber,
});

const historySummarySchema: yup.ObjectSchema<HistorySummary> = yup.object({
  range: timeRange,
  points: yup.mixed(areChartPoints).defined(),
  statistics: yup
    .object({ min: number, max: number, average: number, coveredMs: number })
    .nullable()
    .defined(),
  comparison: comparisonSchema.nullable().defined(),
  faultCount: number,
  gapCount: number,
  longestGap: timeRange.nullable(),
  missingRanges: yup.array(timeRange).defined(),
});

const visitSchema: yup.ObjectSchema<Visit> = yup.object({
  startedAtMs: number,
  previousVisitAtMs: nullableNumber,
});

/** The data of each persisted query, by the second element of its key. */
export const QUERY_DATA_SCHEMAS: ReadonlyMap<unknown, yup.Schema> = new Map<string, yup.Schema>([
  ['profiles', yup.array(profileSchema)],
  ['rules', yup.array(ruleSchema)],
  ['energy', yup.object({ lastDate: isoDate, records: yup.array(energyRecordSchema).defined() })],
  ['historySummary', historySummarySchema],
  ['visit', visitSchema],
]);
