import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { LevelMeter } from './LevelMeter';
import { LEVEL_HISTORY_LENGTH } from '../../../../core/study/oral/createOralStore';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { StatusMessage } from '../../components/StatusMessage';

const WAVE_PERIOD_MS = 1400;
const PHASE_OFFSETS = Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => index * 0.6);

/**
 * Runs a sine wave through the level meter while the server works.
 *
 * @param {Pick<import('./OralStep').OralViewProps, 'store'>} props
 */
export function EvaluatingStatus({ store }) {
  const { t } = useTranslation();
  const title = t(
    store.getState().isTyped ? 'oral.evaluating.typedTitle' : 'oral.evaluating.title',
  );
  const isWaiting = useStore(
    useRuntime().requestScheduler.waitReasonStore,
    (state) => 'oral' in state,
  );
  const phase = useSharedValue(0);
  const levelRatios = useDerivedValue(() =>
    PHASE_OFFSETS.map((offset) => 0.5 + 0.4 * Math.cos(phase.get() - offset)),
  );

  useAnnouncement(title);
  useEffect(() => {
    const period = withTiming(2 * Math.PI, { duration: WAVE_PERIOD_MS, easing: Easing.linear });
    phase.set(withRepeat(period, -1));
  }, [phase]);

  return (
    <StatusMessage
      title={title}
      message={t(isWaiting ? 'oral.evaluating.waiting' : 'oral.evaluating.message')}
    >
      <LevelMeter levelRatios={levelRatios} color="primary" />
    </StatusMessage>
  );
}

/** @param {import('./OralStep').OralViewProps} props */
export function EvaluatingControls({ store }) {
  const { t } = useTranslation();
  return (
    <AppButton variant="text" label={t('common.cancel')} onPress={store.getState().resetExercise} />
  );
}
