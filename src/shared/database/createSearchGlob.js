/** Latin, Greek and Cyrillic with their extensions: the blocks that have accented letters. */
const ACCENTED_CODE_POINT_RANGES = [
  [0x41, 0x52f],
  [0x1e00, 0x1fff],
];
const INTERCHANGEABLE_CHARACTERS = ["'‘’", '"“”', ' \n\u00A0\u202F'];
const GLOB_METACHARACTERS = '*?[';

let lettersByBaseLetter;

function getBaseLetter(character) {
  return character.normalize('NFD')[0].toUpperCase();
}

function indexLetters() {
  const index = new Map();
  for (const [firstCodePoint, lastCodePoint] of ACCENTED_CODE_POINT_RANGES) {
    for (let codePoint = firstCodePoint; codePoint <= lastCodePoint; codePoint += 1) {
      const character = String.fromCodePoint(codePoint);
      const baseLetter = getBaseLetter(character);
      index.set(baseLetter, (index.get(baseLetter) ?? '') + character);
    }
  }
  return index;
}

function createCharacterGlob(character) {
  lettersByBaseLetter ??= indexLetters();
  const caseVariants = [character, character.toLowerCase(), character.toUpperCase()];
  const variants = new Set([
    // The upper case of `ß` is `SS`, which a character class cannot hold.
    ...caseVariants.filter((variant) => variant.length === character.length),
    ...(lettersByBaseLetter.get(getBaseLetter(character)) ?? ''),
    ...(INTERCHANGEABLE_CHARACTERS.find((group) => group.includes(character)) ?? ''),
  ]);
  const needsClass = variants.size > 1 || GLOB_METACHARACTERS.includes(character);
  return needsClass ? `[${[...variants].join('')}]` : character;
}

/**
 * Returns a GLOB pattern for the strings that contain `searchText`, ignoring case and accents.
 * SQLite's LIKE folds the case of ASCII only, whereas GLOB's character classes take any code point.
 *
 * @param {string} searchText Every character is literal.
 * @returns {string}
 */
export function createSearchGlob(searchText) {
  return `*${[...searchText.trim().normalize('NFC')].map(createCharacterGlob).join('')}*`;
}
