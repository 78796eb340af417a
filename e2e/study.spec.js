import { expect, test } from './support/fixtures';

const HARD_QUIZ_SEED = { courses: [{ items: [{ type: 'quiz', difficulty: 3 }] }] };

async function clickButtons(app, ...names) {
  for (const name of names) {
    await app.getByRole('button', { name, exact: true }).click();
  }
}

test('a correct answer to a hard quiz adds 3 minutes to the balance and its history', async ({
  app,
  launchApp,
}) => {
  await launchApp(HARD_QUIZ_SEED);

  await clickButtons(app, 'Study', 'Right answer', 'Continue', 'Done');
  await clickButtons(app, /^Screen time balance: 3 minutes/);

  await expect(app.getByText('Earned by 1 answer')).toBeVisible();
  await expect(app.getByText('+3 min', { exact: true })).toBeVisible();
});

test('a second correct answer within 24 hours adds no minutes', async ({
  app,
  launchApp,
  selectRows,
}) => {
  await launchApp(HARD_QUIZ_SEED);
  await clickButtons(app, 'Study', 'Right answer', 'Continue');

  await clickButtons(app, 'Keep studying', /^Practice/, 'Right answer');

  await expect(app.getByText(/^Earns again/)).toBeVisible();
  expect(await selectRows('SELECT delta, reason FROM ledger_entries')).toEqual([
    { delta: 3, reason: 'answer' },
  ]);
});

test('Good on two consecutive days gives a new flashcard intervals of 1 and 6 days', async ({
  page,
  app,
  launchApp,
  selectRows,
}) => {
  await page.clock.setSystemTime(new Date('2027-03-10T12:00'));
  await launchApp({ courses: [{ items: [{ type: 'flashcard' }] }] });

  await clickButtons(app, 'Study', 'Show answer', 'Good', 'Continue', 'Done');
  expect(await selectRows('SELECT intervalDays FROM items')).toEqual([{ intervalDays: 1 }]);

  await page.clock.setSystemTime(new Date('2027-03-11T13:00'));
  await clickButtons(app, 'Study', 'Show answer', 'Good', 'Continue', 'Done');
  expect(await selectRows('SELECT intervalDays FROM items')).toEqual([{ intervalDays: 6 }]);
});

test('the grades of a flashcard stay below the point that flips it', async ({ app, launchApp }) => {
  const getButtonBox = (name) => app.getByRole('button', { name }).boundingBox();
  await launchApp({ courses: [{ items: [{ type: 'flashcard' }] }] });
  await clickButtons(app, 'Study');
  const flipButtonBox = await getButtonBox('Show answer');

  await clickButtons(app, 'Show answer');

  expect((await getButtonBox('Good')).y).toBeGreaterThan(flipButtonBox.y + flipButtonBox.height);
});
