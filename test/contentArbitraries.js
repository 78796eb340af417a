import fc from 'fast-check';

export const PICTURE_NAME = `${'a1'.repeat(16)}.png`;
export const SOUND_NAME = `${'b2'.repeat(16)}.mp3`;

const TAG_NAMES = 'a b code div h1 i mark p script span strong sub sup u'.split(' ');
const STRUCTURE_TAG_NAMES = 'blockquote details li ol pre rt ruby summary table td tr ul'.split(
  ' ',
);

const fragmentArbitrary = fc.constantFrom(
  ...[
    'word',
    ' ',
    '\n',
    'كتاب',
    '山',
    '&amp;',
    '&amp;lt;',
    '&lt;b&gt;',
    '&lt;img 1&gt;',
    '5 &gt; 3',
  ],
  ...['\\(x^2\\)', '\\[a &amp; b\\]', '<br>', '<hr>'],
  `<img src="${PICTURE_NAME}">`,
  `<audio src="${SOUND_NAME}"></audio>`,
);

/** Well-formed HTML, as an editor writes it. */
export const htmlArbitrary = fc.letrec((tie) => ({
  content: fc
    .array(fc.oneof({ maxDepth: 3 }, fragmentArbitrary, tie('element'), tie('list')), {
      maxLength: 5,
    })
    .map((parts) => parts.join('')),
  element: fc
    .tuple(fc.constantFrom(...TAG_NAMES), tie('content'))
    .map(([name, content]) => `<${name}>${content}</${name}>`),
  list: tie('content').map((content) => `<ul><li>${content}</li></ul>`),
})).content;

/** Tags in any order, with attributes that must not survive. */
export const malformedHtmlArbitrary = fc
  .array(
    fc.oneof(
      fragmentArbitrary,
      fc.constantFrom('<', '>', '"', '\\(', '\\)', '<!--', '<img src="https://example.com/a.png">'),
      fc
        .constantFrom(...TAG_NAMES, ...STRUCTURE_TAG_NAMES)
        .chain((name) =>
          fc.constantFrom(`<${name}>`, `</${name}>`, `<${name} onclick="run()" href="/">`),
        ),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((parts) => parts.join(''));
