import { diffArrays } from 'diff/lib/diff/array.js';

import { isSameCharacter } from './compareCharacters';
import { foldAnswer, splitClusters } from './foldAnswer';

/** Beyond this many added and removed characters, marks would only clutter the answer. */
const MAX_EDIT_LENGTH = 12;

/** @typedef {{ text: string, isMarked: boolean }} DifferenceSegment */

function listMarkedCharacters(typed, expected) {
  const changes = diffArrays(typed, expected, {
    comparator: isSameCharacter,
    maxEditLength: Math.min(MAX_EDIT_LENGTH, Math.max(2, Math.floor(expected.length / 2))),
  });
  return (changes ?? []).flatMap((change, index) => {
    if (change.added) {
      return change.value;
    }
    // An extra character has no counterpart, so its neighbor is marked.
    const isExtra = change.removed && !changes[index + 1]?.added;
    const neighbor = changes[index - 1]?.value.at(-1) ?? changes[index + 1]?.value[0];
    return isExtra && neighbor ? [neighbor] : [];
  });
}

/**
 * @param {string} input
 * @param {string} expected
 * @param {string | null} [language]
 * @returns {DifferenceSegment[]} All of `expected`, marked where `input` differs from it. Nothing is
 *   marked if the two have little in common.
 */
export function computeDifference(input, expected, language) {
  const characters = listMarkedCharacters(
    foldAnswer(input, language),
    foldAnswer(expected, language),
  );
  const markedIndices = new Set(characters.map(({ sourceIndex }) => sourceIndex));
  const segments = [];
  splitClusters(expected).forEach((cluster, index) => {
    const isMarked = markedIndices.has(index);
    if (segments.at(-1)?.isMarked !== isMarked) {
      segments.push({ text: '', isMarked });
    }
    segments.at(-1).text += cluster;
  });
  return segments;
}
