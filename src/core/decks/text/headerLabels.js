/**
 * Usual column labels by language. A header's labels share a language, which tells it from a
 * vocabulary card such as `question,Frage`.
 */
const LABEL_LISTS = [
  {
    front:
      'front|term|question|word|expression|phrase|prompt|concept|vocabulary|vocab|kanji|hanzi|side 1|side a|q',
    back: 'back|definition|answer|meaning|translation|description|explanation|side 2|side b|a',
    reading: 'reading|pronunciation|kana|hiragana|furigana|romaji|pinyin|ipa|transliteration',
    language:
      'english|french|spanish|german|italian|portuguese|dutch|russian|polish|turkish|greek|latin|swedish|japanese|chinese|korean|arabic|hebrew|hindi',
  },
  {
    front: 'recto|terme|question|mot|expression',
    back: 'verso|définition|réponse|traduction|sens|signification',
    reading: 'lecture|prononciation',
    language: 'français|anglais|espagnol|allemand|italien|japonais|arabe',
  },
  {
    front: 'anverso|frente|término|pregunta|palabra|concepto|termo|pergunta|palavra',
    back: 'reverso|dorso|definición|respuesta|traducción|significado|verso|definição|resposta|tradução',
    reading: 'lectura|pronunciación',
    language: 'español|inglés|francés|alemán|italiano|português|inglês',
  },
  {
    front: 'vorderseite|begriff|frage|wort|vokabel',
    back: 'rückseite|definition|antwort|übersetzung|bedeutung|erklärung',
    reading: 'lesung|aussprache',
    language: 'deutsch|englisch|französisch|spanisch|italienisch|latein|japanisch',
  },
  {
    front: 'fronte|termine|domanda|parola|lato a',
    back: 'retro|definizione|risposta|traduzione|significato|lato b',
    language: 'italiano|inglese|francese|spagnolo|tedesco',
  },
  {
    front: '表|表面|単語|用語|問題|質問|正面|单词|问题',
    back: '裏|裏面|意味|定義|答え|解答|背面|释义|答案',
    reading: '読み|読み方|ふりがな|拼音',
    language: '日本語|英語|中文|英文',
  },
  { front: 'السؤال|سؤال|الكلمة|المصطلح', back: 'الجواب|جواب|الإجابة|المعنى|التعريف|الترجمة' },
  { front: 'вопрос|слово|термин', back: 'ответ|перевод|определение|значение' },
  { language: 'english|français|español|deutsch|italiano|português|русский|日本語|中文|العربية' },
];

const ROLE_MAPS = LABEL_LISTS.map(
  (labelsByRole) =>
    new Map(
      Object.entries(labelsByRole).flatMap(([role, labels]) =>
        labels.split('|').map((label) => [label, role]),
      ),
    ),
);

/**
 * @param {string[]} cells
 * @returns {('front' | 'back' | 'reading' | 'language' | undefined)[] | undefined} The role of each
 *   column; undefined unless two cells are different labels of one language.
 */
export function findColumnRoles(cells) {
  const labels = cells.map((cell) => cell.trim().normalize('NFC').toLowerCase());
  const roleMap = ROLE_MAPS.find(
    (roles) => new Set(labels.filter((label) => roles.has(label))).size >= 2,
  );
  const roles = roleMap && labels.map((label) => roleMap.get(label));
  // Synonyms, as in the card `term,word`, have one role.
  const distinctRoles = new Set(roles?.filter(Boolean));
  return distinctRoles.size > 1 || distinctRoles.has('language') ? roles : undefined;
}
