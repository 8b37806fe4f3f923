import fc from 'fast-check';

import { testFile } from '../../../../scripts/lib/testMedia';
import { baseUrlOf, urlOf } from '../address';
import { LIMITS, parseBook, parseCatalog } from '../catalog';
import { isWhole } from '../media';

const RAIN = {
  ...{ id: 'vid-rain', kind: 'video', titleTr: 'Yağmur', titleEn: 'Rain', thumbPath: 'thumbs/rain.jpg' },
  ...{ remotePathTr: 'v/rain_tr.mp4', remotePathEn: 'v/rain_en.mp4', sizeBytes: 8400000, version: 1 },
  publishedAt: '2025-03-01T09:00:00Z',
};
const catalogOf = (...items: unknown[]) => parseCatalog(JSON.stringify({ version: 4, items }));

describe('a catalog', () => {
  it('is read as written, without the fields that are unknown', () => {
    expect(catalogOf({ ...RAIN, status: 'ready' })).toEqual({ version: 4, items: [RAIN], skipped: 0 });
  });

  it.each([
    ...['..', '../up', 'a/b', '', '__proto__'].map((id) => ({ id })),
    ...['/a', '//other.example/a', 'https://other.example/a', 'a/../../b', '%2e%2e/a', 'a\\b', 'a?id=1'].map(
      (thumbPath) => ({ thumbPath }),
    ),
    { kind: 'game' },
    { remotePathTr: null, remotePathEn: null },
    { sizeBytes: LIMITS.itemBytes + 1 },
    { version: 1.5 },
    { publishedAt: 'soon' },
    { id: RAIN.id },
  ])('skips an item with %j alone', (change) => {
    expect(catalogOf(RAIN, { ...RAIN, id: 'other', ...change })).toMatchObject({ items: [RAIN], skipped: 1 });
  });

  it('is refused past its item limit', () => {
    expect(() => catalogOf(...Array(LIMITS.items + 1).fill(null))).toThrow();
  });

  it('has no path that leads off the base URL', () => {
    const piece = fc.constantFrom(
      '.',
      '..',
      '/',
      '\\',
      '%2e',
      '?',
      '#',
      ':',
      '@',
      '\t',
      ' ',
      'a',
      'ğ',
      '\ud800',
    );
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 6 }), (thumbPath) => {
        for (const item of catalogOf({ ...RAIN, thumbPath }).items) {
          const { origin, pathname } = new URL(urlOf('https://host.example/base', item.thumbPath));
          expect(origin + decodeURIComponent(pathname)).toBe(`https://host.example/base/${thumbPath}`);
        }
      }),
      { numRuns: 2000 },
    );
  });
});

it('reads a book in the order of its indexes, wrapped or bare, and refuses an empty one', () => {
  const pages = [1, 0].map((index) => ({ index, imagePath: `${index}.jpg` }));
  for (const book of [pages, { pages }])
    expect(parseBook(JSON.stringify(book)).map(({ imagePath }) => imagePath)).toEqual(['0.jpg', '1.jpg']);
  expect(() => parseBook('{"pages":[]}')).toThrow();
});

it.each([
  ['https://host.example/garden/', null, 'https://host.example/garden'],
  ['http://127.0.0.1:8090', null, 'http://127.0.0.1:8090'],
  ['http://192.168.1.20:8090', null, null],
  ['http://localhost.host.example', null, null],
  ['https://me:secret@host.example', null, null],
  ['https://host.example/?who=me', null, null],
  ['', null, null],
  [undefined, { host: undefined }, null],
  ['http://192.168.1.20:8090', { host: undefined }, 'http://192.168.1.20:8090'],
  ['http://localhost:8090', { host: '192.168.1.20:8081' }, 'http://192.168.1.20:8090'],
  ['https://host.example', { host: '192.168.1.20:8081' }, 'https://host.example'],
])('takes the base URL %s, with development %j, as %s', (setting, development, base) => {
  expect(baseUrlOf(setting, development)).toBe(base);
});

it.each([
  ['/content', 'https://host.example/?from=home', 'https://host.example/content'],
  ['/content', 'http://192.168.1.20:8080/', null],
  ['/content', undefined, null],
  [undefined, 'https://host.example/', null],
])('takes the base URL %s, on the page %s, as %s', (setting, page, base) => {
  expect(baseUrlOf(setting, null, page)).toBe(base);
});

it.each([
  ['jpg', 'picture'],
  ['png', 'picture'],
  ['webp', 'picture'],
  ['mp4', 'video'],
  ['m4a', 'sound'],
  ['wav', 'sound'],
] as const)('knows a whole %s from one cut off anywhere, and from another medium', async (ending, medium) => {
  const bytes = testFile(ending);
  const first = (size: number) => ({
    size,
    read: async (start: number, length: number) =>
      Uint8Array.from(bytes.subarray(0, size).subarray(start, start + length)),
  });
  expect(await isWhole(first(bytes.length), medium)).toBe(true);
  expect(await isWhole(first(bytes.length), medium === 'picture' ? 'video' : 'picture')).toBe(false);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (size) => !(await isWhole(first(size), medium))),
  );
});
