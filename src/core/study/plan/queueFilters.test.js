import { listQueueIds, NOW, TODAY, TOMORROW } from '../../../../test/queueHelpers';
import { MINUTE_MS } from '../../../platform/time/timeUnits';

describe.each([
  ['scheduled', TODAY],
  ['practice', TOMORROW],
  ['extraNew', null],
])('the %s queue', (kind, dueDate) => {
  test('holds at most 20 items', async () => {
    const items = Array(25).fill({ dueDate });

    expect(await listQueueIds(kind, { courses: [{ items }] })).toHaveLength(20);
  });

  test('omits oral items when includesOral is false', async () => {
    const items = [
      { id: 'oral', type: 'oral', dueDate },
      { id: 'quiz', type: 'quiz', dueDate },
    ];

    const ids = await listQueueIds(kind, { courses: [{ items }] }, { includesOral: false });

    expect(ids).toEqual(['quiz']);
  });

  test.each(['isSuspended', 'isSetAside'])('omits an item with %s', async (columnName) => {
    const items = [
      { [columnName]: 1, dueDate },
      { id: 'active', dueDate },
    ];

    expect(await listQueueIds(kind, { courses: [{ items }] })).toEqual(['active']);
  });

  test('includes a paused course only when it is named', async () => {
    const courses = [{ id: 'paused', isPaused: 1, items: [{ id: 'item', dueDate }] }];

    expect(await listQueueIds(kind, { courses })).toEqual([]);
    expect(await listQueueIds(kind, { courses }, { courseId: 'paused' })).toEqual(['item']);
  });

  test('is restricted to courseId', async () => {
    const courses = [
      { id: 'biology', items: [{ id: 'cell', dueDate }] },
      { id: 'history', items: [{ id: 'treaty', dueDate }] },
    ];

    expect(await listQueueIds(kind, { courses }, { courseId: 'history' })).toEqual(['treaty']);
  });
});

test.each([
  ['scheduled', TODAY],
  ['practice', TOMORROW],
])('the %s queue omits an item for 10 minutes after a wrong answer', async (kind, dueDate) => {
  const items = [
    { id: 'excluded', dueDate, lastFailedAt: NOW - 10 * MINUTE_MS + 1 },
    { id: 'included', dueDate, lastFailedAt: NOW - 10 * MINUTE_MS },
  ];

  expect(await listQueueIds(kind, { courses: [{ items }] })).toEqual(['included']);
});
