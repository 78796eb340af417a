import { exceedsSelectionLimit } from './blockingSetup';

/**
 * A status that reports no access can be transient, so a stored selection counts unless blocking
 * was turned off.
 *
 * @param {import('./loadBlockingState').BlockingState} blockingState
 * @returns {boolean} Whether discarding the selection could open a blocked app.
 */
export function hasEnabledSelection({ status, selectionToken }) {
  return selectionToken !== null && status !== 'off';
}

/**
 * Decides what an edit in Apple's picker stores. Tokens are opaque, so iOS does not reveal whether
 * an added category contains the apps and websites that the same edit removed. They stay in the
 * selection, which opens nothing in either case.
 *
 * @param {Pick<import('../createRuntime').Dependencies, 'screenTime'>} dependencies
 * @param {string} currentToken
 * @param {string | null} editedToken Null for an empty selection.
 * @returns {{ selectionToken: string | null, isLoosening: boolean }}
 */
export function resolveSelectionChange({ screenTime }, currentToken, editedToken) {
  if (editedToken === null) {
    return { selectionToken: null, isLoosening: true };
  }
  const removedCounts = screenTime.countSelectionDifference(currentToken, editedToken);
  if (Object.values(removedCounts).every((count) => count === 0)) {
    return { selectionToken: editedToken, isLoosening: false };
  }
  const addedCounts = screenTime.countSelectionDifference(editedToken, currentToken);
  if (removedCounts.categoryCount === 0 && addedCounts.categoryCount > 0) {
    const mergedToken = screenTime.mergeSelections(currentToken, editedToken);
    if (!exceedsSelectionLimit({ screenTime }, mergedToken)) {
      return { selectionToken: mergedToken, isLoosening: false };
    }
  }
  return { selectionToken: editedToken, isLoosening: true };
}
