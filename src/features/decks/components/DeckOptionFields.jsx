import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { MenuModal } from '../../../shared/components/MenuModal';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { StyledText } from '../../../shared/components/StyledText';
import { TextField } from '../../../shared/components/TextField';
import { ToggleSwitch } from '../../../shared/components/ToggleSwitch';
import { useOverlays } from '../../../shared/hooks/useOverlays';

const DELIMITER_NAMES = new Map([
  ['\t', 'tab'],
  [',', 'comma'],
  [';', 'semicolon'],
  ['|', 'pipe'],
  [' - ', 'dash'],
]);
const CUSTOM_DELIMITER_VALUE = 'custom';
const MAX_DELIMITER_LENGTH = 10;
const MAX_MENU_COLUMN_COUNT = 50;
const MAX_COLUMN_LABEL_LENGTH = 32;

function getColumnLabel({ columnLabels }, column) {
  const characters = [...(columnLabels[column - 1] ?? '').replace(/\s+/g, ' ').trim()];
  const ellipsis = characters.length > MAX_COLUMN_LABEL_LENGTH ? '…' : '';
  return characters.slice(0, MAX_COLUMN_LABEL_LENGTH).join('') + ellipsis;
}

function ColumnRow({ deck, optionName, otherOptionName, onChange }) {
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const title = t(`decks.options.${optionName}`);
  const { [optionName]: currentColumn, [otherOptionName]: otherColumn } = deck.options;

  async function pickColumn() {
    const columnCount = Math.min(Math.max(deck.columnCount, 2), MAX_MENU_COLUMN_COUNT);
    const options = Array.from({ length: columnCount }, (_, index) => ({
      value: index + 1,
      title: t('decks.options.column', { number: index + 1 }),
      subtitle: getColumnLabel(deck, index + 1),
    }));
    const column = await showModal(MenuModal, { title, options, selectedValue: currentColumn });
    if (column !== undefined) {
      // Choosing the other side's column swaps the two sides.
      const nextOtherColumn = column === otherColumn ? currentColumn : otherColumn;
      onChange({ [optionName]: column, [otherOptionName]: nextOtherColumn });
    }
  }

  const details = [
    t('decks.options.column', { number: currentColumn }),
    getColumnLabel(deck, currentColumn),
  ];
  return (
    <ListRow title={title} subtitle={details.filter(Boolean).join(' · ')} onPress={pickColumn} />
  );
}

/**
 * The options of `parseDeck`. They show the values in effect, whether chosen or default.
 *
 * @param {{
 *   deck: import('../parseDeck').ParsedDeck,
 *   source: import('../hooks/useDeckSource').DeckSource,
 * }} props
 */
export function DeckOptionFields({ deck, source: { options, changeOptions } }) {
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const { delimiter, hasHeaderRow } = { ...deck.options, ...options };
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const isCustom = hasChosenCustom || !DELIMITER_NAMES.has(delimiter);
  const selectedValue = isCustom ? CUSTOM_DELIMITER_VALUE : delimiter;

  function getDelimiterLabel(value) {
    return t(`decks.delimiters.${DELIMITER_NAMES.get(value) ?? CUSTOM_DELIMITER_VALUE}`);
  }

  async function pickDelimiter() {
    const pickedValue = await showModal(MenuModal, {
      title: t('decks.options.delimiter'),
      options: [...DELIMITER_NAMES.keys(), CUSTOM_DELIMITER_VALUE].map((value) => ({
        value,
        title: getDelimiterLabel(value),
      })),
      selectedValue,
    });
    if (pickedValue !== undefined && pickedValue !== selectedValue) {
      setHasChosenCustom(pickedValue === CUSTOM_DELIMITER_VALUE);
      changeOptions({ delimiter: pickedValue === CUSTOM_DELIMITER_VALUE ? '' : pickedValue });
    }
  }

  const columnProps = { deck, onChange: changeOptions };
  return (
    <>
      <SectionHeading title={t('decks.options.heading')} />
      <ListGroup>
        <ListRow
          title={t('decks.options.hasHeaderRow')}
          accessory={
            <ToggleSwitch
              label={t('decks.options.hasHeaderRow')}
              value={hasHeaderRow}
              onValueChange={(value) => changeOptions({ hasHeaderRow: value })}
            />
          }
        />
        <ListRow
          title={t('decks.options.delimiter')}
          subtitle={getDelimiterLabel(selectedValue)}
          onPress={pickDelimiter}
        />
        {isCustom && (
          <TextField
            label={t('decks.options.customDelimiter')}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_DELIMITER_LENGTH}
            value={delimiter}
            // papaparse reserves the quotation mark, and would fall back to a comma.
            onChangeText={(text) => changeOptions({ delimiter: text.replaceAll('"', '') })}
            style={styles.customField}
          />
        )}
        <ColumnRow {...columnProps} optionName="frontColumn" otherOptionName="backColumn" />
        <ColumnRow {...columnProps} optionName="backColumn" otherOptionName="frontColumn" />
      </ListGroup>
      {deck.columnCount > 2 && (
        <StyledText variant="caption" color="onSurfaceVariant">
          {t('decks.options.unusedColumns', { count: deck.columnCount - 2 })}
        </StyledText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  customField: { paddingVertical: 12 },
});
