import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColumnPickerRow } from './ColumnPickerRow';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { TextField } from '../../../shared/components/forms/TextField';
import { ToggleSwitch } from '../../../shared/components/forms/ToggleSwitch';
import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { getColumnLabel } from '../getColumnLabel';

const DELIMITER_NAMES = new Map([
  ['\t', 'tab'],
  [',', 'comma'],
  [';', 'semicolon'],
  ['|', 'pipe'],
  [' - ', 'dash'],
]);
const CUSTOM_DELIMITER_VALUE = 'custom';
const MAX_DELIMITER_LENGTH = 10;
/** A right-to-left field would mirror a delimiter such as `=>`. */
const DELIMITER_FIELD_LANGUAGE = 'en';

function formatHeaderRow(deck) {
  const { frontColumn, backColumn } = deck.options;
  return joinDetails([frontColumn, backColumn].map((column) => getColumnLabel(deck, column)));
}

/**
 * The options of `parseDeck`. They show the values in effect, whether chosen or default.
 *
 * @param {{
 *   deck: import('../../../core/decks/parseDeck').ParsedDeck,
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

  function formatExampleRow(value) {
    const sides = [t('decks.options.frontColumn'), t('decks.options.backColumn')];
    return DELIMITER_NAMES.has(value)
      ? sides.join(` ${value.replace('\t', '⇥').trim()} `)
      : undefined;
  }

  async function pickDelimiter() {
    const pickedValue = await showModal(MenuModal, {
      title: t('decks.options.delimiter'),
      options: [...DELIMITER_NAMES.keys(), CUSTOM_DELIMITER_VALUE].map((value) => ({
        value,
        title: getDelimiterLabel(value),
        subtitle: formatExampleRow(value),
      })),
      selectedValue,
    });
    if (pickedValue !== undefined && pickedValue !== selectedValue) {
      setHasChosenCustom(pickedValue === CUSTOM_DELIMITER_VALUE);
      changeOptions({ delimiter: pickedValue === CUSTOM_DELIMITER_VALUE ? '' : pickedValue });
    }
  }

  return (
    <>
      <SectionHeading title={t('decks.options.heading')} />
      <ListGroup>
        <ListRow
          title={t('decks.options.hasHeaderRow')}
          subtitle={deck.options.hasHeaderRow ? formatHeaderRow(deck) : undefined}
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
            language={DELIMITER_FIELD_LANGUAGE}
            style={styles.customField}
          />
        )}
        <ColumnPickerRow deck={deck} optionName="frontColumn" onChange={changeOptions} />
        <ColumnPickerRow deck={deck} optionName="backColumn" onChange={changeOptions} />
      </ListGroup>
      {deck.unusedColumnCount > 0 && (
        <StyledText variant="caption" color="onSurfaceVariant">
          {t('decks.options.unusedColumns', { count: deck.unusedColumnCount })}
        </StyledText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  customField: { paddingVertical: 12 },
});
