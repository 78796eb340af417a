import { expect, test } from 'vitest';
import {
  findSentenceRanges,
  planEvenItems,
  planFocusedItems,
} from '../../src/generation/itemPlan.js';
import { splitSentences } from '../../src/generation/splitSentences.js';

const SLIDES = [
  [0, 0],
  [1, 4],
  [5, 6],
];

test('divides all sentences between the items of a type', () => {
  expect(planEvenItems({ quiz: 3 }, 20).quiz.join(' ')).toBe('0,5 6,12 13,19');
});

test('gives every item the whole text if it has fewer sentences than items', () => {
  expect(planEvenItems({ quiz: 3 }, 2).quiz.join(' ')).toBe('0,1 0,1 0,1');
});

test('assigns each focused range one item before the longest gets a second', () => {
  expect(planFocusedItems({ quiz: 2, flashcard: 2 }, SLIDES, [])).toEqual({
    quiz: [SLIDES[1], SLIDES[2]],
    flashcard: [SLIDES[0], SLIDES[1]],
  });
});

test('assigns further items in proportion to the lengths of the ranges', () => {
  const ranges = [
    [0, 1],
    [2, 21],
  ];

  expect(planFocusedItems({ quiz: 4 }, ranges, []).quiz.join(' ')).toBe('2,21 0,1 2,21 2,21');
});

test('assigns the longest range to the oral item', () => {
  expect(planFocusedItems({ quiz: 1, flashcard: 1, oral: 1 }, SLIDES, []).oral).toEqual([
    SLIDES[1],
  ]);
});

test('assigns a retry to the range that is not cited yet', () => {
  expect(planFocusedItems({ quiz: 1 }, SLIDES, [[4, 5]])).toEqual({ quiz: [SLIDES[0]] });
});

test('ignores a text range that holds only whitespace', () => {
  const sentences = splitSentences('One.\n\nTwo.');
  const textRanges = [
    { start: 4, end: 6 },
    { start: 5, end: 10 },
  ];

  expect(findSentenceRanges(sentences, textRanges)).toEqual([[1, 1]]);
});
