const {
  DOCUMENT_INFO_PLIST,
  DOCUMENT_INTENT_FILTER,
  DOCUMENT_MIME_TYPES,
} = require('./config/documentTypes');
const PERMISSION_TEXTS = require('./config/permissionTexts.json');
const { UNUSED_ANDROID_PERMISSIONS } = require('./config/unusedAndroidPermissions');
const { version } = require('./package.json');

const BRAND_COLOR = '#4F46E5';
const JAPANESE_FONT = {
  fontFamily: 'NotoSansJP',
  fontDefinitions: [
    {
      path: require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
      weight: 400,
    },
  ],
};
const SPLASH_IMAGE = './assets/splash-icon.png';
const RELEASE_URLS = {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  PRIVACY_POLICY_URL: process.env.PRIVACY_POLICY_URL,
};

const bundleIdentifier = process.env.BUNDLE_IDENTIFIER || 'com.example.unlatch';
const buildNumber = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be a positive integer, received ${buildNumber}`);
}

// Xcode and Gradle bundle a release through `expo export:embed`.
const isReleaseBuild =
  process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
for (const [name, url] of Object.entries(RELEASE_URLS)) {
  if (isReleaseBuild && !url?.startsWith('https://')) {
    throw new Error(`${name} must be an https URL in a release build, received ${url}`);
  }
}

module.exports = {
  name: 'Unlatch',
  slug: 'unlatch',
  scheme: 'unlatch',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  extra: { privacyPolicyUrl: RELEASE_URLS.PRIVACY_POLICY_URL },
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [language, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The Screen Time extensions target iOS 18. On an older iOS nothing would re-block.
    deploymentTarget: '18.0',
    config: { usesNonExemptEncryption: false },
    // By default, a restored phone would have the courses but not the settings.
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      ...DOCUMENT_INFO_PLIST,
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // Apple's code for data that is shared within an app group.
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: bundleIdentifier,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without this, Android 12 and later may delay the timer's notifications.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: [DOCUMENT_INTENT_FILTER],
  },
  plugins: [
    // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // This must precede react-native-device-activity, or the extensions get the wrong version.
    'expo-live-activity',
    './plugins/withLiveActivityUrlScheme',
    ['react-native-device-activity', { appGroup: `group.${bundleIdentifier}` }],
    './plugins/withExtensionPrivacyManifests',
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-font', { android: { fonts: [JAPANESE_FONT] } }],
    'expo-image-picker',
    // On iOS the document types put Unlatch in the share sheet, so no share extension is needed.
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: DOCUMENT_MIME_TYPES } }],
    ['expo-localization', { supportsRTL: true, supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 160,
        backgroundColor: '#F6F8FC',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#0F141D' },
      },
    ],
  ],
};
