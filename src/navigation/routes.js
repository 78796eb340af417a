import { BlockingScreen } from '../features/blocking/BlockingScreen';
import { PeriodEditorScreen } from '../features/blocking/PeriodEditorScreen';
import { StrictModeScreen } from '../features/blocking/StrictModeScreen';
import { UnlockGateScreen } from '../features/blocking/UnlockGateScreen';
import { ChapterSelectionScreen } from '../features/courses/ChapterSelectionScreen';
import { CourseDetailScreen } from '../features/courses/CourseDetailScreen';
import { CourseListScreen } from '../features/courses/CourseListScreen';
import { HiddenItemsScreen } from '../features/courses/HiddenItemsScreen';
import { OmittedPartsScreen } from '../features/courses/OmittedPartsScreen';
import { DeckImportScreen } from '../features/decks/DeckImportScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { MinuteHistoryScreen } from '../features/home/MinuteHistoryScreen';
import { CourseImportScreen } from '../features/import/CourseImportScreen';
import { ItemEditorScreen } from '../features/itemEditor/ItemEditorScreen';
import { NotificationPermissionScreen } from '../features/onboarding/NotificationPermissionScreen';
import { OnboardingCarouselScreen } from '../features/onboarding/OnboardingCarouselScreen';
import { ScreenTimePermissionScreen } from '../features/onboarding/ScreenTimePermissionScreen';
import { PomodoroRunScreen } from '../features/pomodoro/PomodoroRunScreen';
import { AppSettingsScreen } from '../features/settings/AppSettingsScreen';
import { DataDisclosureScreen } from '../features/settings/DataDisclosureScreen';
import { StatisticsScreen } from '../features/stats/StatisticsScreen';
import { StudyScreen } from '../features/study/StudyScreen';

export const ONBOARDING_ROUTES = [
  { name: 'Onboarding', component: OnboardingCarouselScreen },
  { name: 'ScreenTimePermission', component: ScreenTimePermissionScreen },
  { name: 'NotificationPermission', component: NotificationPermissionScreen },
];

export const BOTTOM_TAB_ROUTES = [
  { name: 'Home', component: HomeScreen },
  { name: 'Courses', component: CourseListScreen },
  { name: 'Blocking', component: BlockingScreen },
  { name: 'Pomodoro', component: PomodoroRunScreen },
  { name: 'Stats', component: StatisticsScreen },
];

/** Screens that are pushed over the tabs. */
export const STACK_ROUTES = [
  { name: 'MinuteHistory', component: MinuteHistoryScreen },
  { name: 'Import', component: CourseImportScreen },
  { name: 'DeckImport', component: DeckImportScreen },
  { name: 'CourseDetail', component: CourseDetailScreen },
  { name: 'ChapterSelection', component: ChapterSelectionScreen },
  { name: 'OmittedParts', component: OmittedPartsScreen },
  { name: 'HiddenItems', component: HiddenItemsScreen },
  { name: 'ItemEditor', component: ItemEditorScreen },
  // The iOS back swipe would take over the touch that slides to cancel a recording.
  { name: 'Study', component: StudyScreen, options: { gestureEnabled: false } },
  { name: 'PeriodEditor', component: PeriodEditorScreen },
  { name: 'StrictMode', component: StrictModeScreen },
  { name: 'UnlockGate', component: UnlockGateScreen },
  {
    name: 'PushedPomodoro',
    component: PomodoroRunScreen,
    initialParams: { navigationButton: 'close' },
  },
  { name: 'Settings', component: AppSettingsScreen },
  { name: 'DataDisclosure', component: DataDisclosureScreen },
];
