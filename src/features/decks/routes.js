export const DECK_ROUTES = [];
