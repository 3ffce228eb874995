import { ControllerDetailScreen } from './ControllerDetailScreen';
import { ControllersScreen } from './ControllersScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

export const controllersRoutes = {
  Controllers: ControllersScreen,
  ControllerDetail: ControllerDetailScreen,
  TimeZone: TimeZoneScreen,
};
