import {
  advanceQueue,
  enqueueErrors,
  getSourceRow,
  importText,
  launchQueue,
  listRequests,
} from '../../../../test/generationTestUtils';
import { MINUTE_MS } from '../../../platform/time/timeUnits';

const ROUND_TRIP_MS = 1000;

let runtime;
let courseId;
let sourceId;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
  runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
  ({ courseId, sourceId } = await importText(runtime));
});

function setForeground(isForeground) {
  runtime.foregroundStore.setState({ isForeground });
}

async function failRequestOnResume(code) {
  setForeground(false);
  setForeground(true);
  enqueueErrors(runtime, 1, code);
  await advanceQueue(ROUND_TRIP_MS);
}

test('finishes a course whose request timed out across five suspensions', async () => {
  for (let suspensionCount = 0; suspensionCount < 5; suspensionCount++) {
    await failRequestOnResume('timeout');
  }

  await advanceQueue(ROUND_TRIP_MS);

  expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
});

test('does not report a socket closed by a suspension as a lost connection', async () => {
  await failRequestOnResume('offline');

  expect(runtime.generationQueue.pauseReasonStore.getState()[sourceId]).toBeUndefined();
});

test('counts timeouts that follow in the foreground', async () => {
  await failRequestOnResume('timeout');
  enqueueErrors(runtime, 2, 'timeout');

  await advanceQueue(MINUTE_MS);

  expect(await getSourceRow(runtime)).toMatchObject({ status: 'failed', errorCode: 'timeout' });
});

test('counts server errors across suspensions', async () => {
  await failRequestOnResume('model_unavailable');
  await failRequestOnResume('model_unavailable');

  expect(await getSourceRow(runtime)).toMatchObject({ status: 'failed' });
});

describe('after a timeout in the background', () => {
  beforeEach(async () => {
    setForeground(false);
    enqueueErrors(runtime, 1, 'timeout');
    await advanceQueue(MINUTE_MS);
  });

  test('sends nothing more', () => {
    expect(listRequests(runtime)).toHaveLength(1);
  });

  test('finishes the course in the foreground', async () => {
    setForeground(true);
    await advanceQueue(ROUND_TRIP_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('deletes the course without waiting for the foreground', async () => {
    await runtime.generationQueue.deleteCourse(courseId);

    expect(await getSourceRow(runtime)).toBeUndefined();
  });
});
