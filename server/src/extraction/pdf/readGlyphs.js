// PDFium replaces a hyphen at the end of a line, and the line break after it, with this code.
const LINE_END_HYPHEN_CODE = 0x02;
const FPDF_OBJECT_STRING = 3;
// Holds the largest output parameter, a matrix of six floats.
const SCRATCH_BYTES = 24;

/**
 * Positions are in points along and across the text direction, so rotated text needs no special
 * case.
 *
 * @typedef {object} Glyph
 * @property {string} text
 * @property {boolean} isGenerated A space or line break that PDFium inferred. It has no position.
 * @property {boolean} [isUnmapped] The font has no Unicode value for it; `text` is its raw code.
 * @property {number} [objectId] Shared by the characters of one text object.
 * @property {number} [spanId] Shared by the characters of one ActualText span; otherwise 0.
 * @property {number} [left]
 * @property {number} [right]
 * @property {number} [baseline] Increases upwards.
 * @property {number} [fontSize]
 */

/**
 * Reads a page's text layer in PDFium's reading order.
 *
 * @param {import('./loadPage.js').PdfPage} page
 * @returns {Glyph[]}
 */
export function readGlyphs({ api, textHandle }) {
  // The wrappers on `api` convert their arguments, which is too slow for a call per character.
  const { wasmExports } = api.pdfium;
  const scratchPointer = wasmExports.malloc(SCRATCH_BYTES);
  const context = { api, wasmExports, textHandle, scratchPointer };
  const glyphs = [];
  let textObject;

  const characterCount = wasmExports.FPDFText_CountChars(textHandle);
  for (let index = 0; index < characterCount; index += 1) {
    const code = wasmExports.FPDFText_GetUnicode(textHandle, index);
    if (wasmExports.FPDFText_IsGenerated(textHandle, index)) {
      glyphs.push({ text: String.fromCharCode(code), isGenerated: true });
      continue;
    }
    const objectHandle = wasmExports.FPDFText_GetTextObject(textHandle, index);
    if (objectHandle !== textObject?.objectHandle) {
      textObject = readTextObject(context, objectHandle, index);
    }

    const glyph = readGlyph(context, textObject, index, code);
    if (code === LINE_END_HYPHEN_CODE && wasmExports.FPDFText_IsHyphen(textHandle, index)) {
      glyphs.push({ ...glyph, text: '-' }, { text: '\n', isGenerated: true });
    } else {
      glyphs.push(glyph);
    }
  }
  wasmExports.free(scratchPointer);
  return glyphs;
}

function readTextObject(context, objectHandle, index) {
  const { api, wasmExports, textHandle, scratchPointer } = context;
  wasmExports.FPDFText_GetMatrix(textHandle, index, scratchPointer);
  const [a, b, c, d] = api.pdfium.HEAPF32.subarray(scratchPointer / 4, scratchPointer / 4 + 4);
  const angle = Math.atan2(b, a);
  return {
    objectHandle,
    cosine: Math.cos(angle),
    sine: Math.sin(angle),
    fontSize: Math.abs(wasmExports.FPDFText_GetFontSize(textHandle, index)) * Math.hypot(c, d),
    spanId: findActualTextMark(context, objectHandle),
  };
}

function findActualTextMark({ api, wasmExports }, objectHandle) {
  for (let index = wasmExports.FPDFPageObj_CountMarks(objectHandle) - 1; index >= 0; index -= 1) {
    const markHandle = wasmExports.FPDFPageObj_GetMark(objectHandle, index);
    if (api.FPDFPageObjMark_GetParamValueType(markHandle, 'ActualText') === FPDF_OBJECT_STRING) {
      return markHandle;
    }
  }
  return 0;
}

function readGlyph({ api, wasmExports, textHandle, scratchPointer }, textObject, index, code) {
  const { objectHandle, cosine, sine, fontSize, spanId } = textObject;

  wasmExports.FPDFText_GetCharOrigin(textHandle, index, scratchPointer, scratchPointer + 8);
  const originX = api.pdfium.HEAPF64[scratchPointer / 8];
  const originY = api.pdfium.HEAPF64[scratchPointer / 8 + 1];

  // The box is four floats: left, top, right, bottom.
  wasmExports.FPDFText_GetLooseCharBox(textHandle, index, scratchPointer);
  const floats = api.pdfium.HEAPF32;
  const boxIndex = scratchPointer / 4;
  const leftTerm = floats[boxIndex] * cosine;
  const topTerm = floats[boxIndex + 1] * sine;
  const rightTerm = floats[boxIndex + 2] * cosine;
  const bottomTerm = floats[boxIndex + 3] * sine;

  return {
    text: String.fromCharCode(code),
    isGenerated: false,
    isUnmapped: wasmExports.FPDFText_HasUnicodeMapError(textHandle, index) === 1,
    objectId: objectHandle,
    spanId,
    left: Math.min(leftTerm, rightTerm) + Math.min(topTerm, bottomTerm),
    right: Math.max(leftTerm, rightTerm) + Math.max(topTerm, bottomTerm),
    baseline: originY * cosine - originX * sine,
    fontSize,
  };
}
