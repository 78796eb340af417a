import { File, Paths } from 'expo-file-system';
import { getSharedPayloads } from 'expo-sharing';

import { createIncomingShareService } from './incomingShareService';
import { ANDROID_SHARE_URL } from '../deepLinks';

// jest-expo backs expo-file-system with an in-memory mock, but these two with empty stubs.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'share-id' }));
jest.mock('expo-sharing', () => ({ clearSharedPayloads: jest.fn(), getSharedPayloads: jest.fn() }));

const service = createIncomingShareService();

function createDocumentFile(directoryName, fileName) {
  const file = new File(Paths.document, directoryName, fileName);
  file.create({ intermediates: true });
  file.write('Cells');
  return file;
}

test('moves a file out of the Inbox', async () => {
  const { uri } = createDocumentFile('Inbox', 'notes.txt');

  const { document } = await service.receiveShare(uri);

  expect(document).toMatchObject({ name: 'notes.txt', byteCount: 5 });
  expect(new File(uri).exists).toBe(false);
});

test('leaves a file outside the Inbox alone', async () => {
  const { uri } = createDocumentFile('SQLite', 'unlatch.db');

  expect(await service.receiveShare(uri)).toBeNull();
  expect(new File(uri).exists).toBe(true);
});

test('returns the text of an Android share', async () => {
  getSharedPayloads.mockReturnValue([{ shareType: 'text', value: 'Cells divide.' }]);

  expect(await service.receiveShare(ANDROID_SHARE_URL)).toEqual({ text: 'Cells divide.' });
});
