import SvgChart from '@wuba/react-native-echarts/svgChart';
import type { ReactElement } from 'react';

import type { ChartSurfaceProps } from '../chartSurface';

export function NativeChartSurface({ ref }: ChartSurfaceProps): ReactElement {
  // The default gesture handler captures every touch, which blocks scrolling.
  return <SvgChart ref={ref} handleGesture={false} />;
}
