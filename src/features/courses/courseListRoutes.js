import { CourseListScreen } from './CourseListScreen';

export const COURSE_LIST_ROUTES = [{ name: 'Courses', component: CourseListScreen, isTab: true }];
