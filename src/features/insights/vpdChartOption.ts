import type { Formatter } from '../../domain/formatter';
import { calculateHumidityForVpd } from '../../domain/insights/vpdAdvice';
import { clampNumber } from '../../domain/number';
import type { ValueRange } from '../../domain/sensor';
import { convertToCelsius } from '../../domain/temperature';
import type { ChartOption } from '../../ui/chart/echarts';
import type { TimeSeriesColors } from '../../ui/chart/timeSeriesColors';
import type { ChartTextStyle } from '../../ui/chart/useChartTextStyle';

/** In the displayed unit. */
const TEMPERATURE_AXES = { C: { step: 5, margin: 5 }, F: { step: 10, margin: 10 } };
const HUMIDITY_STEP = 20;
const CURVE_POINT_COUNT = 25;

interface VpdChartInput {
  temperatureC: number;
  humidity: number;
  vpdRange: ValueRange | null;
  /** The nearest humidity that is in range. Null when there is no advice. */
  advisedHumidity: number | null;
  colors: TimeSeriesColors;
  textStyle: ChartTextStyle;
  formatter: Formatter;
}

type Point = [temperature: number, humidity: number];

/** Plots temperature against humidity. */
export function createVpdChartOption(input: VpdChartInput): ChartOption {
  const { vpdRange, advisedHumidity, colors, textStyle, formatter } = input;
  const { temperatureUnit } = formatter.options;
  const { step, margin } = TEMPERATURE_AXES[temperatureUnit];
  const temperature = formatter.toDisplayValue('Temperature', input.temperatureC);
  const humidity = Math.min(input.humidity, 100);
  const min = Math.floor((temperature - margin) / step) * step;
  const max = Math.ceil((temperature + margin) / step) * step;
  const lowestHumidity = Math.min(humidity, advisedHumidity ?? humidity);
  const minHumidity = lowestHumidity > HUMIDITY_STEP + 5 ? HUMIDITY_STEP : 0;

  const createCurve = (vpd: number): Point[] =>
    Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
      const x = min + ((max - min) * index) / (CURVE_POINT_COUNT - 1);
      const curveHumidity = calculateHumidityForVpd(convertToCelsius(x, temperatureUnit), vpd);
      return [x, clampNumber(curveHumidity, minHumidity, 100)];
    });
  const lowerEdge = vpdRange ? createCurve(vpdRange.max) : [];
  const upperEdge = vpdRange ? createCurve(vpdRange.min) : [];
  // The area under the lower edge is traced in reverse, which cancels it and leaves the band.
  const bandOutline = [...upperEdge, ...lowerEdge.reverse()];

  const axis = {
    type: 'value',
    axisLine: { show: false, onZero: false },
    axisTick: { show: false },
  } as const;
  const splitLine = { lineStyle: { color: colors.grid } };
  const line = { type: 'line', silent: true, clip: false, color: colors.line } as const;
  const { fontSize } = textStyle;
  return {
    grid: {
      left: fontSize,
      right: 3.6 * fontSize,
      top: fontSize,
      bottom: 2 * fontSize,
      outerBoundsMode: 'none',
    },
    xAxis: {
      ...axis,
      min,
      max,
      interval: step,
      splitLine,
      axisLabel: { ...textStyle, formatter: (value: number) => `${formatter.formatNumber(value)}°` },
    },
    yAxis: {
      ...axis,
      min: minHumidity,
      max: 100,
      interval: HUMIDITY_STEP,
      position: 'right',
      splitLine,
      // The lowest label would touch the last temperature.
      axisLabel: {
        ...textStyle,
        showMinLabel: false,
        formatter: (value: number) => `${formatter.formatNumber(value)} %`,
      },
    },
    series: [
      {
        ...line,
        data: bandOutline,
        showSymbol: false,
        lineStyle: { opacity: 0 },
        areaStyle: { color: colors.target, opacity: 1, origin: 'start' },
      },
      {
        ...line,
        data:
          advisedHumidity === null
            ? []
            : [{ value: [temperature, humidity], symbolSize: 0 }, [temperature, advisedHumidity]],
        symbol: 'circle',
        symbolSize: 6,
        lineStyle: { type: [3, 3], width: 1.5 },
      },
      { ...line, data: [[temperature, humidity]], symbol: 'circle', symbolSize: 14 },
    ],
  };
}
