export const ITEM_TYPE_ICONS = {
  quiz: { icon: 'list', color: 'primary' },
  flashcard: { icon: 'albums', color: 'success' },
  oral: { icon: 'mic', color: 'streak' },
};
