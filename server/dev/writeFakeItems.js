import { createFakeItemTexts } from './fakeItemTexts.js';
import { findClozes } from './findClozes.js';
import { selectDistractors } from './selectDistractors.js';

const CANDIDATES_PER_ITEM = 3;
const DIFFICULTY_CYCLE = [3, 1, 2];
// More lines than this without punctuation are slides rather than a title page.
const MAX_TITLE_PAGE_SENTENCE_COUNT = 6;

function parseRequestedItems(ranges) {
  return Object.entries(ranges).flatMap(([type, rangeTexts]) =>
    rangeTexts.map((rangeText) => {
      const [firstIndex, lastIndex] = rangeText.split(' to ').map(Number);
      const isInRange = ({ sentenceIndex }) =>
        sentenceIndex >= firstIndex && sentenceIndex <= lastIndex;
      return { type, isInRange };
    }),
  );
}

/** Applies each filter in turn, unless it would leave nothing. */
function applyPreferences(candidates, preferences) {
  return preferences.reduce((remaining, isPreferred) => {
    const preferred = remaining.filter(isPreferred);
    return preferred.length > 0 ? preferred : remaining;
  }, candidates);
}

/** Numbers a prompt if the text has too few distinct ones. */
function makePromptUnique(prompt, usedPrompts) {
  let uniquePrompt = prompt.trim();
  for (let number = 2; usedPrompts.has(uniquePrompt.normalize('NFC')); number += 1) {
    uniquePrompt = `${prompt.trim()} … ${number}`;
  }
  return uniquePrompt;
}

function classifyExcerpt(clozes) {
  const sentenceCount = new Set(clozes.map((cloze) => cloze.sentenceIndex)).size;
  const hasContent = clozes.some((cloze) => cloze.score > 0);
  return hasContent || sentenceCount > MAX_TITLE_PAGE_SENTENCE_COUNT ? 'subject' : 'titles';
}

/**
 * Writes fill-in-the-blank and explain-this items from the sentences of a generation request.
 *
 * @param {object} request
 * @param {object} request.data The parsed user message of `buildGenerationMessages`.
 * @param {() => number} request.getRandom
 * @returns {object} Output in the form that `createOutputJsonSchema` describes.
 */
export function writeFakeItems({ data, getRandom }) {
  const requestedItems = parseRequestedItems(data.ranges);
  const clozes = findClozes(Object.values(data.sentences));
  const citableClozes = clozes
    .filter((cloze) => requestedItems.some(({ isInRange }) => isInRange(cloze)))
    .map((cloze) => ({ ...cloze, ...createFakeItemTexts(cloze.term, data.itemLanguage) }));
  const usedPrompts = new Set(data.existingPrompts);
  const usedClozes = [];
  const output = { excerptKind: classifyExcerpt(citableClozes) };
  if (citableClozes.length === 0) {
    return output;
  }

  requestedItems.forEach(({ type, isInRange }, itemIndex) => {
    const getPrompt = (cloze) => (type === 'oral' ? cloze.oralPrompt : cloze.prompt);
    const candidates = applyPreferences(citableClozes, [
      (cloze) => cloze.score > 0,
      (cloze) => !usedPrompts.has(getPrompt(cloze)),
      isInRange,
      ({ sentenceIndex }) => usedClozes.every((used) => used.sentenceIndex !== sentenceIndex),
      ({ term }) => usedClozes.every((used) => used.term !== term),
      // No distractor could match the letter case of a term such as "mRNA".
      ({ term }) => type !== 'quiz' || !/\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u.test(term),
    ]).slice(0, CANDIDATES_PER_ITEM);
    const cloze = candidates[Math.floor(getRandom() * candidates.length)];
    const prompt = makePromptUnique(getPrompt(cloze), usedPrompts);
    usedPrompts.add(prompt.normalize('NFC'));
    usedClozes.push(cloze);

    output[type] ??= [];
    output[type].push({
      sentenceIndex: cloze.sentenceIndex,
      sentenceCount: 1,
      prompt,
      answer: type === 'oral' ? cloze.context : cloze.term,
      misconceptions: type === 'quiz' ? selectDistractors(cloze, clozes) : undefined,
      explanation: cloze.explanation,
      difficulty: DIFFICULTY_CYCLE[itemIndex % DIFFICULTY_CYCLE.length],
    });
  });
  return output;
}
