import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '../../../shared/components/forms/TextField';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { GAP } from '../../../shared/theme/dimensions';

const SEPARATOR_NAMES = {
  delimiter: new Map([
    ['\t', 'tab'],
    [',', 'comma'],
    [';', 'semicolon'],
    ['|', 'pipe'],
    [' - ', 'dash'],
    [': ', 'colon'],
    [' ', 'space'],
  ]),
  cardSeparator: new Map([
    ['\n', 'newLine'],
    ['\n\n', 'emptyLine'],
    [';', 'semicolon'],
  ]),
};
const CUSTOM_VALUE = 'custom';
const MAX_SEPARATOR_LENGTH = 10;
/** A right-to-left field would mirror a separator such as `=>`. */
const FIELD_LANGUAGE = 'en';

/**
 * Chooses the text between the sides of a card, or between cards.
 *
 * @param {{
 *   optionName: 'delimiter' | 'cardSeparator',
 *   value: string,
 *   onChange: (changes: import('../../../core/decks/text/detectLayout').DeckOptions) => void,
 * }} props
 */
export function SeparatorField({ optionName, value, onChange }) {
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const names = SEPARATOR_NAMES[optionName];
  const selectedValue = hasChosenCustom || !names.has(value) ? CUSTOM_VALUE : value;
  const title = t(`decks.options.${optionName}`);
  const getLabel = (separator) => t(`decks.delimiters.${names.get(separator) ?? CUSTOM_VALUE}`);

  async function pickSeparator() {
    const options = [...names.keys(), CUSTOM_VALUE].map((separator) => ({
      value: separator,
      title: getLabel(separator),
    }));
    const pickedValue = await showModal(MenuModal, { title, options, selectedValue });
    if (pickedValue !== undefined && pickedValue !== selectedValue) {
      setHasChosenCustom(pickedValue === CUSTOM_VALUE);
      onChange({ [optionName]: pickedValue === CUSTOM_VALUE ? '' : pickedValue });
    }
  }

  function changeCustomSeparator(text) {
    setHasChosenCustom(true);
    // Papa Parse reserves the quotation mark, and would fall back to a comma.
    onChange({ [optionName]: text.replaceAll('"', '') });
  }

  return (
    <>
      <ListRow title={title} subtitle={getLabel(selectedValue)} onPress={pickSeparator} />
      {selectedValue === CUSTOM_VALUE && (
        <TextField
          label={t(`decks.options.custom.${optionName}`)}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_SEPARATOR_LENGTH}
          value={value}
          onChangeText={changeCustomSeparator}
          language={FIELD_LANGUAGE}
          style={styles.customField}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  customField: { paddingBottom: GAP },
});
