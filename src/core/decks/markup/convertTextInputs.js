const INPUT_PATTERN = /<input\b(?:"[^"]{0,500}"|'[^']{0,500}'|[^"'<>])*>/gi;
const ATTRIBUTE_PATTERN = /\s([\w-]+)=(?:"([^"]*)"|'([^']*)'|([^\s>]+))/g;
/** Fill-in-the-blank note types name an input after its answer, with a suffix that makes it unique. */
const ANSWER_NAME_PATTERN = /^(.+)_\d{8}$/s;

function parseAttributes(tag) {
  const matches = [...tag.matchAll(ATTRIBUTE_PATTERN)];
  return Object.fromEntries(matches.map(([, name, ...values]) => [name, values.join('')]));
}

/**
 * The sanitizer removes form controls, which would close the gaps of a fill-in-the-blank card.
 *
 * @param {string} html
 * @param {'front' | 'back'} side
 * @returns {string} With each text input whose answer is known as a cloze deletion.
 */
export function convertTextInputs(html, side) {
  return html.replace(INPUT_PATTERN, (tag) => {
    const { name = '', type = 'text' } = parseAttributes(tag);
    const answer = type === 'text' && ANSWER_NAME_PATTERN.exec(name)?.[1];
    if (!answer) {
      return tag;
    }
    return `<span class="cloze">${side === 'front' ? '[…]' : answer.replaceAll('<', '&lt;')}</span>`;
  });
}
