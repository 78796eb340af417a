import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import {
  advanceQueue,
  getSourceRow,
  importText,
  launchQueue,
  listRequests,
  selectValues,
} from '../../../test/generationTestUtils';

const ROUND_TRIP_MS = 1000;
const FRENCH_NOTES =
  'La mitochondrie produit la plus grande partie de l’énergie de la cellule. Elle possède deux membranes et son propre matériel génétique.';

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

describe('scheduling', () => {
  beforeEach(() => runtime.apiClient.setDelayMs(ROUND_TRIP_MS));

  test('keeps four requests in flight across all courses', async () => {
    await importText(runtime, { chunkCount: 3 });
    await importText(runtime, { chunkCount: 3 });

    expect(listRequests(runtime)).toHaveLength(4);
  });

  test('stores the first items after one round trip, while the course is processing', async () => {
    await importText(runtime, { chunkCount: 10 });

    await advanceQueue(ROUND_TRIP_MS);

    expect(await selectValues(runtime, 'SELECT DISTINCT sortOrder FROM items')).toEqual([
      0, 1, 2, 3,
    ]);
    expect(await getSourceRow(runtime)).toMatchObject({ status: 'processing' });
  });

  test('finishes a short course without waiting for a long one', async () => {
    await importText(runtime, { chunkCount: 40 });
    await importText(runtime, { chunkCount: 1 });

    await advanceQueue(2 * ROUND_TRIP_MS);

    expect(await selectValues(runtime, 'SELECT status FROM sources')).toEqual([
      'processing',
      'ready',
    ]);
  });

  test('sends only the unfinished chunks after a kill', async () => {
    await importText(runtime, { chunkCount: 6 });
    await advanceQueue(ROUND_TRIP_MS);
    runtime.apiClient.requests.length = 0;

    runtime = await launchQueue(runtime);
    await advanceQueue(ROUND_TRIP_MS);

    expect(listRequests(runtime)).toHaveLength(2);
    expect(await selectValues(runtime, 'SELECT COUNT(*) FROM items')).toEqual([30]);
  });

  test('resumes if it is started again right after a stop', async () => {
    await importText(runtime);

    runtime.stopQueue();
    runtime.generationQueue.startQueue();
    await advanceQueue(ROUND_TRIP_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('sends and stores nothing more for a course deleted midway', async () => {
    const { courseId } = await importText(runtime, { chunkCount: 10 });

    await runtime.generationQueue.deleteCourse(courseId);
    await advanceQueue(10 * ROUND_TRIP_MS);

    expect(listRequests(runtime)).toHaveLength(4);
    expect(await selectValues(runtime, 'SELECT id FROM items')).toEqual([]);
  });

  test('deletes a course without waiting for the slots that another course holds', async () => {
    const { courseId: firstCourseId } = await importText(runtime, { chunkCount: 4 });
    const { courseId: secondCourseId } = await importText(runtime);

    await runtime.generationQueue.deleteCourse(secondCourseId);

    expect(await selectValues(runtime, 'SELECT id FROM courses')).toEqual([firstCourseId]);
  });

  test('stores nothing while suspended', async () => {
    await importText(runtime);

    const itemIds = await runtime.generationQueue.runWhileSuspended(async () => {
      await advanceQueue(ROUND_TRIP_MS);
      return selectValues(runtime, 'SELECT id FROM items');
    });

    expect(itemIds).toEqual([]);
  });

  test('resumes after a suspension whose function rejects', async () => {
    await importText(runtime);

    const suspension = runtime.generationQueue.runWhileSuspended(() =>
      Promise.reject(new Error('restore failed')),
    );
    await expect(suspension).rejects.toThrow('restore failed');
    await advanceQueue(ROUND_TRIP_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });
});

describe('language', () => {
  test('asks for French when French notes are imported on an English phone', async () => {
    await importText(runtime, { text: FRENCH_NOTES });

    expect(listRequests(runtime)).toMatchObject([{ language: 'fr' }]);
  });

  test('prefers the override to the detected language', async () => {
    await importText(runtime, { text: FRENCH_NOTES, languageOverride: 'de' });

    expect(listRequests(runtime)).toMatchObject([{ language: 'de' }]);
  });

  test('uses a changed language for a regeneration', async () => {
    const { courseId } = await importText(runtime, { text: FRENCH_NOTES });

    await runtime.generationQueue.changeLanguage(courseId, 'es');
    await runtime.generationQueue.regenerateCourse(courseId);
    await advanceQueue();

    expect(listRequests(runtime)).toMatchObject([{ language: 'fr' }, { language: 'es' }]);
  });

  test('detects the language when the override is removed', async () => {
    const { courseId } = await importText(runtime, { text: FRENCH_NOTES, languageOverride: 'de' });

    await runtime.generationQueue.changeLanguage(courseId, null);

    expect(await selectValues(runtime, 'SELECT language, languageOverride FROM courses')).toEqual([
      'fr',
      null,
    ]);
  });

  test('is not changed by added material', async () => {
    const { courseId } = await importText(runtime, { text: FRENCH_NOTES });

    await runtime.generationQueue.addSource(
      courseId,
      { type: 'text', text: createLectureNotes(3000) },
      Date.now(),
    );
    await advanceQueue();

    expect(listRequests(runtime)).toMatchObject([{ language: 'fr' }, { language: 'fr' }]);
  });

  test('falls back to the language of the phone', async () => {
    await importText(runtime, { text: '12 + 30 = 42; '.repeat(20) });

    expect(listRequests(runtime)).toMatchObject([{ language: 'en' }]);
  });
});
