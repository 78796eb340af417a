import { GenerationError } from './failures';
import { buildChapters, findPageHeading } from '../chapters/buildChapters';
import { deletePages, listSelectedPages, updatePages } from '../pageRepository';
import { requestDocumentPages } from '../requestDocumentPages';
import { saveFileStructure } from '../saveImport';
import { getPageImageName } from '../sourceFileNames';
import { findSource, updateSource } from '../sourceRepository';
import { UPLOADED_FILE_TYPES } from '../sourceTypes';
import { normalizeSourceText } from '../text/normalizeSourceText';

/** Rendering a long scan takes up to 20 s a reply, so the first reply for a PDF is kept short. */
const FIRST_REQUEST_PAGE_COUNT = 8;
/** Extraction pauses at this many images that wait for OCR, which bounds the space they take. */
const MAX_PENDING_IMAGE_COUNT = 16;

/** Returns the first run of consecutive selected pages that are not extracted. */
async function listPageRanges(connection, job) {
  const { id: sourceId, type } = job.source;
  if (!(type in UPLOADED_FILE_TYPES)) {
    return [];
  }
  const { pageCount } = await findSource(connection, sourceId);
  if (pageCount === null) {
    const lastPage = type === 'pdf' ? FIRST_REQUEST_PAGE_COUNT : undefined;
    return [{ id: 1, firstPage: 1, lastPage, isUnopened: true }];
  }
  const maxCount = MAX_PENDING_IMAGE_COUNT;
  const images = await listSelectedPages(connection, { sourceId, status: 'pending', maxCount });
  if (images.length === maxCount) {
    return [];
  }
  const pages = await listSelectedPages(connection, { sourceId, status: 'unextracted' });
  if (pages.length === 0) {
    return [];
  }
  const firstPage = pages[0].pageNumber;
  const isFirstPdfRequest = type === 'pdf' && pages.length === pageCount;
  const { pageNumber: lastPage } = pages
    .slice(0, isFirstPdfRequest ? FIRST_REQUEST_PAGE_COUNT : pages.length)
    .findLast((page, index) => page.pageNumber === firstPage + index);
  return [{ id: firstPage, firstPage, lastPage }];
}

function getPageImage({ imageBase64, figureImageBase64 }) {
  return imageBase64 ?? figureImageBase64;
}

function createPageChanges(page, { outline, isSlideDeck }) {
  const text = normalizeSourceText(page.text);
  const textStatus = text ? 'read' : 'empty';
  return {
    status: getPageImage(page) ? 'pending' : textStatus,
    isFigure: Boolean(page.figureImageBase64),
    // A chunk holds several slides, each with its own title.
    heading: isSlideDeck ? null : findPageHeading(outline, page.pageNumber),
    extractedText: getPageImage(page) ? text : '',
    text,
  };
}

async function savePages(connection, sourceId, response) {
  await updateSource(connection, sourceId, { isSlideDeck: response.isSlideDeck });
  for (const page of response.pages) {
    const key = { sourceId, pageNumber: page.pageNumber };
    await updatePages(connection, key, createPageChanges(page, response));
  }
  const repeatedPages = response.pages.filter((page) => page.isRepeated && !getPageImage(page));
  await deletePages(connection, sourceId, repeatedPages);
}

async function extractPageRange(job, { firstPage, lastPage, isUnopened }) {
  const { database, sourceFiles, source, password } = job;
  const uri = await sourceFiles.findFileUri(source.id, UPLOADED_FILE_TYPES[source.type].fileName);
  if (!uri) {
    throw new GenerationError('source_missing');
  }
  const request = { type: source.type, uri, password, firstPage, lastPage };
  const response = await requestDocumentPages(job.sendRequest, request);
  for (const page of response.pages.filter(getPageImage)) {
    await sourceFiles.writeBase64File(
      source.id,
      getPageImageName(page.pageNumber),
      getPageImage(page),
    );
  }
  await database.runTransaction(async (connection) => {
    if (isUnopened) {
      const inspection = {
        pageCount: response.pageCount,
        chapters: buildChapters(source, response),
      };
      await saveFileStructure(job, connection, source, { inspection });
    }
    await savePages(connection, source.id, response);
  });
}

/**
 * Gets the text or the image of each selected page of a PDF, PPTX or DOCX file.
 *
 * @type {import('./createStageRunner').Stage}
 */
export const EXTRACTION_STAGE = {
  concurrency: 1,
  listParts: listPageRanges,
  processPart: extractPageRange,
};
