import { createSelectionToken } from '../../../dev/fakes/deviceActivity/fakeSelections';
import { createBlockedRuntime, shiftClock } from '../../../test/blockingHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { applyLocalePreferences } from '../../platform/i18n/applyLocalePreferences';

const CHATTER_TOKEN = JSON.stringify(['application:Chatter']);

let runtime;
let library;

const getStatus = () => runtime.blocking.store.getState().status;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  runtime = await createBlockedRuntime({ blocking: { applicationCount: 2 } });
  library = runtime.deviceActivityLibrary;
});

describe('requestAuthorization', () => {
  test('reports denied after a refusal', async () => {
    runtime = await createTestRuntime();
    runtime.deviceActivityLibrary.store.setState({ grantsAuthorization: false });

    await runtime.blocking.requestAuthorization();

    expect(getStatus()).toBe('denied');
  });

  test('detects a revocation that no reconciliation has seen', async () => {
    library.revokeInSettings();

    await runtime.blocking.requestAuthorization();

    expect(getStatus()).toBe('selectionInvalid');
  });
});

describe('saveSelection', () => {
  test('releases the apps that were removed', async () => {
    await runtime.blocking.saveSelection(CHATTER_TOKEN);

    expect(library.listShieldedApps()).toEqual(['Chatter']);
  });

  test('keeps the remaining apps shielded throughout the change', async () => {
    const shieldSizes = [];
    library.store.subscribe(({ shieldedEntries }) => shieldSizes.push(shieldedEntries.length));

    await runtime.blocking.saveSelection(CHATTER_TOKEN);

    expect(Math.min(...shieldSizes)).toBe(1);
  });

  test('applies a change during an unlock at its expiry', async () => {
    await runtime.blocking.startUnlock(5);

    await runtime.blocking.saveSelection(CHATTER_TOKEN);

    expect(library.listShieldedApps()).toEqual([]);
    shiftClock(5);
    expect(library.listShieldedApps()).toEqual(['Chatter']);
  });

  test('does not turn blocking back on', async () => {
    await runtime.blocking.setEnabled(false);

    await runtime.blocking.saveSelection(CHATTER_TOKEN);

    expect(getStatus()).toBe('off');
  });

  test('counts apps, categories and websites', async () => {
    await runtime.blocking.saveSelection(JSON.stringify(['category:Games', 'webDomain:a.example']));

    expect(runtime.blocking.store.getState().selectionCounts).toEqual({
      applicationCount: 0,
      categoryCount: 1,
      webDomainCount: 1,
    });
  });

  test('refuses 51 apps and keeps the previous shield', async () => {
    await expect(runtime.blocking.saveSelection(createSelectionToken(51))).rejects.toThrow(
      RangeError,
    );

    expect(library.listShieldedApps()).toEqual(['Clips', 'Chatter']);
  });
});

test('setEnabled does not turn blocking on with an empty selection', async () => {
  await runtime.blocking.saveSelection(null);

  await runtime.blocking.setEnabled(true);

  expect(getStatus()).toBe('noSelection');
});

describe('resetBlocking', () => {
  test('removes the shield', async () => {
    await runtime.blocking.resetBlocking();

    expect(library.listShieldedApps()).toEqual([]);
  });

  test('removes the monitors and the stored selections of an unlock', async () => {
    await runtime.blocking.startUnlock(5);

    await runtime.blocking.resetBlocking();

    const { activityNames, selectionTokens } = library.store.getState();
    expect({ activityNames, selectionTokens }).toEqual({ activityNames: [], selectionTokens: {} });
  });

  test('removes pending and delivered notifications', async () => {
    library.pressShieldButton('primary');
    await runtime.blocking.startUnlock(5);

    await runtime.blocking.resetBlocking();

    expect(runtime.notifications.store.getState()).toMatchObject({ pending: [], delivered: [] });
  });
});

describe('the shield', () => {
  const getConfiguration = () => library.store.getState().shieldConfiguration;

  test('is not cleared by a token that decodes to an empty selection', async () => {
    await expect(runtime.blocking.saveSelection(createSelectionToken(0))).rejects.toThrow(
      RangeError,
    );

    expect(library.listShieldedApps()).toEqual(['Clips', 'Chatter']);
  });

  test('has the brand color', () => {
    expect(getConfiguration().backgroundColor).toEqual({ red: 79, green: 70, blue: 229 });
  });

  test('follows the interface language', async () => {
    applyLocalePreferences({ languageTags: ['fr-FR'], uses24HourClock: true });

    await runtime.blocking.reconcileShield();

    expect(getConfiguration().primaryButtonLabel).toBe('Réviser pour débloquer');
  });

  test('says to open the app when notifications are off', async () => {
    runtime.notifications.store.setState({ permissionStatus: 'denied' });

    await runtime.blocking.reconcileShield();

    expect(getConfiguration().subtitle).toContain('open Unlatch yourself');
  });
});
