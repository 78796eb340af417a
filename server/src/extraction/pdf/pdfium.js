import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';

export const MAX_HEAP_MEGABYTES = 192;
export const HEAP_LIMIT_ERROR_CODE = 'ERR_PDFIUM_HEAP_LIMIT';

/**
 * Creates a PDFium instance. A call that would grow its heap past MAX_HEAP_MEGABYTES throws an
 * error with HEAP_LIMIT_ERROR_CODE, after which the instance is unusable.
 *
 * @returns {Promise<import('@embedpdf/pdfium').WrappedPdfiumModule>} PDFium's C functions.
 */
export async function createPdfium() {
  const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const wasmModule = await WebAssembly.compile(await readFile(wasmPath));
  const api = await init({
    instantiateWasm: (imports, receiveInstance) =>
      receiveInstance(new WebAssembly.Instance(wasmModule, addHeapLimit(imports))),
  });
  api.PDFiumExt_Init();
  return api;
}

// A worker's `resourceLimits` do not cover WebAssembly memory, and PDFium renders a blank page
// when an allocation fails. So the limit is enforced where the heap grows, by throwing.
function addHeapLimit(imports) {
  function resizeHeap(signedByteCount) {
    const byteCount = signedByteCount >>> 0;
    if (byteCount > MAX_HEAP_MEGABYTES * 2 ** 20) {
      const error = new RangeError(`PDFium requested a heap of ${byteCount} bytes`);
      throw Object.assign(error, { code: HEAP_LIMIT_ERROR_CODE });
    }
    return imports.env.emscripten_resize_heap(byteCount);
  }
  return { ...imports, env: { ...imports.env, emscripten_resize_heap: resizeHeap } };
}
