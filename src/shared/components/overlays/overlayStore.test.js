import { createOverlayStore } from './overlayStore';

let store;
let actions;

beforeEach(() => {
  jest.useFakeTimers();
  store = createOverlayStore();
  ({ actions } = store.getState());
  actions.showSnackbar({ message: 'Saved' });
});

test('keeps a snackbar through the navigation of the action that showed it', () => {
  actions.dismissScreenOverlays();

  expect(store.getState().snackbar.props.message).toBe('Saved');
});

test('hides a snackbar on a later navigation', () => {
  jest.advanceTimersByTime(400);

  actions.dismissScreenOverlays();

  expect(store.getState().snackbar).toBeNull();
});

test('restarts the grace period for a second snackbar', () => {
  jest.advanceTimersByTime(300);
  actions.showSnackbar({ message: 'Deleted' });
  jest.advanceTimersByTime(300);

  actions.dismissScreenOverlays();

  expect(store.getState().snackbar.props.message).toBe('Deleted');
});

test('hides a snackbar when a modal opens later', () => {
  jest.advanceTimersByTime(400);

  actions.showModal(() => null);

  expect(store.getState().snackbar).toBeNull();
});

test('resolves the open modal to undefined on a navigation', async () => {
  const result = actions.showModal(() => null);

  actions.dismissScreenOverlays();

  expect(await result).toBeUndefined();
});
