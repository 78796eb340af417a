import { loadAvailableQueues } from './loadAvailableQueues';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { HOUR_MS, MINUTE_MS } from '../../../platform/time/timeUnits';

const NOW = new Date(2027, 2, 10, 12).getTime();
const TODAY = '2027-03-10';
const NEW_ITEM = {};
const ANSWERED_ITEM = { dueDate: '2027-03-15' };
const DUE_ITEM_IN_COOLDOWN = { dueDate: TODAY, lastEarnedAt: NOW - 14 * HOUR_MS };

/** Loads the offers on a day whose new-item limit is used up. */
async function loadOffers(items, optionOverrides) {
  const { database, settingsStore } = await createTestRuntime({
    courses: [{ items }],
    dailyActivity: { [TODAY]: { newItemCount: 20 } },
  });
  const options = {
    now: NOW,
    settings: settingsStore.getState(),
    includesOral: true,
    ...optionOverrides,
  };
  return database.runRead((connection) => loadAvailableQueues(connection, options));
}

test('defaults to the scheduled queue if it can earn', async () => {
  const offers = await loadOffers([{ dueDate: TODAY }, ANSWERED_ITEM]);

  expect(offers.defaultQueue).toMatchObject({ kind: 'scheduled', earnableMinutes: 1 });
});

test('defaults to the scheduled queue even if its first session cannot earn', async () => {
  const offers = await loadOffers([...Array(20).fill(DUE_ITEM_IN_COOLDOWN), NEW_ITEM]);

  expect(offers.defaultQueue).toMatchObject({ kind: 'scheduled', earnableMinutes: 0 });
});

test('offers practice and then new items if nothing is scheduled', async () => {
  expect(await loadOffers([NEW_ITEM, ANSWERED_ITEM])).toMatchObject({
    queues: [{ kind: 'practice' }, { kind: 'extraNew' }],
    defaultQueue: null,
    nextEarningAt: null,
  });
});

test('at the gate, offers due items that cannot earn instead of starting them', async () => {
  expect(await loadOffers([DUE_ITEM_IN_COOLDOWN], { isFromGate: true })).toMatchObject({
    queues: [{ kind: 'scheduled', earnableMinutes: 0 }],
    defaultQueue: null,
  });
});

test('gives the end of the earliest cooldown if nothing can earn', async () => {
  const offers = await loadOffers([{ ...ANSWERED_ITEM, lastEarnedAt: NOW }, DUE_ITEM_IN_COOLDOWN], {
    isFromGate: true,
  });

  expect(offers.nextEarningAt).toBe(NOW + 10 * HOUR_MS);
});

test('gives the time at which a wrongly answered item returns', async () => {
  const offers = await loadOffers([{ ...ANSWERED_ITEM, lastFailedAt: NOW }, DUE_ITEM_IN_COOLDOWN], {
    isFromGate: true,
  });

  expect(offers.nextEarningAt).toBe(NOW + 10 * MINUTE_MS);
});

test.each([
  ['due', TODAY, true],
  ['not due', '2027-03-15', false],
])(
  'with an excluded oral item that is %s (%s), omitsOral is %s',
  async (_state, dueDate, expected) => {
    const items = [{ dueDate: TODAY }, { type: 'oral', dueDate }];

    expect((await loadOffers(items, { includesOral: false })).omitsOral).toBe(expected);
  },
);
