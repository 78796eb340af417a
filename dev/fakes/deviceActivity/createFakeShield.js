import * as v from 'valibot';

import {
  SELECTION_INPUT_SCHEMA,
  SHIELD_ACTIONS_SCHEMA,
  SHIELD_CONFIGURATION_SCHEMA,
  STORED_SELECTION_SCHEMA,
} from './argumentSchemas';
import { AUTHORIZATION_STATUS } from './createFakeAuthorization';
import { getSelectionMetadata } from './fakeSelections';

const MAX_SHIELDED_APP_COUNT = 50;

const subtractEntries = (entries, removedEntries) =>
  entries.filter((entry) => !removedEntries.includes(entry));

/**
 * Fakes selections and ManagedSettings. `blocklist` is the library's own record, and
 * `shieldedEntries` is what iOS enforces.
 *
 * @param {import('../createFakeDeviceActivityLibrary').FakeDeviceActivityStore} store
 * @returns {object} The library's selection and shield functions.
 */
export function createFakeShield(store) {
  function parseSelection(input) {
    const { currentBlocklist, activitySelectionToken } = v.parse(SELECTION_INPUT_SCHEMA, input);
    return currentBlocklist ? store.getState().blocklist : JSON.parse(activitySelectionToken);
  }

  function setBlocklist(blocklist) {
    const isEnforced =
      store.getState().authorizationStatus === AUTHORIZATION_STATUS.approved &&
      getSelectionMetadata(blocklist).applicationCount <= MAX_SHIELDED_APP_COUNT;
    store.setState({
      blocklist,
      lastBlockUpdate: { triggeredBy: 'app' },
      shieldedEntries: isEnforced ? blocklist : [],
    });
  }

  return {
    getFamilyActivitySelectionId: (id) => store.getState().selectionTokens[id],
    setFamilyActivitySelectionId(storedSelection) {
      const { id, familyActivitySelection } = v.parse(STORED_SELECTION_SCHEMA, storedSelection);
      store.setState(({ selectionTokens }) => ({
        selectionTokens: { ...selectionTokens, [id]: familyActivitySelection },
      }));
    },
    activitySelectionMetadata: (input) => getSelectionMetadata(parseSelection(input)),
    difference(input, removedInput) {
      const entries = subtractEntries(parseSelection(input), parseSelection(removedInput));
      return { ...getSelectionMetadata(entries), familyActivitySelection: JSON.stringify(entries) };
    },
    union(firstInput, secondInput) {
      const entries = [...new Set([firstInput, secondInput].flatMap(parseSelection))];
      return { ...getSelectionMetadata(entries), familyActivitySelection: JSON.stringify(entries) };
    },
    blockSelection: (input) =>
      setBlocklist([...new Set([...store.getState().blocklist, ...parseSelection(input)])]),
    unblockSelection: (input) =>
      setBlocklist(subtractEntries(store.getState().blocklist, parseSelection(input))),
    resetBlocks: () => setBlocklist([]),
    updateShield: (configuration, actions) =>
      store.setState({
        shieldConfiguration: v.parse(SHIELD_CONFIGURATION_SCHEMA, configuration),
        shieldActions: v.parse(SHIELD_ACTIONS_SCHEMA, actions),
      }),
  };
}
