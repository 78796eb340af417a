import { expect, test } from 'vitest';
import {
  createArchive,
  createDocx,
  createParagraph,
  createPptx,
  createShape,
} from '../extraction/fixtures/officeFixtures.js';
import { expectProblem, expectToMatchContract } from '../support/assertions.js';
import { postDocument } from '../support/requests.js';
import { startServers } from '../support/startServers.js';

const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const SLIDES = ['One', 'Two', 'Three'].map((text) => ({ shapes: createShape(text) }));

async function sendDocument(fileBuffer, fields) {
  const { server } = await startServers();
  return postDocument(server, fileBuffer, fields);
}

/** Overwrites the unpacked size in the last record of the central directory: word/document.xml. */
function createDocxWithDeclaredSize(byteCount) {
  const archive = createDocx(createParagraph('Text'));
  archive.writeUInt32LE(byteCount, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

test('returns the slides from firstPage to lastPage', async () => {
  const { body } = await sendDocument(createPptx(SLIDES), { firstPage: 2, lastPage: 2 });

  expectToMatchContract(body, 'PdfResponse');
  expect(body).toMatchObject({
    pageCount: 3,
    pages: [{ pageNumber: 2, text: 'Two' }],
    nextPage: null,
  });
});

test.each([
  ['a binary Office file', 422, 'document_legacy', COMPOUND_FILE],
  ['a Keynote file', 422, 'document_legacy', createArchive({ 'Index/Document.iwa': '' })],
  [
    'an encrypted file',
    422,
    'document_encrypted',
    Buffer.concat([COMPOUND_FILE, Buffer.from('EncryptedPackage', 'utf16le')]),
  ],
  ['a truncated file', 422, 'document_unreadable', createPptx(SLIDES).subarray(0, 900)],
  ['another ZIP archive', 422, 'document_unreadable', createArchive({ 'notes.txt': 'Text' })],
  ['malformed XML', 422, 'document_unreadable', createDocx('<w:p>')],
  ['an understated unpacked size', 422, 'document_unreadable', createDocxWithDeclaredSize(10)],
  ['an excessive unpacked size', 413, 'payload_too_large', createDocxWithDeclaredSize(2 ** 30)],
  ['deeply nested XML', 413, 'payload_too_large', createDocx('<w:p>'.repeat(300))],
  ['1,001 slides', 413, 'payload_too_large', createPptx(Array(1001).fill({ shapes: '' }))],
])('refuses %s with %i %s', async (_, status, code, fileBuffer) => {
  expectProblem(await sendDocument(fileBuffer), status, code);
});
