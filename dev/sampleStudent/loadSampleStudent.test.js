import { loadSampleStudent } from './loadSampleStudent';
import { validateItem } from '../../src/core/courses/itemValidation';
import { loadHomeSummary } from '../../src/core/stats/loadHomeSummary';
import { createTestRuntime, selectRows } from '../../test/createTestRuntime';

const NOW = new Date(2027, 2, 10, 12).getTime();
let runtime;

function loadSummary() {
  const options = { now: NOW, settings: runtime.settingsStore.getState(), includesOral: true };
  return runtime.database.runRead((connection) => loadHomeSummary(connection, options));
}

beforeAll(async () => {
  runtime = await createTestRuntime();
  await loadSampleStudent(runtime, NOW);
});

test('adds only valid items', async () => {
  const rows = await selectRows(runtime, 'SELECT * FROM items');

  const errors = rows.map((row) => validateItem({ ...row, choices: JSON.parse(row.choices) }));

  expect(errors).toEqual(Array(98).fill({}));
});

test('has a 12-day streak', async () => {
  expect((await loadSummary()).streak.dayCount).toBe(12);
});

test.each(['reviewCount', 'newCount'])(
  'has a plan for today with a %s of at least 5',
  async (countName) => {
    expect((await loadSummary()).plan[countName]).toBeGreaterThanOrEqual(5);
  },
);

test('is on track for an exam', async () => {
  expect((await loadSummary()).plan.nextExam.status).toBe('onTrack');
});

test('has a balance equal to the minutes earned less the minutes spent', async () => {
  const [{ netMinutes }] = await selectRows(
    runtime,
    'SELECT SUM(minutesEarned - minutesSpent) AS netMinutes FROM daily_activity',
  );

  expect((await loadSummary()).balanceMinutes).toBe(netMinutes);
});
