import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { checkSite } from '../check';
import { previewSamples } from '../samplePack';
import { catalogIn, editJson, folderPerTest, NOW } from './support';

const at = folderPerTest();
const catalog = () => join(at.site, 'catalog.json');
const listed = (id) => catalogIn(at.site).items.find((item) => item.id === `sample-${id}`);
const faults = async () =>
  (await checkSite(at.site)).faulty.map(({ name, reasons }) => `${name}: ${reasons.join(' ')}`);

beforeEach(() => previewSamples(at.site, NOW));

test('finds nothing wrong with what the tool writes, given the folder or the catalog', async () => {
  for (const path of [at.site, catalog()]) {
    const { good, faulty } = await checkSite(path);
    expect([good.length, faulty]).toEqual([9, []]);
  }
});

test('takes what the app takes, and names each entry that it does not, with every reason', async () => {
  editJson(catalog(), ({ items }) => {
    Object.assign(items[0], {
      id: 'yağmur',
      version: '1',
      publishedAt: '31.03.2025',
      thumbPath: `./${items[0].thumbPath}`,
    });
    Object.assign(items[1], { kind: 'song', version: 'new' });
    items[2].id = 'yağmur';
    items[4] = 'words';
    items[5].thumbPath = 'none.jpg';
    items[6].publishedAt = '01/02/2025';
  });
  expect(await faults()).toEqual([
    expect.stringMatching(/^Entry 2, “sample-boots”: kind is "song".* version is "new"/),
    expect.stringMatching(/^Entry 3, “yağmur”: .*same id/),
    expect.stringMatching(/^Entry 5: .*not an object/),
    expect.stringMatching(/^Entry 6, .*no file “none.jpg”/),
    expect.stringMatching(/^Entry 7, .*publishedAt is "01\/02\/2025".* 2025-03-31/),
  ]);
});

test('names a file that is cut off, of the wrong kind, or missing from a book', async () => {
  truncateSync(join(at.site, listed('slow-snail').remotePathEn), 100_000);
  writeFileSync(join(at.site, listed('bird').captionPathTr), '<html>');
  rmSync(join(at.site, dirname(listed('fetch').remotePathTr), 'page-3-en.m4a'));
  expect(await faults()).toEqual([
    expect.stringMatching(/caption-tr.m4a” is not a whole M4A/),
    expect.stringMatching(/no file “.*page-3-en.m4a”/),
    expect.stringMatching(/video-en.mp4” is not a whole MP4/),
  ]);
});

test('names a book whose pages cannot be read', async () => {
  editJson(join(at.site, listed('fetch').remotePathTr), ({ pages }) => delete pages[1].imagePath);
  expect(await faults()).toEqual([expect.stringMatching(/book.json” cannot be read.*imagePath/)]);
});

test.each([
  ['a slip in the JSON', () => '{\n"items": [\n{"id": "a",}\n]}', 'Line 3'],
  ['no items', () => '{}', '"items" list'],
  ['another encoding', () => Buffer.from(readFileSync(catalog(), 'utf8'), 'latin1'), 'not UTF-8'],
])('refuses a catalog with %s', async (_, text, message) => {
  writeFileSync(catalog(), text());
  await expect(checkSite(at.site)).rejects.toThrow(message);
});
