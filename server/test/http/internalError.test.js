import { expect, onTestFinished, test } from 'vitest';
import { startIsolatedServer } from '../../dev/startIsolatedServer.js';
import { createLogger } from '../../src/logger.js';
import { expectProblem } from '../support/assertions.js';
import { postGenerate } from '../support/requests.js';

const PRIVATE_TEXT = 'private notes';

async function sendFailingRequest() {
  const logLines = [];
  const message = `Cannot parse:\n    at ${PRIVATE_TEXT}`;
  const server = await startIsolatedServer({
    logger: createLogger('error', { write: (line) => logLines.push(line) }),
    fakeLanguageModel: {
      completeJson() {
        throw new TypeError(message, { cause: new Error(message) });
      },
    },
  });
  onTestFinished(server.close);
  const response = await postGenerate(server);
  await expect.poll(() => logLines).toHaveLength(1);
  return { response, logLine: logLines[0] };
}

test('an unexpected error is internal_error, without its message', async () => {
  const { response } = await sendFailingRequest();

  expectProblem(response, 500, 'internal_error');
  expect(response.text).not.toContain(PRIVATE_TEXT);
});

test('the log has the type and stack of an unexpected error, without its message', async () => {
  const { logLine } = await sendFailingRequest();

  expect(JSON.parse(logLine).error).toMatchObject({
    type: 'TypeError',
    stackFrames: expect.arrayContaining([expect.stringContaining('completeJson')]),
  });
  expect(logLine).not.toContain(PRIVATE_TEXT);
});
