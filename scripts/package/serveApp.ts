import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { join } from 'node:path';

import { Command, InvalidArgumentError } from 'commander';
import sirv from 'sirv';

import { portNumber } from '../../host/command';
import { publishedFiles, requirePublished } from '../../host/publish/serve';
import { writeSite } from '../../host/publish/site';
import { Refusal } from '../../host/refusal';
import { type FolderServer, listen } from '../lib/serveFolder';

/** Where the packed app looks for downloads, on whichever server it came from. */
export const CONTENT_PATH = '/content';

const LOOPBACK = '127.0.0.1';

type Options = { port: number; host: string; content?: string };

/** Lets the app's first check succeed on any web server, before anything is published there. */
export function addEmptyCatalog(site: string): Promise<void> {
  return writeSite(join(site, CONTENT_PATH), 0, []);
}

export async function serveApp(site: string, { port, host, content }: Options): Promise<FolderServer> {
  if (content !== undefined) await requirePublished(content);
  const app = sirv(site, { dev: true, etag: true });
  const downloads = content === undefined ? null : publishedFiles(content);
  const server = createServer((request, response) => {
    const { url = '/' } = request;
    if (downloads && url.startsWith(`${CONTENT_PATH}/`)) {
      request.url = url.slice(CONTENT_PATH.length);
      downloads(request, response);
    } else app(request, response);
  });
  return listen(server, port, host).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Refusal(`Port ${port} is in use. Stop what is using it, or choose another with --port.`);
  });
}

/** Node takes an empty address to mean every one. */
function address(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('Give an address, such as 127.0.0.1.');
  return text;
}

export function declareServing(site: string): Command {
  return new Command('learning-garden')
    .description('Serves Toddler Learning Garden to a browser.')
    .option('--port <number>', 'the port', portNumber, 8080)
    .option('--host <address>', 'where to listen; 0.0.0.0 opens it to your network', address, LOOPBACK)
    .option('--content <folder>', 'offer downloads from a folder that learning-garden-content published')
    .showHelpAfterError('Add --help to see what it takes.')
    .exitOverride()
    .action(async (options: Options) => {
      const { host } = options;
      const { port } = new URL((await serveApp(site, options)).url);
      console.log(`The garden is at http://${isIPv6(host) ? `[${host}]` : host}:${port || 80} until Ctrl-C.`);
      if (host !== LOOPBACK)
        console.log('On another device, a browser keeps downloads and the offline copy only over HTTPS.');
    });
}
