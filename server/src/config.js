import { existsSync, statSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from './errors.js';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

const positiveInteger = z.coerce.number().int().positive();
const modelBaseUrl = z.url({ protocol: /^https?$/ }).regex(/\/v1\/?$/, 'must end in /v1');
const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const trustProxy = z
  .string()
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value.split(/\s*,\s*/)))
  .refine(
    (value) => typeof value === 'number' || z.array(proxyAddress).safeParse(value).success,
    'must be a number of proxies, or a comma-separated list of their addresses or subnets',
  );
const directoryPath = z
  .string()
  .refine((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory(), 'not a directory');

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: trustProxy.default(0),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_SECRET: z.string().min(16).optional(),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(5000),
  DAILY_TOKEN_BUDGET: positiveInteger.default(20_000_000),
  ORAL_BUDGET_PERCENT: z.coerce.number().int().min(0).max(99).default(10),
  UPLOAD_MEMORY_MB: positiveInteger.min(64).default(256),
  // The app times out 60 s after its upload ends.
  RESPONSE_TIMEOUT_MS: positiveInteger.max(59_000).default(55_000),
  LLM_BASE_URL: modelBaseUrl.optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
  LLM_CONCURRENCY: positiveInteger.default(4),
  VISION_MODEL: z.string().optional(),
  SPEECH_BASE_URL: modelBaseUrl.optional(),
  SPEECH_MODEL: z.string().optional(),
  SPEECH_API_KEY: z.string().optional(),
  SPEECH_CONCURRENCY: positiveInteger.default(1),
  OCR_DATA_DIRECTORY: directoryPath.optional(),
});

export const SETTING_NAMES = Object.keys(configSchema.shape);

/** Each key requires the setting that is its value. */
const DEPENDENT_SETTINGS = {
  LLM_BASE_URL: 'LLM_MODEL',
  SPEECH_BASE_URL: 'SPEECH_MODEL',
  VISION_MODEL: 'LLM_BASE_URL',
};

/** @typedef {z.infer<typeof configSchema>} Config */

/**
 * Returns the environment, completed from server/.env. An empty value counts as unset.
 *
 * @returns {Record<string, string>}
 */
export function readEnvironment() {
  if (existsSync(ENV_FILE_URL)) {
    process.loadEnvFile(ENV_FILE_URL);
  }
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/**
 * Validates `settings` and applies the defaults.
 *
 * @param {Record<string, string | number | undefined>} settings
 * @param {(keyof Config)[]} [requiredNames]
 * @returns {Config}
 * @throws {StartupError} Naming every invalid or missing setting.
 */
export function parseConfig(settings, requiredNames = []) {
  const { data: config, error } = configSchema.safeParse(settings);
  const dependentNames = Object.keys(DEPENDENT_SETTINGS)
    .filter((name) => settings[name] !== undefined)
    .map((name) => DEPENDENT_SETTINGS[name]);
  const missingNames = [...new Set([...requiredNames, ...dependentNames])].filter(
    (name) => settings[name] === undefined,
  );
  const errorMessages = [
    ...missingNames.map((name) => `${name} is required`),
    ...(error?.issues ?? []).map((issue) => `${issue.path[0]} is invalid (${issue.message})`),
  ];
  if (errorMessages.length > 0) {
    throw new StartupError(errorMessages.join('; '));
  }
  return config;
}

/**
 * Validates `settings` for `npm start`, which has no fakes and no default addresses.
 *
 * @param {Record<string, string | undefined>} settings
 * @returns {Config}
 * @throws {StartupError}
 */
export function parseProductionConfig(settings) {
  const config = parseConfig(settings, [
    'DATABASE_URL',
    'RATE_LIMIT_SECRET',
    'LLM_BASE_URL',
    'LLM_MODEL',
    'SPEECH_BASE_URL',
    'SPEECH_MODEL',
  ]);
  if (!config.OCR_DATA_DIRECTORY && !config.VISION_MODEL) {
    throw new StartupError('OCR_DATA_DIRECTORY or VISION_MODEL is required');
  }
  return config;
}
