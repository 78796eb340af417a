const DEVELOPMENT_SERVER_PORT = 3000;

/**
 * @param {string} hostname The host that served the bundle; a phone cannot reach `localhost`.
 * @returns {string}
 */
export function getApiBaseUrl(hostname) {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
