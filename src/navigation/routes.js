import { HOME_ROUTES } from '../features/home/routes';
import { COURSE_LIST_ROUTES } from '../features/courses/courseListRoutes';
import { COURSE_DETAIL_ROUTES } from '../features/courses/courseDetailRoutes';
import { IMPORT_ROUTES } from '../features/import/routes';
import { DECK_ROUTES } from '../features/decks/routes';
import { STUDY_ROUTES } from '../features/study/routes';
import { BLOCKING_ROUTES } from '../features/blocking/routes';
import { ONBOARDING_ROUTES } from '../features/onboarding/routes';
import { TIMER_ROUTES } from '../features/timer/routes';
import { STATS_ROUTES } from '../features/stats/routes';
import { SETTINGS_ROUTES } from '../features/settings/routes';

/** @type {{ name: string, component: import('react').ElementType, isTab?: boolean, options?: object }[]} */
const ROUTES = [
  ...HOME_ROUTES,
  ...COURSE_LIST_ROUTES,
  ...BLOCKING_ROUTES,
  ...TIMER_ROUTES,
  ...STATS_ROUTES,
  ...COURSE_DETAIL_ROUTES,
  ...IMPORT_ROUTES,
  ...DECK_ROUTES,
  ...STUDY_ROUTES,
  ...SETTINGS_ROUTES,
];

export const TAB_ROUTES = ROUTES.filter((route) => route.isTab);
export const STACK_ROUTES = ROUTES.filter((route) => !route.isTab);
export { ONBOARDING_ROUTES };
