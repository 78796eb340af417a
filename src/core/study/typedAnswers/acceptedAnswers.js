const MAX_SYNONYM_WORD_COUNT = 4;

/** A remark such as "(season)" or "(v.t.)", but not "(a-b)", "[Ar]", "(aq)" or "iron (III) oxide". */
const REMARK_PATTERN =
  /(?<=^|[\s\p{Lo}])[(（[](?![IVX]+\)|aq\))(?=[^)）\]]*(?:\p{Ll}{2}|\p{Lu}{2}|\p{Lo}|\.))[\p{L}\p{M}\s.,;'’-]{2,}[)）\]](?![\p{Ll}\p{Lu}\p{N}])/gu;
/** A slash separates words, but not the units of km/h. */
const SEPARATOR_PATTERN = /[,;，；、،؛]|(?<=\p{L}{3} ?|\p{Lo} ?)[/／](?= ?\p{L}{3}| ?\p{Lo})/u;
const SYNONYM_PATTERN = /^(?![\p{Ll}\p{Lu}]$)[\p{L}\p{M}\s'’¡¿!?~～〜-]+$/u;

/** "Hello, how are you?" and "When heated, it expands", but not "Ah!, Oh!" or "To meet, to see". */
function isSentence(parts) {
  const [firstWord, secondWord] = parts.map((part) => /^(\S+) /.exec(part)?.[1] ?? '');
  const continuesInLowerCase = /^\p{Lu}/u.test(firstWord) && /^\p{Ll}/u.test(secondWord);
  const hasOneEnding = /[!?]$/.test(parts.at(-1)) && !/[!?]$/.test(parts[0]);
  return hasOneEnding || (continuesInLowerCase && firstWord.toLowerCase() !== secondWord);
}

/**
 * @param {string} text
 * @returns {string[]} The entries of a list of words or short phrases, and otherwise only `text`.
 *   A sentence is no such list, and neither is text with a number or a symbol.
 */
export function splitSynonyms(text) {
  const parts = text
    .replace(/^(\p{Ll}.*)\.$/u, '$1')
    .split(SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
  const isSynonym = (part) =>
    SYNONYM_PATTERN.test(part) && part.split(/\s+/).length <= MAX_SYNONYM_WORD_COUNT;
  return parts.length > 1 && !isSentence(parts) && parts.every(isSynonym) ? parts : [text];
}

/**
 * @param {string} text
 * @returns {string} `text` without its remarks in brackets, unless nothing else is left.
 */
export function removeRemarks(text) {
  return text.normalize('NFC').replace(REMARK_PATTERN, '').trim() || text;
}

/**
 * @param {string} expected
 * @returns {string[]} `expected`, the same without its remarks, and each of its synonyms.
 */
export function listAcceptedAnswers(expected) {
  const answer = removeRemarks(expected);
  return [...new Set([expected, answer, ...splitSynonyms(answer)])];
}
