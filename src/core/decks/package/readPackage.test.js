import fc from 'fast-check';
import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeMessage, REVERSED_NOTE_TYPE } from '../../../../test/createAnkiCollection';
import {
  createAnkiPackage,
  encodeRawFrame,
  encodeZeroFrame,
} from '../../../../test/createAnkiPackage';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { listCardSides, readDeckFile, readNotes } from '../../../../test/deckHelpers';
import { MAX_MEDIA_BYTE_COUNT } from '../../content/media/mediaNames';
import { DeckError } from '../DeckError';
import { MAX_DECK_CARD_COUNT, MAX_INDEX_BYTES, MAX_PACKAGE_BYTES } from '../deckLimits';
import { readDeck } from '../readDeck';

const CAT_NOTE = { fields: ['chat', 'cat'] };
const GIGABYTE_WINDOW_DESCRIPTOR = 20 << 3;

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe.each(['anki2', 'anki21', 'anki21b'])('the format %s', (format) => {
  test('gives both directions of a reversed note', async () => {
    const deck = await readNotes(runtime, [{ ...CAT_NOTE, noteType: REVERSED_NOTE_TYPE }], {
      format,
    });

    expect(listCardSides(deck)).toEqual([
      { front: 'chat', back: 'cat' },
      { front: 'cat', back: 'chat' },
    ]);
  });

  test('names the subdecks below their common deck, in natural order', async () => {
    const deckNames = ['French::Week 10', 'French::Week 2::Verbs', 'French'];
    const notes = deckNames.map((deck) => ({ ...CAT_NOTE, deck }));

    expect(await readNotes(runtime, notes, { format })).toMatchObject({
      title: 'French',
      subdecks: [{ title: 'French' }, { title: 'Week 2 · Verbs' }, { title: 'Week 10' }],
    });
  });

  test.each([
    ['<img src="my%20caf%C3%A9.png">', 'my cafe\u0301.png'],
    ['<img src="100%.png">', '100%.png'],
    ['[sound:a&amp;b.mp3]', 'a&b.mp3'],
  ])('finds the file of %s', async (front, fileName) => {
    const options = { format, media: { '_script.js': 'run()', [fileName]: 'content' } };

    expect(await readNotes(runtime, [{ fields: [front, 'cat'] }], options)).toMatchObject({
      cardCount: 1,
      warnings: [],
    });
  });
});

test('reads a ZIP64 archive', async () => {
  // The entries of a package with CAT_NOTE, archived with `zip -fz`.
  const bytes = readFileSync(path.join(__dirname, 'fixtures/zip64.apkg'));

  expect(listCardSides(await readDeckFile(runtime, 'deck.apkg', bytes))).toEqual([
    { front: 'chat', back: 'cat' },
  ]);
});

test('orders new cards by their position', async () => {
  const deck = await readNotes(runtime, [
    { fields: ['second', '2'], cards: [{ due: 2_000_000_000 }] },
    { fields: ['first', '1'], cards: [{ due: 7 }] },
  ]);

  expect(listCardSides(deck).map((card) => card.front)).toEqual(['first', 'second']);
});

test('keeps a card whose remote picture is removed, with a warning', async () => {
  const deck = await readNotes(runtime, [
    { fields: ['chat<img src="https://example.com/a.png">', 'cat'] },
  ]);

  expect(listCardSides(deck)).toEqual([{ front: 'chat', back: 'cat' }]);
  expect(deck.warnings).toEqual([{ reason: 'missingMedia', count: 1, excerpt: 'chat' }]);
});

test('leaves out a file that is over MAX_MEDIA_BYTE_COUNT only once it is unpacked', async () => {
  const listEntry = encodeMessage([
    [1, 'lecture.wav'],
    [2, MAX_MEDIA_BYTE_COUNT + 1],
  ]);
  const entries = {
    0: encodeZeroFrame(MAX_MEDIA_BYTE_COUNT),
    media: encodeRawFrame(encodeMessage([[1, listEntry]])),
  };

  const deck = await readNotes(runtime, [{ fields: ['chat[sound:lecture.wav]', 'cat'] }], {
    entries,
  });

  expect(deck).toMatchObject({ cardCount: 1, warnings: [{ reason: 'missingMedia' }] });
});

describe('refuses', () => {
  test.each([
    ['an empty file', new Uint8Array(0)],
    ['text', 'chat\tcat'],
    ['a ZIP archive without a collection', zipSync({ 'notes.txt': new Uint8Array(1) })],
  ])('%s as damaged', async (_, content) => {
    await expect(readDeckFile(runtime, 'deck.apkg', content)).rejects.toMatchObject({
      code: 'damaged',
    });
  });

  test.each([
    ['damaged', 'anki21', { 'collection.anki21': new Uint8Array(5000).fill(7) }],
    [
      'packageTooLarge',
      'anki21b',
      { media: encodeZeroFrame(0).fill(GIGABYTE_WINDOW_DESCRIPTOR, 5, 6) },
    ],
    ['newerFormat', 'anki21b', { meta: encodeMessage([[1, 4]]) }],
    ['packageTooLarge', 'anki21b', { media: encodeZeroFrame(MAX_INDEX_BYTES) }],
  ])('with the code %s, and leaves nothing open', async (code, format, entries) => {
    await expect(readNotes(runtime, [CAT_NOTE], { format, entries })).rejects.toMatchObject({
      code,
    });

    expect(runtime.packageFiles.openResources.size).toBe(0);
  });

  test('a file over MAX_PACKAGE_BYTES without opening it', async () => {
    const document = {
      uri: 'file:///absent',
      name: 'all.COLPKG',
      byteCount: MAX_PACKAGE_BYTES + 1,
    };

    await expect(readDeck(runtime, { document })).rejects.toMatchObject({
      code: 'packageTooLarge',
    });
  });

  test('one card more than MAX_DECK_CARD_COUNT', async () => {
    const note = { ...CAT_NOTE, cards: Array(MAX_DECK_CARD_COUNT + 1).fill({}) };

    await expect(readNotes(runtime, [note])).rejects.toMatchObject({ code: 'tooManyCards' });
  });
});

test('a package with a changed byte or a cut end gives its card or a DeckError', async () => {
  const bytes = await createAnkiPackage([CAT_NOTE], { format: 'anki21' });
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.boolean(), async (offset, isCut) => {
      const content = isCut ? bytes.slice(0, offset) : bytes.with(offset, bytes[offset] ^ 0xff);
      const outcome = await readDeckFile(runtime, 'deck.apkg', content).then(
        (deck) => listCardSides(deck)[0].front,
        (error) => (error instanceof DeckError ? 'refused' : error.message),
      );
      outcomes.add(outcome);
    }),
    { numRuns: 200 },
  );

  expect(outcomes).toEqual(new Set(['chat', 'refused']));
});
