import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { previewSamples } from '../../../host/samplePack';
import { parseCatalog } from '../../../src/services/content/catalog';
import { addEmptyCatalog, serveApp } from '../serveApp';

const folder = mkdtempSync(join(tmpdir(), 'garden-serve-'));
const [site, published] = [join(folder, 'site'), join(folder, 'published')];
const closers: (() => void)[] = [];

async function serve(options = {}) {
  const { url, close } = await serveApp(site, { port: 0, host: '127.0.0.1', ...options });
  closers.push(close);
  return url;
}

const read = async (url: string) => (await fetch(url)).text();

beforeAll(async () => {
  mkdirSync(site);
  writeFileSync(join(site, 'index.html'), 'the app');
  await addEmptyCatalog(site);
  await previewSamples(published, new Date());
});
afterAll(() => {
  for (const close of closers) close();
  rmSync(folder, { recursive: true });
});

it('serves the app, with an empty catalog unless it is given content', async () => {
  const url = await serve();
  expect(await read(url)).toBe('the app');
  expect(parseCatalog(await read(`${url}/content/catalog.json`)).items).toEqual([]);
});

it('serves a published folder beside the app', async () => {
  const url = await serve({ content: published });
  const { items } = parseCatalog(await read(`${url}/content/catalog.json`));
  expect((await fetch(`${url}/content/${items[0].thumbPath}`)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  expect(await read(url)).toBe('the app');
});

it('explains a folder with nothing published, and a busy port', async () => {
  await expect(serve({ content: site })).rejects.toThrow('Nothing is published');
  const { port } = new URL(await serve());
  await expect(serve({ port: Number(port) })).rejects.toThrow(`Port ${port} is in use`);
});
