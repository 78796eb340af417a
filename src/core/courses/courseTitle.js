export const MAX_COURSE_TITLE_LENGTH = 80;

/**
 * @param {string} title As typed.
 * @returns {string} As stored: on one line, with single spaces.
 */
export function normalizeCourseTitle(title) {
  return title
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/**
 * @param {string} title As typed.
 * @returns {number} Code points of the stored title.
 */
export function countTitleCharacters(title) {
  return [...normalizeCourseTitle(title)].length;
}

/**
 * @param {string} title As typed.
 * @returns {string | undefined} A message key if the title is invalid.
 */
export function validateCourseTitle(title) {
  const characterCount = countTitleCharacters(title);
  if (characterCount === 0) {
    return 'import.titleField.required';
  }
  return characterCount > MAX_COURSE_TITLE_LENGTH ? 'import.titleField.tooLong' : undefined;
}

/**
 * @param {string} fileName Such as `cell-biology_week-3.pdf`.
 * @returns {string} Such as "Cell biology week 3". A name with spaces keeps its hyphens.
 */
export function suggestCourseTitle(fileName) {
  const baseName = fileName.replace(/\.([a-z]{2,4}|colpkg|markdown)$/i, '');
  const separatorPattern = baseName.includes(' ') ? /_/g : /[_-]|%20/g;
  const title = normalizeCourseTitle(baseName.replace(separatorPattern, ' '));
  // A first word with a capital of its own, such as "mRNA", is left as it is.
  const capitalizedTitle = title.replace(/^\p{Ll}(?!\S*\p{Lu})/u, (letter) => letter.toUpperCase());
  return [...capitalizedTitle].slice(0, MAX_COURSE_TITLE_LENGTH).join('').trim();
}

/**
 * @param {string} text Normalized notes.
 * @returns {string | null} Their first line if it reads as a heading: short, and neither a sentence
 *   nor a list item.
 */
export function findTextTitle(text) {
  const [firstLine, ...otherLines] = text.slice(0, MAX_COURSE_TITLE_LENGTH + 1).split('\n');
  const title = normalizeCourseTitle(firstLine.replace(/^#+|\*\*|[:：]\s*$/g, ''));
  const isHeading = /^[\p{L}\p{N}]/u.test(title) && !/[.,;。、،]$/u.test(title);
  return otherLines.length > 0 && isHeading ? title : null;
}
