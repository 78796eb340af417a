import { selectRows } from './createTestRuntime';
import { formatChecksumLine, updateChecksum } from '../src/core/backup/backupFormat';
import { listTableNames } from '../src/core/backup/collectionRepository';
import { restoreBackup } from '../src/core/backup/restoreBackup';
import { writeBackup } from '../src/core/backup/writeBackup';
import { loadSettingsStore } from '../src/core/settings/settingsStore';

/** @typedef {import('../src/core/createRuntime').Runtime} Runtime */

/**
 * @param {Runtime} runtime
 * @returns {Promise<string>} The content of a new backup.
 */
export async function writeBackupText(runtime) {
  const { uri } = await writeBackup(runtime, { now: Date.now() });
  return new TextDecoder().decode(await runtime.documents.readDocumentBytes(uri));
}

/**
 * @param {Runtime} runtime
 * @param {string | Uint8Array} content
 * @returns {Promise<import('../src/platform/services/documentService').PickedDocument>}
 */
export function pickBackupDocument({ documents }, content) {
  documents.setNextDocument('backup.jsonl', content);
  return documents.pickDocument();
}

/**
 * @param {Runtime} runtime
 * @param {string} text
 * @param {Parameters<typeof restoreBackup>[2]} [listeners]
 * @returns {Promise<void>}
 */
export async function restoreBackupText(runtime, text, listeners) {
  await restoreBackup(runtime, await pickBackupDocument(runtime, text), listeners);
}

/**
 * @param {Runtime} runtime
 * @param {string} text An edited backup.
 * @returns {Promise<string>} `text` with a checksum that matches it.
 */
export async function replaceChecksum({ computeSha256 }, text) {
  const lines = text.trim().split('\n').slice(0, -1);
  let checksum = '';
  for (const line of lines) {
    checksum = await updateChecksum(computeSha256, checksum, line);
  }
  return [...lines, formatChecksumLine(checksum)].join('\n');
}

/**
 * @param {Runtime} runtime
 * @returns {Promise<{ schema: object[], settings: object, tables: Record<string, object[]> }>}
 *   `tables` holds every row in storage order.
 */
export async function readStoredData(runtime) {
  const tables = {};
  for (const tableName of await runtime.database.runRead(listTableNames)) {
    tables[tableName] = await selectRows(runtime, `SELECT * FROM ${tableName} NOT INDEXED`);
  }
  const schema = await selectRows(
    runtime,
    'SELECT name, sql, user_version FROM sqlite_schema, pragma_user_version ORDER BY name',
  );
  return {
    schema,
    settings: (await loadSettingsStore(runtime.keyValueStorage)).getState(),
    tables,
  };
}
