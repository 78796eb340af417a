import { gzipSync } from 'node:zlib';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startIsolatedServer } from '../../dev/startIsolatedServer.js';
import { LIMITS } from '../../src/contract.js';
import { expectProblem } from '../support/assertions.js';
import { postGenerate, postOral, postPdf } from '../support/requests.js';
import { M4A_HEADER } from '../support/samples.js';

let server;

beforeAll(async () => {
  server = await startIsolatedServer();
});

afterAll(() => server.close());

describe('routing', () => {
  test.each(['/unknown', '/GENERATE', '/generate/', '/%zz'])(
    'POST %s is not_found',
    async (path) => {
      expectProblem(await request(server.url).post(path).send({}), 404, 'not_found');
    },
  );

  test('GET /generate is method_not_allowed', async () => {
    const response = await request(server.url).get('/generate');

    expectProblem(response, 405, 'method_not_allowed');
    expect(response.headers.allow).toBe('POST');
  });

  test('a response may not be cached', async () => {
    expect((await postGenerate(server)).headers['cache-control']).toBe('no-store');
  });

  test('no other origin is allowed', async () => {
    const response = await postGenerate(server).set('Origin', 'http://localhost:8081');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('a JSON body', () => {
  test.each([
    ['no chunkId', { chunkId: undefined }, 'chunkId'],
    ['blank text', { text: ' \n ' }, 'text'],
    ['a number as text', { text: 42 }, 'text'],
    ['neither text nor images', { text: undefined }, 'text and images'],
    ['both text and images', { images: ['AAAA'] }, 'text and images'],
    ['a data URL as an image', { text: undefined, images: ['data:image/png;base64,AA'] }, 'images'],
    ['a language name', { language: 'French, please' }, 'language'],
    ['an incomplete language tag', { language: 'en-a' }, 'language'],
    ['an unknown property', { userId: 1 }, 'additional properties'],
  ])('with %s is invalid_request', async (description, fields, expectedDetail) => {
    const response = await postGenerate(server, fields);

    expectProblem(response, 400, 'invalid_request');
    expect(response.body.detail).toContain(expectedDetail);
  });

  test.each([
    ['is malformed', 'json', '{"text": '],
    ['is an array', 'json', '[]'],
    ['is empty', 'json', ''],
    ['has another content type', 'text', 'notes'],
    ['has another charset', 'application/json; charset=utf-7', '{"images":["AAAA"]}'],
  ])('that %s is invalid_request', async (description, type, body) => {
    const response = await request(server.url).post('/ocr').type(type).send(body);

    expectProblem(response, 400, 'invalid_request');
  });

  test('that is absent is invalid_request', async () => {
    expectProblem(await request(server.url).post('/ocr'), 400, 'invalid_request');
  });

  test('that is compressed is rejected', async () => {
    const response = await fetch(`${server.url}/ocr`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync('{"images":["AAAA"]}'),
    });

    expect(await response.json()).toMatchObject({ code: 'invalid_request' });
  });

  test('with text of the maximum length is accepted', async () => {
    const text = '[{a, '.repeat(LIMITS.maxChunkLength / 5);

    expect((await postGenerate(server, { text })).status).toBe(200);
  });

  test.each([
    ['one character too many', { text: 'a'.repeat(LIMITS.maxChunkLength + 1) }],
    ['21 images', { text: undefined, images: Array(21).fill('AAAA') }],
    ['100,000 values', { padding: Array(100_000).fill({}) }],
  ])('with %s is payload_too_large', async (description, fields) => {
    expectProblem(await postGenerate(server, fields), 413, 'payload_too_large');
  });
});

describe('a multipart body', () => {
  test('with a text field instead of the file is invalid_request', async () => {
    const response = await request(server.url).post('/pdf').field('file', '%PDF-1.7');

    expectProblem(response, 400, 'invalid_request');
  });

  test('with a second file is invalid_request', async () => {
    const response = await postOral(server).attach('audio', M4A_HEADER, 'second.m4a');

    expectProblem(response, 400, 'invalid_request');
  });

  test('that is truncated is invalid_request', async () => {
    const response = await request(server.url)
      .post('/pdf')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF');

    expectProblem(response, 400, 'invalid_request');
  });

  test.each(['0', '1.5', 'first'])('with firstPage %s is invalid_request', async (firstPage) => {
    const response = await postPdf(server, Buffer.from('%PDF'), { firstPage });

    expectProblem(response, 400, 'invalid_request');
  });

  test('with a blank referenceAnswer is invalid_request', async () => {
    expectProblem(await postOral(server, { referenceAnswer: ' ' }), 400, 'invalid_request');
  });

  test('with a referenceAnswer of 5,000 four-byte characters is accepted', async () => {
    expect((await postOral(server, { referenceAnswer: '𠀀'.repeat(5000) })).status).toBe(200);
  });

  test('with a file of the maximum size is accepted', async () => {
    const audio = Buffer.concat([M4A_HEADER], LIMITS.maxAudioBytes);

    expect((await postOral(server, { audio })).status).toBe(200);
  });

  test('with a file one byte too large is payload_too_large', async () => {
    const audio = Buffer.concat([M4A_HEADER], LIMITS.maxAudioBytes + 1);

    expectProblem(await postOral(server, { audio }), 413, 'payload_too_large');
  });
});
