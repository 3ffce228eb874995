import type { ReactNode } from 'react';

export function ControlScreen(_props: { notice: ReactNode }): ReactNode {
  return null;
}
