import { BASIC_NOTE_TYPE, REVERSED_NOTE_TYPE } from '../../../test/createAnkiCollection';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { listItems, readNotes, readText, storeDeck } from '../../../test/deckHelpers';
import { saveStudyOptions } from '../study/options/studyOptions';
import { submitAnswer } from '../study/submitAnswer';

const BASIC_NOTE = { guid: 'cat', fields: ['chat', 'cat'] };
const REVERSED_NOTE = { ...BASIC_NOTE, noteType: REVERSED_NOTE_TYPE };

let runtime;
let reverse;

async function importNote(note) {
  return storeDeck(runtime, await readNotes(runtime, [note]));
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  const { courseId } = await importNote(BASIC_NOTE);
  await saveStudyOptions(runtime, courseId, { hasBothDirections: true });
  [, reverse] = await listItems(runtime);
});

test('an unanswered reverse is replaced by the deck’s card with its schedule', async () => {
  await importNote({
    ...REVERSED_NOTE,
    cards: [{ ord: 0 }, { ord: 1, type: 2, queue: 2, ivl: 9 }],
  });

  expect(await listItems(runtime)).toMatchObject([
    { prompt: 'chat' },
    { prompt: 'cat', intervalDays: 9 },
  ]);
});

test('a new card with another prompt leaves the reverse', async () => {
  const templates = [...BASIC_NOTE_TYPE.templates, ['Spell {{Front}}', '{{Front}}']];

  await importNote({ ...BASIC_NOTE, noteType: { ...BASIC_NOTE_TYPE, templates } });

  expect(await listItems(runtime)).toMatchObject([{}, reverse, { prompt: 'Spell chat' }]);
});

test('a text export that gains a reverse leaves two siblings', async () => {
  runtime = await createTestRuntime();
  const importExport = async (noteType) =>
    storeDeck(runtime, await readText(`#separator:tab\n#notetype:${noteType}\nchien\tdog`));
  const { courseId } = await importExport('Basic');
  await saveStudyOptions(runtime, courseId, { hasBothDirections: true });
  const [{ noteKey }] = await listItems(runtime);

  await importExport('Basic (and reversed card)');

  expect(await listItems(runtime)).toMatchObject([
    { noteKey },
    { noteKey, prompt: 'dog', reverseOfId: null },
  ]);
});

describe('an answered reverse', () => {
  beforeEach(async () => {
    const session = { id: 'session', kind: 'study', startedAt: Date.now() };
    await submitAnswer(
      runtime,
      { itemId: reverse.id, session, grade: 4, studySeconds: 5 },
      Date.now(),
    );
    [, reverse] = await listItems(runtime);
  });

  test('becomes the deck’s card and keeps its schedule', async () => {
    await importNote(REVERSED_NOTE);

    expect(await listItems(runtime)).toMatchObject([{}, { ...reverse, reverseOfId: null }]);
  });

  test('takes the text of a note that was revised in the same export', async () => {
    await importNote({ ...REVERSED_NOTE, mod: 2, fields: ['le chat', 'the cat'] });

    expect(await listItems(runtime)).toMatchObject([{}, { id: reverse.id, prompt: 'the cat' }]);
  });

  test('receives later revisions of the note', async () => {
    await importNote(REVERSED_NOTE);

    await importNote({ ...REVERSED_NOTE, mod: 2, fields: ['le chat', 'the cat'] });

    expect(await listItems(runtime)).toMatchObject([{}, { id: reverse.id, prompt: 'the cat' }]);
  });

  test('is active again although both directions were turned off', async () => {
    await saveStudyOptions(runtime, reverse.courseId, { hasBothDirections: false });

    await importNote(REVERSED_NOTE);

    expect(await listItems(runtime)).toMatchObject([{}, { id: reverse.id, isSuspended: 0 }]);
  });
});
