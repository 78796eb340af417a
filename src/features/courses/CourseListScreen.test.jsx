import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { BLURRED_IMAGE_TEXT } from '../../../dev/fakes/fakeSourceFiles';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  createTextPages,
  failGeneration,
  getSourceRow,
  importPdf,
  importPhotos,
  importText,
} from '../../../test/generationTestUtils';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { ApiRequestError } from '../../platform/api/ApiRequestError';
import { MINUTE_MS } from '../../platform/time/timeUnits';

const ROUND_TRIP_MS = 2000;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

async function openCourses(runtime) {
  await renderApp(runtime);
  await pressControl('tab', 'Courses');
}

function findProgressBar(name) {
  return screen.findByRole('progressbar', { name });
}

test('shows the item count, due count and mastery of a ready course', async () => {
  const items = [{ dueDate: '2027-03-10' }, { dueDate: '2027-04-01', intervalDays: 21 }, {}, {}];

  await openCourses(await createTestRuntime({ courses: [{ items }] }));

  expect(await findProgressBar('25% mastered · 1 learning · 2 new')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Cell Biology/ })).toHaveTextContent(/4 items.*1 due/);
});

test('shows a paused course without a due count', async () => {
  const course = { isPaused: 1, examDate: '2027-03-22', items: [{ dueDate: '2027-03-10' }] };

  await openCourses(await createTestRuntime({ courses: [course] }));

  expect(await screen.findByText('1 item · exam in 12 days')).toBeOnTheScreen();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.queryByText('1 due')).not.toBeOnTheScreen();
});

test('opens 300 courses with one screen of cards mounted', async () => {
  await openCourses(await createTestRuntime({ courses: Array(300).fill({}) }));

  expect(await screen.findAllByText('Cell Biology')).toHaveLength(5);
});

test('shows pages being read, then sections being covered', async () => {
  const runtime = await createTestRuntime();
  runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
  await importPdf(runtime, createTextPages(40));

  await openCourses(runtime);

  expect(await findProgressBar(/of 40 pages/)).toBeOnTheScreen();
  expect(await findProgressBar(/of 1\d sections/)).toBeOnTheScreen();
});

describe('a course that is advancing', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await createTestRuntime();
    runtime.apiClient.setDelayMs(MINUTE_MS);
    await importText(runtime);
    await openCourses(runtime);
    await findProgressBar('0 of 1 section');
  });

  test('asks to keep the app open', () => {
    expect(screen.getByText(/^Keep Unlatch open/)).toBeOnTheScreen();
  });

  test('says when it is in line', async () => {
    const { id } = await getSourceRow(runtime);

    await act(async () => runtime.requestScheduler.waitReasonStore.setState({ [id]: 'in_line' }));

    expect(screen.getByText('You’re in line')).toBeOnTheScreen();
  });

  test('plays one haptic when it is ready', async () => {
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(runtime.haptics.playedEffects.filter((effect) => effect === 'success')).toHaveLength(1);
  });

  test('holds a wake lock', () => {
    expect(runtime.wakeLock.heldTags.size).toBe(1);
  });

  test('releases the wake lock once it is ready', async () => {
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(runtime.wakeLock.heldTags.size).toBe(0);
  });
});

test('Retry finishes a course that needed a connection', async () => {
  const runtime = await createTestRuntime();
  runtime.apiClient.setOffline(true);
  await importText(runtime);
  await openCourses(runtime);
  await screen.findByText('Needs a connection');

  runtime.apiClient.setOffline(false);
  await pressButton('Retry');

  expect(screen.getByText('5 items')).toBeOnTheScreen();
});

test('names a blurred photo, and finishes once it is excluded', async () => {
  const runtime = await createTestRuntime();
  await importPhotos(runtime, [createLectureNotes(600), BLURRED_IMAGE_TEXT]);
  await openCourses(runtime);
  await screen.findByText('Photo 2 couldn’t be read');

  await pressButton(/^Exclude ·/);
  await pressButton('Exclude and continue');

  expect(await screen.findByText('5 items')).toBeOnTheScreen();
});

test('Course detail lists the blank and the excluded pages', async () => {
  const runtime = await createTestRuntime();
  const blurredScan = { text: BLURRED_IMAGE_TEXT, isScan: true };
  await importPdf(runtime, [{ text: '' }, { text: '' }, ...createTextPages(1), blurredScan]);
  await openCourses(runtime);
  await pressButton(/^Exclude ·/);
  await pressButton('Exclude and continue');

  await pressButton(/Cell Biology/);
  await pressButton(/^3 pages have no questions/);

  expect(await screen.findByText('Pages 1–2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Include · Page 4' })).toBeOnTheScreen();
});

