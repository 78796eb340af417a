/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

async function dropSchemaObjects(connection, types) {
  const objects = await connection.getAllAsync(
    `SELECT type, name, sql FROM sqlite_schema
     WHERE type IN (SELECT value FROM json_each(?)) AND name NOT LIKE 'sqlite%'`,
    [JSON.stringify(types)],
  );
  await connection.execAsync(objects.map(({ type, name }) => `DROP ${type} ${name};`).join('\n'));
  return objects;
}

/**
 * Returns the database to its state before the first migration.
 *
 * @param {Connection} connection In `runBulkTransaction`.
 * @returns {Promise<void>}
 */
export async function dropSchema(connection) {
  await dropSchemaObjects(connection, ['view', 'table']);
}

/**
 * Drops the secondary indexes and the triggers around `insertData`. Building an index from sorted
 * keys writes each page once, whereas inserting random keys rewrites a page for nearly every row.
 * The rows that a trigger wrote are part of the data.
 *
 * @param {Connection} connection In a transaction, whose rollback restores them.
 * @param {() => Promise<void>} insertData
 * @returns {Promise<void>}
 */
export async function runBulkInsert(connection, insertData) {
  const objects = await dropSchemaObjects(connection, ['index', 'trigger']);
  await insertData();
  for (const { sql } of objects) {
    await connection.execAsync(sql);
  }
}
