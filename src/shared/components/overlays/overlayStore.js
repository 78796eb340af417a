import { createStore } from 'zustand/vanilla';

/** A navigation this soon after a snackbar is part of the same action, such as saving and closing. */
const NAVIGATION_GRACE_MS = 400;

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
  let isSnackbarNew = false;
  let graceTimeoutId;

  return createStore((setState, getState) => {
    function dismissModal() {
      getState().modal?.props.onClose();
    }

    function showModal(Component, props) {
      dismissScreenOverlays();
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

    function hideSnackbar() {
      setState({ snackbar: null });
    }

    function showSnackbar(props) {
      isSnackbarNew = true;
      clearTimeout(graceTimeoutId);
      graceTimeoutId = setTimeout(() => {
        isSnackbarNew = false;
      }, NAVIGATION_GRACE_MS);
      setState({ snackbar: { key: nextKey++, props: { ...props, onTimeout: hideSnackbar } } });
    }

    function dismissScreenOverlays() {
      dismissModal();
      if (getState().snackbar && !isSnackbarNew) {
        hideSnackbar();
      }
    }

    const actions = { showModal, dismissModal, dismissScreenOverlays, showProgress, showSnackbar };
    return { modal: null, progress: null, snackbar: null, actions };
  });
}
