import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { NewerFormatError } from '../errors';
import { loadPersistedStore } from './loadPersistedStore';

const DEFAULT_STATE = { width: 1, height: 2 };

let storage;

function loadStore() {
  return loadPersistedStore(storage, 'size', DEFAULT_STATE);
}

beforeEach(() => {
  storage = createFakeKeyValueStorage();
});

test('stores both of two concurrent changes', async () => {
  const store = await loadStore();

  await Promise.all([store.saveState({ width: 10 }), store.saveState({ height: 20 })]);

  expect((await loadStore()).getState()).toEqual({ width: 10, height: 20 });
});

test('fills a key that version 1 did not store with its default', async () => {
  await storage.setItem('size', '{"version":1,"state":{"width":10}}');

  expect((await loadStore()).getState()).toEqual({ width: 10, height: 2 });
});

test('keeps the state when the write fails', async () => {
  const store = await loadStore();
  storage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await expect(store.saveState({ width: 10 })).rejects.toThrow('ENOSPC');

  expect(store.getState()).toEqual(DEFAULT_STATE);
});

test('refuses a version from a later release', async () => {
  await storage.setItem('size', '{"version":2,"state":{}}');

  await expect(loadStore()).rejects.toThrow(NewerFormatError);
});

test('resetState removes the stored value', async () => {
  const store = await loadStore();
  await store.saveState({ width: 10 });

  await store.resetState();

  expect(await storage.getItem('size')).toBeNull();
});

describe('a value with two upgrade steps', () => {
  const UPGRADE_STEPS = [
    ({ widthCm }) => ({ widthMm: widthCm * 10 }),
    ({ widthMm }) => ({ width: widthMm }),
  ];
  const loadUpgradedStore = () => loadPersistedStore(storage, 'size', DEFAULT_STATE, UPGRADE_STEPS);

  test.each([
    [1, { widthCm: 3 }],
    [2, { widthMm: 30 }],
    [3, { width: 30 }],
  ])('is read from version %i', async (version, state) => {
    await storage.setItem('size', JSON.stringify({ version, state }));

    expect((await loadUpgradedStore()).getState()).toEqual({ width: 30, height: 2 });
  });

  test('is written as version 3', async () => {
    const store = await loadUpgradedStore();

    await store.saveState({ width: 10 });

    expect(JSON.parse(await storage.getItem('size')).version).toBe(3);
  });
});
