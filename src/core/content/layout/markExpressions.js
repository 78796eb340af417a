export const LEFT_TO_RIGHT_MARK = '\u200E';

/** Digits, Latin and Greek letters, scripts and the degree sign. */
const CHARACTER_SOURCE = '[\\w°²³¹µ\u0370-\u03FF\u2070-\u209C]';
const OPERATOR_SOURCE = '(?:[ +\\-−±×÷*/^=<>≤≥≈≠→]|[.,](?=\\d))';
const OPERAND_SOURCE = `(?:${CHARACTER_SOURCE}|\\((?:${CHARACTER_SOURCE}|${OPERATOR_SOURCE})+\\))`;
const RUN_PATTERN = new RegExp(
  `(?:(?<=^|[\\s(])[-−+](?=\\d))?${OPERAND_SOURCE}(?:%?${OPERATOR_SOURCE}*${OPERAND_SOURCE})*[%+]*`,
  'g',
);
/** A range such as `1914 - 1918` matches none, and runs with its sentence. */
const EXPRESSION_PATTERN = /^[-−]|[+±×÷=<>≤≥≈≠→°]/;

/**
 * Inside a right-to-left sentence, the bidirectional algorithm shows `-196 °C` as `C° 196-`.
 *
 * @param {string} text Of a right-to-left paragraph.
 * @returns {string} With each signed number and equation between two left-to-right marks.
 */
export function markExpressions(text) {
  return text.replace(RUN_PATTERN, (run) =>
    EXPRESSION_PATTERN.test(run) ? LEFT_TO_RIGHT_MARK + run + LEFT_TO_RIGHT_MARK : run,
  );
}
