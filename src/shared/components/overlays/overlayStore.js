import { createStore } from 'zustand/vanilla';

/**
 * Holds the open modal, the progress of a task and the visible snackbar. There is at most one of each.
 *
 * @returns {import('zustand').StoreApi<{
 *   modal: { key: number, Component: import('react').ElementType, props: object } | null,
 *   progress: { props: object } | null,
 *   snackbar: { key: number, props: object } | null,
 *   actions: import('../../hooks/useOverlays').Overlays,
 * }>}
 */
export function createOverlayStore() {
  let nextKey = 0;

  return createStore((setState, getState) => {
    function dismissModal() {
      getState().modal?.props.onClose();
    }

    function showModal(Component, props) {
      dismissModal();
      return new Promise((resolve) => {
        const key = nextKey++;
        function closeModal(result) {
          if (getState().modal?.key === key) {
            setState({ modal: null });
          }
          resolve(result);
        }
        setState({ modal: { key, Component, props: { ...props, onClose: closeModal } } });
      });
    }

    function showProgress(props) {
      setState({ progress: { props } });
      return () => setState({ progress: null });
    }

    function showSnackbar(props) {
      const hideSnackbar = () => setState({ snackbar: null });
      setState({ snackbar: { key: nextKey++, props: { ...props, onTimeout: hideSnackbar } } });
    }

    const actions = { showModal, dismissModal, showProgress, showSnackbar };
    return { modal: null, progress: null, snackbar: null, actions };
  });
}
