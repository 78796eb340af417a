import { formatScript } from '../formatScript.js';
import { convertEquation } from './convertEquation.js';
import { decodeSymbol, decodeSymbolText } from './symbolFonts.js';
import { findChild, findDescendants, isPropertyOn } from './xml.js';

const readNothing = () => '';
const readLineBreak = () => '\n';

function getScriptPosition(element) {
  const offset = parseFloat(findChild(element, 'a:rPr')?.attributes.baseline);
  const alignment = findChild(element, 'w:rPr', 'w:vertAlign')?.attributes['w:val'];
  if (offset > 0 || alignment === 'superscript') {
    return 'superscript';
  }
  return offset < 0 || alignment === 'subscript' ? 'subscript' : 'baseline';
}

/** Joins adjacent runs at one position first, because an exponent can span several runs. */
function readChildren(element) {
  const segments = [];
  for (const child of element.children) {
    const text = readText(child);
    const position = getScriptPosition(child);
    if (segments.at(-1)?.position === position) {
      segments.at(-1).text += text;
    } else if (text !== '') {
      segments.push({ position, text });
    }
  }
  return segments
    .map(({ position, text }) =>
      position === 'baseline'
        ? text
        : text.replace(/\S+/g, (word) => formatScript({ position, text: word })),
    )
    .join('');
}

function readWordRun(run) {
  if (isPropertyOn(findChild(run, 'w:rPr', 'w:vanish'))) {
    return '';
  }
  const textFont = findChild(run, 'w:rPr', 'w:rFonts')?.attributes['w:ascii'];
  return run.children
    .map((child) =>
      child.name === 'w:t' ? decodeSymbolText(child.text, { textFont }) : readText(child),
    )
    .join('');
}

function readDrawingRun(run) {
  return decodeSymbolText(findChild(run, 'a:t')?.text ?? '', {
    textFont: findChild(run, 'a:rPr', 'a:latin')?.attributes.typeface,
    symbolFont: findChild(run, 'a:rPr', 'a:sym')?.attributes.typeface,
  });
}

function readWordParagraph(paragraph) {
  const text = readChildren(paragraph).trim();
  const listId = findChild(paragraph, 'w:pPr', 'w:numPr', 'w:numId')?.attributes['w:val'];
  return text && listId && listId !== '0' ? `• ${text}\n\n` : `${text}\n\n`;
}

function readTableRow(row) {
  const cells = findDescendants(row, 'w:tc', 'a:tc').map((cell) => readLine(cell));
  return cells.some(Boolean) ? `${cells.join(' | ')}\n\n` : '';
}

const READERS = new Map(
  Object.entries({
    'w:p': readWordParagraph,
    'w:r': readWordRun,
    'w:tr': readTableRow,
    'w:br': readLineBreak,
    'w:cr': readLineBreak,
    'w:tab': () => ' ',
    'w:noBreakHyphen': () => '-',
    'w:sym': ({ attributes }) =>
      decodeSymbol(parseInt(attributes['w:char'], 16), attributes['w:font']),
    'w:txbxContent': (textBox) => `\n\n${readChildren(textBox)}`,
    'w:ruby': (ruby) =>
      `${readText(findChild(ruby, 'w:rubyBase'))}(${readText(findChild(ruby, 'w:rt'))})`,
    'w:pPr': readNothing,
    'w:rPr': readNothing,
    'w:del': readNothing,
    'w:moveFrom': readNothing,
    'a:p': (paragraph) => `${readChildren(paragraph)}\n\n`,
    'a:r': readDrawingRun,
    'a:tr': readTableRow,
    'a:br': readLineBreak,
    'm:oMath': convertEquation,
  }),
);

/**
 * @param {import('./xml.js').XmlElement | undefined} element Of a Word or PowerPoint part.
 * @returns {string} Its visible text. A blank line follows each paragraph and table row.
 */
export function readText(element) {
  return element ? (READERS.get(element.name) ?? readChildren)(element) : '';
}

/**
 * @param {import('./xml.js').XmlElement | undefined} element
 * @returns {string} Its visible text on one line.
 */
export function readLine(element) {
  return readText(element).replace(/\s+/g, ' ').trim();
}
