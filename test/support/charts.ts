import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { Text as SvgText } from 'react-native-svg';

export const CHART_WIDTH = 326;

/** Draws the chart with the summary `name`. Jest has no layout, so a chart stays empty until this call. */
export function drawChart(name: RegExp): ReactTestInstance {
  const chart = screen.getByRole('img', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  return chart;
}

export function getChartLabels(chart: ReactTestInstance): string[] {
  return within(chart)
    .UNSAFE_queryAllByType(SvgText)
    .map(({ props }) => props.children);
}
