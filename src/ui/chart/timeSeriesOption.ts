import type { LineSeriesOption } from 'echarts/charts';
import type { MarkAreaComponentOption, MarkLineComponentOption } from 'echarts/components';

import type { Formatter } from '../../domain/formatter';
import type { ChartPoint } from '../../domain/history/downsample';
import type { TimeRange } from '../../domain/time';
import type { ChartOption } from './echarts';
import type { TimeSeriesColors } from './timeSeriesColors';
import {
  AXIS_LABEL_MARGIN,
  estimateTextWidth,
  formatAxisValue,
  formatThreshold,
  type TimeSeriesData,
  type TimeSeriesLayout,
} from './timeSeriesLayout';
import { createTimeTicks } from './timeTicks';
import type { ChartTextStyle } from './useChartTextStyle';

interface OptionContext {
  data: TimeSeriesData;
  layout: TimeSeriesLayout;
  colors: TimeSeriesColors;
  textStyle: ChartTextStyle;
  formatter: Formatter;
}

type MarkArea = Extract<NonNullable<MarkAreaComponentOption['data']>[number], unknown[]>;

const DARK_PERIOD_LABEL = 'Lights off';
const DARK_PERIOD_LABEL_WIDTH_EM = 5;
const TICK_LABEL_SPACING = 12;
const MIN_HIGHLIGHT_WIDTH = 3;
const MARKER_SIZES = { isolated: 4, last: 9 };

function createMarkAreas({ data, layout, colors, textStyle, formatter }: OptionContext): MarkArea[] {
  const { quantity, range, darkPeriods = [], targetPeriods = [], highlightedPeriods = [] } = data;
  const msPerPoint = (range.endMs - range.startMs) / layout.plot.width;
  const labelSpanMs = DARK_PERIOD_LABEL_WIDTH_EM * textStyle.fontSize * msPerPoint;
  const createDarkArea = ({ startMs, endMs }: TimeRange): MarkArea => [
    {
      xAxis: startMs,
      itemStyle: { color: colors.dark },
      label: {
        ...textStyle,
        show: layout.hasAxes && endMs - startMs >= labelSpanMs,
        position: 'insideTop',
        formatter: () => DARK_PERIOD_LABEL,
      },
    },
    { xAxis: endMs },
  ];
  const targetAreas = targetPeriods.map<MarkArea>(({ startMs, endMs, target }) => [
    {
      xAxis: startMs,
      yAxis: formatter.toDisplayValue(quantity.type, target.min),
      itemStyle: { color: colors.target },
    },
    { xAxis: endMs, yAxis: formatter.toDisplayValue(quantity.type, target.max) },
  ]);
  const highlightedAreas = highlightedPeriods.map<MarkArea>(({ startMs, endMs }) => [
    { xAxis: startMs, itemStyle: { color: colors.highlight } },
    { xAxis: Math.max(endMs, startMs + MIN_HIGHLIGHT_WIDTH * msPerPoint) },
  ]);
  return [...darkPeriods.map(createDarkArea), ...targetAreas, ...highlightedAreas];
}

function createThresholdLine({ data, textStyle, formatter }: OptionContext): MarkLineComponentOption {
  const { quantity, threshold } = data;
  if (threshold === undefined) {
    return { data: [] };
  }
  return {
    symbol: 'none',
    lineStyle: { color: textStyle.color, type: [4, 4], width: 1 },
    label: { ...textStyle, position: 'end', formatter: () => formatThreshold(data, formatter) },
    data: [{ yAxis: formatter.toDisplayValue(quantity.type, threshold) }],
  };
}

/** A sample between two gaps has no line, so it needs a marker to be visible. */
function createMarkers(points: ChartPoint[], marksLastPoint: boolean): LineSeriesOption['data'] {
  const hasValue = (index: number): boolean => typeof points[index]?.[1] === 'number';
  return points.flatMap((point, index) => {
    if (marksLastPoint && index === points.length - 1) {
      return [{ value: point, symbolSize: MARKER_SIZES.last }];
    }
    const isIsolated = hasValue(index) && !hasValue(index - 1) && !hasValue(index + 1);
    return isIsolated ? [{ value: point, symbolSize: MARKER_SIZES.isolated }] : [];
  });
}

function createAxes(context: OptionContext): Pick<ChartOption, 'xAxis' | 'yAxis'> {
  const { data, layout, colors, textStyle, formatter } = context;
  const ticks = createTimeTicks({
    range: data.range,
    formatter,
    measureLabel: (label) =>
      (estimateTextWidth(label, textStyle.fontSize) + TICK_LABEL_SPACING) / layout.plot.width,
  });
  const axis = {
    type: 'value',
    show: layout.hasAxes,
    axisLine: { show: false, onZero: false },
    axisTick: { show: false },
  } as const;
  const { min, max } = layout.valueAxis;
  // The surface would clip the label of a higher tick.
  const maxLabeledValue = max - ((max - min) * textStyle.fontSize) / 2 / layout.plot.height;
  const axisLabel = { ...textStyle, margin: AXIS_LABEL_MARGIN };
  return {
    // A time axis would place ticks in the phone's time zone, not the controller's.
    xAxis: {
      ...axis,
      min: data.range.startMs,
      max: data.range.endMs,
      splitLine: { show: false },
      axisLabel: {
        ...axisLabel,
        customValues: [...ticks.keys()],
        formatter: (timeMs: number) => ticks.get(timeMs) ?? '',
      },
    },
    yAxis: {
      ...axis,
      ...layout.valueAxis,
      position: 'right',
      splitNumber: 4,
      splitLine: { showMinLine: false, showMaxLine: false, lineStyle: { color: colors.grid } },
      axisLabel: {
        ...axisLabel,
        showMinLabel: false,
        showMaxLabel: false,
        formatter: (value: number) =>
          value > maxLabeledValue ? '' : formatAxisValue(value, data, formatter),
      },
    },
  };
}

export function createTimeSeriesOption(context: OptionContext): ChartOption {
  const { data, layout, colors, formatter } = context;
  const points = data.points.map<ChartPoint>(([timeMs, value]) => [
    timeMs,
    value === null ? null : formatter.toDisplayValue(data.quantity.type, value),
  ]);
  const series = { type: 'line', silent: true, clip: false, color: colors.line } as const;
  return {
    grid: { left: 0, top: 0, ...layout.plot, outerBoundsMode: 'none' },
    ...createAxes(context),
    series: [
      {
        ...series,
        data: points,
        showSymbol: false,
        lineStyle: { width: points.length > layout.plot.width ? 1.5 : 2, join: 'round', cap: 'round' },
        markArea: { z: -1, data: createMarkAreas(context) },
        markLine: createThresholdLine(context),
      },
      { ...series, data: createMarkers(points, layout.hasAxes), symbol: 'circle', lineStyle: { opacity: 0 } },
    ],
  };
}
