import type { ReactElement } from 'react';

import { ConnectionNotice } from '../../features/controllers/ConnectionNotice';
import { EnergyScreen } from '../../features/energy/EnergyScreen';

export function EnergyTab(): ReactElement {
  return <EnergyScreen notice={<ConnectionNotice />} />;
}
