import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';

import { listen } from '../../scripts/lib/serveFolder';
import { parseBook, parseCatalog } from '../../src/services/content/catalog';
import { readLibrary } from '../library';
import { publish } from '../publish/publish';
import { copySamples, editJson, judge, NOW, pathsIn } from './support';

const TYPES = { jpg: 'image/jpeg', mp4: 'video/mp4', m4a: 'audio/mp4', json: 'application/json' };
const root = mkdtempSync(join(tmpdir(), 'garden-nginx-'));
const [library, site, cert, key, config] = ['content', 'site', 'cert', 'key', 'conf'].map((name) =>
  join(root, name),
);
let nginx;
let port;

async function request(path, headers = {}) {
  const sent = get({
    host: '127.0.0.1',
    port,
    path: `/${path}`,
    headers,
    ca: readFileSync(cert),
    agent: false,
  });
  const [response] = await once(sent, 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

const fetchCatalog = async (headers) => parseCatalog(String((await request('catalog.json', headers)).body));

/** The shipped example, with only what its first lines tell the reader to change, and a loopback port. */
function writeConfig() {
  const example = readFileSync('host/nginx.conf', 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\S+fullchain\.pem/, cert)
    .replace(/\S+privkey\.pem/, key)
    .replace('/var/www/garden', site);
  const folders = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${root}/${name};`,
  );
  writeFileSync(
    config,
    `daemon off; pid ${root}/pid; events {} http { access_log off; ${folders.join(' ')}\n${example} }`,
  );
}

beforeAll(async () => {
  chmodSync(root, 0o755);
  copySamples(library);
  for (const { id } of (await readLibrary(library)).entries) await judge(library, id);
  await publish(library, site, NOW);
  const subject = ['-subj', '/CN=127.0.0.1', '-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync(
    'openssl',
    ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-keyout', key, '-out', cert, ...subject],
    { stdio: 'pipe' },
  );
  const free = await listen(createServer());
  port = new URL(free.url).port;
  free.close();
  writeConfig();
  const env = { PATH: `${process.env.PATH}${delimiter}/usr/sbin` };
  nginx = spawn('nginx', ['-e', 'stderr', '-c', config], { env, stdio: 'inherit' });
  await once(nginx, 'spawn');
  while (!(await request('').catch(() => null))) {
    if (nginx.exitCode !== null) throw new Error('nginx did not start.');
    await pause(50);
  }
});

afterAll(async () => {
  if (nginx?.kill()) await once(nginx, 'exit');
  rmSync(root, { recursive: true });
});

test('every file of the catalog arrives whole over HTTPS, typed, cacheable and open to the browser build', async () => {
  const { items, skipped } = await fetchCatalog();
  const pages = parseBook(
    String((await request(items.find(({ kind }) => kind === 'book').remotePathTr)).body),
  );
  expect([items.length, skipped]).toEqual([9, 0]);
  for (const path of [...items, ...pages].flatMap(pathsIn)) {
    const { headers, body } = await request(path);
    expect(body.equals(readFileSync(join(site, path)))).toBe(true);
    expect(headers).toMatchObject({
      'content-type': TYPES[path.split('.').pop()],
      'content-length': String(body.length),
      'cache-control': 'public, max-age=31536000, immutable',
      'access-control-allow-origin': '*',
    });
  }
});

test('a download can resume', async () => {
  const { remotePathEn } = (await fetchCatalog()).items.find(({ kind }) => kind === 'video');
  const { status, body } = await request(remotePathEn, { range: 'bytes=1000-' });
  expect(status).toBe(206);
  expect(body.equals(readFileSync(join(site, remotePathEn)).subarray(1000))).toBe(true);
});

test('a missing file is not cached, and nothing else is offered', async () => {
  writeFileSync(join(site, 'notes.txt'), 'private');
  expect(await request('media/none.mp4')).toMatchObject({
    status: 404,
    headers: { 'cache-control': 'no-store' },
  });
  expect((await request('notes.txt')).status).toBe(404);
  expect((await request('media/')).status).toBe(403);
});

test('while a new version is published, each catalog that is read is whole and its files are there', async () => {
  const { headers } = await request('catalog.json');
  expect(headers).toMatchObject({ 'cache-control': 'no-cache', 'access-control-allow-origin': '*' });
  editJson(join(library, 'items/sample-bird/item.json'), (item) => (item.title.en = 'Bird'));
  await judge(library, 'sample-bird');
  let done = false;
  const publishing = publish(library, site, NOW).finally(() => (done = true));
  do {
    const bird = (await fetchCatalog()).items.find(({ id }) => id === 'sample-bird');
    expect((await request(bird.remotePathEn)).status).toBe(200);
  } while (!done);
  await publishing;
  expect((await fetchCatalog({ 'if-modified-since': headers['last-modified'] })).version).toBe(2);
});
