import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/**
 * Starts a loopback TCP proxy in front of PostgreSQL. To a client, `stop` followed by `restart`
 * looks like a restart of the database.
 *
 * @param {string} databaseUrl
 * @returns {Promise<{ databaseUrl: string, stop: () => void, restart: () => Promise<unknown> }>}
 */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const listen = (listenPort) => once(proxy.listen(listenPort, '127.0.0.1'), 'listening');
  await listen(0);

  const proxyPort = proxy.address().port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  proxyUrl.searchParams.delete('host');

  function stop() {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }

  return { databaseUrl: proxyUrl.href, stop, restart: () => listen(proxyPort) };
}
