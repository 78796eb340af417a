import { clickButtons } from './support/actions';
import { expect, test } from './support/fixtures';

const HARD_QUIZ_SEED = { courses: [{ items: [{ type: 'quiz', difficulty: 3 }] }] };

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

  await clickButtons(app, 'Study', 'Show answer', 'Good', 'Done');
  expect(await selectRows('SELECT intervalDays FROM items')).toEqual([{ intervalDays: 1 }]);

  await page.clock.setSystemTime(new Date('2027-03-11T13:00'));
  await clickButtons(app, 'Study', 'Show answer', 'Good', 'Done');
  expect(await selectRows('SELECT intervalDays FROM items')).toEqual([{ intervalDays: 6 }]);
});

test('the choices stay in place when the feedback appears', async ({ app, launchApp }) => {
  const quiz = { type: 'quiz', explanation: 'A long explanation. '.repeat(20) };
  await launchApp({ courses: [{ items: [quiz] }] });
  await clickButtons(app, 'Study');
  const choice = app.getByRole('button', { name: /Wrong answer A$/ });
  await choice.hover();
  const { y: expectedY } = await choice.boundingBox();

  await choice.click();
  await app.getByRole('button', { name: 'Continue' }).hover();

  expect((await choice.boundingBox()).y).toBeCloseTo(expectedY, 0);
});

test('the answer and the grades stay in view after a 700-character front', async ({
  app,
  launchApp,
}) => {
  await launchApp({ courses: [{ items: [{ prompt: 'A long front. '.repeat(50) }] }] });
  await clickButtons(app, 'Study');
  await expect(app.getByRole('button', { name: 'Show answer' })).toBeInViewport({ ratio: 1 });

  await clickButtons(app, 'Show answer');

  await expect(app.getByText('Right answer')).toBeInViewport({ ratio: 1 });
  await expect(app.getByRole('button', { name: 'Good' })).toBeInViewport({ ratio: 1 });
});

test('a mistyped card is fixed from the summary, and earns nothing', async ({ app, launchApp }) => {
  const card = { prompt: 'the library', answer: 'la biblioteca' };
  await launchApp({ courses: [{ answerMode: 'type', items: [card] }] });
  await clickButtons(app, 'Study');

  await app.getByRole('textbox').fill('la librería');
  await clickButtons(app, 'Check', 'Continue', 'Fix 1 mistake');
  await app.getByRole('textbox').fill('La bibloteca');
  await clickButtons(app, 'Check', 'Continue');

  await expect(app.getByText('1 mistake, fixed')).toBeVisible();
  await expect(app.getByText('1 item · 0% right · balance 0 min')).toBeVisible();
});
