import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function InsightsScreen(_props: StaticScreenProps<{ controllerId: string }>): ReactNode {
  return null;
}
