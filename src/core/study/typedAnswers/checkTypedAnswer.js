import { listAcceptedAnswers, splitSynonyms } from './acceptedAnswers';
import { getMatchKind } from './compareCharacters';
import { computeDifference } from './computeDifference';
import { foldAnswer } from './foldAnswer';

/** From best to worst. */
const MATCH_KINDS = ['exact', 'accent', 'typo', 'none'];
const GROUPED_NUMBER_PATTERN = /(?<![\d.,])[1-9]\d{0,2}([\s.,])\d{3}(?:\1\d{3})*(?!\d)/g;
const SENTENCE_DASH_PATTERN = /(?<=\p{L}{2} ?)[—―](?= ?\p{L}{2})/gu;

/**
 * @typedef {object} TypedAnswerCheck
 * @property {boolean} isCorrect
 * @property {ReturnType<typeof getMatchKind>} matchKind
 * @property {import('./computeDifference').DifferenceSegment[]} difference The expected answer, or
 *   the synonym that was misspelled, with the differing characters marked.
 */

function removeDigitGrouping(text, language) {
  return text.replace(GROUPED_NUMBER_PATTERN, (number, separator) => {
    const isGrouping =
      /\s/.test(separator) || (language && (1e6).toLocaleString(language).includes(separator));
    return isGrouping ? number.replaceAll(separator, '') : number;
  });
}

/** Folding drops the hyphen of "well-known", but keeps the minus of "revenue - cost". */
function padDashes(text) {
  return text.replace(/[\p{Pd}−]/gu, ' - ');
}

function compareMatches(left, right) {
  return MATCH_KINDS.indexOf(left.matchKind) - MATCH_KINDS.indexOf(right.matchKind);
}

/** Returns a function that finds the answer that an input matches best. */
function createMatcher(answers, language) {
  const foldText = (text) =>
    foldAnswer(removeDigitGrouping(text, language).replace(SENTENCE_DASH_PATTERN, ' '), language);
  const foldedAnswers = answers.map(foldText);
  return function findBestMatch(input) {
    const typed = foldText(input);
    const matches = answers.map((answer, index) => {
      // An answer such as "?" consists only of what folding removes.
      const literalKind = input.trim() !== '' && input.trim() === answer.trim() ? 'exact' : 'none';
      const matchKind = typed.length > 0 ? getMatchKind(typed, foldedAnswers[index]) : literalKind;
      return { input, answer, matchKind };
    });
    return matches.sort(compareMatches)[0];
  };
}

/**
 * Forgives case, width, spacing, Unicode form, sentence punctuation, missing accents and one typo
 * in a long word, and accepts any entries of a list of synonyms. It forgives no change to a number,
 * a sign or a symbol.
 *
 * @param {{
 *   input: string,
 *   expected: string,
 *   language?: string | null,
 *   otherAnswers?: string[],
 * }} options An `input` among `otherAnswers` is another term and no typo, as nitrite is to nitrate.
 * @returns {TypedAnswerCheck}
 */
export function checkTypedAnswer({ input, expected, language, otherAnswers = [] }) {
  const findBestMatch = createMatcher(listAcceptedAnswers(expected), language);
  const worstEntryMatch = splitSynonyms(input).map(findBestMatch).sort(compareMatches).at(-1);
  const paddedMatch = createMatcher([padDashes(expected)], language)(padDashes(input));
  const [match] = [findBestMatch(input), worstEntryMatch, paddedMatch].sort(compareMatches);

  const isOtherTerm =
    match.matchKind === 'typo' &&
    createMatcher(otherAnswers, language)(match.input)?.matchKind === 'exact';
  const matchKind = isOtherTerm ? 'none' : match.matchKind;
  const compared = matchKind === 'none' ? { input, answer: expected } : match;
  return {
    isCorrect: matchKind !== 'none',
    matchKind,
    difference:
      matchKind === 'exact'
        ? [{ text: expected, isMarked: false }]
        : computeDifference(compared.input, compared.answer, language),
  };
}
