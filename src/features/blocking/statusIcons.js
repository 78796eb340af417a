/** The icon of each status in which no app is blocked. A first setup has an illustration instead. */
export const STATUS_ICONS = {
  unsupported: { icon: 'phone-portrait-outline', tone: 'primary' },
  denied: { icon: 'alert-circle', tone: 'warning' },
  selectionInvalid: { icon: 'apps', tone: 'warning' },
  off: { icon: 'lock-open', tone: 'warning' },
};
