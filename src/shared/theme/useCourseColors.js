import { DARK_PALETTE } from './colorPalettes';
import { getCourseColors } from './courseColors';
import { useColorPalette } from './useColorPalette';
import { getCourseColorIndex } from '../../core/courses/courseIdentity';

/**
 * @param {Parameters<typeof getCourseColorIndex>[0]} course
 * @returns {import('./courseColors').CourseColors}
 */
export function useCourseColors(course) {
  return getCourseColors(getCourseColorIndex(course), useColorPalette() === DARK_PALETTE);
}
