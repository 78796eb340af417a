import { isCharacterBoundary } from './isCharacterBoundary';

const TARGET_CHUNK_LENGTH = 3000;
const MAX_CUT_SHIFT = 500;
const CONTEXT_LENGTH = 6;

const SENTENCE_MARK_PATTERN = /\p{Sentence_Terminal}|\n\n/u;
/** A Latin terminal needs a following space, because it also occurs in "3.14" and "n!". */
const SENTENCE_END_PATTERN =
  /(?:\p{Sentence_Terminal}[\p{Pe}\p{Pf}"']*\s|(?![.!?])\p{Sentence_Terminal}[\p{Pe}\p{Pf}]*)$/u;
/** A lowercase letter follows an abbreviation, such as "e.g.". */
const SENTENCE_CONTINUATION_PATTERN = /^[\s\p{Ll}\p{Pe}\p{Pf}\p{Sentence_Terminal}]/u;

function isSentenceBoundary(text, offset) {
  const before = text.slice(offset - CONTEXT_LENGTH, offset);
  return (
    before.endsWith('\n\n') ||
    (SENTENCE_END_PATTERN.test(before) && !SENTENCE_CONTINUATION_PATTERN.test(text[offset]))
  );
}

function isWordBoundary(text, offset) {
  return /[ \t\n\u200B\u3000]/.test(text[offset - 1]);
}

function findNearestBoundary(text, idealOffset, isBoundary) {
  for (let distance = 0; distance <= MAX_CUT_SHIFT; distance++) {
    const offset = [idealOffset - distance, idealOffset + distance].find(
      (candidate) => isBoundary(text, candidate) && isCharacterBoundary(text, candidate),
    );
    if (offset !== undefined) {
      return offset;
    }
  }
  return undefined;
}

function findCutOffset(text, idealOffset) {
  const isInsideSurrogatePair = text.codePointAt(idealOffset - 1) > 0xffff;
  // Thai and Lao have no sentence marks, and a search that must fail is the slowest.
  const hasSentenceMark = SENTENCE_MARK_PATTERN.test(
    text.slice(idealOffset - MAX_CUT_SHIFT - CONTEXT_LENGTH, idealOffset + MAX_CUT_SHIFT),
  );
  return (
    (hasSentenceMark ? findNearestBoundary(text, idealOffset, isSentenceBoundary) : undefined) ??
    findNearestBoundary(text, idealOffset, isWordBoundary) ??
    findNearestBoundary(text, idealOffset, () => true) ??
    (isInsideSurrogatePair ? idealOffset + 1 : idealOffset)
  );
}

/**
 * Splits `text` into `max(1, round(length / 3000))` chunks that, joined, equal it. Each evenly
 * spaced cut moves to the nearest paragraph or sentence end, else to a space.
 *
 * @param {string} text
 * @returns {string[]}
 */
export function splitIntoChunks(text) {
  const chunkCount = Math.max(1, Math.round(text.length / TARGET_CHUNK_LENGTH));
  const startOffsets = Array.from({ length: chunkCount }, (_, chunkIndex) =>
    chunkIndex === 0 ? 0 : findCutOffset(text, Math.round((text.length * chunkIndex) / chunkCount)),
  );
  return startOffsets.map((offset, chunkIndex) => text.slice(offset, startOffsets[chunkIndex + 1]));
}
