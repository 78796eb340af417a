/**
 * @typedef {object} CourseColors
 * @property {string} fill Behind `onBrand` text, in both schemes.
 * @property {string} mastered The first stage of a progress bar on a surface.
 * @property {string} learning The second stage.
 */

/** Indexed by a course's `colorIndex`, which is stored, so the order must not change. */
const COURSE_HUES = [
  { fill: '#1D4ED8', darkAccent: '#60A5FA' },
  { fill: '#0F766E', darkAccent: '#2DD4BF' },
  { fill: '#BE185D', darkAccent: '#F472B6' },
  { fill: '#A64B08', darkAccent: '#FBBF24' },
  { fill: '#7E22CE', darkAccent: '#C084FC' },
  { fill: '#3F6F12', darkAccent: '#A3E635' },
  { fill: '#0E7490', darkAccent: '#22D3EE' },
  { fill: '#B4232C', darkAccent: '#FB7185' },
];

/** Translucent layers over a course's `fill`. `shade` darkens it, so text on it keeps its contrast. */
export const ON_COURSE_FILL = {
  mastered: '#FFFFFF',
  learning: 'rgba(255, 255, 255, 0.5)',
  track: 'rgba(255, 255, 255, 0.2)',
  shade: 'rgba(0, 0, 0, 0.22)',
};

const LEARNING_ALPHA_HEX = '73';

/**
 * @param {number} colorIndex
 * @param {boolean} isDarkScheme
 * @returns {CourseColors}
 */
export function getCourseColors(colorIndex, isDarkScheme) {
  const { fill, darkAccent } = COURSE_HUES[colorIndex];
  const mastered = isDarkScheme ? darkAccent : fill;
  return { fill, mastered, learning: mastered + LEARNING_ALPHA_HEX };
}
