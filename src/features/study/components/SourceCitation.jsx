import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTextDirection } from '../../../core/content/getTextDirection';
import { SourceQuote } from '../../../shared/components/content/SourceQuote';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CORNER_RADII, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

/**
 * The sentence that an item was generated from. Other items render nothing.
 *
 * @param {{ item: import('../../../core/courses/itemRepository').Item }} props
 */
export function SourceCitation({ item }) {
  const { sourceQuote, sourcePage } = item;
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  if (!sourceQuote) {
    return null;
  }
  return (
    <View style={[styles.row, { direction: getTextDirection(sourceQuote) }]}>
      <View style={styles.rule} />
      <View style={styles.textColumn}>
        <StyledText variant="pill" color="onPrimaryContainer">
          {sourcePage
            ? t('study.feedback.sourceWithPage', { page: sourcePage })
            : t('study.feedback.source')}
        </StyledText>
        <SourceQuote item={item} variant="caption" color="onSurfaceVariant" />
      </View>
    </View>
  );
}

const defineStyles = (palette) => ({
  row: { flexDirection: 'row', gap: SPACING.small },
  rule: { width: 3, borderRadius: CORNER_RADII.pill, backgroundColor: palette.primaryMuted },
  textColumn: { flex: 1 },
});
