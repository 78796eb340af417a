export const STATS_ROUTES = [];
