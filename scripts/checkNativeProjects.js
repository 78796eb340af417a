// Generates the iOS and Android projects in a temporary directory and checks their configuration.
// It needs neither Xcode nor the Android SDK, and compiles nothing.
const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const { cpSync, mkdtempSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { checkAndroidProject } = require('./nativeChecks/checkAndroidProject');
const { checkDocumentTypes } = require('./nativeChecks/checkDocumentTypes');
const { checkIosProject } = require('./nativeChecks/checkIosProject');

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'config',
  'index.js',
  'package.json',
  'plugins',
];
const BUILD_ENVIRONMENT = {
  APPLE_TEAM_ID: 'ABCDE12345',
  BUILD_NUMBER: '42',
  BUNDLE_IDENTIFIER: 'com.example.check',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

function runExpo(projectRoot, cliArguments, overrides) {
  return spawnSync('npx', ['expo', ...cliArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    env: { ...process.env, ...BUILD_ENVIRONMENT, ...overrides, CI: '1', EXPO_OFFLINE: '1' },
  });
}

function checkReleaseRequiresUrl(projectRoot, settingName) {
  const cliArguments = [
    'export:embed',
    ...['--platform', 'ios'],
    ...['--dev', 'false'],
    ...['--bundle-output', 'main.jsbundle'],
  ];
  const { status, stdout, stderr } = runExpo(projectRoot, cliArguments, { [settingName]: '' });
  assert.notEqual(status, 0, `export:embed must fail without ${settingName}`);
  assert.match(stdout + stderr, new RegExp(`${settingName} must be an https URL`));
}

function checkPrivacyPolicyUrl(projectRoot) {
  const { stdout } = runExpo(projectRoot, ['config', '--type', 'public', '--json']);
  assert.equal(JSON.parse(stdout).extra.privacyPolicyUrl, BUILD_ENVIRONMENT.PRIVACY_POLICY_URL);
}

async function checkNativeProjects() {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'unlatch-native-'));
  try {
    for (const inputPath of PREBUILD_INPUTS) {
      cpSync(path.join(REPOSITORY_ROOT, inputPath), path.join(projectRoot, inputPath), {
        recursive: true,
      });
    }
    symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));

    const prebuild = runExpo(projectRoot, ['prebuild', '--no-install']);
    assert.equal(prebuild.status, 0, `expo prebuild failed:\n${prebuild.stderr}`);
    checkIosProject(projectRoot, BUILD_ENVIRONMENT);
    await checkAndroidProject(projectRoot, BUILD_ENVIRONMENT);
    await checkDocumentTypes(projectRoot);
    checkPrivacyPolicyUrl(projectRoot);
    checkReleaseRequiresUrl(projectRoot, 'EXPO_PUBLIC_API_URL');
    checkReleaseRequiresUrl(projectRoot, 'PRIVACY_POLICY_URL');
    console.log('The iOS and Android projects have the expected configuration.');
  } finally {
    rmSync(projectRoot, { recursive: true, force: true });
  }
}

checkNativeProjects();
