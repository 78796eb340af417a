import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SourceSection } from './components/SourceSection';
import { UploadDisclosure } from './components/UploadDisclosure';
import { useImportForm } from './hooks/useImportForm';
import { selectOverLimitErrors, validateImport } from '../../core/generation/validateImport';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { CourseTitleField } from '../../shared/components/forms/CourseTitleField';
import { LanguageField } from '../../shared/components/forms/LanguageField';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../shared/hooks/useDiscardConfirmation';
import { useRuntime } from '../../shared/hooks/useRuntime';

/** Takes a PDF, photos or text, and hands it to the generation queue. */
export function CourseImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { generationQueue, documents, haptics, logError } = useRuntime();
  const form = useImportForm();
  const markSaved = useDiscardConfirmation(form.hasInput);
  const scrollRef = useRef(null);
  const [submittedSourceType, setSubmittedSourceType] = useState(null);

  const { courseImport } = form;
  const { source } = courseImport;
  const errorKeys = validateImport(courseImport);
  const visibleErrorKeys =
    submittedSourceType === source.type ? errorKeys : selectOverLimitErrors(errorKeys);

  function revealErrors() {
    setSubmittedSourceType(source.type);
    haptics.playWarning();
    if (errorKeys.source) {
      scrollRef.current.scrollTo({ y: 0 });
    } else {
      scrollRef.current.scrollToEnd();
    }
  }

  const [submitImport, isSaving] = useAsyncAction(async () => {
    Keyboard.dismiss();
    if (errorKeys.source || errorKeys.title) {
      revealErrors();
      return;
    }
    // The second tap of a double tap can arrive while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    await generationQueue.importCourse(courseImport, Date.now());
    markSaved();
    navigation.popTo('Tabs', { screen: 'Courses' });
    source.uris?.forEach((uri) => documents.deleteDocument(uri).catch(logError));
  });

  const footer = (
    <>
      <UploadDisclosure sourceType={source.type} />
      <AppButton
        icon="sparkles"
        label={t('import.generate')}
        isLoading={isSaving}
        disabled={form.photoSelection.pendingOrigin !== null}
        onPress={submitImport}
      />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('common.addCourse')} navigationButton="close" />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <SourceSection form={form} errorKey={visibleErrorKeys.source} />
      <CourseTitleField
        value={courseImport.title}
        errorKey={visibleErrorKeys.title}
        onChangeText={form.setTypedTitle}
      />
      <LanguageField
        value={courseImport.languageOverride}
        detectedLanguage={form.detectedLanguage}
        onChange={form.setLanguageOverride}
      />
      <AppButton
        variant="text"
        isCompact
        icon="albums-outline"
        label={t('import.deckLink')}
        onPress={() => navigation.replace('DeckImport')}
      />
    </ScreenLayout>
  );
}
