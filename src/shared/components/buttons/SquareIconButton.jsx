import { PressableScale } from './PressableScale';
import { CORNER_RADII, MIN_TOUCH_TARGET } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { Icon } from '../labels/Icon';

/**
 * @param {import('react-native').PressableProps & {
 *   icon: import('../labels/Icon').IconName,
 *   label: string,
 *   isDestructive?: boolean,
 * }} props `label` is for screen readers.
 */
export function SquareIconButton({ icon, label, isDestructive = false, style, ...pressableProps }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, isDestructive && styles.destructiveButton, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={isDestructive ? 'error' : 'onSurface'} />
    </PressableScale>
  );
}

const defineStyles = (palette) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.input,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  destructiveButton: {
    borderColor: palette.errorContainer,
    backgroundColor: palette.errorContainer,
  },
});
