import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from './ModalSheet';
import { SPACING } from '../../theme/dimensions';
import { AppButton } from '../buttons/AppButton';
import { IconSquare } from '../labels/IconSquare';
import { StyledText } from '../labels/StyledText';

/**
 * A question for `showModal`, which resolves to true if it is confirmed.
 *
 * @param {{
 *   icon: import('../labels/Icon').IconName,
 *   title: string,
 *   message: string,
 *   confirmLabel: string,
 *   cancelLabel?: string,
 *   isDestructive?: boolean,
 *   isConfirmDisabled?: boolean,
 *   children?: import('react').ReactNode,
 *   onClose: (isConfirmed: boolean) => void,
 * }} props
 */
export function ConfirmationModal({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  children,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <ModalSheet>
      <View style={styles.question}>
        <IconSquare icon={icon} tone={isDestructive ? 'error' : 'primary'} size={64} isRound />
        <StyledText role="heading" variant="heading" isCentered style={styles.text}>
          {title}
        </StyledText>
        <StyledText color="onSurfaceVariant" isCentered style={styles.text}>
          {message}
        </StyledText>
      </View>
      {children}
      <View style={styles.buttons}>
        <AppButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          disabled={isConfirmDisabled}
          onPress={() => onClose(true)}
        />
        <AppButton
          label={cancelLabel ?? t('common.cancel')}
          variant="tonal"
          onPress={() => onClose(false)}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: SPACING.small, paddingBottom: SPACING.compact },
  text: { alignSelf: 'stretch' },
  buttons: { gap: SPACING.small },
});
