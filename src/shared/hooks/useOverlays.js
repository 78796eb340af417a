import { createContext, useContext } from 'react';

/**
 * @typedef {object} Overlays
 * @property {(Component: import('react').ElementType, props?: object) => Promise<unknown>} showModal
 *   Replaces the open modal. `Component` also receives `onClose(result)`, which resolves the
 *   promise; a dismissal resolves it to undefined.
 * @property {() => void} dismissModal
 * @property {() => void} dismissScreenOverlays Closes the modal and the snackbar of the screen that
 *   was left.
 * @property {(props: object) => () => void} showProgress Shows a `TaskProgressModal` until the
 *   returned function is called. Neither navigation nor another modal closes it.
 * @property {(snackbar: { message: string, tone?: 'success' | 'neutral' | 'error' }) => void} showSnackbar
 */

export const OverlayContext = createContext(null);

/** @returns {Overlays} */
export function useOverlays() {
  return useContext(OverlayContext);
}
