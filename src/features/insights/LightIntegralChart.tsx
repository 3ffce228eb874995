import { useMemo, type ReactElement } from 'react';

import { MISSING_VALUE, type Formatter } from '../../domain/formatter';
import type { LightIntegral } from '../../domain/insights/lightIntegral';
import { useFormatter } from '../../state/ControllerScope';
import { EChart } from '../../ui/chart/EChart';
import type { ChartOption } from '../../ui/chart/echarts';
import { useChartTextStyle } from '../../ui/chart/useChartTextStyle';
import { getTint, useTheme } from '../../ui/theme';

const CHART_HEIGHT = 150;
/** Seven labels must fit beside one another on a 320 pt screen. */
const MAX_FONT_SIZE = 13;

export const PARTIAL_MARK = '*';

export function formatIntegral({ value, isPartial }: LightIntegral, formatter: Formatter): string {
  return value === null ? MISSING_VALUE : formatter.formatNumber(value, 1) + (isPartial ? PARTIAL_MARK : '');
}

function describeDay({ startMs, value, isPartial }: LightIntegral, formatter: Formatter): string {
  const valueText = value === null ? 'no readings' : formatter.formatNumber(value, 1);
  return `${formatter.formatDate(startMs, { weekday: 'long' })} ${valueText}${isPartial && value !== null ? ', partial' : ''}.`;
}

export function LightIntegralChart({
  days,
  isMuted,
}: {
  days: LightIntegral[];
  isMuted: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const textStyle = useChartTextStyle();
  const option = useMemo<ChartOption>(() => {
    const color = isMuted ? colors.textMuted : colors.lighting;
    const labelStyle = { ...textStyle, fontSize: Math.min(textStyle.fontSize, MAX_FONT_SIZE) };
    return {
      grid: { left: 0, right: 0, top: 24, bottom: 24, outerBoundsMode: 'none' },
      xAxis: {
        type: 'category',
        data: days.map(({ startMs }) => formatter.formatDate(startMs, { weekday: 'short' })),
        axisLine: { show: false },
        axisTick: { show: false },
        axisLabel: { ...labelStyle, interval: 0 },
      },
      yAxis: { type: 'value', show: false, min: 0, max: Math.max(1, ...days.map(({ value }) => value ?? 0)) },
      series: {
        type: 'bar',
        silent: true,
        barWidth: '62%',
        barMinHeight: 2,
        data: days.map((day) => ({
          value: day.value ?? 0,
          itemStyle: { color: day.isPartial ? getTint(color, 0.4) : color, borderRadius: 6 },
          label: {
            ...labelStyle,
            show: true,
            position: 'top',
            color: colors.text,
            formatter: () => formatIntegral(day, formatter),
          },
        })),
      },
    };
  }, [colors, days, formatter, isMuted, textStyle]);
  const summary = days.map((day) => describeDay(day, formatter)).join(' ');
  return (
    <EChart
      option={option}
      height={CHART_HEIGHT}
      accessibilityLabel={`Daily light integral in mol/m². ${summary}`}
    />
  );
}
