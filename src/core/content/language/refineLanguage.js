import ISO_CODES from './isoCodesByLanguageTag.json';

/** Below this score, eld has not recognized the text as any of its 60 languages. */
const MIN_RECOGNIZED_SCORE = 0.53;
const CHARACTERS_PER_FOREIGN_MARK = 400;

const CYRILLIC_TAGS = ['kk', 'ky', 'mk', 'mn', 'tg', 'tt'];
const ARABIC_TAGS = ['ps', 'ug'];

/** By a result of eld, the languages that it lacks and takes for that one. */
const RELATED_TAGS = {
  ar: ARABIC_TAGS,
  az: ['tk'],
  be: CYRILLIC_TAGS,
  bg: CYRILLIC_TAGS,
  es: ['gl'],
  fa: ARABIC_TAGS,
  fil: ['ha', 'mg', 'sw'],
  he: ['yi'],
  hi: ['ne'],
  hr: ['sr'],
  ku: ARABIC_TAGS,
  mr: ['ne'],
  ms: ['id'],
  nl: ['af'],
  pt: ['gl'],
  ru: CYRILLIC_TAGS,
  sr: CYRILLIC_TAGS,
  tr: ['tk'],
  uk: CYRILLIC_TAGS,
  ur: ARABIC_TAGS,
};

/** The languages that eld lacks and that resemble none of its own. */
const UNRELATED_TAGS = 'ha ht ig km mg my rw si so sw uz xh zu'.split(' ');

/** Letters and words that a language's close relatives have, and it does not. */
const FOREIGN_MARK_PATTERNS = {
  af: /ij|sch|\bz[aeiou]/g,
  gl: /[ãõçêô]|[aeiou]j[aeiou]|(?<=\s)(?:y|el|la|los|las|del|una|em|um|uma|com)(?=\s)/g,
  mk: /[ђйћщъыюя]/g,
  ne: /(?<=\s)(?:है|हैं|और|में|से|का|की)(?=[\s।])/g,
  sr: /[cdmptv]je|[lmrv]ije[a-zčćšž]/g,
};

/** Letters and words that a text needs in order to count as the rarer of two related languages. */
const OWN_MARK_PATTERNS = {
  gl: /\s(?:e|ao|na|[ao]s|d[ao]s?|non|unha)\s/i,
  kk: /[әғқңөұүһ]/i,
  ky: /[ңөү]/i,
  mk: /[јљњѓќѕ]|\s(?:во|со|од)\s/i,
  mn: /[өү]|аа|уу|ийн/i,
  ne: /हर[ुू]|\S(?:को|मा|छ|छन्)[\s।]/,
  ps: /[ټډړښږځڅېۍڼ]/,
  tg: /[ғӣқӯҳҷ]/i,
  tk: /[äňýž]/i,
  tt: /[әөүҗңһ]/i,
  ug: /[ۆۇۈۋ]/,
};

function isPossibleLanguage(text, tag) {
  const foreignMarks =
    (tag in FOREIGN_MARK_PATTERNS && text.match(FOREIGN_MARK_PATTERNS[tag])) || [];
  return (
    foreignMarks.length * CHARACTERS_PER_FOREIGN_MARK < text.length &&
    (OWN_MARK_PATTERNS[tag]?.test(text) ?? true)
  );
}

/**
 * Checks a result of eld against the languages that eld lacks. franc knows these, but errs on
 * lists, so it only chooses among the few that the result leaves possible.
 *
 * @param {string} text
 * @param {{ tag?: string, score: number }} eldResult Without a `tag` if eld lacks the script.
 * @returns {string | null} A BCP 47 tag.
 */
export function refineLanguage(text, { tag, score }) {
  const otherTags = [
    ...(RELATED_TAGS[tag] ?? []).filter((relatedTag) => isPossibleLanguage(text, relatedTag)),
    ...(score < MIN_RECOGNIZED_SCORE ? UNRELATED_TAGS : []),
  ];
  if (otherTags.length === 0) {
    return tag;
  }
  // Loaded on first use: building its trigram tables would delay the start of the app.
  const { franc } = require('franc');
  const candidateTags = [tag, ...otherTags].filter((candidateTag) => candidateTag in ISO_CODES);
  const isoCode = franc(text, {
    only: candidateTags.map((candidateTag) => ISO_CODES[candidateTag]),
  });
  return candidateTags.find((candidateTag) => ISO_CODES[candidateTag] === isoCode) ?? tag ?? null;
}
