import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { Path } from 'react-native-svg';

import { CHART_WIDTH, drawChart, getChartLabels } from '../../../test/support/charts';
import { createFormatter } from '../../../test/support/createFormatter';
import type { FormatterOptions } from '../../domain/formatter';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { NativeChartSurface } from '../../platform/native/NativeChartSurface';
import { PlatformServicesContext } from '../../platform/PlatformServicesContext';
import type { PlatformServices } from '../../platform/services';
import { FONT_FAMILIES, LIGHT_THEME } from '../theme';
import { TimeSeriesChart } from './TimeSeriesChart';

type ChartData = ComponentProps<typeof TimeSeriesChart>['data'];

const DATA: ChartData = {
  quantity: { type: 'Temperature', unit: '°C' },
  range: { startMs: 0, endMs: DAY_MS },
  points: [
    [0, 20],
    [HOUR_MS, 22],
    [2 * HOUR_MS, null],
    [20 * HOUR_MS, 30],
    [23 * HOUR_MS, 25],
  ],
};

function renderChart(data: Partial<ChartData> = {}, options: Partial<FormatterOptions> = {}) {
  const formatter = createFormatter(options);
  render(
    <PlatformServicesContext value={{ ChartSurface: NativeChartSurface } as PlatformServices}>
      <GestureHandlerRootView>
        <TimeSeriesChart data={{ ...DATA, ...data }} formatter={formatter} accessibilityLabel="Summary" />
      </GestureHandlerRootView>
    </PlatformServicesContext>,
  );
  return drawChart(/Summary/);
}

function scrubTo(x: number) {
  const { handlers } = getByGestureTestId('chart-scrub') as unknown as {
    handlers: { onUpdate(event: { x: number }): void };
  };
  act(() => handlers.onUpdate({ x }));
}

describe('TimeSeriesChart', () => {
  it('breaks the line at a gap', () => {
    const paths = within(renderChart()).UNSAFE_getAllByType(Path);

    const line = paths.find(({ props }) => props.stroke === LIGHT_THEME.colors.temperature);

    expect(line?.props.d.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
  });

  it("labels round times in the controller's time zone", () => {
    const range = { startMs: 0, endMs: HOUR_MS };

    const labels = getChartLabels(renderChart({ range }, { timeZone: 'Asia/Kolkata' }));

    expect(labels.filter((label) => label.includes(':'))).toEqual(['05:45', '06:00', '06:15', '06:30']);
  });

  it('labels round times on the day of a DST change', () => {
    const startMs = Date.parse('2026-03-29T10:00Z');

    const chart = renderChart(
      { range: { startMs, endMs: startMs + HOUR_MS } },
      { timeZone: 'Europe/Berlin' },
    );

    expect(getChartLabels(chart)).toEqual(expect.arrayContaining(['12:15', '12:30', '12:45', '13:00']));
  });

  it('redraws at a new width', () => {
    const chart = renderChart();

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 500 } } });

    expect(Number(within(chart).UNSAFE_getByType(Svg).props.width)).toBe(500);
  });

  it('labels the days of a week', () => {
    const labels = getChartLabels(renderChart({ range: { startMs: 0, endMs: 7 * DAY_MS } }));

    expect(labels).toEqual(expect.arrayContaining(['Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed']));
  });

  it('draws the axis and the threshold in °F', () => {
    const labels = getChartLabels(renderChart({ threshold: 25 }, { temperatureUnit: 'F' }));

    expect(labels).toEqual(expect.arrayContaining(['80°', '77 °F']));
  });

  it('keeps a unit that looks like a template as text', () => {
    const chart = renderChart({ quantity: { type: 'Other', unit: '{c} {a|b}' }, threshold: 25 });

    expect(getChartLabels(chart)).toContain('25 {c} {a|b}');
  });

  it("names a dark period in the app's font", () => {
    const chart = renderChart({ darkPeriods: [{ startMs: 0, endMs: 12 * HOUR_MS }] });

    const [label] = within(chart).UNSAFE_getAllByProps({ children: 'Lights off' });

    expect(label?.props.fontFamily).toBe(FONT_FAMILIES.medium);
  });

  it('shows the value and time under a finger', () => {
    renderChart();

    scrubTo(CHART_WIDTH);

    expect(screen.getByText('25.0 °C')).toBeOnTheScreen();
    expect(screen.getByText(/1 Jan, 23:00/)).toBeOnTheScreen();
  });

  it('shows no value inside a gap', () => {
    renderChart();

    scrubTo(CHART_WIDTH / 2);

    expect(screen.getByText('No reading')).toBeOnTheScreen();
  });

  it('does not redraw while scrubbing', () => {
    const chart = renderChart();
    const svgProps = within(chart).UNSAFE_getByType(Svg).props;

    scrubTo(10);

    expect(within(chart).UNSAFE_getByType(Svg).props).toBe(svgProps);
  });
});
