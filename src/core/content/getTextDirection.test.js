import { getTextDirection } from './getTextDirection';

test.each([
  ['-196 °C', 'ltr'],
  ['5 - 3 = 2', 'ltr'],
  ['C++', 'ltr'],
  ['What does كتاب mean?', 'ltr'],
  ['ما معنى How are you؟', 'rtl'],
  ['DNA هو الحمض النووي', 'rtl'],
  ['1. שלום', 'rtl'],
  ['٥ - ٣ = ٢', 'rtl'],
])('%s is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
