import { readText, readTextCards } from '../../../../test/deckHelpers';

const ANIMAL_CARDS = [
  { front: 'chat', back: 'cat' },
  { front: 'chien', back: 'dog' },
];

describe('a word list', () => {
  test.each([
    ['hyphens', 'chat - cat\nchien - dog'],
    ['terminal colours', '\u001B[1;32mchat\u001B[0m - cat\n\u001B[1;32mchien\u001B[0m - dog'],
    ['dashes', 'chat – cat\nchien – dog'],
    ['colons', 'chat : cat\nchien: dog'],
    ['arrows', 'chat -> cat\nchien -> dog'],
    ['single spaces', 'chat cat\nchien dog'],
    ['aligned columns', 'chat     cat\nchien    dog'],
    ['bullets', '- chat - cat\n- chien - dog'],
    ['numbers', '1. chat = cat\n2) chien = dog'],
    ['headings', 'Cats\nchat - cat\nDogs\nchien - dog'],
    ['the form of a Markdown table', '| FR | EN |\n|:--|--:|\n| **chat** | cat |\n| chien | dog |'],
  ])('with %s gives one card per line', async (_, text) => {
    expect(await readTextCards(text)).toEqual(ANIMAL_CARDS);
  });

  test('keeps the commas of its meanings', async () => {
    expect(await readTextCards('aller - go, went\nvoir - see, saw')).toContainEqual({
      front: 'aller',
      back: 'go, went',
    });
  });
});

describe('a Quizlet export', () => {
  test('keeps a definition of two lines as one card', async () => {
    expect(await readText('mitosis\tOne cell divides\ninto two')).toMatchObject({
      cards: [{ front: 'mitosis', back: 'One cell divides\ninto two' }],
      skippedCount: 0,
    });
  });

  test('keeps a blank line inside a definition', async () => {
    expect((await readTextCards('a\tfirst\n\nsecond\nb\tc'))[0].back).toBe('first\n\nsecond');
  });

  test('warns of a joined line', async () => {
    expect((await readText('a\tb\nc')).warnings).toMatchObject([
      { lineNumber: 2, reason: 'previousCardJoined' },
    ]);
  });

  test('splits at tabs when commas are as regular', async () => {
    expect((await readTextCards('aller\tgo, went, gone\nvoir\tsee, saw, seen'))[0]).toEqual({
      front: 'aller',
      back: 'go, went, gone',
    });
  });

  test('splits at semicolons when the commas are punctuation', async () => {
    expect(await readTextCards('le chat, les chats;cat')).toEqual([
      { front: 'le chat, les chats', back: 'cat' },
    ]);
  });

  test('warns when most fronts contain another delimiter', async () => {
    expect((await readText('chat,cat;tom\nchien,dog;hound')).warnings).toMatchObject([
      { reason: 'competingDelimiter' },
    ]);
  });

  test.each(['chat\tcat;chien\tdog;', 'chat,cat;chien,dog'])(
    'splits %j at semicolons between cards',
    async (text) => {
      expect(await readTextCards(text)).toEqual(ANIMAL_CARDS);
    },
  );

  test('splits at a custom separator between cards', async () => {
    expect(await readTextCards('le\nchat\tcat\n\nchien\tdog', { cardSeparator: '\n\n' })).toEqual([
      { front: 'le\nchat', back: 'cat' },
      ANIMAL_CARDS[1],
    ]);
  });

  test('starts the next card with an extra line on request', async () => {
    expect(await readTextCards('chat\tcat\nle\nchien\tdog', { extraLineTarget: 'next' })).toEqual([
      ANIMAL_CARDS[0],
      { front: 'le\nchien', back: 'dog' },
    ]);
  });

  test('keeps the choices of a question on its front by default', async () => {
    expect(await readTextCards('chat\tcat\nWhich barks?\nA. chat\nB. chien\tB')).toEqual([
      ANIMAL_CARDS[0],
      { front: 'Which barks?\nA. chat\nB. chien', back: 'B' },
    ]);
  });

  test.each(['"Alas\tHamlet\nchat\tcat\ninch\t1"', 'Hamlet\t"Alas\nchat\tcat\ninch\t1"'])(
    'keeps the card between the stray quotation marks of %j',
    async (text) => {
      expect((await readTextCards(text))[1]).toEqual(ANIMAL_CARDS[0]);
    },
  );

  test('keeps the delimiter inside a definition', async () => {
    expect(await readText('chat,cat, tomcat\nchien,dog')).toMatchObject({
      cards: [{ front: 'chat', back: 'cat, tomcat' }, ANIMAL_CARDS[1]],
      warnings: [{ lineNumber: 1, reason: 'extraDelimiter' }],
    });
  });

  test('keeps a leading quotation mark and the rows after it', async () => {
    expect(await readTextCards('"To be" speech\tHamlet\nchat\tcat\nchien\tdog')).toEqual([
      { front: '"To be" speech', back: 'Hamlet' },
      ...ANIMAL_CARDS,
    ]);
  });

  test('splits at a custom delimiter', async () => {
    expect(await readTextCards('chat => cat\nchien => dog', { delimiter: '=>' })).toEqual(
      ANIMAL_CARDS,
    );
  });
});
