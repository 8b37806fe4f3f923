import { readFile } from 'node:fs/promises';

import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as v from 'valibot';

import type { FolderServer } from '../../scripts/lib/serveFolder';
import { servePrivately } from '../../scripts/lib/servePrivately';
import { LANGUAGES } from '../../src/constants/languages';
import { itemsFolder, needsReview, readEntry, readLibrary, type Review } from '../library';
import { Refusal } from '../refusal';
import { decide, restoreReview } from './decide';
import { decidedPage, type Draft, itemPage, listPage, problemPage } from './pages';
import { reportOn } from './report';
import { FONTS, STYLE } from './style';

const Line = v.pipe(
  v.optional(v.string(), ''),
  v.transform((text) => text.replace(/\p{Cc}+/gu, ' ')),
);

const FormSchema = v.object({
  verdict: v.picklist(['approved', 'rejected']),
  hash: v.string(),
  by: Line,
  note: Line,
  checked: v.array(v.picklist(LANGUAGES)),
});

function addRoutes(app: Hono, root: string, library: string, reviewer: string): void {
  let lastName = reviewer;
  /** By id, the review that an item had when it was last shown, which is what Undo puts back. */
  const shownWith = new Map<string, Review | null>();

  async function pageOf(id: string, draft: Draft): Promise<string> {
    const entry = await readEntry(library, id);
    shownWith.set(id, entry.review);
    return itemPage(root, entry, await reportOn(entry), draft);
  }

  app.get('/next', async (c) => {
    const next = (await readLibrary(library)).entries.find(needsReview);
    return c.redirect(next ? `${root}/items/${next.id}` : `${root}/all`);
  });
  app.get('/all', async (c) => c.html(listPage(root, await readLibrary(library))));
  app.get('/items/:id', async (c) => c.html(await pageOf(c.req.param('id'), { by: lastName })));
  app.post('/items/:id', async (c) => {
    const form = new URLSearchParams(await c.req.text());
    const decision = v.safeParse(FormSchema, {
      ...Object.fromEntries(form),
      checked: form.getAll('checked'),
    });
    if (!decision.success) throw new HTTPException(400);
    try {
      await decide(library, c.req.param('id'), decision.output, new Date());
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return c.html(await pageOf(c.req.param('id'), { ...decision.output, problem: error.message }), 409);
    }
    lastName = decision.output.by;
    // Never straight to the next item, whose buttons would come up under the second half of a double click.
    return c.redirect(`${root}/decided/${c.req.param('id')}`, 303);
  });
  app.get('/decided/:id', async (c) =>
    c.html(decidedPage(root, await readEntry(library, c.req.param('id')))),
  );
  app.post('/undo/:id', async (c) => {
    const id = c.req.param('id');
    const earlier = shownWith.get(id);
    if (earlier === undefined) throw new HTTPException(400);
    await restoreReview(library, id, earlier);
    return c.redirect(`${root}/items/${id}`, 303);
  });
  app.get('/style.css', (c) => c.body(STYLE, 200, { 'Content-Type': 'text/css' }));
  for (const [name, file] of Object.entries(FONTS))
    app.get(`/fonts/${name}`, async (c) =>
      c.body(await readFile(require.resolve(file)), 200, { 'Content-Type': 'font/ttf' }),
    );
  app.get(
    '/files/*',
    serveStatic({
      root: itemsFolder(library),
      rewriteRequestPath: (path) => path.slice(`${root}/files`.length),
    }),
  );
  app.onError((error, c) =>
    error instanceof HTTPException ? error.getResponse() : c.html(problemPage(root, error.message), 500),
  );
}

export type ReviewOptions = { readonly id?: string; readonly reviewer?: string; readonly port?: number };

export async function serveReview(
  library: string,
  { id, reviewer = '', port }: ReviewOptions = {},
): Promise<FolderServer> {
  await (id ? readEntry(library, id) : readLibrary(library));
  const { url, close } = await servePrivately((app, root) => addRoutes(app, root, library, reviewer), {
    port,
  });
  return { url: `${url}/${id ? `items/${id}` : 'next'}`, close };
}
