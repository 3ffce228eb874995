import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LockGate } from './features/lock/LockGate';
import { retainScreenWhileSharing } from './features/lock/retainScreenWhileSharing';
import { RecoveryBoundary } from './features/recovery/RecoveryBoundary';
import { useLaunch } from './features/recovery/useLaunch';
import { AppNavigation } from './navigation/AppNavigation';
import { PlatformServicesContext, usePlatformServices } from './platform/PlatformServicesContext';
import type { PlatformServices } from './platform/services';
import type { AppLock } from './state/lock/appLock';
import { useOpenedAppLock } from './state/lock/useOpenedAppLock';
import { FONTS } from './ui/fonts';
import { useTheme } from './ui/theme';

function AppContent({ appLock }: { appLock: AppLock }): ReactNode {
  const services = usePlatformServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { result, relaunch } = useLaunch(appLock);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);
  const screenServices = useMemo(
    () => ({ ...services, fileSharer: retainScreenWhileSharing(services.fileSharer, appLock) }),
    [services, appLock],
  );

  useEffect(() => {
    if (isReady) {
      services.hideSplashScreen();
    }
  }, [isReady, services]);

  return (
    isReady && (
      <PlatformServicesContext value={screenServices}>
        <LockGate appLock={appLock}>
          <RecoveryBoundary result={result} relaunch={relaunch}>
            <AppNavigation />
          </RecoveryBoundary>
        </LockGate>
      </PlatformServicesContext>
    )
  );
}

/** The lock opens before the rest of the state, so that it also guards the recovery screens. */
function AppLockLoader(): ReactNode {
  const appLock = useOpenedAppLock();
  return appLock && <AppContent appLock={appLock} />;
}

export function App({ platformServices }: { platformServices: PlatformServices }): ReactElement {
  const { colors } = useTheme();
  return (
    <PlatformServicesContext value={platformServices}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <AppLockLoader />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformServicesContext>
  );
}
