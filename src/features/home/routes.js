import { HomeScreen } from './HomeScreen';
import { MinuteHistoryScreen } from './MinuteHistoryScreen';

export const HOME_ROUTES = [
  { name: 'Home', component: HomeScreen, isTab: true },
  { name: 'MinuteHistory', component: MinuteHistoryScreen },
];
