import Papa from 'papaparse';

const SAMPLE_LENGTH = 8192;
const CANDIDATE_DELIMITERS = ['\t', ',', ';', '|'];
const CSV_SYNTAX_PATTERN = /[\t,;|"]/;

function guessDelimiter(lines, delimitersToGuess) {
  const { errors, meta } = Papa.parse(lines.join('\n'), {
    delimitersToGuess,
    newline: '\n',
    preview: 1,
  });
  return errors.some((error) => error.type === 'Delimiter') ? null : meta.delimiter;
}

/**
 * @param {string} text With LF line endings.
 * @returns {string} The delimiter that papaparse detects. If it detects none, a tab: the default of
 *   Anki and Quizlet.
 */
export function detectDelimiter(text) {
  // papaparse needs two cells per row on average, which a single title line would prevent.
  const sampleLines = text
    .slice(0, SAMPLE_LENGTH)
    .split('\n')
    .filter((line) => CSV_SYNTAX_PATTERN.test(line));
  // A tab is offered alone first: between equally regular candidates papaparse takes the more
  // frequent, which is the comma in `aller⇥go, went, gone`.
  return (
    guessDelimiter(sampleLines, ['\t']) ?? guessDelimiter(sampleLines, CANDIDATE_DELIMITERS) ?? '\t'
  );
}

/**
 * Regular punctuation, as in a list of verb forms, can be detected in place of the real delimiter,
 * which then remains in the fronts.
 *
 * @param {import('../parseDeck').DeckCard[]} cards
 * @param {string} delimiter The one that gave `cards`.
 * @returns {boolean} Whether most fronts contain another candidate.
 */
export function hasCompetingDelimiter(cards, delimiter) {
  return CANDIDATE_DELIMITERS.some(
    (candidate) =>
      candidate !== delimiter &&
      cards.filter(({ front }) => front.includes(candidate)).length > cards.length / 2,
  );
}
