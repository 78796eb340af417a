import { normalizeText } from '../../normalizeText.js';
import { transformRectangle } from '../geometry.js';
import { readOutputString, readScratchFloats } from '../wasmMemory.js';

const FPDF_ANNOT_FREETEXT = 3;
const FPDF_ANNOT_INK = 15;
const FPDF_ANNOT_WIDGET = 20;
// A note, a text box, five shapes, four text markups, a caret and ink: `Contents` is typed text.
const COMMENT_SUBTYPES = new Set([1, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 15]);
const FPDF_ANNOT_FLAG_HIDDEN = 0x02;
const FPDF_ANNOT_FLAG_NOVIEW = 0x20;
// Check box and radio button; combo box, list box and text field.
const CHECKABLE_FIELD_TYPES = [2, 3];
const VALUE_FIELD_TYPES = [4, 5, 6];
const FPDF_FORMFLAG_TEXT_PASSWORD = 0x2000;

export const CHECK_MARK = '☑';

/**
 * @typedef {object} Annotation
 * @property {number} index
 * @property {string} text CHECK_MARK for a selected check box or radio button.
 * @property {import('../geometry.js').Box} box
 * @property {number} userSpaceLeft Comparable with the `left` of a horizontal Glyph.
 * @property {boolean} isInline A text box or a form field, as opposed to a pop-up comment.
 * @property {boolean} isInk A pen stroke that has a comment.
 * @property {boolean} isRendered An image of the page shows `text`.
 */

/**
 * Lists the typed annotations, comments and filled form fields of a page.
 *
 * @param {import('../loadPage.js').PdfPage} page
 * @returns {Annotation[]}
 */
export function readAnnotations(page) {
  return mapAnnotations(page, (handle, index) => readAnnotation(page, handle, index)).filter(
    Boolean,
  );
}

/**
 * @param {import('../loadPage.js').PdfPage} page
 * @returns {boolean}
 */
export function hasInkAnnotation(page) {
  return mapAnnotations(page, page.wasmExports.FPDFAnnot_GetSubtype).includes(FPDF_ANNOT_INK);
}

/**
 * @param {import('../loadPage.js').PdfPage} page
 * @param {Annotation[]} annotations
 * @param {boolean} isVisible Whether later images of the page show `annotations`.
 */
export function setAnnotationVisibility({ api, pageHandle }, annotations, isVisible) {
  for (const { index } of annotations) {
    const handle = api.FPDFPage_GetAnnot(pageHandle, index);
    const otherFlags = api.FPDFAnnot_GetFlags(handle) & ~FPDF_ANNOT_FLAG_HIDDEN;
    api.FPDFAnnot_SetFlags(handle, isVisible ? otherFlags : otherFlags | FPDF_ANNOT_FLAG_HIDDEN);
    api.FPDFPage_CloseAnnot(handle);
  }
}

function mapAnnotations({ wasmExports, pageHandle }, readValue) {
  return Array.from({ length: wasmExports.FPDFPage_GetAnnotCount(pageHandle) }, (_, index) => {
    const handle = wasmExports.FPDFPage_GetAnnot(pageHandle, index);
    const value = readValue(handle, index);
    wasmExports.FPDFPage_CloseAnnot(handle);
    return value;
  });
}

function readAnnotation(page, handle, index) {
  const { api, wasmExports, scratchPointer, displayMatrix } = page;
  const subtype = wasmExports.FPDFAnnot_GetSubtype(handle);
  const isField = subtype === FPDF_ANNOT_WIDGET;
  const isHidden =
    (wasmExports.FPDFAnnot_GetFlags(handle) & (FPDF_ANNOT_FLAG_HIDDEN | FPDF_ANNOT_FLAG_NOVIEW)) >
    0;
  if (isHidden || !(isField || COMMENT_SUBTYPES.has(subtype))) {
    return null;
  }
  const text = normalizeText(isField ? readFieldValue(page, handle) : readComment(page, handle));
  if (text === '') {
    return null;
  }

  api.FPDFAnnot_GetRect(handle, scratchPointer);
  const corners = readScratchFloats(page, 4);
  const isInline = isField || subtype === FPDF_ANNOT_FREETEXT;
  return {
    index,
    text,
    box: transformRectangle(corners, displayMatrix),
    userSpaceLeft: corners[0],
    isInline,
    isInk: subtype === FPDF_ANNOT_INK,
    isRendered: isInline && api.FPDFAnnot_HasKey(handle, 'AP'),
  };
}

function readComment({ api }, handle) {
  // A review status has generated contents, such as "Accepted set by …".
  return api.FPDFAnnot_HasKey(handle, 'State') ? '' : readEntry(api, handle, 'Contents');
}

function readEntry(api, handle, key) {
  return readOutputString(api, (pointer, byteCount) =>
    api.FPDFAnnot_GetStringValue(handle, key, pointer, byteCount),
  );
}

function readFieldValue({ api, formHandle }, handle) {
  const fieldType = api.FPDFAnnot_GetFormFieldType(formHandle, handle);
  if (CHECKABLE_FIELD_TYPES.includes(fieldType)) {
    const appearanceState = readEntry(api, handle, 'AS') || 'Off';
    return appearanceState === 'Off' ? '' : CHECK_MARK;
  }
  const flags = api.FPDFAnnot_GetFormFieldFlags(formHandle, handle);
  if (!VALUE_FIELD_TYPES.includes(fieldType) || flags & FPDF_FORMFLAG_TEXT_PASSWORD) {
    return '';
  }
  return readOutputString(api, (pointer, byteCount) =>
    api.FPDFAnnot_GetFormFieldValue(formHandle, handle, pointer, byteCount),
  );
}
