const { AndroidConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../../package.json');

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  // expo-image-picker requires it for the camera before Android 10.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

/**
 * Checks the permissions of the app's manifest merged with those of its npm dependencies. Maven
 * dependencies are resolved only by Gradle, so theirs are not seen.
 */
async function checkPermissions(projectRoot) {
  const manifestPaths = [
    path.join(projectRoot, 'android/app', MANIFEST_PATH),
    ...Object.keys(dependencies)
      .map((name) => path.join(projectRoot, 'node_modules', name, 'android', MANIFEST_PATH))
      .filter((manifestPath) => existsSync(manifestPath)),
  ];
  const documents = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const declarations = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map((declaration) => declaration.$['android:name']));
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

/**
 * @param {string} projectRoot
 * @param {{ BUILD_NUMBER: string }} environment Used by the prebuild.
 * @returns {Promise<void>}
 */
exports.checkAndroidProject = async function checkAndroidProject(projectRoot, { BUILD_NUMBER }) {
  await checkPermissions(projectRoot);
  const buildScript = readFileSync(path.join(projectRoot, 'android/app/build.gradle'), 'utf8');
  assert.equal(buildScript.match(/versionCode (\d+)/)[1], BUILD_NUMBER);
};
