import { LEFT_TO_RIGHT_MARK, markExpressions } from './markExpressions';
import { typesetFormula } from '../formulas/typesetFormula';
import { getTextDirection } from '../getTextDirection';

const CJK_RANGES = '\u3040-\u30FF\u3400-\u9FFF';
const MARKED_RUN_SOURCE = `${LEFT_TO_RIGHT_MARK}[^${LEFT_TO_RIGHT_MARK}]{1,80}${LEFT_TO_RIGHT_MARK}`;
/** Chinese and Japanese lines break between any characters, except inside their punctuation. */
const TOKEN_PATTERN = new RegExp(
  `(\\s+)|([「『（]?[${CJK_RANGES}][、。，！？：；）」』ー々]*)|(?:${MARKED_RUN_SOURCE}|[^\\s${CJK_RANGES}])+`,
  'g',
);

/**
 * @typedef {import('../parseContent').Span & {
 *   formulaPart?: import('../formulas/splitFormulaParts').FormulaPart,
 * }} Fragment
 */

/** @typedef {{ fragments: Fragment[], hasTrailingSpace: boolean }} Word No line breaks inside it. */

/** A word with a script runs left to right, but its full stop belongs to the paragraph. */
function detachPunctuation(word) {
  const lastFragment = word.fragments.at(-1);
  const hasScript = word.fragments.some(({ marks }) => marks.script);
  if (!hasScript || lastFragment.formulaPart || !/[.,:!?،؛؟]$/.test(lastFragment.text)) {
    return word;
  }
  const { text, marks } = lastFragment;
  return [
    {
      fragments: [...word.fragments.slice(0, -1), { text: text.slice(0, -1), marks }],
      hasTrailingSpace: false,
    },
    { ...word, fragments: [{ text: text.at(-1), marks }] },
  ];
}

/**
 * Splits a paragraph at the positions where a line may break, and typesets its formulas. An invalid
 * formula becomes its source, as code.
 *
 * @param {import('../parseContent').Span[]} spans
 * @param {'ltr' | 'rtl'} direction A phrase in the other direction stays one word, so that laying
 *   out the words in a row does not reverse it.
 * @returns {Word[]}
 */
export function splitIntoWords(spans, direction) {
  const words = [];
  let canBreak = true;

  function addFragment(fragment, { canBreakBefore = false, canBreakAfter = false } = {}) {
    if (canBreak || canBreakBefore) {
      words.push({ fragments: [], hasTrailingSpace: false });
    }
    words.at(-1).fragments.push(fragment);
    canBreak = canBreakAfter;
  }

  function hasOtherDirection(text) {
    return /\p{L}/u.test(text) && getTextDirection(text) !== direction;
  }

  function addText({ text, marks }) {
    const markedText = direction === 'rtl' ? markExpressions(text) : text;
    let phrase = null;
    for (const [token, whitespace, cjkText] of markedText.matchAll(TOKEN_PATTERN)) {
      if (whitespace) {
        canBreak = true;
      } else if (phrase && hasOtherDirection(token)) {
        phrase.text += canBreak ? ` ${token}` : token;
        canBreak = false;
      } else {
        const fragment = { text: token, marks };
        addFragment(fragment, {
          canBreakBefore: Boolean(cjkText),
          canBreakAfter: Boolean(cjkText),
        });
        phrase = hasOtherDirection(token) ? fragment : null;
      }
      if (words.length > 0) {
        words.at(-1).hasTrailingSpace = Boolean(whitespace);
      }
    }
  }

  function addFormula({ text, formula, marks }) {
    const parts = typesetFormula(formula);
    if (!parts) {
      addFragment({ text, marks: { ...marks, isCode: true } });
    }
    // In a right-to-left row the parts would be reversed, so there they form a word of their own.
    const isOneWord = direction === 'rtl';
    canBreak ||= isOneWord;
    parts?.forEach((part, partIndex) => {
      if (typeof part !== 'string') {
        addFragment(
          { text, formulaPart: part, marks },
          { canBreakBefore: partIndex > 0 && !isOneWord },
        );
      } else if (isOneWord) {
        addFragment({ text: part, marks });
      } else {
        addText({ text: part, marks });
      }
    });
    canBreak ||= isOneWord;
  }

  for (const span of spans) {
    if (span.formula) {
      addFormula(span);
    } else if (span.reading || span.marks.script || span.marks.isCode) {
      addFragment(span, { canBreakBefore: Boolean(span.reading) });
    } else {
      addText(span);
    }
  }
  return direction === 'rtl' ? words.flatMap(detachPunctuation) : words;
}
