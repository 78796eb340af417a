import { CourseImportScreen } from './CourseImportScreen';

export const IMPORT_ROUTES = [{ name: 'Import', component: CourseImportScreen }];
