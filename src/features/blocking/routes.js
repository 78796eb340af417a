import { BlockingScreen } from './BlockingScreen';
import { UnlockGateScreen } from './UnlockGateScreen';

export const BLOCKING_ROUTES = [
  { name: 'Blocking', component: BlockingScreen, isTab: true },
  { name: 'UnlockGate', component: UnlockGateScreen },
];
