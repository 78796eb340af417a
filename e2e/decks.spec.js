import { expect, test } from './support/fixtures';

const DECK_FILE = {
  name: 'french-seasons.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('\uFEFFFrench;English\r\nété;summer\r\nhiver;winter\r\n'),
};

test('imports a deck and opens its course', async ({ page, app, launchApp }) => {
  await launchApp({});
  await app.getByRole('button', { name: 'Import your first course' }).click();
  await app.getByRole('button', { name: 'Import a deck' }).click();

  const fileChooserPromise = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooserPromise).setFiles(DECK_FILE);
  await app.getByRole('switch', { name: 'First row is a header' }).click();
  await app.getByRole('button', { name: 'Import 2 cards' }).click();

  await expect(app.getByRole('heading', { name: 'French seasons' })).toBeVisible();
  await expect(app.getByRole('button', { name: /Flashcard · Easy · new/ })).toHaveText([
    /^été/,
    /^hiver/,
  ]);
});
