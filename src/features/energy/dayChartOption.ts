import type { DayUsage } from '../../domain/energy/summary';
import type { Formatter } from '../../domain/formatter';
import type { IsoDate } from '../../domain/time';
import type { ChartOption } from '../../ui/chart/echarts';
import type { ChartTextStyle } from '../../ui/chart/useChartTextStyle';
import { spacing } from '../../ui/theme';

interface DayChartInput {
  days: DayUsage[];
  runningDate: IsoDate;
  formatter: Formatter;
  textStyle: ChartTextStyle;
  barColor: string;
  gridColor: string;
  /** Labels weekdays with one letter. */
  isNarrow: boolean;
}

const WEEK_DAY_COUNT = 7;
/** Away from both ends, where a label would be wider than its bar's margin. */
const MONTH_LABEL_INDICES = [4, 14, 24];
const RUNNING_DAY_OPACITY = 0.45;

export function createDayChartOption(input: DayChartInput): ChartOption {
  const { days, runningDate, formatter, textStyle, barColor, gridColor, isNarrow } = input;
  const weekday = isNarrow ? 'narrow' : 'short';
  const isWeek = days.length <= WEEK_DAY_COUNT;

  return {
    grid: { left: 0, right: 0, top: spacing.xs, bottom: spacing.xs, outerBoundsMode: 'same' },
    xAxis: {
      type: 'category',
      data: days.map(({ date }) => formatter.formatIsoDate(date, isWeek ? { weekday } : undefined)),
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...textStyle,
        hideOverlap: true,
        interval: (index) => isWeek || MONTH_LABEL_INDICES.includes(index),
      },
    },
    yAxis: {
      type: 'value',
      splitNumber: 3,
      splitLine: { lineStyle: { color: gridColor } },
      axisLabel: { ...textStyle, formatter: (kWh: number) => formatter.formatNumber(kWh, 4, 0) },
    },
    series: {
      type: 'bar',
      barMaxWidth: 28,
      barCategoryGap: '30%',
      itemStyle: { color: barColor, borderRadius: isWeek ? 6 : 3 },
      data: days.map(({ kWh, date }) => ({
        value: kWh,
        itemStyle: { opacity: date === runningDate ? RUNNING_DAY_OPACITY : 1 },
      })),
    },
  };
}
