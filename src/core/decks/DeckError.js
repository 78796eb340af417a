/** A deck that is refused whole. `code` is a key of `decks.errors`. */
export class DeckError extends Error {
  /**
   * @param {'tooLarge' | 'notText' | 'notUtf8'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'DeckError';
    this.code = code;
  }
}
