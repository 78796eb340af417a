import { Buffer } from 'node:buffer';

import { inspectFile } from './inspectFile';
import { createLectureNotes } from '../../../../dev/seeds/createLectureNotes';
import { createTestServices } from '../../../../test/createTestRuntime';

const PDF_CONTENT = '%PDF-1.7\n%%EOF';
const ZIP_CONTENT = 'PK\x03\x04entries PK\x05\x06';

function createCompoundFile(streamName) {
  return Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.from(streamName, 'utf16le'),
  ]);
}

async function inspectNamedFile(name, content) {
  const services = await createTestServices();
  services.documents.setNextDocument(name, content);
  return inspectFile(services, await services.documents.pickDocument());
}

test.each([
  ['notes.PDF', PDF_CONTENT, 'pdf'],
  ['download', PDF_CONTENT, 'pdf'],
  ['week 3.pptx', ZIP_CONTENT, 'pptx'],
  ['essay.v2.docx', ZIP_CONTENT, 'docx'],
  ['notes.md', '# Cells', 'markdown'],
  ['notes.txt', 'Cells', 'text'],
  ['words.apkg', ZIP_CONTENT, 'deck'],
  ['words.csv', 'a,b', 'deck'],
  ['board.HEIC', 'pixels', 'image'],
])('accepts %s', async (name, content, type) => {
  expect(await inspectNamedFile(name, content)).toMatchObject({ type });
});

test.each([
  ['empty.pdf', '', 'empty'],
  ['truncated.pdf', '%PDF-1.7\n', 'damaged'],
  ['login page.pdf', '<html>', 'notPdf'],
  ['large.pdf', new Uint8Array(50 * 1024 * 1024 + 1), 'tooLarge'],
  ['truncated.pptx', 'PK\x03\x04entries', 'damaged'],
  ['locked.docx', createCompoundFile('EncryptedPackage'), 'encrypted'],
  ['renamed.pptx', createCompoundFile('PowerPoint Document'), 'legacySlides'],
  ['old.doc', createCompoundFile('WordDocument'), 'legacyDocument'],
  ['talk.key', ZIP_CONTENT, 'keynote'],
  ['words.xlsx', ZIP_CONTENT, 'spreadsheet'],
  ['lectures.zip', `PK\x03\x04${PDF_CONTENT}`, 'unknown'],
  ['windows.txt', Buffer.from('café au lait', 'latin1'), 'notUtf8'],
  ['unicode.txt', Buffer.from('Cells', 'utf16le'), 'notUtf8'],
  ['book.txt', createLectureNotes(500_000), 'textTooLong'],
])('rejects %s', async (name, content, errorCode) => {
  expect(await inspectNamedFile(name, content)).toEqual({ errorCode });
});

test('decodes characters that span two reads, without the byte order mark', async () => {
  const text = '細胞は生命の単位です。'.repeat(100);

  expect(await inspectNamedFile('notes.txt', `\uFEFF${text}`)).toEqual({ type: 'text', text });
});

test('treats cards that exceed the limit for notes as a deck', async () => {
  const text = 'der Hund\tdog\n'.repeat(40_000);

  expect(await inspectNamedFile('words.txt', text)).toEqual({ type: 'deck' });
});

test('a renamed file has the same fingerprint', async () => {
  const original = await inspectNamedFile('a.pdf', PDF_CONTENT);
  const renamed = await inspectNamedFile('b.pdf', PDF_CONTENT);

  expect(renamed.fingerprint).toBe(original.fingerprint);
});

test('an edited file has another fingerprint', async () => {
  const original = await inspectNamedFile('a.pdf', PDF_CONTENT);
  const edited = await inspectNamedFile('a.pdf', PDF_CONTENT.replace('1.7', '1.6'));

  expect(edited.fingerprint).not.toBe(original.fingerprint);
});
