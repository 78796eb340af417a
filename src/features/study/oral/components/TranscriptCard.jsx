import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../../shared/components/labels/Icon';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../../shared/components/layout/SurfaceCard';

const COLLAPSED_LINE_COUNT = 2;

/**
 * The start of the transcript. A tap shows all of it, with the question.
 *
 * @param {{
 *   item: import('../../../../core/courses/itemRepository').Item,
 *   transcript: string,
 * }} props
 */
export function TranscriptCard({ item, transcript }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <SurfaceCard
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <StyledText variant="overline" color="onSurfaceVariant" style={styles.title}>
          {t('oral.result.transcript')}
        </StyledText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color="onSurfaceVariant"
        />
      </View>
      {isExpanded && (
        <StyledText variant="bodyStrong" language={item.language}>
          {item.prompt}
        </StyledText>
      )}
      <StyledText
        color="onSurfaceVariant"
        language={item.language}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {transcript}
      </StyledText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
