import { screen } from '@testing-library/react-native';

import { selectRows } from '../../../../../test/createTestRuntime';
import { pressButtons } from '../../../../../test/renderApp';
import { studyItems, typeAnswer } from '../../../../../test/studyScreenActions';
import { ApiRequestError } from '../../../../platform/api/ApiRequestError';

const ORAL = { type: 'oral', difficulty: 3, answer: 'Water follows the solutes.' };
const QUIZ = { type: 'quiz' };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('Type instead sends the text and grades it', async () => {
  const runtime = await studyItems([ORAL]);
  await pressButtons('Continue', 'Type instead');

  await typeAnswer('Water moves.');

  expect(
    await selectRows(runtime, 'SELECT answerMode, transcript, oralScore FROM attempts'),
  ).toEqual([{ answerMode: 'type', transcript: 'Water moves.', oralScore: 80 }]);
});

test('I don’t know is a wrong answer that shows the model answer', async () => {
  const runtime = await studyItems([ORAL]);

  await pressButtons('Continue', 'I don’t know');

  expect(screen.getByText(ORAL.answer)).toBeOnTheScreen();
  expect(await selectRows(runtime, 'SELECT grade FROM attempts')).toEqual([{ grade: 1 }]);
});

test('asks for text in a language that the server cannot transcribe', async () => {
  await studyItems([ORAL], { language: 'ga' });

  expect(screen.getByPlaceholderText(/^We can’t recognize speech/)).toBeOnTheScreen();
});

test('keeps the text after a failure', async () => {
  const { apiClient } = await studyItems([ORAL], { language: 'ga' });
  apiClient.enqueueResponse('evaluateOralAnswer', new ApiRequestError('timeout'));
  await typeAnswer('Uisce.');

  await pressButtons('Edit answer');

  expect(screen.getByDisplayValue('Uisce.')).toBeOnTheScreen();
});

test.each([
  ['during the session', []],
  ['before the session', ['Close', 'Study']],
])('Type them brings back an oral after a denial %s', async (_, buttonNames) => {
  const { audioRecorder } = await studyItems([ORAL, QUIZ]);
  audioRecorder.store.setState({ permissionResponse: 'denied' });
  await pressButtons('Continue', ...buttonNames, 'Type them');

  await typeAnswer('Water moves.');

  expect(screen.getByLabelText('Score: 80 out of 100')).toBeOnTheScreen();
});
