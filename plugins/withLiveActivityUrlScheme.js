const { default: plist } = require('@expo/plist');
const { withFinalizedMod } = require('expo/config-plugins');
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

/**
 * Lets a tap on the Live Activity open the Timer tab. The widget of expo-live-activity 0.4.2 reads
 * the URL scheme from its own Info.plist, but the library writes it only to the app's.
 *
 * @param {import('expo/config').ExpoConfig} config
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function withLiveActivityUrlScheme(config) {
  async function addUrlScheme(modConfig) {
    const plistPath = path.join(
      modConfig.modRequest.platformProjectRoot,
      'LiveActivity/Info.plist',
    );
    const infoPlist = plist.parse(await readFile(plistPath, 'utf8'));
    const urlTypes = [{ CFBundleURLSchemes: [config.scheme] }];
    await writeFile(plistPath, plist.build({ ...infoPlist, CFBundleURLTypes: urlTypes }));
    return modConfig;
  }

  // A finalized mod runs after the library has copied the widget's files.
  return withFinalizedMod(config, ['ios', addUrlScheme]);
};
