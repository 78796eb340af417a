import { restoreBackupText, writeBackupText } from '../../../test/backupHelpers';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { listItems, readNotes, storeDeck } from '../../../test/deckHelpers';
import { deleteItemRow } from '../courses/itemRepository';
import { saveItem } from '../courses/saveItem';
import { deleteChapterRow } from '../generation/chapterRepository';
import { saveStudyOptions } from '../study/options/studyOptions';
import { submitAnswer } from '../study/submitAnswer';

const FIRST_REVIEW = { id: 1000 };
const CAT_NOTE = {
  guid: 'cat',
  fields: ['chat', 'cat'],
  cards: [{ type: 2, queue: 2, due: -400, ivl: 3, reviews: [FIRST_REVIEW] }],
};
const REVISED_NOTE = { ...CAT_NOTE, mod: 2, fields: ['le chat', 'the cat'] };
const RESTUDIED_NOTE = {
  ...CAT_NOTE,
  cards: [{ type: 2, queue: 2, due: 50, ivl: 99, reviews: [FIRST_REVIEW, { id: 2000 }] }],
};
const DOG_NOTE = { guid: 'dog', fields: ['chien', 'dog'] };

let runtime;

async function importNotes(notes, choices) {
  return storeDeck(runtime, await readNotes(runtime, notes), choices);
}

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('importing a package again', () => {
  let item;

  beforeEach(async () => {
    await importNotes([CAT_NOTE]);
    [item] = await listItems(runtime);
  });

  test('changes nothing if the package is the same', async () => {
    expect(await importNotes([CAT_NOTE])).toEqual({
      courseId: item.courseId,
      newCount: 0,
      updatedCount: 0,
    });
    expect(await listItems(runtime)).toEqual([item]);
  });

  test('adds a new note to the same source, although the numeric ids changed', async () => {
    await importNotes([DOG_NOTE, CAT_NOTE]);

    expect(await listItems(runtime)).toMatchObject([
      item,
      { prompt: 'chien', sourceId: item.sourceId },
    ]);
  });

  test('takes the content of a newer note', async () => {
    await importNotes([REVISED_NOTE]);

    expect(await listItems(runtime)).toMatchObject([
      { id: item.id, prompt: 'le chat', isEdited: 0 },
    ]);
  });

  test('ignores the content of an older note', async () => {
    await importNotes([REVISED_NOTE]);

    await importNotes([CAT_NOTE]);

    expect(await listItems(runtime)).toMatchObject([{ prompt: 'le chat' }]);
  });

  test('keeps an edit', async () => {
    await saveItem(
      runtime,
      { courseId: item.courseId, itemId: item.id },
      { ...item, answer: 'tomcat' },
    );

    await importNotes([REVISED_NOTE]);

    expect(await listItems(runtime)).toMatchObject([{ prompt: 'chat', answer: 'tomcat' }]);
  });

  test('keeps a deletion', async () => {
    await runtime.database.runTransaction((connection) => deleteItemRow(connection, item.id));

    await importNotes([REVISED_NOTE]);

    expect(await listItems(runtime)).toEqual([]);
  });

  test('keeps the schedule of a card that was answered in the app', async () => {
    const session = { id: 'session', kind: 'study', startedAt: Date.now() };
    await submitAnswer(
      runtime,
      { itemId: item.id, session, grade: 1, studySeconds: 5 },
      Date.now(),
    );
    const expectedItems = await listItems(runtime);

    await importNotes([
      { ...RESTUDIED_NOTE, cards: [{ type: 2, ivl: 99, reviews: [{ id: Date.now() + 1000 }] }] },
    ]);

    expect(await listItems(runtime)).toEqual(expectedItems);
  });

  test('takes the later reviews of a card that was answered only in Anki', async () => {
    await importNotes([RESTUDIED_NOTE]);

    expect(await listItems(runtime)).toMatchObject([{ intervalDays: 99 }]);
    expect(await selectRows(runtime, 'SELECT answeredAt FROM attempts')).toEqual([
      { answeredAt: 1000 },
      { answeredAt: 2000 },
    ]);
  });

  test('is recognized after a backup is restored on another phone', async () => {
    const backupText = await writeBackupText(runtime);
    runtime = await createTestRuntime();
    await restoreBackupText(runtime, backupText);

    expect(await importNotes([CAT_NOTE])).toMatchObject({ courseId: item.courseId, newCount: 0 });
  });

  test('makes a second course on request', async () => {
    const { courseId } = await importNotes([CAT_NOTE], { isSeparateCopy: true });

    expect(courseId).not.toBe(item.courseId);
  });

  test('starts afresh after its course is deleted', async () => {
    await runtime.generationQueue.deleteCourse(item.courseId);

    expect(await importNotes([CAT_NOTE])).toMatchObject({ newCount: 1 });
  });
});

