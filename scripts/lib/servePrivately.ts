import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';

import { type FolderServer, listen } from './serveFolder';

const SELF = ["'self'"];
const NONE = ["'none'"];

/** Listens on loopback only, under an address that no other site or user of this computer can guess. */
export async function servePrivately(
  addRoutes: (app: Hono, root: string) => void,
  { scripts = false, port }: { readonly scripts?: boolean; readonly port?: number },
): Promise<FolderServer> {
  const root = `/${randomUUID()}`;
  const app = new Hono().basePath(root);
  const headers = secureHeaders({
    referrerPolicy: 'same-origin',
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      defaultSrc: SELF,
      imgSrc: [...SELF, 'data:'],
      scriptSrc: scripts ? SELF : NONE,
      formAction: SELF,
      frameAncestors: NONE,
    },
  });
  app.use(headers, csrf(), async (c, next) => {
    // Another name for this address is a site that has pointed its own name here.
    if (!['127.0.0.1', 'localhost'].includes(new URL(c.req.url).hostname)) throw new HTTPException(403);
    c.header('Cache-Control', 'no-store');
    await next();
  });
  addRoutes(app, root);
  const answer = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const { url, close } = await listen(createServer(answer), port);
  return { url: `${url}${root}`, close };
}
