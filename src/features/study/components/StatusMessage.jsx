import { StyleSheet } from 'react-native';

import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { TONE_ROLES } from '../../../shared/theme/colorPalettes';
import { SPACING } from '../../../shared/theme/dimensions';

/**
 * A message centered in the space that other content leaves.
 *
 * @param {{
 *   icon?: import('../../../shared/components/labels/Icon').IconName,
 *   tone?: import('../../../shared/theme/colorPalettes').Tone,
 *   title: string,
 *   message: string,
 *   canShrink?: boolean,
 *   children?: import('react').ReactNode,
 * }} props `children` precede the title. With `canShrink`, a short window gets smaller text, and
 *   a title in the color of the tone instead of the icon.
 */
export function StatusMessage({
  icon,
  tone = 'primary',
  title,
  message,
  canShrink = true,
  children,
}) {
  const isCompact = useIsShortWindow() && canShrink;
  return (
    <SlideInView distance={0} style={styles.container}>
      {icon && !isCompact && <IconSquare icon={icon} tone={tone} size={84} isRound />}
      {children}
      <StyledText
        role="heading"
        variant={isCompact ? 'label' : 'heading'}
        color={isCompact ? TONE_ROLES[tone].foreground : 'onSurface'}
        isCentered
        style={styles.title}
      >
        {title}
      </StyledText>
      <StyledText
        variant={isCompact ? 'caption' : 'body'}
        color="onSurfaceVariant"
        isCentered
        style={!isCompact && styles.message}
      >
        {message}
      </StyledText>
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny },
  title: { marginTop: SPACING.small },
  message: { maxWidth: 280 },
});
