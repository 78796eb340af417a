import fc from 'fast-check';
import Papa from 'papaparse';

import { MAX_DECK_CARD_COUNT } from './deckLimits';
import { parseDeck } from './parseDeck';
import { validateItem } from '../courses/itemValidation';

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
    ['a title line', 'Animals\nchat;cat\nchien;dog'],
  ])('with %s gives its cards by default', (_, text) => {
    expect(parseDeck(text).cards).toEqual(ANIMAL_CARDS);
  });

  test('keeps a colon in the front', () => {
    expect(parseDeck('9:00,wake up').cards).toEqual([{ front: '9:00', back: 'wake up' }]);
  });

  test('keeps HTML as text', () => {
    expect(parseDeck('<br>\ta &amp; b').cards).toEqual([{ front: '<br>', back: 'a &amp; b' }]);
  });

  test('reads the chosen columns', () => {
    const deck = parseDeck('1,cat,chat\n2,dog,chien', { frontColumn: 3, backColumn: 2 });

    expect(deck.cards).toEqual(ANIMAL_CARDS);
  });

  test('counts the unused columns', () => {
    expect(parseDeck('chat,cat,noun\nchien,dog,noun').unusedColumnCount).toBe(1);
  });

  test('labels the columns with the header row', () => {
    const deck = parseDeck('French,English\nchat,cat\nchien,dog', { hasHeaderRow: true });

    expect(deck).toMatchObject({
      cards: ANIMAL_CARDS,
      skippedRowCount: 0,
      columnLabels: ['French', 'English'],
    });
  });

  test('skips a title above the header row', () => {
    const deck = parseDeck('Animals,\nFrench,English\nchat,cat\nchien,dog', { hasHeaderRow: true });

    expect(deck).toMatchObject({
      cards: ANIMAL_CARDS,
      skippedRows: [{ lineNumber: 1, reason: 'aboveHeader' }],
    });
  });

  test('skips a title that contains the delimiter', () => {
    const text = 'Animals, week 3\nFrench,English,Kind\nchat,cat,noun\nchien,dog,noun';

    expect(parseDeck(text, { hasHeaderRow: true }).cards).toEqual(ANIMAL_CARDS);
  });

  test.each([
    ['a space after the delimiter', 'Animals, week 3\nFrench,English\nchat,cat'],
    ['an empty row below it', 'Animals,2027\n,\nFrench,English\nchat,cat'],
    ['an empty cell', 'Animals,2027,\nFrench,English,Kind\nchat,cat,noun'],
  ])('warns that a header row with %s may be a title', (_, text) => {
    expect(parseDeck(text, { hasHeaderRow: true }).warnings).toEqual([
      { lineNumber: 1, reason: 'ambiguousHeader' },
    ]);
  });

  test('splits at commas when every quoted cell has a semicolon', () => {
    expect(parseDeck('chat,"cat; tomcat"\nchien,"dog; hound"').options.delimiter).toBe(',');
  });

  test.each([
    ['emptySide', 'oiseau,'],
    ['noDelimiter', 'oiseau'],
    ['tooLong', `${'x'.repeat(2001)},bird`],
  ])('skips a row with the reason %s', (reason, row) => {
    const deck = parseDeck(`French,English\nchat,cat\n${row}\nchien,dog`, { hasHeaderRow: true });

    expect(deck).toMatchObject({
      cards: ANIMAL_CARDS,
      skippedRowCount: 1,
      skippedRows: [{ lineNumber: 3, reason }],
    });
  });

  test('counts the lines of a quoted cell in line numbers', () => {
    expect(parseDeck('chat,"cat\ntomcat"\nchien,').skippedRows[0].lineNumber).toBe(3);
  });

  test('gives the cards that a CSV writer wrote', () => {
    const side = fc
      .string({ unit: fc.constantFrom(...'aé語 ,;\t\n"'), minLength: 1 })
      .map((text) => text.trim() || 'a');
    const cardLists = fc.array(fc.record({ front: side, back: side }), { minLength: 1 });

    fc.assert(
      fc.property(cardLists, fc.constantFrom(',', ';', '\t'), (cards, delimiter) => {
        const rows = cards.map(({ front, back }) => [front, back]);

        expect(parseDeck(Papa.unparse(rows, { delimiter }), { delimiter }).cards).toEqual(cards);
      }),
    );
  });
});

describe('a Quizlet export', () => {
  test('keeps a definition of two lines as one card', () => {
    expect(parseDeck('mitosis\tOne cell divides\ninto two')).toMatchObject({
      cards: [{ front: 'mitosis', back: 'One cell divides\ninto two' }],
      skippedRowCount: 0,
    });
  });

  test('keeps a blank line inside a definition', () => {
    expect(parseDeck('a\tfirst\n\nsecond\nb\tc').cards[0].back).toBe('first\n\nsecond');
  });

  test('warns of a joined line', () => {
    expect(parseDeck('a\tb\nc').warnings).toEqual([{ lineNumber: 2, reason: 'joinedLine' }]);
  });

  test('splits at tabs when commas are as regular', () => {
    expect(parseDeck('aller\tgo, went, gone\nvoir\tsee, saw, seen').cards[0]).toEqual({
      front: 'aller',
      back: 'go, went, gone',
    });
  });

  test('warns when commas are detected in place of semicolons', () => {
    expect(parseDeck('aller;go, went, gone\nvoir;see, saw, seen').warnings).toEqual([
      { lineNumber: 1, reason: 'competingDelimiter' },
    ]);
  });

  test('keeps the delimiter inside a definition', () => {
    expect(parseDeck('chat,cat, tomcat\nchien,dog')).toMatchObject({
      cards: [{ front: 'chat', back: 'cat, tomcat' }, ANIMAL_CARDS[1]],
      warnings: [{ lineNumber: 1, reason: 'extraDelimiter' }],
      unusedColumnCount: 0,
    });
  });

  test('keeps a leading quotation mark and the rows after it', () => {
    expect(parseDeck('"To be" speech\tHamlet\nchat\tcat\nchien\tdog').cards).toEqual([
      { front: '"To be" speech', back: 'Hamlet' },
      ...ANIMAL_CARDS,
    ]);
  });

  test('splits at a custom delimiter', () => {
    expect(parseDeck('chat => cat\nchien => dog', { delimiter: '=>' }).cards).toEqual(ANIMAL_CARDS);
  });
});

test('returns only valid flashcards for any text', () => {
  const tokens = [...'a ,;\t\n\r"#', '#html:true\n', '<b', '</p>', '<sup>', '{{c1::', '}}'];

  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...tokens), size: 'medium' }), (text) => {
      const errorKeys = parseDeck(text).cards.flatMap(({ front: prompt, back: answer }) =>
        Object.values(validateItem({ type: 'flashcard', difficulty: 1, prompt, answer })),
      );

      expect(errorKeys).toEqual([]);
    }),
  );
});

test('accepts MAX_DECK_CARD_COUNT cards', () => {
  expect(parseDeck('a,b\n'.repeat(MAX_DECK_CARD_COUNT)).cards).toHaveLength(MAX_DECK_CARD_COUNT);
});

test('refuses one card more than MAX_DECK_CARD_COUNT', () => {
  expect(() => parseDeck('a,b\n'.repeat(MAX_DECK_CARD_COUNT + 1))).toThrow(
    expect.objectContaining({ code: 'tooLarge' }),
  );
});
