import { clickButtons } from './support/actions';
import { expect, test } from './support/fixtures';

const ORAL_ITEM = { type: 'oral', difficulty: 3 };

test('oral items are skipped with a notice when the microphone is denied', async ({
  app,
  launchApp,
}) => {
  await launchApp({ courses: [{ items: [ORAL_ITEM, ORAL_ITEM, { type: 'quiz' }] }] });
  await app.getByRole('button', { name: 'Study', exact: true }).click();

  // Headless Chromium refuses every permission that the test has not granted.
  await app.getByRole('button', { name: 'Continue' }).click();

  await expect(app.getByText('Microphone access is off')).toBeVisible();
  await expect(app.getByRole('heading', { name: 'Question 3' })).toBeVisible();
});

test('a typed answer is evaluated without the microphone', async ({ app, launchApp }) => {
  await launchApp({ courses: [{ items: [ORAL_ITEM] }] });
  await clickButtons(app, 'Study', 'Continue', 'Type them');

  await app.getByRole('textbox').fill('Water moves toward the higher concentration of solutes.');
  await app.getByRole('button', { name: 'Check' }).click();

  await expect(app.getByLabel('Score: 80 out of 100')).toBeVisible();
});

test('a recorded answer is evaluated by the server', async ({ context, page, app, launchApp }) => {
  await context.grantPermissions(['microphone']);
  await launchApp({ courses: [{ items: [ORAL_ITEM] }] });
  await app.getByRole('button', { name: 'Study', exact: true }).click();

  await app.getByRole('button', { name: 'Start recording' }).hover();
  await page.mouse.down();
  await expect(app.getByLabel(/^0:0[4-9] of 3:00$/)).toBeVisible();
  await page.mouse.up();

  await expect(app.getByText(/^This is a sample transcript/)).toBeVisible();
  await expect(app.getByLabel('Score: 80 out of 100')).toBeVisible();
  await expect(app.getByLabel('2 minutes earned', { exact: true })).toBeVisible();
});
