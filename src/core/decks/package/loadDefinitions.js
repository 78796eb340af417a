import { decodeMessage } from './decodeMessage';
import { decodePackagePart } from '../DeckError';

const CLOZE_KIND = 1;

/**
 * @typedef {object} NoteType
 * @property {string} name
 * @property {boolean} isCloze
 * @property {string} css
 * @property {string[]} fieldNames
 * @property {{ name: string, front: string, back: string }[]} templates
 */

function parseJsonNoteType(json) {
  const { name, type, css = '', flds, tmpls } = JSON.parse(json);
  return {
    name: String(name),
    isCloze: type === CLOZE_KIND,
    css: String(css),
    fieldNames: flds.map((field) => field.name),
    templates: tmpls.map((template) => ({
      name: String(template.name),
      front: String(template.qfmt),
      back: String(template.afmt),
    })),
  };
}

/** Schema 11 keeps note types and decks as JSON objects, keyed by id, in the only row of `col`. */
const JSON_SCHEMA = {
  deckQuery: `SELECT CAST(key AS INTEGER) AS id, value ->> 'name' AS name
    FROM col, json_each(col.decks)`,
  noteTypeQuery: `SELECT CAST(key AS INTEGER) AS id, value AS json FROM col, json_each(col.models)
    WHERE CAST(key AS INTEGER) IN (SELECT mid FROM notes)`,
  loadNoteType: async (collection, { json }) =>
    decodePackagePart('A note type', () => parseJsonNoteType(json)),
};

/** Schema 18 has a table for each, with protobuf in the `config` columns. */
const TABLE_SCHEMA = {
  deckQuery: "SELECT id, replace(name, char(31), '::') AS name FROM decks",
  noteTypeQuery: 'SELECT id, name, config FROM notetypes WHERE id IN (SELECT mid FROM notes)',
  async loadNoteType({ selectRows }, { id, name, config }) {
    const selectChildRows = (tableName) =>
      selectRows(`SELECT name, config FROM ${tableName} WHERE ntid = ? ORDER BY ord`, [id]);
    const { 1: kinds, 3: styleSheets } = decodeMessage(config, {
      1: 'readVarint',
      3: 'readString',
    });
    return {
      name,
      isCloze: kinds[0] === CLOZE_KIND,
      css: styleSheets.join(''),
      fieldNames: (await selectChildRows('fields')).map((field) => field.name),
      templates: (await selectChildRows('templates')).map((template) => {
        const sides = decodeMessage(template.config, { 1: 'readString', 2: 'readString' });
        return { name: template.name, front: sides[1].join(''), back: sides[2].join('') };
      }),
    };
  },
};

/**
 * @param {import('./openCollection').Collection} collection
 * @param {import('../createProgressReporter').ProgressReporter} reportProgress
 * @returns {Promise<{ deckNames: Map<number, string>, noteTypes: Map<number, NoteType> }>} By id. In
 *   a deck's name, `::` precedes each subdeck.
 */
export async function loadDefinitions(collection, reportProgress) {
  const { selectRows } = collection;
  const noteTypeTables = await selectRows("SELECT 1 FROM sqlite_master WHERE name = 'notetypes'");
  const schema = noteTypeTables.length > 0 ? TABLE_SCHEMA : JSON_SCHEMA;

  const noteTypes = new Map();
  for (const row of await selectRows(schema.noteTypeQuery)) {
    noteTypes.set(row.id, await schema.loadNoteType(collection, row));
    await reportProgress();
  }
  const decks = await selectRows(schema.deckQuery);
  return { deckNames: new Map(decks.map(({ id, name }) => [id, String(name)])), noteTypes };
}
