/** @typedef {import('./foldAnswer').FoldedCharacter} FoldedCharacter */

const MIN_TYPO_WORD_LENGTH = 6;
/** Another first letter often makes another word: million and billion, afferent and efferent. */
const MIN_INITIAL_TYPO_WORD_LENGTH = 11;

/** An ideograph or a Hangul syllable can be a whole word or a number. */
const TYPO_LETTER_PATTERN = /^(?![\p{Script=Han}\p{Script=Hangul}])\p{L}/u;
const OPTIONAL_VOWEL_PATTERN = /^[\u0591-\u05C7\u064B-\u0652]+$/;
/** Roman numerals, and number words that are one letter away from another number. */
const NUMBER_WORD_PATTERN =
  /^[mdclxvi]+$|^(seven|eigh)t[yh]$|^se[st]enta$|^де[вс]ят|^dzie[sw]ie|illion|じゅう|สิบ/;

function hasSameBase(left, right) {
  // "1, 2" equals both "1,2" and "1 2".
  const isListComma = (comma, space) =>
    comma.base === ',' && space.base === ' ' && space.followsComma;
  return left.base === right.base || isListComma(left, right) || isListComma(right, left);
}

/**
 * @param {FoldedCharacter} typed
 * @param {FoldedCharacter} expected
 * @returns {boolean} Vowel signs may be added to unvocalized Arabic and Hebrew.
 */
export function isSameCharacter(typed, expected) {
  const addsVowels = expected.accents === '' && OPTIONAL_VOWEL_PATTERN.test(typed.accents);
  return hasSameBase(typed, expected) && (typed.accents === expected.accents || addsVowels);
}

function isAcceptedCharacter(typed, expected) {
  const omitsAccents = [...typed.accents].every((accent) => expected.accents.includes(accent));
  return (omitsAccents && hasSameBase(typed, expected)) || isSameCharacter(typed, expected);
}

function countAcceptedPrefix(typed, expected) {
  const mismatchIndex = typed.findIndex(
    (character, index) => !expected[index] || !isAcceptedCharacter(character, expected[index]),
  );
  return mismatchIndex === -1 ? typed.length : mismatchIndex;
}

/** Returns what is left of each side without their common prefix and suffix, in reverse order. */
function findMismatch(typed, expected) {
  const startIndex = countAcceptedPrefix(typed, expected);
  const typedRest = typed.slice(startIndex).reverse();
  const expectedRest = expected.slice(startIndex).reverse();
  const suffixLength = countAcceptedPrefix(typedRest, expectedRest);
  return {
    startIndex,
    added: typedRest.slice(suffixLength),
    removed: expectedRest.slice(suffixLength),
  };
}

/** The letters of CH3COOCH3 are symbols. */
function touchesDigit(word, characters) {
  const neighborIndices = [word[0].sourceIndex - 1, word.at(-1).sourceIndex + 1];
  return characters.some(
    ({ base, sourceIndex }) => neighborIndices.includes(sourceIndex) && /\d/.test(base),
  );
}

function isSingleEdit(typed, { startIndex, added, removed }) {
  if (removed.length === 0) {
    // An extra letter before a word or apart from it makes another term: atypical, vitamin D.
    return added.length === 1 && typed[startIndex].wordIndex === typed[startIndex - 1]?.wordIndex;
  }
  const isTransposition =
    added.length === 2 &&
    removed.length === 2 &&
    countAcceptedPrefix([added[1], added[0]], removed) === 2;
  return isTransposition || (removed.length === 1 && added.length <= 1);
}

function isTypo(typed, expected, mismatch) {
  if (!isSingleEdit(typed, mismatch)) {
    return false;
  }
  const { startIndex, added, removed } = mismatch;
  const { wordIndex } = removed[0] ?? expected[startIndex - 1];
  const word = expected.filter((character) => character.wordIndex === wordIndex);
  return (
    word.length >= (removed[0] === word[0] ? MIN_INITIAL_TYPO_WORD_LENGTH : MIN_TYPO_WORD_LENGTH) &&
    [...word, ...added, ...removed].every(({ base }) => TYPO_LETTER_PATTERN.test(base)) &&
    !NUMBER_WORD_PATTERN.test(word.map(({ base }) => base).join('')) &&
    !touchesDigit(word, expected)
  );
}

/**
 * @param {FoldedCharacter[]} typed
 * @param {FoldedCharacter[]} expected
 * @returns {'exact' | 'accent' | 'typo' | 'none'} `accent` if only accents are missing, and `typo`
 *   for one wrong, missing, extra or transposed letter in a long word.
 */
export function getMatchKind(typed, expected) {
  const mismatch = findMismatch(typed, expected);
  if (mismatch.added.length + mismatch.removed.length > 0) {
    return isTypo(typed, expected, mismatch) ? 'typo' : 'none';
  }
  const isExact = typed.every((character, index) => isSameCharacter(character, expected[index]));
  return isExact ? 'exact' : 'accent';
}
