import { decodeSymbols, findSymbolFont } from '../fonts/decodeSymbols.js';
import { GENERATED_LINE_BREAK, GENERATED_SPACE } from '../glyph.js';
import { readOutputBuffer, readScratchFloats } from '../wasmMemory.js';

// PDFium replaces a hyphen at the end of a line, and the line break after it, with this code.
const LINE_END_HYPHEN_CODE = 0x02;
const FPDF_OBJECT_STRING = 3;
const MAX_GLYPH_LENGTH = 40;

/**
 * Reads a page's text layer in PDFium's reading order.
 *
 * @param {import('../loadPage.js').PdfPage} page
 * @returns {import('../glyph.js').Glyph[]}
 */
export function readGlyphs({ api, wasmExports, pageHandle, scratchPointer }) {
  const textHandle = wasmExports.FPDFText_LoadPage(pageHandle);
  const context = { api, wasmExports, textHandle, scratchPointer, symbolFontByHandle: new Map() };
  const glyphs = [];
  let textObject;

  const codes = readCharacterCodes(context);
  const pageText = Buffer.from(codes.buffer).toString('utf16le');

  let index = 0;
  while (index < codes.length) {
    if (wasmExports.FPDFText_IsGenerated(textHandle, index)) {
      glyphs.push(pageText[index] === ' ' ? GENERATED_SPACE : GENERATED_LINE_BREAK);
      index += 1;
      continue;
    }
    const objectHandle = wasmExports.FPDFText_GetTextObject(textHandle, index);
    if (objectHandle !== textObject?.objectHandle) {
      textObject = readTextObject(context, objectHandle, index);
    }

    const endIndex = findGlyphEnd(context, codes, objectHandle, index);
    const glyph = readGlyph(context, textObject, index, pageText.slice(index, endIndex));
    if (codes[index] === LINE_END_HYPHEN_CODE && wasmExports.FPDFText_IsHyphen(textHandle, index)) {
      glyphs.push({ ...glyph, text: '-' }, GENERATED_LINE_BREAK);
    } else if (glyph.text !== '') {
      glyphs.push(glyph);
    }
    index = endIndex;
  }
  wasmExports.FPDFText_ClosePage(textHandle);
  return glyphs;
}

function readCharacterCodes({ wasmExports, textHandle }) {
  const { FPDFText_CountChars, FPDFText_GetUnicode } = wasmExports;
  const codes = new Uint16Array(FPDFText_CountChars(textHandle));
  for (let index = 0; index < codes.length; index += 1) {
    codes[index] = FPDFText_GetUnicode(textHandle, index);
  }
  return codes;
}

function readTextObject(context, objectHandle, index) {
  const { wasmExports, textHandle, scratchPointer } = context;
  wasmExports.FPDFText_GetMatrix(textHandle, index, scratchPointer);
  const [a, b, c, d] = readScratchFloats(context, 4);
  const angle = Math.atan2(b, a);
  return {
    objectHandle,
    cosine: Math.cos(angle),
    sine: Math.sin(angle),
    fontSize: Math.abs(wasmExports.FPDFText_GetFontSize(textHandle, index)) * Math.hypot(c, d),
    spanId: findActualTextMark(context, objectHandle),
    symbolFont: getSymbolFont(context, wasmExports.FPDFTextObj_GetFont(objectHandle)),
  };
}

function getSymbolFont({ api, wasmExports, symbolFontByHandle }, fontHandle) {
  if (!symbolFontByHandle.has(fontHandle)) {
    const fontName = readOutputBuffer(
      api,
      (pointer, byteCount) => wasmExports.FPDFFont_GetBaseFontName(fontHandle, pointer, byteCount),
      (buffer) => buffer.toString('latin1').slice(0, -1),
    );
    symbolFontByHandle.set(fontHandle, findSymbolFont(fontName));
  }
  return symbolFontByHandle.get(fontHandle);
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

function findGlyphEnd({ wasmExports, textHandle }, codes, objectHandle, startIndex) {
  let endIndex = startIndex + 1;
  const maxEndIndex = isEuropeanLetter(codes[startIndex])
    ? startIndex + MAX_GLYPH_LENGTH
    : endIndex;
  while (endIndex < Math.min(maxEndIndex, codes.length) && isEuropeanLetter(codes[endIndex])) {
    endIndex += 1;
  }
  // A word is usually within one text object, so a test of its last letter is sufficient.
  while (
    endIndex > startIndex + 1 &&
    wasmExports.FPDFText_GetTextObject(textHandle, endIndex - 1) !== objectHandle
  ) {
    endIndex -= 1;
  }
  return endIndex;
}

// a to z, A to Z, accented Latin, then Greek and Cyrillic.
function isEuropeanLetter(code) {
  return (
    (code >= 0x61 && code <= 0x7a) ||
    (code >= 0x41 && code <= 0x5a) ||
    (code >= 0xc0 && code <= 0x24f) ||
    (code >= 0x388 && code <= 0x481)
  );
}

function readGlyph(context, textObject, index, text) {
  const { api, wasmExports, textHandle, scratchPointer } = context;
  const { objectHandle, cosine, sine, fontSize, spanId, symbolFont } = textObject;
  const firstExtent = readExtent(context, textObject, index);
  const lastExtent =
    text.length > 1 ? readExtent(context, textObject, index + text.length - 1) : firstExtent;
  const hasMapError = wasmExports.FPDFText_HasUnicodeMapError(textHandle, index) === 1;

  wasmExports.FPDFText_GetCharOrigin(textHandle, index, scratchPointer, scratchPointer + 8);
  const originX = api.pdfium.HEAPF64[scratchPointer / 8];
  const originY = api.pdfium.HEAPF64[scratchPointer / 8 + 1];
  return {
    text: symbolFont ? decodeSymbols(text, symbolFont, hasMapError) : text,
    isGenerated: false,
    isUnmapped: hasMapError && !symbolFont,
    isSymbol: symbolFont !== undefined,
    objectId: objectHandle,
    spanId,
    left: Math.min(firstExtent.left, lastExtent.left),
    right: Math.max(firstExtent.right, lastExtent.right),
    baseline: originY * cosine - originX * sine,
    fontSize,
  };
}

// Projects a character's box (four floats: left, top, right, bottom) onto the text direction.
function readExtent({ api, wasmExports, textHandle, scratchPointer }, { cosine, sine }, index) {
  wasmExports.FPDFText_GetLooseCharBox(textHandle, index, scratchPointer);
  const floats = api.pdfium.HEAPF32;
  const boxIndex = scratchPointer / 4;
  const leftTerm = floats[boxIndex] * cosine;
  const topTerm = floats[boxIndex + 1] * sine;
  const rightTerm = floats[boxIndex + 2] * cosine;
  const bottomTerm = floats[boxIndex + 3] * sine;
  return {
    left: Math.min(leftTerm, rightTerm) + Math.min(topTerm, bottomTerm),
    right: Math.max(leftTerm, rightTerm) + Math.max(topTerm, bottomTerm),
  };
}
