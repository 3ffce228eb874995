import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

export function resetToDashboard(): NavigationAction {
  return CommonActions.reset({ routes: [{ name: 'Main' }] });
}

/** Pops the Pair screen, and the ManualAddress screen that led to it. */
export function popPairingScreens({ routes }: NavigationState): NavigationAction {
  return StackActions.pop(routes.at(-2)?.name === 'ManualAddress' ? 2 : 1);
}
