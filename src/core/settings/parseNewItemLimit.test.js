import fc from 'fast-check';

import { parseNewItemLimit } from './parseNewItemLimit';

test.each(['latn', 'arab', 'arabext', 'fullwide'])(
  'reads 1 to 500 in %s digits',
  (numberingSystem) => {
    const formatter = new Intl.NumberFormat('en', { numberingSystem });

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500 }), (limit) => {
        expect(parseNewItemLimit(formatter.format(limit))).toBe(limit);
      }),
    );
  },
);

test('ignores surrounding whitespace', () => {
  expect(parseNewItemLimit(' 60 ')).toBe(60);
});

test.each(['', '0', '501', '-5', '2.5', '1e2', '0x10', 'ten'])('returns null for "%s"', (text) => {
  expect(parseNewItemLimit(text)).toBeNull();
});
