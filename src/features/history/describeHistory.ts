import { formatAge, type Formatter } from '../../domain/formatter';
import type { HistorySummary, ProfileComparison } from '../../domain/history/summary';
import type { Reading } from '../../domain/reading';
import { MINUTE_MS, type TimeRange } from '../../domain/time';
import type { Statistic } from '../../ui/StatisticsRow';

/** A longer unit, such as µmol/m²/s, does not fit three columns. It stands beside the current value. */
const MAX_COLUMN_UNIT_LENGTH = 4;

export interface DescriptionContext {
  reading: Reading;
  formatter: Formatter;
  nowMs: number;
}

export function describeRange(
  { startMs, endMs }: TimeRange,
  { formatter, nowMs }: DescriptionContext,
): string {
  return `from ${formatter.formatTimestamp(startMs, nowMs)} to ${formatter.formatTimestamp(endMs, nowMs)}`;
}

function formatStatistic(value: number | null, { reading, formatter }: DescriptionContext): string {
  return reading.unit.length > MAX_COLUMN_UNIT_LENGTH
    ? formatter.formatValue(reading.type, value)
    : formatter.formatValueWithUnit(reading, value);
}

/** Returns the age of a chart that is not current, and the parts of it that could not be downloaded. */
export function describeMissingData(
  { range, missingRanges }: HistorySummary,
  isCurrent: boolean,
  context: DescriptionContext,
): string {
  const { formatter, nowMs } = context;
  const missingTail = isCurrent ? undefined : missingRanges.find(({ endMs }) => endMs === range.endMs);
  const lastMs = missingTail?.startMs ?? range.endMs;
  const age = nowMs - lastMs < MINUTE_MS ? '' : `, ${formatAge(nowMs - lastMs)}`;
  const rangeTexts = missingRanges
    .filter((missingRange) => missingRange !== missingTail)
    .map((missingRange) => describeRange(missingRange, context));
  return [
    !isCurrent && `This chart ends at ${formatter.formatTimestamp(lastMs, nowMs)}${age}.`,
    rangeTexts.length > 0 && `Readings ${rangeTexts.join(' and ')} are missing.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function listOverallStatistics(
  { statistics }: HistorySummary,
  context: DescriptionContext,
): Statistic[] {
  return [
    { label: 'Min', value: formatStatistic(statistics?.min ?? null, context) },
    { label: 'Average', value: formatStatistic(statistics?.average ?? null, context) },
    { label: 'Max', value: formatStatistic(statistics?.max ?? null, context) },
  ];
}

export function listProfileStatistics(
  comparison: ProfileComparison,
  context: DescriptionContext,
): Statistic[] {
  const { dayAverage, nightAverage, inRangePercent } = comparison;
  const averages = [
    { label: 'Day average', value: formatStatistic(dayAverage, context) },
    { label: 'Night average', value: formatStatistic(nightAverage, context) },
  ];
  return inRangePercent === null
    ? averages
    : [...averages, { label: 'In range', value: `${context.formatter.formatNumber(inRangePercent)} %` }];
}

function describeGaps({ longestGap, gapCount }: HistorySummary, context: DescriptionContext): string | null {
  if (!longestGap) {
    return null;
  }
  const otherGaps = gapCount === 2 ? 'one other gap' : `${gapCount - 1} other gaps`;
  return `No readings ${describeRange(longestGap, context)}${gapCount > 1 ? `, and in ${otherGaps}` : ''}.`;
}

function describeFaults({ faultCount }: HistorySummary, { formatter }: DescriptionContext): string | null {
  if (faultCount === 0) {
    return null;
  }
  return faultCount === 1
    ? '1 impossible reading is left out as a sensor fault.'
    : `${formatter.formatNumber(faultCount)} impossible readings are left out as sensor faults.`;
}

function describeComparison(comparison: ProfileComparison, { formatter, nowMs }: DescriptionContext): string {
  const { profileName, targetPeriods, scoredFromMs } = comparison;
  const source = `${targetPeriods.length > 0 ? 'Targets and light hours' : 'Light hours'} come from “${profileName}”.`;
  return scoredFromMs === null
    ? source
    : `${source} The profile changed (${formatter.formatTimestamp(scoredFromMs, nowMs)}), so earlier readings aren’t compared with it.`;
}

function describeSources({ reading: { calculatedFrom } }: DescriptionContext): string | null {
  return (
    calculatedFrom &&
    `Calculated from ${calculatedFrom.temperature.label} and ${calculatedFrom.humidity.label}.`
  );
}

/** Returns what a grower needs to know to trust the chart and its figures. */
export function listNotes(summary: HistorySummary, context: DescriptionContext): string[] {
  return [
    describeGaps(summary, context),
    describeFaults(summary, context),
    describeSources(context),
    summary.comparison && describeComparison(summary.comparison, context),
  ].filter((note) => note !== null);
}

/** Returns the text that replaces the chart for screen readers. */
export function describeChart(
  summary: HistorySummary,
  periodPhrase: string,
  context: DescriptionContext,
): string {
  const { reading, formatter, nowMs } = context;
  const { points, statistics } = summary;
  const describeSample = (label: string, point: (typeof points)[number] | undefined): string | undefined =>
    point &&
    `${label} ${formatter.formatValueWithUnit(reading, point[1])} at ${formatter.formatTimestamp(point[0], nowMs)}.`;
  return [
    `Chart of ${reading.label} ${periodPhrase}.`,
    describeSample(
      'Lowest',
      points.find(([, value]) => value === statistics?.min),
    ),
    describeSample(
      'Highest',
      points.find(([, value]) => value === statistics?.max),
    ),
    describeSample('Last', points.at(-1)),
    describeGaps(summary, context),
  ]
    .filter(Boolean)
    .join(' ');
}
