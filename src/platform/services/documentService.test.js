import { File } from 'expo-file-system';

import { createDocumentService } from './documentService';

// jest-expo backs expo-file-system with the library's own in-memory mock.
const service = createDocumentService();

test('writes text chunks as UTF-8', async () => {
  const uri = await service.writeDocument('deck.txt', ['été', '細胞']);

  expect(new TextDecoder().decode(await service.readDocumentBytes(uri))).toBe('été細胞');
});

test('reads a large file in chunks of 256 KB', async () => {
  const uri = await service.writeDocument('backup.jsonl', ['a'.repeat(600 * 1024)]);

  const chunkSizesKb = [];
  for await (const bytes of service.readDocumentChunks(uri)) {
    chunkSizesKb.push(bytes.length / 1024);
  }

  expect(chunkSizesKb).toEqual([256, 256, 88]);
});

test('deletes the previous export', async () => {
  const previousUri = await service.writeDocument('first.txt', ['Cells']);

  await service.writeDocument('second.txt', ['Forces']);

  expect(new File(previousUri).exists).toBe(false);
});

test('leaves no partial file when the chunks fail', async () => {
  const uri = await service.writeDocument('backup.jsonl', []);
  async function* generateFailingChunks() {
    yield 'header';
    throw new Error('read failed');
  }

  await Promise.allSettled([service.writeDocument('backup.jsonl', generateFailingChunks())]);

  expect(new File(uri).exists).toBe(false);
});

test('deletes an export with the cached files', async () => {
  const uri = await service.writeDocument('deck.txt', ['Cells']);

  await service.deleteCachedFiles();

  expect(new File(uri).exists).toBe(false);
});
