import type { ReactElement } from 'react';

import { ConnectionNotice } from '../../features/controllers/ConnectionNotice';
import { DashboardScreen } from '../../features/dashboard/DashboardScreen';
import { InsightsSummary } from '../../features/insights/InsightsSummary';

export function DashboardTab(): ReactElement {
  return <DashboardScreen notice={<ConnectionNotice />} summary={<InsightsSummary />} />;
}
