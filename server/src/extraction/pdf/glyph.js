/**
 * A character, or adjacent left-to-right letters of one text object: those need no positions of
 * their own. Positions are in points along and across the text direction, so rotated text needs no
 * special case.
 *
 * @typedef {object} Glyph
 * @property {string} text
 * @property {boolean} isGenerated A space or line break that PDFium inferred. It has no position.
 * @property {boolean} [isUnmapped] The font has no Unicode value for it; `text` is its raw code.
 * @property {boolean} [isSymbol] It is set in a SymbolFont, and `text` is decoded.
 * @property {number} [objectId] Shared by the characters of one text object.
 * @property {number} [spanId] Shared by the characters of one ActualText span; otherwise 0.
 * @property {number} [left]
 * @property {number} [right]
 * @property {number} [baseline] Increases upwards.
 * @property {number} [fontSize]
 */

/** @type {Glyph} */
export const GENERATED_SPACE = { text: ' ', isGenerated: true };

/** @type {Glyph} */
export const GENERATED_LINE_BREAK = { text: '\n', isGenerated: true };
