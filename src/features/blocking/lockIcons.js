/** The icon of each kind of lock, and its tone in a list. */
export const LOCK_ICONS = {
  bedtime: { icon: 'moon', tone: 'primary' },
  classes: { icon: 'school', tone: 'streak' },
  custom: { icon: 'time', tone: 'neutral' },
  focus: { icon: 'timer', tone: 'success' },
};
