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

/** Selects one of the best clozes from each of `count` consecutive ranges of the text. */
function selectClozes(clozes, count, getRandom) {
  if (clozes.length < count) {
    return repeatClozes(clozes, count);
  }
  const candidateCount = Math.min(count * CANDIDATES_PER_ITEM, Math.ceil(clozes.length / 3));
  const candidates = clozes
    .slice(0, Math.max(count, candidateCount))
    .sort((first, second) => first.sentenceIndex - second.sentenceIndex);
  const getRangeStart = (rangeIndex) => Math.floor((rangeIndex * candidates.length) / count);
  return Array.from({ length: count }, (_, rangeIndex) => {
    const rangeLength = getRangeStart(rangeIndex + 1) - getRangeStart(rangeIndex);
    return candidates[getRangeStart(rangeIndex) + Math.floor(getRandom() * rangeLength)];
  });
}

/** Selects other terms of similar length. Numbered variants are added if the text has too few. */
function selectDistractors({ term, context }, clozes) {
  const getLengthDifference = (otherTerm) => Math.abs(otherTerm.length - term.length);
  const otherTerms = [...new Set(clozes.map((cloze) => cloze.term))].sort(
    (first, second) =>
      context.includes(first) - context.includes(second) ||
      getLengthDifference(first) - getLengthDifference(second),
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
    const choices = selectDistractors(cloze, clozes).toSpliced(correctIndex, 0, cloze.term);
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
  selectClozes(clozes, types.length, getRandom).forEach((cloze, index) => {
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
