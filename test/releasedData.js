import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTestServices } from './createTestRuntime';
import { openSqlJsConnection } from './openSqlJsConnection';
import { createFakeDeviceServices } from '../dev/fakes/createFakeDeviceServices';

// Release 1.0.0 wrote these files with its own code, on the fakes of dev/. Never edit them. It was
// killed at the start of a 30-minute unlock and a Pomodoro run, after 20 pages of a 24-page PDF.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/release-1.0.0');

/** Epoch milliseconds. */
export const RELEASED_DATA_WRITTEN_AT = Date.parse('2027-01-08T12:16:16Z');

/**
 * @param {string} relativePath
 * @returns {Buffer}
 */
export function readReleasedFile(relativePath) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath));
}

/** @returns {ReturnType<typeof openSqlJsConnection>} A copy that is not migrated. */
export function openReleasedDatabase() {
  return openSqlJsConnection(readReleasedFile('unlatch.db'));
}

function listDocumentPaths() {
  return readdirSync(FIXTURE_DIRECTORY, { recursive: true }).filter(
    (relativePath) =>
      relativePath.startsWith('documents/') &&
      statSync(path.join(FIXTURE_DIRECTORY, relativePath)).isFile(),
  );
}

/** @returns {ReturnType<typeof createTestServices>} The services of a phone that ran release 1.0.0. */
export async function createReleasedServices() {
  const connection = await openReleasedDatabase();
  const deviceState = JSON.parse(readReleasedFile('deviceState.json'));
  const deviceStorage = { getItem: (key) => JSON.stringify(deviceState[key]), setItem: () => {} };
  const services = await createTestServices({
    ...createFakeDeviceServices(deviceStorage),
    openSqliteConnection: async () => connection,
  });
  for (const [key, value] of Object.entries(JSON.parse(readReleasedFile('asyncStorage.json')))) {
    await services.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  for (const relativePath of listDocumentPaths()) {
    services.fileSystem.set(`file:///${relativePath}`, readReleasedFile(relativePath));
  }
  return services;
}
