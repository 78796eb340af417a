import { GENERATED_LINE_BREAK, GENERATED_SPACE } from '../glyph.js';
import { appendGlyph, createRun, hasWordGap, measureGap } from './glyphRun.js';

const MAX_BASELINE_OFFSET_EM = 0.2;
const MAX_FRAGMENT_GAP_EM = 1;
const MAX_SCRIPT_OFFSET_EM = 0.6;
// The numerator of an inline fraction is further from the preceding glyph.
const MAX_SCRIPT_GAP_EM = 0.1;
const MAX_FONT_SIZE_RATIO = 1.5;

/** @typedef {import('../glyph.js').Glyph} Glyph */

/**
 * Splits glyphs into printed lines. PDFium also breaks a line around a superscript, a subscript or
 * a vowel mark, so adjacent fragments are joined again.
 *
 * @param {Glyph[]} glyphs
 * @returns {Glyph[][]} Without the line breaks.
 */
export function splitLines(glyphs) {
  const lines = [];
  for (const fragment of splitFragments(glyphs)) {
    const line = lines.at(-1);
    if (line && (isSameLine(line, fragment) || isScript(line, fragment))) {
      if (hasWordGap(line, fragment)) {
        appendGlyph(line, GENERATED_SPACE);
      }
      fragment.glyphs.forEach((glyph) => appendGlyph(line, glyph));
    } else {
      lines.push(fragment);
    }
  }
  return lines.map((line) => line.glyphs);
}

function splitFragments(glyphs) {
  const fragments = [createRun()];
  for (const glyph of glyphs) {
    if (glyph === GENERATED_LINE_BREAK) {
      fragments.push(createRun());
      continue;
    }
    if (startsOtherText(glyph, fragments.at(-1))) {
      fragments.push(createRun());
    }
    appendGlyph(fragments.at(-1), glyph);
  }
  return fragments.filter((fragment) => fragment.glyphs.some((glyph) => !glyph.isGenerated));
}

// PDFium puts a page number and a much larger label at the same height into one line.
function startsOtherText(glyph, fragment) {
  return (
    fragment.fontSize > 0 &&
    glyph.fontSize > MAX_FONT_SIZE_RATIO * fragment.fontSize &&
    measureGap(fragment, glyph) > MAX_FRAGMENT_GAP_EM * fragment.fontSize &&
    fragment.glyphs.every(({ text }) => /[\d\s]/.test(text))
  );
}

function isScript(line, fragment) {
  const gapEm = (fragment.left - line.right) / line.fontSize;
  return (
    fragment.fontSize < line.fontSize &&
    !fragment.glyphs.includes(GENERATED_SPACE) &&
    Math.abs(line.baseline - fragment.baseline) < MAX_SCRIPT_OFFSET_EM * line.fontSize &&
    gapEm < MAX_SCRIPT_GAP_EM &&
    gapEm > -MAX_FRAGMENT_GAP_EM
  );
}

function isSameLine(line, fragment) {
  return (
    Math.abs(line.baseline - fragment.baseline) < MAX_BASELINE_OFFSET_EM * line.fontSize &&
    Math.abs(measureGap(line, fragment)) < MAX_FRAGMENT_GAP_EM * line.fontSize
  );
}
