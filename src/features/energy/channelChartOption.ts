import type { ChartOption } from '../../ui/chart/echarts';
import type { ChartTextStyle } from '../../ui/chart/useChartTextStyle';

interface ChannelBar {
  label: string;
  kWh: number | null;
  valueText: string;
  color: string;
}

interface ChannelChartInput {
  bars: ChannelBar[];
  width: number;
  textStyle: ChartTextStyle;
  valueColor: string;
}

interface ChannelChart {
  option: ChartOption;
  height: number;
}

export const COLUMN_CHART_HEIGHT = 172;
/** Manrope's average glyph width, as a fraction of the font size. A wider label is truncated. */
const GLYPH_WIDTH = 0.52;
const ROW_BAR_THICKNESS = 10;
const LABEL_GAP = 6;

function getLongestWidth(texts: string[], fontSize: number): number {
  return Math.max(...texts.map((text) => text.length)) * GLYPH_WIDTH * fontSize;
}

/** Uses columns while every label fits under its column, and otherwise rows with the label above the bar. */
export function createChannelChart({ bars, width, textStyle, valueColor }: ChannelChartInput): ChannelChart {
  const labels = bars.map(({ label }) => label);
  const valueTexts = bars.map(({ valueText }) => valueText);
  const columnWidth = width / bars.length;
  const columnFontSize = textStyle.fontSize - 1;
  const hasColumns = getLongestWidth([...labels, ...valueTexts], columnFontSize) <= columnWidth;
  const fontSize = hasColumns ? columnFontSize : textStyle.fontSize;
  const labelHeight = fontSize + 2 * LABEL_GAP;

  const labelStyle = { ...textStyle, fontSize, interval: 0, overflow: 'truncate', ellipsis: '…' } as const;
  const categoryAxis = { type: 'category', data: labels, axisLine: { show: false } } as const;
  const valueAxis = { type: 'value', show: false, min: 0, max: 'dataMax' } as const;
  const series: ChartOption['series'] = {
    type: 'bar',
    data: bars.map(({ kWh, color }) => ({
      value: kWh ?? 0,
      itemStyle: { color: kWh === null ? 'transparent' : color, borderRadius: 6 },
    })),
    barMinHeight: 2,
    barMaxWidth: hasColumns ? 28 : ROW_BAR_THICKNESS,
    barCategoryGap: '35%',
    label: {
      ...textStyle,
      fontSize,
      color: valueColor,
      show: true,
      position: hasColumns ? 'top' : 'right',
      formatter: ({ dataIndex }) => valueTexts[dataIndex] ?? '',
    },
  };

  if (hasColumns) {
    return {
      height: COLUMN_CHART_HEIGHT,
      option: {
        grid: { left: 0, right: 0, top: labelHeight, bottom: labelHeight, outerBoundsMode: 'none' },
        xAxis: { ...categoryAxis, axisLabel: { ...labelStyle, width: columnWidth + 2 } },
        yAxis: valueAxis,
        series,
      },
    };
  }

  const rowHeight = labelHeight + ROW_BAR_THICKNESS + LABEL_GAP;
  const valueWidth = getLongestWidth(valueTexts, fontSize) + 3 * LABEL_GAP;
  // A bar is centered in its row, so the rows move down to make room for the first label.
  const rowOffset = labelHeight / 2;
  return {
    height: bars.length * rowHeight,
    option: {
      grid: { left: 0, right: valueWidth, top: rowOffset, bottom: -rowOffset, outerBoundsMode: 'none' },
      xAxis: valueAxis,
      yAxis: {
        ...categoryAxis,
        inverse: true,
        axisLabel: {
          ...labelStyle,
          width,
          inside: true,
          margin: 0,
          verticalAlign: 'bottom',
          padding: [0, 0, ROW_BAR_THICKNESS, 0],
        },
      },
      series,
    },
  };
}
