// Marks a code that has no text of its own, such as the middle piece of a tall bracket.
const NO_TEXT = '∎';

/** Precedes the relation that it strikes through. */
export const NEGATION_SLASH = '\u0338';
/** Precedes the letter that it is printed above. */
export const VECTOR_ACCENT = '\u20D7';

/** @typedef {string[]} Encoding The text of each character code. */

function createEncoding(rows) {
  return [...rows.join('')].map((character) => (character === NO_TEXT ? '' : character));
}

/** TeX's math italic (OML). Each row of an encoding has 16 codes. */
export const MATH_ITALIC_ENCODING = createEncoding([
  'ΓΔΘΛΞΠΣΥΦΨΩαβγδϵ',
  'ζηθικλμνξπρστυϕχ',
  'ψωεϑϖϱςφ↼↽⇀⇁↪↩▹◃',
  '0123456789.,</>⋆',
  '∂ABCDEFGHIJKLMNO',
  'PQRSTUVWXYZ♭♮♯⌣⌢',
  'ℓabcdefghijklmno',
  `pqrstuvwxyzıȷ℘${VECTOR_ACCENT}⁀`,
]);

/** TeX's math symbols (OMS). */
export const MATH_SYMBOL_ENCODING = createEncoding([
  '−·×∗÷⋄±∓⊕⊖⊗⊘⊙◯∘•',
  '≍≡⊆⊇≤≥⪯⪰∼≈⊂⊃≪≫≺≻',
  '←→↑↓↔↗↘≃⇐⇒⇑⇓⇔↖↙∝',
  `′∞∈∋△▽${NEGATION_SLASH}↦∀∃¬∅ℜℑ⊤⊥`,
  'ℵABCDEFGHIJKLMNO',
  'PQRSTUVWXYZ∪∩⊎∧∨',
  '⊢⊣⌊⌋⌈⌉{}⟨⟩|‖↕⇕\\≀',
  '√⨿∇∫⊔⊓⊑⊒§†‡¶♣♢♡♠',
]);

/** TeX's large operators and delimiters (OMX). The top piece of a tall delimiter has its text. */
export const MATH_EXTENSION_ENCODING = createEncoding([
  '()[]⌊⌋⌈⌉{}⟨⟩|‖/\\',
  '()()[]⌊⌋⌈⌉{}⟨⟩/\\',
  '()[]⌊⌋⌈⌉{}⟨⟩/\\/\\',
  '()[]∎∎∎∎{}∎∎∎∎∎∎',
  '∎∎∎∎⟨⟩⨆⨆∮∮⨀⨀⨁⨁⨂⨂',
  '∑∏∫⋃⋂⨄⋀⋁∑∏∫⋃⋂⨄⋀⋁',
  '∐∐ˆˆˆ˜˜˜[]⌊⌋⌈⌉{}',
  '√√√√√∎∎∎↑↓∎∎∎∎⇑⇓',
]);

/** The first AMS symbol font (MSAM). */
export const AMS_A_ENCODING = createEncoding([
  '⊡⊞⊠□■▪◊⧫↻↺⇌⇋⊟⊩⊪⊨',
  '↠↞⇇⇉⇈⇊↾⇂↿⇃↣↢⇆⇄↰↱',
  '⇝↭↫↬≗≿≳⪆⊸∴∵≑≜≾≲⪅',
  '⪕⪖⋞⋟≼≦⩽≶‵∎≓≒≽≧⩾≷',
  '⊏⊐⊳⊲⊵⊴★≬▼▶◀⇢⇠△▲▽',
  '≖⋚⋛⪋⪌¥⇛⇚✓⊻⊼⩞∠∡∢∝',
  '⌣⌢⋐⋑⋓⋒⋏⋎⋋⋌⫅⫆≏≎⋘⋙',
  '⌜⌝®Ⓢ⋔∔∽⋍⌞⌟✠∁⊺⊚⊛⊝',
]);

/** The second AMS symbol font (MSBM). */
export const AMS_B_ENCODING = createEncoding([
  '≨≩≰≱≮≯⊀⊁≨≩≰≱⪇⪈⋠⋡',
  '⋨⋩⋦⋧≰≱⪵⪶⪹⪺⪉⪊≁≇╱╲',
  '⊊⊋⊈⊉⫋⫌⫋⫌⊊⊋⊈⊉∦∤∤∦',
  '⊬⊮⊭⊯⋭⋬⋪⋫↚↛⇍⇏⇎↮⋇∅',
  '∄𝔸𝔹ℂ𝔻𝔼𝔽𝔾ℍ𝕀𝕁𝕂𝕃𝕄ℕ𝕆',
  'ℙℚℝ𝕊𝕋𝕌𝕍𝕎𝕏𝕐ℤˆˆ˜˜∎',
  'Ⅎ⅁∎∎∎∎℧ð≂ℶℷℸ⋖⋗⋉⋊',
  '∣∥∖∼≈≊⪸⪷↶↷ϝϰ𝕜ℏℏ϶',
]);

/** Adobe's Symbol font, which word processors use for Greek letters and operators. */
export const ADOBE_SYMBOL_ENCODING = createEncoding([
  NO_TEXT.repeat(32),
  ' !∀#∃%&∋()∗+,−./',
  '0123456789:;<=>?',
  '≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟ',
  'ΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_',
  '∎αβχδεφγηιϕκλμνο',
  'πθρστυϖωξψζ{|}∼∎',
  NO_TEXT.repeat(32),
  '€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓',
  '°±″≥×∝∂•÷≠≡≈…∎∎↵',
  'ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉',
  '∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓',
  '◊⟨®©™∑(∎∎[∎∎{∎∎∎',
  '∎⟩∫∫∎∎)∎∎]∎∎}∎∎∎',
]);
