import { request as createHttpRequest } from 'node:http';
import request from 'supertest';
import { onTestFinished } from 'vitest';
import { COURSE_TEXT, M4A_HEADER, SENTENCES } from './samples.js';

/** @typedef {{ url: string }} Server */

/**
 * @param {Server} server
 * @param {object} [fields] Replace those of a valid request.
 * @returns {import('supertest').Test}
 */
export function postGenerate(server, fields) {
  return request(server.url)
    .post('/generate')
    .send({ courseId: 'course', chunkId: 'chunk', language: 'en', text: COURSE_TEXT, ...fields });
}

/**
 * @param {Server} server
 * @param {Buffer} pdfBuffer
 * @param {object} [fields]
 * @returns {import('supertest').Test}
 */
export function postPdf(server, pdfBuffer, { fileName = 'course.pdf', ...fields } = {}) {
  return request(server.url).post('/pdf').field(fields).attach('file', pdfBuffer, fileName);
}

/**
 * @param {Server} server
 * @param {Buffer} fileBuffer
 * @param {object} [fields]
 * @returns {import('supertest').Test}
 */
export function postDocument(server, fileBuffer, { fileName = 'file', ...fields } = {}) {
  return request(server.url).post('/document').field(fields).attach('file', fileBuffer, fileName);
}

/**
 * @param {Server} server
 * @param {string} ticket
 * @returns {import('supertest').Test}
 */
export function postQueue(server, ticket) {
  return request(server.url).post('/queue').send({ ticket });
}

/**
 * @param {Server} server
 * @param {Buffer[]} imageBuffers
 * @param {object} [fields]
 * @returns {import('supertest').Test}
 */
export function postOcr(server, imageBuffers, fields) {
  const images = imageBuffers.map((buffer) => buffer.toString('base64'));
  return request(server.url)
    .post('/ocr')
    .send({ images, ...fields });
}

/**
 * @param {Server} server
 * @param {object} [fields] Replace those of a valid request.
 * @returns {import('supertest').Test}
 */
export function postOral(server, { audio = M4A_HEADER, fileName = 'answer.m4a', ...fields } = {}) {
  const pendingRequest = request(server.url)
    .post('/oral')
    .field({
      prompt: 'Explain mitochondria.',
      language: 'en',
      referenceAnswer: SENTENCES[1],
      ...fields,
    });
  return audio ? pendingRequest.attach('audio', audio, fileName) : pendingRequest;
}

/**
 * Sends the headers of a multipart upload and none of its body. It is destroyed after the test.
 *
 * @param {Server} server
 * @param {string} path
 * @param {number} declaredBytes
 * @returns {import('node:http').ClientRequest}
 */
export function startUpload(server, path, declaredBytes) {
  const upload = createHttpRequest(server.url + path, {
    method: 'POST',
    headers: { 'Content-Length': declaredBytes, 'Content-Type': 'multipart/form-data; boundary=x' },
  });
  // Destroying an unanswered request emits ECONNRESET.
  upload.on('error', () => {});
  upload.flushHeaders();
  onTestFinished(() => upload.destroy());
  return upload;
}

/**
 * Sends `pendingRequest` without waiting for its response.
 *
 * @param {import('supertest').Test} pendingRequest
 * @returns {{ response: Promise<import('supertest').Response>, disconnect: () => void }}
 */
export function sendInBackground(pendingRequest) {
  const response = new Promise((resolve) => {
    pendingRequest.end((error, result) => resolve(result ?? error));
  });
  return { response, disconnect: () => void pendingRequest.abort() };
}
