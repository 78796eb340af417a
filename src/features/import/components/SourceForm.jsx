import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ChapterChoiceRow } from './ChapterChoiceRow';
import { DuplicateNotice } from './DuplicateNotice';
import { SourceInput } from './SourceInput';
import { TextUsageField } from './TextUsageField';
import { UploadDisclosure } from './UploadDisclosure';
import {
  selectOverLimitErrors,
  validateImport,
} from '../../../core/generation/intake/validateImport';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { CourseTitleField } from '../../../shared/components/forms/CourseTitleField';
import { LanguageField } from '../../../shared/components/forms/LanguageField';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * The second step of Add course: the material and, for a new course, its title and language.
 *
 * @param {{
 *   header: import('react').ReactNode,
 *   form: import('../hooks/useImportForm').ImportForm,
 *   fileRouting: ReturnType<typeof import('../hooks/useFileRouting').useFileRouting>,
 *   chapterInspection: import('../hooks/useChapterInspection').ChapterInspection,
 *   isNewCourse: boolean,
 *   isSaving: boolean,
 *   onTitleFocus: () => void,
 *   onChooseChapters: () => void,
 *   onGenerate: () => void,
 * }} props The last two are called only while the form is valid.
 */
export function SourceForm({
  header,
  form,
  fileRouting,
  chapterInspection,
  isNewCourse,
  isSaving,
  onTitleFocus,
  onChooseChapters,
  onGenerate,
}) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const scrollRef = useRef(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { courseImport, duplicateCourse } = form;
  const isNotes = form.textUsage === 'notes';
  const errorKeys = isNotes ? validateImport(courseImport) : {};
  const visibleErrorKeys = hasSubmitted ? errorKeys : selectOverLimitErrors(errorKeys);

  function continueIfValid(onValid) {
    Keyboard.dismiss();
    if (!errorKeys.source && !(isNewCourse && errorKeys.title)) {
      onValid();
      return;
    }
    setHasSubmitted(true);
    haptics.playWarning();
    if (errorKeys.source) {
      scrollRef.current.scrollTo({ y: 0 });
    } else {
      scrollRef.current.scrollToEnd();
    }
  }

  const footer = isNotes ? (
    <AppButton
      icon="sparkles"
      label={t(duplicateCourse ? 'import.duplicate.generate' : 'import.generate')}
      variant={duplicateCourse ? 'tonal' : 'primary'}
      isLoading={isSaving}
      disabled={form.photoSelection.pendingOrigin !== null || fileRouting.isOpeningFile}
      onPress={() => continueIfValid(onGenerate)}
    />
  ) : (
    <AppButton
      icon="albums"
      label={t('import.usage.previewCards')}
      onPress={fileRouting.openTextAsDeck}
    />
  );

  return (
    <ScreenLayout header={header} footer={footer} scrollRef={scrollRef}>
      <SourceInput
        form={form}
        errorKey={visibleErrorKeys.source}
        onReplaceFile={fileRouting.pickFile}
      />
      {form.canBeCards && <TextUsageField value={form.textUsage} onChange={form.setTextUsage} />}
      {isNotes && duplicateCourse && (
        <DuplicateNotice course={duplicateCourse} canOpen={isNewCourse} />
      )}
      {isNotes && isNewCourse && (
        <>
          <CourseTitleField
            value={courseImport.title}
            errorKey={visibleErrorKeys.title}
            selectTextOnFocus={form.typedTitle === null}
            onFocus={onTitleFocus}
            onChangeText={form.setTypedTitle}
          />
          <LanguageField
            value={courseImport.languageOverride}
            detectedLanguage={form.detectedLanguage}
            onChange={form.setLanguageOverride}
          />
        </>
      )}
      {isNotes && form.inputKind === 'file' && (
        <ChapterChoiceRow
          chapterInspection={chapterInspection}
          onPress={() => continueIfValid(onChooseChapters)}
        />
      )}
      {isNotes && <UploadDisclosure />}
      {Boolean(courseImport.source.text) && !form.canBeCards && (
        <AppButton
          variant="text"
          isCompact
          icon="albums-outline"
          label={t('import.usage.useCards')}
          onPress={fileRouting.openTextAsDeck}
        />
      )}
    </ScreenLayout>
  );
}
