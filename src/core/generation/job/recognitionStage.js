import { ContentError } from './failures';
import { findCourse } from '../../courses/courseRepository';
import { listSelectedPages, updatePages } from '../pageRepository';
import { MAX_REQUESTS_IN_FLIGHT } from '../requests/createEndpointQueue';
import { getPageImageName } from '../sourceFileNames';
import { normalizeSourceText } from '../text/normalizeSourceText';

const ILLEGIBLE_FIGURE_CODES = ['image_unreadable', 'ocr_language_unsupported'];

async function listPendingPages(connection, { source }, { maxCount }) {
  const options = { sourceId: source.id, status: 'pending', maxCount };
  const pages = await listSelectedPages(connection, options);
  return pages.map((page) => ({ ...page, id: page.pageNumber }));
}

async function requestImageText({ database, sourceFiles, source, sendRequest }, pageNumber) {
  const uri = await sourceFiles.findFileUri(source.id, getPageImageName(pageNumber));
  if (!uri) {
    throw new ContentError('image_missing');
  }
  const course = await database.runRead((connection) => findCourse(connection, source.courseId));
  const { text, partialCause } = await sendRequest('recognizeImages', {
    images: [await sourceFiles.readBase64File(uri)],
    // A detected language is not sent: it may be that of a cover page, and OCR would then fail.
    language: course.languageOverride ?? undefined,
    allowPartial: true,
  });
  return { text: normalizeSourceText(text), partialCause };
}

async function readWholePage(job, page) {
  const { text, partialCause } = await requestImageText(job, page.pageNumber);
  const pageText = `${text}\n\n${page.extractedText}`.trim();
  if (partialCause) {
    throw new ContentError(`image_${partialCause}`, pageText);
  }
  return pageText;
}

/** A picture without legible text is no failure. */
async function readPageWithFigure(job, page) {
  try {
    const { text } = await requestImageText(job, page.pageNumber);
    return `${page.extractedText}\n\n${text}`.trim();
  } catch (error) {
    if (ILLEGIBLE_FIGURE_CODES.includes(error.code)) {
      return page.extractedText;
    }
    throw error;
  }
}

async function recognizePage(job, page) {
  const { sourceId, pageNumber } = page;
  const text = await (page.isFigure ? readPageWithFigure(job, page) : readWholePage(job, page));
  await job.database.runTransaction((connection) =>
    updatePages(
      connection,
      { sourceId, pageNumber },
      { status: text ? 'read' : 'empty', errorCode: null, text },
    ),
  );
  await job.sourceFiles.deleteFile(sourceId, getPageImageName(pageNumber)).catch(job.logError);
}

function savePageFailure(connection, { sourceId, pageNumber, text }, error) {
  const changes = { status: 'failed', errorCode: error.code, text: error.partialText ?? text };
  return updatePages(connection, { sourceId, pageNumber }, changes);
}

/**
 * Reads photos, scanned pages and the pictures on text pages.
 *
 * @type {import('./createStageRunner').Stage}
 */
export const RECOGNITION_STAGE = {
  concurrency: MAX_REQUESTS_IN_FLIGHT,
  listParts: listPendingPages,
  processPart: recognizePage,
  savePartFailure: savePageFailure,
};
