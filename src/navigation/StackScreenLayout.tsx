import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useAppRuntime } from '../state/AppRuntimeContext';
import { ControllerScope } from '../state/ControllerScope';
import { findController } from '../state/controllersStore';
import { SheetHost } from '../ui/SheetHost';

/** Pops the screen in the same commit that empties its scope. The last removal replaces the whole stack. */
function usePopOnRemoval(controllerId: string | undefined): void {
  const navigation = useNavigation();
  const { controllersStore } = useAppRuntime();
  useEffect(() => {
    if (controllerId === undefined) {
      return undefined;
    }
    return controllersStore.subscribe((state) => {
      if (!findController(state, controllerId) && state.controllers.length > 0) {
        // With a target, the action pops this screen even when another one is above it.
        navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
      }
    });
  }, [controllerId, controllersStore, navigation]);
}

interface StackScreenLayoutProps {
  params?: { controllerId?: string };
  children: ReactNode;
}

/** Hosts a screen's sheets. A screen with a `controllerId` param stays bound to that controller. */
export function StackScreenLayout({ params, children }: StackScreenLayoutProps): ReactElement {
  const controllerId = params?.controllerId;
  usePopOnRemoval(controllerId);
  const content = <SheetHost>{children}</SheetHost>;
  if (controllerId === undefined) {
    return content;
  }
  return <ControllerScope controllerId={controllerId}>{content}</ControllerScope>;
}
