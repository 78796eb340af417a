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

test.each([
  [
    'en',
    'Cranial nerves\n- Olfactory: smell\n- Optic: vision\n- Oculomotor: eye movement\n- Trigeminal: facial sensation',
  ],
  [
    'en',
    'Data structures\n- Arrays: constant access\n- Linked lists\n- Hash tables: collisions\n- Priority queues',
  ],
  [
    'en',
    'Contract law\n• Offer, acceptance, consideration\n• Capacity\n• Duress, undue influence\n• Remedies: damages',
  ],
  [
    'fr',
    'Droit des contrats\n• Offre et acceptation\n• Capacité\n• Vices du consentement\n• Dommages et intérêts',
  ],
  [
    'es',
    'Economía\n- Oferta y demanda\n- Elasticidad\n- Costes de producción\n- Competencia perfecta\n- Monopolio',
  ],
  [
    'pt',
    'Economia\n- Oferta e procura\n- Elasticidade\n- Custos de produção\n- Concorrência perfeita',
  ],
  [
    'de',
    'Zellorganellen\n- Zellkern: Erbgut\n- Mitochondrien: Zellatmung\n- Ribosomen: Proteinsynthese',
  ],
  ['ru', 'Типы данных\n- int: целые числа\n- float: дробные числа\n- str: строки\n- list: списки'],
])('detects %s in a bullet list', (expectedTag, text) => {
  expect(detectLanguage(text)).toBe(expectedTag);
});

test.each([
  ['af', 'Die sel is die kleinste eenheid van lewe, en dit kan nie sonder water bestaan nie.'],
  [
    'gl',
    'A célula é a unidade máis pequena dos seres vivos e pode reproducirse sen a axuda doutra célula.',
  ],
  ['km', 'កោសិកាគឺជាឯកតាមូលដ្ឋាននៃភាវៈរស់ទាំងអស់'],
  ['kk', 'Жасуша барлық тірі ағзалардың құрылымдық және қызметтік ең кіші бірлігі болып табылады.'],
  [
    'sw',
    'Seli ni sehemu ndogo kabisa ya kiumbe hai, na kila kiumbe kina seli moja au zaidi katika mwili wake.',
  ],
])('detects %s, which eld lacks', (expectedTag, text) => {
  expect(detectLanguage(text)).toBe(expectedTag);
});
