import type { ReactNode } from 'react';

export function DashboardScreen(_props: { notice: ReactNode; summary: ReactNode }): ReactNode {
  return null;
}
