import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { findCourse } from '../../core/courses/courseRepository';
import { listChapters } from '../../core/generation/chapterRepository';
import { findSource } from '../../core/generation/sourceRepository';
import { ChapterSelector } from '../../shared/components/course/ChapterSelector';
import { MissingRecordScreen } from '../../shared/components/states/MissingRecordScreen';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';
import { useRuntime } from '../../shared/hooks/useRuntime';

async function loadSourceChapters(connection, sourceId) {
  const source = await findSource(connection, sourceId);
  if (!source) {
    return null;
  }
  const { language } = await findCourse(connection, source.courseId);
  return { source, language, chapters: await listChapters(connection, sourceId) };
}

/**
 * Changes which chapters of an imported source are studied.
 *
 * @param {{ route: { params: { sourceId: string } } }} props
 */
export function ChapterSelectionScreen({ route }) {
  const { sourceId } = route.params;
  const navigation = useNavigation();
  const { generationQueue } = useRuntime();
  const query = useDatabaseQuery(
    useCallback((connection) => loadSourceChapters(connection, sourceId), [sourceId]),
  );
  const [saveSelection, isSaving] = useAsyncAction(async (selection) => {
    await generationQueue.selectChapters(sourceId, selection);
    navigation.goBack();
  });

  if (!query.data) {
    return <MissingRecordScreen query={query} namespace="courseDetail" navigationButton="back" />;
  }
  return (
    <ChapterSelector
      {...query.data}
      purpose="update"
      isSubmitting={isSaving}
      onSubmit={saveSelection}
    />
  );
}
