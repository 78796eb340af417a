import fc from 'fast-check';

import { splitLines } from './splitLines';

async function collectLines(text, { chunkByteCount, maxLineLength = Infinity }) {
  const bytes = new TextEncoder().encode(text);
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkByteCount) }, (_, index) =>
    bytes.subarray(index * chunkByteCount, (index + 1) * chunkByteCount),
  );
  const lines = [];
  for await (const line of splitLines(chunks, maxLineLength)) {
    lines.push(line);
  }
  return lines;
}

test('yields the same lines for any chunk size and line ending', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: 'binary' }).map((text) => JSON.stringify(text))),
      fc.constantFrom('\n', '\r\n', '\n\n'),
      fc.integer({ min: 1, max: 40 }),
      async (lines, lineEnding, chunkByteCount) => {
        expect(await collectLines(lines.join(lineEnding), { chunkByteCount })).toEqual(lines);
      },
    ),
  );
});

test('splits a line that exceeds maxLineLength', async () => {
  const lines = await collectLines('abcdefghij', { chunkByteCount: 2, maxLineLength: 3 });

  expect(lines).toEqual(['abcd', 'efgh', 'ij']);
});
