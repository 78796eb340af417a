import { StudyScreen } from './StudyScreen';

export const STUDY_ROUTES = [
  // The iOS back swipe would take over the touch that slides to cancel a recording.
  { name: 'Study', component: StudyScreen, options: { gestureEnabled: false } },
];
