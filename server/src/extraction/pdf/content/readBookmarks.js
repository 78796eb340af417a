import { readOutputString } from '../wasmMemory.js';

const MAX_BOOKMARK_COUNT = 20_000;
const MAX_LEVEL = 6;
const PDFACTION_GOTO = 1;

/**
 * Lists the bookmarks in tree order. One without a destination takes that of its first child.
 *
 * @param {import('../withDocument.js').PdfDocument} document
 * @returns {import('../../normalizeOutline.js').OutlineEntry[]}
 */
export function readBookmarks(document) {
  const { api, documentHandle } = document;
  // A malformed tree can have cycles.
  const visitedHandles = new Set();

  function readChildren(parentHandle, level) {
    const entries = [];
    let handle = api.FPDFBookmark_GetFirstChild(documentHandle, parentHandle);
    while (handle && !visitedHandles.has(handle) && visitedHandles.size < MAX_BOOKMARK_COUNT) {
      visitedHandles.add(handle);
      const descendants = level < MAX_LEVEL ? readChildren(handle, level + 1) : [];
      const pageNumber = readPageNumber(document, handle) ?? descendants[0]?.pageNumber;
      if (pageNumber) {
        entries.push({ title: readTitle(api, handle), pageNumber, level }, ...descendants);
      }
      handle = api.FPDFBookmark_GetNextSibling(documentHandle, handle);
    }
    return entries;
  }

  return readChildren(0, 1);
}

function readTitle(api, handle) {
  return readOutputString(api, (pointer, byteCount) =>
    api.FPDFBookmark_GetTitle(handle, pointer, byteCount),
  );
}

function readPageNumber({ api, documentHandle, pageCount }, handle) {
  const actionHandle = api.FPDFBookmark_GetAction(handle);
  if (actionHandle && api.FPDFAction_GetType(actionHandle) !== PDFACTION_GOTO) {
    return null;
  }
  const destinationHandle = api.FPDFBookmark_GetDest(documentHandle, handle);
  const pageIndex = api.FPDFDest_GetDestPageIndex(documentHandle, destinationHandle);
  return pageIndex >= 0 && pageIndex < pageCount ? pageIndex + 1 : null;
}
