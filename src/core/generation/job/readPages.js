import { detectLanguage } from '../../content/language/detectLanguage';
import { findCourse, updateCourse } from '../../courses/courseRepository';
import { countPages, insertPages, listPageNumbers, updatePage } from '../pageRepository';
import { getPageImageName, PDF_FILE_NAME } from '../sourceFileNames';
import { GenerationError } from './failures';
import { processParts } from './processParts';
import { updateSource } from '../sourceRepository';
import { normalizeSourceText } from '../text/normalizeSourceText';

async function getSourceFileUri({ sourceFiles, source }, fileName) {
  const uri = await sourceFiles.findFileUri(source.id, fileName);
  if (!uri) {
    throw new GenerationError('source_missing');
  }
  return uri;
}

function createPage(sourceId, { pageNumber, text, imageBase64 }) {
  const page = { sourceId, pageNumber, text: normalizeSourceText(text) };
  if (imageBase64) {
    return { ...page, status: 'pending' };
  }
  return { ...page, status: page.text ? 'read' : 'empty' };
}

/** Chunking detects the language again, from the whole text. */
async function saveProvisionalLanguage(connection, courseId, pages) {
  const { language } = await findCourse(connection, courseId);
  if (language === null) {
    const text = pages.map((page) => page.text).join('\n');
    await updateCourse(connection, courseId, { language: detectLanguage(text) });
  }
}

async function requestPdfPages(job, firstPage) {
  const { password } = job;
  const uri = await getSourceFileUri(job, PDF_FILE_NAME);
  const file = { uri, name: PDF_FILE_NAME, type: 'application/pdf' };
  try {
    return await job.sendRequest('extractPdfPages', { file, password, firstPage });
  } catch (error) {
    if (error.code === 'pdf_password_required' && password) {
      throw new GenerationError('pdf_password_incorrect');
    }
    throw error.code === 'payload_too_large' ? new GenerationError('pdf_too_large') : error;
  }
}

async function savePdfPages({ database, sourceFiles, source }, response) {
  for (const { pageNumber, imageBase64 } of response.pages.filter((page) => page.imageBase64)) {
    await sourceFiles.writeBase64File(source.id, getPageImageName(pageNumber), imageBase64);
  }
  const pages = response.pages.map((page) => createPage(source.id, page));
  await database.runTransaction(async (connection) => {
    await insertPages(connection, pages);
    await updateSource(connection, source.id, { pageCount: response.pageCount });
    await saveProvisionalLanguage(connection, source.courseId, pages);
  });
}

async function extractRemainingPdfPages(job) {
  const { database, source } = job;
  const { storedCount } = await database.runRead((connection) => countPages(connection, source.id));
  let nextPage = storedCount === source.pageCount ? null : storedCount + 1;
  while (nextPage !== null) {
    const response = await requestPdfPages(job, nextPage);
    await savePdfPages(job, response);
    nextPage = response.nextPage;
  }
}

async function recognizePage(job, pageNumber) {
  const { database, sourceFiles, source } = job;
  const uri = await getSourceFileUri(job, getPageImageName(pageNumber));
  const { languageOverride } = await database.runRead((connection) =>
    findCourse(connection, source.courseId),
  );
  // A detected language is not sent: it may be that of a cover page, and OCR would then fail.
  const request = {
    images: [await sourceFiles.readBase64File(uri)],
    language: languageOverride ?? undefined,
  };
  const { text } = await job.sendRequest('recognizeImages', request);
  const page = createPage(source.id, { pageNumber, text });
  await database.runTransaction(async (connection) => {
    await updatePage(connection, page);
    await saveProvisionalLanguage(connection, source.courseId, [page]);
  });
}

/**
 * Gets the text of every page of a PDF or photo source that has none yet.
 *
 * @param {import('./runSourceJob').Job} job
 * @returns {Promise<void>}
 */
export async function readPages(job) {
  if (job.source.type === 'pdf') {
    await extractRemainingPdfPages(job);
  }
  const pageNumbers = await job.database.runRead((connection) =>
    listPageNumbers(connection, job.source.id, 'pending'),
  );
  const failure = await processParts(job, pageNumbers, recognizePage);
  if (failure) {
    throw new GenerationError(failure.code, { pageNumbers: failure.partNumbers });
  }
}
