const { default: plist } = require('@expo/plist');
const { IOSConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { version } = require('../../package.json');

const APP_TARGET = 'Unlatch';
const SCREEN_TIME_TARGETS = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];
const EXTENSION_TARGETS = [...SCREEN_TIME_TARGETS, 'LiveActivity'].sort();
const DEPLOYMENT_TARGET = 18;
const CATALOGUE_DIRECTORY = path.join(__dirname, '../../src/platform/i18n/locales');
const LANGUAGES = readdirSync(CATALOGUE_DIRECTORY).map((fileName) => path.parse(fileName).name);
const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

const { getBuildConfigurationForListIdAndName, getPbxproj, unquote } = IOSConfig.XcodeUtils;

function readPlist(projectRoot, relativePath) {
  return { ...plist.parse(readFileSync(path.join(projectRoot, 'ios', relativePath), 'utf8')) };
}

/** Returns the Release settings of a target, including those that it inherits from the project. */
function getBuildSettings(project, targetName) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const entries = [project.getFirstProject().firstProject, target].flatMap((owner) => {
    const [, { buildSettings }] = getBuildConfigurationForListIdAndName(project, {
      configurationListId: owner.buildConfigurationList,
      buildConfiguration: 'Release',
    });
    return Object.entries(buildSettings).map(([name, value]) => [name, unquote(String(value))]);
  });
  return Object.fromEntries(entries);
}

function checkExtensions(project, { APPLE_TEAM_ID, BUILD_NUMBER, BUNDLE_IDENTIFIER }) {
  const embeddedTargets = Object.values(project.hash.project.objects.PBXCopyFilesBuildPhase)
    .flatMap((buildPhase) => buildPhase.files ?? [])
    .map((file) => file.comment.split('.appex')[0]);
  assert.deepEqual(embeddedTargets.sort(), EXTENSION_TARGETS);

  for (const targetName of EXTENSION_TARGETS) {
    const settings = getBuildSettings(project, targetName);
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${BUNDLE_IDENTIFIER}.${targetName}`);
    assert.equal(settings.DEVELOPMENT_TEAM, APPLE_TEAM_ID);
    assert.equal(settings.MARKETING_VERSION, version);
    assert.equal(settings.CURRENT_PROJECT_VERSION, BUILD_NUMBER);
  }
}

function checkScreenTimeTargets(projectRoot, project, appGroup) {
  for (const targetName of [APP_TARGET, ...SCREEN_TIME_TARGETS]) {
    const settings = getBuildSettings(project, targetName);
    assert.equal(Number(settings.IPHONEOS_DEPLOYMENT_TARGET), DEPLOYMENT_TARGET);
    assert.equal(settings.REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP, appGroup);
    assert.deepEqual(readPlist(projectRoot, settings.CODE_SIGN_ENTITLEMENTS), {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [appGroup],
    });
  }
}

function checkPrivacyManifest(projectRoot, directory) {
  const manifest = readPlist(projectRoot, `${directory}/PrivacyInfo.xcprivacy`);
  const userDefaults = manifest.NSPrivacyAccessedAPITypes.find(
    (api) => api.NSPrivacyAccessedAPIType === 'NSPrivacyAccessedAPICategoryUserDefaults',
  );
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(userDefaults.NSPrivacyAccessedAPITypeReasons, ['1C8F.1']);
}

/** Xcode adds every file of a target's synchronized directory to that target. */
function checkPrivacyManifests(projectRoot, project) {
  checkPrivacyManifest(projectRoot, APP_TARGET);
  const groups = project.hash.project.objects.PBXFileSystemSynchronizedRootGroup;
  for (const targetName of SCREEN_TIME_TARGETS) {
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    const [{ value: groupId }] = target.fileSystemSynchronizedGroups;
    checkPrivacyManifest(projectRoot, `../targets/${groups[groupId].path}`);
  }
}

function checkSceneLifeCycle(projectRoot) {
  const { UIApplicationSceneManifest } = readPlist(projectRoot, `${APP_TARGET}/Info.plist`);
  const [scene] =
    UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');

  const appDelegatePath = path.join(projectRoot, `ios/${APP_TARGET}/AppDelegate.swift`);
  const appDelegate = readFileSync(appDelegatePath, 'utf8');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
}

function checkInfoPlists(projectRoot, { BUILD_NUMBER }) {
  const appPlist = readPlist(projectRoot, `${APP_TARGET}/Info.plist`);
  assert.deepEqual(
    Object.keys(appPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [...PERMISSION_KEYS, DEBUG_PERMISSION_KEY].sort(),
  );
  assert.equal(appPlist.CFBundleVersion, BUILD_NUMBER);
  assert.equal(appPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.equal(appPlist.UIBackgroundModes, undefined);
  assert.equal(appPlist.NSSupportsLiveActivities, true);
  assert.equal(appPlist.ExpoLocalization_supportsRTL, true);
  assert.deepEqual(appPlist.CFBundleLocalizations.sort(), LANGUAGES);

  for (const infoPlist of [appPlist, readPlist(projectRoot, 'LiveActivity/Info.plist')]) {
    assert.equal(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes[0], 'unlatch');
  }
}

function checkPermissionTranslations(projectRoot) {
  for (const language of LANGUAGES) {
    const stringsPath = `ios/${APP_TARGET}/Supporting/${language}.lproj/InfoPlist.strings`;
    const strings = readFileSync(path.join(projectRoot, stringsPath), 'utf8');
    assert.deepEqual(strings.match(/^\w+/gm).sort(), PERMISSION_KEYS);
  }
}

/**
 * @param {string} projectRoot
 * @param {Record<string, string>} environment Used by the prebuild.
 * @returns {void}
 */
exports.checkIosProject = function checkIosProject(projectRoot, environment) {
  const project = getPbxproj(projectRoot);
  checkExtensions(project, environment);
  checkScreenTimeTargets(projectRoot, project, `group.${environment.BUNDLE_IDENTIFIER}`);
  checkPrivacyManifests(projectRoot, project);
  checkSceneLifeCycle(projectRoot);
  checkInfoPlists(projectRoot, environment);
  checkPermissionTranslations(projectRoot);
};
