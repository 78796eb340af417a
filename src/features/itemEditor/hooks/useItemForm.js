import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteItemRow } from '../../../core/courses/itemRepository';
import { CHOICE_COUNT, validateItem } from '../../../core/courses/itemValidation';
import { saveItem } from '../../../core/courses/saveItem';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../../shared/hooks/useDiscardConfirmation';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** @typedef {import('../../../core/courses/itemValidation').ItemContent} ItemContent */

/**
 * @typedef {object} ItemForm
 * @property {ItemContent} draft Has the fields of every type, so that a change of type loses no text.
 * @property {ReturnType<typeof validateItem>} errorKeys Empty until the first attempt to save.
 * @property {(changes: Partial<ItemContent>) => void} changeDraft
 * @property {() => Promise<void>} submitDraft
 * @property {boolean} isSaving
 * @property {() => Promise<void>} confirmDeletion
 */

function createDraft({ sources, item }) {
  const isDeck = sources.every((source) => source.type === 'deck');
  return {
    type: item?.type ?? (isDeck ? 'flashcard' : 'quiz'),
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
  const [draft, setDraft] = useState(() => createDraft(target));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(createDraft(target));
  const markSaved = useDiscardConfirmation(hasChanges);
  const errorKeys = validateItem(draft);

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
      await saveItem(runtime, { courseId: course.id, itemId: item?.id }, draft);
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
    draft,
    errorKeys: hasSubmitted ? errorKeys : {},
    changeDraft: (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes })),
    submitDraft,
    isSaving,
    confirmDeletion,
  };
}
