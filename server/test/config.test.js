import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseConfig, parseProductionConfig, SETTING_NAMES } from '../src/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/unlatch',
  RATE_LIMIT_SECRET: '0123456789abcdef',
  LLM_BASE_URL: 'http://127.0.0.1:8080/v1',
  LLM_MODEL: 'language-model',
  SPEECH_BASE_URL: 'http://127.0.0.1:8082/v1',
  SPEECH_MODEL: 'speech-model',
};
const PRODUCTION_SETTINGS = { ...REQUIRED_SETTINGS, VISION_MODEL: 'vision-model' };

test.each(Object.keys(REQUIRED_SETTINGS))('production requires %s', (name) => {
  expect(() => parseProductionConfig({ ...PRODUCTION_SETTINGS, [name]: undefined })).toThrow(
    `${name} is required`,
  );
});

test('production requires a way to read other languages', () => {
  expect(() => parseProductionConfig(REQUIRED_SETTINGS)).toThrow(
    'OCR_DATA_DIRECTORY or VISION_MODEL is required',
  );
});

test('LLM_BASE_URL requires LLM_MODEL in development too', () => {
  expect(() => parseConfig({ LLM_BASE_URL: REQUIRED_SETTINGS.LLM_BASE_URL })).toThrow(
    'LLM_MODEL is required',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/unlatch'],
  ['PORT', 'http'],
  ['LLM_BASE_URL', 'http://127.0.0.1:8080'],
  ['LLM_CONCURRENCY', '0'],
  ['RATE_LIMIT_SECRET', 'short'],
  ['RESPONSE_TIMEOUT_MS', '60000'],
  ['TRUST_PROXY', 'true'],
  ['OCR_DATA_DIRECTORY', 'missing-directory'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(`${name} is invalid`);
});

test.each([
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ['DAILY_TOKEN_BUDGET', '1000', 1000],
  [
    'DATABASE_URL',
    'postgres:///unlatch?host=/run/postgresql',
    'postgres:///unlatch?host=/run/postgresql',
  ],
])('accepts %s=%s', (name, value, expected) => {
  expect(parseConfig({ [name]: value })[name]).toEqual(expected);
});

test('.env.example lists every setting with its default', () => {
  const example = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
  const defaults = parseConfig({});

  const missingNames = SETTING_NAMES.filter(
    (name) => !example.includes(`${name}=${defaults[name] ?? ''}`),
  );

  expect(missingNames).toEqual([]);
});
