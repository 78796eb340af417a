/**
 * Has the preview apply `seed` on the first load of `page`, and not on a reload.
 *
 * @param {import('@playwright/test').Page} page
 * @param {import('../../dev/preview/pendingSeed').PreviewSeed} [seed]
 * @returns {Promise<void>}
 */
export async function setPendingSeed(page, seed) {
  await page.addInitScript(
    (seedJson) => {
      if (!sessionStorage.getItem('e2e.hasLaunched')) {
        sessionStorage.setItem('e2e.hasLaunched', 'true');
        sessionStorage.setItem('preview.pendingSeed', seedJson);
      }
    },
    JSON.stringify(seed ?? null),
  );
}
