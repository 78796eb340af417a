export const TIMER_ROUTES = [];
