import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeckDiagnostics } from './components/DeckDiagnostics';
import { DeckErrorNotice } from './components/DeckErrorNotice';
import { DeckOptionFields } from './components/DeckOptionFields';
import { DeckPreviewCard } from './components/DeckPreviewCard';
import { DeckSourceFields } from './components/DeckSourceFields';
import { ExportInstructions } from './components/ExportInstructions';
import { useDeckImport } from './hooks/useDeckImport';
import { useDeckPreview } from './hooks/useDeckPreview';
import { useDeckSource } from './hooks/useDeckSource';
import { suggestCourseTitle, validateCourseTitle } from '../../core/courses/courseTitle';
import { CARDS_PER_BATCH } from '../../core/decks/importDeck';
import { getBaseLanguage, getWritingDirection } from '../../platform/i18n/languageTags';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { CourseTitleField } from '../../shared/components/forms/CourseTitleField';
import { LanguageField } from '../../shared/components/forms/LanguageField';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { LinearProgress } from '../../shared/components/progress/LinearProgress';

/** A few Latin-script words have no detected language, and must not be laid out right to left. */
function getFallbackLanguage(interfaceLanguage) {
  return getWritingDirection(interfaceLanguage) === 'rtl'
    ? 'en'
    : getBaseLanguage(interfaceLanguage);
}

function DeckStatus({ source, preview, language }) {
  if (source.text === null) {
    return <ExportInstructions />;
  }
  if (preview.errorCode) {
    return <DeckErrorNotice code={preview.errorCode} />;
  }
  return <DeckPreviewCard preview={preview} language={language} />;
}

/** Imports flashcards from a file or from pasted text, without the server. */
export function DeckImportScreen() {
  const { t, i18n } = useTranslation();
  const source = useDeckSource();
  const preview = useDeckPreview(source.text, source.options);
  const titleInputRef = useRef(null);
  const [typedTitle, setTypedTitle] = useState(null);
  const [languageOverride, setLanguageOverride] = useState(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { startImport, isImporting, progressRatio } = useDeckImport(
    Boolean(source.document || source.pastedText),
  );

  const { deck, detectedLanguage } = preview;
  const cards = deck?.cards ?? [];
  const document = source.sourceType === 'file' ? source.document : undefined;
  const title = typedTitle ?? suggestCourseTitle(document?.name ?? '');
  const titleErrorKey = validateCourseTitle(title);
  const language = languageOverride ?? detectedLanguage ?? getFallbackLanguage(i18n.language);

  function submitDeck() {
    setHasSubmitted(true);
    if (titleErrorKey) {
      titleInputRef.current.focus();
    } else {
      startImport({ title, language, cards });
    }
  }

  const footer = (
    <>
      {isImporting && cards.length > CARDS_PER_BATCH && (
        <LinearProgress ratio={progressRatio} label={t('decks.progress')} />
      )}
      <AppButton
        icon="download-outline"
        label={t(cards.length > 0 ? 'decks.importCards' : 'decks.import', { count: cards.length })}
        disabled={cards.length === 0 || preview.isStale}
        isLoading={isImporting}
        onPress={submitDeck}
      />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('decks.title')} navigationButton="close" />}
      footer={footer}
    >
      <DeckSourceFields source={source} />
      <DeckStatus source={source} preview={preview} language={language} />
      {deck && (
        <>
          <DeckDiagnostics deck={deck} />
          <DeckOptionFields key={document?.uri} deck={deck} source={source} />
          <CourseTitleField
            ref={titleInputRef}
            value={title}
            errorKey={hasSubmitted ? titleErrorKey : undefined}
            onChangeText={setTypedTitle}
          />
          <LanguageField
            value={languageOverride}
            detectedLanguage={detectedLanguage}
            onChange={setLanguageOverride}
          />
        </>
      )}
    </ScreenLayout>
  );
}
