import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ControllerAddress } from '../../domain/controller';

export function PairScreen(
  _props: StaticScreenProps<{
    address: ControllerAddress;
    discoveredName?: string;
    savedController?: { id: string; location: 'Home' | 'Away' };
  }>,
): ReactNode {
  return null;
}
