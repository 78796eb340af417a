import { findChild, isPropertyOn } from './xml.js';

const LARGE_OPERATORS = {
  '∑': 'sum',
  '∏': 'prod',
  '∐': 'coprod',
  '∫': 'int',
  '∬': 'iint',
  '∭': 'iiint',
  '∮': 'oint',
  '⋃': 'bigcup',
  '⋂': 'bigcap',
  '⋁': 'bigvee',
  '⋀': 'bigwedge',
};
const ACCENT_COMMANDS = {
  '\u0300': 'grave',
  '\u0301': 'acute',
  '\u0302': 'hat',
  '\u0303': 'tilde',
  '\u0304': 'bar',
  '\u0305': 'overline',
  '\u0306': 'breve',
  '\u0307': 'dot',
  '\u0308': 'ddot',
  '\u030C': 'check',
  '\u20D6': 'overleftarrow',
  '\u20D7': 'vec',
  '\u20DB': 'dddot',
  '\u20E1': 'overleftrightarrow',
};
const BRACES = { '⏟': 'underbrace', '⏞': 'overbrace' };
const DELIMITERS = {
  '': '.',
  '{': '\\{',
  '}': '\\}',
  '‖': '\\|',
  '⟨': '\\langle ',
  '⟩': '\\rangle ',
  '\u2329': '\\langle ',
  '\u232A': '\\rangle ',
  '⌊': '\\lfloor ',
  '⌋': '\\rfloor ',
  '⌈': '\\lceil ',
  '⌉': '\\rceil ',
  ...Object.fromEntries([...'()[]|'].map((character) => [character, character])),
};
const NAMED_CHARACTERS = { '\\': '\\backslash ', '^': '\\hat{}', '~': '\\sim ' };
const SPECIAL_CHARACTERS = /[\\^~{}#$%&_]/g;
/** Bold and italic letters and digits. Script, Fraktur and double-struck letters differ in meaning. */
const STYLED_CHARACTERS = /[\u{1D400}-\u{1D49B}\u{1D6A8}-\u{1D7D7}ℎ]/gu;
const INVISIBLE_OPERATORS = /[\u2061-\u2064]/g;

const listChildren = (element, name) => element.children.filter((child) => child.name === name);
const findProperty = (element, name) => findChild(element, `${element.name}Pr`, `m:${name}`);
const getProperty = (element, name) => findProperty(element, name)?.attributes['m:val'];
const convertArgument = (element, name) => `{${convertChildren(findChild(element, `m:${name}`))}}`;

function escapeText(text) {
  return text.replace(
    SPECIAL_CHARACTERS,
    (character) => NAMED_CHARACTERS[character] ?? `\\${character}`,
  );
}

function convertRun(run) {
  const text = listChildren(run, 'm:t')
    .map((element) => element.text)
    .join('')
    .replace(STYLED_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(INVISIBLE_OPERATORS, '');
  const isUpright = isPropertyOn(findProperty(run, 'nor')) || getProperty(run, 'sty') === 'p';
  // Math mode drops spaces and sets letters in italics. The odd segments of the split are words.
  const wordPattern = isUpright
    ? /( ?\p{L}{2}[\p{L} ]*)/u
    : /( ?\p{L}{2,}(?: \p{L}+)+ ?| \p{L}{2,} )/u;
  return text
    .split(wordPattern)
    .map((segment, index) => (index % 2 === 1 ? `\\text{${segment}}` : escapeText(segment)))
    .join('');
}

function convertScripts(element) {
  return [`_${convertArgument(element, 'sub')}`, `^${convertArgument(element, 'sup')}`]
    .filter((script) => script.slice(1) !== '{}')
    .join('');
}

function convertFraction(element) {
  const operands = [convertArgument(element, 'num'), convertArgument(element, 'den')];
  return getProperty(element, 'type') === 'noBar'
    ? `{${operands.join('\\atop')}}`
    : `\\frac${operands.join('')}`;
}

function convertRadical(element) {
  const degree = convertArgument(element, 'deg');
  return `\\sqrt${degree === '{}' ? '' : `[${degree}]`}${convertArgument(element, 'e')}`;
}

function convertLargeOperator(element) {
  const character = getProperty(element, 'chr') ?? '∫';
  const command = LARGE_OPERATORS[character] ?? `mathop{${escapeText(character)}}`;
  return `\\${command}${convertScripts(element)}${convertArgument(element, 'e')}`;
}

function convertDelimiters(element) {
  const opening = getProperty(element, 'begChr') ?? '(';
  const closing = getProperty(element, 'endChr') ?? ')';
  const separator = escapeText(getProperty(element, 'sepChr') ?? '|');
  const content = listChildren(element, 'm:e').map(convertChildren).join(separator);
  return DELIMITERS[opening] && DELIMITERS[closing]
    ? `\\left${DELIMITERS[opening]}${content}\\right${DELIMITERS[closing]}`
    : escapeText(opening) + content + escapeText(closing);
}

function convertAccent(element) {
  const character = getProperty(element, 'chr') ?? '\u0302';
  return `\\${ACCENT_COMMANDS[character] ?? `overset{${escapeText(character)}}`}${convertArgument(element, 'e')}`;
}

function convertGroupCharacter(element) {
  const character = getProperty(element, 'chr') ?? '⏟';
  const stackCommand = getProperty(element, 'pos') === 'top' ? 'overset' : 'underset';
  const command = BRACES[character] ?? `${stackCommand}{${escapeText(character)}}`;
  return `\\${command}${convertArgument(element, 'e')}`;
}

function formatMatrix(rows) {
  // Braces keep a row that starts with `[` from being read as an argument of the line break.
  const lines = rows.map((cells) => cells.map((cell) => `{${convertChildren(cell)}}`).join('&'));
  return `\\begin{matrix}${lines.join('\\\\')}\\end{matrix}`;
}

const convertScripted = (element) => convertArgument(element, 'e') + convertScripts(element);
const convertLimit = (element) => convertArgument(element, 'lim') + convertArgument(element, 'e');

const CONVERTERS = new Map(
  Object.entries({
    'm:r': convertRun,
    'm:f': convertFraction,
    'm:rad': convertRadical,
    'm:nary': convertLargeOperator,
    'm:d': convertDelimiters,
    'm:acc': convertAccent,
    'm:groupChr': convertGroupCharacter,
    'm:sSub': convertScripted,
    'm:sSup': convertScripted,
    'm:sSubSup': convertScripted,
    'm:sPre': (element) => `{}${convertScripts(element)}${convertArgument(element, 'e')}`,
    'm:func': (element) =>
      `\\mathop${convertArgument(element, 'fName')}${convertArgument(element, 'e')}`,
    'm:bar': (element) =>
      `\\${getProperty(element, 'pos') === 'top' ? 'overline' : 'underline'}${convertArgument(element, 'e')}`,
    'm:limLow': (element) => `\\underset${convertLimit(element)}`,
    'm:limUpp': (element) => `\\overset${convertLimit(element)}`,
    'm:m': (element) =>
      formatMatrix(listChildren(element, 'm:mr').map((row) => listChildren(row, 'm:e'))),
    // In an equation array, an ampersand is an alignment mark and is not drawn.
    'm:eqArr': (element) =>
      formatMatrix(listChildren(element, 'm:e').map((cell) => [cell])).replaceAll('\\&', ''),
    'w:del': () => '',
  }),
);

function convertChildren(element) {
  const children = element?.children ?? [];
  return children.map((child) => (CONVERTERS.get(child.name) ?? convertChildren)(child)).join('');
}

/**
 * Converts Office Math by its structure: its text alone would turn 2³¹ into 231.
 *
 * @param {import('./xml.js').XmlElement} equation An `m:oMath` element.
 * @returns {string} TeX between `\(` and `\)`, or an empty string.
 */
export function convertEquation(equation) {
  // A space at either end separates the equation from a word, so it stays outside the delimiters.
  return convertChildren(equation).replace(/\S(.*\S)?/s, (tex) => `\\(${tex}\\)`);
}
