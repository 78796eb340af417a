import * as v from 'valibot';

export const AUTHORIZATION_STATUS = { notDetermined: 0, denied: 1, approved: 2 };

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 10;

/**
 * Fakes the FamilyControls authorization. `reportedStatus` overrides what the app reads, as iOS
 * does at launch, and from a revocation until the app restarts.
 *
 * @param {import('../createFakeDeviceActivityLibrary').FakeDeviceActivityStore} store
 * @returns {object} The library's authorization functions, then the controls that act as iOS.
 */
export function createFakeAuthorization(store) {
  const selectStatus = (state) => state.reportedStatus ?? state.authorizationStatus;
  const getAuthorizationStatus = () => selectStatus(store.getState());
  // Creating the fake on stored state is a restart of the app.
  store.setState({ reportedStatus: null });

  return {
    AuthorizationStatus: AUTHORIZATION_STATUS,
    getAuthorizationStatus,
    async pollAuthorizationStatus() {
      for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
        if (getAuthorizationStatus() !== AUTHORIZATION_STATUS.notDetermined) {
          break;
        }
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return getAuthorizationStatus();
    },
    async requestAuthorization(member) {
      v.parse(v.literal('individual'), member);
      if (!store.getState().grantsAuthorization) {
        throw new Error('FamilyControlsError.authorizationCanceled');
      }
      store.setState({ authorizationStatus: AUTHORIZATION_STATUS.approved, reportedStatus: null });
    },
    onAuthorizationStatusChange: (listener) => ({
      remove: store.subscribe((state, previousState) => {
        if (selectStatus(state) !== selectStatus(previousState)) {
          listener({ authorizationStatus: selectStatus(state) });
        }
      }),
    }),

    setReportedStatus(statusName) {
      store.setState({ reportedStatus: AUTHORIZATION_STATUS[statusName] ?? null });
    },
    /** The app's own shield and monitors still read back, but iOS acts on neither. */
    revokeInSettings() {
      store.setState({
        authorizationStatus: AUTHORIZATION_STATUS.notDetermined,
        reportedStatus: getAuthorizationStatus(),
        shieldedEntries: [],
        pendingCallbacks: [],
      });
    },
  };
}
