import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function SettingsScreen(_props: StaticScreenProps<undefined>): ReactNode {
  return null;
}
