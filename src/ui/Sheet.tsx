import { useId, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useSetSheet } from './SheetHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isOpen?: boolean;
}

function SheetPortal({ children }: { children: ReactElement }): null {
  const id = useId();
  const setSheet = useSetSheet();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setSheet(id, null);
  }, [id, setSheet]);
  useLayoutEffect(() => setSheet(id, children), [id, setSheet, children]);
  return null;
}

/**
 * Renders in the nearest `SheetHost`, so `children` read only the contexts that are above that host.
 * They receive new props one commit late, so a text field's state must be held inside `children`.
 */
export function Sheet({ isOpen = true, ...panelProps }: SheetProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  return (
    <SheetPortal>
      <SheetPanel {...panelProps} />
    </SheetPortal>
  );
}
