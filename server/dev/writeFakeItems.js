import { findClozes } from './findClozes.js';

const CANDIDATES_PER_ITEM = 3;
const DISTRACTOR_COUNT = 3;
const DIFFICULTY_CYCLE = [3, 1, 2];

/** Fills `count` items from a text with too few distinct clozes, by numbering the prompts. */
function repeatClozes(clozes, count) {
  return Array.from({ length: count }, (_, index) => {
    const cloze = clozes[index % clozes.length];
    return { ...cloze, prompt: `${cloze.prompt} (${index + 1})` };
  });
}

/** Picks one of the best clozes from each of `count` consecutive parts of the text. */
function pickClozes(clozes, count, getRandom) {
  if (clozes.length < count) {
    return repeatClozes(clozes, count);
  }
  const candidateCount = Math.min(count * CANDIDATES_PER_ITEM, Math.ceil(clozes.length / 3));
  const candidates = clozes
    .slice(0, Math.max(count, candidateCount))
    .sort((first, second) => first.sentenceIndex - second.sentenceIndex);
  const getPartStart = (partIndex) => Math.floor((partIndex * candidates.length) / count);
  return Array.from({ length: count }, (_, partIndex) => {
    const partLength = getPartStart(partIndex + 1) - getPartStart(partIndex);
    return candidates[getPartStart(partIndex) + Math.floor(getRandom() * partLength)];
  });
}

/** Picks other terms of similar length. Numbered variants fill in if the text has too few. */
function pickDistractors({ term, context }, clozes) {
  const getLengthGap = (otherTerm) => Math.abs(otherTerm.length - term.length);
  const otherTerms = [...new Set(clozes.map((cloze) => cloze.term))].sort(
    (first, second) =>
      context.includes(first) - context.includes(second) ||
      getLengthGap(first) - getLengthGap(second),
  );
  const variants = Array.from({ length: DISTRACTOR_COUNT }, (_, index) => `${term} ${index + 2}`);
  const getKey = (text) => text.normalize('NFC').toLowerCase();
  const termsByKey = new Map([...otherTerms, ...variants].map((text) => [getKey(text), text]));
  termsByKey.delete(getKey(term));
  return [...termsByKey.values()].slice(0, DISTRACTOR_COUNT);
}

const FIELD_WRITERS = {
  quiz(cloze, { clozes, getRandom }) {
    const correctIndex = Math.floor(getRandom() * (DISTRACTOR_COUNT + 1));
    const choices = pickDistractors(cloze, clozes).toSpliced(correctIndex, 0, cloze.term);
    return { prompt: cloze.prompt, choices, correctIndex };
  },
  flashcard: (cloze) => ({ prompt: cloze.prompt, answer: cloze.term }),
  oral: (cloze) => ({
    prompt: `Explain in your own words what your course says about “${cloze.term}”.`,
    answer: cloze.context,
  }),
};

/**
 * Writes fill-in-the-blank and explain-this items from the sentences of a generation request.
 *
 * @param {object} request
 * @param {{ sentences: Record<number, string> }} request.data The parsed user message.
 * @param {object} request.jsonSchema Gives the item types and their counts.
 * @param {() => number} request.getRandom
 * @returns {Record<string, object[]>} Output that conforms to `jsonSchema`.
 */
export function writeFakeItems({ data, jsonSchema, getRandom }) {
  const clozes = findClozes(Object.values(data.sentences));
  const types = Object.entries(jsonSchema.properties).flatMap(([type, { minItems }]) =>
    Array(minItems).fill(type),
  );
  const output = {};
  pickClozes(clozes, types.length, getRandom).forEach((cloze, index) => {
    const type = types[index];
    output[type] ??= [];
    output[type].push({
      sentenceIndex: cloze.sentenceIndex,
      ...FIELD_WRITERS[type](cloze, { clozes, getRandom }),
      explanation: `Your course uses “${cloze.term}” in this sentence.`,
      difficulty: DIFFICULTY_CYCLE[index % DIFFICULTY_CYCLE.length],
    });
  });
  return output;
}
