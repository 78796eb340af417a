import { BASIC_NOTE_TYPE, CLOZE_NOTE_TYPE } from '../../../../test/createAnkiCollection';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { listCardSides, readNotes } from '../../../../test/deckHelpers';
import { parseContent } from '../../content/parseContent';

const NOTE_HINT = '<details><summary>Note</summary>pet</details>';

let runtime;

beforeAll(async () => {
  runtime = await createTestRuntime();
});

async function renderCard(front, back = '{{Back}}', { css, word = 'chat' } = {}) {
  const noteType = { css, fields: ['Front', 'Back', 'Note', 'Blank'], templates: [[front, back]] };
  const fields = [word, 'cat', 'pet', ' <div><br></div>'];
  const note = { noteType, fields, deck: 'French::Pets', tags: ' noun ' };
  return listCardSides(await readNotes(runtime, [note]))[0];
}

test.each([
  ['{{#Note}}{{^Blank}}{{Front}}{{/Blank}}{{/Note}}', 'chat'],
  ['{{Front}}{{#Blank}}!{{#Note}}?{{/Note}}!{{/Blank}}', 'chat'],
  ['{{Front}} {{Tags}} {{Deck}} {{Subdeck}} {{Card}}', 'chat noun French::Pets Pets Card 1'],
  ['{{ edit:Front }}{{Unknown}}', 'chat'],
  ['{{Front}}{{hint:Note}}{{hint:Blank}}', `chat${NOTE_HINT}`],
  ['{{Front}}{{type:Back}}', 'chat'],
  ['{{Front}}{{tts fr_FR:Front}}', 'chat'],
  ['{{tts fr_FR:Front}}', 'chat'],
  ['<script>show("{{Front}}", "{{Back}}")</script>', 'chat'],
])('renders the front %s', async (template, expectedFront) => {
  expect((await renderCard(template)).front).toBe(expectedFront);
});

test.each([
  ['furigana', 'お 茶[ちゃ]', 'お<ruby>茶<rt>ちゃ</rt></ruby>'],
  ['kanji', '日[に]本[ほん]', '日本'],
  ['text:kana', '<b>猫[ねこ]</b>', 'ねこ'],
  ['text', '[$]x[/$] [$$]y[/$$]', '\\(x\\) \\[y\\]'],
  ['text', '[latex]Let $x$ be[/latex]', 'Let \\(x\\) be'],
])('renders the filter %s of %s', async (filters, word, expectedFront) => {
  expect((await renderCard(`{{${filters}:Front}}`, '{{Back}}', { word })).front).toBe(
    expectedFront,
  );
});

test.each([
  ['without a repeated front', '{{Front}}', '{{Front}}<hr id=answer>{{Back}}', 'cat'],
  ['with what differs above the rule', '{{Front}}', '{{Note}}<hr id=answer>{{Back}}', 'pet<hr>cat'],
  [
    'with a field that the front did not show',
    '{{Front}}{{#Blank}}{{Note}}{{/Blank}}',
    '{{Note}}<hr>{{Back}}',
    'pet<hr>cat',
  ],
  ['with a typed answer', '{{Front}}{{type:Back}}', '{{FrontSide}}{{Note}}', 'cat<br>pet'],
  [
    'with an answer that a script reveals',
    '{{Front}}<p hidden>{{Back}}</p>',
    '{{FrontSide}}',
    'cat',
  ],
  [
    'with a hidden field as a hint',
    '{{Front}}',
    '{{Back}}<p style="display:none">{{Note}}</p>',
    `cat${NOTE_HINT}`,
  ],
])('renders a back %s', async (_, front, back, expectedBack) => {
  expect((await renderCard(front, back)).back).toBe(expectedBack);
});

test('collapses a field of the back that a script rewrites on the front', async () => {
  const front = '{{Front}}<p id="note">{{Note}}</p><script>mask("note")</script>';

  expect((await renderCard(front, '{{Back}}{{Note}}')).front).toBe(`chat${NOTE_HINT}`);
});

test.each([
  ['.answer { display: none }', 'chat'],
  ['/* quiz */ .card #front span.answer { visibility: hidden; }', 'chat'],
  ['.back .answer { display: none }', 'chat cat'],
  ['@media print { .answer { display: none } }', 'chat cat'],
  ['#front .answer { display: inline } .answer { display: none }', 'chat cat'],
])('with the CSS %s the front is "%s"', async (css, expectedFront) => {
  const front = '<div id="front">{{Front}} <span class="big answer">{{Back}}</span></div>';

  expect((await renderCard(front, '{{Back}}', { css })).front).toBe(expectedFront);
});

