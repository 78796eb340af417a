import { Piscina } from 'piscina';
import { ApiError } from '../errors.js';

const IDLE_TIMEOUT_MS = 60_000;
// Longer than the app's 60 s timeout: it only ends a hung task whose client never disconnects.
const DEFAULT_TASK_TIMEOUT_MS = 90_000;
// Lets the main thread answer requests while the workers occupy every core. Only Linux applies a
// nice value to one thread; on macOS it would slow the whole process.
const NICE_INCREMENT = process.platform === 'linux' ? 5 : 0;

/**
 * @typedef {object} WorkerPool
 * @property {(task: object, signal?: AbortSignal) => Promise<any>} runTask An abort terminates the
 *   task's thread and rejects with `signal.reason`.
 * @property {() => number} getIdleWorkerCount
 * @property {() => Promise<void>} close
 */

/**
 * Creates a thread pool that starts with its first task. The task scheduler bounds its callers.
 *
 * @param {URL} workerUrl Module whose default export comes from `createTaskHandler`.
 * @param {{ workerCount: number, taskTimeoutMs?: number }} options
 * @returns {WorkerPool}
 */
export function createWorkerPool(
  workerUrl,
  { workerCount, taskTimeoutMs = DEFAULT_TASK_TIMEOUT_MS },
) {
  let piscina;
  let pendingTaskCount = 0;

  async function runTask(task, signal) {
    piscina ??= startPiscina(workerUrl, workerCount);

    const timeoutController = new AbortController();
    const timeoutId = setTimeout(() => {
      timeoutController.abort(new Error(`Worker task exceeded taskTimeoutMs of ${taskTimeoutMs}`));
    }, taskTimeoutMs);
    const taskSignal = AbortSignal.any([timeoutController.signal, signal].filter(Boolean));

    pendingTaskCount += 1;
    try {
      const { result, apiError } = await piscina.run(task, { signal: taskSignal });
      if (apiError) {
        throw new ApiError(apiError.code, apiError.detail);
      }
      return result;
    } catch (error) {
      throw taskSignal.aborted ? taskSignal.reason : error;
    } finally {
      pendingTaskCount -= 1;
      clearTimeout(timeoutId);
    }
  }

  return {
    runTask,
    getIdleWorkerCount: () => Math.max(0, workerCount - pendingTaskCount),
    async close() {
      await piscina?.destroy();
    },
  };
}

/**
 * Wraps a worker's function so that an ApiError reaches `runTask` with its code, which the
 * structured clone of a thrown error would drop. Any other error may have left WebAssembly memory
 * corrupt, so it is rethrown as uncaught: the thread ends, and the task rejects with the error.
 *
 * @param {(task: any) => Promise<unknown>} executeTask
 * @returns {(task: any) => Promise<object>}
 */
export function createTaskHandler(executeTask) {
  return async (task) => {
    try {
      return { result: await executeTask(task) };
    } catch (error) {
      if (error instanceof ApiError) {
        return { apiError: { code: error.code, detail: error.message } };
      }
      return new Promise(() => {
        setImmediate(() => {
          throw error;
        });
      });
    }
  };
}

function startPiscina(workerUrl, workerCount) {
  const piscina = new Piscina({
    filename: workerUrl.href,
    // Piscina replaces a terminated thread only up to minThreads. With 0, queued tasks would stall.
    minThreads: 1,
    maxThreads: workerCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    niceIncrement: NICE_INCREMENT,
    stricterFIFO: true,
    // A thread that blocks in Atomics.wait between tasks never collects its garbage.
    atomics: 'disabled',
  });
  // Emitted when an idle thread crashes or a reply arrives after its task's abort. No request is
  // affected, and the message must not be logged, because it quotes the reply: a student's text.
  piscina.on('error', () => {});
  return piscina;
}
