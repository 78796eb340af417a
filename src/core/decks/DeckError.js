/** A deck that is refused whole. `code` is a key of `decks.errors`. */
export class DeckError extends Error {
  /**
   * @param {'tooManyCards' | 'textTooLarge' | 'packageTooLarge' | 'notText' | 'notUtf8' | 'damaged'
   *   | 'newerFormat'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'DeckError';
    this.code = code;
  }
}

/**
 * @template Result
 * @param {string} partName
 * @param {() => Result} decodePart Parses bytes of a package, and does no I/O.
 * @returns {Result}
 * @throws {DeckError} With the code `damaged` if `decodePart` throws.
 */
export function decodePackagePart(partName, decodePart) {
  try {
    return decodePart();
  } catch (error) {
    throw new DeckError('damaged', `${partName} cannot be decoded: ${error.message}`);
  }
}

/**
 * @param {DeckError['code']} code
 * @param {string} valueName
 * @param {number} value
 * @param {number} maxValue
 * @returns {void}
 */
export function assertDeckLimit(code, valueName, value, maxValue) {
  if (value > maxValue) {
    throw new DeckError(code, `${valueName} must be at most ${maxValue}, received ${value}`);
  }
}
