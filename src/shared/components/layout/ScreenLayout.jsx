import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, HEADER_HEIGHT, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';

/** Space kept between the caret and the footer, enough for a field's error message. */
const CARET_MARGIN = 48;

/** The spacing of scrolling content, for the `contentContainerStyle` of a screen's own list. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: GAP,
  paddingHorizontal: GUTTER,
  paddingTop: SPACING.tiny,
  paddingBottom: GUTTER,
};

/**
 * The frame of every screen: a fixed header, scrolling content, and a footer for the main action
 * that stays above the keyboard, all inside the safe area.
 *
 * @param {{
 *   header?: import('react').ReactNode,
 *   footer?: import('react').ReactNode,
 *   isScrollable?: boolean,
 *   scrollRef?: import('react').Ref<import('react-native').ScrollView>,
 *   children: import('react').ReactNode,
 * }} props Pass `isScrollable={false}` when `children` is a list that scrolls by itself.
 */
export function ScreenLayout({ header, footer, isScrollable = true, scrollRef, children }) {
  const styles = useStyleSheet(defineStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + CARET_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          style={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const defineStyles = (palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    minHeight: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.compact,
  },
  content: { flex: 1 },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.small,
    paddingBottom: GAP,
    backgroundColor: palette.background,
  },
});
