import { createServer } from 'node:http';

import sirv from 'sirv';

import { type FolderServer, listen } from '../../scripts/lib/serveFolder';

/** Plain HTTP for trying a published folder. The app's browser build has another origin, hence the header. */
export function serveSite(site: string, port?: number, address?: string): Promise<FolderServer> {
  const files = sirv(site, { dev: true, etag: true, extensions: [] });
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.url?.includes('/.')) response.writeHead(404).end();
    else files(request, response);
  });
  return listen(server, port, address);
}
