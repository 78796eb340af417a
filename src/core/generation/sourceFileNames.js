/**
 * @param {number} pageNumber
 * @returns {string} The name of the stored photo, scan or figure, a JPEG or a PNG.
 */
export function getPageImageName(pageNumber) {
  return `page-${pageNumber}`;
}
