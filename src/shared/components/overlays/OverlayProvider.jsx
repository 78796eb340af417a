import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ModalContainer } from './ModalContainer';
import { createOverlayStore } from './overlayStore';
import { Snackbar } from './Snackbar';
import { TaskProgressModal } from './TaskProgressModal';
import { OverlayContext } from '../../hooks/useOverlays';

/**
 * Draws modals and snackbars above `children`, as plain views. iOS refuses to present a picker or
 * a share sheet while a native modal is closing, so the app uses no native modal of its own.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function OverlayProvider({ children }) {
  const [overlayStore] = useState(createOverlayStore);
  const { modal, progress, snackbar, actions } = useStore(overlayStore);

  // A store listener runs before the modal mounts, so a field with `autoFocus` keeps its keyboard.
  useEffect(
    () =>
      overlayStore.subscribe((state, previousState) => {
        if (state.modal !== previousState.modal) {
          Keyboard.dismiss();
        }
      }),
    [overlayStore],
  );

  return (
    <OverlayContext value={actions}>
      <View aria-hidden={Boolean(modal || progress)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {modal && (
        <ModalContainer key={modal.key} onDismiss={actions.dismissModal}>
          <modal.Component {...modal.props} />
        </ModalContainer>
      )}
      {progress && (
        <ModalContainer onDismiss={() => {}}>
          <TaskProgressModal {...progress.props} />
        </ModalContainer>
      )}
      {snackbar && <Snackbar key={snackbar.key} {...snackbar.props} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
