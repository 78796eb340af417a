import { expect, test } from './support/fixtures';

test('a fresh install leads through onboarding to the empty Home', async ({ app, launchApp }) => {
  await launchApp();

  await app.getByRole('button', { name: 'Next' }).click();
  await app.getByRole('button', { name: 'Next' }).click();
  await app.getByRole('button', { name: 'Get started' }).click();
  await app.getByRole('button', { name: 'Continue' }).click();
  await expect(app.getByRole('heading', { name: 'What distracts you?' })).toBeVisible();
  await app.getByRole('button', { name: 'Not now' }).click();
  await app.getByRole('button', { name: 'Continue' }).click();

  await expect(app.getByRole('button', { name: 'Import your first course' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Study', exact: true })).toBeDisabled();
});

test('refusing both permissions leads to Home with blocking disabled', async ({
  app,
  devicePanel,
  launchApp,
}) => {
  const continueFrom = async (heading) => {
    await expect(app.getByRole('heading', { name: heading })).toBeVisible();
    await app.getByRole('button', { name: 'Continue' }).click();
  };
  await launchApp();
  await devicePanel.getByRole('switch', { name: 'Refuse Screen Time' }).click();
  await devicePanel.getByRole('switch', { name: 'Refuse notifications' }).click();

  await app.getByRole('button', { name: 'Skip' }).click();
  await continueFrom('Connect Screen Time');
  await continueFrom('Screen Time access is off');
  await continueFrom('Turn on notifications');
  await continueFrom('Notifications are off');

  await app.getByRole('tab', { name: 'Blocking' }).click();
  await expect(app.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('a swipe turns to the next onboarding panel', async ({ app, launchApp, page }) => {
  await launchApp();
  const { x, width, height } = await app.boundingBox();

  await page.mouse.move(x + width * 0.9, height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(app.getByRole('heading', { name: 'Study your own notes' })).toBeInViewport();
});
