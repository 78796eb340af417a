import { createTestRuntime } from '../../../../test/createTestRuntime';
import { submitAnswer } from '../submitAnswer';
import { listEarningCourseIds } from './earningRepository';
import { listExtraNewEntries } from './listNewEntries';
import { loadDailyPlan } from './loadDailyPlan';
import { listDueEntries, listPracticeEntries } from './studyQueueRepository';

const NOW = new Date(2027, 2, 10, 12).getTime();
const SEED = {
  courses: [{ examDate: '2027-03-20', items: [{ id: 'due', dueDate: '2027-03-10' }, {}] }],
};

/** Returns the query plan of every statement that `runAction` executes, one string each. */
async function listQueryPlans(runAction) {
  const runtime = await createTestRuntime(SEED);
  const connection = await runtime.openSqliteConnection();
  const options = { now: NOW, settings: runtime.settingsStore.getState(), includesOral: false };
  const spies = ['runAsync', 'getFirstAsync', 'getAllAsync'].map((methodName) =>
    jest.spyOn(connection, methodName),
  );

  await runAction({ runtime, connection, options });

  const statements = spies.flatMap((spy) => spy.mock.calls);
  return Promise.all(
    statements.map(async ([sql, parameters]) => {
      const steps = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      return steps.map((step) => step.detail).join('\n');
    }),
  );
}

test('submitting an answer scans no table', async () => {
  const session = { id: 'session', kind: 'study', startedAt: NOW };

  const plans = await listQueryPlans(({ runtime }) =>
    submitAnswer(runtime, { itemId: 'due', session, grade: 4, studySeconds: 1 }, NOW),
  );

  expect(plans.join('\n')).toContain('SEARCH ledger_entries');
  // `streak` is a common table expression that holds only the days of the current streak.
  expect(plans.join('\n')).not.toMatch(/SCAN (?!streak)/);
});

test.each([
  ['due', listDueEntries],
  ['practice', listPracticeEntries],
])('%s items are read in index order, without a sort', async (_, listEntries) => {
  const plans = await listQueryPlans(({ connection, options }) =>
    listEntries(connection, options, 20),
  );

  const itemPlans = plans.filter((plan) => /^(SEARCH|SCAN) items USING INDEX/.test(plan));
  expect(itemPlans).not.toHaveLength(0);
  // A sort by the last term covers only the few items that share a sortOrder.
  expect(itemPlans.join('\n')).not.toMatch(/TEMP B-TREE(?! FOR LAST TERM)/);
});

test("a course's new items are found through items_new", async () => {
  const plans = await listQueryPlans(({ connection, options }) =>
    listExtraNewEntries(connection, options, 20),
  );

  expect(plans.at(-1)).toContain('SEARCH items USING INDEX items_new (courseId=?)');
  expect(plans.join('\n')).not.toContain('SCAN items');
});

test('strict mode finds the courses that can earn without reading a new deck', async () => {
  const settings = { isStrictModeEnabled: true, strictModeEndsAt: null };

  const [plan] = await listQueryPlans(({ connection, options }) =>
    listEarningCourseIds(connection, { ...options, settings, isEarningOnly: true }),
  );

  expect(plan).toContain('items_by_earning (courseId=? AND type=? AND isCheckable=? AND <expr><?)');
});

test.each(['items_due', 'items_by_first_answer'])(
  'the plan counts from %s alone',
  async (indexName) => {
    const plans = await listQueryPlans(({ connection, options }) =>
      loadDailyPlan(connection, options),
    );

    expect(plans).toContainEqual(
      expect.stringMatching(`^SEARCH items USING COVERING INDEX ${indexName}`),
    );
  },
);
