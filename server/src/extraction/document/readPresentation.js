import { assertPageCount } from '../pageRange.js';
import { readDiagrams } from './readDiagrams.js';
import { describePicture } from './pictures.js';
import { readLine, readText } from './readText.js';
import { findChild, findDescendants } from './xml.js';

const TITLE_PLACEHOLDERS = ['title', 'ctrTitle'];
const MARGIN_PLACEHOLDERS = ['sldNum', 'ftr', 'hdr', 'dt'];
/** Their paragraphs inherit a bullet. A placeholder's default type is `obj`. */
const LIST_PLACEHOLDERS = ['body', 'obj'];
const MIN_PICTURE_AREA_RATIO = 0.1;
/** A picture on more slides than this is a logo or a background. */
const MAX_PICTURE_SLIDE_COUNT = 3;

function getPlaceholderType(shape) {
  const placeholder = findChild(shape, 'p:nvSpPr', 'p:nvPr', 'p:ph');
  return placeholder && (placeholder.attributes.type ?? 'obj');
}

function hasBullet(paragraph, shape) {
  const hasProperty = (name) => findChild(paragraph, 'a:pPr', name) !== undefined;
  return LIST_PLACEHOLDERS.includes(getPlaceholderType(shape))
    ? !hasProperty('a:buNone')
    : hasProperty('a:buChar') || hasProperty('a:buAutoNum');
}

/** Without their bullets, short list items would read as headings, which get no questions. */
function readBodyShape(shape) {
  const paragraphs = findDescendants(findChild(shape, 'p:txBody'), 'a:p')
    .map((element) => ({ element, text: readText(element) }))
    .filter(({ text }) => text.trim() !== '');
  if (paragraphs.length < 2) {
    return readText(shape);
  }
  return paragraphs
    .map(({ element, text }) => (hasBullet(element, shape) ? `• ${text.trimStart()}` : text))
    .join('');
}

function listShapes({ root }) {
  return findDescendants(root, 'p:sp', 'p:graphicFrame').filter(
    (shape) => !MARGIN_PLACEHOLDERS.includes(getPlaceholderType(shape)),
  );
}

async function readSlide(officePackage, partName) {
  const slide = await officePackage.readPart(partName);
  const shapes = listShapes(slide);
  // Shapes are in stacking order, in which the title can be anywhere.
  const titleShape = shapes.find((shape) => TITLE_PLACEHOLDERS.includes(getPlaceholderType(shape)));
  const notesName = slide.findTargetByType('notesSlide');
  const noteShapes = notesName ? listShapes(await officePackage.readPart(notesName)) : [];
  const bodyText = [
    ...shapes.filter((shape) => shape !== titleShape).map(readBodyShape),
    await readDiagrams(officePackage, slide, slide.root),
  ].join('');
  return {
    title: readLine(titleShape),
    text: readText(titleShape) + bodyText + noteShapes.map(readText).join(''),
    hasBodyText: bodyText.trim() !== '',
    pictures: findDescendants(slide.root, 'p:pic', 'p:bg').map((element) =>
      describePicture(slide, element),
    ),
  };
}

function countSlidesByPicture(slides) {
  const slideCounts = new Map();
  for (const slide of slides) {
    for (const partName of new Set(slide.pictures.map((picture) => picture.partName))) {
      slideCounts.set(partName, (slideCounts.get(partName) ?? 0) + 1);
    }
  }
  return slideCounts;
}

/**
 * @param {import('./openPackage.js').OfficePackage} officePackage
 * @param {import('./openPackage.js').Part} presentation
 * @returns {Promise<import('./readDocument.js').DocumentContent>} One page per slide.
 */
export async function readPresentation(officePackage, presentation) {
  const slideIds = findDescendants(presentation.root, 'p:sldId');
  assertPageCount(slideIds.length);
  const slides = [];
  for (const { attributes } of slideIds) {
    slides.push(await readSlide(officePackage, presentation.findTargetById(attributes['r:id'])));
  }

  const { cx = 0, cy = 0 } =
    findChild(presentation.root, 'p:presentation', 'p:sldSz')?.attributes ?? {};
  const slideCounts = countSlidesByPicture(slides);
  const selectPictures = ({ pictures, hasBodyText }) =>
    pictures.filter(
      ({ partName, area }) =>
        slideCounts.get(partName) <= MAX_PICTURE_SLIDE_COUNT &&
        (!hasBodyText || area >= cx * cy * MIN_PICTURE_AREA_RATIO),
    );
  return {
    isSlideDeck: true,
    pages: slides.map((slide) => ({ text: slide.text, pictures: selectPictures(slide) })),
    outline: slides
      .map(({ title }, index) => ({ title, pageNumber: index + 1, level: 1 }))
      .filter(({ title }, index) => title !== slides[index - 1]?.title),
  };
}
