import { formatBlocks, getSpokenText } from '../../content/getVisibleText';
import { flattenBlocks, parseContent } from '../../content/parseContent';
import { listAcceptedAnswers, removeRemarks, splitSynonyms } from '../typedAnswers/acceptedAnswers';

const MAX_CHOICE_LENGTH = 160;
/** A longer back is not parsed. */
const MAX_MARKUP_LENGTH = 1500;
const MAX_TYPED_LENGTH = 32;
const MAX_TYPED_WORD_COUNT = 4;
/** An ideograph stands for about a word. */
const MAX_TYPED_IDEOGRAPH_COUNT = 6;

/** A front of one or two words that asks no question, such as "to run". */
const VOCABULARY_TERM_PATTERN =
  /^(?!.*[\p{Script=Han}ぁ-ん]{7})[^\s?？؟:：\d]*( [^\s?？؟:：\d]+)?$/u;
const CLOZE_GAP_PATTERN = /\[(…|\.\.\.)\]|class="cloze"|data-masks=/;
/** One line of the characters that a phone's keyboard has. */
const KEYBOARD_TEXT_PATTERN = /^[ -~\u00A0\u3000\p{L}\p{M}\p{Nd}\p{P}\p{Sc}\p{Cf}°～₀-₉]+$/u;

/** @typedef {Pick<import('./studyItemRepository').StudyItem, 'prompt' | 'answer' | 'contentFormat'>} Card */
/** @typedef {{ text: string, contentFormat: 'plain' | 'tex', isTypable: boolean }} CardAnswer */

/** Returns one paragraph for each run of cloze spans. */
function listClozeBlocks(blocks) {
  return flattenBlocks(blocks).flatMap(({ spans = [] }) => {
    const clozeBlocks = [];
    spans.forEach((span, index) => {
      if (span.marks.isCloze && spans[index - 1]?.marks.isCloze) {
        clozeBlocks.at(-1).spans.push(span);
      } else if (span.marks.isCloze) {
        clozeBlocks.push({ type: 'paragraph', spans: [span] });
      }
    });
    return clozeBlocks;
  });
}

function isShortTerm(text) {
  return (
    text.length <= MAX_TYPED_LENGTH &&
    text.split(/\s+/).length <= MAX_TYPED_WORD_COUNT &&
    (text.match(/\p{Script=Han}/gu) ?? []).length <= MAX_TYPED_IDEOGRAPH_COUNT
  );
}

/**
 * @param {Omit<Card, 'answer'>} card
 * @returns {boolean} Whether it is a cloze or an image occlusion, whose back repeats its front.
 */
export function hasGap({ prompt, contentFormat }) {
  return contentFormat === 'html' && CLOZE_GAP_PATTERN.test(prompt);
}

/**
 * One entry of a list passes as a typed answer. That is right for the synonyms of a term, but not
 * for an enumeration such as "red, green, blue", which is what a question or a gap asks for.
 */
function mayBeEnumeration(card, answerText) {
  if (splitSynonyms(removeRemarks(answerText)).length === 1) {
    return false;
  }
  const [firstLine] = getSpokenText(card.prompt, card.contentFormat).split('\n');
  const terms = splitSynonyms(removeRemarks(firstLine));
  return hasGap(card) || !terms.every((term) => VOCABULARY_TERM_PATTERN.test(term));
}

function parseAnswer({ prompt, answer, contentFormat }) {
  if (answer.length > MAX_MARKUP_LENGTH) {
    return null;
  }
  const backBlocks = parseContent(answer, contentFormat);
  const blocks = hasGap({ prompt, contentFormat }) ? listClozeBlocks(backBlocks) : backBlocks;
  const hasFormula = flattenBlocks(blocks).some(({ spans }) => spans?.some((span) => span.formula));
  const text = formatBlocks(blocks, { isSpoken: !hasFormula }).trim();
  if (text === '' || text.length > MAX_CHOICE_LENGTH) {
    return null;
  }
  if (
    text.includes('\n') &&
    text.split('\n').includes(getSpokenText(prompt, contentFormat) || null)
  ) {
    return null;
  }
  return { text, hasFormula };
}

/**
 * Computes `items.isCheckable`, by which the queues skip a whole deck that can only be flipped.
 *
 * @param {Card} card
 * @returns {boolean} Whether `getCardAnswer` has a result.
 */
export function hasCheckableAnswer(card) {
  const isOneLine = card.contentFormat !== 'html' && !card.answer.includes('\n');
  return isOneLine ? card.answer.length <= MAX_CHOICE_LENGTH : parseAnswer(card) !== null;
}

/**
 * Returns what a checked answer is compared with: the back of a card, or the gaps of a cloze.
 *
 * @param {Card} card
 * @returns {CardAnswer | null} Null if it is long, has no text, or repeats the front.
 */
export function getCardAnswer(card) {
  const parsedAnswer = parseAnswer(card);
  if (!parsedAnswer) {
    return null;
  }
  const { text, hasFormula } = parsedAnswer;
  return {
    text,
    contentFormat: hasFormula ? 'tex' : 'plain',
    isTypable:
      !hasFormula &&
      KEYBOARD_TEXT_PATTERN.test(text) &&
      listAcceptedAnswers(text).some(isShortTerm) &&
      !mayBeEnumeration(card, text),
  };
}
