import { detectDeckLanguage } from './detectDeckLanguage';

test('detects the language of a deck', () => {
  const card = {
    front: 'Que produit la mitochondrie ?',
    back: 'L’énergie dont la cellule a besoin.',
  };

  expect(detectDeckLanguage([{ cards: [card, card] }])).toBe('fr');
});

test('returns null for a few words in the Latin script', () => {
  expect(
    detectDeckLanguage([{ cards: [{ front: 'chat et chien', back: 'cat and dog' }] }]),
  ).toBeNull();
});

test('detects a few words in another script', () => {
  expect(
    detectDeckLanguage([{ cards: [{ front: 'ありがとうございました', back: 'thank you' }] }]),
  ).toBe('ja');
});
