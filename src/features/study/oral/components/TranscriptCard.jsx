import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemContent } from '../../../../shared/components/content/ItemContent';
import { Icon } from '../../../../shared/components/labels/Icon';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../../shared/components/layout/SurfaceCard';
import { SPACING } from '../../../../shared/theme/dimensions';

const COLLAPSED_LINE_COUNT = 2;
const PROMPT_LINE_COUNT = 8;

/**
 * The start of the transcript. A tap shows all of it, with the question.
 *
 * @param {{
 *   item: import('../../../../core/courses/itemRepository').Item,
 *   title: string,
 *   transcript: string,
 * }} props
 */
export function TranscriptCard({ item, title, transcript }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <SurfaceCard
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <StyledText variant="overline" color="onSurfaceVariant" style={styles.title}>
          {title}
        </StyledText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color="onSurfaceVariant"
        />
      </View>
      {isExpanded && (
        <ItemContent
          variant="bodyStrong"
          text={item.prompt}
          contentFormat={item.contentFormat}
          language={item.language}
          numberOfLines={PROMPT_LINE_COUNT}
        />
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
  card: { gap: SPACING.tiny },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
