import { expect, test } from './support/fixtures';

const COURSES = [{ items: [{}] }];

test('the shield leads to a 5-minute unlock and returns when it ends', async ({
  app,
  devicePanel,
  launchApp,
  page,
}) => {
  await page.clock.install();
  await launchApp({ balanceMinutes: 10, courses: COURSES, blocking: { applicationCount: 0 } });
  await app.getByRole('tab', { name: 'Blocking' }).click();
  await app.getByRole('button', { name: 'Choose apps', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Clips' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(app.getByRole('heading', { name: 'Apps are blocked' })).toBeVisible();

  await devicePanel.getByRole('button', { name: 'Open Clips' }).click();
  await expect(devicePanel.getByText('Clips is blocked')).toBeVisible();
  await devicePanel.getByRole('button', { name: 'Study to unlock', exact: true }).click();
  await devicePanel.getByRole('button', { name: 'Tap here to earn or spend' }).click();
  await app.getByRole('radio', { name: '5 min', exact: true }).click();
  await app.getByRole('button', { name: 'Unlock for 5 min' }).click();
  await devicePanel.getByRole('button', { name: 'Open Clips' }).click();
  await expect(devicePanel.getByText('Clips is open')).toBeVisible();

  await page.clock.fastForward('05:00');

  await expect(devicePanel.getByText('Clips is blocked')).toBeVisible();
  await app.getByRole('button', { name: 'Close' }).click();
  await expect(app.getByRole('button', { name: 'Screen time balance: 5 minutes' })).toBeVisible();
});

test('the gate offers only "Study now" to a balance of 2 minutes', async ({ app, launchApp }) => {
  await launchApp({ balanceMinutes: 2, courses: COURSES, blocking: { applicationCount: 1 } });

  await app.getByRole('button', { name: 'Unlock', exact: true }).click();

  await expect(app.getByRole('button', { name: 'Study now' })).toBeVisible();
  await expect(app.getByRole('button', { name: /Unlock/ })).toHaveCount(0);
  await expect(app.getByRole('radio')).toHaveCount(0);
});
