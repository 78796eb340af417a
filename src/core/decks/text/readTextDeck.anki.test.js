import { readText, readTextCards } from '../../../../test/deckHelpers';

const HTML_HEADERS = '#separator:tab\n#html:true\n';
const BLANK = '<span class="cloze">[…]</span>';
const CAT_CARD = { front: 'chat', back: 'cat' };

describe('headers', () => {
  test.each([
    ['a named separator', '#separator:Colon\nchat:cat'],
    ['a separator that the rows no longer use', '#separator:tab;\nchat;cat'],
    ['a literal separator', '#separator: \nchat cat'],
    ['metadata columns', '#guid column:1\n#deck column:2\n#tags column:4\ng\td\tchat\tt\tcat'],
    ['padding from a spreadsheet', '#separator:tab\t\n"#html:true"\t\n<p>chat</p>\tcat'],
    ['a title above them', 'Animals\n\n#html:true\n<p>chat</p>\tcat'],
  ])('with %s are applied', async (_, text) => {
    expect(await readTextCards(text)).toEqual([CAT_CARD]);
  });

  test('are overridden by options', async () => {
    expect(await readTextCards('#separator:tab\nchat;cat', { delimiter: ';' })).toEqual([CAT_CARD]);
  });

  test('are not counted as skipped rows', async () => {
    expect((await readText(`${HTML_HEADERS}chat\tcat`)).skippedCount).toBe(0);
  });

  test('label the columns', async () => {
    expect((await readText('#columns:fr\ten\nchat\tcat')).layout.columnLabels).toEqual([
      'fr',
      'en',
    ]);
  });

  test('with html:false keep tags and line breaks', async () => {
    expect((await readTextCards('#html:false\nbold\t"<b>\n</b>"'))[0].back).toBe('<b>\n</b>');
  });
});

test('keeps formatting and removes scripts', async () => {
  expect(
    await readTextCards(`${HTML_HEADERS}<strong>chat</strong>\tcat<script>run()</script>`),
  ).toEqual([{ front: '<b>chat</b>', back: 'cat' }]);
});

describe('an export without headers', () => {
  test('is read as HTML if it has markup', async () => {
    expect(await readTextCards('chat[sound:chat.mp3]\t<div>cat</div>')).toEqual([CAT_CARD]);
  });

  test('is read as text if it has a type parameter', async () => {
    expect(await readTextCards('List<String>\t<b>no</b> markup')).toEqual([
      { front: 'List<String>', back: '<b>no</b> markup' },
    ]);
  });

  test('is read as text on request', async () => {
    const { subdecks } = await readText('<b>chat</b>\tcat', { isHtml: false });

    expect(subdecks[0].cards).toMatchObject([{ front: '<b>chat</b>', contentFormat: 'plain' }]);
  });
});

test.each([
  ['Basic (and reversed card)\tchat\tcat', ['chat', 'cat']],
  ['Basic (optional reversed card)\tchat\tcat\ty', ['chat', 'cat']],
  ['Basic (optional reversed card)\tchat\tcat\t', ['chat']],
  ['Basic\tchat\tcat', ['chat']],
])('gives the note %j the fronts %j', async (row, expectedFronts) => {
  const cards = await readTextCards(`#notetype column:1\n${row}`);

  expect(cards.map((card) => card.front)).toEqual(expectedFronts);
});

test('groups the notes by their deck column', async () => {
  expect(
    await readText('#deck column:1\nFrench::Pets\tchat\tcat\nFrench::Farm\tvache\tcow'),
  ).toMatchObject({
    title: 'French',
    subdecks: [{ title: 'Pets' }, { title: 'Farm' }],
  });
});

test('warns that media was removed from a card', async () => {
  expect(await readText(`${HTML_HEADERS}chat[sound:chat.mp3]\tcat<img src=cat.jpg>`)).toMatchObject(
    {
      cards: [CAT_CARD],
      warnings: [{ lineNumber: 3, reason: 'mediaRemoved' }],
    },
  );
});

test('keeps a quoted front that starts with a hash', async () => {
  expect((await readTextCards(`${HTML_HEADERS}"#include"\tdirective`))[0].front).toBe('#include');
});

test.each([
  ['mediaOnly', 'chien\t<img src=dog.jpg>'],
  ['comment', '# chien\tdog'],
  ['unclosedQuote', 'chien\t"do'],
  ['mediaOnly', '{{c1::image-occlusion:rect:left=.1}}\t'],
])('gives the reason %s for skipping %j', async (reason, row) => {
  expect(await readText(`${HTML_HEADERS}chat\tcat\n${row}`)).toMatchObject({
    cards: [CAT_CARD],
    skipped: [{ lineNumber: 4, reason }],
  });
});

describe('a cloze note', () => {
  test('gives one card per cloze number', async () => {
    expect(await readTextCards(`${HTML_HEADERS}{{c2::Paris}} is in {{c1::France}}\t`)).toEqual([
      { front: `Paris is in ${BLANK}`, back: 'France' },
      { front: `${BLANK} is in France`, back: 'Paris' },
    ]);
  });

  test('hides the clozes of one number together', async () => {
    expect(await readTextCards(`${HTML_HEADERS}{{c1::Na}} and {{c1::Cl}}\t`)).toEqual([
      { front: `${BLANK} and ${BLANK}`, back: 'Na, Cl' },
    ]);
  });

  test('shows the hint on the front', async () => {
    expect((await readTextCards(`${HTML_HEADERS}In {{c1::1789::year}}\t`))[0].front).toContain(
      '[year]',
    );
  });

  test('appends the extra field to the back', async () => {
    expect((await readTextCards(`${HTML_HEADERS}In {{c1::1789}}\tJuly`))[0].back).toBe(
      '1789<br><br>July',
    );
  });
});
