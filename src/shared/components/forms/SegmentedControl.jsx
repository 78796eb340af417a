import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { CORNER_RADII, GAP, MIN_TOUCH_TARGET, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { PressableScale } from '../buttons/PressableScale';
import { Icon } from '../labels/Icon';
import { StyledText } from '../labels/StyledText';

/**
 * @template Value
 * @param {{
 *   label: string,
 *   options: { value: Value, label: string, icon?: import('../labels/Icon').IconName }[],
 *   value: Value,
 *   onChange: (value: Value) => void,
 *   style?: import('react-native').ViewStyle,
 * }} props `label` names the group for screen readers.
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyleSheet(defineStyles);
  const { haptics } = useRuntime();

  function handleSegmentPress(option) {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            isRepeatable
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => handleSegmentPress(option)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <StyledText variant="labelSmall" color={color} isCentered>
              {option.label}
            </StyledText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const defineStyles = (palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.hairline,
    borderRadius: CORNER_RADII.button,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surfaceContainer,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.compact,
    paddingHorizontal: GAP,
    borderRadius: CORNER_RADII.input,
  },
  selectedSegment: {
    backgroundColor: palette.surface,
    boxShadow: `0 0 0 1px ${palette.outline}, 0 2px 4px ${palette.shadow}`,
  },
});
