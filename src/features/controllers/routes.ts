import { ControllersScreen } from './ControllersScreen';

export const controllersRoutes = { Controllers: ControllersScreen };
