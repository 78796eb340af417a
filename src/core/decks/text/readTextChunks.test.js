import { createFakeDocumentService } from '../../../../dev/fakes/createFakeDocumentService';
import { listCardSides, readDeckFile } from '../../../../test/deckHelpers';
import { MAX_TEXT_DECK_BYTES } from '../deckLimits';

const runtime = { documents: createFakeDocumentService(new Map()) };

test('decodes UTF-8 with a byte order mark', async () => {
  const deck = await readDeckFile(runtime, 'deck.csv', '\uFEFFété,夏');

  expect(listCardSides(deck)).toEqual([{ front: 'été', back: '夏' }]);
});

test('publishes the first cards of a long file before it has read the rest', async () => {
  const onSample = jest.fn();
  const bytes = Buffer.concat([Buffer.from('été,夏\n'.repeat(10_000)), Buffer.from([0xff])]);

  await Promise.allSettled([readDeckFile(runtime, 'deck.csv', bytes, { onSample })]);

  expect(listCardSides(onSample.mock.lastCall[0])[0]).toEqual({ front: 'été', back: '夏' });
});

test.each([
  ['Latin-1', 'notUtf8', 'deck.csv', Buffer.from('été,summer', 'latin1')],
  ['UTF-16', 'notUtf8', 'deck.txt', Buffer.from('\uFEFFchat\tcat', 'utf16le')],
  ['UTF-16 without a byte order mark', 'notUtf8', 'deck.txt', Buffer.from('chat\tcat', 'utf16le')],
  ['a workbook', 'notText', 'deck.XLSX', 'PK'],
  ['an oversized file', 'textTooLarge', 'deck.csv', new Uint8Array(MAX_TEXT_DECK_BYTES + 1)],
])('refuses %s with the code %s', async (_, code, name, content) => {
  await expect(readDeckFile(runtime, name, content)).rejects.toMatchObject({ code });
});
