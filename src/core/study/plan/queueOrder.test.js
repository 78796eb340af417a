import { listQueueIds, NOW, TODAY, TOMORROW, YESTERDAY } from '../../../../test/queueHelpers';
import { HOUR_MS } from '../../../platform/time/timeUnits';

describe('the scheduled queue', () => {
  test('lists overdue, due and then new items', async () => {
    const items = [
      { id: 'new' },
      { id: 'future', dueDate: TOMORROW },
      { id: 'due', dueDate: TODAY },
      { id: 'overdue', dueDate: YESTERDAY },
    ];

    const ids = await listQueueIds('scheduled', { courses: [{ items }] });

    expect(ids).toEqual(['overdue', 'due', 'new']);
  });

  test('includes an item from the start of its due date', async () => {
    const seed = { courses: [{ items: [{ id: 'due', dueDate: TOMORROW }] }] };
    const midnight = new Date(2027, 2, 11).getTime();

    expect(await listQueueIds('scheduled', seed, { now: midnight - 1 })).toEqual([]);
    expect(await listQueueIds('scheduled', seed, { now: midnight })).toEqual(['due']);
  });

  test('puts due items that can earn before those in their cooldown', async () => {
    const items = [
      { id: 'inCooldown', dueDate: TODAY, lastEarnedAt: NOW - HOUR_MS },
      { id: 'canEarn', dueDate: TODAY },
    ];

    const ids = await listQueueIds('scheduled', { courses: [{ items }] });

    expect(ids).toEqual(['canEarn', 'inCooldown']);
  });

  test('orders new items by chunk, then by insertion', async () => {
    const items = [
      { id: 'third', sortOrder: 1 },
      { id: 'first', sortOrder: 0, type: 'quiz' },
      { id: 'second', sortOrder: 0 },
    ];

    const ids = await listQueueIds('scheduled', { courses: [{ items }] });

    expect(ids).toEqual(['first', 'second', 'third']);
  });

  test('takes new items of the nearest upcoming exam first', async () => {
    const courses = [
      { createdAt: 1, items: [{ id: 'noExam' }] },
      { createdAt: 2, examDate: YESTERDAY, items: [{ id: 'pastExam' }] },
      { createdAt: 3, examDate: '2027-04-01', items: [{ id: 'laterExam' }] },
      { createdAt: 4, examDate: TODAY, items: [{ id: 'examToday' }] },
    ];

    const ids = await listQueueIds('scheduled', { courses });

    expect(ids).toEqual(['examToday', 'laterExam', 'noExam', 'pastExam']);
  });

  test('takes new items from each course in turn', async () => {
    const courses = [
      { items: [{ id: 'a1' }, { id: 'a2' }, { id: 'a3' }, { id: 'a4' }, { id: 'a5' }] },
      { items: [{ id: 'b1' }] },
      { items: [{ id: 'c1' }, { id: 'c2' }] },
    ];

    const ids = await listQueueIds('scheduled', { courses, settings: { newItemsPerDay: 7 } });

    expect(ids).toEqual(['a1', 'b1', 'c1', 'a2', 'c2', 'a3', 'a4']);
  });

  test('starts with the course that has waited longest for a new item', async () => {
    const courses = [24, 48].map((hours) => ({
      items: [
        { dueDate: TOMORROW, firstAnsweredAt: NOW - hours * HOUR_MS },
        { id: `waited${hours}` },
      ],
    }));

    const ids = await listQueueIds('scheduled', { courses, settings: { newItemsPerDay: 1 } });

    expect(ids).toEqual(['waited48']);
  });

  test('lists a second sibling after every other new item', async () => {
    const items = [
      { id: 'front', noteKey: 'note' },
      { id: 'back', noteKey: 'note' },
      { id: 'other' },
    ];

    expect(await listQueueIds('scheduled', { courses: [{ items }] })).toEqual([
      'front',
      'other',
      'back',
    ]);
  });

  test.each([
    [1, ['other', 'back']],
    [13, ['back', 'other']],
  ])('%i hours after a sibling was introduced, lists %j', async (hours, expectedIds) => {
    const items = [
      { noteKey: 'note', dueDate: TOMORROW, firstAnsweredAt: NOW - hours * HOUR_MS },
      { id: 'back', noteKey: 'note' },
      { id: 'other' },
    ];

    expect(await listQueueIds('scheduled', { courses: [{ items }] })).toEqual(expectedIds);
  });

  test('delays a review until four hours after the last answer', async () => {
    const lastReviewedAt = new Date(2027, 2, 9, 23, 55).getTime();
    const seed = { courses: [{ items: [{ id: 'due', dueDate: TODAY, lastReviewedAt }] }] };
    const now = lastReviewedAt + 4 * HOUR_MS;

    expect(await listQueueIds('scheduled', seed, { now: now - 1 })).toEqual([]);
    expect(await listQueueIds('scheduled', seed, { now })).toEqual(['due']);
  });

  test('ends the day before an exam with its stale items, weakest first', async () => {
    const lastReviewedAt = NOW - 8 * 24 * HOUR_MS;
    const staleItem = { dueDate: '2027-04-01', lastReviewedAt };
    const items = [
      { ...staleItem, id: 'strong' },
      { ...staleItem, id: 'recent', lastReviewedAt: NOW - 7 * 24 * HOUR_MS },
      { ...staleItem, id: 'hard', ease: 1.5 },
      { ...staleItem, id: 'wrong', lastFailedAt: lastReviewedAt },
    ];

    const ids = await listQueueIds('scheduled', { courses: [{ examDate: TOMORROW, items }] });

    expect(ids).toEqual(['wrong', 'hard', 'strong']);
  });

  test.each([
    [2, 1],
    [3, 0],
    [9, 0],
  ])('after %i of 3 daily new items, holds %i more', async (newItemCount, expectedCount) => {
    const ids = await listQueueIds('scheduled', {
      settings: { newItemsPerDay: 3 },
      dailyActivity: { [TODAY]: { newItemCount } },
      courses: [{ items: [{}, {}, {}] }],
    });

    expect(ids).toHaveLength(expectedCount);
  });
});

test('the practice queue lists answered items, those that can earn first', async () => {
  const items = [
    { id: 'inCooldown', dueDate: TOMORROW, lastEarnedAt: NOW - HOUR_MS },
    { id: 'canEarn', dueDate: TOMORROW, lastEarnedAt: NOW - 24 * HOUR_MS },
    { id: 'new' },
  ];

  const ids = await listQueueIds('practice', { courses: [{ items }] });

  expect(ids).toEqual(['canEarn', 'inCooldown']);
});

test('the extraNew queue ignores the daily limit', async () => {
  const ids = await listQueueIds('extraNew', {
    dailyActivity: { [TODAY]: { newItemCount: 20 } },
    courses: [{ items: [{ id: 'new' }] }],
  });

  expect(ids).toEqual(['new']);
});
