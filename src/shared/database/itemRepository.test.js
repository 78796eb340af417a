import fc from 'fast-check';

import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { createSearchGlob } from './createSearchGlob';
import { searchCourseItems } from './itemRepository';

async function searchPrompts(items, searchText, maxCount = 10) {
  const { database } = await createTestRuntime({ courses: [{ id: 'course', items }, { items }] });
  const matches = await database.runRead((connection) =>
    searchCourseItems(connection, { courseId: 'course', searchText, maxCount }),
  );
  return matches.map((item) => item.prompt);
}

test.each([
  ['ÉCOLE', 'Une école'],
  ['revolution', 'La Révolution'],
  ['клетка', 'КЛЕТКА'],
  ['ΛΟΓΟΣ', 'λόγος'],
  ['istanbul', 'İSTANBUL'],
  ['բջիջ', 'ԲՋԻՋ'],
  ['STRAßE', 'Straße'],
  ['細胞', '真核細胞'],
  ['خلية', 'الخلية'],
  ['l’eau', "L'eau"],
  [' cell wall ', 'cell\nwall'],
])('the search text %j matches %j', async (searchText, prompt) => {
  expect(await searchPrompts([{ prompt }, {}], searchText)).toEqual([prompt]);
});

test.each([...'%_*?[]^\\'])('treats %s as a literal character', async (character) => {
  const prompt = `a${character}b`;

  expect(await searchPrompts([{ prompt }, { prompt: 'axb' }], prompt)).toEqual([prompt]);
});

test('searches answers', async () => {
  expect(await searchPrompts([{}, { answer: 'Lysosome' }], 'lyso')).toEqual(['Question 2']);
});

test('searches the end of a long prompt', async () => {
  expect(await searchPrompts([{ prompt: `${'x'.repeat(1000)}end` }], 'end')).toHaveLength(1);
});

test('lists the first maxCount items in course order without search text', async () => {
  const items = [{ sortOrder: 2 }, { sortOrder: 1 }, { sortOrder: 0 }];

  expect(await searchPrompts(items, '', 2)).toEqual(['Question 1', 'Question 2']);
});

test('any text matches its own pattern', async () => {
  const runtime = await createTestRuntime();
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));

  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const parameters = [text.normalize('NFC'), createSearchGlob(text)];

      expect(await selectRows(runtime, 'SELECT 1 WHERE ? GLOB ?', parameters)).toHaveLength(1);
    }),
  );
});
