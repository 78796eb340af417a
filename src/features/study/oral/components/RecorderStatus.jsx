import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { LevelMeter } from './LevelMeter';
import { OralErrorMessage } from './OralErrorMessage';
import {
  MAX_RECORDING_SECONDS,
  SAMPLE_INTERVAL_MS,
} from '../../../../core/study/oral/captureSpeech';
import { formatCountdown } from '../../../../platform/i18n/formatters';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { SPACING } from '../../../../shared/theme/dimensions';

const LIMIT_WARNING_SECONDS = 15;

function ElapsedTime({ store }) {
  const { t } = useTranslation();
  const elapsedSeconds = useStore(store, (state) => state.elapsedSeconds);
  const isNearLimit = elapsedSeconds >= MAX_RECORDING_SECONDS - LIMIT_WARNING_SECONDS;
  const elapsed = formatCountdown(elapsedSeconds);
  const limit = formatCountdown(MAX_RECORDING_SECONDS);
  return (
    <View accessible aria-label={t('oral.elapsed', { elapsed, limit })} style={styles.timeRow}>
      <StyledText variant="figureSmall" color={isNearLimit ? 'streak' : 'onSurface'}>
        {elapsed}
      </StyledText>
      <StyledText variant="bodyStrong" color="onSurfaceVariant">{`/ ${limit}`}</StyledText>
    </View>
  );
}

/**
 * The live input level and the elapsed time, or why the last recording was discarded.
 *
 * @param {Pick<import('./OralStep').OralViewProps, 'store'>} props
 */
export function RecorderStatus({ store }) {
  const errorCode = useStore(store, (state) => state.errorCode);
  const isRecording = useStore(store, (state) => state.phase === 'recording');
  const levelRatios = useSharedValue([...store.getState().levelRatios]);

  // Levels reach the UI thread without a render. They are copied because animations mutate arrays.
  useEffect(
    () =>
      store.subscribe((state) => {
        levelRatios.set(withTiming([...state.levelRatios], { duration: SAMPLE_INTERVAL_MS }));
      }),
    [store, levelRatios],
  );

  if (errorCode) {
    return <OralErrorMessage errorCode={errorCode} />;
  }
  return (
    <View style={styles.container}>
      <LevelMeter levelRatios={levelRatios} color={isRecording ? 'primary' : 'primaryMuted'} />
      <ElapsedTime store={store} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.small },
  timeRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.compact },
});
