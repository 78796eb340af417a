import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakePdf } from '../../../dev/fakes/fakeSourceFiles';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createTextPages, getSourceRow, selectValues } from '../../../test/generationTestUtils';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

const NOTES = createLectureNotes(600);
const PDF_CONTENT = createFakePdf(createTextPages(1));
const PHOTO_TEXTS = createTextPages(3).map((page) => page.text);

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  await renderApp(runtime);
  await pressButton('Import your first course');
});

function fillField(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

async function enterNotes(notes, title = 'Cell Biology') {
  await pressControl('radio', 'Text');
  await fillField('Your notes', notes);
  await fillField('Title', title);
}

async function selectPdf(name, content) {
  runtime.documents.setNextDocument(name, content);
  await pressButton(/^Choose (a|another) PDF$/);
}

async function selectPhotos(texts) {
  runtime.photos.setNextPhotos(texts);
  await pressControl('radio', 'Photos');
  await pressButton('Choose photos');
}

async function generateCourse() {
  await pressButton('Generate');
  await screen.findByRole('progressbar', { name: '0% mastered' });
}

describe('text', () => {
  test.each([
    ['an empty title', NOTES, ' ', 'Give your course a title.'],
    ['a title of 81 characters', NOTES, 'A'.repeat(81), /80 characters or fewer/],
    ['99 characters', createLectureNotes(99), 'Cells', /at least 100 characters/],
    ['200,001 characters', createLectureNotes(200_001), 'Cells', /over 200,000 characters/],
  ])('refuses %s', async (_, notes, title, expectedMessage) => {
    await enterNotes(notes, title);

    await pressButton('Generate');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps a long paste out of the native input', async () => {
    await enterNotes(createLectureNotes(200_000));

    expect(screen.getByText('200,000 / 200,000')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your notes')).not.toBeOnTheScreen();
  });

  test('overrides the detected language with one found by its own name', async () => {
    await enterNotes(NOTES);

    await pressButton('Language: English (detected)');
    await fillField('Search languages', 'espanol');
    await pressControl('radio', 'Spanish');
    await generateCourse();

    expect(await selectValues(runtime, 'SELECT language FROM courses')).toEqual(['es']);
  });

  test('asks before discarding the notes', async () => {
    await enterNotes(NOTES);

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  test('takes its title from the file name', async () => {
    await selectPdf('cell-biology.pdf', PDF_CONTENT);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cell biology');
  });

  test('keeps a typed title', async () => {
    await fillField('Title', 'Week 3');

    await selectPdf('cell-biology.pdf', PDF_CONTENT);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Week 3');
  });

  test.each([
    ['another format', () => 'PK\u0003\u0004', /“notes.pdf” isn’t a PDF/],
    ['a truncated file', () => PDF_CONTENT.slice(0, 500), /“notes.pdf” is incomplete/],
    ['a file over 50 MB', () => new Uint8Array(50 * 1024 * 1024 + 1), /“notes.pdf” is over 50 MB/],
  ])('refuses %s', async (_, createContent, expectedMessage) => {
    await selectPdf('notes.pdf', createContent());

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('asks for the password of an encrypted file', async () => {
    await selectPdf('notes.pdf', createFakePdf(createTextPages(1), 'secret'));

    await fillField('PDF password', 'secret');
    await generateCourse();

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('can be submitted again after a full disk', async () => {
    await selectPdf('notes.pdf', PDF_CONTENT);
    jest.spyOn(runtime, 'logError').mockImplementation(() => {});
    jest.spyOn(runtime.sourceFiles, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await fillField('Title', 'Week 3');
    await pressButton('Generate');
    await screen.findByText(/storage is full/);

    await generateCourse();

    expect(await selectValues(runtime, 'SELECT title FROM courses')).toEqual(['Week 3']);
  });
});

describe('photos', () => {
  beforeEach(() => fillField('Title', 'Anatomy'));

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

    expect(await screen.findByText(/A course takes 20 photos/)).toBeOnTheScreen();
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
    await pressControl('radio', 'Photos');

    await pressButton('Take a photo');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });
});
