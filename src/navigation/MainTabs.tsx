import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MainLayout } from './MainLayout';
import { TabBar } from './TabBar';
import { AutomationTab } from './tabs/AutomationTab';
import { ControlTab } from './tabs/ControlTab';
import { DashboardTab } from './tabs/DashboardTab';
import { EnergyTab } from './tabs/EnergyTab';

export const MainTabs = createBottomTabNavigator({
  layout: ({ children }) => <MainLayout>{children}</MainLayout>,
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { Dashboard: DashboardTab, Control: ControlTab, Automation: AutomationTab, Energy: EnergyTab },
});
