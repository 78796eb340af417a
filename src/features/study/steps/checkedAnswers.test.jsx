import { fireEvent, screen } from '@testing-library/react-native';

import { createTestRuntime, selectRows } from '../../../../test/createTestRuntime';
import { advanceScreenTimers, pressButtons } from '../../../../test/renderApp';
import { openStudyScreen, studyItems, typeAnswer } from '../../../../test/studyScreenActions';

const CARDS = [
  { prompt: 'the library', answer: 'la biblioteca' },
  { prompt: 'the beach', answer: 'la playa' },
  { prompt: 'the school', answer: 'la escuela' },
  { prompt: 'the shop', answer: 'la tienda' },
];
const SELECT_ATTEMPTS = 'SELECT grade, answerMode FROM attempts';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test.each([
  ['la biblioteca', 4],
  ['la playa', 1],
])('grades the choice %s as %i', async (choice, grade) => {
  const runtime = await studyItems(CARDS, { answerMode: 'choose' });

  await pressButtons(choice);

  expect(await selectRows(runtime, SELECT_ATTEMPTS)).toEqual([{ grade, answerMode: 'choose' }]);
});

test.each([
  ['la bibloteca', 4, 'Right, with a typo'],
  ['la librería', 1, 'Not quite'],
])('grades the typed answer %s as %i', async (input, grade, verdict) => {
  const runtime = await studyItems(CARDS, { answerMode: 'type' });

  await typeAnswer(input);

  expect(screen.getByRole('heading', { name: verdict })).toBeOnTheScreen();
  expect(await selectRows(runtime, SELECT_ATTEMPTS)).toEqual([{ grade, answerMode: 'type' }]);
});

test('I don’t know shows the answer', async () => {
  await studyItems(CARDS, { answerMode: 'type' });

  await pressButtons('I don’t know');

  expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  expect(screen.getByText('la biblioteca')).toBeOnTheScreen();
});

test('says that a corrected key applies next time', async () => {
  await studyItems([{ type: 'quiz' }]);
  await pressButtons('Wrong answer A', 'Question options', 'Edit this item');

  fireEvent.changeText(screen.getByDisplayValue('Right answer'), 'A better answer');
  await pressButtons('Save');

  expect(screen.getByText('The change applies next time.')).toBeOnTheScreen();
  expect(screen.queryByText('Not quite')).toBeNull();
});

describe('in strict mode', () => {
  async function chooseWrongAnswer() {
    const seed = { settings: { isStrictModeEnabled: true }, courses: [{ items: CARDS }] };
    await openStudyScreen(await createTestRuntime(seed));
    await pressButtons('la playa');
  }

  test('a wrong answer holds Continue for 10 seconds', async () => {
    await chooseWrongAnswer();
    expect(screen.getByRole('button', { name: 'Continue in 10 s' })).toBeDisabled();

    await advanceScreenTimers(10_000);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test('a new session withholds its question until the hold ends', async () => {
    await chooseWrongAnswer();
    await pressButtons('Close', 'Study');
    expect(screen.queryByText('the beach')).toBeNull();

    await advanceScreenTimers(10_000);

    expect(screen.getByText('the beach')).toBeOnTheScreen();
  });
});
