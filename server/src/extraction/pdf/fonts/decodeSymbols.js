import {
  ADOBE_SYMBOL_ENCODING,
  AMS_A_ENCODING,
  AMS_B_ENCODING,
  MATH_EXTENSION_ENCODING,
  MATH_ITALIC_ENCODING,
  MATH_SYMBOL_ENCODING,
} from './symbolEncodings.js';

/**
 * A font whose encoding is fixed, so that its text does not depend on the PDF's Unicode map.
 *
 * @typedef {object} SymbolFont
 * @property {RegExp} namePattern
 * @property {import('./symbolEncodings.js').Encoding} encoding
 * @property {RegExp} rawCodePattern Characters that the font lacks. A Unicode map that gives one of
 *   them only repeats the character code.
 */

/** @type {SymbolFont[]} */
const SYMBOL_FONTS = [
  {
    namePattern: /^(?:cm|eu|tx|px)ex\d*$|Math.*Extension/i,
    encoding: MATH_EXTENSION_ENCODING,
    rawCodePattern: /[\w!-'@\uF8EB-\uF8FE]/,
  },
  {
    namePattern: /^(?:cmb?|txb?|pxb?)sy\d*$|Math.*-Symbols?-?\d*$|^LMMathSymbols/i,
    encoding: MATH_SYMBOL_ENCODING,
    rawCodePattern: /[\da-z!-&():;?@[\]^_`⇥⇤⇧⌥⌦⌘✓◆\uF8FF⇠⇡⇢⌧]/,
  },
  {
    namePattern: /^cmmib?\d*$|^LMMathItalic/i,
    encoding: MATH_ITALIC_ENCODING,
    rawCodePattern: /[!-':;=?@`⇥⇤⇧⌃⌦↵✏⇣⌘✓◆\uF8FF⌫⇠⇡⇢⌧]/,
  },
  { namePattern: /^msam\d*$/i, encoding: AMS_A_ENCODING, rawCodePattern: /[!-~⇤⌅]/ },
  { namePattern: /^msbm\d*$/i, encoding: AMS_B_ENCODING, rawCodePattern: /[!-~]/ },
  { namePattern: /^Symbol/i, encoding: ADOBE_SYMBOL_ENCODING, rawCodePattern: /[\uF020-\uF0FF]/ },
];

const CODE_BY_CHARACTER = {
  // macOS maps codes below 32 to the keyboard symbols of its system font.
  '⇥': 0x02,
  '⇤': 0x03,
  '⌅': 0x04,
  '⇧': 0x05,
  '⌃': 0x06,
  '⌥': 0x07,
  '⌦': 0x0a,
  '↵': 0x0b,
  '✏': 0x0f,
  '⇣': 0x10,
  '⌘': 0x11,
  '✓': 0x12,
  '◆': 0x13,
  '\uF8FF': 0x14,
  '⌫': 0x17,
  '⇠': 0x18,
  '⇡': 0x19,
  '⇢': 0x1a,
  '⌧': 0x1c,
  // Adobe's private-use values for the top pieces of tall delimiters.
  '\uF8EB': 0x30,
  '\uF8F6': 0x31,
  '\uF8EE': 0x32,
  '\uF8F9': 0x33,
  '\uF8F1': 0x38,
  '\uF8FC': 0x39,
};

// Ranges that repeat lower codes: two in TeX's Type 1 fonts, and the symbol range of Windows.
const ALIAS_RANGES = [
  { first: 161, last: 170, offset: 161 },
  { first: 173, last: 195, offset: 163 },
  { first: 0xf020, last: 0xf0ff, offset: 0xf000 },
];

/**
 * @param {string} fontName With or without a subset prefix, such as `ABCDEF+`.
 * @returns {SymbolFont | undefined}
 */
export function findSymbolFont(fontName) {
  const baseName = fontName.replace(/^[A-Z]{6}\+/, '');
  return SYMBOL_FONTS.find(({ namePattern }) => namePattern.test(baseName));
}

/**
 * @param {string} text As PDFium returns it.
 * @param {SymbolFont} font
 * @param {boolean} isUnmapped `text` consists of character codes.
 * @returns {string} The symbols that the page shows.
 */
export function decodeSymbols(text, { encoding, rawCodePattern }, isUnmapped) {
  let decodedText = '';
  for (const character of text) {
    // PDFium does not report code 0 as unmapped.
    const isRawCode = isUnmapped || character === '\0' || rawCodePattern.test(character);
    decodedText += isRawCode ? (encoding[getCharacterCode(character)] ?? '') : character;
  }
  return decodedText;
}

function getCharacterCode(character) {
  const code = CODE_BY_CHARACTER[character] ?? character.charCodeAt(0);
  const aliasRange = ALIAS_RANGES.find(({ first, last }) => code >= first && code <= last);
  return code - (aliasRange?.offset ?? 0);
}
