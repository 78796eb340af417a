import { createSearchIndex } from './createSearchIndex';
import { PICTURE_NAME } from '../../../../test/contentArbitraries';
import { createTestRuntime } from '../../../../test/createTestRuntime';

const ITEMS = [
  {
    id: 'quiz',
    type: 'quiz',
    prompt: 'Where is ATP made?',
    choices: ['Mitochondrion', 'Golgi body', 'Nucleus', 'Vacuole'],
  },
  {
    id: 'html',
    contentFormat: 'html',
    prompt: `H<sub>2</sub>O is <span class="cloze">po</span>lar<br>&lt;3<img src="${PICTURE_NAME}">`,
  },
  { id: 'tex', contentFormat: 'tex', prompt: '\\(\\frac{\\pi}{2} \\text{radians}\\)' },
  { id: 'ruby', contentFormat: 'html', prompt: '<ruby>明<rt>あか</rt></ruby>るい' },
  { id: 'plain', prompt: 'List<String>' },
  { id: 'setAside', prompt: 'ATP', isSetAside: 1 },
];

async function createIndex(items) {
  const { database } = await createTestRuntime({ courses: [{ id: 'course', items }] });
  return createSearchIndex(database, 'course');
}

test.each([
  ['words in any order', 'made  atp', ['quiz']],
  ['a word of the question with one of a wrong choice', 'golgi ATP', ['quiz']],
  ['nothing if one word is absent', 'atp polar', []],
  ['a word that tags divide', 'h2o polar <3', ['html']],
  ['no tag', 'span', []],
  ['no file name', 'png', []],
  ['no TeX command', 'frac', []],
  ['the symbols and text of a formula', 'π/2 radians', ['tex']],
  ['a word with ruby by its spelling', '明るい', ['ruby']],
  ['a word with ruby by its reading', 'あかるい', ['ruby']],
  ['angle brackets in plain text', '<string>', ['plain']],
  ['no item of a deselected chapter', 'atp', ['quiz']],
])('finds %s', async (_, searchText, expectedIds) => {
  const index = await createIndex(ITEMS);

  expect(await index.findItemIds(searchText, { maxCount: 50 })).toEqual(expectedIds);
});

test('concurrent searches each find every match once, across pages of equal sortOrder', async () => {
  const ids = Array.from({ length: 1300 }, (_, index) => `item${index}`);
  const index = await createIndex(
    ids.map((id, itemIndex) => ({ id, sortOrder: Math.floor(itemIndex / 700) })),
  );

  const results = await Promise.all([
    index.findItemIds('question', { maxCount: 600 }),
    index.findItemIds('question', { maxCount: 5000 }),
  ]);

  expect(results).toEqual([ids.slice(0, 600), ids]);
});
