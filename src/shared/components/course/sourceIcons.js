/** Props of `IconSquare`, by a source's `type`. */
export const SOURCE_ICONS = {
  pdf: { icon: 'document-text', tone: 'error' },
  pptx: { icon: 'easel', tone: 'streak' },
  docx: { icon: 'document-text', tone: 'primary' },
  markdown: { icon: 'reader', tone: 'success' },
  text: { icon: 'reader', tone: 'success' },
  photo: { icon: 'images', tone: 'success' },
  deck: { icon: 'albums', tone: 'warning' },
};
