import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackHandler } from '../../hooks/useAndroidBackHandler';
import { CORNER_RADII, GUTTER } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { GuardedPressable } from '../buttons/GuardedPressable';
import { SlideInView } from '../layout/SlideInView';

/**
 * The scrim and the bottom sheet around the open modal.
 *
 * @param {{ onDismiss: () => void, children: import('react').ReactNode }} props
 */
export function ModalContainer({ onDismiss, children }) {
  const styles = useStyleSheet(defineStyles);
  const insets = useSafeAreaInsets();
  useAndroidBackHandler(onDismiss);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onDismiss} style={styles.overlay}>
      <SlideInView distance={0} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.column}
      >
        <GuardedPressable
          accessible={false}
          focusable={false}
          onPress={onDismiss}
          style={[styles.column, { minHeight: insets.top + GUTTER }]}
        />
        <SlideInView distance={48} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          {children}
        </SlideInView>
      </KeyboardAvoidingView>
    </View>
  );
}

const defineStyles = (palette) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  column: { flex: 1 },
  sheet: {
    flexShrink: 1,
    paddingTop: GUTTER,
    borderTopLeftRadius: CORNER_RADII.sheet,
    borderTopRightRadius: CORNER_RADII.sheet,
    backgroundColor: palette.surface,
  },
});
