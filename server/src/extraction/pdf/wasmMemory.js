/**
 * Calls a PDFium function that has an output buffer: once for the length, then for the data.
 *
 * @template Result
 * @param {import('@embedpdf/pdfium').WrappedPdfiumModule} api
 * @param {(pointer: number, byteCount: number) => number} writeOutput Returns the full byte count.
 * @param {(buffer: Buffer) => Result} decodeOutput `buffer` is valid only during the call.
 * @returns {Result}
 */
export function readOutputBuffer({ pdfium }, writeOutput, decodeOutput) {
  const byteCount = writeOutput(0, 0);
  const pointer = pdfium.wasmExports.malloc(byteCount);
  writeOutput(pointer, byteCount);
  const result = decodeOutput(Buffer.from(pdfium.HEAPU8.buffer, pointer, byteCount));
  pdfium.wasmExports.free(pointer);
  return result;
}

/**
 * @param {import('@embedpdf/pdfium').WrappedPdfiumModule} api
 * @param {(pointer: number, byteCount: number) => number} writeOutput Writes null-terminated UTF-16.
 * @returns {string}
 */
export function readOutputString(api, writeOutput) {
  return readOutputBuffer(api, writeOutput, (buffer) => buffer.toString('utf16le').slice(0, -1));
}

/**
 * @param {import('./loadPage.js').PdfPage} page
 * @param {number} count
 * @returns {number[]} The floats that the last call wrote to `page.scratchPointer`.
 */
export function readScratchFloats({ api, scratchPointer }, count) {
  const floats = [];
  for (let index = 0; index < count; index += 1) {
    floats.push(api.pdfium.HEAPF32[scratchPointer / 4 + index]);
  }
  return floats;
}
