import { expect, test } from './support/fixtures';

const LONG_PRESS_MS = 1000;

async function answerOneQuiz(app) {
  await app.getByRole('button', { name: 'Study', exact: true }).click();
  await app.getByRole('button', { name: 'Right answer' }).click();
  await expect(app.getByText('Correct', { exact: true })).toBeVisible();
}

async function relaunchAt(page, localTime) {
  await page.clock.setFixedTime(localTime);
  await page.reload();
}

test('three study days make a streak of 3, and a missed day resets it to 0', async ({
  app,
  launchApp,
  page,
}) => {
  await page.clock.setFixedTime('2027-03-08T18:00:00');
  await launchApp({ courses: [{ items: Array(3).fill({ type: 'quiz' }) }] });
  await answerOneQuiz(app);
  await relaunchAt(page, '2027-03-09T18:00:00');
  await answerOneQuiz(app);
  await relaunchAt(page, '2027-03-10T18:00:00');
  await answerOneQuiz(app);

  await relaunchAt(page, '2027-03-11T18:00:00');
  await app.getByRole('tab', { name: 'Stats' }).click();
  await expect(app.getByText('3 days in a row')).toBeVisible();

  await relaunchAt(page, '2027-03-12T08:00:00');
  await app.getByRole('tab', { name: 'Stats' }).click();
  await expect(app.getByText('0 days in a row')).toBeVisible();
  await expect(app.getByText('Best 3')).toBeVisible();
});

test('a deleted course leaves Study and the mastery list', async ({ app, launchApp }) => {
  const masteryRows = app.getByRole('group', { name: 'Mastery' }).getByRole('button');
  await launchApp({
    courses: [
      { title: 'Cell Biology', items: [{ prompt: 'What makes ATP?' }] },
      { title: 'French Revolution', items: [{ prompt: 'When did the Bastille fall?' }] },
    ],
  });
  await app.getByRole('tab', { name: 'Stats' }).click();
  await expect(masteryRows).toHaveCount(2);

  await app.getByRole('tab', { name: 'Courses' }).click();
  await app.getByRole('button', { name: 'Cell Biology 1 item' }).click({ delay: LONG_PRESS_MS });
  await app.getByRole('dialog').getByRole('button', { name: 'Delete course' }).click();

  await app.getByRole('tab', { name: 'Stats' }).click();
  await expect(masteryRows).toHaveText([/French Revolution/]);
  await app.getByRole('tab', { name: 'Home' }).click();
  await app.getByRole('button', { name: 'Study', exact: true }).click();
  await expect(app.getByRole('progressbar', { name: '0 of 1 answered' })).toBeVisible();
  await expect(app.getByText('When did the Bastille fall?').first()).toBeVisible();
});

test('a drag across the 30-day chart selects the day on which it ends', async ({
  app,
  launchApp,
  page,
}) => {
  const chart = app.getByRole('group', { name: 'Screen time earned' });
  await page.clock.setFixedTime('2027-03-10T12:00:00');
  await launchApp({ dailyActivity: { '2027-03-01': { attemptCount: 1, minutesEarned: 12 } } });
  await app.getByRole('tab', { name: 'Stats' }).click();
  await app.getByRole('radio', { name: '30 days' }).click();

  await chart
    .getByRole('button', { name: 'Feb 12,' })
    .dragTo(chart.getByRole('button', { name: 'Mar 1,' }), { steps: 10 });

  await expect(chart.getByText('Mon, Mar 1', { exact: true })).toBeVisible();
});
