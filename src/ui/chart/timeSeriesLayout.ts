import type { Formatter } from '../../domain/formatter';
import type { ChartPoint } from '../../domain/history/downsample';
import type { TargetPeriod } from '../../domain/history/periods';
import type { Sensor, ValueRange } from '../../domain/sensor';
import type { TimeRange } from '../../domain/time';

/** Values are in the domain's units, so °C for a temperature. The chart converts them for display. */
export interface TimeSeriesData {
  quantity: Pick<Sensor, 'type' | 'unit'>;
  range: TimeRange;
  points: ChartPoint[];
  targetPeriods?: TargetPeriod[];
  darkPeriods?: TimeRange[];
  highlightedPeriods?: TimeRange[];
  threshold?: number;
}

export interface TimeSeriesLayout {
  /** The plot area starts at the top left corner of the chart. */
  plot: { width: number; height: number };
  /** In display units. */
  valueAxis: ValueRange;
  hasAxes: boolean;
}

interface LayoutOptions {
  width: number;
  height: number;
  fontSize: number;
  hasAxes: boolean;
  formatter: Formatter;
}

export const AXIS_LABEL_MARGIN = 10;
/** Keeps the line's width and its end marker inside the surface. */
const PLOT_INSET = 5;
const CHARACTER_WIDTH_EM = 0.6;
/** Shares of the value span. The top padding leaves room for a label. */
const AXIS_PADDING = { top: 0.22, bottom: 0.1 };

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
}

export function formatAxisValue(
  displayValue: number,
  { quantity }: TimeSeriesData,
  formatter: Formatter,
): string {
  return `${formatter.formatNumber(displayValue, 2, 0)}${quantity.type === 'Temperature' ? '°' : ''}`;
}

export function formatThreshold({ quantity, threshold }: TimeSeriesData, formatter: Formatter): string {
  return threshold === undefined
    ? ''
    : `${formatter.formatTarget(quantity.type, threshold)} ${formatter.formatUnit(quantity)}`;
}

function calculateValueAxis(data: TimeSeriesData, formatter: Formatter): ValueRange {
  const { quantity, points, targetPeriods = [], threshold } = data;
  const values = [
    ...points.map(([, value]) => value),
    ...targetPeriods.flatMap(({ target }) => [target.min, target.max]),
    threshold ?? null,
  ]
    .filter((value) => value !== null)
    .map((value) => formatter.toDisplayValue(quantity.type, value));
  const min = values.length > 0 ? Math.min(...values) : 0;
  const max = Math.max(min, ...values);
  // A minimum span keeps sensor noise from filling the chart, and gives a constant value an axis.
  const span = Math.max(max - min, Math.abs(max) / 10) || 1;
  const centeredMin = (min + max - span) / 2;
  const axisMin = min >= 0 ? Math.max(centeredMin, 0) : centeredMin;
  return { min: axisMin - span * AXIS_PADDING.bottom, max: axisMin + span * (1 + AXIS_PADDING.top) };
}

/** Fixes the plot area, so that touches map to times without asking ECharts. */
export function createTimeSeriesLayout(data: TimeSeriesData, options: LayoutOptions): TimeSeriesLayout {
  const { width, height, fontSize, hasAxes, formatter } = options;
  const valueAxis = calculateValueAxis(data, formatter);
  const decimalCount = valueAxis.max - valueAxis.min < 5 ? 2 : 0;
  const labelWidth = Math.max(
    ...[valueAxis.min, valueAxis.max].map((value) =>
      estimateTextWidth(`${formatter.formatNumber(value, decimalCount)}°`, fontSize),
    ),
  );
  const thresholdWidth = Math.min(estimateTextWidth(formatThreshold(data, formatter), fontSize), width / 2);
  const right = Math.max(hasAxes ? AXIS_LABEL_MARGIN + labelWidth : 0, PLOT_INSET + thresholdWidth);
  const bottom = hasAxes ? AXIS_LABEL_MARGIN + fontSize * 1.3 : 0;
  return { plot: { width: width - right, height: height - bottom }, valueAxis, hasAxes };
}
