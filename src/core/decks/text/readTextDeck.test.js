import fc from 'fast-check';
import Papa from 'papaparse';

import { readText, readTextCards } from '../../../../test/deckHelpers';
import { validateItem } from '../../courses/itemValidation';
import { MAX_DECK_CARD_COUNT } from '../deckLimits';

const ANIMAL_CARDS = [
  { front: 'chat', back: 'cat' },
  { front: 'chien', back: 'dog' },
];

describe('a spreadsheet', () => {
  test.each([
    ['commas', 'chat,cat\nchien,dog'],
    ['semicolons', 'chat;cat\nchien;dog'],
    ['tabs', 'chat\tcat\nchien\tdog'],
    ['a byte order mark', '\uFEFFchat,cat\nchien,dog'],
    ['CRLF line endings', 'chat,cat\r\nchien,dog\r\n'],
    ['CR line endings', 'chat,cat\rchien,dog\r'],
    ['empty rows', '\nchat,cat\n,\n \nchien,dog\n\n'],
    ['padded cells', ' chat , cat\nchien,dog ,\n'],
    ['every cell quoted', '"chat"\t"cat"\n"chien"\t"dog"'],
    ['a code fence', '```csv\nchat,cat\nchien,dog\n```'],
    ['a sep line', 'sep=;\nchat;cat\nchien;dog'],
    ['a title line', 'Animals\nchat;cat\nchien;dog'],
  ])('with %s gives its cards by default', async (_, text) => {
    expect(await readTextCards(text)).toEqual(ANIMAL_CARDS);
  });

  test('keeps a colon in the front', async () => {
    expect(await readTextCards('9:00,wake up')).toEqual([{ front: '9:00', back: 'wake up' }]);
  });

  test('keeps HTML as text', async () => {
    expect(await readTextCards('<br>\ta &amp; b')).toEqual([{ front: '<br>', back: 'a &amp; b' }]);
  });

  test('reads the chosen columns', async () => {
    const deck = await readText('1,cat,chat\n2,dog,chien', { frontColumn: 3, backColumn: 2 });

    expect(deck.cards).toEqual(ANIMAL_CARDS);
  });

  test('joins a third column to the back', async () => {
    expect(await readTextCards('猫,cat,ねこ', { extraColumn: 3 })).toEqual([
      { front: '猫', back: 'cat\nねこ' },
    ]);
  });

  test.each(['Front,Back', 'term,definition', 'Frage,Antwort', 'French,English', '単語,意味'])(
    'takes %s as a header by default',
    async (header) => {
      expect(await readTextCards(`${header}\nchat,cat\nchien,dog`)).toEqual(ANIMAL_CARDS);
    },
  );

  test.each(['question,Frage', 'French,Französisch', 'term,word', 'back,dos'])(
    'takes %s as a card',
    async (row) => {
      expect(await readTextCards(`${row}\nchat,cat`)).toHaveLength(2);
    },
  );

  test('keeps a row of labels when hasHeaderRow is false', async () => {
    expect(await readTextCards('front,back\nup,down', { hasHeaderRow: false })).toHaveLength(2);
  });

  test('puts the meaning and the reading that a header names on the back', async () => {
    expect(await readTextCards('id,word,reading,meaning\n1,猫,ねこ,cat\n2,はい,はい,yes')).toEqual([
      { front: '猫', back: 'cat\nねこ' },
      { front: 'はい', back: 'yes' },
    ]);
  });

  test('keeps its quoted cells when one row has a stray quotation mark', async () => {
    expect(await readTextCards('"To be" speech,Hamlet\nchat,"cat, tomcat"')).toEqual([
      { front: '"To be" speech', back: 'Hamlet' },
      { front: 'chat', back: 'cat, tomcat' },
    ]);
  });

  test('labels the columns with the header row', async () => {
    const deck = await readText('French,English\nchat,cat\nchien,dog', { hasHeaderRow: true });

    expect(deck).toMatchObject({
      cards: ANIMAL_CARDS,
      skippedCount: 0,
      layout: { columnLabels: ['French', 'English'] },
    });
  });

  test('skips a title above the header row', async () => {
    const deck = await readText('Animals,\nFrench,English\nchat,cat\nchien,dog', {
      hasHeaderRow: true,
    });

    expect(deck).toMatchObject({
      cards: ANIMAL_CARDS,
      skipped: [{ lineNumber: 1, reason: 'aboveHeader' }],
    });
  });

  test('skips a title that contains the delimiter', async () => {
    const text = 'Animals, week 3\nFrench,English,Kind\nchat,cat,noun\nchien,dog,noun';

    expect(await readTextCards(text, { hasHeaderRow: true })).toEqual(ANIMAL_CARDS);
  });

  test.each([
    ['a space after the delimiter', 'Animals, week 3\nFR,EN\nchat,cat'],
    ['an empty row below it', 'Animals,2027\n,\nFR,EN\nchat,cat'],
    ['an empty cell', 'Animals,2027,\nFR,EN,Kind\nchat,cat,noun'],
  ])('warns that a header row with %s may be a title', async (_, text) => {
    expect((await readText(text, { hasHeaderRow: true })).warnings).toMatchObject([
      { lineNumber: 1, reason: 'ambiguousHeader' },
    ]);
  });

  test('splits at commas when every quoted cell has a semicolon', async () => {
    expect((await readText('chat,"cat; tomcat"\nchien,"dog; hound"')).layout.delimiter).toBe(',');
  });

  test.each([
    ['emptySide', 'oiseau,'],
    ['noDelimiter', 'oiseau'],
    ['tooLong', `${'x'.repeat(20_001)},bird`],
  ])('skips a row with the reason %s', async (reason, row) => {
    const deck = await readText(`French,English\nchat,cat\n${row}\nchien,dog`, {
      hasHeaderRow: true,
    });

    expect(deck).toMatchObject({
      cards: ANIMAL_CARDS,
      skippedCount: 1,
      skipped: [{ lineNumber: 3, reason }],
    });
  });

  test('counts the lines of a quoted cell in line numbers', async () => {
    expect((await readText('chat,"cat\ntomcat"\nchien,')).skipped[0].lineNumber).toBe(3);
  });

  test('gives the cards that a CSV writer wrote', async () => {
    const side = fc
      .string({ unit: fc.constantFrom(...'xé語 ,;\t\n"'), minLength: 1 })
      .map((text) => text.trim() || 'x');
    const cardLists = fc.array(fc.record({ front: side, back: side }), { minLength: 1 });

    await fc.assert(
      fc.asyncProperty(cardLists, fc.constantFrom(',', ';'), async (cards, delimiter) => {
        const text = Papa.unparse(
          cards.map(({ front, back }) => [front, back]),
          { delimiter },
        );

        expect(await readTextCards(text, { delimiter })).toEqual(cards);
      }),
    );
  });
});

