import { chromium } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 480_000;

/**
 * Loads the preview once, so that Metro's first build counts against no test's timeout.
 *
 * @param {import('@playwright/test').FullConfig} config
 * @returns {Promise<void>}
 */
export default async function buildPreview(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
    const pageError = new Promise((_, reject) => page.on('pageerror', reject));
    const firstScreen = page
      .goto(baseURL)
      .then(() => page.getByRole('main').getByRole('button').first().waitFor());
    await Promise.race([firstScreen, pageError]);
  } finally {
    await browser.close();
  }
}
