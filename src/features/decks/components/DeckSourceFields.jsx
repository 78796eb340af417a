import { useTranslation } from 'react-i18next';

import { DeckErrorNotice } from './DeckErrorNotice';
import {
  MAX_DECK_CARD_COUNT,
  MAX_DECK_MEGABYTES,
  MAX_PASTED_DECK_LENGTH,
} from '../../../core/decks/deckLimits';
import { DocumentField } from '../../../shared/components/forms/DocumentField';
import { SegmentedControl } from '../../../shared/components/forms/SegmentedControl';
import { TextField } from '../../../shared/components/forms/TextField';

const PASTE_INPUT_STYLE = { height: 136 };

function FileFields({ source: { document, fileError, pickFile, isReadingFile } }) {
  const { t } = useTranslation();
  return (
    <>
      <DocumentField
        document={document}
        title={t(document ? 'decks.file.chooseAnother' : 'decks.file.choose')}
        subtitle={t('decks.file.limits', {
          maxCards: MAX_DECK_CARD_COUNT,
          maxMegabytes: MAX_DECK_MEGABYTES,
        })}
        isCompact
        isLoading={isReadingFile}
        onPress={pickFile}
      />
      {fileError && <DeckErrorNotice {...fileError} />}
    </>
  );
}

function PasteField({ source: { pastedText, setPastedText, isPastedTextTooLong } }) {
  const { t } = useTranslation();
  const lengths = { length: pastedText.length, max: MAX_PASTED_DECK_LENGTH };
  return (
    <TextField
      label={t('decks.paste.label')}
      hint={t('import.lengthCounter', lengths)}
      placeholder={t('decks.paste.placeholder')}
      errorMessage={isPastedTextTooLong ? t('decks.paste.tooLong', lengths) : undefined}
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      inputStyle={PASTE_INPUT_STYLE}
      value={pastedText}
      onChangeText={setPastedText}
    />
  );
}

/** @param {{ source: import('../hooks/useDeckSource').DeckSource }} props */
export function DeckSourceFields({ source }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('import.source.label')}
        options={[
          { value: 'file', label: t('decks.file.tab'), icon: 'document-text' },
          { value: 'paste', label: t('decks.paste.tab'), icon: 'clipboard' },
        ]}
        value={source.sourceType}
        onChange={source.setSourceType}
      />
      {source.sourceType === 'file' ? (
        <FileFields source={source} />
      ) : (
        <PasteField source={source} />
      )}
    </>
  );
}
