import { expect, test } from 'vitest';
import { detectLanguage } from '../../src/extraction/ocr/detectLanguage.js';
import { FRENCH_TEXT } from './fixtures/sampleTexts.js';

test('detects French that the English model misread', () => {
  const text = FRENCH_TEXT.replace('ô', 'd').replace('ç', 'cg').replace(/[èê]/g, 'é');

  expect(detectLanguage(text)).toEqual({ language: 'fr', isCertain: true });
});

test('is not certain about a heading', () => {
  expect(detectLanguage('Die Zelle und ihr Kern').isCertain).toBe(false);
});

test('returns null for a text without words', () => {
  expect(detectLanguage('12 | 3.5 | 88')).toBeNull();
});
