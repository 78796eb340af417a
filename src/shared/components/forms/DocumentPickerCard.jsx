import { ActivityIndicator, View } from 'react-native';

import { CARD_PADDING, CORNER_RADII, SPACING } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { PressableScale } from '../buttons/PressableScale';
import { Icon } from '../labels/Icon';
import { StyledText } from '../labels/StyledText';

/**
 * The dashed button that opens a system picker.
 *
 * @param {import('react-native').PressableProps & {
 *   icon: import('../labels/Icon').IconName,
 *   title: string,
 *   titleVariant?: import('../../theme/textVariants').TextVariant,
 *   subtitle?: string,
 *   isLoading?: boolean,
 * }} props
 */
export function DocumentPickerCard({
  icon,
  title,
  titleVariant = 'label',
  subtitle,
  isLoading = false,
  children,
  style,
  ...pressableProps
}) {
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  return (
    <PressableScale
      aria-label={title}
      aria-busy={isLoading}
      accessibilityHint={subtitle}
      style={[styles.card, style]}
      {...pressableProps}
    >
      <View style={styles.iconCircle}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={palette.onPrimaryContainer} />
        ) : (
          <Icon name={icon} size={26} color="onPrimaryContainer" />
        )}
      </View>
      <StyledText variant={titleVariant} color="onPrimaryContainer" isCentered>
        {title}
      </StyledText>
      {subtitle ? (
        <StyledText variant="caption" color="onSurfaceVariant" isCentered>
          {subtitle}
        </StyledText>
      ) : null}
      {children}
    </PressableScale>
  );
}

const defineStyles = (palette) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.section,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.tiny,
    borderRadius: CORNER_RADII.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
});
