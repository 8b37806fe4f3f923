import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export type FolderServer = { readonly url: string; readonly close: () => void };

/** Serves a folder on the loopback address. Port 0 takes any free one. */
export async function serveFolder(folder: string, port: number = 0): Promise<FolderServer> {
  const server = createServer(sirv(folder, { dev: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
