import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { PressableScale } from '../shared/components/buttons/PressableScale';
import { Icon } from '../shared/components/labels/Icon';
import { StyledText } from '../shared/components/labels/StyledText';
import { SPACING } from '../shared/theme/dimensions';
import { useStyleSheet } from '../shared/theme/useStyleSheet';

// VoiceOver calls the children of a `tabbar` tabs; iOS has no trait for `tablist` or `tab`.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const TAB_ICONS = {
  Home: 'home',
  Courses: 'library',
  Blocking: 'lock-closed',
  Pomodoro: 'timer',
  Stats: 'stats-chart',
};

/** Memoized, because the navigator renders its bar twice for each change of tab. */
const TabButton = memo(function Button({ name, isSelected, navigation }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const label = t(`common.tabs.${name}`);
  return (
    <PressableScale
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <StyledText variant="tab" color={color} numberOfLines={1}>
        {label}
      </StyledText>
    </PressableScale>
  );
});

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <View accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, routeIndex) => (
        <TabButton
          key={key}
          name={name}
          isSelected={routeIndex === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const defineStyles = (palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.outline,
    backgroundColor: palette.surface,
  },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.tiny,
  },
});
