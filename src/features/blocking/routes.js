export const BLOCKING_ROUTES = [];
