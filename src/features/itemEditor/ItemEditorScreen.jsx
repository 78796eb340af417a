import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EditorFooter } from './components/EditorFooter';
import { ItemFields } from './components/ItemFields';
import { useItemForm } from './hooks/useItemForm';
import { findCourse } from '../../core/courses/courseRepository';
import { findItem } from '../../core/courses/itemRepository';
import { listCourseSources } from '../../core/generation/sourceRepository';
import { SquareIconButton } from '../../shared/components/buttons/SquareIconButton';
import { SourceQuote } from '../../shared/components/content/SourceQuote';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { Callout } from '../../shared/components/states/Callout';
import { MissingRecordScreen } from '../../shared/components/states/MissingRecordScreen';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

/**
 * @typedef {object} EditorTarget
 * @property {import('../../core/courses/courseRepository').Course} course
 * @property {import('../../core/courses/itemRepository').Item | null} item Null for a new item.
 * @property {import('../../core/generation/sourceRepository').Source[]} sources
 */

async function loadEditorTarget(connection, { itemId, courseId }) {
  const item = itemId ? await findItem(connection, itemId) : null;
  if (itemId && !item) {
    return null;
  }
  const course = await findCourse(connection, item?.courseId ?? courseId);
  return course && { course, item, sources: await listCourseSources(connection, course.id) };
}

function SourceQuoteCallout({ item }) {
  const { sourcePage } = item;
  const { t } = useTranslation();
  const title = sourcePage
    ? t('itemEditor.source.page', { page: sourcePage })
    : t('itemEditor.source.title');
  return (
    <Callout icon="document-text-outline" title={title}>
      <SourceQuote item={item} />
    </Callout>
  );
}

function LoadedItemEditor({ target }) {
  const { course, item } = target;
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const fieldOffsetsRef = useRef({ prompt: 0 });

  function recordFieldOffset(fieldName, offset) {
    fieldOffsetsRef.current[fieldName] = offset;
  }

  function scrollToField(fieldName) {
    const offsets = fieldOffsetsRef.current;
    Keyboard.dismiss();
    // `choices` and `correctIndex` are laid out in place of `answer`.
    scrollRef.current.scrollTo({ y: offsets[fieldName] ?? offsets.answer });
  }

  const form = useItemForm(target, scrollToField);
  const header = (
    <ScreenHeader
      title={t(item ? 'itemEditor.editTitle' : 'itemEditor.newTitle')}
      navigationButton="close"
    >
      {item && (
        <SquareIconButton
          icon="trash-outline"
          label={t('itemEditor.delete.button')}
          isDestructive
          onPress={form.confirmDeletion}
        />
      )}
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header} footer={<EditorFooter form={form} />} scrollRef={scrollRef}>
      <ItemFields
        form={form}
        language={course.language}
        canChangeType={!item}
        onFieldLayout={recordFieldOffset}
      />
      {item?.sourceQuote ? <SourceQuoteCallout item={item} /> : null}
    </ScreenLayout>
  );
}

/**
 * Edits the item `itemId`, or adds an item to the course `courseId`.
 *
 * @param {{ route: { params: { itemId?: string, courseId?: string } } }} props
 */
export function ItemEditorScreen({ route: { params } }) {
  const query = useDatabaseQuery(
    useCallback((connection) => loadEditorTarget(connection, params), [params]),
  );
  // The first result is kept, so that no later commit unmounts a form with unsaved text.
  const [target, setTarget] = useState(null);
  if (!target && query.data) {
    setTarget(query.data);
  }

  if (target) {
    return <LoadedItemEditor target={target} />;
  }
  return <MissingRecordScreen query={query} namespace="itemEditor" navigationButton="close" />;
}
