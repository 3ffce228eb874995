import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TimeRange } from '../../domain/time';

export function SensorDetailScreen(
  _props: StaticScreenProps<{ controllerId: string; sensorId: string; focusRange?: TimeRange }>,
): ReactNode {
  return null;
}
