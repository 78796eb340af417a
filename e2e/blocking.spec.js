import { submitNotes } from './support/actions';
import { expect, test } from './support/fixtures';
import { createLectureNotes } from '../dev/seeds/createLectureNotes';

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

test('a tap on the shield leads through the promised answers to an unlock, with notifications off', async ({
  app,
  devicePanel,
  launchApp,
}) => {
  const items = [{ type: 'quiz', difficulty: 2 }, { type: 'quiz' }, { type: 'quiz' }];
  await launchApp({ balanceMinutes: 2, courses: [{ items }], blocking: { applicationCount: 1 } });
  await devicePanel.getByRole('button', { name: 'Turn notifications off' }).click();
  await devicePanel.getByRole('button', { name: 'Open Clips' }).click();
  await expect(devicePanel.getByText('Your balance: 2 min')).toBeVisible();
  await devicePanel.getByRole('button', { name: 'Study to unlock', exact: true }).click();
  await devicePanel.getByRole('button', { name: 'Switch to Unlatch' }).click();
  await expect(app.getByText('2 right answers unlock your apps')).toBeVisible();

  await app.getByRole('button', { name: 'Study now' }).click();
  await app.getByText('Right answer', { exact: true }).click();
  await app.getByRole('button', { name: 'Continue' }).click();
  await expect(app.getByText('Question 2')).toBeVisible();
  await app.getByText('Right answer', { exact: true }).click();
  await app.getByRole('button', { name: 'Unlock apps' }).click();
  await app.getByRole('button', { name: 'Unlock for 5 min' }).click();

  await expect(devicePanel.getByRole('group', { name: 'Live Activity' })).toContainText(
    'Unlocked until',
  );
});

test('a course that is added from the gate leads back to it', async ({ app, launchApp }) => {
  await launchApp({ balanceMinutes: 1, blocking: { applicationCount: 1 } });
  await app.getByRole('button', { name: 'Unlock', exact: true }).click();

  await app.getByRole('button', { name: 'Add course' }).click();
  await submitNotes(app, createLectureNotes(6000));

  await expect(app.getByRole('button', { name: 'Study now' })).toBeVisible();
});

test('Bedtime shortens an unlock, and strict mode keeps it for an hour', async ({
  app,
  launchApp,
  page,
}) => {
  const bedtimeSwitch = app.getByRole('switch', { name: 'Bedtime' });
  await page.clock.install({ time: '2027-03-10T22:50:01' });
  await launchApp({ balanceMinutes: 20, courses: COURSES, blocking: { applicationCount: 1 } });
  await app.getByRole('tab', { name: 'Blocking' }).click();
  await app.getByRole('button', { name: 'Add hours' }).click();
  await app.getByRole('button', { name: 'Bedtime' }).click();
  await app.getByRole('button', { name: 'Save' }).click();
  await app.getByRole('button', { name: 'Strict mode' }).click();
  await app.getByRole('button', { name: 'Turn on strict mode' }).click();

  await app.getByRole('button', { name: 'Unlock', exact: true }).click();
  await expect(app.getByText('An unlock is shortened')).toBeVisible();
  await app.getByRole('button', { name: 'Unlock for' }).click();
  await expect(app.getByText('It locks again at 10:59 PM')).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(app.getByRole('heading', { name: 'Bedtime until 7:00 AM' })).toBeVisible();

  await app.getByRole('button', { name: 'Close' }).first().click();
  await app.getByRole('switch', { name: 'Strict mode' }).click();
  await bedtimeSwitch.click();
  await expect(app.getByText('Strict mode doesn’t allow this')).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await bedtimeSwitch.click();

  await expect(app.getByText('End these hours early?')).toBeVisible();
});
