/** @typedef {import('@playwright/test').Locator} Locator */
/** @typedef {import('@playwright/test').Page} Page */

/**
 * @param {Locator | Page} container
 * @param {...(string | RegExp)} names Exact accessible names, in click order.
 * @returns {Promise<void>}
 */
export async function clickButtons(container, ...names) {
  for (const name of names) {
    await container.getByRole('button', { name, exact: true }).click();
  }
}

/**
 * @param {Page} page
 * @param {Locator} button Opens the file chooser.
 * @param {string | { name: string, mimeType: string, buffer: Uint8Array }} file A path, or content.
 * @returns {Promise<void>}
 */
export async function uploadFile(page, button, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(file);
}

/**
 * Submits `notes` as the course "Cell Biology" from the open Add course screen.
 *
 * @param {Locator} app
 * @param {string} notes
 * @returns {Promise<void>}
 */
export async function submitNotes(app, notes) {
  await app.getByRole('button', { name: 'Paste text' }).click();
  await app.getByRole('textbox', { name: 'Your notes' }).fill(notes);
  await app.getByRole('textbox', { name: 'Title' }).fill('Cell Biology');
  await app.getByRole('button', { name: 'Generate' }).click();
}
