import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';

extend([namesPlugin]);

/** The difference between the largest and smallest RGB channel, below which a color is gray. */
const MIN_CHROMA = 64;
const HUE_RANGES = [
  { maxHue: 15, colorName: 'red' },
  { maxHue: 65, colorName: 'orange' },
  { maxHue: 175, colorName: 'green' },
  { maxHue: 255, colorName: 'blue' },
  { maxHue: 330, colorName: 'purple' },
  { maxHue: 360, colorName: 'red' },
];

export const COLOR_NAMES = [...new Set(HUE_RANGES.map((range) => range.colorName))];

/** @typedef {'red' | 'orange' | 'green' | 'blue' | 'purple'} ColorName */

/**
 * Reduces a color to its hue, for which each color scheme has a legible shade.
 *
 * @param {string} cssColor
 * @returns {ColorName | null} Null for black, white, gray and invalid colors.
 */
export function getColorName(cssColor) {
  const color = colord(cssColor.trim());
  const { r, g, b } = color.toRgb();
  if (Math.max(r, g, b) - Math.min(r, g, b) < MIN_CHROMA) {
    return null;
  }
  return HUE_RANGES.find(({ maxHue }) => color.hue() <= maxHue).colorName;
}
