import { updateRows } from '../../platform/database/updateRows';
import { linkItemMedia } from '../content/media/mediaRepository';
import { deleteItemRow } from '../courses/itemRepository';

// Turning both directions off clears `wasReversed` and suspends the reverse, which is not a choice
// about the deck's own card. In a text deck, `noteKey` is the `cardKey` of the note's first card.
const SELECT_DUPLICATES_SQL = `
  SELECT reverse.id, content.prompt, content.answer, content.explanation, content.contentFormat,
    content.isCheckable, reverse.noteKey, MIN(deckItem.id) AS deckItemId,
    reverse.isSuspended AND original.wasReversed AS isSuspended,
    reverse.dueDate IS NOT NULL OR reverse.isEdited OR reverse.isSuspended AS hasStudentChanges
  FROM deck_cards
  CROSS JOIN items AS reverse INDEXED BY items_by_original ON reverse.reverseOfId = deck_cards.itemId
  CROSS JOIN items AS original ON original.id = reverse.reverseOfId
  CROSS JOIN items AS deckItem INDEXED BY items_by_note
    ON deckItem.noteKey IN (reverse.noteKey, cardKey) AND deckItem.courseId = reverse.courseId
  CROSS JOIN items AS content ON content.id = IIF(reverse.isEdited, reverse.id, deckItem.id)
  WHERE deck_cards.sourceId = ? AND deckItem.sourceId = original.sourceId
    AND deckItem.id NOT IN (original.id, reverse.id) AND deckItem.prompt = original.answer
    AND NOT deckItem.isEdited
    AND NOT EXISTS (SELECT 1 FROM attempts WHERE itemId = deckItem.id AND kind IS NOT 'imported')
  GROUP BY reverse.id`;

/** One scan for all items, because `deck_cards` has no index on `itemId`. */
async function loadCardKeysByItemId(connection, sourceId, itemIds) {
  const rows = await connection.getAllAsync(
    `SELECT itemId, cardKey FROM deck_cards
     WHERE sourceId = ? AND itemId IN (SELECT value FROM json_each(?))`,
    [sourceId, JSON.stringify(itemIds)],
  );
  return new Map(rows.map(({ itemId, cardKey }) => [itemId, cardKey]));
}

/**
 * Leaves one item where a deck now has the reverse that the app made for the same note. The app's
 * item becomes the deck's card if the student answered, edited or hid it, and is deleted otherwise.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection In a transaction.
 * @param {string} sourceId
 * @returns {Promise<void>}
 */
export async function mergeDuplicateReverses(connection, sourceId) {
  const duplicates = await connection.getAllAsync(SELECT_DUPLICATES_SQL, [sourceId]);
  const deckItemIds = duplicates.map((duplicate) => duplicate.deckItemId);
  const cardKeysByItemId = await loadCardKeysByItemId(connection, sourceId, deckItemIds);
  for (const { id, deckItemId, noteKey, hasStudentChanges, ...columns } of duplicates) {
    if (hasStudentChanges) {
      const cardKey = cardKeysByItemId.get(deckItemId);
      await updateRows(connection, 'items', { id }, { ...columns, reverseOfId: null });
      await updateRows(connection, 'deck_cards', { cardKey, sourceId }, { itemId: id });
      await linkItemMedia(connection, [{ ...columns, id }]);
      await deleteItemRow(connection, deckItemId);
    } else {
      await updateRows(connection, 'items', { id: deckItemId }, { noteKey });
      await deleteItemRow(connection, id);
    }
  }
}
