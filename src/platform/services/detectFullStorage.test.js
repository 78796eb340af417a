import { File, Paths } from 'expo-file-system';

import { isStorageFullError } from '../errors';
import { detectFullStorage } from './detectFullStorage';
import { createDocumentService } from './documentService';
import { createSourceFileService } from './sourceFileService';

const MEGABYTE = 1024 * 1024;
const LOCALIZED_ERROR = new Error('Die Datei konnte nicht gesichert werden.');

function throwLocalizedError() {
  throw LOCALIZED_ERROR;
}

function setFreeBytes(freeBytes) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);
}

test.each([
  { freeBytes: 2 * MEGABYTE, requiredBytes: 0, expected: true },
  { freeBytes: 300 * MEGABYTE, requiredBytes: 400 * MEGABYTE, expected: true },
  { freeBytes: 300 * MEGABYTE, requiredBytes: 0, expected: false },
  { freeBytes: null, requiredBytes: 0, expected: false },
])(
  'a failed write of $requiredBytes bytes with $freeBytes free is full storage: $expected',
  async ({ freeBytes, requiredBytes, expected }) => {
    setFreeBytes(freeBytes);

    const write = detectFullStorage(throwLocalizedError, requiredBytes);

    expect(await write.catch(isStorageFullError)).toBe(expected);
  },
);

test('a write that succeeds with little space returns its result', async () => {
  setFreeBytes(0);

  expect(await detectFullStorage(() => 'file:///page-1')).toBe('file:///page-1');
});

test.each([
  ['a page image', 'write', () => createSourceFileService().writeBase64File('id', 'page-1', 'AA')],
  ['an export', 'create', () => createDocumentService().writeDocument('deck.txt', ['Cells'])],
])('%s reports full storage in any language', async (_, methodName, writeFile) => {
  setFreeBytes(0);
  jest.spyOn(File.prototype, methodName).mockImplementation(throwLocalizedError);

  expect(await writeFile().catch(isStorageFullError)).toBe(true);
});
