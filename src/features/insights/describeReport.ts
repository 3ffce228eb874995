import type { SensorGaps } from '../../domain/insights/gaps';
import { getDarkLimit } from '../../domain/insights/lightEvents';
import type { Report } from '../../domain/insights/report';
import type { Reading } from '../../domain/reading';
import type { TimeRange } from '../../domain/time';
import { getTotalDurationMs } from '../../domain/timeRanges';
import type { ReportPeriod } from '../../state/insights/reportPeriods';
import { describeDuration, describeTime, joinWords, type TextContext } from './describeTime';

const MAX_NAMED_SENSOR_COUNT = 3;

export interface ReportContext extends TextContext {
  period: ReportPeriod;
  /** False when the report ends too long ago to speak for the present. */
  isCurrent: boolean;
}

/** Returns text such as "in the last 24 h". */
export function describePeriod({ range }: Report, context: ReportContext): string {
  if (!context.isCurrent) {
    return `up to ${describeTime(range.endMs, context)}`;
  }
  if (context.period === 'sinceVisit') {
    return `since your last visit, ${describeTime(range.startMs, context)}`;
  }
  return context.period === 'day' ? 'in the last 24\u00a0h' : 'in the last 7 days';
}

/** Like `describePeriod`, but without the time before a profile change. */
export function describeScoredPeriod(report: Report, context: ReportContext): string {
  const { scoredFromMs, range } = report;
  if (scoredFromMs === null) {
    return describePeriod(report, context);
  }
  return context.isCurrent
    ? `since ${describeTime(scoredFromMs, context)}`
    : describeRanges([{ startMs: scoredFromMs, endMs: range.endMs }], context);
}

export function describeRanges(ranges: TimeRange[], context: TextContext): string {
  const [first] = ranges;
  if (first && ranges.length === 1) {
    return `from ${describeTime(first.startMs, context)} to ${describeTime(first.endMs, context)}`;
  }
  const totalMs = getTotalDurationMs(ranges);
  return `for ${describeDuration(totalMs)}, in ${ranges.length} gaps`;
}

function nameReadings(readings: Reading[]): string {
  return readings.length > MAX_NAMED_SENSOR_COUNT
    ? `${readings.length} sensors`
    : joinWords(readings.map(({ label }) => label));
}

/** Sensors with the same gaps share a sentence. */
export function describeSensorGaps(sensorGaps: SensorGaps[], context: TextContext): string {
  const readingsByText = new Map<string, Reading[]>();
  for (const { reading, gaps } of sensorGaps) {
    const text = describeRanges(gaps, context);
    readingsByText.set(text, [...(readingsByText.get(text) ?? []), reading]);
  }
  const sentences =
    readingsByText.size > MAX_NAMED_SENSOR_COUNT
      ? [`${sensorGaps.length} sensors have gaps in their readings.`]
      : [...readingsByText].map(([text, readings]) => `${nameReadings(readings)} recorded nothing ${text}.`);
  return `${sentences.join(' ')} That time is left out of the report.`;
}

function listProfileNotes(report: Report, readings: Reading[], context: TextContext): (string | false)[] {
  const { profileName, scoredFromMs } = report;
  const canCheckLight = readings.some((reading) => getDarkLimit(reading) !== null);
  return [
    `Targets and light hours come from “${profileName}”.`,
    scoredFromMs !== null &&
      `The profile changed ${describeTime(scoredFromMs, context)}, so earlier readings aren’t compared with it.`,
    !canCheckLight && 'Light leaks aren’t checked, because no sensor reports lux or PPFD.',
  ];
}

/** Returns what a grower needs to know to trust the verdict and its figures. */
export function listReportNotes(report: Report, readings: Reading[], context: TextContext): string[] {
  const { profileName, faultCount } = report;
  return [
    ...(profileName === null ? [] : listProfileNotes(report, readings, context)),
    faultCount > 0 &&
      `Impossible readings left out as sensor faults: ${context.formatter.formatNumber(faultCount)}.`,
  ].filter((note) => note !== false);
}
