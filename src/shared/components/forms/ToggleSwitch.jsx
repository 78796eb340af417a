import { Switch } from 'react-native';

import { useColorPalette } from '../../theme/useColorPalette';
import { useRegisterTap } from '../buttons/DoubleTapGuard';

/**
 * The platform's switch in the app's colors.
 *
 * @param {import('react-native').SwitchProps & { label: string }} props `label` is for screen readers.
 */
export function ToggleSwitch({ label, ...switchProps }) {
  const palette = useColorPalette();
  const registerTap = useRegisterTap();
  return (
    <Switch
      accessibilityLabel={label}
      trackColor={{ true: palette.primary, false: palette.inputOutline }}
      thumbColor={palette.onBrand}
      activeThumbColor={palette.onBrand}
      onStartShouldSetResponder={() => true}
      onResponderRelease={registerTap}
      {...switchProps}
    />
  );
}
