import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';
import { pickBackupDocument } from '../../../test/backupHelpers';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { addPictureItem } from '../../../test/mediaHelpers';
import { isMediaCleanupPending } from '../content/media/mediaRepository';

/** Every byte value, including line feeds and invalid UTF-8. */
const PICTURE_BYTES = Uint8Array.from({ length: 1000 }, (_, index) => index % 256);
const CHECKSUM_LINE_LENGTH = 80;

let source;
let target;
let savedName;
let currentName;

async function writeBackupBytes() {
  const { uri } = await writeBackup(source, { now: Date.now() });
  return source.documents.readDocumentBytes(uri);
}

async function restoreBytes(bytes) {
  await restoreBackup(target, await pickBackupDocument(target, bytes));
}

beforeEach(async () => {
  source = await createTestRuntime({ courses: [{ id: 'course' }] });
  target = await createTestRuntime({ courses: [{ id: 'course' }] });
  savedName = await addPictureItem(source, 'saved', PICTURE_BYTES);
  currentName = await addPictureItem(target, 'current', Uint8Array.of(1));
});

test('restores a picture byte for byte', async () => {
  await restoreBytes(await writeBackupBytes());

  expect(await target.mediaFiles.readFile(savedName)).toEqual(PICTURE_BYTES);
});

test('deletes the files of the replaced items', async () => {
  await restoreBytes(await writeBackupBytes());

  expect(target.mediaFiles.listNames()).toEqual([savedName]);
});

test('leaves the cleanup pending if the replaced files cannot be deleted', async () => {
  // An open batch postpones every deletion.
  await target.media.openBatch();

  await restoreBytes(await writeBackupBytes());

  expect(await target.database.runRead(isMediaCleanupPending)).toBe(true);
});

test.each([
  ['ends inside a picture', 'truncated', (bytes) => bytes.slice(0, -500)],
  ['ends after its pictures', 'truncated', (bytes) => bytes.slice(0, -CHECKSUM_LINE_LENGTH)],
  ['has a changed byte in a picture', 'altered', (bytes) => bytes.with(-500, bytes.at(-500) + 1)],
])('a backup that %s is %s, and changes no file', async (_, code, damageBytes) => {
  await expect(restoreBytes(damageBytes(await writeBackupBytes()))).rejects.toMatchObject({ code });

  expect(target.mediaFiles.listNames()).toEqual([currentName]);
});

test.each([
  ['missing', () => source.mediaFiles.deleteFiles([savedName])],
  ['damaged', () => source.mediaFiles.writeFile(savedName, Uint8Array.of(0))],
])('a %s file does not prevent the backup of its item', async (_, damageFile) => {
  await damageFile();

  await restoreBytes(await writeBackupBytes());

  expect(await selectRows(target, 'SELECT id FROM items')).toEqual([{ id: 'saved' }]);
});
