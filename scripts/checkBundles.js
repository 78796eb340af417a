// Exports the production bundles for iOS and Android, and checks the size of their bytecode.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync, statSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 10_000_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'unlatch-bundles-'));
try {
  // `--source-maps` moves debug information out of the bytecode, as a release build does.
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...platformArguments],
    {
      env: {
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
        APPLE_TEAM_ID: 'TEAMID0000',
        ...process.env,
      },
    },
  );

  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json')));
  for (const platform of PLATFORMS) {
    const byteCount = statSync(path.join(outputDirectory, fileMetadata[platform].bundle)).size;
    console.log(`${platform} bytecode: ${(byteCount / 1e6).toFixed(2)} MB`);
    assert.ok(
      byteCount <= MAX_BYTECODE_BYTES,
      `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
