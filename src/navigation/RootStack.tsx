import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { controllersRoutes } from '../features/controllers/routes';
import { historyRoutes } from '../features/history/routes';
import { insightsRoutes } from '../features/insights/routes';
import { pairingRoutes } from '../features/pairing/routes';
import { WelcomeScreen } from '../features/pairing/WelcomeScreen';
import { profileRoutes } from '../features/profiles/routes';
import { ruleRoutes } from '../features/rules/routes';
import { settingsRoutes } from '../features/settings/routes';
import { useActiveControllerId } from '../state/AppRuntimeContext';
import { MainTabs } from './MainTabs';
import { StackScreenLayout } from './StackScreenLayout';

function useIsPaired(): boolean {
  return useActiveControllerId() !== null;
}

function useIsUnpaired(): boolean {
  return !useIsPaired();
}

// Pairing the first controller, or removing the last, replaces the whole stack with the other group's first screen.
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ route, children }) => (
    <StackScreenLayout params={route.params}>{children}</StackScreenLayout>
  ),
  groups: {
    Unpaired: { if: useIsUnpaired, screens: { Welcome: WelcomeScreen, ...pairingRoutes } },
    Paired: {
      if: useIsPaired,
      screens: {
        Main: MainTabs,
        ...historyRoutes,
        ...insightsRoutes,
        ...profileRoutes,
        ...ruleRoutes,
        ...settingsRoutes,
        ...controllersRoutes,
        ...pairingRoutes,
      },
    },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation` in every feature, without an import from this layer.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
