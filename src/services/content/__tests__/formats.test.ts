import fc from 'fast-check';

import { testFile } from '../../../../scripts/lib/testMedia';
import { baseUrlOf, urlOf } from '../address';
import { LIMITS, parseBook, parseCatalog } from '../catalog';
import { folderOf } from '../item';
import { isWhole } from '../media';

const RAIN = {
  ...{ id: 'vid-rain', kind: 'video', titleTr: 'Yağmur', titleEn: 'Rain', thumbPath: 'thumbs/rain.jpg' },
  ...{ remotePathTr: 'v/rain_tr.mp4', remotePathEn: 'v/rain_en.mp4', sizeBytes: 8400000, version: 1 },
  publishedAt: '2025-03-01T09:00:00Z',
};
const catalogOf = (...items: unknown[]) => parseCatalog(JSON.stringify({ version: 4, items }));

describe('a catalog', () => {
  it('is read as written, without the fields that are unknown', () => {
    expect(catalogOf({ ...RAIN, status: 'ready' })).toEqual({
      version: 4,
      items: [RAIN],
      unreadable: [],
      skipped: 0,
    });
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

  it.each([
    ['id', 'yağmur', 'yağmur'],
    ['id', 'yag\u0306mur', 'yağmur'],
    ['id', 7, '7'],
    ['kind', 'Video', 'video'],
    ['thumbPath', './a.jpg', 'a.jpg'],
    ['thumbPath', 'a%20b.jpg', 'a b.jpg'],
    ['remotePathEn', '', null],
    ['titleEn', undefined, 'Yağmur'],
    ['version', '1', 1],
    ['sizeBytes', '8400000', 8_400_000],
    ['publishedAt', '31.03.2025', '2025-03-31'],
    ['publishedAt', '1.3.2025 09:30', '2025-03-01T09:30'],
    ['publishedAt', '31/03/2025', '2025-03-31'],
  ])('takes the %s %j as %j', (field, written, read) => {
    expect(catalogOf({ ...RAIN, [field]: written }).items).toEqual([{ ...RAIN, [field]: read }]);
  });

  it('names each entry that it cannot read, with every reason', () => {
    const broken = { ...RAIN, id: 'snow', version: 'one', thumbPath: undefined };
    const silent = { ...RAIN, id: 'hail', remotePathTr: null, remotePathEn: null };
    expect(catalogOf(RAIN, broken, 7, RAIN, silent).unreadable).toEqual([
      {
        position: 2,
        id: 'snow',
        reasons: [
          expect.stringMatching(/^thumbPath is missing, and must be a path/),
          'version is "one", and must be a whole number.',
        ],
      },
      { position: 3, id: null, reasons: ['It is not an object.'] },
      { position: 4, id: 'vid-rain', reasons: ['An earlier entry has the same id.'] },
      { position: 5, id: 'hail', reasons: ['It needs remotePathTr or remotePathEn.'] },
    ]);
  });

  it('accounts for every entry, whatever it holds', () => {
    const changed = fc.dictionary(fc.constantFrom(...Object.keys(RAIN)), fc.jsonValue());
    const entry = fc.oneof(
      fc.jsonValue(),
      changed.map((change) => ({ ...RAIN, ...change })),
    );
    fc.assert(
      fc.property(fc.array(entry), (entries) => {
        const { items, unreadable } = catalogOf(...entries);
        expect(items.length + unreadable.length).toBe(entries.length);
      }),
    );
  });

  it('gives each id an ASCII folder of its own, with a name that every disk takes', () => {
    const ids = ['yağmur', 'yagmur', 'Yağmur damlası', 'ğ'.repeat(LIMITS.idLength)];
    const folders = catalogOf(...ids.map((id) => ({ ...RAIN, id }))).items.map(folderOf);
    expect(new Set(folders).size).toBe(ids.length);
    for (const folder of folders) expect(folder).toMatch(/^[\w.~-]{1,255}$/);
    expect(folders[0]).toBe('ya~7zmur.v1');
  });

  it('has room for the most items, each with the longest id, titles and paths', () => {
    const [title, path] = ['ğ'.repeat(LIMITS.titleLength), 'a'.repeat(LIMITS.pathLength)];
    const items = Array.from({ length: LIMITS.items }, (_, index) => ({
      ...{ ...RAIN, id: String(index).padStart(LIMITS.idLength, 'a'), titleTr: title, titleEn: title },
      ...{
        thumbPath: path,
        remotePathTr: path,
        remotePathEn: path,
        captionPathTr: path,
        captionPathEn: path,
      },
    }));
    const text = JSON.stringify({ version: 1, items }, null, 2);
    expect(Buffer.byteLength(text)).toBeLessThan(LIMITS.catalogBytes);
    expect(parseCatalog(text).items).toHaveLength(LIMITS.items);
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
          expect(origin + decodeURIComponent(pathname)).toBe(`https://host.example/base/${item.thumbPath}`);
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
