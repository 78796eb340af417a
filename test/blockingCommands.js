import fc from 'fast-check';

import { createPeriod, shiftClock } from './blockingHelpers';
import { createSelectionToken } from '../dev/fakes/deviceActivity/fakeSelections';
import { enableStrictMode, scheduleStrictModeEnd } from '../src/core/blocking/strictMode';
import { appendLedgerEntry } from '../src/core/ledger/ledgerRepository';
import { saveSettings } from '../src/core/settings/saveSettings';
import { UNLOCK_DURATIONS_MINUTES } from '../src/core/settings/settingsLimits';

/** A simulation starts at 23:30. These end at midnight, start at midnight and span it. */
const PERIODS = [
  createPeriod('23:50', '0:00'),
  createPeriod('0:00', '0:08'),
  createPeriod('23:57', '0:03'),
  createPeriod('23:37', '23:41'),
  createPeriod('0:30', '0:45'),
];

/** What the student and iOS can do: each has a relative frequency, an argument and an effect. */
export const BLOCKING_COMMANDS = {
  earn: {
    weight: 2,
    argument: fc.integer({ min: 1, max: 30 }),
    applyCommand: ({ database, createId }, delta) =>
      database.runTransaction((connection) =>
        appendLedgerEntry(connection, { id: createId(), delta, reason: 'answer', createdAt: 0 }),
      ),
  },
  unlock: {
    weight: 10,
    argument: fc.constantFrom(...UNLOCK_DURATIONS_MINUTES),
    applyCommand: ({ blocking }, minutes) => blocking.startUnlock(minutes),
  },
  lockNow: { weight: 3, applyCommand: ({ blocking }) => blocking.endUnlock() },
  setEnabled: {
    weight: 2,
    argument: fc.constantFrom(true, true, false),
    applyCommand: ({ blocking }, isEnabled) => blocking.setEnabled(isEnabled),
  },
  selectApps: {
    weight: 3,
    argument: fc.nat(6),
    applyCommand: ({ blocking }, appCount) =>
      blocking.saveSelection(appCount > 0 ? createSelectionToken(appCount) : null),
  },
  savePeriods: {
    weight: 3,
    argument: fc.subarray(PERIODS),
    applyCommand: (runtime, lockPeriods) => saveSettings(runtime, { lockPeriods }),
  },
  setFocusLock: {
    weight: 2,
    argument: fc.constantFrom(true, true, false),
    applyCommand: (runtime, isFocusLockEnabled) => saveSettings(runtime, { isFocusLockEnabled }),
  },
  controlPomodoro: {
    weight: 4,
    argument: fc.constantFrom('startRun', 'skipRunPhase', 'pauseRun', 'resumeRun', 'stopRun'),
    applyCommand: ({ pomodoro }, methodName) => pomodoro[methodName](),
  },
  startBreak: {
    weight: 2,
    async applyCommand({ pomodoro }) {
      await pomodoro.startRun();
      await pomodoro.skipRunPhase();
    },
  },
  setStrictMode: {
    weight: 1,
    argument: fc.boolean(),
    applyCommand: (runtime, isEnabled) =>
      isEnabled ? enableStrictMode(runtime) : scheduleStrictModeEnd(runtime, Date.now()),
  },
  revokeAccess: {
    weight: 1,
    applyCommand: ({ deviceActivityLibrary }) => deviceActivityLibrary.revokeInSettings(),
  },
  grantAccess: { weight: 3, applyCommand: ({ blocking }) => blocking.requestAuthorization() },
  dropCallbacks: {
    weight: 1,
    argument: fc.integer({ min: 1, max: 3 }),
    applyCommand: ({ deviceActivityLibrary }, count) => deviceActivityLibrary.dropCallbacks(count),
  },
  shiftClock: {
    weight: 7,
    argument: fc.integer({ min: -300, max: 1200 }),
    applyCommand({ deviceActivityLibrary }, seconds) {
      shiftClock(seconds / 60);
      deviceActivityLibrary.fireDueCallbacks();
    },
  },
};
