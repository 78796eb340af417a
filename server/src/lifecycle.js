import { StartupError } from './errors.js';

/**
 * Runs the body of an entry point. A `StartupError` is printed as one line, with exit code 1.
 *
 * @param {() => Promise<void>} main
 * @returns {Promise<void>}
 */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(`Cannot start: ${error.message}`);
    process.exitCode = 1;
  }
}

/**
 * Resolves at the first SIGTERM or SIGINT. Later ones are ignored, because npm forwards a signal
 * that the terminal has already sent to the whole process group.
 *
 * @returns {Promise<void>}
 */
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
