export const COURSE_LIST_ROUTES = [];
