import { describePicture } from './pictures.js';
import { readDiagrams } from './readDiagrams.js';
import { readLine, readText } from './readText.js';
import { findChild, findDescendants } from './xml.js';

/** A DOCX stores no pages, so one ends at a heading, after a picture, or at this length. */
const PAGE_LENGTH = 4000;
const MAX_HEADING_LEVEL = 3;
const MAX_STYLE_DEPTH = 10;
const EMU_PER_CENTIMETER = 360_000;
const MIN_PICTURE_AREA = 30 * EMU_PER_CENTIMETER ** 2;
const NOTE_TYPES = ['footnote', 'endnote', 'comment'];
const NOTE_REFERENCE_NAMES = NOTE_TYPES.map((type) => `w:${type}Reference`);

const getValue = (element, ...path) => findChild(element, ...path)?.attributes['w:val'];

async function listRelatedElements(officePackage, document, type) {
  const partName = document.findTargetByType(`${type}s`);
  return partName
    ? findDescendants((await officePackage.readPart(partName)).root, `w:${type}`)
    : [];
}

async function loadNotes(officePackage, document) {
  const notes = new Map();
  for (const type of NOTE_TYPES) {
    for (const note of await listRelatedElements(officePackage, document, type)) {
      notes.set(`w:${type}Reference ${note.attributes['w:id']}`, readText(note));
    }
  }
  return notes;
}

/** Removes each note that it returns, so that one with several references is read once. */
function consumeNotes(block, notes) {
  let text = '';
  for (const { name, attributes } of findDescendants(block, ...NOTE_REFERENCE_NAMES)) {
    const key = `${name} ${attributes['w:id']}`;
    text += notes.get(key) ?? '';
    notes.delete(key);
  }
  return text;
}

/** Returns the paragraph, its style, and the styles on which that is based. */
function listStyleChain(paragraph, stylesById) {
  const chain = [paragraph];
  let style = stylesById.get(getValue(paragraph, 'w:pPr', 'w:pStyle'));
  while (style && chain.length <= MAX_STYLE_DEPTH) {
    chain.push(style);
    style = stylesById.get(getValue(style, 'w:basedOn'));
  }
  return chain;
}

/** Style ids are localized, whereas the names of built-in styles are always English. */
function findHeadingLevel(styleChain) {
  const levels = styleChain.map((element) => {
    const [, namedLevel] = /^heading (\d)$/i.exec(getValue(element, 'w:name')) ?? [];
    return Number(namedLevel) || Number(getValue(element, 'w:pPr', 'w:outlineLvl')) + 1;
  });
  return levels.find(Boolean) ?? Infinity;
}

const isContentsEntry = (styleChain) =>
  /^toc (\d|heading)$/i.test(getValue(styleChain[1], 'w:name'));

function paginateBlocks(blocks) {
  const pages = [{ text: '', pictures: [] }];
  const outline = [];
  let hasBody = false;
  for (const { text, pictures, heading } of blocks) {
    const page = pages.at(-1);
    if (hasBody && (heading || page.pictures.length > 0 || page.text.length >= PAGE_LENGTH)) {
      pages.push({ text, pictures });
    } else {
      page.text += text;
      page.pictures.push(...pictures);
    }
    hasBody = !heading;
    if (heading) {
      outline.push({ ...heading, pageNumber: pages.length });
    }
  }
  return { pages, outline };
}

/**
 * @param {import('./openPackage.js').OfficePackage} officePackage
 * @param {import('./openPackage.js').Part} document
 * @returns {Promise<import('./readDocument.js').DocumentContent>}
 */
export async function readWordDocument(officePackage, document) {
  const styles = await listRelatedElements(officePackage, document, 'style');
  const stylesById = new Map(styles.map((style) => [style.attributes['w:styleId'], style]));
  const notes = await loadNotes(officePackage, document);

  const blocks = [];
  for (const element of findDescendants(document.root, 'w:p', 'w:tr')) {
    const styleChain = listStyleChain(element, stylesById);
    const level = findHeadingLevel(styleChain);
    const title = level <= MAX_HEADING_LEVEL && readLine(element).replace(/^• /, '');
    const text =
      (title ? `${title}\n\n` : readText(element)) +
      (await readDiagrams(officePackage, document, element)) +
      consumeNotes(element, notes);
    const pictures = findDescendants(element, 'pic')
      .map((picture) => describePicture(document, picture))
      .filter((picture) => picture.area >= MIN_PICTURE_AREA);
    if (!isContentsEntry(styleChain) && (text.trim() !== '' || pictures.length > 0)) {
      blocks.push({ text, pictures, heading: title ? { title, level } : null });
    }
  }
  return { isSlideDeck: false, ...paginateBlocks(blocks) };
}
