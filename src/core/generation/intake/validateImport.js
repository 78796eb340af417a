import { validateCourseTitle } from '../../courses/courseTitle';
import { SOURCE_LIMITS } from '../sourceLimits';

function validateSource({ text, uris }) {
  if (uris) {
    return uris.length === 0 ? 'import.photo.required' : undefined;
  }
  if (text.length < SOURCE_LIMITS.minTextLength) {
    return 'import.text.tooShort';
  }
  return text.length > SOURCE_LIMITS.maxTextLength ? 'import.text.tooLong' : undefined;
}

/**
 * @param {import('../saveImport').CourseImport} courseImport
 * @returns {{ source?: string, title?: string }} Message keys of the invalid fields.
 */
export function validateImport({ title, source }) {
  return { source: validateSource(source), title: validateCourseTitle(title) };
}

/**
 * @param {ReturnType<typeof validateImport>} errorKeys
 * @returns {ReturnType<typeof validateImport>} Those that more input cannot fix, which are shown
 *   before the form is submitted.
 */
export function selectOverLimitErrors(errorKeys) {
  return Object.fromEntries(
    Object.entries(errorKeys).filter(([, key]) => key?.endsWith('.tooLong')),
  );
}
