import { InsightsScreen } from './InsightsScreen';

export const insightsRoutes = { Insights: InsightsScreen };
