import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '../../../shared/components/labels/StyledText';
import { CORNER_RADII, GAP, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

/**
 * One segment per cycle, filled up to the current one.
 *
 * @param {{
 *   run: import('../../../core/pomodoro/runTransitions').PomodoroRun | null,
 *   preferences: import('../../../core/pomodoro/runPreferences').RunPreferences,
 * }} props
 */
export function CycleProgress({ run, preferences }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const { cycleCount, breakMinutes } = run ?? preferences;
  const startedCycleCount = run?.cycleNumber ?? 0;
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: cycleCount }, (_, cycleIndex) => (
          <View
            key={cycleIndex}
            style={[
              styles.segment,
              {
                backgroundColor: cycleIndex < startedCycleCount ? palette.primary : palette.outline,
              },
            ]}
          />
        ))}
      </View>
      <StyledText variant="caption" color="onSurfaceVariant" isCentered>
        {run
          ? t('pomodoro.cycle', { cycleNumber: run.cycleNumber, cycleCount })
          : t('pomodoro.plan', { count: cycleCount, breakMinutes })}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP },
  segments: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: GAP,
  },
  segment: { flex: 1, maxWidth: 34, height: 6, borderRadius: CORNER_RADII.pill },
});
