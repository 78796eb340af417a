import { GENERATED_LINE_BREAK, GENERATED_SPACE } from '../glyph.js';
import { appendGlyph, createRun, hasWordGap, measureGap } from './glyphRun.js';

const MAX_BASELINE_OFFSET_EM = 0.2;
const MAX_FRAGMENT_GAP_EM = 1;

/** @typedef {import('../glyph.js').Glyph} Glyph */

/**
 * Splits glyphs into printed lines. PDFium also breaks a line after a superscript, a subscript or
 * a vowel mark, so adjacent fragments on one baseline are joined again.
 *
 * @param {Glyph[]} glyphs
 * @returns {Glyph[][]} Without the line breaks.
 */
export function splitLines(glyphs) {
  const lines = [];
  for (const fragment of splitFragments(glyphs)) {
    const line = lines.at(-1);
    if (line && isSameLine(line, fragment)) {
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
    } else {
      appendGlyph(fragments.at(-1), glyph);
    }
  }
  return fragments.filter((fragment) => fragment.glyphs.length > 0);
}

function isSameLine(line, fragment) {
  return (
    Math.abs(line.baseline - fragment.baseline) < MAX_BASELINE_OFFSET_EM * line.fontSize &&
    Math.abs(measureGap(line, fragment)) < MAX_FRAGMENT_GAP_EM * line.fontSize
  );
}
