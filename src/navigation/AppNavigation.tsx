import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { useTheme } from '../ui/theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );
  return <Navigation theme={navigationTheme} />;
}
