import i18next from 'i18next';

import { formatLocalDate } from '../../../platform/i18n/formatters';
import { getLocalDate } from '../../../platform/time/localDate';

const UNTITLED_NAMES = { photo: 'photo', deck: 'deck' };

/**
 * @param {{ type: string, title: string | null, createdAt: number }} source
 * @returns {string} Its title or, for photos and pasted text, one such as "Photos, January 8".
 */
export function getSourceTitle({ type, title, createdAt }) {
  if (title) {
    return title;
  }
  const date = formatLocalDate(getLocalDate(createdAt), { month: 'long', day: 'numeric' });
  return i18next.t(`import.untitled.${UNTITLED_NAMES[type] ?? 'text'}`, { date });
}