test('renders the cloze number of each card', async () => {
  const note = {
    noteType: CLOZE_NOTE_TYPE,
    fields: ['{{c1::Na}} {{c3::Cl}}', 'Salt'],
    cards: [{ ord: 2 }],
  };

  expect(listCardSides(await readNotes(runtime, [note]))).toEqual([
    {
      front: 'Na <span class="cloze">[…]</span>',
      back: 'Na <span class="cloze">Cl</span><br>Salt',
    },
  ]);
});

test.each([
  ['emptySide', { fields: ['chat', ''] }],
  ['emptySide', { noteType: CLOZE_NOTE_TYPE, fields: ['{{c2::Na}}', ''] }],
  ['missingMediaOnly', { fields: ['<img src="absent.png">', 'cat'] }],
  ['missingTemplate', { noteType: BASIC_NOTE_TYPE, fields: ['chat', 'cat'], cards: [{ ord: 4 }] }],
  ['tooLong', { fields: ['chat', 'x'.repeat(20_001)] }],
])('counts a card as left out for the reason %s', async (reason, note) => {
  expect(await readNotes(runtime, [note])).toMatchObject({
    cardCount: 0,
    skipped: [{ reason, count: 1 }],
  });
});

describe('image occlusion', () => {
  const MEDIA = { 'map.png': 'map', 'mask.svg': 'mask' };
  const TEMPLATE =
    '{{Header}}<p hidden>{{cloze:Masks}}</p><div id="image-occlusion-container">{{Image}}</div>';
  const NOTE = {
    noteType: {
      isCloze: true,
      fields: ['Masks', 'Image', 'Header'],
      templates: [[TEMPLATE, TEMPLATE]],
    },
    fields: [
      `{{c1::image-occlusion:ellipse:left=.1:top=.2:rx=.25:ry=.125:angle=2500:oi=1}}
       {{c2::image-occlusion:polygon:left=.5:top=0:points=0,0 .25,0 0,.5:oi=1}}
       {{c3::image-occlusion:rect:left=0:top=0:width=.1:height=.1}}`,
      '<img src="map.png">',
      'Rivers',
    ],
  };

  async function readImage(note, side) {
    const [card] = listCardSides(await readNotes(runtime, [note], { media: MEDIA }));
    return parseContent(card[side], 'html').find((block) => block.type === 'image');
  }

  test('covers the active shape, and the inactive ones with oi=1', async () => {
    expect((await readImage(NOTE, 'front')).masks).toMatchObject([
      { shape: 'ellipse', state: 'active', left: 0.1, top: 0.2, width: 0.5, height: 0.25 },
      {
        shape: 'polygon',
        state: 'inactive',
        points: [
          [0.5, 0],
          [0.75, 0],
          [0.5, 0.5],
        ],
      },
    ]);
  });

  test('keeps the rotation of a shape', async () => {
    expect((await readImage(NOTE, 'front')).masks[0].degrees).toBeCloseTo(90);
  });

  test('reveals the active shape on the back', async () => {
    expect((await readImage(NOTE, 'back')).masks[0].state).toBe('revealed');
  });

  test('is left out without its picture', async () => {
    expect((await readNotes(runtime, [NOTE])).skipped).toEqual([
      { reason: 'missingMediaOnly', count: 1, excerpt: 'Rivers' },
    ]);
  });

  test('of the Enhanced add-on lays its mask over its picture', async () => {
    const template = '<div id="io-overlay">{{Mask}}</div><div id="io-original">{{Image}}</div>';
    const css = '#io-original { visibility: hidden }';
    const noteType = { css, fields: ['Mask', 'Image'], templates: [[template, template]] };
    const note = { noteType, fields: ['<img src="mask.svg" />', '<img src="map.png" />'] };

    expect(await readImage(note, 'front')).toMatchObject({
      mediaName: expect.stringMatching(/png$/),
      overlayName: expect.stringMatching(/svg$/),
    });
  });
});

describe('macros that a template defines', () => {
  const preamble = String.raw`<div hidden>\( \def\E{e} \newcommand{\Ex}[1]{\E^#1} \)</div>`;

  test.each([
    [String.raw`\(\E\)`, String.raw`\(\def\E{e}\E\)`],
    [String.raw`\[\Ex2\]`, String.raw`\[\def\E{e}\newcommand{\Ex}[1]{\E^#1}\Ex2\]`],
    [String.raw`\(\Eta\)`, String.raw`\(\Eta\)`],
  ])('precede %s as far as it uses them', async (word, expectedFront) => {
    const { front } = await renderCard(`${preamble}{{Front}}`, '{{Back}}', { word });

    expect(front).toBe(expectedFront);
  });
});
