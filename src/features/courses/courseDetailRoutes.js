export const COURSE_DETAIL_ROUTES = [];
