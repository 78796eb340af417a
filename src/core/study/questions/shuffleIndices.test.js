import fc from 'fast-check';

import { shuffleIndices } from './shuffleIndices';

const RATIO_STEP_COUNT = 2 ** 30;
const ratioArbitrary = fc.nat(RATIO_STEP_COUNT - 1).map((step) => step / RATIO_STEP_COUNT);

test('returns every index once', () => {
  fc.assert(
    fc.property(fc.array(ratioArbitrary, { minLength: 3, maxLength: 3 }), ([...ratios]) => {
      expect(shuffleIndices(4, () => ratios.pop()).sort()).toEqual([0, 1, 2, 3]);
    }),
  );
});

test.each([0, 1, 2, 3])(
  'puts an answer stored second at position %i in 20 to 30% of 1,000 displays',
  (position) => {
    const ratios = fc.sample(fc.noBias(ratioArbitrary), { numRuns: 3000 });

    const orders = Array.from({ length: 1000 }, () => shuffleIndices(4, () => ratios.pop()));

    const displayCount = orders.filter((order) => order[position] === 1).length;
    expect(displayCount).toBeGreaterThanOrEqual(200);
    expect(displayCount).toBeLessThanOrEqual(300);
  },
);
