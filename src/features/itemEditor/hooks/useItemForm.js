import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useItemDraft } from './useItemDraft';
import { deleteItemRow } from '../../../core/courses/itemRepository';
import { CHOICE_COUNT, validateItem } from '../../../core/courses/itemValidation';
import { saveItem } from '../../../core/courses/saveItem';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../../shared/hooks/useDiscardConfirmation';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * `errorKeys` is empty until the first attempt to save.
 *
 * @typedef {import('./useItemDraft').DraftEditor & {
 *   errorKeys: ReturnType<typeof validateItem>,
 *   submitDraft: () => Promise<void>,
 *   isSaving: boolean,
 *   confirmDeletion: () => Promise<void>,
 * }} ItemForm
 */

function getInitialContent({ sources, item }) {
  const isDeck = sources.every((source) => source.type === 'deck');
  return {
    type: item?.type ?? (isDeck ? 'flashcard' : 'quiz'),
    contentFormat: item?.contentFormat ?? 'plain',
    prompt: item?.prompt ?? '',
    answer: item?.answer ?? '',
    choices: item?.choices ?? Array(CHOICE_COUNT).fill(''),
    correctIndex: item?.correctIndex ?? null,
    explanation: item?.explanation ?? '',
    difficulty: item?.difficulty ?? 2,
  };
}

/**
 * @param {import('../ItemEditorScreen').EditorTarget} target
 * @param {(fieldName: string) => void} onInvalid Receives the first invalid field of a refused save.
 * @returns {ItemForm}
 */
export function useItemForm(target, onInvalid) {
  const { course, item } = target;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { showModal, showSnackbar } = useOverlays();
  const draftEditor = useItemDraft(getInitialContent(target));
  const { content, hasChanges } = draftEditor;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const markSaved = useDiscardConfirmation(hasChanges);
  const errorKeys = validateItem(content);

  function closeEditor(messageKey) {
    markSaved();
    showSnackbar({ message: t(messageKey) });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const [submitDraft, isSaving] = useAsyncAction(async () => {
    setHasSubmitted(true);
    const [invalidFieldName] = Object.keys(errorKeys);
    if (invalidFieldName) {
      runtime.haptics.playWarning();
      onInvalid(invalidFieldName);
      return;
    }
    // An unchanged item is not marked as edited, so Regenerate may still replace it.
    if (hasChanges) {
      await saveItem(runtime, { courseId: course.id, itemId: item?.id }, content);
    }
    closeEditor(item ? 'itemEditor.saved' : 'itemEditor.added');
  });

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'trash-outline',
      title: t('itemEditor.delete.title'),
      message: t('itemEditor.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runtime.database.runTransaction((connection) => deleteItemRow(connection, item.id));
      closeEditor('itemEditor.delete.done');
    }
  });

  return {
    ...draftEditor,
    errorKeys: hasSubmitted ? errorKeys : {},
    submitDraft,
    isSaving,
    confirmDeletion,
  };
}
