import { buildChapters } from './chapters/buildChapters';
import { GenerationError } from './job/failures';
import { requestDocumentPages } from './requestDocumentPages';
import { hasPageNumbers, UPLOADED_FILE_TYPES } from './sourceTypes';
import { parseTextDocument } from './text/parseTextDocument';

/** @typedef {{ pageCount: number, chapters: import('./chapters/buildChapters').ChapterRange[] }} Inspection */

/** Unlike an import, it does not wait for a connection, because the student is waiting for it. */
async function requestOutline({ requestScheduler, createId }, source, signal) {
  const ownerId = createId();
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  const unsubscribe = requestScheduler.waitReasonStore.subscribe(
    (waitReasons) => waitReasons[ownerId] === 'offline' && abortRequest(),
  );
  signal?.addEventListener('abort', abortRequest);
  const sendRequest = (methodName, request) =>
    requestScheduler.sendRequest(methodName, request, { signal: abortController.signal, ownerId });

  try {
    return await requestDocumentPages(sendRequest, {
      type: source.type,
      uri: source.uris[0],
      password: source.password,
      firstPage: 1,
      lastPage: hasPageNumbers(source) ? 1 : undefined,
    });
  } catch (error) {
    throw abortController.signal.aborted && !signal?.aborted
      ? new GenerationError('offline')
      : error;
  } finally {
    unsubscribe();
    signal?.removeEventListener('abort', abortRequest);
  }
}

/**
 * Finds the chapters of a document that is not imported yet. It stores nothing.
 *
 * @param {import('../createRuntime').Dependencies} dependencies
 * @param {import('./saveImport').ImportSource} source
 * @param {{ signal?: AbortSignal }} [options]
 * @returns {Promise<Inspection>} Rejects with an error that has a `code`.
 */
export async function inspectSource(dependencies, source, { signal } = {}) {
  const document = await (source.type in UPLOADED_FILE_TYPES
    ? requestOutline(dependencies, source, signal)
    : parseTextDocument(source));
  return { pageCount: document.pageCount, chapters: buildChapters(source, document) };
}
