import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function ManualAddressScreen(
  _props: StaticScreenProps<{ savedController?: { id: string; location: 'Home' | 'Away' } } | undefined>,
): ReactNode {
  return null;
}
