export const TABLE_DELIMITERS = ['\t', ';', ',', '|'];
/** Typed between a word and its meaning. Only the first on a line separates. */
const WORD_LIST_DELIMITERS = ['=>', '->', '→', ' - ', '–', '—', ' = ', '：', '\u3000', '  '];

/**
 * How much one line that contains a delimiter counts for it. Of equal scores the first wins. A tab
 * is never punctuation, and an export with multi-line cards has one on few of its lines.
 */
const DELIMITER_WEIGHTS = new Map([
  ...[...TABLE_DELIMITERS, ...WORD_LIST_DELIMITERS].map((delimiter) => [delimiter, 1]),
  ['\t', 5],
  [': ', 0.8],
  ['=', 0.7],
  ['，', 0.6],
  [' ', 0.4],
]);
/** Of a comma or a semicolon that is followed by a space, as in a sentence. */
const PUNCTUATION_WEIGHT = 0.6;
/** Keeps one tab inside a cell from outweighing the delimiter of a short table. */
const STRAY_TAB_SCORE = 2.5;
const QUOTED_CELL_PATTERN = /(?<=^|[\n\t,;|])"[^"]*(?:""[^"]*)*"(?=$|[\n\t,;|])/g;

/**
 * @param {string} text
 * @param {string} delimiter
 * @returns {boolean} Whether `text` has `delimiter` with no space after it.
 */
export function hasUnspacedDelimiter(text, delimiter) {
  return text.replaceAll(`${delimiter} `, '').includes(delimiter);
}

function scoreLine(line, delimiter) {
  const hasTwoSides = line.split(delimiter).filter(Boolean).length >= 2;
  if (!hasTwoSides || (delimiter === ' ' && line.split(' ').length !== 2)) {
    return 0;
  }
  const isPunctuation = ',;'.includes(delimiter) && !hasUnspacedDelimiter(line, delimiter);
  return isPunctuation ? PUNCTUATION_WEIGHT : DELIMITER_WEIGHTS.get(delimiter);
}

/**
 * Papa Parse's detection prefers the most frequent character, which is the comma in
 * `der Hund, die Hunde;dog`, and knows no word lists.
 *
 * @param {string[]} records A sample.
 * @returns {string} The delimiter between the sides. Without any, a tab: the default of Anki and
 *   Quizlet.
 */
export function detectDelimiter(records) {
  const lines = records
    .join('\n')
    .replace(QUOTED_CELL_PATTERN, '_')
    .split('\n')
    .map((line) => line.trim());
  let best = { delimiter: '\t', score: 0 };
  for (const delimiter of DELIMITER_WEIGHTS.keys()) {
    const initialScore = delimiter === '\t' ? -STRAY_TAB_SCORE : 0;
    const score = lines.reduce((sum, line) => sum + scoreLine(line, delimiter), initialScore);
    best = score > best.score ? { delimiter, score } : best;
  }
  return best.delimiter;
}

/**
 * @param {string} sample
 * @returns {'\n' | ';'} A semicolon, which Quizlet offers, if it splits long lines into cards.
 */
export function detectCardSeparator(sample) {
  const records = sample.split(';').filter((record) => record.trim() !== '');
  const lineCount = sample.trim().split(/[\r\n]+/).length;
  const delimiter = sample.includes('\t') ? '\t' : ',';
  const cardCount = records.filter((record) => hasUnspacedDelimiter(record, delimiter)).length;
  return cardCount >= 2 * lineCount && cardCount >= 0.75 * records.length ? ';' : '\n';
}
