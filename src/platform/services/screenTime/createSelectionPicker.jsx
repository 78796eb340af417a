import { StyleSheet } from 'react-native';

/** The native picker saves every change, so it edits a copy of the selection. */
const DRAFT_SELECTION_ID = 'draftSelection';
/** The native view reports a dismissal at once, but saves the last change 100 ms later. */
const DRAFT_SAVE_DELAY_MS = 400;

/**
 * @typedef {object} SelectionPicker
 * @property {(selectionToken: string | null) => void} setDraftSelection Call it before mounting
 *   `SelectionPickerSheet`.
 * @property {import('react').ComponentType<{
 *   headerText: string,
 *   onClose: (selectionToken: string | null) => void,
 * }>} SelectionPickerSheet Presents Apple's picker on mount, and must stay mounted until `onClose`.
 *   A null token is an empty selection.
 */

/**
 * @param {typeof import('react-native-device-activity')} library
 * @returns {SelectionPicker}
 */
export function createSelectionPicker(library) {
  function setDraftSelection(selectionToken) {
    // UserDefaults cannot store null. An undefined value removes the entry.
    library.setFamilyActivitySelectionId({
      id: DRAFT_SELECTION_ID,
      familyActivitySelection: selectionToken ?? undefined,
    });
  }

  function SelectionPickerSheet({ headerText, onClose }) {
    function submitDraft() {
      onClose(library.getFamilyActivitySelectionId(DRAFT_SELECTION_ID) ?? null);
    }
    return (
      <library.DeviceActivitySelectionSheetViewPersisted
        familyActivitySelectionId={DRAFT_SELECTION_ID}
        // The view loads the draft only if this prop is set. With true, every app of a category
        // would count toward the shield's limit of 50.
        includeEntireCategory={false}
        headerText={headerText}
        onDismissRequest={() => setTimeout(submitDraft, DRAFT_SAVE_DELAY_MS)}
        style={styles.anchor}
      />
    );
  }

  return { setDraftSelection, SelectionPickerSheet };
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: 1, height: 1 },
});
