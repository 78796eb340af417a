/**
 * One character of an answer, in the form in which it is compared.
 *
 * @typedef {object} FoldedCharacter
 * @property {string} base One code point, with the marks that are not accents.
 * @property {string} accents The combining marks that may be left out.
 * @property {number} sourceIndex The index of its cluster in `splitClusters(text)`.
 * @property {number} wordIndex Equal for the letters of one word.
 * @property {boolean} followsComma
 */

/** A character with its combining marks. The half-width voicing marks of kana are letters. */
const CLUSTER_PATTERN = /[^][\p{M}\uFF9E\uFF9F]*/gu;
const INVISIBLE_PATTERN = /\p{Cf}|\p{Variation_Selector}|\u0640/gu;
const SUPERSCRIPT_PATTERN = /^[²³¹\u2070-\u207F]/;
const FRACTION_PATTERN = /[¼-¾⅐-⅞]/;
const DIGIT_PATTERN = /\p{Nd}/u;

/** In other scripts, such as Devanagari, Thai and kana, a mark makes a different letter. */
const ACCENTED_LETTER_PATTERN =
  /^(?!и\u0306)([\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Arabic}\p{Script=Hebrew}])(\p{M}+)$/u;

/** A hat, bar, dot or arrow on a variable, as in x̄. */
const MATH_ACCENT_PATTERN = /\u0302|\u0304|\u0305|\u20D7|[ẋẍẏȳŷẑ]/;

const DOTLESS_I_LANGUAGE_PATTERN = /^(tr|az)\b/;

/** Variants that Unicode normalization keeps apart. U+0335 makes a stroke count as an accent. */
const REPLACEMENTS = [
  [/\s/g, ' '],
  [/[\u05BE\u2010-\u2015\u2212]/g, '-'],
  [/[‘’‚ʻʼ`′׳]/g, "'"],
  [/[“”„«»「」『』《》״]/g, '"'],
  [/[。۔।॥։።။។٫]/g, '.'],
  [/[、،٬・]/g, ','],
  [/؛/g, ';'],
  [/[؟¿¡]/g, '?'],
  [/⁄/g, '/'],
  [/×/g, '*'],
  [/〜/g, '~'],
  [/ß/g, 'ss'],
  [/œ/g, 'oe'],
  [/æ/g, 'ae'],
  [/ς/g, 'σ'],
  [/ş/g, 'ș'],
  [/ţ/g, 'ț'],
  [/ک/g, 'ك'],
  [/ی/g, 'ي'],
  [/ø/g, 'o\u0335'],
  [/ł/g, 'l\u0335'],
  [/đ/g, 'd\u0335'],
  [/ı/g, 'i\u0335'],
];

/**
 * What carries no meaning, as patterns over the character classes of a text: `a` is a letter, `0`
 * a digit, and `#` any other character outside ASCII. What remains is compared exactly: the point
 * of 3.14 and .5, the colon of 1:2, the space of 1 1/2, the minus of a-b, the prime of f'(x),
 * the factorial of n!. The caret before an ion's charge, as in Ca^2+, is optional.
 */
const IGNORED_PATTERNS = [
  / (?!0)|(?<!0[.,; ]{0,4}) /g,
  /[.,;](?!0)|(?<=a)[.,;]/g,
  /(?<=aa ?):(?= )|:$/g,
  /(?<=(a'?a|[?"]) ?)!+(?!=)/g,
  /\?|(?<!0|\ba)"|(?<=(^| )"[^"]+)"/g,
  /(?<=a)'(?=a)|(?<=aa)'|(?<![a0')])'(?=a)/g,
  /((?<=aaa)-(?=a)|(?<=a)-(?=aaa))(?<![=+^].*)(?!.*[=+^])/g,
  /\^(?=0?[+-]($|[ ,]))/g,
];

function getDigitValue(digit) {
  // Unicode encodes the digits of each script consecutively, from zero.
  let zeroCodePoint = digit.codePointAt(0);
  while (DIGIT_PATTERN.test(String.fromCodePoint(zeroCodePoint - 1))) {
    zeroCodePoint -= 1;
  }
  return (digit.codePointAt(0) - zeroCodePoint) % 10;
}

function foldCluster(cluster, language) {
  // NFKC alone would turn 1½ into 11/2.
  const composed = cluster
    .replace(FRACTION_PATTERN, ' $&')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFKC')
    .replace('İ', 'i');
  const cased = DOTLESS_I_LANGUAGE_PATTERN.test(language) ? composed.replace('I', 'ı') : composed;
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    cased.toLowerCase().replace(/\p{Nd}/gu, getDigitValue),
  );
}

function separateAccents(cluster) {
  const match = ACCENTED_LETTER_PATTERN.exec(cluster.normalize('NFD'));
  return match && !MATH_ACCENT_PATTERN.test(cluster)
    ? { base: match[1], accents: match[2] }
    : { base: cluster, accents: '' };
}

function getCharacterClass({ base }, index, characters) {
  if (/^\p{L}/u.test(base)) {
    return 'a';
  }
  // One ideograph is a word, so the mark after it is no factorial or double prime.
  if (['!', '"'].includes(base) && /^\p{Lo}/u.test(characters[index - 1]?.base ?? '')) {
    return '?';
  }
  return /^[ -~]$/.test(base) ? base.replace(/\d/, '0') : '#';
}

/**
 * @param {string} text
 * @returns {string[]} Each character with its combining marks, after composition.
 */
export function splitClusters(text) {
  return text.normalize('NFC').match(CLUSTER_PATTERN) ?? [];
}

/**
 * Removes case, width, spacing, Unicode form and sentence punctuation from `text`.
 *
 * @param {string} text
 * @param {string | null} [language] BCP 47 tag.
 * @returns {FoldedCharacter[]}
 */
export function foldAnswer(text, language) {
  const partsByCluster = new Map();
  const characters = splitClusters(text).flatMap((cluster, sourceIndex, clusters) => {
    // NFKC alone would turn 10² into 102.
    const startsExponent =
      SUPERSCRIPT_PATTERN.test(cluster) &&
      !SUPERSCRIPT_PATTERN.test(clusters[sourceIndex - 1] ?? '');
    if (!partsByCluster.has(cluster)) {
      partsByCluster.set(
        cluster,
        splitClusters(foldCluster(cluster, language)).map(separateAccents),
      );
    }
    const parts = partsByCluster.get(cluster);
    return (startsExponent ? [{ base: '^', accents: '' }, ...parts] : parts).map(
      ({ base, accents }) => ({ base, accents, sourceIndex }),
    );
  });

  const classes = characters.map(getCharacterClass).join('');
  const isIgnored = Array(characters.length).fill(false);
  for (const pattern of IGNORED_PATTERNS) {
    for (const match of classes.matchAll(pattern)) {
      isIgnored.fill(true, match.index, match.index + match[0].length);
    }
  }

  let wordIndex = 0;
  return characters
    .map((character, index) => {
      wordIndex += Number(classes[index] !== 'a' || classes[index - 1] !== 'a');
      return { ...character, wordIndex, followsComma: classes[index - 1] === ',' };
    })
    .filter((_, index) => !isIgnored[index]);
}
