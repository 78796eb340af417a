export const PDF_FILE_NAME = 'source.pdf';

/**
 * @param {number} pageNumber
 * @returns {string} The name of the stored photo or scan, a JPEG or a PNG.
 */
export function getPageImageName(pageNumber) {
  return `page-${pageNumber}`;
}
