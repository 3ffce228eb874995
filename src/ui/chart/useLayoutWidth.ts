import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of a view, 0 until it is measured, and the handler for its `onLayout`. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))];
}
