import { createOralStore } from './createOralStore';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { ApiRequestError } from '../../../platform/api/ApiRequestError';

const QUESTION = {
  prompt: 'Explique l’osmose.',
  language: 'fr',
  referenceAnswer: 'L’eau diffuse.',
};
const SETTLE_DELAY_MS = 200;

let runtime;
let onEvaluated;
let getState;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime({}, { logError: jest.fn() });
  runtime.audioRecorder.store.setState({ permissionStatus: 'granted' });
  onEvaluated = jest.fn();
  ({ getState } = createOralStore(runtime, { question: QUESTION, onEvaluated }));
});

async function recordSpeech({ durationMs = 3000 } = {}) {
  getState().beginRecording();
  await jest.advanceTimersByTimeAsync(durationMs);
  getState().endRecording('finished');
  await jest.advanceTimersByTimeAsync(SETTLE_DELAY_MS);
}

function failNextRequest(code) {
  runtime.apiClient.enqueueResponse('evaluateOralAnswer', new ApiRequestError(code));
}

function expectDiscardedRecording(errorCode) {
  expect(getState()).toMatchObject({ phase: 'idle', errorCode });
  expect(onEvaluated).not.toHaveBeenCalled();
  expect(runtime.audioRecorder.listRecordingUris()).toEqual([]);
  expect(runtime.audioRecorder.store.getState().isRecorderOpen).toBe(false);
}

describe('a finished recording', () => {
  test('is sent with its question', async () => {
    await recordSpeech();

    expect(runtime.apiClient.requests).toMatchObject([
      { request: { ...QUESTION, audio: { name: 'answer.m4a' } } },
    ]);
  });

  test('is deleted after its evaluation', async () => {
    await recordSpeech();

    expect(onEvaluated).toHaveBeenCalledWith(expect.objectContaining({ score: 80 }), 'speak');
    expect(runtime.audioRecorder.listRecordingUris()).toEqual([]);
  });

  test('is sent if a quick tap preceded its hold', async () => {
    runtime.audioRecorder.store.setState({ startDelayMs: 300 });
    getState().beginRecording();
    await jest.advanceTimersByTimeAsync(50);
    getState().endRecording('finished');

    await recordSpeech();

    expect(onEvaluated).toHaveBeenCalledTimes(1);
  });

  test('is sent at 3 minutes without a release', async () => {
    getState().beginRecording();

    await jest.advanceTimersByTimeAsync(179_900);
    expect(onEvaluated).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(SETTLE_DELAY_MS);
    expect(onEvaluated).toHaveBeenCalledTimes(1);
  });
});

describe('a recording is discarded', () => {
  test('if it is shorter than a second', async () => {
    await recordSpeech({ durationMs: 600 });

    expectDiscardedRecording('tooShort');
  });

  test('if the release precedes the end of the preparation', async () => {
    runtime.audioRecorder.store.setState({ startDelayMs: 2100 });

    await recordSpeech({ durationMs: 2000 });

    expectDiscardedRecording('tooShort');
  });

  test('after three seconds of silence', async () => {
    runtime.audioRecorder.store.setState({ levelDecibels: -60 });

    await recordSpeech();

    expectDiscardedRecording('silent');
  });

  test('if the server finds no speech', async () => {
    failNextRequest('no_speech');

    await recordSpeech();

    expectDiscardedRecording('silent');
  });

  test('if a phone call interrupts it', async () => {
    setTimeout(() => runtime.audioRecorder.store.setState({ isInterrupted: true }), 2000);

    await recordSpeech();

    expectDiscardedRecording('interrupted');
  });

  test('if the recorder cannot start', async () => {
    runtime.audioRecorder.store.setState({ isInterrupted: true });

    await recordSpeech();

    expectDiscardedRecording('recorderFailed');
  });

  test.each([
    ['recording', 2000],
    ['evaluating', 4000],
    ['failed', 9000],
  ])('on a reset in the phase %s', async (expectedPhase, resetDelayMs) => {
    runtime.apiClient.setDelayMs(5000);
    failNextRequest('timeout');
    getState().beginRecording();
    setTimeout(() => getState().endRecording('finished'), 3000);
    await jest.advanceTimersByTimeAsync(resetDelayMs);
    expect(getState().phase).toBe(expectedPhase);

    getState().resetExercise();
    await jest.runAllTimersAsync();

    expectDiscardedRecording(null);
  });
});

describe('a failed evaluation', () => {
  test.each([
    ['offline', 'offline'],
    ['timeout', 'timeout'],
    ['server_busy', 'busy'],
    ['token_budget_exhausted', 'budgetExhausted'],
    ['model_unavailable', 'evaluationFailed'],
    ['malformed_response', 'evaluationFailed'],
  ])('reports the code %s as %s', async (code, errorCode) => {
    jest
      .spyOn(runtime.requestScheduler, 'sendRequest')
      .mockRejectedValue(new ApiRequestError(code));

    await recordSpeech();

    expect(getState()).toMatchObject({ phase: 'failed', errorCode });
  });

  test('can be repeated with the same file', async () => {
    failNextRequest('timeout');
    await recordSpeech();
    const [uri] = runtime.audioRecorder.listRecordingUris();

    await getState().resendAnswer();

    expect(runtime.apiClient.requests.map(({ request }) => request.audio.uri)).toEqual([uri, uri]);
  });

  test('keeps the file if the answer could not be stored', async () => {
    onEvaluated.mockRejectedValue(new Error('database or disk is full'));

    await recordSpeech();

    expect(getState()).toMatchObject({ phase: 'failed', errorCode: 'storageFull' });
    expect(runtime.audioRecorder.listRecordingUris()).toHaveLength(1);
  });
});
