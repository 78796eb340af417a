import { listUncitedRanges } from './uncitedRanges';

const FIRST_SENTENCE = 'Osmosis (a passive process) moves\nwater across a membrane.';
const SECOND_SENTENCE = 'Active transport needs energy from ATP.';

function listUncitedTexts(text, ...quotes) {
  const items = quotes.map((sourceQuote) => ({ sourceQuote }));
  return listUncitedRanges(text, items).map(({ start, end }) => text.slice(start, end).trim());
}

test('finds a quote that was stored without its line breaks', () => {
  const text = `${FIRST_SENTENCE} ${SECOND_SENTENCE}`;

  expect(listUncitedTexts(text, FIRST_SENTENCE.replace('\n', ' '))).toEqual([SECOND_SENTENCE]);
});

test('does not count a heading as uncited', () => {
  expect(
    listUncitedTexts(`2.1 Transport across the cell membrane\n${SECOND_SENTENCE}`, SECOND_SENTENCE),
  ).toEqual([]);
});

test('counts a short Chinese sentence', () => {
  expect(listUncitedTexts('渗透不需要能量。')).toEqual(['渗透不需要能量。']);
});

test('handles a quote inside another', () => {
  const text = `${FIRST_SENTENCE} ${SECOND_SENTENCE}`;

  expect(listUncitedTexts(text, text, 'a passive process', null)).toEqual([]);
});
