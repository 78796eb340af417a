import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBrowser } from './CardBrowser';
import { DeckDiagnostics } from './DeckDiagnostics';
import { DeckOptionFields } from './DeckOptionFields';
import { DeckSummaryCard } from './DeckSummaryCard';
import { ExportInstructions } from './ExportInstructions';
import { FirstCardList } from './FirstCardList';
import { PreviousImportCard } from './PreviousImportCard';
import { SubdeckRow } from './SubdeckRow';
import { validateCourseTitle } from '../../../core/courses/courseTitle';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { CourseTitleField } from '../../../shared/components/forms/CourseTitleField';
import { LanguageField } from '../../../shared/components/forms/LanguageField';
import { IconCaption } from '../../../shared/components/labels/IconCaption';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { useDeckForm } from '../hooks/useDeckForm';
import { useDeckImport } from '../hooks/useDeckImport';
import { useOpenCourse } from '../hooks/useOpenCourse';

function SubmitButton({ form: { counts, isUpdate }, previousSource, ...buttonProps }) {
  const { t } = useTranslation();
  const openCourse = useOpenCourse();
  if (!counts?.cardCount) {
    return <AppButton icon="download-outline" label={t('decks.import')} disabled />;
  }
  if (!isUpdate) {
    const label = t('decks.importCards', { count: counts.cardCount });
    return <AppButton icon="download-outline" label={label} {...buttonProps} />;
  }
  return counts.newCount + counts.updatedCount > 0 ? (
    <AppButton icon="sync" label={t('decks.update.submit')} {...buttonProps} />
  ) : (
    <AppButton
      label={t('decks.update.openCourse')}
      onPress={() => openCourse(previousSource.courseId)}
    />
  );
}

/**
 * The preview of a deck, its options and the Import button.
 *
 * @param {{
 *   header: import('react').ReactNode,
 *   params: import('../DeckImportScreen').DeckImportParams,
 *   reader: import('../hooks/useDeckReader').DeckReader,
 *   onImported: (result: import('../../../core/decks/importDeck').DeckImportResult) => void,
 * }} props
 */
export function DeckForm({ header, params, reader, onImported }) {
  const { t } = useTranslation();
  const form = useDeckForm(params, reader);
  const { startImport, isImporting, attemptCount } = useDeckImport({
    onImported,
    onRefused: reader.showError,
  });
  const titleInputRef = useRef(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { deck, summary } = reader;
  const { changeFields, counts, deckImport, isUpdate } = form;
  const { language, subdeckIndexes, title } = deckImport;
  const previousSource = summary?.previousSource;
  const createsCourse = !params.courseId && !isUpdate && deck.cardCount > 0;
  const titleErrorKey = createsCourse ? validateCourseTitle(title) : undefined;

  function submitDeck() {
    setHasSubmitted(true);
    if (titleErrorKey) {
      titleInputRef.current.focus();
    } else {
      startImport(deckImport);
    }
  }

  const footer = (
    <SubmitButton
      form={form}
      previousSource={previousSource}
      isLoading={isImporting}
      onPress={submitDeck}
    />
  );
  return (
    <ScreenLayout header={header} footer={footer}>
      <DeckSummaryCard counts={counts} fileName={params.document?.name} reader={reader} />
      {previousSource && <PreviousImportCard form={form} previousSource={previousSource} />}
      {summary && deck.subdecks.length > 1 && (
        <SubdeckRow
          subdecks={deck.subdecks}
          selectedIndexes={subdeckIndexes}
          onChange={(indexes) => changeFields({ selection: { deck, subdeckIndexes: indexes } })}
        />
      )}
      {deck.layout && <FirstCardList reader={reader} language={language} />}
      <DeckDiagnostics deck={deck} />
      {deck.ankiPackage && deck.cardCount > 0 && (
        // An import that does not finish deletes the media that the preview has stored.
        <CardBrowser key={`${attemptCount}:${subdeckIndexes}`} deckImport={deckImport} />
      )}
      {deck.layout && <DeckOptionFields reader={reader} />}
      {createsCourse && (
        <>
          <CourseTitleField
            ref={titleInputRef}
            value={title}
            errorKey={hasSubmitted ? titleErrorKey : undefined}
            onChangeText={(text) => changeFields({ title: text })}
          />
          <LanguageField
            value={form.languageOverride}
            detectedLanguage={summary?.detectedLanguage}
            onChange={(languageOverride) => changeFields({ languageOverride })}
          />
        </>
      )}
      {counts?.cardCount === 0 ? (
        <ExportInstructions />
      ) : (
        <IconCaption icon="shield-checkmark" text={t('decks.staysOnPhone')} />
      )}
    </ScreenLayout>
  );
}
