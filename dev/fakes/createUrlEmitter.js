/**
 * A URL emitted while nothing listens launches the app: the next subscriber receives it.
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
      emitUrl(launchUrl);
    }
    return () => listeners.delete(listener);
  }

  return { emitUrl, subscribe };
}
