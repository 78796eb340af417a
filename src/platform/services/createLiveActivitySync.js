import { shallow } from 'zustand/vanilla/shallow';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { HOUR_MS } from '../time/timeUnits';

/** iOS ends an activity at this age, and then ignores its updates. */
const MAX_ACTIVITY_AGE_MS = 8 * HOUR_MS;

/**
 * @typedef {object} LiveActivitySync
 * @property {(content: import('./liveActivityService').LiveActivityContent | null) => Promise<void>} syncLiveActivity
 *   Starts, updates or ends the Live Activity so that it shows `content`. Calls must not overlap.
 * @property {(listener: () => void) => () => void} subscribeToDismissal After a dismissal on the
 *   Lock Screen, the next sync in the foreground starts a new activity.
 */

/**
 * Manages one Live Activity.
 *
 * @param {import('./createDeviceServices').Services} services
 * @param {{ storageKey: string, url: string }} options A tap on the activity opens `url`.
 * @returns {Promise<LiveActivitySync>}
 */
export async function createLiveActivitySync(
  { foregroundStore, keyValueStorage, liveActivity },
  { storageKey, url },
) {
  // The library cannot list activities. The id is stored apart from what the activity shows, so
  // that it can still be ended if the app is killed just after that record is deleted.
  const activityStore = await loadPersistedStore(keyValueStorage, storageKey, {
    activity: null,
  });
  let displayedContent = null;
  let dismissedActivityId = null;

  async function startActivity(content) {
    const id = liveActivity.startActivity(content, url);
    if (id === null) {
      return;
    }
    try {
      await activityStore.saveState({
        activity: { id, expiresAt: Date.now() + MAX_ACTIVITY_AGE_MS },
      });
    } catch (error) {
      liveActivity.stopActivity(id);
      throw error;
    }
  }

  async function stopActivity({ id }) {
    liveActivity.stopActivity(id);
    await activityStore.resetState();
  }

  function updateActivity({ id }, content) {
    // Every update refills the progress bar, so unchanged content is not sent again.
    return shallow(content, displayedContent) || liveActivity.updateActivity(id, content);
  }

  function subscribeToDismissal(listener) {
    return liveActivity.subscribeToDismissals((activityId) => {
      if (activityId === activityStore.getState().activity?.id) {
        dismissedActivityId = activityId;
        listener();
      }
    });
  }

  async function syncLiveActivity(content) {
    const { activity } = activityStore.getState();
    const isReusable =
      activity &&
      content &&
      activity.id !== dismissedActivityId &&
      (content.countdownEndsAt ?? Date.now()) < activity.expiresAt;
    const isCurrent = isReusable && updateActivity(activity, content);

    if (activity && !isCurrent) {
      await stopActivity(activity);
    }
    // iOS starts an activity only for an app in the foreground.
    if (content && !isCurrent && foregroundStore.getState().isForeground) {
      await startActivity(content);
    }
    displayedContent = content;
  }

  return { syncLiveActivity, subscribeToDismissal };
}
