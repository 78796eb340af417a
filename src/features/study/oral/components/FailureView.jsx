import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OralErrorMessage } from './OralErrorMessage';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { SPACING } from '../../../../shared/theme/dimensions';

const SKIP_REASONS_BY_ERROR_CODE = { budgetExhausted: 'budgetExhausted', storageFull: 'declined' };

/** @param {Pick<import('./OralStep').OralViewProps, 'store'>} props */
export function FailureStatus({ store }) {
  return <OralErrorMessage errorCode={useStore(store, (state) => state.errorCode)} />;
}

/** @param {import('./OralStep').OralViewProps} props */
export function FailureControls({ store, actions }) {
  const { t } = useTranslation();
  const { errorCode, isTyped, resendAnswer, resetExercise } = useStore(store);

  const skipItems = () =>
    actions.skipOralItems(SKIP_REASONS_BY_ERROR_CODE[errorCode] ?? 'serverFailed');

  // Every further answer would fail too, for the rest of the day.
  if (errorCode === 'budgetExhausted') {
    return <AppButton label={t('oral.skip')} onPress={skipItems} />;
  }
  return (
    <>
      <AppButton icon="refresh" label={t('oral.resend')} onPress={resendAnswer} />
      <View style={styles.row}>
        <AppButton
          variant="tonal"
          isCompact
          label={t(isTyped ? 'oral.typing.edit' : 'oral.recordAgain')}
          onPress={resetExercise}
          style={styles.secondaryButton}
        />
        <AppButton
          variant="tonal"
          isCompact
          label={t('oral.skip')}
          onPress={skipItems}
          style={styles.secondaryButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  secondaryButton: { flexGrow: 1 },
});
