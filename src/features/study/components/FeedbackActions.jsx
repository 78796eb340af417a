import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { BUTTON_HEIGHT, CORNER_RADII } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';
import { useUnlockOffer } from '../hooks/useUnlockOffer';

/**
 * Edit and Continue, and the way back to the gate once the balance covers an unlock.
 *
 * @param {{ step: import('../../../core/study/session/createSessionStore').SessionStep, onContinue: () => unknown }} props
 */
export function FeedbackActions({ step: { item, result }, onContinue }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const navigation = useNavigation();
  const { isFromGate, canUnlock, openGate } = useUnlockOffer(result.balanceMinutes);

  return (
    <>
      {isFromGate && canUnlock && (
        <AppButton
          variant="tonal"
          isCompact
          icon="lock-open"
          label={t('study.feedback.unlock', { count: result.balanceMinutes })}
          onPress={openGate}
        />
      )}
      <View style={styles.row}>
        <PressableScale
          aria-label={t('study.feedback.edit')}
          onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
          style={styles.editButton}
        >
          <Icon name="create-outline" size={22} color="onPrimaryContainer" />
        </PressableScale>
        <AppButton
          label={t('common.continue')}
          onPress={onContinue}
          style={styles.continueButton}
        />
      </View>
    </>
  );
}

const defineStyles = (palette) => ({
  row: { flexDirection: 'row', gap: 8 },
  editButton: {
    width: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.button,
    backgroundColor: palette.primaryContainer,
  },
  continueButton: { flex: 1 },
});
