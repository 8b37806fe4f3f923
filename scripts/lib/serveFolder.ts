import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export type FolderServer = { readonly url: string; readonly close: () => void };

/** Starts a server, on loopback alone unless `address` is wider. Port 0 takes any free one. */
export async function listen(
  server: Server,
  port: number = 0,
  address: string = '127.0.0.1',
): Promise<FolderServer> {
  await once(server.listen(port, address), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export function serveFolder(folder: string, port?: number): Promise<FolderServer> {
  return listen(createServer(sirv(folder, { dev: true, etag: true })), port);
}
