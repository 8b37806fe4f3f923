import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import type { CatalogItem } from '../../src/services/content/catalog';
import { cached } from '../../src/utils/cached';
import { rangeOf } from './rangeOf';

export type Fault =
  | 'error-500'
  /** In ten pieces, a tenth of a second apart. */
  | 'slow'
  /** Half of the file, and then the connection breaks. */
  | 'drop'
  /** Half of the file, and then nothing. */
  | 'stall'
  /** A byte every 20 ms. */
  | 'drip'
  /** No answer at all. */
  | 'silent'
  /** Half of the file, sent as if it were all. */
  | 'cut-off'
  /** A sign-in page with status 200, as a hotel's network sends. */
  | 'web-page'
  /** Announces two gigabytes. */
  | 'huge';

export type FakeHost = {
  readonly url: string;
  readonly files: Map<string, Buffer | string>;
  readonly requests: {
    readonly path: string;
    readonly method?: string;
    readonly headers: IncomingHttpHeaders;
  }[];
  /** How it answers every request. Change these at any time. */
  readonly habits: {
    /** Whether it serves a part of a file when asked. */
    ranges: boolean;
    /** Answers 503 to everything. */
    down: boolean;
    /** The connection breaks each time that this many bytes of files have been sent. */
    dropEvery: number;
  };
  /** The bytes of files that it has sent so far. */
  readonly bytesSent: () => number;
  readonly publish: (items: readonly object[]) => void;
  /** The next requests for this path go wrong. 0 times mends it. */
  readonly fail: (path: string, fault: Fault, times?: number) => void;
  readonly timesAsked: (path: string) => number;
  readonly close: () => void;
};

async function answer(response: ServerResponse, body: Buffer, fault: Fault): Promise<unknown> {
  const half = body.subarray(0, body.length / 2);
  if (fault === 'silent') return;
  if (fault === 'error-500') return response.writeHead(500).end('Something went wrong');
  if (fault === 'cut-off') return response.end(half);
  if (fault === 'web-page') return response.end('<!doctype html><title>Sign in to our Wi-Fi</title>');
  response.setHeader('Content-Length', fault === 'huge' ? 2e9 : body.length);
  if (fault !== 'slow' && fault !== 'drip')
    return response.write(half, () => fault === 'drop' && response.destroy());
  const step = fault === 'drip' ? 1 : Math.ceil(body.length / 10);
  for (let at = 0; at < body.length && !response.destroyed; at += step) {
    response.write(body.subarray(at, at + step));
    await sleep(fault === 'drip' ? 20 : 100);
  }
  return response.end();
}

const tags = new WeakMap<Buffer, string>();

function etagOf(file: Buffer): string {
  return cached(tags, file, () => `"${createHash('md5').update(file).digest('hex')}"`);
}

/** A content host on a free loopback port, which can be told to go wrong. */
export async function startFakeHost(): Promise<FakeHost> {
  const files: FakeHost['files'] = new Map();
  const requests: FakeHost['requests'] = [];
  const faults = new Map<string, { fault: Fault; times: number }>();
  const habits = { ranges: true, down: false, dropEvery: Infinity };
  let bytesSent = 0;

  function send(response: ServerResponse, body: Buffer): void {
    const sent = body.subarray(0, habits.dropEvery - (bytesSent % habits.dropEvery));
    bytesSent += sent.length;
    response.setHeader('Content-Length', body.length);
    if (sent.length === body.length) response.end(body);
    // After a moment, since a client discards what it has not read when the connection breaks.
    else response.write(sent, () => setTimeout(() => response.destroy(), 50));
  }

  const server = createServer(({ url = '/', method, headers }, response) => {
    const path = decodeURIComponent(url.slice(1));
    requests.push({ path, method, headers });
    response.setHeader('Access-Control-Allow-Origin', '*');
    const stocked = files.get(path);
    if (habits.down || stocked === undefined)
      return void response.writeHead(habits.down ? 503 : 404).end('No');
    const file = typeof stocked === 'string' ? Buffer.from(stocked) : stocked;
    // Bait: no later request may carry either back.
    response.setHeader('Set-Cookie', 'visitor=1234; Path=/').setHeader('ETag', etagOf(file));
    const planned = faults.get(path);
    const fault = planned && planned.times-- > 0 ? planned.fault : undefined;
    const { body, ...head } = rangeOf(file, habits.ranges ? headers.range : undefined);
    response.statusCode = head.status;
    response.setHeaders(new Headers(head.headers));
    if (fault) void answer(response, body, fault);
    else send(response, body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    files,
    requests,
    habits,
    bytesSent: () => bytesSent,
    publish: (items) => void files.set('catalog.json', JSON.stringify({ version: 1, items })),
    fail: (path, fault, times = Infinity) => void faults.set(path, { fault, times }),
    timesAsked: (path) => requests.filter((request) => request.path === path).length,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export type Media = Record<'picture' | 'video' | 'sound', Buffer>;

/** Puts an item's files on the host, as `<id>/<version>/tr.mp4` and so on, and gives its catalog entry. */
export function stock(
  { files }: Pick<FakeHost, 'files'>,
  media: Media,
  item: Pick<CatalogItem, 'id' | 'kind'> & Partial<CatalogItem>,
): CatalogItem {
  const { id, kind, version = 1 } = item;
  let sizeBytes = 0;
  function put(name: string, body: Buffer | string): string {
    const path = `${id}/${version}/${name}`;
    if (!files.has(path)) sizeBytes += body.length;
    files.set(path, body);
    return path;
  }
  function book(): string {
    const pages = [0, 1].map((index) => ({
      ...{ bookId: id, index, imagePath: put(`${index}.jpg`, media.picture) },
      ...{ audioTr: put(`${index}-tr.m4a`, media.sound), audioEn: put(`${index}-en.m4a`, media.sound) },
      ...{ textTr: `Sayfa ${index + 1}`, textEn: `Page ${index + 1}` },
    }));
    return put('book.json', JSON.stringify({ pages }));
  }
  function main(language: string): string {
    if (kind === 'book') return book();
    return kind === 'video' ? put(`${language}.mp4`, media.video) : put('picture.jpg', media.picture);
  }
  const paths = {
    thumbPath: put('thumb.jpg', media.picture),
    remotePathTr: main('tr'),
    remotePathEn: main('en'),
    ...(kind === 'picture' && {
      captionPathTr: put('tr.m4a', media.sound),
      captionPathEn: put('en.m4a', media.sound),
    }),
  };
  const titles = { titleTr: `${id} (Türkçe)`, titleEn: `${id} (English)` };
  return { ...titles, ...paths, sizeBytes, version, publishedAt: '2027-01-01T09:00:00Z', ...item };
}
