export const UNLOCK_GATE_URL = 'unlatch://unlock';
export const TIMER_URL = 'unlatch://timer';
