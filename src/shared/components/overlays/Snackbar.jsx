import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CORNER_RADII, GAP, GUTTER, HEADER_HEIGHT, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { IconSquare } from '../labels/IconSquare';
import { StyledText } from '../labels/StyledText';
import { SlideInView } from '../layout/SlideInView';

const TONE_OPTIONS = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  neutral: { icon: 'information-circle', durationMs: 5000 },
  error: { icon: 'alert-circle', durationMs: 7000 },
};

/**
 * A transient message. It sits under the header, clear of its buttons, the keyboard and the main
 * action, and lets touches through.
 *
 * @param {{ message: string, tone?: keyof typeof TONE_OPTIONS, onTimeout: () => void }} props
 */
export function Snackbar({ message, tone = 'success', onTimeout }) {
  const styles = useStyleSheet(defineStyles);
  const insets = useSafeAreaInsets();
  const { icon, durationMs } = TONE_OPTIONS[tone];
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timeoutId);
  }, [onTimeout, durationMs]);

  return (
    <SlideInView
      role="alert"
      distance={-GAP}
      style={[styles.snackbar, { top: insets.top + HEADER_HEIGHT + SPACING.large }]}
    >
      <IconSquare icon={icon} tone={tone} size={36} isRound />
      <StyledText variant="bodyStrong" color="surface" style={styles.message}>
        {message}
      </StyledText>
    </SlideInView>
  );
}

const defineStyles = (palette) => ({
  snackbar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    borderRadius: CORNER_RADII.card,
    backgroundColor: palette.onSurface,
    boxShadow: `0 8px 24px ${palette.brandShadow}`,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
