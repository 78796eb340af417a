import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useLocale,
  useNavigationBuilder,
  usePreventRemoveContext,
} from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import { useStyleSheet } from '../shared/theme/useStyleSheet';

function StackView({ state, navigation, descriptors }) {
  const styles = useStyleSheet(defineStyles);
  const { direction } = useLocale();
  const { preventedRoutes } = usePreventRemoveContext();

  function popRoutes(route, routeCount) {
    navigation.dispatch({ ...StackActions.pop(routeCount), source: route.key, target: state.key });
  }

  return (
    <ScreenStack style={styles.content}>
      {state.routes.map((route, routeIndex) => (
        <ScreenStackItem
          key={route.key}
          screenId={route.key}
          aria-hidden={routeIndex !== state.index}
          headerConfig={{ hidden: true, direction }}
          gestureEnabled={descriptors[route.key].options.gestureEnabled}
          // Android's back button goes through the router, where a screen can prevent it.
          nativeBackButtonDismissalEnabled={false}
          // iOS cancels a prevented swipe natively; the pop then runs the screen's handler.
          preventNativeDismiss={preventedRoutes[route.key]?.preventRemove}
          onNativeDismissCancelled={(event) => popRoutes(route, event.nativeEvent.dismissCount)}
          onDismissed={(event) => popRoutes(route, event.nativeEvent.dismissCount)}
          style={StyleSheet.absoluteFill}
          contentStyle={styles.content}
        >
          {descriptors[route.key].render()}
        </ScreenStackItem>
      ))}
    </ScreenStack>
  );
}

function ScreenStackNavigator(navigatorProps) {
  const { NavigationContent, ...viewProps } = useNavigationBuilder(StackRouter, navigatorProps);
  return (
    <NavigationContent>
      <StackView {...viewProps} />
    </NavigationContent>
  );
}

/** Creates a headerless native stack. Its one screen option is `gestureEnabled`. */
export const createScreenStackNavigator = createNavigatorFactory(ScreenStackNavigator);

const defineStyles = (palette) => ({
  content: { flex: 1, backgroundColor: palette.background },
});
