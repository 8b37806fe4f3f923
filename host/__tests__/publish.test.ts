import { spawnSync } from 'node:child_process';
import {
  appendFileSync,
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { parseBook } from '../../src/services/content/catalog';
import { describeStatus, needsReview, readEntry, readLibrary } from '../library';
import { publish } from '../publish/publish';
import { serveSite } from '../publish/serve';
import { KEEP_OLD_DAYS, writeSite } from '../publish/site';
import { previewSamples, SAMPLES } from '../samplePack';
import { catalogIn, copySamples, editJson, judge, NOW, pathsIn, folderPerTest } from './support';

const at = folderPerTest();
const [PICTURE, VIDEO, BOOK] = ['sample-bird', 'sample-slow-snail', 'sample-fetch'];
const fileOf = (id, name) => join(at.library, 'items', id, name);
const retitle = (id, en) => editJson(fileOf(id, 'item.json'), (item) => (item.title.en = en));
const daysOn = (days) => new Date(NOW.getTime() + days * 86_400_000);
const release = async (days = 0, site = at.site) => (
  await publish(at.library, site, daysOn(days)),
  catalogIn(site)
);

beforeEach(() => copySamples(at.library));

describe('review', () => {
  test('an approval records who, when and the hash', async () => {
    await judge(at.library, PICTURE);
    const { review, hash, status } = await readEntry(at.library, PICTURE);
    expect(review).toEqual({ verdict: 'approved', by: 'Tester', at: NOW.toISOString(), hash, note: '' });
    expect(status).toBe('approved');
  });

  test.each([
    ['a title', PICTURE, () => retitle(PICTURE, 'Another')],
    ['a thumbnail', PICTURE, () => appendFileSync(fileOf(PICTURE, 'thumb.jpg'), 'x')],
    ['a caption', PICTURE, () => appendFileSync(fileOf(PICTURE, 'caption-en.m4a'), 'x')],
    ['a video', VIDEO, () => appendFileSync(fileOf(VIDEO, 'video-tr.mp4'), 'x')],
    ['the words', BOOK, () => editJson(fileOf(BOOK, 'item.json'), (book) => (book.pages[2].text.tr = 'x'))],
    ['the page order', BOOK, () => editJson(fileOf(BOOK, 'item.json'), (book) => book.pages.reverse())],
  ])('a change to %s voids it, and withdraws the item', async (_, id, change) => {
    await judge(at.library, id);
    expect((await release()).items).toHaveLength(1);
    change();
    expect((await readEntry(at.library, id)).status).toBe('changed');
    expect((await release()).items).toEqual([]);
  });

  test.each(['', '{"verdict": "approved"', '{"verdict": "approved"}'])(
    'a record damaged to %j approves nothing, and can be made again',
    async (text) => {
      writeFileSync(fileOf(PICTURE, 'review.json'), text);
      const entry = await readEntry(at.library, PICTURE);
      expect([needsReview(entry), describeStatus(entry)]).toEqual([true, expect.stringContaining('damaged')]);
      await expect(release()).rejects.toThrow('No item is approved');
      await judge(at.library, PICTURE);
      expect((await release()).items).toHaveLength(1);
    },
  );

  test('a video’s hash is as release 0.1.0 made it, so that its approval still holds', async () => {
    const item = {
      kind: 'video',
      title: { tr: 'Yağmur', en: 'Rain' },
      video: { tr: 'video-tr.mp4', en: 'video-en.mp4' },
    };
    writeFileSync(fileOf(VIDEO, 'item.json'), JSON.stringify(item));
    for (const name of ['thumb.jpg', 'video-tr.mp4', 'video-en.mp4'])
      writeFileSync(fileOf(VIDEO, name), name);
    expect((await readEntry(at.library, VIDEO)).hash).toBe(
      'b8299dfce8df16bc81e5c7e118b489c33b72f19107936185e769ad2e9ac4353b',
    );
  });

  test.each([
    [{ by: ' ' }, 'Give your name'],
    [{ checked: ['tr'] }, 'in English'],
    [{ hash: 'what was shown before' }, 'changed while you were reviewing'],
  ])('%j approves nothing', async (overrides, message) => {
    await expect(judge(at.library, VIDEO, overrides)).rejects.toThrow(message);
    expect((await readEntry(at.library, VIDEO)).status).toBe('waiting');
  });
});

describe('publishing', () => {
  test('writes only approved items, in a catalog that the app reads whole', async () => {
    for (const id of [PICTURE, VIDEO, BOOK]) await judge(at.library, id);
    await judge(at.library, 'sample-ears', { verdict: 'rejected' });
    const { items, skipped } = await release();
    const pages = parseBook(readFileSync(join(at.site, items[1].remotePathEn), 'utf8'));
    expect([skipped, ...items.map(({ id }) => id)]).toEqual([0, PICTURE, BOOK, VIDEO]);
    expect(pages[4]).toMatchObject({
      bookId: BOOK,
      index: 4,
      textTr: expect.stringContaining('Teşekkürler'),
    });
    const written = readdirSync(at.site, { recursive: true }).filter((path) => /\.\w+$/.test(path));
    expect(new Set(written)).toEqual(new Set(['catalog.json', ...[...items, ...pages].flatMap(pathsIn)]));
  });

  test('again with no change gives the same catalog, and mends a damaged file', async () => {
    await judge(at.library, PICTURE);
    const first = await release();
    const served = join(at.site, first.items[0].remotePathTr);
    writeFileSync(served, 'cut');
    expect(await release(1)).toEqual(first);
    expect(readFileSync(served).equals(readFileSync(fileOf(PICTURE, 'picture.jpg')))).toBe(true);
  });

  test('a new version gets new names, and the old files stay for phones that are still fetching', async () => {
    await judge(at.library, PICTURE);
    const [old] = (await release()).items;
    writeFileSync(join(at.site, 'media', PICTURE, 'mine.txt'), 'not the tool’s');
    retitle(PICTURE, 'Another');
    await judge(at.library, PICTURE);
    expect(await release(100)).toMatchObject({ version: 2, items: [{ version: 2, titleEn: 'Another' }] });
    await release(100 + KEEP_OLD_DAYS - 1);
    expect(pathsIn(old).filter((path) => !existsSync(join(at.site, path)))).toEqual([]);
    await release(100 + KEEP_OLD_DAYS + 1);
    expect(readdirSync(join(at.site, 'media', PICTURE)).sort()).toEqual([
      'mine.txt',
      expect.stringMatching(/^v2-/),
    ]);
  });

  test('versions keep rising after a withdrawal, in a new folder, and with the history lost', async () => {
    const versionAs = async (title, site) => {
      retitle(PICTURE, title);
      await judge(at.library, PICTURE);
      return (await release(0, site)).items[0].version;
    };
    expect(await versionAs('One', at.site)).toBe(1);
    await judge(at.library, PICTURE, { verdict: 'rejected' });
    await release();
    expect(await versionAs('Two', `${at.site}-new`)).toBe(2);
    rmSync(join(at.library, 'published.json'));
    await release(0, `${at.site}-new`);
    expect(await versionAs('Three', `${at.site}-new`)).toBe(3);
  });

  test('a failure part of the way leaves the last catalog in place', async () => {
    await judge(at.library, PICTURE);
    const first = await release();
    await judge(at.library, VIDEO);
    writeFileSync(join(at.site, 'media', VIDEO), 'in the way');
    await expect(release()).rejects.toThrow(VIDEO);
    expect(catalogIn(at.site)).toEqual(first);
    expect(readdirSync(at.site).sort()).toEqual(['catalog.json', 'media']);
  });

  test('a damaged item is named, and the others still go out', async () => {
    for (const id of [PICTURE, VIDEO]) await judge(at.library, id);
    editJson(fileOf(VIDEO, 'item.json'), (item) => (item.video.tr = '../other.mp4'));
    const { faults, editions } = await publish(at.library, at.site, NOW);
    expect(faults).toEqual([expect.stringContaining('video.tr')]);
    expect(editions).toHaveLength(1);
  });

  test('refuses a folder that would expose unreviewed items, or that has another catalog', async () => {
    await judge(at.library, PICTURE);
    for (const site of [at.root, at.library, fileOf(PICTURE, 'out')])
      await expect(release(0, site)).rejects.toThrow('folder of its own');
    mkdirSync(at.site);
    writeFileSync(join(at.site, 'catalog.json'), '{"products": []}');
    await expect(release()).rejects.toThrow('not a catalog of this app');
  });
});

describe('publishing to a site that another content folder filled', () => {
  const other = () => join(at.root, 'other');
  let live;

  beforeEach(async () => {
    copySamples(other());
    await judge(at.library, PICTURE);
    live = await release();
  });

  test.each([
    ['nothing approved', async () => {}],
    ['another item approved', () => judge(other(), VIDEO)],
    [
      'another item under the same id',
      () => {
        editJson(join(other(), 'items', PICTURE, 'item.json'), (item) => (item.title.en = 'Other'));
        return judge(other(), PICTURE);
      },
    ],
    [
      'an older copy of the same folder',
      async () => {
        cpSync(at.library, other(), { recursive: true });
        retitle(PICTURE, 'Newer');
        await judge(at.library, PICTURE);
        live = await release();
      },
    ],
  ])('is refused with %s', async (_, arrange) => {
    await arrange();
    await expect(publish(other(), at.site, NOW)).rejects.toThrow(
      /did not come from .*sample-bird[^]*--folder/,
    );
    expect(catalogIn(at.site)).toEqual(live);
  });

  test('is refused over a hand-written entry, even one that the app cannot read', async () => {
    editJson(join(at.site, 'catalog.json'), (catalog) => catalog.items.push({ id: 'by-hand' }));
    await expect(release()).rejects.toThrow('(by-hand)');
  });

  test('goes ahead when told to take over, and from then on without', async () => {
    await judge(other(), VIDEO);
    expect(await publish(other(), at.site, NOW, { takeOver: true })).toMatchObject({
      version: 2,
      withdrawn: [PICTURE],
    });
    expect((await publish(other(), at.site, NOW)).editions).toHaveLength(1);
  });

  test('goes ahead over the empty catalog that the package ships, once something is approved', async () => {
    await writeSite(at.site, 0, []);
    await expect(publish(other(), at.site, NOW)).rejects.toThrow('No item is approved');
    expect((await release()).items).toEqual(live.items);
  });
});

test('what a killed run left in the site is cleared, and a running one’s is not', async () => {
  const { pid: ended } = spawnSync(process.execPath, ['--version']);
  const running = `.unfinished-${process.ppid}-aB3dE9`;
  for (const name of [`.unfinished-${ended}-aB3dE9`, '.unfinished-123456', running])
    mkdirSync(join(at.site, name, 'new'), { recursive: true });
  await judge(at.library, PICTURE);
  await release();
  expect(readdirSync(at.site).sort()).toEqual([running, 'catalog.json', 'media']);
});

describe('the sample pack', () => {
  test('is unreviewed, so it is never published', async () => {
    expect(new Set((await readLibrary(SAMPLES)).entries.map(({ status }) => status))).toEqual(
      new Set(['waiting']),
    );
    await expect(release()).rejects.toThrow('No item is approved');
    expect(existsSync(at.site)).toBe(false);
  });

  test('is served to another origin in both languages, marked, and under 3 MB', async () => {
    await previewSamples(at.site, NOW);
    const { items, skipped } = catalogIn(at.site);
    const count = (kind) => items.filter((item) => item.kind === kind).length;
    expect([skipped, count('video'), count('picture'), count('book')]).toEqual([0, 2, 6, 1]);
    expect(items.reduce((sum, item) => sum + item.sizeBytes, 0)).toBeLessThan(3e6);
    const server = await serveSite(at.site);
    try {
      for (const item of items) {
        expect(`${item.titleTr} ${item.titleEn}`).toMatch(/incelenmedi.*not reviewed/);
        expect(pathsIn(item)).toHaveLength(item.kind === 'picture' ? 5 : 3);
        const { status, headers } = await fetch(`${server.url}/${item.remotePathTr}`, { method: 'HEAD' });
        expect([status, headers.get('access-control-allow-origin')]).toEqual([200, '*']);
      }
    } finally {
      server.close();
    }
  });
});
