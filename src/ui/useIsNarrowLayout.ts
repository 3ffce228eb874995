import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_LAYOUT_WIDTH = 300;

/** Returns whether the window is too narrow, at the current font scale, for text in columns. */
export function useIsNarrowLayout(minWidth = MIN_COLUMN_LAYOUT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
