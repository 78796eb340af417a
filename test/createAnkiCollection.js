import { PbfWriter } from 'pbf';

import { openSqlJsConnection } from './openSqlJsConnection';
import { insertRows } from '../src/platform/database/insertRows';

/** Local 04:00 on 1 March 2027, so that day number 10 is 11 March. */
const CREATED_AT_SECONDS = new Date(2027, 2, 1, 4).getTime() / 1000;

export const BASIC_NOTE_TYPE = {
  fields: ['Front', 'Back'],
  templates: [['{{Front}}', '{{FrontSide}}<hr id=answer>{{Back}}']],
};
export const REVERSED_NOTE_TYPE = {
  ...BASIC_NOTE_TYPE,
  templates: [...BASIC_NOTE_TYPE.templates, ['{{Back}}', '{{FrontSide}}<hr id=answer>{{Front}}']],
};
export const CLOZE_NOTE_TYPE = {
  isCloze: true,
  fields: ['Text', 'Extra'],
  templates: [['{{cloze:Text}}', '{{cloze:Text}}<br>{{Extra}}']],
};

const CARD_DEFAULTS = { type: 0, queue: 0, due: 0, ivl: 0, factor: 0, lapses: 0, odue: 0, odid: 0 };
const SHARED_TABLES = `
  CREATE TABLE col (crt, models, decks);
  CREATE TABLE notes (id INTEGER PRIMARY KEY, guid, mid, mod, tags, flds);
  CREATE TABLE cards (id INTEGER PRIMARY KEY, nid, did, ord, ${Object.keys(CARD_DEFAULTS)});
  CREATE TABLE revlog (id INTEGER PRIMARY KEY, cid INTEGER, ease, ivl, time);
  CREATE INDEX ix_revlog_cid ON revlog (cid);
`;
const SCHEMA_18_TABLES = `
  CREATE TABLE decks (id INTEGER PRIMARY KEY, name COLLATE NOCASE UNIQUE);
  CREATE TABLE notetypes (id INTEGER PRIMARY KEY, name COLLATE NOCASE, config);
  CREATE TABLE fields (ntid, ord, name COLLATE NOCASE, config, PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
  CREATE TABLE templates (ntid, ord, name COLLATE NOCASE, config, PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
`;

/**
 * @typedef {object} TestNote
 * @property {string[]} fields
 * @property {typeof CLOZE_NOTE_TYPE & { css?: string }} [noteType] Defaults to `BASIC_NOTE_TYPE`.
 * @property {string} [deck]
 * @property {string} [guid]
 * @property {number} [mod] Unix seconds.
 * @property {string} [tags]
 * @property {(Partial<typeof CARD_DEFAULTS> & { ord?: number, reviews?: object[] })[]} [cards]
 *   Defaults to one new card per template.
 */

/**
 * @param {[number, string | number | Uint8Array][]} fields Field numbers with their values.
 * @returns {Uint8Array} A Protocol Buffers message.
 */
export function encodeMessage(fields) {
  const methodsByType = {
    string: 'writeStringField',
    number: 'writeVarintField',
    object: 'writeBytesField',
  };
  const writer = new PbfWriter();
  fields.forEach(([fieldNumber, value]) => writer[methodsByType[typeof value]](fieldNumber, value));
  return writer.finish();
}

function getId(values, value) {
  return values.indexOf(value) + 1 || values.push(value);
}

async function insertNotes(connection, notes) {
  const definitions = { noteTypes: [], deckNames: [] };
  const tables = { notes: [], cards: [], revlog: [] };
  for (const { fields, noteType = BASIC_NOTE_TYPE, deck = 'Animals', cards, ...columns } of notes) {
    const nid = tables.notes.length + 1;
    const mid = getId(definitions.noteTypes, noteType);
    const did = getId(definitions.deckNames, deck);
    const flds = fields.join('\u001F');
    tables.notes.push({ id: nid, guid: `guid${nid}`, mid, mod: 1, tags: '', flds, ...columns });
    (cards ?? noteType.templates.map(() => ({}))).forEach(({ reviews = [], ...card }, ord) => {
      const cid = tables.cards.length + 1;
      tables.cards.push({ id: cid, nid, did, ord, ...CARD_DEFAULTS, ...card });
      tables.revlog.push(
        ...reviews.map((review) => ({ cid, ease: 3, ivl: 1, time: 4000, ...review })),
      );
    });
  }
  for (const [tableName, rows] of Object.entries(tables)) {
    await insertRows(connection, tableName, rows);
  }
  return definitions;
}

function writeSchema11Definitions(connection, { noteTypes, deckNames }) {
  const formatById = (values) =>
    JSON.stringify(Object.fromEntries(values.map((value, index) => [index + 1, value])));
  const models = noteTypes.map(({ isCloze = false, css, fields, templates }) => ({
    name: 'Note type',
    type: Number(isCloze),
    css,
    flds: fields.map((name) => ({ name })),
    tmpls: templates.map(([qfmt, afmt], ord) => ({ name: `Card ${ord + 1}`, qfmt, afmt })),
  }));
  return connection.runAsync('UPDATE col SET models = ?, decks = ?', [
    formatById(models),
    formatById(deckNames.map((name) => ({ name }))),
  ]);
}

async function writeSchema18Definitions(connection, { noteTypes, deckNames }) {
  await connection.execAsync(SCHEMA_18_TABLES);
  const decks = deckNames.map((name) => ({ name: name.replaceAll('::', '\u001F') }));
  await insertRows(connection, 'decks', decks);
  for (const [index, { isCloze = false, css = '', fields, templates }] of noteTypes.entries()) {
    const ntid = index + 1;
    const config = encodeMessage(Object.entries({ 1: Number(isCloze), 3: css }));
    const templateRows = templates.map(([front, back], ord) => ({
      ntid,
      ord,
      name: `Card ${ord + 1}`,
      config: encodeMessage(Object.entries({ 1: front, 2: back, 8: 12345 })),
    }));
    await insertRows(connection, 'notetypes', [{ name: 'Note type', config }]);
    await insertRows(
      connection,
      'fields',
      fields.map((name, ord) => ({ ntid, ord, name })),
    );
    await insertRows(connection, 'templates', templateRows);
  }
  await connection.execAsync(`
    PRAGMA writable_schema = ON;
    UPDATE sqlite_master SET sql = replace(sql, 'NOCASE', 'unicase');
  `);
}

/**
 * @param {TestNote[]} notes
 * @param {11 | 18} schemaVersion
 * @returns {Promise<Uint8Array>} A SQLite file with the columns that the app reads.
 */
export async function createAnkiCollection(notes, schemaVersion) {
  const connection = await openSqlJsConnection();
  await connection.execAsync(SHARED_TABLES);
  await insertRows(connection, 'col', [{ crt: CREATED_AT_SECONDS, models: '', decks: '' }]);
  const definitions = await insertNotes(connection, notes);
  if (schemaVersion === 11) {
    await writeSchema11Definitions(connection, definitions);
    return connection.serializeAsync();
  }
  await writeSchema18Definitions(connection, definitions);
  // Bytes 18 and 19 declare a write-ahead log.
  return (await connection.serializeAsync()).fill(2, 18, 20);
}
