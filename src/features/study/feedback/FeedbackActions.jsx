import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { BUTTON_HEIGHT, CORNER_RADII, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';
import { useItemMenu } from '../hooks/useItemMenu';
import { useUnlockOffer } from '../hooks/useUnlockOffer';

/** In strict mode it counts down to `continueAt` first. */
function ContinueButton({ continueAt = null, label, ...buttonProps }) {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(continueAt);
  return (
    <AppButton
      {...buttonProps}
      disabled={seconds > 0}
      label={seconds > 0 ? t('study.feedback.continueIn', { seconds }) : label}
    />
  );
}

/**
 * The item's menu and Continue. Once a session from the gate has earned its unlock, the way back to
 * the gate is the main action.
 *
 * @param {import('../components/ActiveSession').StepProps} props
 */
export function FeedbackActions({ step, actions }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const openMenu = useItemMenu({ step, actions });
  const { hasReachedTarget, openGate } = useUnlockOffer(step.result.balanceMinutes);
  const offersUnlock = hasReachedTarget && !step.isRelearning;
  const continueProps = { continueAt: step.result.continueAt, onPress: actions.showNextItem };

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <PressableScale
          aria-label={t('study.menu.title')}
          onPress={openMenu}
          style={styles.menuButton}
        >
          <Icon name="ellipsis-horizontal" size={22} color="onPrimaryContainer" />
        </PressableScale>
        {offersUnlock ? (
          <AppButton
            icon="lock-open"
            label={t('study.summary.unlock')}
            onPress={openGate}
            style={styles.mainButton}
          />
        ) : (
          <ContinueButton
            {...continueProps}
            label={t('common.continue')}
            style={styles.mainButton}
          />
        )}
      </View>
      {offersUnlock && (
        <ContinueButton
          {...continueProps}
          variant="text"
          isCompact
          label={t('study.feedback.keepEarning')}
        />
      )}
    </View>
  );
}

const defineStyles = (palette) => ({
  actions: { gap: SPACING.tiny },
  row: { flexDirection: 'row', gap: SPACING.small },
  menuButton: {
    width: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.button,
    backgroundColor: palette.primaryContainer,
  },
  mainButton: { flex: 1 },
});
