import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { FONT_FAMILIES, typography, useTheme } from '../theme';

export interface ChartTextStyle {
  fontFamily: string;
  fontSize: number;
  color: string;
}

const MAX_FONT_SCALE = 1.3;

/** Spread it into each label option: ECharts' own label defaults override the chart's `textStyle`. */
export function useChartTextStyle(): ChartTextStyle {
  const color = useTheme().colors.textMuted;
  const { fontScale } = useWindowDimensions();
  // The native renderer's text measurement reads only whole font sizes.
  const fontSize = Math.round(typography.tag.fontSize * Math.min(fontScale, MAX_FONT_SCALE));
  return useMemo(() => ({ fontFamily: FONT_FAMILIES.medium, fontSize, color }), [fontSize, color]);
}
