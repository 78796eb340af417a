import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InputKindChooser } from './components/InputKindChooser';
import { SourceForm } from './components/SourceForm';
import { useChapterInspection } from './hooks/useChapterInspection';
import { useFileRouting } from './hooks/useFileRouting';
import { useImportForm } from './hooks/useImportForm';
import { useImportSubmission } from './hooks/useImportSubmission';
import { ChapterSelector } from '../../shared/components/course/ChapterSelector';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { useAndroidBackHandler } from '../../shared/hooks/useAndroidBackHandler';

/**
 * Add course or, with `courseId`, Add material. Its steps are the kind of input, the form and, on
 * request, the chapters.
 *
 * @param {{ route: { params?: { courseId?: string, incomingUrl?: string } } }} props `incomingUrl`
 *   comes from "Open in Unlatch".
 */
export function CourseImportScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const form = useImportForm();
  const { source } = form.courseImport;
  const fileRouting = useFileRouting(form, params);
  const [submitImport, isSaving] = useImportSubmission(form, params.courseId);
  const document = form.inputKind === 'file' ? form.fileSelection.file.document : null;
  const chapterInspection = useChapterInspection(source, document);
  const { inspection } = chapterInspection;
  const [areChaptersRequested, setAreChaptersRequested] = useState(false);
  const isChoosingChapters = areChaptersRequested && inspection !== undefined;
  const title = t(params.courseId ? 'courseDetail.addMaterial' : 'common.addCourse');

  function openChapters() {
    setAreChaptersRequested(true);
    chapterInspection.requestInspection();
  }

  function openPreviousStep() {
    setAreChaptersRequested(false);
    if (!isChoosingChapters) {
      form.setInputKind(null);
    }
  }
  useAndroidBackHandler(openPreviousStep, useIsFocused() && form.inputKind !== null);

  if (form.inputKind === null) {
    return (
      <ScreenLayout header={<ScreenHeader title={title} navigationButton="close" />}>
        <InputKindChooser form={form} fileRouting={fileRouting} />
      </ScreenLayout>
    );
  }
  if (isChoosingChapters) {
    return (
      <ChapterSelector
        purpose="generate"
        source={{ ...source, pageCount: inspection.pageCount }}
        chapters={inspection.chapters.map((chapter, chapterIndex) => ({
          ...chapter,
          chapterIndex,
        }))}
        isSubmitting={isSaving}
        onSubmit={(selection) => submitImport({ inspection, selection })}
        onBack={openPreviousStep}
      />
    );
  }
  return (
    <SourceForm
      header={
        <ScreenHeader title={title} navigationButton="back" onNavigationPress={openPreviousStep} />
      }
      form={form}
      fileRouting={fileRouting}
      chapterInspection={chapterInspection}
      isNewCourse={!params.courseId}
      isSaving={isSaving}
      // Chapters that arrive while the title is being edited wait for another tap.
      onTitleFocus={() => setAreChaptersRequested(false)}
      onChooseChapters={openChapters}
      onGenerate={submitImport}
    />
  );
}
