import { StatisticsScreen } from './StatisticsScreen';

export const STATS_ROUTES = [{ name: 'Stats', component: StatisticsScreen, isTab: true }];
