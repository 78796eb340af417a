import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatPercentage } from '../../../platform/i18n/formatters';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CircularProgress } from '../../../shared/components/progress/CircularProgress';
import { SPACING } from '../../../shared/theme/dimensions';

const RING_SIZE = 148;

/** @param {{ fileName?: string, progressStore: import('zustand').StoreApi<number> }} props */
export function ReadingProgress({ fileName, progressStore }) {
  const { t } = useTranslation();
  const percentage = useStore(progressStore);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('decks.preview.reading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <CircularProgress ratio={percentage / 100} size={RING_SIZE}>
        <StyledText variant="title" isCentered>
          {formatPercentage(percentage / 100)}
        </StyledText>
      </CircularProgress>
      <StyledText variant="heading" isCentered style={styles.title}>
        {t('decks.preview.reading')}
      </StyledText>
      <StyledText color="onSurfaceVariant" isCentered>
        {fileName}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny },
  title: { paddingTop: SPACING.large },
});
