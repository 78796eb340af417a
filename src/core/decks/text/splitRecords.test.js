import fc from 'fast-check';

import { createRecordSplitter } from './splitRecords';

test('gives the same records wherever the chunks end', () => {
  const chunkLists = fc.array(fc.string({ unit: fc.constantFrom(...'a#\r\n') }));

  fc.assert(
    fc.property(chunkLists, fc.constantFrom('\n', '\n\n', '###'), (chunks, separator) => {
      const { appendChunk, records } = createRecordSplitter(separator);

      chunks.forEach(appendChunk);

      expect(records).toEqual(chunks.join('').replace(/\r\n?/g, '\n').split(separator));
    }),
  );
});
