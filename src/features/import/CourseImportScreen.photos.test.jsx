import { screen } from '@testing-library/react-native';

import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { generateCourse } from '../../../test/courseScreenActions';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createTextPages, selectValues } from '../../../test/generationTestUtils';
import { pressButton, renderApp } from '../../../test/renderApp';

const NOTES = createLectureNotes(600);
const PHOTO_TEXTS = createTextPages(3).map((page) => page.text);

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  await renderApp(runtime);
  await pressButton('Import your first course');
});
async function selectPhotos(texts) {
  runtime.photos.setNextPhotos(texts);
  await pressButton(/^Take or choose photos/);
  await pressButton('Choose photos');
}

describe('photos', () => {
  test('are read in the order shown after a move', async () => {
    await selectPhotos(PHOTO_TEXTS);

    await pressButton('Photo 3');
    await pressButton('Move earlier');
    await pressButton('Close');
    await generateCourse();

    expect(await selectValues(runtime, 'SELECT text FROM source_chunks')).toEqual([
      [PHOTO_TEXTS[0], PHOTO_TEXTS[2], PHOTO_TEXTS[1]].join('\n\n'),
    ]);
  });

  test('that were removed are not read', async () => {
    await selectPhotos(PHOTO_TEXTS.slice(0, 2));

    await pressButton('Remove photo 1');
    await generateCourse();

    expect(await selectValues(runtime, 'SELECT text FROM source_chunks')).toEqual([PHOTO_TEXTS[1]]);
  });

  test('beyond the twentieth are refused', async () => {
    await selectPhotos(Array(21).fill(NOTES));

    expect(await screen.findByText(/You can add 20 photos at a time/)).toBeOnTheScreen();
    expect(screen.getByText('20 / 20')).toBeOnTheScreen();
  });

  test('that cannot be decoded are named', async () => {
    await selectPhotos([NOTES, null, NOTES]);

    expect(
      await screen.findByText('Photo 2 of your selection couldn’t be opened.'),
    ).toBeOnTheScreen();
  });

  test('from the camera follow those from the library', async () => {
    await selectPhotos([NOTES]);
    runtime.photos.setNextPhotos([NOTES]);

    await pressButton('Take a photo');

    expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
  });

  test('need camera access to be taken', async () => {
    runtime.photos.denyCameraAccess();
    await pressButton(/^Take or choose photos/);

    await pressButton('Take a photo');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });
});
