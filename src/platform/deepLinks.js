export const UNLOCK_GATE_URL = 'unlatch://unlock';
export const POMODORO_URL = 'unlatch://timer';
/** expo-sharing reports Android's share action as this link. */
export const ANDROID_SHARE_URL = 'unlatch://expo-sharing';

/**
 * @param {string} url
 * @returns {boolean} Whether `url` stands for a file or a text that another app handed in.
 */
export function isIncomingShareUrl(url) {
  return url === ANDROID_SHARE_URL || /^(file|content):/.test(url);
}
