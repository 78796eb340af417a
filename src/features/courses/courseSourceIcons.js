/** Props of `IconSquare`, by the source's `type`. */
export const COURSE_SOURCE_ICONS = {
  pdf: { icon: 'document-text', tone: 'primary' },
  photo: { icon: 'images', tone: 'streak' },
  text: { icon: 'text', tone: 'success' },
  deck: { icon: 'albums', tone: 'warning' },
};
