// A backup is JSON Lines in UTF-8: a header, one line per batch of rows, and a checksum.
//
//   {"format":"unlatch-backup","version":1,"createdAt":…,"settings":{…},"summary":{…}}
//   {"table":"courses","columns":["id","title",…],"rows":[["…","Cell Biology",…],…]}
//   {"checksum":"…"}
import * as v from 'valibot';

import { BACKUP_TABLES } from './backupTables';
import { InvalidBackupError } from './InvalidBackupError';
import { SETTINGS_SCHEMA } from '../settings/settingsSchema';

/** Increment with any change to `BACKUP_TABLES` or the header, and add a fixture of that version. */
const FORMAT_VERSION = 1;
const FORMAT_NAME = 'unlatch-backup';
const CHECKSUM_LINE_PATTERN = /^\{"checksum":"(\w+)"\}$/;

const HEADER_SCHEMA = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.number(),
  createdAt: v.number(),
  settings: SETTINGS_SCHEMA,
  summary: v.object({
    courseCount: v.number(),
    itemCount: v.number(),
    attemptCount: v.number(),
    balanceMinutes: v.number(),
  }),
});

const BATCH_SCHEMA = v.variant(
  'table',
  Object.entries(BACKUP_TABLES).map(([tableName, { columns }]) =>
    v.object({
      table: v.literal(tableName),
      columns: v.array(v.picklist(columns)),
      rows: v.custom(Array.isArray),
    }),
  ),
);

/** @typedef {import('valibot').InferOutput<typeof HEADER_SCHEMA>} BackupHeader */

/**
 * @typedef {object} RowBatch
 * @property {keyof typeof BACKUP_TABLES} tableName
 * @property {string[]} columns
 * @property {string} rowsJson An array that holds one array of values per row.
 */

function parseLine(schema, line) {
  try {
    return v.parse(schema, JSON.parse(line));
  } catch (cause) {
    throw new InvalidBackupError('altered', { cause });
  }
}

/**
 * @param {Omit<BackupHeader, 'format' | 'version'>} fields
 * @returns {string}
 */
export function formatHeaderLine(fields) {
  const header = { format: FORMAT_NAME, version: FORMAT_VERSION, ...fields };
  return JSON.stringify(v.parse(HEADER_SCHEMA, header));
}

/**
 * @param {string} line
 * @returns {BackupHeader}
 * @throws {InvalidBackupError}
 */
export function parseHeaderLine(line) {
  if (!line.includes(`"${FORMAT_NAME}"`)) {
    throw new InvalidBackupError('foreign');
  }
  if (parseLine(v.pick(HEADER_SCHEMA, ['version']), line).version > FORMAT_VERSION) {
    throw new InvalidBackupError('newer');
  }
  return parseLine(HEADER_SCHEMA, line);
}

/**
 * @param {RowBatch} batch
 * @returns {string}
 */
export function formatBatchLine({ tableName, columns, rowsJson }) {
  return `{"table":"${tableName}","columns":${JSON.stringify(columns)},"rows":${rowsJson}}`;
}

/**
 * @param {string} line
 * @returns {RowBatch} Its table and columns are all listed in `BACKUP_TABLES`.
 * @throws {InvalidBackupError}
 */
export function parseBatchLine(line) {
  const { table, columns, rows } = parseLine(BATCH_SCHEMA, line);
  return { tableName: table, columns, rowsJson: JSON.stringify(rows) };
}

/**
 * Chains SHA-256 over the lines, because expo-crypto has no incremental digest. Line endings are
 * not hashed, so a file that was saved again with CRLF keeps its checksum.
 *
 * @param {(text: string) => Promise<string>} computeSha256
 * @param {string} checksum Of the preceding lines; empty before the first.
 * @param {string} line
 * @returns {Promise<string>}
 */
export function updateChecksum(computeSha256, checksum, line) {
  return computeSha256(checksum + line);
}

/**
 * @param {string} checksum
 * @returns {string}
 */
export function formatChecksumLine(checksum) {
  return JSON.stringify({ checksum });
}

/**
 * @param {string} line
 * @returns {string | null} Null if `line` is not a checksum line.
 */
export function parseChecksumLine(line) {
  return CHECKSUM_LINE_PATTERN.exec(line)?.[1] ?? null;
}
