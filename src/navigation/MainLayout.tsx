import type { ReactElement, ReactNode } from 'react';

import { ControllerHeader } from '../features/controllers/ControllerHeader';
import { useActiveControllerId } from '../state/AppRuntimeContext';
import { ControllerScope } from '../state/ControllerScope';
import { useProfileObserver } from '../state/useProfileObserver';
import { SheetHost } from '../ui/SheetHost';

function ActiveControllerFrame({ children }: { children: ReactNode }): ReactElement {
  useProfileObserver();
  return (
    <SheetHost>
      <ControllerHeader />
      {children}
    </SheetHost>
  );
}

/** Binds the tabs to the active controller, which is polled for as long as they are mounted. */
export function MainLayout({ children }: { children: ReactNode }): ReactNode {
  const activeControllerId = useActiveControllerId();
  return (
    activeControllerId !== null && (
      <ControllerScope controllerId={activeControllerId}>
        <ActiveControllerFrame>{children}</ActiveControllerFrame>
      </ControllerScope>
    )
  );
}
