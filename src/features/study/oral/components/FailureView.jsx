import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OralErrorMessage } from './OralErrorMessage';
import { AppButton } from '../../../../shared/components/buttons/AppButton';

/** @param {Pick<import('./OralStep').OralViewProps, 'store'>} props */
export function FailureStatus({ store }) {
  return <OralErrorMessage errorCode={useStore(store, (state) => state.errorCode)} />;
}

/** @param {import('./OralStep').OralViewProps} props */
export function FailureControls({ store, actions }) {
  const { t } = useTranslation();
  const { errorCode, resendRecording, resetExercise } = useStore(store);

  function skipItem() {
    return errorCode === 'offline' ? actions.skipOralItems('offline') : actions.showNextItem();
  }

  // Every further recording would fail too, for the rest of the day.
  if (errorCode === 'budgetExhausted') {
    return <AppButton label={t('oral.skip')} onPress={() => actions.skipOralItems('declined')} />;
  }
  return (
    <>
      <AppButton icon="refresh" label={t('oral.resend')} onPress={resendRecording} />
      <View style={styles.row}>
        <AppButton
          variant="tonal"
          isCompact
          label={t('oral.recordAgain')}
          onPress={resetExercise}
          style={styles.secondaryButton}
        />
        <AppButton
          variant="tonal"
          isCompact
          label={t('oral.skip')}
          onPress={skipItem}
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
