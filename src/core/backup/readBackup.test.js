import fc from 'fast-check';

import { InvalidBackupError } from './InvalidBackupError';
import { verifyBackup } from './readBackup';
import { pickBackupDocument, replaceChecksum, writeBackupText } from '../../../test/backupHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';

const EXPECTED_SUMMARY = { courseCount: 1, itemCount: 2, attemptCount: 0, balanceMinutes: 12 };

let runtime;
let backupText;

async function readContent(content) {
  return verifyBackup(runtime, await pickBackupDocument(runtime, content));
}

function editLines(text, edit) {
  return edit(text.trim().split('\n')).join('\n');
}

beforeAll(async () => {
  runtime = await createTestRuntime({ balanceMinutes: 12, courses: [{ items: [{}, {}] }] });
  backupText = await writeBackupText(runtime);
});

test.each([
  ['no change', (text) => text],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['no final line break', (text) => text.trimEnd()],
  ['empty lines', (text) => text.replaceAll('\n', '\n\n')],
])('accepts a backup with %s', async (_, transform) => {
  expect((await readContent(transform(backupText))).summary).toEqual(EXPECTED_SUMMARY);
});

test.each([
  ['an empty file', 'foreign', () => ''],
  ['a CSV file', 'foreign', () => 'front,back\ncat,chat\n'],
  ['another JSON file', 'foreign', () => '{"format":"notes","version":1}'],
  ['a binary file', 'foreign', () => Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0xff, 0x00)],
  ['a later version', 'newer', () => '{"format":"unlatch-backup","version":999}'],
  ['a later schema', 'newer', (text) => text.replace('"schemaVersion":', '"schemaVersion":99')],
  ['later settings', 'newer', (text) => text.replace('"settings":{"version":', '$&99')],
  ['an edited value', 'altered', (text) => text.replace('Cell Biology', 'Cell Chemistry')],
  ['a deleted line', 'altered', (text) => editLines(text, (lines) => lines.toSpliced(2, 1))],
  ['content after the checksum', 'altered', (text) => text + text],
])('rejects %s as %s', async (_, code, transform) => {
  await expect(readContent(transform(backupText))).rejects.toMatchObject({ code });
});

test.each([
  ['"newItemsPerDay":20', '"newItemsPerDay":501'],
  ['[1,2,3]', '[3,2,1]'],
])('rejects settings with %s changed to %s under a valid checksum', async (original, edited) => {
  const text = await replaceChecksum(runtime, backupText.replace(original, edited));

  await expect(readContent(text)).rejects.toMatchObject({ code: 'altered' });
});

test('rejects a file that ends anywhere after its header as truncated', async () => {
  const lengths = fc.integer({ min: backupText.indexOf('\n'), max: backupText.length - 2 });

  await fc.assert(
    fc.asyncProperty(lengths, async (length) => {
      await expect(readContent(backupText.slice(0, length))).rejects.toMatchObject({
        code: 'truncated',
      });
    }),
  );
});

test('rejects a file with any one character replaced', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(backupText.length - 1), async (index) => {
      const text = `${backupText.slice(0, index)}#${backupText.slice(index + 1)}`;

      await expect(readContent(text)).rejects.toThrow(InvalidBackupError);
    }),
  );
});

test('stops reading a foreign file at its first line', async () => {
  const document = await pickBackupDocument(runtime, 'front,back\n'.repeat(10_000));
  const onProgress = jest.fn();

  await Promise.allSettled([verifyBackup(runtime, document, { onProgress })]);

  expect(onProgress).not.toHaveBeenCalled();
});
