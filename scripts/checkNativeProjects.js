// Generates the iOS and Android projects in a temporary directory and checks their configuration.
// It needs neither Xcode nor the Android SDK, and compiles nothing.
const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const { cpSync, mkdtempSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { checkAndroidProject } = require('./nativeChecks/checkAndroidProject');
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
  BUNDLE_IDENTIFIER: 'com.example.check',
  EXPO_PUBLIC_API_URL: '',
};

function runExpo(projectRoot, cliArguments) {
  return spawnSync('npx', ['expo', ...cliArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    env: { ...process.env, ...BUILD_ENVIRONMENT, CI: '1', EXPO_OFFLINE: '1' },
  });
}

function checkReleaseRequiresApiUrl(projectRoot) {
  const { status, stdout, stderr } = runExpo(projectRoot, [
    'export:embed',
    ...['--platform', 'ios'],
    ...['--dev', 'false'],
    ...['--bundle-output', 'main.jsbundle'],
  ]);
  assert.notEqual(status, 0, 'export:embed must fail without EXPO_PUBLIC_API_URL');
  assert.match(stdout + stderr, /EXPO_PUBLIC_API_URL must be an https URL/);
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
    await checkAndroidProject(projectRoot);
    checkReleaseRequiresApiUrl(projectRoot);
    console.log('The iOS and Android projects have the expected configuration.');
  } finally {
    rmSync(projectRoot, { recursive: true, force: true });
  }
}

checkNativeProjects();