test('finishes once a blurred photo is taken again', async () => {
  const runtime = await createTestRuntime();
  await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);
  await openCourses(runtime);
  runtime.photos.setNextPhotos([createLectureNotes(600)]);

  await pressButton('Replace · Photo 1');
  await pressButton('Take a photo');

  expect(await screen.findByText('5 items')).toBeOnTheScreen();
});

test('names every failed photo with its cause and Replace', async () => {
  const runtime = await createTestRuntime();
  await importPhotos(runtime, ['[dark]', createLectureNotes(600), BLURRED_IMAGE_TEXT]);

  await openCourses(runtime);

  expect(await screen.findByText(/too dark/)).toBeOnTheScreen();
  expect(screen.getByText(/text is blurred/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Replace · Photo [13]$/ })).toHaveLength(2);
});

test('finishes with what was read of a partly legible photo', async () => {
  const runtime = await createTestRuntime();
  await importPhotos(runtime, [createLectureNotes(600) + BLURRED_IMAGE_TEXT]);
  await openCourses(runtime);
  await screen.findByText('Photo 1 could only partly be read');

  await pressButton(/^Keep what was read/);

  expect(await screen.findByText('5 items')).toBeOnTheScreen();
});

test('offers only Retry after an outage', async () => {
  const runtime = await createTestRuntime();
  failGeneration(runtime, 'model_unavailable', (text) => text.includes('Experiment 500'));
  await importPdf(runtime, createTextPages(6));
  await openCourses(runtime);

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Exclude/ })).not.toBeOnTheScreen();
});

describe('a section whose content is at fault', () => {
  let failureSpy;

  beforeEach(async () => {
    const runtime = await createTestRuntime();
    failureSpy = failGeneration(runtime, 'payload_too_large', (text) =>
      text.includes('Experiment 500'),
    );
    await importPdf(runtime, createTextPages(6));
    await openCourses(runtime);
    await pressButton(/^Exclude ·/);
  });

  test('shows its pages and an excerpt before it is excluded', () => {
    expect(screen.getByText('Section 2 · Pages 4–6')).toBeOnTheScreen();
    expect(screen.getByText(/^Experiment 400/)).toBeOnTheScreen();
  });

  test('still counts once excluded, and can be included again', async () => {
    await pressButton('Exclude and continue');
    failureSpy.mockRestore();
    await pressButton(/Cell Biology/);
    await pressButton(/^Questions on 1 of 2 sections/);

    await pressButton('Include · Section 2 · Pages 4–6');
    await pressButton('Back');

    expect(await screen.findByText('All 2 sections have questions')).toBeOnTheScreen();
  });
});

test('does not offer to exclude the only photo', async () => {
  const runtime = await createTestRuntime();
  await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);

  await openCourses(runtime);
  await screen.findByText('Photo 1 couldn’t be read');

  expect(screen.queryByRole('button', { name: /^Exclude/ })).not.toBeOnTheScreen();
});

test.each([
  ['secret', '5 items'],
  ['guess', /That password didn’t open the PDF/],
])('Retry asks for the password of a locked PDF, and tries %s', async (password, expectedText) => {
  const runtime = await createTestRuntime();
  await importPdf(runtime, createTextPages(1), { requiredPassword: 'secret' });
  await openCourses(runtime);

  await pressButton('Retry');
  await fireEventAsync.changeText(screen.getByLabelText('PDF password'), password);
  await pressButton('Open PDF');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows a general message for an unknown failure code', async () => {
  const runtime = await createTestRuntime();
  runtime.apiClient.enqueueResponse(
    'generateItems',
    new ApiRequestError('added_in_a_later_release'),
  );
  await importText(runtime);

  await openCourses(runtime);

  expect(await screen.findByText('Something went wrong. Finished work is kept.')).toBeOnTheScreen();
});

test('dismisses the failure of a regeneration', async () => {
  await openCourses(
    await createTestRuntime({ courses: [{ source: { errorCode: 'timeout' }, items: [{}] }] }),
  );

  await pressButton('Dismiss');

  expect(await findProgressBar(/^0% mastered/)).toBeOnTheScreen();
});

describe('a long press', () => {
  beforeEach(async () => {
    await openCourses(await createTestRuntime({ courses: [{ items: [{}] }] }));
    await userEvent.longPress(await screen.findByRole('button', { name: /Cell Biology/ }));
  });

  test('deletes the course after confirmation', async () => {
    await pressButton('Delete course');

    expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
  });

  test('keeps the course on Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByText('Cell Biology')).toBeOnTheScreen();
  });
});
