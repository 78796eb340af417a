import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { StartupError } from './errors.js';

const SOCKET_INACTIVITY_TIMEOUT_MS = 65_000;
// Longer than the 60 to 120 s after which common proxies close an idle upstream connection.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
// Enough for a 50 MB PDF at 0.7 Mbit/s.
const UPLOAD_TIMEOUT_MS = 600_000;
const MAX_CONNECTION_COUNT = 4096;
const DRAIN_TIMEOUT_MS = 60_000;
const DRAIN_POLL_INTERVAL_MS = 50;

/**
 * Serves `app` on `HOST` and `PORT`.
 *
 * @param {import('express').Express} app
 * @param {import('./config.js').Config} config
 * @returns {Promise<{ url: string, port: number, drain: () => Promise<void> }>} `drain` rejects new
 *   connections and resolves once the open requests are answered.
 * @throws {StartupError} If the address is unavailable.
 */
export async function startHttpServer(app, { HOST, PORT }) {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: UPLOAD_TIMEOUT_MS },
    (request, response) => {
      if (!server.listening) {
        response.setHeader('Connection', 'close');
      }
      app(request, response);
    },
  );
  server.timeout = SOCKET_INACTIVITY_TIMEOUT_MS;
  server.maxConnections = MAX_CONNECTION_COUNT;

  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new StartupError(`HOST ${HOST} and PORT ${PORT} are unavailable (${error.code})`);
  }

  async function drain() {
    // `close` ends only the connections that are idle when it is called.
    const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(pollTimer);
    clearTimeout(timeoutTimer);
  }

  const { port } = server.address();
  return { url: `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`, port, drain };
}
