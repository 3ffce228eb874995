import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

const WINDOW_MARGIN = 16;

interface WindowCenteredViewProps {
  maxWidth: number;
  children: ReactNode;
}

/** Stays in its parent's vertical flow but is centered on the window, overflowing a narrower parent. */
export function WindowCenteredView({ maxWidth, children }: WindowCenteredViewProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const anchorRef = useRef<View>(null);
  const [anchorX, setAnchorX] = useState(0);
  useLayoutEffect(() => anchorRef.current?.measureInWindow(setAnchorX), [windowWidth]);

  const width = Math.min(maxWidth, windowWidth - 2 * WINDOW_MARGIN);
  return (
    <View ref={anchorRef}>
      <View style={{ width, left: (windowWidth - width) / 2 - anchorX }}>{children}</View>
    </View>
  );
}
