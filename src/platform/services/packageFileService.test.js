import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { COLLECTION_DIRECTORY_NAME, createPackageFileService } from './packageFileService';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ closeAsync: jest.fn() })),
}));

const service = createPackageFileService();

function listCollectionFiles() {
  return new Directory(Paths.cache, COLLECTION_DIRECTORY_NAME).list();
}

test.each([
  [1, 2, [20, 30]],
  [3, 5, [40]],
  [9, 1, []],
])('reads from offset %i at most %i bytes', async (offset, byteCount, expectedBytes) => {
  const file = new File(Paths.cache, 'deck.apkg');
  file.write(Uint8Array.of(10, 20, 30, 40));
  const handle = await service.openFile(file.uri);

  expect([...(await handle.readBytes(offset, byteCount))]).toEqual(expectedBytes);
});

test('opens the written chunks as a database until it is closed', async () => {
  const database = await service.openTemporaryDatabase([Uint8Array.of(1), Uint8Array.of(2)]);
  const [fileName, , directoryUri] = openDatabaseAsync.mock.lastCall;

  expect([...(await new File(directoryUri, fileName).bytes())]).toEqual([1, 2]);
  await database.closeAsync();
  expect(listCollectionFiles()).toEqual([]);
});

test('leaves no file when the chunks fail', async () => {
  async function* generateFailingChunks() {
    yield Uint8Array.of(1);
    throw new Error('read failed');
  }

  await expect(service.openTemporaryDatabase(generateFailingChunks())).rejects.toThrow(
    'read failed',
  );

  expect(listCollectionFiles()).toEqual([]);
});
