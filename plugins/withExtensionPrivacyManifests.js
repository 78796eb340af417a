const { default: plist } = require('@expo/plist');
const { withFinalizedMod } = require('expo/config-plugins');
const { writeFile } = require('node:fs/promises');
const path = require('node:path');

const SCREEN_TIME_TARGETS = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];

/**
 * Gives each Screen Time extension the app's privacy manifest. They read the app group's
 * UserDefaults, which every bundle must declare. A file in `targets/<name>/` joins that target.
 *
 * @param {import('expo/config').ExpoConfig} config
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function withExtensionPrivacyManifests(config) {
  const manifest = plist.build(config.ios.privacyManifests);

  async function writeManifests(modConfig) {
    const targetsDirectory = path.join(modConfig.modRequest.projectRoot, 'targets');
    for (const targetName of SCREEN_TIME_TARGETS) {
      await writeFile(path.join(targetsDirectory, targetName, 'PrivacyInfo.xcprivacy'), manifest);
    }
    return modConfig;
  }

  return withFinalizedMod(config, ['ios', writeManifests]);
};
