/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string} itemId
 * @param {import('../courses/itemRepository').ReviewState} reviewState
 * @returns {Promise<void>}
 */
export async function updateReviewState(connection, itemId, reviewState) {
  const { ease, intervalDays, repetitions, lapses, dueDate, lastEarnedAt, lastFailedAt } =
    reviewState;
  await connection.runAsync(
    `UPDATE items SET ease = ?, intervalDays = ?, repetitions = ?, lapses = ?, dueDate = ?,
       lastEarnedAt = ?, lastFailedAt = ?
     WHERE id = ?`,
    [ease, intervalDays, repetitions, lapses, dueDate, lastEarnedAt, lastFailedAt, itemId],
  );
}
