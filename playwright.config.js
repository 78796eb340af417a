const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/findChromium');

const previewPort = process.env.E2E_PREVIEW_PORT ?? '8181';
const apiPort = process.env.E2E_API_PORT ?? '3181';
const apiUrl = `http://127.0.0.1:${apiPort}`;

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreview.js',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    actionTimeout: 20_000,
    viewport: { width: 800, height: 844 },
    locale: 'en-US',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
  webServer: [
    {
      command: 'node server/dev/startTestServer.js',
      url: `${apiUrl}/health`,
      env: { PORT: apiPort },
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npx expo start dev --localhost --port ${previewPort}`,
      url: `http://localhost:${previewPort}/status`,
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      reuseExistingServer: !process.env.CI,
    },
  ],
});
