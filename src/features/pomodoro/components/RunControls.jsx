import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CORNER_RADII, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const CONTROL_WIDTH = 98;
const CONTROL_ICONS = {
  start: 'play',
  pause: 'pause',
  resume: 'play',
  skip: 'play-skip-forward',
  stop: 'stop',
};

function RunControl({ controlName, isPrimary = false, onPress }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { fontScale } = useWindowDimensions();
  const maxWidth = CONTROL_WIDTH * Math.max(1, fontScale);
  const label = t(`pomodoro.controls.${controlName}`);
  return (
    <PressableScale aria-label={label} onPress={onPress} style={[styles.control, { maxWidth }]}>
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
        <Icon
          name={CONTROL_ICONS[controlName]}
          size={isPrimary ? 34 : 22}
          color={isPrimary ? 'onPrimary' : 'onSurface'}
        />
      </View>
      <StyledText variant="caption" color="onSurfaceVariant" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </StyledText>
    </PressableScale>
  );
}

/**
 * @param {{
 *   primaryControlName: 'start' | 'pause' | 'resume',
 *   onPrimaryPress: () => void,
 *   onStop: () => void,
 *   onSkip: () => void,
 * }} props
 */
export function RunControls({ primaryControlName, onPrimaryPress, onStop, onSkip }) {
  const styles = useStyleSheet(defineStyles);
  const isRunActive = primaryControlName !== 'start';
  return (
    <View style={styles.row}>
      {isRunActive && <RunControl controlName="stop" onPress={onStop} />}
      <RunControl controlName={primaryControlName} isPrimary onPress={onPrimaryPress} />
      {isRunActive && <RunControl controlName="skip" onPress={onSkip} />}
    </View>
  );
}

const defineStyles = (palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  control: { flex: 1, alignItems: 'center', gap: SPACING.compact },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  primaryCircle: {
    width: 72,
    height: 72,
    borderWidth: 0,
    backgroundColor: palette.primary,
    boxShadow: `0 6px 16px ${palette.brandShadow}`,
  },
});
