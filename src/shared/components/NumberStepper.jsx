import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useRuntime } from '../hooks/useRuntime';
import { formatDecimal } from '../i18n/formatters';
import { MIN_TOUCH_TARGET } from '../theme/dimensions';
import { IconSquare } from './IconSquare';
import { PressableScale } from './PressableScale';
import { StyledText } from './StyledText';

function StepButton({ icon, label, disabled, onPress }) {
  return (
    <PressableScale aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <IconSquare icon={icon} tone={disabled ? 'neutral' : 'primary'} size={32} isRound />
    </PressableScale>
  );
}

/**
 * Moves `value` to the neighboring multiple of `step`, within `min` and `max`.
 *
 * @param {{
 *   label: string,
 *   value: number,
 *   min: number,
 *   max: number,
 *   step?: number,
 *   onChange: (value: number) => void,
 * }} props `label` names the value for screen readers.
 */
export function NumberStepper({ label, value, min, max, step = 1, onChange }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const previousValue = Math.max(min, (Math.ceil(value / step) - 1) * step);
  const nextValue = Math.min(max, (Math.floor(value / step) + 1) * step);

  function changeValue(newValue) {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(formatDecimal(newValue));
    onChange(newValue);
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <StepButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(previousValue)}
      />
      <StyledText variant="label" isCentered style={styles.value}>
        {formatDecimal(value)}
      </StyledText>
      <StepButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(nextValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginEnd: -6 },
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 32, fontVariant: ['tabular-nums'] },
});
