/** The oral prompt and the explanation, with `TERM` in place of the term. */
const TEMPLATES_BY_LANGUAGE = {
  en: [
    'Explain in your own words what your course says about “TERM”.',
    'Your course uses “TERM” in this sentence.',
  ],
  fr: [
    'Expliquez avec vos mots ce que votre cours dit de « TERM ».',
    'Votre cours emploie « TERM » dans cette phrase.',
  ],
  es: [
    'Explica con tus palabras lo que dice tu curso sobre «TERM».',
    'Tu curso usa «TERM» en esta frase.',
  ],
  de: [
    'Erkläre in eigenen Worten, was dein Kurs über „TERM“ sagt.',
    'Dein Kurs verwendet in diesem Satz „TERM“.',
  ],
  ja: ['「TERM」について、自分の言葉で説明してください。', 'この文では「TERM」が使われています。'],
  ar: ['اشرح بأسلوبك ما يقوله المقرر عن «TERM».', 'يستخدم المقرر «TERM» في هذه الجملة.'],
  ru: [
    'Объясните своими словами, что в курсе означает «TERM».',
    'В этом предложении стоит слово «TERM».',
  ],
  zh: ['请用自己的话解释课程中的“TERM”。', '课程在这句话中使用了“TERM”。'],
};
// The server rejects items in the wrong language, so other languages get no English.
const WORDLESS_TEMPLATES = ['“TERM” = …?', '→ “TERM”'];

/**
 * @param {string} term
 * @param {string} languageTag
 * @returns {{ oralPrompt: string, explanation: string }}
 */
export function createFakeItemTexts(term, languageTag) {
  const templates = TEMPLATES_BY_LANGUAGE[languageTag.split('-')[0]] ?? WORDLESS_TEMPLATES;
  const [oralPrompt, explanation] = templates.map((text) => text.replace('TERM', () => term));
  return { oralPrompt, explanation };
}
