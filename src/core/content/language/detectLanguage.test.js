import { detectLanguage } from './detectLanguage';
import { createLectureNotes } from '../../../../dev/seeds/createLectureNotes';

const GERMAN_SENTENCE =
  'Die Zelle ist die kleinste lebende Einheit aller Organismen und teilt sich. ';

test.each([
  ['de', GERMAN_SENTENCE],
  [
    'es',
    'La célula es la unidad más pequeña de los seres vivos y puede reproducirse por sí misma.',
  ],
  ['ja', '細胞はすべての生物の基本単位であり、分裂によって増えます。'],
  ['ar', 'الخلية هي الوحدة الأساسية في جميع الكائنات الحية.'],
  ['ka', 'უჯრედი ცოცხალი ორგანიზმის ელემენტარული ერთეულია.'],
])('detects %s', (expectedTag, text) => {
  expect(detectLanguage(text)).toBe(expectedTag);
});

test('ignores an abstract in another language', () => {
  expect(detectLanguage(createLectureNotes(3000) + GERMAN_SENTENCE.repeat(200))).toBe('de');
});

test('detects Chinese prose between formulas', () => {
  expect(detectLanguage('随机变量的方差定义为 Var(X) = Cov(X, X)，标准差是 sqrt(Var(X))。')).toBe(
    'zh',
  );
});

test.each(['', '12 + 30 = 42'])('returns null for %j', (text) => {
  expect(detectLanguage(text)).toBeNull();
});
