import { createContext, use } from 'react';

import { useTheme } from './theme';

/** True inside a card or a sheet. */
export const IsOnSurfaceContext = createContext(false);

/** Returns the fill that separates a control from what is behind it. */
export function useControlFill(): string {
  const { colors } = useTheme();
  return use(IsOnSurfaceContext) ? colors.background : colors.surface;
}
