import { getCardAnswer } from './getCardAnswer';
import { getTextForm } from './getTextForm';
import { getSpokenText } from '../../content/getVisibleText';
import { listAcceptedAnswers } from '../typedAnswers/acceptedAnswers';

export const DISTRACTOR_COUNT = 3;
/** Lengths are compared after adding this, so that all short answers count as similar. */
const LENGTH_OFFSET = 12;
const MAX_LENGTH_RATIO = 2.5;
/** Less than the distance of one differing trait. */
const MAX_RANK_OFFSET = 0.5;

/**
 * @typedef {object} Candidate
 * @property {import('./studyItemRepository').CardRow} card
 * @property {import('./getCardAnswer').CardAnswer} answer
 * @property {string} form
 * @property {unknown[]} traits
 */

/** The plan compares many targets with the same candidates. */
const meaningsByCandidate = new WeakMap();

/** A shared first word ("to", "la"), capital, kanji or full stop makes two answers look alike. */
function listTraits(text) {
  return [
    /^\S{1,3} /.exec(text)?.[0],
    /^\p{Lu}/u.test(text),
    /\p{Script=Han}/u.test(text),
    /[.。]$/.test(text),
  ];
}

/**
 * @param {import('./studyItemRepository').CardRow[]} cards
 * @returns {Candidate[]} Those whose answer can be a choice.
 */
export function listCandidates(cards) {
  return cards.flatMap((card) => {
    const answer = getCardAnswer(card);
    return answer
      ? [{ card, answer, form: getTextForm(answer.text), traits: listTraits(answer.text) }]
      : [];
  });
}

/** Returns each synonym in lower case, with single spaces around and between its words. */
function listKeys(text) {
  return listAcceptedAnswers(text).map((synonym) =>
    ` ${synonym.normalize('NFKC').toLowerCase()} `.replace(/(?:[\s!?¿¡"“”。]|[.,;:](?!\d))+/g, ' '),
  );
}

function describeMeaning({ card, answer }) {
  // Pictures and sounds distinguish fronts that have the same text.
  const hasMedia = card.contentFormat === 'html' && /<(img|audio) /.test(card.prompt);
  return {
    promptKeys: hasMedia ? [card.prompt] : listKeys(getSpokenText(card.prompt, card.contentFormat)),
    answerKeys: listKeys(answer.text),
  };
}

function getMeaning(candidate) {
  if (!meaningsByCandidate.has(candidate)) {
    meaningsByCandidate.set(candidate, describeMeaning(candidate));
  }
  return meaningsByCandidate.get(candidate);
}

/** "The nucleus" overlaps "nucleus", and "a + b" overlaps "a+b". */
function hasOverlap(leftKeys, rightKeys) {
  const isOverlap = (left, right) =>
    left.includes(right) ||
    right.includes(left) ||
    left.replaceAll(' ', '') === right.replaceAll(' ', '');
  return leftKeys.some((left) => rightKeys.some((right) => isOverlap(left, right)));
}

function computeLengthRatio(left, right) {
  const lengths = [left, right].map(({ answer }) => answer.text.length + LENGTH_OFFSET);
  return Math.max(...lengths) / Math.min(...lengths);
}

function computeDistance(target, candidate) {
  const differences = target.traits.filter((trait, index) => trait !== candidate.traits[index]);
  return computeLengthRatio(target, candidate) + differences.length;
}

/**
 * Varies the selection among similar candidates, but only once the card is answered. Otherwise
 * reopening a question would reveal its answer as the one choice that stays.
 */
function computeRankOffset({ lastReviewedAt, sortOrder }, candidateIndex, candidateCount) {
  const rotation = Math.abs(lastReviewedAt ?? sortOrder * DISTRACTOR_COUNT);
  return (MAX_RANK_OFFSET * ((candidateIndex + rotation) % candidateCount)) / candidateCount;
}

/**
 * Selects wrong answers that resemble the right one. An answer that shares a synonym with it, or
 * whose front shares one with its front, could also be right and is left out.
 *
 * @param {Candidate} target
 * @param {Candidate[]} candidates
 * @returns {import('./getCardAnswer').CardAnswer[]} At most `DISTRACTOR_COUNT`.
 */
export function selectDistractors(target, candidates) {
  const { promptKeys, answerKeys } = getMeaning(target);
  const usedKeys = [
    ...answerKeys,
    ...candidates
      .filter(({ card }) => card.prompt === target.card.prompt)
      .flatMap(({ answer }) => listKeys(answer.text)),
  ];
  const rankedCandidates = candidates
    .filter(({ form, card }) => form === target.form && card.isReversed === target.card.isReversed)
    .filter((candidate) => computeLengthRatio(target, candidate) <= MAX_LENGTH_RATIO)
    .map((candidate, index, { length }) => ({
      candidate,
      rank: computeDistance(target, candidate) + computeRankOffset(target.card, index, length),
    }))
    .sort((left, right) => left.rank - right.rank);

  const distractors = [];
  for (const { candidate } of rankedCandidates) {
    const meaning = getMeaning(candidate);
    const sharesPrompt = [...meaning.promptKeys, ...meaning.answerKeys].some((key) =>
      promptKeys.includes(key),
    );
    if (!sharesPrompt && !hasOverlap(meaning.answerKeys, usedKeys)) {
      distractors.push(candidate.answer);
      usedKeys.push(...meaning.answerKeys);
    }
    if (distractors.length === DISTRACTOR_COUNT) {
      break;
    }
  }
  return distractors;
}
