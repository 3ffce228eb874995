import type { ReactNode } from 'react';

export function RuleList(_props: { notice: ReactNode }): ReactNode {
  return null;
}
