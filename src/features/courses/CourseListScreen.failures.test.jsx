import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { BLURRED_IMAGE_TEXT } from '../../../dev/fakes/fakeSourceFiles';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { findProgressBar, openCourses } from '../../../test/courseScreenActions';
import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  createTextPages,
  failGeneration,
  importPdf,
  importPhotos,
  importText,
} from '../../../test/generationTestUtils';
import { pressButton } from '../../../test/renderApp';
import { ApiRequestError } from '../../platform/api/ApiRequestError';
import { MINUTE_MS } from '../../platform/time/timeUnits';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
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
