/**
 * A hidden item keeps its progress and is in no queue.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'database'>} runtime
 * @param {string} itemId
 * @param {boolean} isHidden
 * @returns {Promise<void>}
 */
export async function setItemHidden({ database }, itemId, isHidden) {
  await database.runTransaction((connection) =>
    connection.runAsync('UPDATE items SET isSuspended = ? WHERE id = ?', [isHidden, itemId]),
  );
}
