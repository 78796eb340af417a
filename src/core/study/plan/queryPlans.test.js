import { loadStudyOverview } from './loadStudyOverview';
import { loadStudyQueue } from './studyQueues';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { submitAnswer } from '../submitAnswer';

const NOW = new Date(2027, 2, 10, 12).getTime();
const SEED = { courses: [{ items: [{ id: 'due', dueDate: '2027-03-10' }, {}] }] };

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
  expect(plans.join('\n')).not.toContain('SCAN');
});

test.each(['scheduled', 'practice', 'extraNew'])(
  'the %s queue reads items in index order, without a sort',
  async (kind) => {
    const plans = await listQueryPlans(({ connection, options }) =>
      loadStudyQueue(connection, kind, options),
    );

    const itemPlans = plans.filter((plan) => /^(SEARCH|SCAN) items USING INDEX/.test(plan));
    expect(itemPlans).not.toHaveLength(0);
    expect(itemPlans.join('\n')).not.toContain('TEMP B-TREE');
  },
);

test('the overview counts due items without reading their rows', async () => {
  const plans = await listQueryPlans(({ connection, options }) =>
    loadStudyOverview(connection, options),
  );

  expect(plans.join('\n')).toContain('SEARCH items USING COVERING INDEX items_due');
});
