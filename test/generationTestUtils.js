import { createTestRuntime, selectRows } from './createTestRuntime';
import { createFakePdf } from '../dev/fakes/fakeSourceFiles';
import { createLectureNotes } from '../dev/seeds/createLectureNotes';
import { createRuntime } from '../src/core/createRuntime';
import { ApiRequestError } from '../src/platform/api/ApiRequestError';

/** @typedef {import('../src/core/createRuntime').Runtime & { stopQueue: () => void }} QueueRuntime */

/**
 * Runs the queue until it is idle or waits for a timer later than `elapsedMs`.
 *
 * @param {number} [elapsedMs]
 * @returns {Promise<void>}
 */
export function advanceQueue(elapsedMs = 0) {
  return jest.advanceTimersByTimeAsync(elapsedMs);
}

/**
 * Starts the generation queue, and no other controller. Callers use fake timers.
 *
 * @param {QueueRuntime} [killedRuntime] Stopped first; the new runtime reopens its data.
 * @returns {Promise<QueueRuntime>}
 */
export async function launchQueue(killedRuntime) {
  killedRuntime?.stopQueue();
  await advanceQueue();
  const runtime = await (killedRuntime ? createRuntime(killedRuntime) : createTestRuntime());
  const stopQueue = runtime.generationQueue.startQueue();
  await advanceQueue();
  return { ...runtime, stopQueue };
}

/**
 * @param {QueueRuntime} runtime
 * @param {import('../src/core/generation/saveImport').ImportSource} source
 * @param {string | null} [languageOverride]
 * @returns {Promise<{ courseId: string, sourceId: string }>}
 */
export async function importSource(runtime, source, languageOverride = null) {
  const courseImport = { title: 'Cell Biology', languageOverride, source };
  const courseId = await runtime.generationQueue.importCourse(courseImport, Date.now());
  await advanceQueue();
  const [{ id }] = await selectRows(runtime, 'SELECT id FROM sources WHERE courseId = ?', [
    courseId,
  ]);
  return { courseId, sourceId: id };
}

/**
 * @param {QueueRuntime} runtime
 * @param {{ chunkCount?: number, text?: string, languageOverride?: string }} [options]
 * @returns {Promise<{ courseId: string, sourceId: string }>}
 */
export function importText(runtime, options = {}) {
  const { chunkCount = 1, text = createLectureNotes(chunkCount * 3000) } = options;
  return importSource(runtime, { type: 'text', text }, options.languageOverride);
}

/**
 * @typedef {object} FileOptions
 * @property {'pdf' | 'pptx' | 'docx'} [type]
 * @property {string} [requiredPassword]
 * @property {string} [password]
 * @property {string} [fingerprint]
 * @property {import('../src/core/generation/chapters/buildChapters').OutlineEntry[]} [outline]
 * @property {boolean} [isSlideDeck]
 */

/**
 * @param {QueueRuntime} runtime
 * @param {import('../dev/fakes/fakeSourceFiles').FakePage[]} pages
 * @param {FileOptions} [options]
 * @returns {Promise<import('../src/core/generation/saveImport').ImportSource>}
 */
export async function pickFile(runtime, pages, options = {}) {
  const { type = 'pdf', requiredPassword, password, fingerprint, ...structure } = options;
  runtime.documents.setNextDocument(
    `notes.${type}`,
    createFakePdf(pages, requiredPassword, structure),
  );
  const { uri } = await runtime.documents.pickDocument();
  return { type, title: 'notes', uris: [uri], password, fingerprint };
}

/**
 * @param {QueueRuntime} runtime
 * @param {import('../dev/fakes/fakeSourceFiles').FakePage[]} pages
 * @param {FileOptions} [options]
 * @returns {Promise<{ courseId: string, sourceId: string }>}
 */
export async function importPdf(runtime, pages, options) {
  return importSource(runtime, await pickFile(runtime, pages, options));
}

/**
 * @param {QueueRuntime} runtime
 * @param {string[]} texts The text that each photo shows.
 * @param {string} [languageOverride]
 * @returns {Promise<{ courseId: string, sourceId: string }>}
 */
export async function importPhotos(runtime, texts, languageOverride) {
  runtime.photos.setNextPhotos(texts);
  const uris = (await runtime.photos.pickLibraryPhotos()).map((photo) => photo.uri);
  return importSource(runtime, { type: 'photo', uris }, languageOverride);
}

/**
 * @param {number} pageCount
 * @returns {{ text: string }[]} Pages of 1,000 characters. Page 3 starts with "Experiment 300".
 */
export function createTextPages(pageCount) {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    text: createLectureNotes(1000, (pageIndex + 1) * 100),
  }));
}

/**
 * Makes every call of `generateItems` fail whose text `isAffected` accepts.
 *
 * @param {Pick<QueueRuntime, 'apiClient'>} runtime
 * @param {string} code
 * @param {(text: string) => boolean} isAffected
 * @returns {jest.SpyInstance} Its `mockRestore` ends the failures.
 */
export function failGeneration({ apiClient }, code, isAffected) {
  const { generateItems } = apiClient;
  return jest.spyOn(apiClient, 'generateItems').mockImplementation(async (request, options) => {
    const response = await generateItems(request, options);
    if (isAffected(request.text)) {
      throw new ApiRequestError(code);
    }
    return response;
  });
}

/**
 * Makes the next `errorCount` calls of `generateItems` fail.
 *
 * @param {Pick<QueueRuntime, 'apiClient'>} runtime
 * @param {number} errorCount
 * @param {string} code
 * @param {{ retryAfterMs?: number }} [details]
 * @returns {void}
 */
export function enqueueErrors({ apiClient }, errorCount, code, details) {
  for (let errorIndex = 0; errorIndex < errorCount; errorIndex++) {
    apiClient.enqueueResponse('generateItems', new ApiRequestError(code, details));
  }
}

/**
 * @param {Pick<QueueRuntime, 'apiClient'>} runtime
 * @param {string} [methodName]
 * @returns {object[]}
 */
export function listRequests({ apiClient }, methodName = 'generateItems') {
  return apiClient.requests
    .filter((call) => call.methodName === methodName)
    .map((call) => call.request);
}

/**
 * @param {QueueRuntime} runtime
 * @param {string} sql Selects one column.
 * @returns {Promise<unknown[]>}
 */
export async function selectValues(runtime, sql) {
  return (await selectRows(runtime, sql)).flatMap(Object.values);
}

/**
 * @param {QueueRuntime} runtime
 * @returns {Promise<object>} The row of the only source.
 */
export async function getSourceRow(runtime) {
  return (await selectRows(runtime, 'SELECT * FROM sources'))[0];
}

/**
 * @param {QueueRuntime} runtime
 * @returns {Promise<string>} The covered chunks, joined in order.
 */
export async function getCoveredText(runtime) {
  const sql = "SELECT text FROM source_chunks WHERE status = 'covered' ORDER BY chunkIndex";
  return (await selectValues(runtime, sql)).join('');
}
