import type { ReactNode } from 'react';

export function EnergyScreen(_props: { notice: ReactNode }): ReactNode {
  return null;
}
