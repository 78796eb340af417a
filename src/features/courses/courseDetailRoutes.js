import { CourseDetailScreen } from './CourseDetailScreen';
import { ItemEditorScreen } from './ItemEditorScreen';

export const COURSE_DETAIL_ROUTES = [
  { name: 'CourseDetail', component: CourseDetailScreen },
  { name: 'ItemEditor', component: ItemEditorScreen },
];
