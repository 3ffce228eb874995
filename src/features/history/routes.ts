import { SensorDetailScreen } from './SensorDetailScreen';

export const historyRoutes = {
  // Since iOS 26 a swipe anywhere goes back, which would take over scrubbing.
  SensorDetail: { screen: SensorDetailScreen, options: { fullScreenGestureEnabled: false } },
};
