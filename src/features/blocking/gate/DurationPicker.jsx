import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDecimal } from '../../../platform/i18n/formatters';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { CARD_PADDING, CORNER_RADII, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const TEXT_COLORS = {
  available: 'onSurface',
  selected: 'onPrimary',
  disabled: 'onSurfaceVariant',
};

function DurationOption({ minutes, missingMinutes, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const isDisabled = missingMinutes > 0;
  const enabledState = isSelected ? 'selected' : 'available';
  const state = isDisabled ? 'disabled' : enabledState;
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={
        isDisabled
          ? t('blocking.gate.unaffordableLabel', { minutes, count: missingMinutes })
          : t('common.minutes', { count: minutes })
      }
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, styles[state]]}
    >
      <StyledText variant="title" color={TEXT_COLORS[state]} isCentered>
        {formatDecimal(minutes)}
      </StyledText>
      <StyledText variant="pill" color={TEXT_COLORS[state]} isCentered>
        {isDisabled
          ? t('blocking.gate.shortfall', { count: missingMinutes })
          : t('common.minuteUnit')}
      </StyledText>
    </PressableScale>
  );
}

/**
 * Lists `durations`, and disables those that `balanceMinutes` does not cover.
 *
 * @param {{
 *   durations: number[],
 *   balanceMinutes: number,
 *   selectedMinutes: number,
 *   onChange: (minutes: number) => void,
 * }} props
 */
export function DurationPicker({ durations, balanceMinutes, selectedMinutes, onChange }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const styles = useStyleSheet(defineStyles);

  function selectDuration(minutes) {
    haptics.playSelection();
    onChange(minutes);
  }

  return (
    <View role="radiogroup" aria-label={t('blocking.gate.question')} style={styles.group}>
      {durations.map((minutes) => (
        <DurationOption
          key={minutes}
          minutes={minutes}
          missingMinutes={minutes - balanceMinutes}
          isSelected={minutes === selectedMinutes}
          onPress={() => selectDuration(minutes)}
        />
      ))}
    </View>
  );
}

const defineStyles = (palette) => ({
  group: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.small },
  option: {
    flex: 1,
    paddingHorizontal: SPACING.compact,
    paddingVertical: CARD_PADDING,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1,
  },
  available: { borderColor: palette.outline, backgroundColor: palette.surface },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  disabled: { borderColor: palette.outline, borderStyle: 'dashed' },
});
