import { screen } from '@testing-library/react-native';

import { createFakePdf } from '../../../dev/fakes/fakeSourceFiles';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { fillField, generateCourse, selectFile } from '../../../test/courseScreenActions';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createTextPages, getSourceRow, selectValues } from '../../../test/generationTestUtils';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

const NOTES = createLectureNotes(600);
const WORD_LIST = 'der Hund - dog\ndie Katze - cat\ndas Pferd - horse\n'.repeat(3);
const PDF_CONTENT = createFakePdf(createTextPages(1));

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  await renderApp(runtime);
  await pressButton('Import your first course');
});

async function enterNotes(notes, title = 'Cell Biology') {
  await pressButton(/^Paste text/);
  await fillField('Title', title);
  await fillField('Your notes', notes);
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

  test('takes its title from a heading', async () => {
    await pressButton(/^Paste text/);

    await fillField('Your notes', `Enzymes\n${NOTES}`);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Enzymes');
  });

  test('offers a word list as cards', async () => {
    await enterNotes(WORD_LIST);

    expect(screen.getByRole('radio', { name: 'Cards' })).toBeChecked();
  });

  test('generates from a word list that the student calls notes', async () => {
    await enterNotes(WORD_LIST);

    await pressControl('radio', 'Notes');
    await generateCourse();

    expect(await getSourceRow(runtime)).toMatchObject({ type: 'text', status: 'ready' });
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

    await pressButton('Back');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a file', () => {
  test('takes its title from the file name', async () => {
    await selectFile(runtime, 'cell-biology.pdf', PDF_CONTENT);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cell biology');
  });

  test('keeps a typed title', async () => {
    await selectFile(runtime, 'week-2.pdf', PDF_CONTENT);
    await fillField('Title', 'Week 3');

    await selectFile(runtime, 'cell-biology.pdf', PDF_CONTENT);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Week 3');
  });

  test.each([
    ['notes.pdf', /“notes.pdf”.*isn’t a PDF/],
    ['week 3.pptx', /damaged or incomplete/],
    ['week 3.ppt', /Save it as PowerPoint/],
    ['week 3.key', /In Keynote, choose Export/],
  ])('named %s with other content gets a message', async (name, expectedMessage) => {
    await selectFile(runtime, name, 'PK\u0003\u0004');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('that is rejected leaves no earlier file to generate from', async () => {
    await selectFile(runtime, 'notes.pdf', PDF_CONTENT);

    await selectFile(runtime, 'week 3.ppt', 'slides');

    expect(screen.queryByRole('button', { name: 'Generate' })).not.toBeOnTheScreen();
  });

  test('of Markdown becomes a source with its name', async () => {
    await selectFile(runtime, 'week_3.md', `# Cells\n\n${NOTES}`);

    await generateCourse();

    expect(await getSourceRow(runtime)).toMatchObject({ type: 'markdown', title: 'Week 3' });
  });

  test('that is a picture joins the photos', async () => {
    await selectFile(runtime, 'board.jpg', NOTES);

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  test.each([
    ['pdf', PDF_CONTENT],
    ['txt', NOTES],
  ])('of type %s is noticed when it is added again under another name', async (type, content) => {
    await selectFile(runtime, `genetics.${type}`, content);
    await generateCourse();
    await pressButton('Add course');

    await selectFile(runtime, `copy.${type}`, content);

    expect(await screen.findByText('Already in “Genetics”')).toBeOnTheScreen();
  });

  test('leaves no cached copy once the screen closes', async () => {
    await selectFile(runtime, 'notes.pdf', PDF_CONTENT);

    await pressButton('Back');
    await pressButton('Close');

    expect([...runtime.fileSystem.keys()]).toEqual([]);
  });

  test('asks for the password of an encrypted file', async () => {
    await selectFile(runtime, 'notes.pdf', createFakePdf(createTextPages(1), 'secret'));

    await fillField('PDF password', 'secret');
    await generateCourse();

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('can be submitted again after a full disk', async () => {
    await selectFile(runtime, 'notes.pdf', PDF_CONTENT);
    jest.spyOn(runtime, 'logError').mockImplementation(() => {});
    jest.spyOn(runtime.sourceFiles, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await fillField('Title', 'Week 3');
    await pressButton('Generate');
    await screen.findByText(/storage is full/);

    await generateCourse();

    expect(await selectValues(runtime, 'SELECT title FROM courses')).toEqual(['Week 3']);
  });
});
