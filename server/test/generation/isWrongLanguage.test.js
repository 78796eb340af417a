import { expect, test } from 'vitest';
import { isWrongLanguage } from '../../src/generation/isWrongLanguage.js';
import { COURSE_TEXT, SENTENCES } from '../support/samples.js';

const ENGLISH = 'Which organelle releases energy, and why does the cell need it to survive?';
const FRENCH = 'Quel organite libère de l’énergie, et pourquoi la cellule en a-t-elle besoin ?';
const CHINESE = '哪一种细胞器从葡萄糖中释放能量，细胞为什么需要它？';
const GALICIAN =
  'Que orgánulo libera enerxía da glicosa, e por que a célula precisa del para vivir?';
const LATIN_SERBIAN = 'Koja organela oslobađa energiju iz glukoze i zašto je ona potrebna ćeliji?';

test.each([
  ['fr', ENGLISH],
  ['de-AT', FRENCH],
  ['en', CHINESE],
  ['sw', ENGLISH],
])('rejects for %s: %s', (language, prompt) => {
  expect(isWrongLanguage([prompt], { language, text: COURSE_TEXT })).toBe(true);
});

test.each([
  ['the requested language', 'fr-CA', FRENCH],
  ['either Chinese script', 'zh-Hant', CHINESE],
  ['a language that the detector lacks', 'gl', GALICIAN],
  ['a script that the detector lacks', 'sr', LATIN_SERBIAN],
  ['any language if none is known', 'und', ENGLISH],
  ['text too short to judge', 'fr', 'What is ATP?'],
  ['a quotation from the excerpt', 'fr', `Traduisez « ${SENTENCES[0]} »`],
  [
    'a formula',
    'de',
    'Was ist \\(\\frac{\\text{the distance travelled}}{\\text{the time that it takes}}\\)?',
  ],
])('accepts %s', (description, language, prompt) => {
  expect(isWrongLanguage([prompt], { language, text: COURSE_TEXT })).toBe(false);
});
