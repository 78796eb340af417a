const COLUMN_NAMES = [
  'ease',
  'intervalDays',
  'repetitions',
  'lapses',
  'dueDate',
  'firstAnsweredAt',
  'lastReviewedAt',
  'lastEarnedAt',
  'lastFailedAt',
];

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string} itemId
 * @param {import('../courses/itemRepository').ReviewState} reviewState
 * @returns {Promise<void>}
 */
export async function updateReviewState(connection, itemId, reviewState) {
  await connection.runAsync(
    `UPDATE items SET ${COLUMN_NAMES.map((name) => `${name} = ?`).join(', ')} WHERE id = ?`,
    [...COLUMN_NAMES.map((name) => reviewState[name]), itemId],
  );
}
