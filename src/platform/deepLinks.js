export const UNLOCK_GATE_URL = 'unlatch://unlock';
export const POMODORO_URL = 'unlatch://timer';
