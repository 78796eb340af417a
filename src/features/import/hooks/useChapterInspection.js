import { useEffect, useState } from 'react';

import { classifyFailure } from '../../../core/generation/job/failures';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @typedef {object} ChapterInspection
 * @property {{ pageCount: number, chapters: object[] }} [inspection]
 * @property {string} [errorCode]
 * @property {boolean} isInspecting
 * @property {() => void} requestInspection Does nothing if the chapters are known or requested.
 */

/**
 * Lists a file's chapters on request. The upload is cancelled once `document` changes or the screen
 * closes, so Generate never waits for it.
 *
 * @param {import('../../../core/generation/saveImport').ImportSource} source
 * @param {object | null} document Identifies the file of `source`.
 * @returns {ChapterInspection}
 */
export function useChapterInspection(source, document) {
  const { generationQueue, logError } = useRuntime();
  const [lastRequest, setLastRequest] = useState(null);
  const [lastResult, setLastResult] = useState(null);
  const request = lastRequest?.document === document ? lastRequest : null;
  const result = lastResult?.request === request ? lastResult : null;

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    const controller = new AbortController();
    generationQueue.inspectSource(request.source, { signal: controller.signal }).then(
      (inspection) => setLastResult({ request, inspection }),
      (error) => {
        if (!controller.signal.aborted) {
          setLastResult({ request, errorCode: classifyFailure(error, logError) });
        }
      },
    );
    return () => controller.abort();
  }, [generationQueue, logError, request]);

  function requestInspection() {
    if (!request || result?.errorCode) {
      setLastRequest({ source, document });
    }
  }

  return {
    inspection: result?.inspection,
    errorCode: result?.errorCode,
    isInspecting: request !== null && result === null,
    requestInspection,
  };
}
