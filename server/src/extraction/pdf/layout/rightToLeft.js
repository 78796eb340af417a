import { countMatchedCharacters } from '../../countMatchedCharacters.js';
import { GENERATED_SPACE } from '../glyph.js';
import { appendGlyph, createRun, hasWordGap } from './glyphRun.js';

// PDFium returns each right-to-left word in logical order, but reverses the Latin words between
// them and misorders brackets and the punctuation beside numbers. Such a line is therefore sorted
// into visual order, with its words intact, and the logical order is derived from that.

const RTL_LETTER = String.raw`[[\p{sc=Arab}\p{sc=Hebr}\p{sc=Syrc}\p{sc=Thaa}\u0640]&&\p{L}]`;
const LTR_LETTER = String.raw`[\p{L}--${RTL_LETTER}]`;
const RTL_WORD = String.raw`${RTL_LETTER}[${RTL_LETTER}\p{M}\u200C]*`;
const NUMBER = String.raw`\p{N}+(?:[.,:\/٫٬⁻]\p{N}+)*%?`;
const LTR_PHRASE = String.raw`\p{N}*${LTR_LETTER}(?:[^${RTL_LETTER}]*[${LTR_LETTER}\p{N}])?`;
// The last bracket of f(x), which belongs to the phrase that opened it.
const CLOSING_BRACKET = String.raw`(?<=\([^\(\)${RTL_LETTER}]*)[\(\)]`;

// A superset of RTL_LETTER that is much faster to test.
const RTL_BLOCKS = /[\u0590-\u08FF\uFB1D-\uFEFC]/;
const RTL_LETTERS = new RegExp(RTL_LETTER, 'gv');
const LTR_LETTERS = new RegExp(LTR_LETTER, 'gv');
const RTL_WORD_CHARACTER = new RegExp(String.raw`[${RTL_LETTER}\p{M}\u200C]`, 'v');
const RTL_PHRASES = new RegExp(String.raw`${RTL_WORD}(?:[^\p{L}\p{M}]+${RTL_WORD})*`, 'gv');
const TOKENS = new RegExp(`${RTL_WORD}|${LTR_PHRASE}(?:${CLOSING_BRACKET})?|${NUMBER}|.`, 'gsv');
const BRACKETS = /[()[\]{}«»]/g;
const BRACKET_PAIRS = ['()', '[]', '{}', '«»'];

/**
 * @param {string} text
 * @returns {boolean}
 */
export function hasRightToLeftLetter(text) {
  return RTL_BLOCKS.test(text) && text.search(RTL_LETTERS) !== -1;
}

/**
 * @param {string} text
 * @returns {boolean} Whether most letters of `text` are written from right to left.
 */
export function isMostlyRightToLeft(text) {
  return countMatchedCharacters(text, RTL_LETTERS) > countMatchedCharacters(text, LTR_LETTERS);
}

/**
 * Sorts a line from left to right, keeping the letters of each right-to-left word in their order.
 *
 * @param {import('../glyph.js').Glyph[]} glyphs
 * @returns {import('../glyph.js').Glyph[]}
 */
export function sortVisually(glyphs) {
  const runs = [];
  let isInWord = false;
  for (const glyph of glyphs) {
    const isWordCharacter = RTL_WORD_CHARACTER.test(glyph.text);
    if (!glyph.isGenerated) {
      if (!isInWord || !isWordCharacter) {
        runs.push(createRun());
      }
      appendGlyph(runs.at(-1), glyph);
    }
    isInWord = isWordCharacter;
  }
  runs.sort((first, second) => first.left + first.right - (second.left + second.right));
  return runs.flatMap((run, index) =>
    index > 0 && hasWordGap(runs[index - 1], run) ? [GENERATED_SPACE, ...run.glyphs] : run.glyphs,
  );
}

/**
 * @param {string} visualText The text of a line from `sortVisually`.
 * @param {boolean} isRightToLeft The line's base direction.
 * @returns {string} The line in reading order.
 */
export function toLogicalOrder(visualText, isRightToLeft) {
  return orientBrackets(
    isRightToLeft ? reverseTokens(visualText) : visualText.replace(RTL_PHRASES, reverseTokens),
  );
}

function reverseTokens(visualText) {
  return visualText.match(TOKENS).reverse().join('');
}

// Some producers store a mirrored bracket's shape and others its meaning, so the stored character
// does not say whether it opens. Its neighbours do; where they do not, brackets alternate.
function orientBrackets(text) {
  const isOpenByPair = {};
  return text.replace(BRACKETS, (bracket, index) => {
    const pair = BRACKET_PAIRS.find((brackets) => brackets.includes(bracket));
    const before = text[index - 1] ?? ' ';
    const after = text[index + 1] ?? ' ';
    const precedesWord = /[\p{L}\p{N}]/u.test(after);
    if (/^\w\w$/.test(before + after)) {
      isOpenByPair[pair] = bracket === pair[0];
    } else if ((before === ' ') === precedesWord) {
      isOpenByPair[pair] = precedesWord;
    } else {
      isOpenByPair[pair] = !isOpenByPair[pair];
    }
    return isOpenByPair[pair] ? pair[0] : pair[1];
  });
}
