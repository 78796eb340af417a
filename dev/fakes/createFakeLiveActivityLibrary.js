import { Platform } from 'react-native';
import * as v from 'valibot';

import { createDeviceStore } from './createDeviceStore';
import { HOUR_MS } from '../../src/platform/time/timeUnits';

const MAX_ACTIVITY_AGE_MS = 8 * HOUR_MS;
const MAX_ACTIVITY_DATA_BYTES = 4096;

// The Swift records ignore an unknown key and draw a malformed color as white. Here both throw.
const STATE_SCHEMA = v.strictObject({
  title: v.string(),
  subtitle: v.optional(v.string()),
  progressBar: v.optional(
    v.union([
      v.strictObject({ date: v.number() }),
      v.strictObject({ progress: v.pipe(v.number(), v.minValue(0), v.maxValue(1)) }),
    ]),
  ),
  imageName: v.optional(v.string()),
  dynamicIslandImageName: v.optional(v.string()),
});
const COLOR_SCHEMA = v.pipe(v.string(), v.regex(/^#[\da-f]{6}([\da-f]{2})?$/i));
const INTEGER_SCHEMA = v.pipe(v.number(), v.integer());
const CONFIG_SCHEMA = v.partial(
  v.strictObject({
    backgroundColor: COLOR_SCHEMA,
    titleColor: COLOR_SCHEMA,
    subtitleColor: COLOR_SCHEMA,
    progressViewTint: COLOR_SCHEMA,
    progressViewLabelColor: COLOR_SCHEMA,
    deepLinkUrl: v.pipe(v.string(), v.excludes('://')),
    timerType: v.picklist(['circular', 'digital']),
    padding: INTEGER_SCHEMA,
    imagePosition: v.picklist(['left', 'right', 'leftStretch', 'rightStretch']),
    imageAlign: v.picklist(['top', 'center', 'bottom']),
    imageSize: v.strictObject({ width: INTEGER_SCHEMA, height: INTEGER_SCHEMA }),
    contentFit: v.picklist(['cover', 'contain', 'fill', 'none', 'scale-down']),
  }),
);

function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

function validatePayload(state, config) {
  v.assert(STATE_SCHEMA, state);
  v.assert(CONFIG_SCHEMA, config);
  const byteCount = new TextEncoder().encode(JSON.stringify([state, config])).length;
  if (byteCount > MAX_ACTIVITY_DATA_BYTES) {
    throw createCodedError(
      'ERR_UNEXPECTED_ERROR',
      `state and config must be at most ${MAX_ACTIVITY_DATA_BYTES} bytes, received ${byteCount}`,
    );
  }
}

/**
 * A fake of expo-live-activity and ActivityKit. To act as the user, set `store`'s
 * `areActivitiesEnabled`, or empty its `activities` as a swipe on the Lock Screen does.
 *
 * @param {import('./createDeviceStore').DeviceStorage} [deviceStorage]
 * @returns {Pick<typeof import('expo-live-activity'),
 *   'startActivity' | 'updateActivity' | 'stopActivity' | 'addActivityUpdatesListener'> & {
 *   store: import('zustand').StoreApi<{
 *     areActivitiesEnabled: boolean,
 *     activities: { id: string, startedAt: number, updatedAt: number, state: object, config: object }[],
 *   }>,
 * }}
 */
export function createFakeLiveActivityLibrary(deviceStorage) {
  const store = createDeviceStore(deviceStorage, 'liveActivities', {
    areActivitiesEnabled: true,
    activities: [],
    startCount: 0,
  });

  function getActivity(activityId) {
    const activity = store.getState().activities.find(({ id }) => id === activityId);
    if (!activity) {
      throw createCodedError('ERR_ACTIVITY_NOT_FOUND', `No activity has the id ${activityId}`);
    }
    return activity;
  }

  function listActivitiesExcept(activity) {
    return store.getState().activities.filter(({ id }) => id !== activity.id);
  }

  return {
    store,
    startActivity(state, config = {}) {
      if (Platform.OS === 'android') {
        console.error('startActivity is only available on iOS');
        return undefined;
      }
      const { areActivitiesEnabled, activities, startCount } = store.getState();
      if (!areActivitiesEnabled) {
        throw createCodedError('ERR_LIVE_ACTIVITIES_NOT_ENABLED', 'areActivitiesEnabled is false');
      }
      validatePayload(state, config);
      const id = `activity-${startCount}`;
      const activity = { id, startedAt: Date.now(), updatedAt: Date.now(), state, config };
      store.setState({ activities: [...activities, activity], startCount: startCount + 1 });
      return id;
    },
    updateActivity(activityId, state) {
      const activity = getActivity(activityId);
      validatePayload(state, activity.config);
      // An expired activity stays on the Lock Screen with its last state.
      if (Date.now() - activity.startedAt < MAX_ACTIVITY_AGE_MS) {
        const updatedActivity = { ...activity, updatedAt: Date.now(), state };
        store.setState({ activities: [...listActivitiesExcept(activity), updatedActivity] });
      }
    },
    stopActivity(activityId, state) {
      const activity = getActivity(activityId);
      validatePayload(state, activity.config);
      store.setState({ activities: listActivitiesExcept(activity) });
    },
    addActivityUpdatesListener: (listener) => ({
      remove: store.subscribe(({ activities }, { activities: previousActivities }) => {
        previousActivities
          .filter(({ id }) => !activities.some((activity) => activity.id === id))
          .forEach(({ id }) => listener({ activityID: id, activityState: 'dismissed' }));
      }),
    }),
  };
}
