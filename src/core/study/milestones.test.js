import { submitAnswer } from './submitAnswer';
import { createTestRuntime } from '../../../test/createTestRuntime';

const NOW = new Date(2027, 1, 10, 12).getTime();
const NEARLY_MASTERED = { dueDate: '2027-02-10', repetitions: 3, intervalDays: 15 };

/** Answers each item correctly, and resolves to the milestones of each answer. */
async function listMilestonesByAnswer(itemColumns, studyDate) {
  const items = itemColumns.map((columns, index) => ({ id: `item${index}`, ...columns }));
  const dailyActivity = { [studyDate]: { attemptCount: 1 } };
  const runtime = await createTestRuntime({ courses: [{ items }], dailyActivity });
  const session = { id: 'session', kind: 'study', startedAt: NOW };
  const outcomes = await Promise.all(
    items.map(({ id }) =>
      submitAnswer(runtime, { itemId: id, session, grade: 4, studySeconds: 0 }, NOW),
    ),
  );
  return outcomes.map(({ milestones }) => milestones);
}

test('the first answer of a day extends the streak', async () => {
  expect(await listMilestonesByAnswer([{}, {}], '2027-02-09')).toEqual([
    [{ kind: 'streak', count: 2 }],
    [],
  ]);
});

test('the last item to reach 21 days masters its chapter', async () => {
  const items = [NEARLY_MASTERED, NEARLY_MASTERED, { ...NEARLY_MASTERED, intervalDays: 30 }];

  expect(await listMilestonesByAnswer(items, '2027-02-10')).toEqual([
    [],
    [{ kind: 'chapter', title: 'Cell Biology' }],
    [],
  ]);
});
