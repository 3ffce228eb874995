import type { ReactNode } from 'react';

export function ProfileList(_props: { notice: ReactNode }): ReactNode {
  return null;
}
