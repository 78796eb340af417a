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

async function requestImageText({ database, sourceFiles, source, sendRequest }, uri) {
  const course = await database.runRead((connection) => findCourse(connection, source.courseId));
  const { text, partialCause } = await sendRequest('recognizeImages', {
    images: [await sourceFiles.readBase64File(uri)],
    // A detected language is not sent: it may be that of a cover page, and OCR would then fail.
    language: course.languageOverride ?? undefined,
    allowPartial: true,
  });
  return { text: normalizeSourceText(text), partialCause };
}

async function readWholePage(job, page, uri) {
  const { text, partialCause } = await requestImageText(job, uri);
  const pageText = `${text}\n\n${page.extractedText}`.trim();
  if (partialCause) {
    throw new ContentError(`image_${partialCause}`, pageText);
  }
  return pageText;
}

/** A picture without legible text is no failure. */
async function readPageWithFigure(job, page, uri) {
  try {
    const { text } = await requestImageText(job, uri);
    return `${page.extractedText}\n\n${text}`.trim();
  } catch (error) {
    if (ILLEGIBLE_FIGURE_CODES.includes(error.code)) {
      return page.extractedText;
    }
    throw error;
  }
}

function savePage({ database }, { sourceId, pageNumber }, changes) {
  return database.runTransaction((connection) =>
    updatePages(connection, { sourceId, pageNumber }, { ...changes, errorCode: null }),
  );
}

/** A backup holds no images. That of a file's page can be extracted again. */
async function handleMissingImage(job, page) {
  if (job.source.type === 'photo') {
    throw new ContentError('image_missing');
  }
  await savePage(job, page, { status: 'unextracted' });
}

async function recognizePage(job, page) {
  const imageName = getPageImageName(page.pageNumber);
  const uri = await job.sourceFiles.findFileUri(page.sourceId, imageName);
  if (!uri) {
    await handleMissingImage(job, page);
    return;
  }
  const readPage = page.isFigure ? readPageWithFigure : readWholePage;
  const text = await readPage(job, page, uri);
  await savePage(job, page, { status: text ? 'read' : 'empty', text });
  await job.sourceFiles.deleteFile(page.sourceId, imageName).catch(job.logError);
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
