import { createFakeDeviceActivityLibrary } from './createFakeDeviceActivityLibrary';
import { createFakeNotificationService } from './createFakeNotificationService';
import { createSelectionToken } from './deviceActivity/fakeSelections';

let library;

function startMonitor(activityName, intervalMinutes) {
  const intervalStart = { hour: 12, minute: 0, second: 0 };
  const intervalEnd = { ...intervalStart, minute: intervalMinutes };
  return library.startMonitoring(activityName, { intervalStart, intervalEnd, repeats: false }, []);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  library = createFakeDeviceActivityLibrary({ notifications: createFakeNotificationService() });
  await library.requestAuthorization('individual');
});

test('rejects an interval under 15 minutes', async () => {
  await expect(startMonitor('monitor', 14)).rejects.toThrow('intervalTooShort');
});

test('rejects a 21st monitor', async () => {
  for (let monitorIndex = 0; monitorIndex < 20; monitorIndex += 1) {
    await startMonitor(`monitor-${monitorIndex}`, 15);
  }

  await expect(startMonitor('monitor-20', 15)).rejects.toThrow('excessiveActivities');
});

test('fires intervalDidEnd when a monitor is stopped', async () => {
  const id = 'selection';
  library.setFamilyActivitySelectionId({ id, familyActivitySelection: createSelectionToken(1) });
  library.configureActions({
    activityName: 'monitor',
    callbackName: 'intervalDidEnd',
    actions: [
      { type: 'blockSelection', familyActivitySelectionId: id, neverTriggerBefore: new Date() },
    ],
  });
  await startMonitor('monitor', 15);

  library.stopMonitoring(['monitor']);

  expect(library.listShieldedApps()).toEqual(['Clips']);
});

test('rejects the selection key of an action in blockSelection', () => {
  expect(() => library.blockSelection({ familyActivitySelectionId: 'selection' })).toThrow();
});

test('shields nothing when given 51 apps', () => {
  library.blockSelection({ activitySelectionToken: createSelectionToken(51) });

  expect(library.listShieldedApps()).toEqual([]);
});
