import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { formatDecimal } from '../../../platform/i18n/formatters';
import { useRuntime } from '../../hooks/useRuntime';
import { CORNER_RADII, MIN_TOUCH_TARGET, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { PressableScale } from '../buttons/PressableScale';
import { StepButton } from '../buttons/StepButton';
import { StyledText } from '../labels/StyledText';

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
 *   onValuePress?: () => void,
 * }} props `label` names the value for screen readers. `onValuePress` makes the value a button.
 */
export function NumberStepper({ label, value, min, max, step = 1, onChange, onValuePress }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { haptics } = useRuntime();
  const previousValue = Math.max(min, (Math.ceil(value / step) - 1) * step);
  const nextValue = Math.min(max, (Math.floor(value / step) + 1) * step);

  function changeValue(newValue) {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(formatDecimal(newValue));
    onChange(newValue);
  }

  const valueText = (
    <StyledText variant="label" isCentered style={styles.value}>
      {formatDecimal(value)}
    </StyledText>
  );

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <StepButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(previousValue)}
      />
      {onValuePress ? (
        <PressableScale
          aria-label={`${label}, ${formatDecimal(value)}`}
          onPress={onValuePress}
          style={styles.button}
        >
          <View style={styles.valueField}>{valueText}</View>
        </PressableScale>
      ) : (
        valueText
      )}
      <StepButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(nextValue)}
      />
    </View>
  );
}

const defineStyles = (palette) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.compact },
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 32, fontVariant: ['tabular-nums'] },
  valueField: {
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: CORNER_RADII.small,
    borderWidth: 1,
    borderColor: palette.inputOutline,
  },
});
