import { once } from 'node:events';
import { expect, test } from 'vitest';
import { LIMITS } from '../../src/contract.js';
import { postGenerate, postOral, startUpload } from '../support/requests.js';
import { M4A_HEADER } from '../support/samples.js';
import { startServers } from '../support/startServers.js';

const MEGABYTE = 1024 * 1024;
const SETTINGS = { UPLOAD_MEMORY_MB: 64 };
const HALF_CAPACITY_BYTES = 32 * MEGABYTE;
const AUDIO_BUFFER = Buffer.concat([M4A_HEADER], 100 * 1024);

async function uploadRecording(server) {
  // Without keep-alive, the server closes the socket while a rejected body is still being written.
  return (await postOral(server, { audio: AUDIO_BUFFER }).set('Connection', 'keep-alive')).status;
}

/** Starts three uploads of which two fit, and waits for the rejection of the other. */
async function fillUploadMemory(server) {
  const uploads = Array.from({ length: 3 }, () => startUpload(server, '/pdf', HALF_CAPACITY_BYTES));
  const [errorResponse] = await Promise.any(uploads.map((upload) => once(upload, 'response')));
  return { uploads, errorResponse };
}

test.each([
  ['/generate', LIMITS.maxJsonBodyBytes + 1],
  ['/ocr', LIMITS.maxJsonBodyBytes + 1],
  ['/pdf', LIMITS.maxPdfBytes + MEGABYTE],
  ['/oral', LIMITS.maxAudioBytes + MEGABYTE],
])('%s rejects %i declared bytes before the body is sent', async (path, declaredBytes) => {
  const { server } = await startServers();

  const [response] = await once(startUpload(server, path, declaredBytes), 'response');

  expect(response.statusCode).toBe(413);
});

test('rejects an upload past UPLOAD_MEMORY_MB, with Retry-After', async () => {
  const { server } = await startServers(SETTINGS);

  const { errorResponse } = await fillUploadMemory(server);

  expect(errorResponse.statusCode).toBe(429);
  expect(errorResponse.headers['retry-after']).toBe('2');
});

test('generates from text while the upload memory is full', async () => {
  const { server } = await startServers(SETTINGS);
  await fillUploadMemory(server);

  expect((await postGenerate(server)).status).toBe(200);
});

test('releases the memory of an upload whose client disconnects', async () => {
  const { server } = await startServers(SETTINGS);
  const { uploads } = await fillUploadMemory(server);
  expect(await uploadRecording(server)).toBe(429);

  uploads.forEach((upload) => upload.destroy());

  await expect.poll(() => uploadRecording(server)).toBe(200);
});

test('releases the memory of an answered upload', async () => {
  const { server } = await startServers(SETTINGS);
  const audio = Buffer.concat([M4A_HEADER], LIMITS.maxAudioBytes);

  for (let uploadIndex = 0; uploadIndex < 7; uploadIndex += 1) {
    expect((await postOral(server, { audio })).status).toBe(200);
  }
});
