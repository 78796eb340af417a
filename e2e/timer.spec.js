import { expect, test } from './support/fixtures';

function setForeground(page, isForeground) {
  return page.evaluate((state) => window.unlatchServices.foregroundStore.setState(state), {
    isForeground,
  });
}

test('a Pomodoro counts down in the Live Activity and reaches its break on a locked phone', async ({
  app,
  devicePanel,
  launchApp,
  page,
}) => {
  const liveActivity = devicePanel.getByRole('group', { name: 'Live Activity' });
  const breakNotification = devicePanel.getByRole('button', { name: 'Time for a break' });
  // A fixed time moves the clock without firing the app's timeouts, as in a suspended app.
  await page.clock.setFixedTime('2027-03-10T09:00:00');
  await launchApp({});

  await app.getByRole('tab', { name: 'Timer' }).click();
  await app.getByRole('button', { name: 'Start' }).click();
  await expect(liveActivity).toContainText('Focus until 9:25 AM');
  await app.getByRole('tab', { name: 'Home' }).click();
  await setForeground(page, false);

  await page.clock.setFixedTime('2027-03-10T09:10:00');
  await expect(liveActivity.getByRole('timer')).toHaveText('15:00');
  await expect(liveActivity).toContainText('Break 9:25 AM–9:30 AM');

  await page.clock.setFixedTime('2027-03-10T09:25:00');
  await breakNotification.click();
  await setForeground(page, true);

  await expect(app.getByRole('timer')).toHaveAccessibleName(/^Break: 5 min 0 sec left/);
  await expect(liveActivity).toContainText('Break until 9:30 AM');
  await expect(liveActivity.getByRole('timer')).toHaveText('5:00');
});
