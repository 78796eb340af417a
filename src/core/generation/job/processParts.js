import pLimit from 'p-limit';

import { classifyFailure, isContentFailure } from './failures';
import { MAX_REQUESTS_IN_FLIGHT } from '../requests/createEndpointQueue';

/**
 * Processes the pages or chunks of a job in order, four at a time, so that sources share the slots and
 * only four parts are in memory. A failure that is not due to a part's content starts no more parts.
 *
 * @param {import('./runSourceJob').Job} job
 * @param {number[]} partNumbers Page numbers or chunk indexes.
 * @param {(job: import('./runSourceJob').Job, partNumber: number) => Promise<void>} processPart
 * @returns {Promise<{ code: string, partNumbers: number[] } | null>} The most general failure with the
 *   parts that met it, once every started part has settled; null if all succeeded.
 */
export async function processParts(job, partNumbers, processPart) {
  const failures = [];
  let fatalCode = null;

  await pLimit(MAX_REQUESTS_IN_FLIGHT).map(partNumbers, async (partNumber) => {
    if (fatalCode) {
      return;
    }
    try {
      await processPart(job, partNumber);
    } catch (error) {
      const code = classifyFailure(error, job.logError);
      failures.push({ code, partNumber });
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
  return { code, partNumbers: matchingFailures.map((failure) => failure.partNumber) };
}
