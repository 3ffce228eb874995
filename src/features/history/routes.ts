import { SensorDetailScreen } from './SensorDetailScreen';

export const historyRoutes = { SensorDetail: SensorDetailScreen };
