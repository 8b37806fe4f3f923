import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { buildSync } from 'esbuild';
import type { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as v from 'valibot';

import { type Language, LANGUAGES } from '@/constants/languages';
import type { Speaker } from '@/kit/voice/line';

import { LANGUAGE_NAMES } from '../../../host/item';
import { FONTS } from '../../../host/review/style';
import { servePrivately } from '../../lib/servePrivately';
import type { FolderServer } from '../../lib/serveFolder';
import type { Cue } from '../cues';
import { occasionOf } from './occasions';
import { BOOTH_STYLE, boothPage, partsPage } from './pages';
import { describeWorkLeft, idOf, inOrderOfWorth, type Status, statusOf } from './queue';
import type { Draft, TakeStore } from './takeStore';

/** A line as the page shows it. */
export interface BoothLine {
  readonly name: string;
  readonly words: string;
  readonly occasion: string;
  status: Status;
  draft: Draft | null;
}

const GUIDES: Record<Speaker, string> = { ela: 'Ela, the girl', bobi: 'Bobi, the dog' };
const Rate = v.pipe(v.number(), v.integer(), v.minValue(8000), v.maxValue(384_000));

function bundle(file: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'page', file)],
    bundle: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

function addRoutes(app: Hono, root: string, cues: readonly Cue[], store: TakeStore): void {
  function linesOf(language: Language, speaker: string, library = store.library()): BoothLine[] {
    return inOrderOfWorth(cues.filter((cue) => cue.language === language && cue.speaker === speaker)).map(
      (cue) => ({
        name: cue.name,
        words: cue.words,
        occasion: occasionOf(idOf(cue)),
        status: statusOf(cue, library),
        draft: store.draftOf(cue),
      }),
    );
  }

  function cueAt({ language, id }: { language: string; id: string }): Cue {
    const cue = cues.find(({ name }) => name === `${language}/${id}`);
    if (!cue) throw new HTTPException(404, { message: 'There is no such line.' });
    return cue;
  }

  const parts = LANGUAGES.flatMap((language) =>
    Object.entries(GUIDES).map(([speaker, guide]) => {
      const title = `${guide}, in ${LANGUAGE_NAMES[language]}`;
      return { language, speaker, title, address: `${language}/${speaker}` };
    }),
  );
  for (const { language, speaker, title, address } of parts) {
    app.get(`/${address}`, (c) => c.html(boothPage(root, title, language)));
    app.get(`/${address}/lines`, (c) => c.json(linesOf(language, speaker)));
  }
  app.get('/start', (c) => {
    const library = store.library();
    const shown = parts.map((part) => ({
      ...part,
      workLeft: describeWorkLeft(linesOf(part.language, part.speaker, library)),
    }));
    return c.html(partsPage(root, shown));
  });

  app.put('/drafts/:language/:id', async (c) => {
    const rate = Number(c.req.query('rate'));
    const bytes = await c.req.arrayBuffer();
    if (!v.is(Rate, rate) || bytes.byteLength % Float32Array.BYTES_PER_ELEMENT !== 0)
      throw new HTTPException(400, { message: 'The take is not audio that the booth can read.' });
    return c.json(await store.saveDraft(cueAt(c.req.param()), new Float32Array(bytes), rate));
  });
  app.post('/kept/:language/:id', (c) => {
    store.keep(cueAt(c.req.param()));
    return c.json(null);
  });
  app.get('/audio/:language/:id', async (c) => {
    const cue = cueAt(c.req.param());
    const file = store.draftOf(cue) ? store.draftFile(cue, 'm4a') : store.library().fileOf(cue.name);
    return c.body(await readFile(file), 200, { 'Content-Type': 'audio/mp4' });
  });

  for (const script of ['client', 'worklet']) {
    const code = bundle(`${script}.ts`);
    app.get(`/${script}.js`, (c) => c.body(code, 200, { 'Content-Type': 'text/javascript' }));
  }
  app.get('/booth.css', (c) => c.body(BOOTH_STYLE, 200, { 'Content-Type': 'text/css' }));
  for (const [name, file] of Object.entries(FONTS))
    app.get(`/fonts/${name}`, async (c) => c.body(await readFile(require.resolve(file))));
  app.onError((error, c) => c.text(error.message, error instanceof HTTPException ? error.status : 500));
}

export async function serveBooth(cues: readonly Cue[], store: TakeStore): Promise<FolderServer> {
  const { url, close } = await servePrivately((app, root) => addRoutes(app, root, cues, store), {
    scripts: true,
  });
  return { url: `${url}/start`, close };
}
