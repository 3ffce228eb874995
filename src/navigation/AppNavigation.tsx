import {
  createStaticNavigation,
  DefaultTheme,
  usePreventRemoveContext,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { pairingRoutes } from '../features/pairing/routes';
import { useAppRuntime } from '../state/AppRuntimeContext';
import { useTheme } from '../ui/theme';
import { RootStack } from './RootStack';

/**
 * Keeps the stack across a lock while a screen has unsaved changes, and during pairing, which a user leaves
 * to look up the password or to grant a permission.
 */
function ScreenRetention({ state, children }: { state: NavigationState; children: ReactNode }): ReactNode {
  const { appLock } = useAppRuntime();
  const hasUnsavedChanges = Object.keys(usePreventRemoveContext().preventedRoutes).length > 0;
  const isRetained = hasUnsavedChanges || state.routes.some(({ name }) => name in pairingRoutes);
  useEffect(() => (isRetained ? appLock.retainScreen() : undefined), [appLock, isRetained]);
  return children;
}

const Navigation = createStaticNavigation(
  RootStack.with(({ Navigator }) => (
    <Navigator
      layout={({ state, children }) => <ScreenRetention state={state}>{children}</ScreenRetention>}
    />
  )),
);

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
