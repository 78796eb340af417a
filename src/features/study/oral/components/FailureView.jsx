import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProblemMessage } from './ProblemMessage';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { useTapGuard } from '../../components/TapGuard';

/** @param {Pick<import('./OralStep').OralViewProps, 'store'>} props */
export function FailureStatus({ store }) {
  return <ProblemMessage problem={useStore(store, (state) => state.problem)} />;
}

/** @param {import('./OralStep').OralViewProps} props */
export function FailureControls({ store, actions }) {
  const { t } = useTranslation();
  const guardTap = useTapGuard();
  const { problem, resendRecording, resetExercise } = useStore(store);

  function startResend() {
    // The promise is not returned, because the tap guard would block Cancel until it settles.
    resendRecording();
  }

  function skipItem() {
    return problem === 'offline' ? actions.skipOralItems('offline') : actions.showNextItem();
  }

  // Every further recording would fail too, for the rest of the day.
  if (problem === 'budgetExhausted') {
    return (
      <AppButton
        label={t('oral.skip')}
        onPress={guardTap(() => actions.skipOralItems('declined'))}
      />
    );
  }
  return (
    <>
      <AppButton icon="refresh" label={t('oral.resend')} onPress={guardTap(startResend)} />
      <View style={styles.row}>
        <AppButton
          variant="tonal"
          isCompact
          label={t('oral.recordAgain')}
          onPress={guardTap(resetExercise)}
          style={styles.secondaryButton}
        />
        <AppButton
          variant="tonal"
          isCompact
          label={t('oral.skip')}
          onPress={guardTap(skipItem)}
          style={styles.secondaryButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  secondaryButton: { flexGrow: 1 },
});
