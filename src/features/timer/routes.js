import { PomodoroTimerScreen } from './PomodoroTimerScreen';

export const TIMER_ROUTES = [{ name: 'Timer', component: PomodoroTimerScreen, isTab: true }];
