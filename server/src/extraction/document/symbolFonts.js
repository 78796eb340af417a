/** Office stores a character of a symbol font at this offset from its code in the font. */
const PRIVATE_USE_OFFSET = 0xf000;

function createEncoding(ranges) {
  return new Map(
    ranges.flatMap(([firstCode, characters]) =>
      [...characters].map((character, index) => [firstCode + index, character]),
    ),
  );
}

const ENCODINGS = new Map([
  [
    'Symbol',
    createEncoding([
      [0x20, ' !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_'],
      [0x61, 'αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼'],
      [0xa2, '′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…'],
      [0xc0, 'ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊⟨®©™∑'],
      [0xf1, '⟩∫'],
    ]),
  ],
  // AutoCorrect turns --> and ==> into these arrows.
  [
    'Wingdings',
    createEncoding([
      [0xdf, '←→↑↓'],
      [0xe7, '←→↑↓'],
      [0xef, '⇦⇨⇧⇩⇔'],
      [0xfb, '✗✓'],
    ]),
  ],
]);

/**
 * @param {number} code With or without the private use offset.
 * @param {string | undefined} fontName
 * @returns {string} The Unicode character that the font draws; empty if it is unknown.
 */
export function decodeSymbol(code, fontName) {
  return ENCODINGS.get(fontName)?.get(code % PRIVATE_USE_OFFSET) ?? '';
}

/**
 * @param {string} text
 * @param {{ textFont?: string, symbolFont?: string }} fonts Of ASCII and of private use characters.
 * @returns {string}
 */
export function decodeSymbolText(text, { textFont, symbolFont = textFont }) {
  const pattern = textFont === 'Symbol' ? /[ -~\uF020-\uF0FF]/g : /[\uF020-\uF0FF]/g;
  return text.replace(pattern, (character) => {
    const code = character.charCodeAt(0);
    return decodeSymbol(code, code > PRIVATE_USE_OFFSET ? symbolFont : textFont);
  });
}
