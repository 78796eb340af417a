import { useMemo, useRef, useState } from 'react';

import {
  applyMarkup,
  createItemDraft,
  getDraftContent,
  getFieldText,
  insertPicture,
  setFieldText,
} from '../../../core/content/editing/itemDraft';

/** @typedef {import('../../../core/content/editing/itemDraft').FieldKey} FieldKey */
/** @typedef {import('../../../core/content/editing/itemDraft').Selection} Selection */
/** @typedef {import('../../../core/courses/itemValidation').ItemContent} ItemContent */

/**
 * @typedef {object} DraftEditor
 * @property {import('../../../core/content/editing/itemDraft').ItemDraft} draft
 * @property {ItemContent} content The draft as it would be stored.
 * @property {boolean} hasChanges
 * @property {(changes: Partial<ItemContent>) => void} changeDraft For the fields that are not text.
 * @property {(fieldKey: FieldKey, text: string) => void} changeFieldText
 * @property {(fieldKey: FieldKey, selection?: Selection) => void} recordCursor Without `selection`,
 *   records that the field has the focus.
 * @property {{ fieldKey: FieldKey, selection: Selection } | null} requestedCursor Where a toolbar
 *   button moved the cursor, until the field reports a change.
 * @property {(markupName: string) => void} applyMarkup
 * @property {(mediaName: string) => void} insertPicture
 */

/**
 * @param {ItemContent} initialContent Has the fields of every type, so that a change of type loses no text.
 * @returns {DraftEditor}
 */
export function useItemDraft(initialContent) {
  const [initialDraft] = useState(() => createItemDraft(initialContent));
  const [draft, setDraft] = useState(initialDraft);
  const [requestedCursor, setRequestedCursor] = useState(null);
  const cursorRef = useRef({ fieldKey: 'prompt', selections: {} });
  const content = useMemo(() => getDraftContent(draft), [draft]);

  function getCursor() {
    const { fieldKey, selections } = cursorRef.current;
    const { length } = getFieldText(draft, fieldKey);
    return { fieldKey, selection: selections[fieldKey] ?? { start: length, end: length } };
  }

  return {
    draft,
    content,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    requestedCursor,
    changeDraft(changes) {
      // Another type may not show the field that had the focus.
      if (changes.type) {
        cursorRef.current.fieldKey = 'prompt';
      }
      setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
    },
    changeFieldText(fieldKey, text) {
      setRequestedCursor(null);
      setDraft((previousDraft) => setFieldText(previousDraft, fieldKey, text));
    },
    recordCursor(fieldKey, selection) {
      if (selection) {
        cursorRef.current.selections[fieldKey] = selection;
        setRequestedCursor(null);
      } else {
        cursorRef.current.fieldKey = fieldKey;
      }
    },
    applyMarkup(markupName) {
      const { fieldKey, selection } = getCursor();
      const edit = applyMarkup(draft, fieldKey, selection, markupName);
      cursorRef.current.selections[fieldKey] = edit.selection;
      setDraft(edit.draft);
      setRequestedCursor({ fieldKey, selection: edit.selection });
    },
    insertPicture(mediaName) {
      const { fieldKey, selection } = getCursor();
      setDraft(
        (previousDraft) => insertPicture(previousDraft, fieldKey, selection, mediaName).draft,
      );
    },
  };
}
