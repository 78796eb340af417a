import { createHash, randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

import { openSqlJsConnection } from './openSqlJsConnection';
import { createFakeApiClient } from '../dev/fakes/createFakeApiClient';
import { createFakeAudioRecorderService } from '../dev/fakes/createFakeAudioRecorderService';
import { createFakeDatePickerService } from '../dev/fakes/createFakeDatePickerService';
import { createFakeDeviceServices } from '../dev/fakes/createFakeDeviceServices';
import { createFakeDocumentService } from '../dev/fakes/createFakeDocumentService';
import { createFakeKeyValueStorage } from '../dev/fakes/createFakeKeyValueStorage';
import { createFakeMediaFileService } from '../dev/fakes/createFakeMediaFileService';
import { createFakePackageFileService } from '../dev/fakes/createFakePackageFileService';
import { createFakePhotoService } from '../dev/fakes/createFakePhotoService';
import { createFakeSoundPlayerService } from '../dev/fakes/createFakeSoundPlayerService';
import { createFakeSourceFileService } from '../dev/fakes/createFakeSourceFileService';
import { applySeed } from '../dev/seeds/applySeed';
import { createRuntime } from '../src/core/createRuntime';
import { applyLocalePreferences } from '../src/platform/i18n/applyLocalePreferences';

/** @typedef {import('../src/platform/services/createDeviceServices').Services} Services */

/**
 * @param {Partial<Services>} [overrides]
 * @returns {Promise<Services>} The services of a phone on which the app never ran.
 */
export async function createTestServices(overrides) {
  const connection = await openSqlJsConnection();
  const fileSystem = new Map();
  return {
    ...createFakeDeviceServices(),
    apiClient: createFakeApiClient(fileSystem),
    audioRecorder: createFakeAudioRecorderService(fileSystem),
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    connectivityStore: createStore(() => ({ isOnline: true })),
    createId: randomUUID,
    datePicker: createFakeDatePickerService(),
    documents: createFakeDocumentService(fileSystem),
    fileSystem,
    foregroundStore: createStore(() => ({ isForeground: true })),
    getLocalePreferences: () => ({
      languageTags: ['en-US'],
      uses24HourClock: true,
      firstWeekday: 1,
    }),
    keyValueStorage: createFakeKeyValueStorage(),
    loadFonts: async () => {},
    logError: console.error,
    mediaFiles: createFakeMediaFileService(fileSystem),
    openSqliteConnection: async () => connection,
    packageFiles: createFakePackageFileService(fileSystem, openSqlJsConnection),
    photos: createFakePhotoService(fileSystem),
    soundPlayer: createFakeSoundPlayerService(),
    sourceFiles: createFakeSourceFileService(fileSystem),
    ...overrides,
  };
}

/**
 * Creates a runtime that is not started. To simulate a kill and a relaunch, pass it to
 * `createRuntime`, which reopens the same stored data.
 *
 * @param {import('../dev/seeds/applySeed').Seed} [seed]
 * @param {Partial<Services>} [serviceOverrides]
 * @returns {Promise<import('../src/core/createRuntime').Runtime>}
 */
export async function createTestRuntime(seed = {}, serviceOverrides = {}) {
  const services = await createTestServices(serviceOverrides);
  applyLocalePreferences(services.getLocalePreferences());
  const runtime = await createRuntime(services);
  await applySeed(runtime, seed);
  return runtime;
}

/**
 * @param {Pick<import('../src/core/createRuntime').Runtime, 'database'>} runtime
 * @param {string} sql
 * @param {unknown[]} [parameters]
 * @returns {Promise<object[]>}
 */
export function selectRows({ database }, sql, parameters) {
  return database.runRead((connection) => connection.getAllAsync(sql, parameters));
}
