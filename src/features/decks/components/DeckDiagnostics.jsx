import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FIELD_LENGTHS } from '../../../core/courses/itemValidation';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { Callout } from '../../../shared/components/states/Callout';

const LENGTH_LIMITS = { maxFront: MAX_FIELD_LENGTHS.prompt, maxBack: MAX_FIELD_LENGTHS.answer };

function groupByReason(diagnostics) {
  const groups = new Map();
  for (const { reason, lineNumber } of diagnostics) {
    const group = groups.get(reason) ?? { reason, firstLineNumber: lineNumber, rowCount: 0 };
    group.rowCount += 1;
    groups.set(reason, group);
  }
  return [...groups.values()];
}

function DiagnosticList({ diagnostics }) {
  const { t } = useTranslation();
  return groupByReason(diagnostics).map(({ reason, firstLineNumber, rowCount }) => (
    <View key={reason} accessible style={styles.group}>
      <StyledText>{t(`decks.reasons.${reason}`, LENGTH_LIMITS)}</StyledText>
      <StyledText variant="caption" color="onSurfaceVariant">
        {t(rowCount === 1 ? 'decks.diagnostics.line' : 'decks.diagnostics.lineAndMore', {
          line: firstLineNumber,
          count: rowCount - 1,
        })}
      </StyledText>
    </View>
  ));
}

/**
 * Says which rows were left out and why, and which were ambiguous.
 *
 * @param {{ deck: import('../../../core/decks/parseDeck').ParsedDeck }} props
 */
export function DeckDiagnostics({ deck: { skippedRowCount, skippedRows, warnings } }) {
  const { t } = useTranslation();
  return (
    <>
      {skippedRowCount > 0 && (
        <Callout
          tone="warning"
          icon="warning"
          title={t('decks.diagnostics.skipped', { count: skippedRowCount })}
        >
          <DiagnosticList diagnostics={skippedRows} />
        </Callout>
      )}
      {warnings.length > 0 && (
        <Callout icon="information-circle" title={t('decks.diagnostics.warnings')}>
          <DiagnosticList diagnostics={warnings} />
        </Callout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: 4 },
});
