import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  createTextPages,
  importPdf,
  listRequests,
  selectValues,
} from '../../../test/generationTestUtils';
import { openCourseDetail } from '../../../test/openCourseDetail';
import { pressButton, pressButtons, pressControl, renderApp } from '../../../test/renderApp';

const PDF_OUTLINE = [
  { title: 'Membranes', level: 1, pageNumber: 1 },
  { title: 'Organelles', level: 1, pageNumber: 7 },
  { title: 'Respiration', level: 1, pageNumber: 13 },
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

describe('a book of three chapters', () => {
  let runtime;

  const countItems = async () => (await selectValues(runtime, 'SELECT COUNT(*) FROM items'))[0];
  const runSql = (sql) =>
    act(() => runtime.database.runTransaction((connection) => connection.runAsync(sql)));

  beforeEach(async () => {
    runtime = await createTestRuntime();
    await importPdf(runtime, createTextPages(18), { outline: PDF_OUTLINE });
    await renderApp(runtime);
    await pressControl('tab', 'Courses');
    await screen.findByText('30 items');
    await pressButton(/^Cell Biology/);
    runtime.apiClient.requests.length = 0;
  });

  test('studies one chapter', async () => {
    await pressButtons(/^Organelles/, 'Study');

    expect(
      await screen.findByText(/^Question 1 about .*(Organelles|Experiment 700)/),
    ).toBeOnTheScreen();
  });

  test('adds questions to one chapter', async () => {
    await pressButtons(/^Organelles/, /^More questions/);

    expect(await countItems()).toBeGreaterThan(30);
    expect(listRequests(runtime).every(({ heading }) => heading === 'Organelles')).toBe(true);
  });

  test('says when no sentence is left to ask about', async () => {
    await runSql(
      'UPDATE items SET sourceQuote = (SELECT text FROM source_chunks WHERE id = chunkId)',
    );

    await pressButtons(/^Organelles/, /^More questions/);

    expect(await screen.findByText(/^Nothing is left to ask/)).toBeOnTheScreen();
  });

  test('says when the model finds nothing in the sentences that are left', async () => {
    runtime.apiClient.setDelayMs(1000);
    const emptyResponse = { items: [], isNothingToLearn: true };
    runtime.apiClient.enqueueResponse('generateItems', emptyResponse);
    runtime.apiClient.enqueueResponse('generateItems', emptyResponse);

    await pressButtons(/^Organelles/, /^More questions/);

    expect(await screen.findByText(/^Nothing is left to ask/)).toBeOnTheScreen();
  });

  test('removes a chapter only after confirmation', async () => {
    await pressButtons(/^Organelles/, 'Remove');
    expect(await countItems()).toBe(30);

    await pressButton('Remove');

    expect(await countItems()).toBe(20);
  });

  test('sets a deselected chapter aside', async () => {
    await pressButtons(/^notes/, 'Choose chapters');
    await pressControl('checkbox', /Organelles/);

    await pressButton('Use 2 chapters');

    expect(await screen.findByText('PDF · 18 pages · 2 of 3 chapters')).toBeOnTheScreen();
    expect(await countItems()).toBe(30);
  });

  test('lists added material after the book', async () => {
    await pressButtons('Add material', /^Paste text/);
    await fireEventAsync.changeText(screen.getByLabelText('Your notes'), createLectureNotes(600));

    await pressButton('Generate');

    expect(await screen.findByRole('button', { name: 'Notes, March 10' })).toBeOnTheScreen();
  });

  test('says what Regenerate keeps before it sends anything', async () => {
    await pressButtons('Course options', /^Regenerate/);

    expect(screen.getByText(/you answered, edited or added/)).toBeOnTheScreen();
    expect(listRequests(runtime)).toEqual([]);
  });

  test('says when Regenerate has nothing to replace', async () => {
    await runSql('UPDATE items SET isEdited = 1');

    await pressButtons('Course options', /^Regenerate/, 'Regenerate');

    expect(await screen.findByText(/^Nothing to replace/)).toBeOnTheScreen();
  });

  describe('after a change of language', () => {
    beforeEach(async () => {
      await pressButtons('Course options', /^Course language/);
      await fireEventAsync.changeText(screen.getByLabelText('Search languages'), 'French');
      await pressControl('radio', 'French');
      await screen.findByText('Write new questions in French?');
    });

    test('regenerates in that language', async () => {
      await pressButton('Regenerate');

      expect(listRequests(runtime)[0].language).toBe('fr');
    });

    test('can keep its questions', async () => {
      await pressButton('Keep my questions');

      expect(await selectValues(runtime, 'SELECT language FROM courses')).toEqual(['fr']);
      expect(listRequests(runtime)).toEqual([]);
    });
  });
});

describe('a deck', () => {
  beforeEach(() => openCourseDetail({ courses: [{ sourceType: 'deck', items: [{}] }] }));

  test('offers no Regenerate', async () => {
    await pressButton('Course options');

    expect(screen.queryByRole('button', { name: /^Regenerate/ })).not.toBeOnTheScreen();
  });

  test('offers no more questions', async () => {
    await pressButton(/^Cards, March 10/);

    expect(screen.queryByRole('button', { name: /^More questions/ })).not.toBeOnTheScreen();
  });
});
