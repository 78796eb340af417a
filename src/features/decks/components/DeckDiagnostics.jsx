import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CARD_SIDE_LENGTH } from '../../../core/courses/itemValidation';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { Callout } from '../../../shared/components/states/Callout';
import { SPACING } from '../../../shared/theme/dimensions';
import { truncateLine } from '../truncateLine';

const MAX_EXCERPT_LENGTH = 40;

function describeLocation(t, { count, excerpt, lineNumber }, layout) {
  if (layout?.cardSeparator === '\n') {
    const key = count === 1 ? 'decks.diagnostics.line' : 'decks.diagnostics.lineAndMore';
    return t(key, { line: lineNumber, count: count - 1 });
  }
  if (!excerpt) {
    return t('decks.subdecks.cardCount', { count });
  }
  const key = count === 1 ? 'decks.diagnostics.card' : 'decks.diagnostics.cardAndMore';
  return t(key, { excerpt: truncateLine(excerpt, MAX_EXCERPT_LENGTH), count: count - 1 });
}

function DiagnosticList({ diagnostics, layout }) {
  const { t } = useTranslation();
  return diagnostics.map((diagnostic) => (
    <View key={diagnostic.reason} accessible style={styles.group}>
      <StyledText>
        {t(`decks.reasons.${diagnostic.reason}`, { maxLength: MAX_CARD_SIDE_LENGTH })}
      </StyledText>
      <StyledText variant="caption" color="onSurfaceVariant">
        {describeLocation(t, diagnostic, layout)}
      </StyledText>
    </View>
  ));
}

/**
 * Says what is left out and why, and what may differ from the original.
 *
 * @param {{ deck: import('../../../core/decks/readDeck').Deck }} props
 */
export function DeckDiagnostics({ deck: { layout, skipped, skippedCount, warnings } }) {
  const { t } = useTranslation();
  const titleKey = layout ? 'decks.diagnostics.skipped' : 'decks.diagnostics.skippedCards';
  return (
    <>
      {skippedCount > 0 && (
        <Callout tone="warning" icon="warning" title={t(titleKey, { count: skippedCount })}>
          <DiagnosticList diagnostics={skipped} layout={layout} />
        </Callout>
      )}
      {warnings.length > 0 && (
        <Callout icon="information-circle" title={t('decks.diagnostics.warnings')}>
          <DiagnosticList diagnostics={warnings} layout={layout} />
        </Callout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: SPACING.tiny },
});
