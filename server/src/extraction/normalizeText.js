const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
// Any white space within a line other than one plain space.
const SPACE_RUNS = /(?! [!-~])[\t\p{Zs}]+/gu;
// Controls, glyphs without a Unicode value, and U+FFFE, which PDFium puts in a hyphenated word.
const NON_TEXT_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Co}\p{Cs}\p{Noncharacter_Code_Point}\uFFFD]/gu;
// The zero-width joiner and non-joiner are absent: they are spelling in Persian and Indic scripts.
const INVISIBLE_CHARACTERS = /[\p{Bidi_Control}\u00AD\u200B\uFEFF]/gu;
// Kangxi radicals, Latin ligatures and Arabic positional forms: glyph variants of plain letters.
const PRESENTATION_FORMS = /[\u2F00-\u2FD5\uFB00-\uFB06\uFB50-\uFDEF\uFE70-\uFEFC]/g;
const HYPHENATION_BREAKS = /-\n(?<=(\p{Ll}+)-\n)(?=(\p{Ll}+))/gu;

/**
 * Returns `text` in NFC with LF line ends, single spaces, whole words and no control characters.
 * Only presentation forms are decomposed, since NFKC on all of the text would turn 10⁶ into 106.
 *
 * @param {string} text
 * @param {string} [contextText] The page that `text` is part of, which is searched for compounds.
 * @returns {string}
 */
export function normalizeText(text, contextText) {
  const cleanText = text
    .replace(LINE_BREAKS, '\n')
    .replace(NON_TEXT_CHARACTERS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(PRESENTATION_FORMS, (character) => character.normalize('NFKD'))
    .replace(SPACE_RUNS, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize('NFC');
  return joinHyphenatedWords(cleanText, contextText ?? cleanText);
}

// A hyphen stays if `contextText` has the same compound within a line, as in "one-half".
function joinHyphenatedWords(text, contextText) {
  return text.replace(HYPHENATION_BREAKS, (_, wordStart, wordEnd) =>
    contextText.includes(`${wordStart}-${wordEnd}`) ? '-' : '',
  );
}
