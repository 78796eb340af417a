import { parseDeck } from './parseDeck';

const HTML_HEADERS = '#separator:tab\n#html:true\n';
const CAT_CARD = { front: 'chat', back: 'cat' };

describe('headers', () => {
  test.each([
    ['a named separator', '#separator:Colon\nchat:cat'],
    ['a literal separator', '#separator: \nchat cat'],
    ['metadata columns', '#guid column:1\n#deck column:2\n#tags column:4\ng\td\tchat\tt\tcat'],
    ['padding from a spreadsheet', '#separator:tab\t\n"#html:true"\t\n<b>chat</b>\tcat'],
    ['a title above them', 'Animals\n\n#html:true\n<b>chat</b>\tcat'],
  ])('with %s are applied', (_, text) => {
    expect(parseDeck(text).cards).toEqual([CAT_CARD]);
  });

  test('are overridden by options', () => {
    expect(parseDeck('#separator:tab\nchat;cat', { delimiter: ';' }).cards).toEqual([CAT_CARD]);
  });

  test('are not counted as skipped rows', () => {
    expect(parseDeck(`${HTML_HEADERS}chat\tcat`).skippedRowCount).toBe(0);
  });

  test('label the columns', () => {
    expect(parseDeck('#columns:fr\ten\nchat\tcat').columnLabels).toEqual(['fr', 'en']);
  });

  test('with html:false keep tags and line breaks', () => {
    expect(parseDeck('#html:false\nbold\t"<b>\n</b>"').cards[0].back).toBe('<b>\n</b>');
  });
});

test.each([
  ['entities', 'a&nbsp;&lt;&nbsp;b', 'a < b'],
  ['source whitespace', 'a \n\t b', 'a b'],
  ['line breaks', '<br>a<br>b<br><br><br>c', 'a\nb\n\nc'],
  ['blocks', 'a<div>b<br></div> <p>c</p>', 'a\nb\nc'],
  ['bulleted lists', '<ul><li>a<li><div>b</div></ul>', '• a\n• b'],
  ['numbered lists', '<ol><li>a</li><li>b</li></ol>', '1. a\n2. b'],
  ['tables', '<table><tr><td>a<td>b<tr><td>c<td>d</table>', 'a | b\nc | d'],
  ['preformatted text', '<pre>if a:\n    b</pre>', 'if a:\n    b'],
  ['scripts and styles', '<style>b {}</style>a<script>b()</script><!-- c -->', 'a'],
  ['numeric exponents and indices', '10<sup>-6</sup> H<sub>2</sub>O', '10⁻⁶ H₂O'],
  ['other exponents', 'e<sup>2x</sup>', 'e^(2x)'],
  ['ruby', '<ruby>猫<rp>(</rp><rt>ねこ</rt><rp>)</rp></ruby>', '猫(ねこ)'],
  ['a truncated tag', 'a<b class=', 'a'],
])('converts HTML with %s to text', (_, html, expectedText) => {
  expect(parseDeck(`${HTML_HEADERS}front\t"${html}"`).cards[0].back).toBe(expectedText);
});

test('warns that media was removed from a card', () => {
  expect(parseDeck(`${HTML_HEADERS}chat[sound:chat.mp3]\tcat<img src=cat.jpg>`)).toMatchObject({
    cards: [CAT_CARD],
    warnings: [{ lineNumber: 3, reason: 'mediaRemoved' }],
  });
});

test('keeps a quoted front that starts with a hash', () => {
  expect(parseDeck(`${HTML_HEADERS}"#include"\tdirective`).cards[0].front).toBe('#include');
});

test.each([
  ['mediaOnly', 'chien\t<img src=dog.jpg>'],
  ['comment', '# chien\tdog'],
  ['unclosedQuote', 'chien\t"do'],
  ['unsupportedCloze', '{{c1::a {{c2::b}}}}\t'],
  ['unsupportedCloze', '{{c1::image-occlusion:rect:left=.1}}\t'],
])('gives the reason %s for skipping %j', (reason, row) => {
  expect(parseDeck(`${HTML_HEADERS}chat\tcat\n${row}`)).toMatchObject({
    cards: [CAT_CARD],
    skippedRows: [{ lineNumber: 4, reason }],
  });
});

describe('a cloze note', () => {
  test('gives one card per cloze number', () => {
    expect(parseDeck(`${HTML_HEADERS}{{c2::Paris}} is in {{c1::France}}\t`).cards).toEqual([
      { front: 'Paris is in […]', back: 'France' },
      { front: '[…] is in France', back: 'Paris' },
    ]);
  });

  test('hides the clozes of one number together', () => {
    expect(parseDeck(`${HTML_HEADERS}{{c1::Na}} and {{c1::Cl}}\t`).cards).toEqual([
      { front: '[…] and […]', back: 'Na, Cl' },
    ]);
  });

  test('shows the hint on the front', () => {
    expect(parseDeck(`${HTML_HEADERS}In {{c1::1789::year}}\t`).cards[0].front).toBe('In [year]');
  });

  test('appends the extra field to the back', () => {
    expect(parseDeck(`${HTML_HEADERS}In {{c1::1789}}\tJuly`).cards[0].back).toBe('1789\n\nJuly');
  });
});
