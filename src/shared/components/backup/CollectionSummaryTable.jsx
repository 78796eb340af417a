import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDecimal } from '../../../platform/i18n/formatters';
import { SPACING } from '../../theme/dimensions';
import { StyledText } from '../labels/StyledText';
import { ListGroup } from '../layout/ListGroup';

const FIELD_NAMES = ['courseCount', 'itemCount', 'attemptCount', 'balanceMinutes'];
const MAX_SINGLE_LINE_FONT_SCALE = 1.2;

function CountRow({ fieldName, columns, styles }) {
  const { t } = useTranslation();
  const label = t(`settings.summary.${fieldName}`);
  const cells = columns.map(({ title, color, summary }) => ({
    title,
    color,
    value: formatDecimal(summary[fieldName]),
  }));

  return (
    <View
      accessible
      aria-label={[label, ...cells.flatMap(({ title, value }) => [title, value])].join(', ')}
      style={styles.row}
    >
      <StyledText variant="bodyStrong" style={styles.label}>
        {label}
      </StyledText>
      {cells.map(({ title, color, value }) => (
        <StyledText key={title} variant="labelSmall" color={color} isCentered style={styles.cell}>
          {value}
        </StyledText>
      ))}
    </View>
  );
}

/**
 * @param {{
 *   columns: {
 *     title: string,
 *     color: import('../../theme/colorPalettes').ColorRole,
 *     summary: import('../../../core/backup/collectionRepository').CollectionSummary,
 *   }[],
 * }} props
 */
export function CollectionSummaryTable({ columns }) {
  const { fontScale } = useWindowDimensions();
  const styles = fontScale > MAX_SINGLE_LINE_FONT_SCALE ? stackedStyles : singleLineStyles;
  return (
    <ListGroup>
      {columns.length > 1 && (
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          {columns.map(({ title, color }) => (
            <StyledText key={title} variant="pill" color={color} isCentered style={styles.cell}>
              {title}
            </StyledText>
          ))}
        </View>
      )}
      {FIELD_NAMES.map((fieldName) => (
        <CountRow key={fieldName} fieldName={fieldName} columns={columns} styles={styles} />
      ))}
    </ListGroup>
  );
}

const singleLineStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingVertical: SPACING.compact,
  },
  label: { flex: 1 },
  cell: { width: '29%' },
});

const stackedStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.compact },
  label: { width: '100%', textAlign: 'center' },
  cell: { flexGrow: 1, width: '50%' },
});
