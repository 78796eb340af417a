import { clickButtons, uploadFile } from './support/actions';
import { expect, test } from './support/fixtures';

const ONE_CARD_SEED = { courses: [{ items: [{ prompt: 'Name this shape.' }] }] };

async function chooseFile(page, buttonName, filePath) {
  await uploadFile(page, page.getByRole('button', { name: buttonName, exact: true }), filePath);
}

test('a formula typed in the editor is drawn on the card, offline', async ({
  page,
  app,
  launchApp,
}) => {
  await launchApp(ONE_CARD_SEED);
  await page.context().setOffline(true);
  await clickButtons(app, 'Study', 'Question options', /^Edit/);

  await app.getByLabel('Back', { exact: true }).fill('Area ');
  await clickButtons(app, 'Formula');
  await page.keyboard.type('\\pi r^2');
  await clickButtons(app, 'Save', 'Show answer');

  await expect(app.getByLabel('Area π r^2').locator('path')).toBeVisible();
});

test('an attached picture survives a backup and a restore on a fresh install', async ({
  page,
  app,
  launchApp,
}) => {
  await launchApp(ONE_CARD_SEED);
  await clickButtons(app, 'Study', 'Question options', /^Edit/, 'Add a picture');
  await chooseFile(page, 'Choose from library', 'assets/icon.png');
  await expect(app.getByRole('button', { name: 'Remove picture 1' })).toBeVisible();
  await clickButtons(app, 'Save');
  await expect(app.getByText('Question saved')).toBeVisible();
  await page.reload();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButtons(app, 'Settings', 'Save a backup'),
  ]);
  const backupPath = await download.path();
  await clickButtons(app, 'Delete all data', 'Delete everything');
  await expect(app.getByRole('button', { name: 'Skip' })).toBeVisible();
  await chooseFile(page, 'Restore a backup', backupPath);
  await clickButtons(app, 'Restore', 'Continue', 'Not now', 'Continue', 'Study', 'Picture');

  await expect(app.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1024);
});
