import { clickButtons } from './support/actions';
import { expect, test } from './support/fixtures';

const TAP_INTERVAL_MS = 150;
const SETTLE_DELAY_MS = 600;
const SELECT_SPENDING = `SELECT delta FROM ledger_entries WHERE reason = 'unlock'`;

/** Taps one point twice. `locator.click` would wait until the guard lets it through. */
async function tapTwice(page, locator) {
  await locator.hover();
  for (const delayMs of [TAP_INTERVAL_MS, SETTLE_DELAY_MS]) {
    await page.mouse.down();
    await Promise.all([page.mouse.up(), new Promise((resolve) => setTimeout(resolve, delayMs))]);
  }
}

test('a double tap on Unlock apps in Study spends no minutes', async ({
  page,
  app,
  launchApp,
  selectRows,
}) => {
  const courses = [{ items: [{ type: 'quiz' }] }];
  await launchApp({ courses, blocking: { applicationCount: 1 }, balanceMinutes: 20 });
  await clickButtons(app, 'Study', 'Right answer', 'Continue');

  await tapTwice(page, app.getByRole('button', { name: 'Unlock apps' }));

  await expect(app.getByRole('button', { name: 'Unlock for 15 min' })).toBeVisible();
  expect(await selectRows(SELECT_SPENDING)).toEqual([]);
});

test('a double tap on Turn on blocking at the gate spends no minutes', async ({
  page,
  app,
  launchApp,
  selectRows,
}) => {
  await launchApp({ blocking: { applicationCount: 1, isEnabled: false }, balanceMinutes: 20 });
  await page.evaluate(() => window.unlatchServices.linking.emitUrl('unlatch://unlock'));

  await tapTwice(page, app.getByRole('button', { name: 'Turn on blocking' }));

  await expect(app.getByRole('button', { name: 'Unlock for 15 min' })).toBeVisible();
  expect(await selectRows(SELECT_SPENDING)).toEqual([]);
});

test('a double tap on a switch leaves its confirmation open', async ({ page, app, launchApp }) => {
  await launchApp({ blocking: { applicationCount: 1 } });
  await app.getByRole('tab', { name: 'Blocking' }).click();

  await tapTwice(page, app.getByRole('switch').first());

  await expect(app.getByRole('dialog')).toBeVisible();
});

test('a double tap on Get started stops at the Screen Time step', async ({
  page,
  app,
  launchApp,
}) => {
  await launchApp();
  await app.getByRole('button', { name: 'Next' }).click();
  await app.getByRole('button', { name: 'Next' }).click();

  await tapTwice(page, app.getByRole('button', { name: 'Get started' }));

  await expect(app.getByText(/Screen Time/).first()).toBeVisible();
  await expect(app.getByRole('heading', { name: 'What distracts you?' })).toBeHidden();
});
