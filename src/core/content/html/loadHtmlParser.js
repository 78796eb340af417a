/**
 * Loads the parser on first use: decoding its entity table would delay the start of the app.
 *
 * @returns {import('htmlparser2')}
 */
export function loadHtmlParser() {
  return require('htmlparser2');
}