describe('a deck that gains subdecks', () => {
  const createSubdeckNote = (guid, deck) => ({ guid, deck, fields: [guid, 'answer'] });

  async function listChapterTitles() {
    const rows = await selectRows(
      runtime,
      'SELECT title FROM items LEFT JOIN chapters ON chapters.id = chapterId ORDER BY items.rowid',
    );
    return rows.map((row) => row.title);
  }

  test('gives a chapter to the cards of its first subdeck, and to their reverses', async () => {
    const firstNote = createSubdeckNote('a', 'French::Week 1');
    const { courseId } = await importNotes([firstNote]);
    await saveStudyOptions(runtime, courseId, { hasBothDirections: true });

    await importNotes([firstNote, createSubdeckNote('b', 'French::Week 2')]);

    expect(await listChapterTitles()).toEqual(['Week 1', 'Week 1', 'Week 2', 'Week 2']);
  });

  test('does not bring back a deleted chapter', async () => {
    const notes = [createSubdeckNote('a', 'Week 1'), createSubdeckNote('b', 'Week 2')];
    await importNotes(notes);
    const [chapter] = await selectRows(runtime, "SELECT * FROM chapters WHERE title = 'Week 1'");
    await runtime.database.runTransaction((connection) => deleteChapterRow(connection, chapter));

    await importNotes([...notes, createSubdeckNote('c', 'Week 3')]);

    expect(await selectRows(runtime, 'SELECT title FROM chapters ORDER BY chapterIndex')).toEqual([
      { title: 'Week 2' },
      { title: 'Week 3' },
    ]);
  });

  test('adds to the chapter of a subdeck whose title now includes its parent', async () => {
    const notes = [createSubdeckNote('a', 'Fall::Week 1'), createSubdeckNote('b', 'Fall::Week 2')];
    await importNotes(notes);

    await importNotes([
      ...notes,
      createSubdeckNote('c', 'Fall::Week 1'),
      createSubdeckNote('d', 'Spring::Week 1'),
    ]);

    expect(await listChapterTitles()).toEqual(['Week 1', 'Week 2', 'Week 1', 'Spring · Week 1']);
  });
});

describe('a note with a picture', () => {
  const note = { guid: 'cat', fields: ['chat<img src="cat.png">', 'cat'] };

  async function importWithMedia(notes) {
    return storeDeck(runtime, await readNotes(runtime, notes, { media: { 'cat.png': 'pixels' } }));
  }

  test('gets the picture from a later export that includes media', async () => {
    await importNotes([note]);

    await importWithMedia([note]);

    expect(await listItems(runtime)).toMatchObject([
      { prompt: `chat<img src="${runtime.mediaFiles.listNames()}">` },
    ]);
  });

  test('is updated only once by that export', async () => {
    await importNotes([note]);
    await importWithMedia([note]);

    expect(await importWithMedia([note])).toMatchObject({ updatedCount: 0 });
  });

  test('is not reverted by an older export that includes media', async () => {
    await importNotes([REVISED_NOTE]);

    await importWithMedia([note]);

    expect(await listItems(runtime)).toMatchObject([{ prompt: 'le chat' }]);
  });

  test('keeps the picture if a newer export has no media', async () => {
    await importWithMedia([note]);

    await importNotes([{ ...note, mod: 2 }]);

    expect(await listItems(runtime)).toMatchObject([{ prompt: expect.stringContaining('<img') }]);
  });

  test('loses the picture if a newer note no longer uses it', async () => {
    await importWithMedia([note]);

    await importNotes([REVISED_NOTE]);

    expect(await listItems(runtime)).toMatchObject([{ prompt: 'le chat' }]);
  });
});
