import { computePhotoScale } from './computePhotoScale';

test.each([
  ['a 12-megapixel photo', { width: 4000, height: 3000 }, 0.6],
  ['a scrolling screenshot', { width: 1170, height: 12_000 }, 1],
  ['an 80-megapixel strip', { width: 1600, height: 50_000 }, 0.5],
])('scales %s', (_, size, expectedScale) => {
  expect(computePhotoScale(size)).toBeCloseTo(expectedScale);
});
