import type { EChartsType } from 'echarts/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { createChart, type ChartOption } from './echarts';
import { useChartTextStyle } from './useChartTextStyle';
import { useLayoutWidth } from './useLayoutWidth';

interface EChartProps {
  /** Memoize it: each new option redraws the chart. */
  option: ChartOption;
  height: number;
  /** A summary that replaces the drawing for screen readers. */
  accessibilityLabel: string;
}

interface ChartCanvasProps {
  option: ChartOption;
  width: number;
  height: number;
}

/** Draws `option` at a known size. Most callers use `EChart`, which measures the width. */
export function ChartCanvas({ option, width, height }: ChartCanvasProps): ReactElement {
  const { ChartSurface } = usePlatformServices();
  const textStyle = useChartTextStyle();
  const surfaceRef = useRef<HTMLElement>(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    const chart = surfaceRef.current && createChart(surfaceRef.current, width, height);
    chartRef.current = chart;
    return () => chart?.dispose();
  }, [width, height]);

  useEffect(() => {
    chartRef.current?.setOption({ animation: false, textStyle, ...option }, { notMerge: true });
  }, [option, textStyle, width, height]);

  return (
    <View pointerEvents="none" aria-hidden style={{ position: 'absolute', width, height }}>
      <ChartSurface ref={surfaceRef} />
    </View>
  );
}

export function EChart({ option, height, accessibilityLabel }: EChartProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={{ height }} onLayout={handleLayout}>
      {width > 0 && <ChartCanvas option={option} width={width} height={height} />}
    </View>
  );
}
