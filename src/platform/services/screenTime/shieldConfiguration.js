import { BRAND_COLORS } from '../../brandColors';

/**
 * @typedef {object} ShieldContent
 * @property {string} title
 * @property {string} subtitle
 * @property {string} primaryButtonLabel
 * @property {string} secondaryButtonLabel
 * @property {{ identifier: string, title: string, body: string, url: string }} notification
 *   Posted by the primary button.
 */

/** The shield extension replaces this with the name of the blocked app or website. */
export const SHIELD_APP_NAME_PLACEHOLDER = '{applicationOrDomainDisplayName}';

function parseHexColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  return { red, green, blue };
}

/**
 * @param {ShieldContent} content
 * @returns {import('react-native-device-activity').ShieldConfiguration}
 */
export function buildShieldConfiguration({ notification, ...labels }) {
  const brand = parseHexColor(BRAND_COLORS.brand);
  const onBrand = parseHexColor(BRAND_COLORS.onBrand);
  return {
    ...labels,
    backgroundColor: brand,
    iconSystemName: 'lock.fill',
    iconTint: onBrand,
    titleColor: onBrand,
    subtitleColor: parseHexColor(BRAND_COLORS.onBrandVariant),
    primaryButtonBackgroundColor: onBrand,
    primaryButtonLabelColor: brand,
    secondaryButtonLabelColor: onBrand,
  };
}

/**
 * A shield extension cannot open an app, so the primary button posts a notification that does.
 * The app has no whitelist, so the button's other action only leaves a marker of the tap.
 *
 * @param {ShieldContent} content
 * @returns {import('react-native-device-activity').ShieldActions}
 */
export function buildShieldActions({ notification: { identifier, title, body, url } }) {
  const payload = { identifier, title, body, userInfo: { url } };
  return {
    primary: {
      behavior: 'close',
      actions: [{ type: 'clearWhitelistAndUpdateBlock' }, { type: 'sendNotification', payload }],
    },
    secondary: { behavior: 'close' },
  };
}
