import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** Time to receive a whole request. The app itself gives up after 20 s. */
const REQUEST_TIMEOUT_MS = 30_000;
/** Longer than any model call. A pack download that is cut off resumes. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: Hono,
  { host, port }: { host: string; port: number },
): Promise<HttpServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,

    async close() {
      // server.close() leaves open a keep-alive connection that becomes idle later.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
