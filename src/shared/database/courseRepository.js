/**
 * @param {import('./openDatabase').Connection} connection
 * @returns {Promise<{ courseCount: number, processingCount: number, failedCount: number }>}
 */
export function countCourses(connection) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS courseCount,
       COUNT(*) FILTER (WHERE status = 'processing') AS processingCount,
       COUNT(*) FILTER (WHERE status = 'failed') AS failedCount
     FROM courses`,
  );
}
