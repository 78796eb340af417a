import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestRuntime, selectRows } from '../../../../test/createTestRuntime';
import { pressButton } from '../../../../test/renderApp';
import {
  advanceScreenTimers,
  openStudyScreen,
  pressStudyButtons,
} from '../../../../test/studyScreenActions';

const QUIZ = { type: 'quiz' };
const FLASHCARD = { type: 'flashcard' };

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  { item: FLASHCARD, setup: [], taps: ['Show answer', 'Good'], attemptCount: 0 },
  { item: FLASHCARD, setup: ['Show answer'], taps: ['Good', 'Continue'], attemptCount: 1 },
  { item: QUIZ, setup: [], taps: ['Right answer', 'Continue'], attemptCount: 1 },
  { item: QUIZ, setup: ['Right answer'], taps: ['Continue', 'Wrong answer A'], attemptCount: 1 },
])(
  'ignores the second of the taps $taps, 100 ms apart',
  async ({ item, setup, taps, attemptCount }) => {
    const runtime = await createTestRuntime({ courses: [{ items: [item, item] }] });
    await openStudyScreen(runtime);
    await pressStudyButtons(...setup);

    await pressButton(taps[0]);
    await advanceScreenTimers(100);
    await pressStudyButtons(taps[1]);

    expect(screen.getByRole('button', { name: taps[1] })).toBeEnabled();
    expect(await selectRows(runtime, 'SELECT * FROM attempts')).toHaveLength(attemptCount);
  },
);

test('flips a flashcard once on two taps, 100 ms apart', async () => {
  await openStudyScreen(await createTestRuntime({ courses: [{ items: [FLASHCARD] }] }));

  await userEvent.press(screen.getByText('Question 1'));
  await advanceScreenTimers(100);
  await userEvent.press(screen.getByText('Question 1'));

  expect(screen.getByText('Right answer')).toBeOnTheScreen();
});

test('counts simultaneous presses on two choices as the first one', async () => {
  const runtime = await createTestRuntime({ courses: [{ items: [QUIZ] }] });
  await openStudyScreen(runtime);

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Wrong answer A' }));
    fireEvent.press(screen.getByRole('button', { name: 'Right answer' }));
  });

  expect(await selectRows(runtime, 'SELECT grade FROM attempts')).toEqual([{ grade: 1 }]);
});
