import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Formatter } from '../../domain/formatter';
import { SENSOR_APPEARANCE } from '../appearance';
import { useTheme } from '../theme';
import { ChartCanvas } from './EChart';
import { ScrubOverlay } from './ScrubOverlay';
import { getTimeSeriesColors } from './timeSeriesColors';
import { createTimeSeriesLayout, type TimeSeriesData } from './timeSeriesLayout';
import { createTimeSeriesOption } from './timeSeriesOption';
import { useChartTextStyle } from './useChartTextStyle';
import { useLayoutWidth } from './useLayoutWidth';

export const CHART_HEIGHTS = { regular: 260, compact: 88 };

interface TimeSeriesChartProps {
  /** Memoize it: each new object redraws the chart. */
  data: TimeSeriesData;
  formatter: Formatter;
  /** A summary that replaces the drawing for screen readers. */
  accessibilityLabel: string;
  /** A low chart without axes or scrubbing. */
  isCompact?: boolean;
  /** Draws the line in grey, for data that is not current. */
  isMuted?: boolean;
}

export function TimeSeriesChart({
  data,
  formatter,
  accessibilityLabel,
  isCompact = false,
  isMuted = false,
}: TimeSeriesChartProps): ReactElement {
  const theme = useTheme();
  const textStyle = useChartTextStyle();
  const [width, handleLayout] = useLayoutWidth();
  const height = CHART_HEIGHTS[isCompact ? 'compact' : 'regular'];
  const lineColor = isMuted ? 'textMuted' : SENSOR_APPEARANCE[data.quantity.type].color;

  const drawing = useMemo(() => {
    if (width === 0) {
      return null;
    }
    const { fontSize } = textStyle;
    const layout = createTimeSeriesLayout(data, { width, height, fontSize, hasAxes: !isCompact, formatter });
    const colors = getTimeSeriesColors(theme, lineColor);
    return { layout, option: createTimeSeriesOption({ data, layout, colors, textStyle, formatter }) };
  }, [data, formatter, height, isCompact, lineColor, textStyle, theme, width]);

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={{ height }} onLayout={handleLayout}>
      {drawing && <ChartCanvas option={drawing.option} width={width} height={height} />}
      {drawing && !isCompact && (
        <ScrubOverlay data={data} layout={drawing.layout} formatter={formatter} color={lineColor} />
      )}
    </View>
  );
}
