import { File, Paths } from 'expo-file-system';

import { createSourceFileService } from './sourceFileService';

const IMAGE_BASE64 = '/9j/4AAQ';

const service = createSourceFileService();

// jest-expo backs expo-file-system with the library's own in-memory mock.
afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

function writeCachedFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

async function readStoredText(sourceId, fileName) {
  return new File(await service.findFileUri(sourceId, fileName)).text();
}

test('keeps a copied file after its source is deleted', async () => {
  const cachedFile = writeCachedFile('notes.pdf', 'Cells');

  await service.copyFile('source-1', 'source.pdf', cachedFile.uri);
  cachedFile.delete();

  expect(await readStoredText('source-1', 'source.pdf')).toBe('Cells');
});

test('replaces a file that is copied again', async () => {
  await service.copyFile('source-1', 'page-1', writeCachedFile('first.jpg', 'Blurred').uri);

  await service.copyFile('source-1', 'page-1', writeCachedFile('second.jpg', 'Sharp').uri);

  expect(await readStoredText('source-1', 'page-1')).toBe('Sharp');
});

test('reads the base64 that it wrote', async () => {
  await service.writeBase64File('source-1', 'page-1', IMAGE_BASE64);

  const uri = await service.findFileUri('source-1', 'page-1');

  expect(await service.readBase64File(uri)).toBe(IMAGE_BASE64);
});

test('returns no URI for a missing file', async () => {
  expect(await service.findFileUri('source-1', 'page-1')).toBeNull();
});

test('lists no source before the first import', async () => {
  expect(await service.listSourceIds()).toEqual([]);
});

test('deletes the files of one source only', async () => {
  await service.writeBase64File('source-1', 'page-1', IMAGE_BASE64);
  await service.writeBase64File('source-2', 'page-1', IMAGE_BASE64);

  await service.deleteSourceFiles('source-1');

  expect(await service.listSourceIds()).toEqual(['source-2']);
});
