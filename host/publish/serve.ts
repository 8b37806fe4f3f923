import { createServer, type RequestListener } from 'node:http';

import sirv from 'sirv';

import { type FolderServer, listen } from '../../scripts/lib/serveFolder';
import { quoted, Refusal } from '../refusal';
import { readSiteCatalog } from './site';

export async function requirePublished(site: string): Promise<void> {
  if (!(await readSiteCatalog(site)))
    throw new Refusal(`Nothing is published in ${quoted(site)}. Run “publish” first.`);
}

/** The app's browser build may have another origin, hence the header. */
export function publishedFiles(site: string): RequestListener {
  const files = sirv(site, { dev: true, etag: true, extensions: [] });
  return (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.url?.includes('/.')) response.writeHead(404).end();
    else files(request, response);
  };
}

/** Plain HTTP for trying a published folder. */
export function serveSite(site: string, port?: number, address?: string): Promise<FolderServer> {
  return listen(createServer(publishedFiles(site)), port, address);
}
