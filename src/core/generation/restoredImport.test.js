import { restoreBackupText, writeBackupText } from '../../../test/backupHelpers';
import {
  advanceQueue,
  createTextPages,
  getSourceRow,
  importPdf,
  importPhotos,
  launchQueue,
  pickFile,
  selectValues,
} from '../../../test/generationTestUtils';
import { HOUR_MS } from '../../platform/time/timeUnits';

const ROUND_TRIP_MS = 1000;
const SCANNED_PAGES = createTextPages(12).map((page) => ({ ...page, isScan: true }));
const FILE_OPTIONS = { fingerprint: 'scan' };

let runtime;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  runtime = await launchQueue();
  runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
});

async function restoreOnNewPhone(backupText) {
  const newRuntime = await launchQueue();
  await restoreBackupText(newRuntime, backupText);
  await advanceQueue();
  return newRuntime;
}

describe('a scan that was backed up while its pages were being read', () => {
  let courseId;
  let backupText;

  beforeEach(async () => {
    ({ courseId } = await importPdf(runtime, SCANNED_PAGES, FILE_OPTIONS));
    await advanceQueue(ROUND_TRIP_MS);
    backupText = await writeBackupText(runtime);
  });

  test('finishes on the phone that still has the file', async () => {
    await advanceQueue(ROUND_TRIP_MS);

    await restoreBackupText(runtime, backupText);
    await advanceQueue(HOUR_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('fails with source_missing on another phone', async () => {
    const newRuntime = await restoreOnNewPhone(backupText);

    expect(await getSourceRow(newRuntime)).toMatchObject({
      status: 'failed',
      errorCode: 'source_missing',
    });
  });

  test('finishes there once the file is added again', async () => {
    const newRuntime = await restoreOnNewPhone(backupText);
    const source = await pickFile(newRuntime, SCANNED_PAGES, FILE_OPTIONS);

    await newRuntime.generationQueue.addSource(courseId, source, Date.now());
    await advanceQueue();

    expect(await selectValues(newRuntime, 'SELECT status FROM sources')).toEqual(['ready']);
  });
});

test('a photo that was unread in a backup is named, so that it can be replaced', async () => {
  await importPhotos(runtime, [SCANNED_PAGES[0].text]);

  const newRuntime = await restoreOnNewPhone(await writeBackupText(runtime));

  expect(await selectValues(newRuntime, 'SELECT errorCode FROM source_pages')).toEqual([
    'image_missing',
  ]);
});
