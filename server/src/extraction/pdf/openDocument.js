import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';
import { ApiError } from '../../errors.js';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const MAX_HEAP_BYTES = 224 * 1024 * 1024;

const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
const wasmModule = await WebAssembly.compile(await readFile(wasmPath));

/**
 * @typedef {object} PdfDocument
 * @property {import('@embedpdf/pdfium').WrappedPdfiumModule} api PDFium's C functions.
 * @property {number} documentHandle
 * @property {number} pageCount
 */

/**
 * Opens a PDF in a PDFium instance of its own, which takes a few milliseconds. The document needs
 * no closing, since it is garbage-collected with the instance, and a file that corrupts the heap
 * cannot affect the next one.
 *
 * @param {Uint8Array} pdfBytes
 * @param {string} [password]
 * @returns {Promise<PdfDocument>}
 */
export async function openDocument(pdfBytes, password = '') {
  const api = await init({ instantiateWasm: instantiateWithHeapLimit });
  api.PDFiumExt_Init();

  const filePointer = api.pdfium.wasmExports.malloc(pdfBytes.length);
  api.pdfium.HEAPU8.set(pdfBytes, filePointer);
  const documentHandle = api.FPDF_LoadMemDocument(filePointer, pdfBytes.length, password);
  if (!documentHandle) {
    throw createLoadError(api.FPDF_GetLastError(), password);
  }
  const pageCount = api.FPDF_GetPageCount(documentHandle);
  if (pageCount === 0) {
    throw new ApiError('pdf_unreadable', 'The PDF has no pages.');
  }
  return { api, documentHandle, pageCount };
}

// A worker's `resourceLimits` do not cover WebAssembly memory, and PDFium renders a blank page
// when an allocation fails. So the limit is enforced where the heap grows, by throwing.
function instantiateWithHeapLimit(imports, receiveInstance) {
  function resizeHeap(requestedBytes) {
    // WebAssembly passes the unsigned size as a signed 32-bit integer.
    if (requestedBytes >>> 0 > MAX_HEAP_BYTES) {
      throw new ApiError(
        'payload_too_large',
        `A page of the PDF needs more than ${MAX_HEAP_BYTES} bytes of memory.`,
      );
    }
    return imports.env.emscripten_resize_heap(requestedBytes);
  }
  const env = { ...imports.env, emscripten_resize_heap: resizeHeap };
  return receiveInstance(new WebAssembly.Instance(wasmModule, { ...imports, env }));
}

function createLoadError(errorCode, password) {
  if (errorCode === FPDF_ERR_PASSWORD) {
    const detail = password ? 'The password is incorrect.' : 'The PDF requires a password.';
    return new ApiError('pdf_password_required', detail);
  }
  if (errorCode === FPDF_ERR_SECURITY) {
    return new ApiError('pdf_unreadable', 'The PDF uses an unsupported encryption scheme (DRM).');
  }
  return new ApiError('pdf_unreadable', 'The file is not a PDF, or is truncated or corrupt.');
}
