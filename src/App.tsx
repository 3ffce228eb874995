import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNavigation } from './navigation/AppNavigation';
import { PlatformServicesContext, usePlatformServices } from './platform/PlatformServicesContext';
import type { PlatformServices } from './platform/services';
import { openAppRuntime, type AppRuntime } from './state/appRuntime';
import { AppRuntimeContext } from './state/AppRuntimeContext';
import { FONTS } from './ui/fonts';
import { useTheme } from './ui/theme';

function AppContent(): ReactNode {
  const services = usePlatformServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const runtimePromise = openAppRuntime(services);
    void runtimePromise.then(setRuntime);
    return () => void runtimePromise.then((openedRuntime) => openedRuntime.dispose());
  }, [services]);

  useEffect(() => {
    if (isReady) {
      services.hideSplashScreen();
    }
  }, [isReady, services]);

  return (
    isReady && (
      <AppRuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <AppNavigation />
        </QueryClientProvider>
      </AppRuntimeContext>
    )
  );
}

export function App({ platformServices }: { platformServices: PlatformServices }): ReactElement {
  const { colors } = useTheme();
  return (
    <PlatformServicesContext value={platformServices}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <AppContent />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformServicesContext>
  );
}
