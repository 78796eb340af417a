import { ActivityIndicator, StyleSheet } from 'react-native';

import { PressableScale } from './PressableScale';
import {
  BUTTON_HEIGHT,
  CARD_PADDING,
  CORNER_RADII,
  GUTTER,
  MIN_TOUCH_TARGET,
  SPACING,
} from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';
import { Icon } from '../labels/Icon';
import { StyledText } from '../labels/StyledText';

const VARIANT_ROLES = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  destructive: { foreground: 'onPrimary', background: 'error' },
  text: { foreground: 'onSurfaceVariant', background: 'transparent' },
  onBrand: { foreground: 'brand', background: 'onBrand' },
};
const DISABLED_ROLES = { foreground: 'onSurfaceVariant', background: 'surfaceContainer' };

/**
 * @param {import('react-native').PressableProps & {
 *   label: string,
 *   icon?: import('../labels/Icon').IconName,
 *   variant?: keyof typeof VARIANT_ROLES,
 *   isCompact?: boolean,
 *   isLoading?: boolean,
 * }} props
 */
export function AppButton({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const palette = useColorPalette();
  const { foreground, background } = disabled ? DISABLED_ROLES : VARIANT_ROLES[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: palette[background] },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <StyledText
        variant={isCompact ? 'labelSmall' : 'label'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </StyledText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.small,
    borderRadius: CORNER_RADII.button,
  },
  compactButton: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: CARD_PADDING,
    borderRadius: CORNER_RADII.input,
  },
  label: { flexShrink: 1 },
});
