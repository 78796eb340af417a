const EXTENSIONS_BY_FORMAT = {
  pdf: ['pdf'],
  pptx: ['pptx', 'ppsx', 'pptm'],
  docx: ['docx', 'docm'],
  markdown: ['md', 'markdown'],
  text: ['txt', 'text'],
  deck: ['apkg', 'colpkg', 'csv', 'tsv'],
  image: ['jpg', 'jpeg', 'png', 'heic', 'heif', 'webp'],
  legacySlides: ['ppt', 'pps', 'odp'],
  legacyDocument: ['doc', 'rtf', 'odt'],
  keynote: ['key'],
  applePages: ['pages'],
  spreadsheet: ['xls', 'xlsx', 'ods', 'numbers'],
};

/**
 * @param {string} fileName
 * @returns {keyof typeof EXTENSIONS_BY_FORMAT | 'unknown'}
 */
export function getFileFormat(fileName) {
  const extension = fileName.match(/\.(\w+)$/)?.[1].toLowerCase();
  const formats = Object.keys(EXTENSIONS_BY_FORMAT);
  return formats.find((format) => EXTENSIONS_BY_FORMAT[format].includes(extension)) ?? 'unknown';
}
