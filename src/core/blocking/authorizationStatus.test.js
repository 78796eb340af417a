import { createBlockedRuntime, relaunchBlocking } from '../../../test/blockingHelpers';
import { SECOND_MS } from '../../platform/time/timeUnits';

let runtime;
let library;

const getStatus = () => runtime.blocking.store.getState().status;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  runtime = await createBlockedRuntime();
  library = runtime.deviceActivityLibrary;
});

describe.each(['notDetermined', 'denied'])(
  'while the authorization transiently reads %s',
  (status) => {
    test('reconciliation keeps the shield', async () => {
      library.setReportedStatus(status);

      runtime = await relaunchBlocking(runtime);
      await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

      expect(library.listShieldedApps()).toEqual(['Clips']);
    });

    test('reconciliation during an unlock restores the shield', async () => {
      await runtime.blocking.startUnlock(5);
      library.setReportedStatus(status);

      runtime = await relaunchBlocking(runtime);
      await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

      expect(library.listShieldedApps()).toEqual(['Clips']);
    });

    test('requesting access again keeps the shield', async () => {
      library.setReportedStatus(status);

      await runtime.blocking.requestAuthorization();

      expect(library.listShieldedApps()).toEqual(['Clips']);
    });
  },
);

test('a revocation discards the selection', async () => {
  library.revokeInSettings();

  await runtime.blocking.reconcile();

  expect(runtime.blocking.store.getState().selectionToken).toBeNull();
});

describe('on a cold start while the authorization reads notDetermined', () => {
  beforeEach(() => library.setReportedStatus('notDetermined'));

  test('the shield is never cleared', async () => {
    const shieldSizes = [];
    library.store.subscribe(({ shieldedEntries }) => shieldSizes.push(shieldedEntries.length));

    runtime = await relaunchBlocking(runtime);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(new Set(shieldSizes)).toEqual(new Set([1]));
  });

  test('the status stays blocked while the authorization is polled', async () => {
    runtime = await relaunchBlocking(runtime);
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(getStatus()).toBe('blocked');
  });

  test('the status recovers when the authorization is reported after the poll', async () => {
    runtime = await relaunchBlocking(runtime);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    library.setReportedStatus('approved');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('blocked');
  });
});

test('reports denied when revoked access still reads approved', async () => {
  library.setReportedStatus('approved');
  library.revokeInSettings();

  await expect(runtime.blocking.reconcile()).rejects.toThrow('isShieldActive must be true');

  expect(getStatus()).toBe('denied');
});
