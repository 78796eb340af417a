import pLimit from 'p-limit';

import { classifyFailure, isContentFailure } from './failures';
import { MAX_REQUESTS_IN_FLIGHT } from '../requests/createRequestScheduler';

/**
 * Processes the pages or chunks of a job in order, four at a time, so that courses take turns and
 * only four parts are in memory. A failure that is not due to a part's content starts no more parts.
 *
 * @param {import('./runCourseJob').Job} job
 * @param {number[]} parts Page numbers or chunk indexes.
 * @param {(job: import('./runCourseJob').Job, part: number) => Promise<void>} processPart
 * @returns {Promise<{ code: string, parts: number[] } | null>} The most general failure with the
 *   parts that met it, once every started part has settled; null if all succeeded.
 */
export async function processParts(job, parts, processPart) {
  const failures = [];
  let fatalCode = null;

  await pLimit(MAX_REQUESTS_IN_FLIGHT).map(parts, async (part) => {
    if (fatalCode) {
      return;
    }
    try {
      await processPart(job, part);
    } catch (error) {
      const code = classifyFailure(error, job.logError);
      failures.push({ code, part });
      // A lost connection also explains any timeout beside it.
      if (!isContentFailure(code) && fatalCode !== 'offline') {
        fatalCode = code;
      }
    }
  });

  if (failures.length === 0) {
    return null;
  }
  const code = fatalCode ?? failures[0].code;
  const matchingFailures = failures.filter((failure) => failure.code === code);
  return { code, parts: matchingFailures.map((failure) => failure.part) };
}