test('returns only valid flashcards for any text', async () => {
  const tokens = [...'a ,;\t\n\r"#', '#html:true\n', '<b', '</p>', '<sup>', '{{c1::', '}}'];
  const texts = fc.string({ unit: fc.constantFrom(...tokens), size: 'medium' });
  let checkedCount = 0;

  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const { subdecks } = await readText(text);
      for (const { front: prompt, back: answer, contentFormat } of subdecks.flatMap(
        ({ cards }) => cards,
      )) {
        expect(
          validateItem({ type: 'flashcard', difficulty: 1, prompt, answer, contentFormat }),
        ).toEqual({});
        checkedCount += 1;
      }
    }),
  );
  expect(checkedCount).toBeGreaterThan(50);
});

test('stores a card with a formula as TeX', async () => {
  const { subdecks } = await readText('Circle area\t\\(\\pi r^2\\)\nPrice\t$5 and $10');

  expect(subdecks[0].cards.map((card) => card.contentFormat)).toEqual(['tex', 'plain']);
});

test('accepts MAX_DECK_CARD_COUNT cards', async () => {
  expect(await readTextCards('a,b\n'.repeat(MAX_DECK_CARD_COUNT))).toHaveLength(
    MAX_DECK_CARD_COUNT,
  );
});

test('refuses one card more than MAX_DECK_CARD_COUNT', async () => {
  await expect(readText('a,b\n'.repeat(MAX_DECK_CARD_COUNT + 1))).rejects.toMatchObject({
    code: 'tooManyCards',
  });
});
