import { countMatchedCharacters } from '../countMatchedCharacters.js';
import { cleanOcrText } from './cleanOcrText.js';
import { findRunningLines } from './findRunningLines.js';

// Tesseract's confidence runs from 0 to 100. Print scores above 70, and handwriting about 35.
const MIN_LINE_CONFIDENCE = 60;
export const MIN_TEXT_CONFIDENCE = 70;
// Noise and figure fragments are recognized as 1 or 2 characters, some above MIN_LINE_CONFIDENCE.
const MIN_FRAGMENT_CONFIDENCE = 85;

// A rejected line counts as text from this length and aspect ratio. Textures and drawings are below.
const MIN_TEXT_LINE_LENGTH = 10;
const MIN_TEXT_LINE_ASPECT_RATIO = 7;
const MIN_VERTICAL_ASPECT_RATIO = 3;
const MIN_ILLEGIBLE_LENGTH = 20;
const MAX_ILLEGIBLE_TO_LEGIBLE_RATIO = 0.5;
const MIN_ILLEGIBLE_LENGTH_WITH_CAPTION = 80;
// About one handwritten line.
const MIN_OMITTED_LENGTH = 30;

const ALPHANUMERICS = /[\p{L}\p{M}\p{N}]/gu;
const WORD = /[\p{L}\p{M}\p{N}]{3}|\p{sc=Han} ?\p{sc=Han}/u;
// Hatching, a spiral binding or an ornament is read with confidence, as lllll or YYvvyy.
const REPEATED_LETTERS = /^(?=\D{6})(\p{L})(?:\1| )*(?:(?!\1)(\p{L})(?:\1|\2| )*)?$/iu;

/**
 * @typedef {object} Assessment
 * @property {string} text The lines that reach their minimum confidence, without a page number.
 * @property {import('tesseract.js').Bbox[]} lineBoxes Of the lines in `text`.
 * @property {boolean} isVertical Most characters are in lines that are taller than they are wide.
 * @property {number} lineThickness Mean size of a line across its direction, in pixels.
 * @property {number} characterCount Letters and digits in all lines, rejected ones included.
 * @property {number} confidence Mean over all lines, from 0 to 100.
 * @property {boolean} isIllegible `text` lacks over a third of the detected characters.
 * @property {boolean} hasOmissions `text` lacks MIN_OMITTED_LENGTH or more characters.
 */

/**
 * Separates text from noise in Tesseract's output.
 *
 * @param {import('tesseract.js').Paragraph[]} paragraphs
 * @returns {Assessment}
 */
export function assessParagraphs(paragraphs) {
  const linesByParagraph = paragraphs.map((paragraph) =>
    paragraph.lines.map((line) => assessLine(line, paragraph)),
  );
  const lines = linesByParagraph.flat();
  const confidentLines = lines.filter((line) => line.isConfident);
  const hasText =
    confidentLines.some((line) => WORD.test(line.text)) &&
    computeWeightedMean(confidentLines, 'confidence') >= MIN_TEXT_CONFIDENCE;
  const isAccepted = (line) => hasText && line.isConfident;

  const legibleLength = sumLengths(lines.filter(isAccepted));
  const illegibleLength = sumLengths(
    lines.filter((line) => line.hasTextShape && !isAccepted(line)),
  );
  const runningLines = findRunningLines(confidentLines);
  const paragraphTexts = linesByParagraph.map((paragraphLines) =>
    paragraphLines
      .filter((line) => isAccepted(line) && !runningLines.includes(line))
      .map((line) => line.text)
      .join('\n'),
  );
  return {
    text: cleanOcrText(paragraphTexts.join('\n\n')),
    lineBoxes: lines.filter(isAccepted).map((line) => line.bbox),
    isVertical: 2 * sumLengths(lines.filter((line) => line.isVertical)) > sumLengths(lines),
    lineThickness: computeWeightedMean(lines, 'thickness'),
    characterCount: sumLengths(lines),
    confidence: computeWeightedMean(lines, 'confidence'),
    isIllegible: isMostlyIllegible(legibleLength, illegibleLength),
    hasOmissions: illegibleLength >= MIN_OMITTED_LENGTH,
  };
}

function isMostlyIllegible(legibleLength, illegibleLength) {
  // Beside a legible title or caption, a few illegible words are the labels of a figure.
  const hasCaption = legibleLength >= MIN_TEXT_LINE_LENGTH;
  return (
    illegibleLength >= (hasCaption ? MIN_ILLEGIBLE_LENGTH_WITH_CAPTION : MIN_ILLEGIBLE_LENGTH) &&
    illegibleLength > MAX_ILLEGIBLE_TO_LEGIBLE_RATIO * legibleLength
  );
}

function assessLine(line, paragraph) {
  const text = line.text.trim();
  const length = countMatchedCharacters(text, ALPHANUMERICS);
  const { x0, x1, y0, y1 } = line.bbox;
  const thickness = Math.min(x1 - x0, y1 - y0);
  const aspectRatio = Math.max(x1 - x0, y1 - y0) / thickness;
  // A weak line in a strong paragraph, as near a book's spine, is mostly right.
  const contextConfidence = Math.max(line.confidence, (line.confidence + paragraph.confidence) / 2);
  const minConfidence = WORD.test(text) ? MIN_LINE_CONFIDENCE : MIN_FRAGMENT_CONFIDENCE;
  return {
    text,
    length,
    confidence: line.confidence,
    isConfident: contextConfidence >= minConfidence && !REPEATED_LETTERS.test(text),
    bbox: line.bbox,
    words: line.words,
    thickness,
    isVertical: y1 - y0 > MIN_VERTICAL_ASPECT_RATIO * (x1 - x0),
    hasTextShape: length >= MIN_TEXT_LINE_LENGTH && aspectRatio >= MIN_TEXT_LINE_ASPECT_RATIO,
  };
}

function sumLengths(lines) {
  return lines.reduce((total, line) => total + line.length, 0);
}

function computeWeightedMean(lines, property) {
  const weightedTotal = lines.reduce((total, line) => total + line[property] * line.length, 0);
  return weightedTotal / Math.max(1, sumLengths(lines));
}
