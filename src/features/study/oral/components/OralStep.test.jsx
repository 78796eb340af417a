import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestRuntime, selectRows } from '../../../../../test/createTestRuntime';
import { advanceScreenTimers, pressButtons } from '../../../../../test/renderApp';
import { openStudyScreen, studyItems } from '../../../../../test/studyScreenActions';
import { ApiRequestError } from '../../../../platform/api/ApiRequestError';

const ORAL = { type: 'oral', difficulty: 3 };
const QUIZ = { type: 'quiz' };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

async function openRecorder(items = [ORAL, ORAL, QUIZ]) {
  const runtime = await studyItems(items);
  await pressButtons('Continue');
  return runtime;
}

async function fireRecorderEvent(eventName, { pageX = 200, waitMs = 200 } = {}) {
  const recordButton = screen.getByRole('button', { name: /^(Start|Finish) recording/ });
  fireEvent(recordButton, eventName, { nativeEvent: { pageX } });
  await advanceScreenTimers(waitMs);
}

function holdRecordButton() {
  return fireRecorderEvent('responderGrant', { waitMs: 3000 });
}

async function speakAnswer() {
  await holdRecordButton();
  await fireRecorderEvent('responderRelease');
}

test('shows the transcript, score, correction and minutes', async () => {
  await openRecorder();

  await speakAnswer();

  expect(screen.getByText('This is a sample transcript.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 80 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('You named the main idea.')).toBeOnTheScreen();
  expect(screen.getByText('You left out an example.')).toBeOnTheScreen();
  expect(screen.getByText('This is a sample model explanation.')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 minutes earned')).toBeOnTheScreen();
});

test.each(['accessibilityTap', 'accessibilityAction'])(
  'records between two %s events of a screen reader',
  async (eventName) => {
    await openRecorder();

    await fireRecorderEvent(eventName, { waitMs: 1500 });
    await fireRecorderEvent(eventName);

    expect(screen.getByLabelText('Score: 80 out of 100')).toBeOnTheScreen();
  },
);

test('sends nothing after a slide to the cancel target', async () => {
  const runtime = await openRecorder();

  await holdRecordButton();
  await fireRecorderEvent('responderRelease', { pageX: 100 });

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  expect(runtime.apiClient.requests).toEqual([]);
});

test('reports three seconds of silence and counts no lapse', async () => {
  const runtime = await openRecorder([ORAL]);
  runtime.audioRecorder.store.setState({ levelDecibels: -160 });

  await speakAnswer();

  expect(screen.getByText('We didn’t hear anything')).toBeOnTheScreen();
  expect(await selectRows(runtime, 'SELECT lapses, dueDate FROM items')).toEqual([
    { lapses: 0, dueDate: null },
  ]);
});

test('discards the recording when the app leaves the foreground', async () => {
  const runtime = await openRecorder();
  await holdRecordButton();

  await act(async () => runtime.foregroundStore.setState({ isForeground: false }));
  await fireRecorderEvent('responderRelease');

  expect(screen.getByText('The recording was interrupted')).toBeOnTheScreen();
});

describe('after a server failure', () => {
  async function failEvaluation(items) {
    const runtime = await openRecorder(items);
    runtime.apiClient.enqueueResponse('evaluateOralAnswer', new ApiRequestError('timeout'));
    await speakAnswer();
    return runtime;
  }

  test('Send again gives the result', async () => {
    await failEvaluation();

    await pressButtons('Send again');

    expect(screen.getByLabelText('Score: 80 out of 100')).toBeOnTheScreen();
  });

  test('Skip passes over every oral item until the phone reconnects', async () => {
    const { connectivityStore } = await failEvaluation();
    await pressButtons('Skip', 'Right answer');

    await act(async () => connectivityStore.setState({ isOnline: false }));
    await act(async () => connectivityStore.setState({ isOnline: true }));
    await pressButtons('Continue');

    expect(screen.getByRole('heading', { name: 'Question 1' })).toBeOnTheScreen();
  });

  test('Skip deletes the recording', async () => {
    const runtime = await failEvaluation();

    await pressButtons('Skip');

    expect(runtime.audioRecorder.listRecordingUris()).toEqual([]);
  });

  test('Skip does not restart the only item', async () => {
    await failEvaluation([ORAL]);

    await pressButtons('Skip');

    expect(screen.getByText('Corrections aren’t available right now')).toBeOnTheScreen();
  });
});

describe('oral items are skipped with a notice', () => {
  test('after Can’t talk now', async () => {
    await openRecorder();

    await pressButtons('Can’t talk now');

    expect(screen.getByText('Saved for later')).toBeOnTheScreen();
    expect(screen.getByText('Question 3')).toBeOnTheScreen();
  });

  test('after the server has reached its daily budget', async () => {
    const { apiClient } = await openRecorder();
    apiClient.enqueueResponse('evaluateOralAnswer', new ApiRequestError('token_budget_exhausted'));
    await speakAnswer();

    await pressButtons('Skip');

    expect(screen.getByText('No more corrections today')).toBeOnTheScreen();
    expect(screen.getByText('Question 3')).toBeOnTheScreen();
  });

  test('in a session that starts offline', async () => {
    const runtime = await createTestRuntime({ courses: [{ items: [ORAL, QUIZ] }] });
    runtime.connectivityStore.setState({ isOnline: false });

    await openStudyScreen(runtime);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByText('Question 2')).toBeOnTheScreen();
  });

  test('when the connection is lost', async () => {
    const runtime = await openRecorder();

    await act(async () => runtime.connectivityStore.setState({ isOnline: false }));

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByText('Question 3')).toBeOnTheScreen();
  });
});

test('Home does not count oral items after the microphone is denied', async () => {
  const runtime = await studyItems([ORAL, ORAL, QUIZ]);
  runtime.audioRecorder.store.setState({ permissionResponse: 'denied' });

  await pressButtons('Continue', 'Close');

  expect(screen.getByText('1 due today')).toBeOnTheScreen();
});
