import fc from 'fast-check';

import { createByteReader } from './createByteReader';

function createReader(content, chunkByteCount) {
  const bytes = Buffer.from(content);
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkByteCount) }, (_, index) =>
    bytes.subarray(index * chunkByteCount, (index + 1) * chunkByteCount),
  );
  return createByteReader(chunks.values());
}

async function readAllLines(reader, maxLength = Infinity) {
  const line = await reader.readLine(maxLength);
  return line === null ? [] : [line, ...(await readAllLines(reader, maxLength))];
}

const chunkSizeArbitrary = fc.integer({ min: 1, max: 40 });

test('reads the same lines for any chunk size and line ending', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: 'binary' }).map((text) => JSON.stringify(text))),
      fc.constantFrom('\n', '\r\n', '\n\n'),
      chunkSizeArbitrary,
      async (lines, lineEnding, chunkByteCount) => {
        expect(await readAllLines(createReader(lines.join(lineEnding), chunkByteCount))).toEqual(
          lines,
        );
      },
    ),
  );
});

test('reads any bytes between two lines', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), chunkSizeArbitrary, async (bytes, chunkByteCount) => {
      const reader = createReader(
        [...Buffer.from('a\n'), ...bytes, ...Buffer.from('b')],
        chunkByteCount,
      );

      const results = [
        await reader.readLine(9),
        await reader.readBytes(bytes.length),
        await reader.readLine(9),
      ];

      expect(results).toEqual(['a', bytes, 'b']);
    }),
  );
});

test('splits a line that exceeds maxLength', async () => {
  expect(await readAllLines(createReader('abcdefghij', 2), 3)).toEqual(['abcd', 'efgh', 'ij']);
});
