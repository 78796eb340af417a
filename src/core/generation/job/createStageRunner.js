import { classifyFailure, isContentError } from './failures';
import { MAX_REQUESTS_IN_FLIGHT } from '../requests/createEndpointQueue';

/** So many parts in a row time out because of the server, not because of their content. */
const OUTAGE_TIMEOUT_COUNT = MAX_REQUESTS_IN_FLIGHT;
const MAX_TIMEOUT_COUNT = 2 * OUTAGE_TIMEOUT_COUNT;

/** @typedef {import('./runSourceJob').Job} Job */
/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */
/** @typedef {{ id: string | number, errorCode?: string | null }} Part A page, chunk or page range. */

/**
 * One kind of work of a job.
 *
 * @typedef {object} Stage
 * @property {number} concurrency
 * @property {(connection: Connection, job: Job, options: { maxCount: number, isDescending: boolean })
 *   => Promise<Part[]>} listParts The parts that wait for it, including those in progress.
 * @property {(job: Job, part: Part) => Promise<void>} processPart Commits the part's result.
 * @property {(connection: Connection, part: Part, error: Error) => Promise<void>} [savePartFailure]
 *   Without it, any failure stops the stage.
 */

/**
 * Runs the parts of a stage, and decides whose fault each failure is. A content failure fails its
 * part, and the stage continues. Any other failure stops the stage and fails no part.
 *
 * A timeout can be either. It fails its part if a part that started later succeeds, if the part has
 * failed that way before, or if fewer than four such parts remain at the end.
 *
 * @param {Job} job
 * @param {Stage} stage
 * @returns {{
 *   startTasks: () => Promise<Promise<void>[]>,
 *   finishStage: () => Promise<{ stopCode: string | null, contentCode: string | null }>,
 * }} A task never rejects. `finishStage` is called once all tasks have settled.
 */
export function createStageRunner(job, stage) {
  const { database, logError } = job;
  // Each part is tried once per job, also if its failure leaves it in the stage's list.
  const unfinishedIds = new Set();
  let runningCount = 0;
  let startedCount = 0;
  let lastSuccessIndex = -1;
  let timeouts = [];
  let stopCode = null;
  let contentCode = null;

  function failPart({ part, error }) {
    contentCode ??= error.code;
    return database.runTransaction((connection) => stage.savePartFailure(connection, part, error));
  }

  async function failConfirmedTimeouts() {
    const isConfirmed = ({ part, startIndex }) =>
      startIndex < lastSuccessIndex || part.errorCode === 'timeout';
    const confirmedTimeouts = timeouts.filter(isConfirmed);
    timeouts = timeouts.filter((timeout) => !isConfirmed(timeout));
    await Promise.all(confirmedTimeouts.map(failPart));
  }

  async function runPart(part, startIndex) {
    try {
      await stage.processPart(job, part);
      unfinishedIds.delete(part.id);
      lastSuccessIndex = Math.max(lastSuccessIndex, startIndex);
    } catch (error) {
      if (!stage.savePartFailure || !isContentError(error)) {
        throw error;
      }
      if (error.code === 'timeout') {
        timeouts.push({ part, error, startIndex });
      } else {
        await failPart({ part, error });
      }
    }
    await failConfirmedTimeouts();
  }

  function startTask(part) {
    unfinishedIds.add(part.id);
    runningCount++;
    return runPart(part, startedCount++)
      .catch((error) => {
        stopCode ??= classifyFailure(error, logError);
      })
      .finally(() => runningCount--);
  }

  async function startTasks() {
    const freeCount =
      Math.min(stage.concurrency, MAX_TIMEOUT_COUNT - timeouts.length) - runningCount;
    if (stopCode || freeCount <= 0) {
      return [];
    }
    // Copied first: a part that finishes during the read can still be in its result.
    const skippedIds = new Set(unfinishedIds);
    // After a timeout, parts from the other end tell a run of slow parts from an outage.
    const options = { maxCount: skippedIds.size + freeCount, isDescending: timeouts.length > 0 };
    const parts = await database.runRead((connection) => stage.listParts(connection, job, options));
    const newParts = parts.filter((part) => !skippedIds.has(part.id)).slice(0, freeCount);
    return stopCode ? [] : newParts.map(startTask);
  }

  async function finishStage() {
    if (timeouts.length >= OUTAGE_TIMEOUT_COUNT) {
      stopCode ??= 'timeout';
    }
    if (!stopCode) {
      await Promise.all(timeouts.map(failPart));
    }
    return { stopCode, contentCode };
  }

  return { startTasks, finishStage };
}
