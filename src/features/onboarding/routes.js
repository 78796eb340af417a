export const ONBOARDING_ROUTES = [];
