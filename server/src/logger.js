import pino from 'pino';

const SYSTEM_ERROR_CODE_PATTERN = /^[A-Z0-9_]+$/;

function getStackFrames({ stack = '', message }) {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
}

// Parsers and model servers quote their input in messages, so `message` is never serialized.
function serializeError(error) {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return {
    type: error.constructor.name,
    code: SYSTEM_ERROR_CODE_PATTERN.test(error.code) ? error.code : undefined,
    status: error.status,
    stackFrames: getStackFrames(error),
    cause: serializeError(error.cause),
  };
}

/**
 * Creates a JSON logger. Pass errors under the key `error`, which omits their messages.
 *
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] Standard output by default.
 * @returns {import('pino').Logger}
 */
export function createLogger(level, destination) {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { error: serializeError },
    },
    destination,
  );
}
