import { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import type { BarSeriesOption, LineSeriesOption } from 'echarts/charts';
import type {
  GridComponentOption,
  MarkAreaComponentOption,
  MarkLineComponentOption,
} from 'echarts/components';
import { init, use as registerModules, type ComposeOption, type EChartsType } from 'echarts/core';
// Metro does not tree-shake, so `echarts/charts` would bundle every chart type. These register themselves.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markArea';
import 'echarts/lib/component/markLine';

registerModules(SVGRenderer);

/** Put users' text in a formatter function: ECharts expands `{…}` in a formatter string. */
export type ChartOption = ComposeOption<
  BarSeriesOption | LineSeriesOption | GridComponentOption | MarkAreaComponentOption | MarkLineComponentOption
>;

export function createChart(surface: HTMLElement, width: number, height: number): EChartsType {
  return init(surface, null, { renderer: 'svg', width, height });
}
