import { NotificationPermissionScreen } from './NotificationPermissionScreen';
import { OnboardingCarouselScreen } from './OnboardingCarouselScreen';
import { ScreenTimePermissionScreen } from './ScreenTimePermissionScreen';

export const ONBOARDING_ROUTES = [
  { name: 'Onboarding', component: OnboardingCarouselScreen },
  { name: 'ScreenTimePermission', component: ScreenTimePermissionScreen },
  { name: 'NotificationPermission', component: NotificationPermissionScreen },
];
