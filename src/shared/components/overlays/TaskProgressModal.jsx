import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ModalSheet } from './ModalSheet';
import { formatPercentage } from '../../../platform/i18n/formatters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GAP, SPACING } from '../../theme/dimensions';
import { AppButton } from '../buttons/AppButton';
import { IconSquare } from '../labels/IconSquare';
import { StyledText } from '../labels/StyledText';
import { LinearProgress } from '../progress/LinearProgress';

/**
 * @param {{
 *   icon: import('../labels/Icon').IconName,
 *   title: string,
 *   progressStore: import('zustand').StoreApi<{ percentage: number }>,
 *   onCancel: () => void,
 * }} props
 */
export function TaskProgressModal({ icon, title, progressStore, onCancel }) {
  const { t } = useTranslation();
  const ratio = useStore(progressStore, (state) => state.percentage / 100);
  useAnnouncement(title);

  return (
    <ModalSheet>
      <View style={styles.row}>
        <IconSquare icon={icon} size={52} isRound />
        <View style={styles.flexible}>
          <StyledText role="heading" variant="heading">
            {title}
          </StyledText>
          <StyledText color="onSurfaceVariant">{t('settings.progressMessage')}</StyledText>
        </View>
      </View>
      <View style={styles.row}>
        <LinearProgress ratio={ratio} label={title} height={10} style={styles.flexible} />
        <StyledText aria-hidden variant="label" isCentered style={styles.percentage}>
          {formatPercentage(ratio)}
        </StyledText>
      </View>
      <AppButton label={t('common.cancel')} variant="tonal" onPress={onCancel} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingBottom: SPACING.compact },
  flexible: { flex: 1 },
  percentage: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
