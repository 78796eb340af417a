import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createScreenStackNavigator } from './createScreenStackNavigator';
import { ONBOARDING_ROUTES, STACK_ROUTES, BOTTOM_TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';
import { useDeepLinks } from './useDeepLinks';
import { useIncomingShares } from './useIncomingShares';
import { useLayoutDirection } from '../shared/hooks/useLayoutDirection';
import { useOverlays } from '../shared/hooks/useOverlays';
import { useRuntime } from '../shared/hooks/useRuntime';
import { useColorPalette } from '../shared/theme/useColorPalette';

const Stack = createScreenStackNavigator();
const Tab = createBottomTabNavigator();

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {BOTTOM_TAB_ROUTES.map((route) => (
        <Tab.Screen key={route.name} {...route} />
      ))}
    </Tab.Navigator>
  );
}

/** Shows onboarding until it is completed, then the tabs and the screens pushed over them. */
export function RootNavigator() {
  const { background } = useColorPalette();
  const { dismissScreenOverlays } = useOverlays();
  const { settingsStore } = useRuntime();
  const hasCompletedOnboarding = useStore(settingsStore, (state) => state.hasCompletedOnboarding);
  const navigationRef = useNavigationContainerRef();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useDeepLinks(navigationRef);
  useIncomingShares(navigationRef, hasCompletedOnboarding);

  const routes = hasCompletedOnboarding
    ? [{ name: 'Tabs', component: TabNavigator }, ...STACK_ROUTES]
    : ONBOARDING_ROUTES;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={useLayoutDirection()}
      documentTitle={{ enabled: false }}
      onStateChange={dismissScreenOverlays}
    >
      <Stack.Navigator>
        {routes.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
