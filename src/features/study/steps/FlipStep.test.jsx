import { screen, userEvent } from '@testing-library/react-native';

import { selectRows } from '../../../../test/createTestRuntime';
import { pressButtons } from '../../../../test/renderApp';
import { studyItems } from '../../../../test/studyScreenActions';

const CARD = { type: 'flashcard' };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('offers no grade before the answer is shown', async () => {
  await studyItems([CARD]);

  expect(screen.queryByRole('button', { name: 'Good' })).toBeNull();
});

test('flips on a tap on its text', async () => {
  await studyItems([CARD]);

  await userEvent.press(screen.getByText('Question 1'));

  expect(screen.getByText('Right answer')).toBeOnTheScreen();
});

test('shows the result over the next card', async () => {
  await studyItems([{ ...CARD, dueDate: '2027-03-10', repetitions: 1, intervalDays: 1 }, CARD]);

  await pressButtons('Show answer', 'Good');

  expect(screen.getByText('Correct · +1 min · again in 6 days')).toBeOnTheScreen();
  expect(screen.getByText('Question 2')).toBeOnTheScreen();
});

test('waits for Continue after a card with an explanation', async () => {
  await studyItems([{ ...CARD, explanation: 'Because.' }, CARD]);

  await pressButtons('Show answer', 'Good');

  expect(screen.getByText('Because.')).toBeOnTheScreen();
  expect(screen.queryByText('Question 2')).toBeNull();
});

test('finishes 20 cards in 40 taps', async () => {
  await studyItems(Array(20).fill(CARD));

  await pressButtons(...Array(20).fill(['Show answer', 'Good']).flat());

  expect(screen.getByLabelText('20 minutes earned')).toBeOnTheScreen();
});

test.each([
  ['the next card', [CARD, CARD], []],
  ['the summary', [CARD], []],
  ['its feedback', [{ ...CARD, explanation: 'Because.' }], ['Question options']],
])('Undo from %s lets the card be graded again', async (_, items, menuButtonNames) => {
  const runtime = await studyItems(items);

  await pressButtons('Show answer', 'Good', ...menuButtonNames, 'Undo', 'Again');

  expect(await selectRows(runtime, 'SELECT grade FROM attempts')).toEqual([{ grade: 1 }]);
  expect(await selectRows(runtime, 'SELECT * FROM ledger_entries')).toEqual([]);
});

test("Undo takes the minute out of the session's total", async () => {
  await studyItems([CARD, CARD]);

  await pressButtons('Show answer', 'Good', 'Undo');

  expect(screen.getByText('+0 min')).toBeOnTheScreen();
});

test('Hide this question suspends it and shows the next', async () => {
  const runtime = await studyItems([CARD, CARD]);

  await pressButtons('Question options', /^Hide this question/);

  expect(screen.getByText('Question 2')).toBeOnTheScreen();
  expect(await selectRows(runtime, 'SELECT prompt FROM items WHERE isSuspended')).toEqual([
    { prompt: 'Question 1' },
  ]);
});

test('shows no difficulty on an imported card', async () => {
  await studyItems([{ ...CARD, origin: 'deck' }]);

  expect(screen.getByText('+1 min')).toBeOnTheScreen();
});

test('speaks each side in its own language', async () => {
  const card = { prompt: 'chat', answer: 'cat', origin: 'deck' };
  const { speechLibrary } = await studyItems([card], { frontLanguage: 'fr', backLanguage: 'en' });

  await pressButtons('Read the question aloud', 'Show answer', 'Read the answer aloud');

  expect(speechLibrary.utterances).toEqual([
    { text: 'chat', language: 'fr' },
    { text: 'cat', language: 'en' },
  ]);
});

test('says so if the phone has no voice for the language', async () => {
  await studyItems([CARD], { language: 'ga' });

  await pressButtons('Read the question aloud');

  expect(screen.getByText(/^Your phone has no voice/)).toBeOnTheScreen();
});
