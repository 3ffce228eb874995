import type { ReactElement, ReactNode } from 'react';

import { ControllerScope } from '../state/ControllerScope';
import { SheetHost } from '../ui/SheetHost';

interface StackScreenLayoutProps {
  params?: { controllerId?: string };
  children: ReactNode;
}

/** Hosts a screen's sheets. A screen with a `controllerId` param stays bound to that controller. */
export function StackScreenLayout({ params, children }: StackScreenLayoutProps): ReactElement {
  const content = <SheetHost>{children}</SheetHost>;
  if (params?.controllerId === undefined) {
    return content;
  }
  return <ControllerScope controllerId={params.controllerId}>{content}</ControllerScope>;
}
