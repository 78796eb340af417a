const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { DOCUMENT_MIME_TYPES } = require('../../config/documentTypes');

const SYSTEM_TYPE_PATTERN = /^(public|com\.adobe|org\.openxmlformats)\./;

function checkIosTypes(projectRoot) {
  const infoPlist = plist.parse(
    readFileSync(path.join(projectRoot, 'ios/Unlatch/Info.plist'), 'utf8'),
  );
  const identifiers = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);

  assert.ok(identifiers.includes('com.adobe.pdf'), 'CFBundleDocumentTypes must include PDF');
  assert.deepEqual(
    infoPlist.UTImportedTypeDeclarations.map((type) => type.UTTypeIdentifier),
    identifiers.filter((identifier) => !SYSTEM_TYPE_PATTERN.test(identifier)),
  );
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
}

async function checkAndroidTypes(projectRoot) {
  const sourceDirectory = path.join(projectRoot, 'android/app/src/main');
  const { getMainActivityOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
  const activity = getMainActivityOrThrow(
    await readAndroidManifestAsync(path.join(sourceDirectory, 'AndroidManifest.xml')),
  );

  for (const actionName of ['android.intent.action.VIEW', 'android.intent.action.SEND']) {
    const mimeTypes = activity['intent-filter']
      .filter(({ action }) => action[0].$['android:name'] === actionName)
      .flatMap(({ data = [] }) => data.flatMap((entry) => entry.$['android:mimeType'] ?? []));
    assert.deepEqual(mimeTypes, DOCUMENT_MIME_TYPES);
  }
  // Otherwise a file would start a second activity, with a second database connection.
  assert.equal(activity.$['android:launchMode'], 'singleTask');
  assert.match(
    readFileSync(path.join(sourceDirectory, 'res/values/strings.xml'), 'utf8'),
    /name="share_into_scheme"[^>]*>unlatch</,
  );
}

/**
 * Checks that both systems offer "Open in Unlatch".
 *
 * @param {string} projectRoot
 * @returns {Promise<void>}
 */
exports.checkDocumentTypes = async function checkDocumentTypes(projectRoot) {
  checkIosTypes(projectRoot);
  await checkAndroidTypes(projectRoot);
};
