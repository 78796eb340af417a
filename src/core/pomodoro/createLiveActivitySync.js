import { shallow } from 'zustand/vanilla/shallow';

import { describeLiveActivity } from './describeLiveActivity';
import { loadPersistedStore } from '../../platform/storage/loadPersistedStore';
import { HOUR_MS } from '../../platform/time/timeUnits';

/** iOS ends an activity at this age, and then ignores its updates. */
const MAX_ACTIVITY_AGE_MS = 8 * HOUR_MS;

/**
 * @typedef {object} LiveActivitySync
 * @property {(run: import('./runTransitions').PomodoroRun | null) => Promise<void>} syncLiveActivity
 *   Starts, updates or ends the Live Activity so that it shows `run`. Calls must not overlap.
 * @property {(listener: () => void) => () => void} subscribeToDismissal After a dismissal on the
 *   Lock Screen, the next sync in the foreground starts a new activity.
 */

/**
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {Promise<LiveActivitySync>}
 */
export async function createLiveActivitySync({ foregroundStore, keyValueStorage, liveActivity }) {
  // The library cannot list activities. The id is stored apart from the run, so that an activity
  // can still be ended if the app is killed just after its run is deleted.
  const activityStore = await loadPersistedStore(keyValueStorage, 'unlatch.liveActivity', {
    activity: null,
  });
  let displayedContent = null;
  let dismissedActivityId = null;

  async function startActivity(content, now) {
    const id = liveActivity.startActivity(content);
    if (id === null) {
      return;
    }
    try {
      await activityStore.saveState({ activity: { id, expiresAt: now + MAX_ACTIVITY_AGE_MS } });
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

  async function syncLiveActivity(run) {
    const { activity } = activityStore.getState();
    const content = run && run.phase !== 'done' ? describeLiveActivity(run) : null;
    const isReusable =
      activity &&
      content &&
      activity.id !== dismissedActivityId &&
      run.phaseEndsAt < activity.expiresAt;
    const isCurrent = isReusable && updateActivity(activity, content);

    if (activity && !isCurrent) {
      await stopActivity(activity);
    }
    // iOS starts an activity only for an app in the foreground.
    if (content && !isCurrent && foregroundStore.getState().isForeground) {
      await startActivity(content, run.updatedAt);
    }
    displayedContent = content;
  }

  return { syncLiveActivity, subscribeToDismissal };
}
