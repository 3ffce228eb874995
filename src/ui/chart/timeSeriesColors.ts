import { getTint, type ColorName, type Theme } from '../theme';

export interface TimeSeriesColors {
  line: string;
  grid: string;
  target: string;
  dark: string;
  highlight: string;
}

export function getTimeSeriesColors({ colors, isDark }: Theme, lineColor: ColorName): TimeSeriesColors {
  return {
    line: colors[lineColor],
    grid: getTint(colors.textMuted),
    target: getTint(colors.accent, 0.15),
    dark: isDark ? colors.background : getTint(colors.text, 0.07),
    highlight: getTint(colors.rule, 0.24),
  };
}
