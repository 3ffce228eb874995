import type { ReactElement } from 'react';

import { ConnectionNotice } from '../../features/controllers/ConnectionNotice';
import { ControlScreen } from '../../features/control/ControlScreen';

export function ControlTab(): ReactElement {
  return <ControlScreen notice={<ConnectionNotice />} />;
}
