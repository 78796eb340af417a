import { StyleSheet, View } from 'react-native';

import { PressableScale } from './PressableScale';
import { MIN_TOUCH_TARGET } from '../../theme/dimensions';
import { IconSquare } from '../labels/IconSquare';

/**
 * A small round button, for repeated taps, that moves a value by one step.
 *
 * @param {{
 *   icon: import('../labels/Icon').IconName,
 *   label: string,
 *   disabled: boolean,
 *   onPress: () => void,
 * }} props `label` is for screen readers.
 */
export function StepButton({ icon, label, disabled, onPress }) {
  return (
    <PressableScale
      isRepeatable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={disabled && styles.disabledIcon}>
        <IconSquare icon={icon} size={32} isRound />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabledIcon: { opacity: 0.4 },
});
