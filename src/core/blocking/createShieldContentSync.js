import { buildShieldContent } from './blockingMessages';
import { getBalanceMinutes } from '../ledger/ledgerRepository';

/**
 * The shield draws stored text, so the text is written again whenever the balance changes.
 *
 * @param {import('./createBlockingController').BlockingContext} context
 * @param {import('zustand').StoreApi<import('./loadBlockingState').BlockingState>} store
 * @returns {{ syncShieldContent: () => Promise<void>, subscribeToBalance: () => () => void }}
 */
export function createShieldContentSync({ database, logError, screenTime, settingsStore }, store) {
  let displayedBalanceMinutes = null;

  function writeContent(balanceMinutes) {
    const canNotify = store.getState().notificationPermission === 'granted';
    screenTime.setShieldContent(
      buildShieldContent(settingsStore.getState(), { balanceMinutes, canNotify }),
    );
    displayedBalanceMinutes = balanceMinutes;
  }

  async function syncChangedBalance() {
    if (store.getState().selectionToken === null) {
      return;
    }
    const balanceMinutes = await database.runRead(getBalanceMinutes);
    if (balanceMinutes !== displayedBalanceMinutes) {
      writeContent(balanceMinutes);
    }
  }

  return {
    syncShieldContent: async () => writeContent(await database.runRead(getBalanceMinutes)),
    subscribeToBalance: () =>
      database.subscribeToCommits(() => syncChangedBalance().catch(logError)),
  };
}
