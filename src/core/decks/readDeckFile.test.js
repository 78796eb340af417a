import { MAX_DECK_MEGABYTES } from './deckLimits';
import { readDeckFile } from './readDeckFile';
import { createFakeDocumentService } from '../../../dev/fakes/createFakeDocumentService';

async function pickAndRead(name, content) {
  const documents = createFakeDocumentService(new Map());
  documents.setNextDocument(name, content);
  return readDeckFile(documents, await documents.pickDocument());
}

test('decodes UTF-8 with a byte order mark', async () => {
  expect(await pickAndRead('deck.csv', '\uFEFFété,夏')).toBe('été,夏');
});

test.each([
  ['Latin-1', 'notUtf8', 'deck.csv', Buffer.from('été,summer', 'latin1')],
  ['UTF-16', 'notUtf8', 'deck.txt', Buffer.from('\uFEFFchat\tcat', 'utf16le')],
  ['UTF-16 without a byte order mark', 'notUtf8', 'deck.txt', Buffer.from('chat\tcat', 'utf16le')],
  ['an Anki package', 'notText', 'deck.APKG', 'PK'],
  ['an oversized file', 'tooLarge', 'deck.csv', new Uint8Array(MAX_DECK_MEGABYTES * 2 ** 20 + 1)],
])('refuses %s with the code %s', async (_, code, name, content) => {
  await expect(pickAndRead(name, content)).rejects.toMatchObject({ code });
});
