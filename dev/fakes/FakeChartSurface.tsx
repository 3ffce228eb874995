import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import type { ChartSurfaceProps } from '../../src/platform/chartSurface';

/** In a browser, a `View`'s ref is the DOM element that ECharts draws into. */
export function FakeChartSurface({ ref }: ChartSurfaceProps): ReactElement {
  return <View ref={ref as Ref<View>} testID="chart-surface" />;
}
