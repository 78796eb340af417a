/** The first match applies, so that a Japanese text with Latin letters counts as Japanese. */
const FORM_PATTERNS = Object.entries({
  formula: /\\[([]/,
  cjk: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u,
  caseless: /\p{Lo}\p{M}*\p{Lo}/u,
  cyrillic: /\p{Script=Cyrillic}/u,
  greek: /\p{Script=Greek}{2}/u,
  number: /^\P{L}*\p{N}/u,
  latin: /\p{L}/u,
});

/**
 * @param {string} text
 * @returns {string} What it looks like at a glance: a formula, a number, a symbol or a script.
 */
export function getTextForm(text) {
  return FORM_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'symbol';
}
