/**
 * A URL emitted while nothing listens launches the app: every listener that
 * subscribes in the same task receives it.
 *
 * @returns {{
 *   emitUrl: (url: string) => void,
 *   subscribe: (listener: (url: string) => void) => () => void,
 * }}
 */
export function createUrlEmitter() {
  const listeners = new Set();
  let launchUrl = null;

  function emitUrl(url) {
    launchUrl = listeners.size === 0 ? url : null;
    listeners.forEach((listener) => listener(url));
  }

  function subscribe(listener) {
    listeners.add(listener);
    if (launchUrl) {
      listener(launchUrl);
      Promise.resolve().then(() => (launchUrl = null));
    }
    return () => listeners.delete(listener);
  }

  return { emitUrl, subscribe };
}
