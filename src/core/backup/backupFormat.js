// A backup is lines of JSON in UTF-8: a header, one line per batch of rows, one per media file, and
// a checksum. A media line is followed by the file's raw bytes, since Base64 is slow without a JIT.
//
//   {"format":"unlatch-backup","version":2,"schemaVersion":7,"createdAt":…,"stores":{…},…}
//   {"table":"courses","columns":["id","title",…],"rows":[["…","Cell Biology",…],…]}
//   {"media":"….jpg","byteCount":48213}
//   {"checksum":"…"}
import * as v from 'valibot';

import { InvalidBackupError } from './InvalidBackupError';
import { SCHEMA_VERSION } from '../../platform/database/migrateDatabase';
import { isMediaName, MAX_MEDIA_BYTE_COUNT } from '../content/media/mediaNames';

/** Increment it, and add a fixture, when the kinds of line change. A migration does not change it. */
const FORMAT_VERSION = 2;
const FORMAT_NAME = 'unlatch-backup';
/** Of every version 1 backup, whose header does not state it. */
const FIRST_SCHEMA_VERSION = 5;
const CHECKSUM_LINE_PATTERN = /^\{"checksum":"(\w+)"\}$/;
const MEDIA_LINE_PATTERN = /^\{"media":"([\w.]+)","byteCount":(\d+)\}$/;

const HEADER_SCHEMA = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.number(),
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(FIRST_SCHEMA_VERSION)),
  createdAt: v.number(),
  stores: v.record(v.string(), v.object({ version: v.number(), state: v.looseObject({}) })),
  summary: v.object({
    courseCount: v.number(),
    itemCount: v.number(),
    attemptCount: v.number(),
    balanceMinutes: v.number(),
  }),
});

const BATCH_SCHEMA = v.object({
  table: v.string(),
  columns: v.pipe(v.array(v.string()), v.nonEmpty()),
  rows: v.custom(Array.isArray),
});

/** @typedef {import('valibot').InferOutput<typeof HEADER_SCHEMA>} BackupHeader */

/**
 * @typedef {object} RowBatch
 * @property {string} tableName
 * @property {string[]} columnNames
 * @property {string} rowsJson An array that holds one array of values per row.
 */

/** @typedef {{ line: string, media?: { name: string, bytes: Uint8Array } }} BackupEntry */

function upgradeHeader(header) {
  if (header.version !== 1) {
    return header;
  }
  const stores = { settings: { version: 1, state: header.settings } };
  return { ...header, schemaVersion: FIRST_SCHEMA_VERSION, stores };
}

function parseLine(schema, line) {
  try {
    return v.parse(schema, JSON.parse(line));
  } catch (cause) {
    throw new InvalidBackupError('altered', { cause });
  }
}

/**
 * @param {Omit<BackupHeader, 'format' | 'version' | 'schemaVersion'>} fields
 * @returns {string}
 */
export function formatHeaderLine(fields) {
  const header = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    ...fields,
  };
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
  const { version, schemaVersion } = parseLine(v.looseObject({}), line);
  if (version > FORMAT_VERSION || schemaVersion > SCHEMA_VERSION) {
    throw new InvalidBackupError('newer');
  }
  return parseLine(v.pipe(v.looseObject({}), v.transform(upgradeHeader), HEADER_SCHEMA), line);
}

/**
 * @param {RowBatch} batch
 * @returns {string}
 */
export function formatBatchLine({ tableName, columnNames, rowsJson }) {
  return `{"table":"${tableName}","columns":${JSON.stringify(columnNames)},"rows":${rowsJson}}`;
}

/**
 * @param {string} line
 * @returns {RowBatch}
 * @throws {InvalidBackupError}
 */
export function parseBatchLine(line) {
  const { table, columns, rows } = parseLine(BATCH_SCHEMA, line);
  return { tableName: table, columnNames: columns, rowsJson: JSON.stringify(rows) };
}

/**
 * @param {BackupEntry['media']} media Its name is the hash of its bytes, so the checksum covers both.
 * @returns {string}
 */
export function formatMediaLine({ name, bytes }) {
  return JSON.stringify({ media: name, byteCount: bytes.length });
}

/**
 * @param {string} line
 * @returns {{ name: string, byteCount: number } | null} Null if `line` is not a media line.
 * @throws {InvalidBackupError}
 */
export function parseMediaLine(line) {
  const [, name, byteCount] = MEDIA_LINE_PATTERN.exec(line) ?? [];
  if (name && (!isMediaName(name) || Number(byteCount) > MAX_MEDIA_BYTE_COUNT)) {
    throw new InvalidBackupError('altered');
  }
  return name ? { name, byteCount: Number(byteCount) } : null;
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
