import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { phone } from '../../../../jest/fakeFileSystem';
import { LIMITS } from '../catalog';
import { files } from '../files';
import { openFolder } from '../playable';
import { foldersOnDisk, launch, onFreshPhone, stocked, until, world } from './device';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));

const HOUR_MS = 3_600_000;
const film = (more = {}) => stocked({ id: 'film', kind: 'video', ...more });
const photo = (more = {}) => stocked({ id: 'photo', kind: 'picture', ...more });
const tale = (more = {}) => stocked({ id: 'tale', kind: 'book', ...more });
const bytesAt = (uri: string | null) => readFileSync(fileURLToPath(uri!));

async function downloaded(...items: object[]) {
  world.host.publish(items);
  const app = await launch();
  await app.settles();
  return app;
}

describe.each(['android', 'ios'] as const)('files on %s', (system) => {
  onFreshPhone(system);

  it('downloads a video, a picture and a book in both languages, each file once and anonymously', async () => {
    const app = await downloaded(film(), photo(), tale());
    const { host, media } = world;
    expect(foldersOnDisk()).toEqual(['film.v1', 'photo.v1', 'tale.v1']);
    expect(app.item('film')).toMatchObject({ status: 'ready', localPath: 'film.v1' });
    expect(app.item('film')!.copy!.bytes).toBe(media.picture.length + 2 * media.video.length);
    expect(bytesAt((await openFolder(files, 'film.v1', 'en')).main)).toEqual(media.video);
    expect(bytesAt((await openFolder(files, 'photo.v1', 'tr')).caption)).toEqual(media.sound);
    const { pages } = await openFolder(files, 'tale.v1', 'tr');
    expect(pages.map(({ textTr }) => textTr)).toEqual(['Sayfa 1', 'Sayfa 2']);
    expect(bytesAt(pages[1]!.audioEn)).toEqual(media.sound);

    expect(host.requests.map(({ path }) => path).sort()).toEqual([...host.files.keys()].sort());
    expect(host.requests.at(-1)!.path).toBe('film/1/en.mp4');
    expect(host.requests.filter(({ method, headers }) => method !== 'GET' || headers.cookie)).toEqual([]);
  });

  it.each([
    ['error-500', 'transfer', 4],
    ['drop', 'transfer', 4],
    ['cut-off', 'bad-file', 4],
    ['web-page', 'bad-file', 4],
    ['huge', 'too-large', 1],
  ] as const)(
    'after %s, fails as %s in %i tries and leaves the others alone',
    async (fault, failure, tries) => {
      world.host.fail('film/1/en.mp4', fault);
      const app = await downloaded(film(), photo());
      expect(app.item('film')).toMatchObject({ status: 'failed', failure, localPath: null });
      expect(['en', 'tr'].map((name) => world.host.timesAsked(`film/1/${name}.mp4`))).toEqual([tries, 1]);
      expect(foldersOnDisk()).toEqual(['photo.v1']);

      world.host.fail('film/1/en.mp4', fault, 0);
      app.library.request(['film']);
      await app.reaches('film', 'ready');
    },
  );

  it.each(['stall', 'silent'] as const)('gives up on a host that goes %s, and tries again', async (fault) => {
    world.host.publish([film()]);
    world.host.fail('film/1/tr.mp4', fault, 1);
    await (await launch('wifi', { retry: { stallMs: 300 } })).reaches('film', 'ready');
    expect(world.host.timesAsked('film/1/tr.mp4')).toBeGreaterThan(1);
  });

  it('fails when a write meets a full disk', async () => {
    phone.beforeChange = (change) => {
      if (change === 'move') Object.assign(phone, { full: true, freeBytes: 0 });
    };
    const app = await downloaded(film());
    expect(app.item('film')).toMatchObject({ status: 'failed', failure: 'storage' });
    expect(foldersOnDisk()).toEqual([]);
  });
});

describe('the queue', () => {
  onFreshPhone('android');

  it('waits longer before each retry, and the third can succeed', async () => {
    const waits = jest.spyOn(globalThis, 'setTimeout');
    world.host.publish([film()]);
    world.host.fail('film/1/tr.mp4', 'error-500', 3);
    const itemWaitsMs = [11, 22, 44];
    await (await launch('wifi', { retry: { itemWaitsMs } })).reaches('film', 'ready');
    expect(waits.mock.calls.map(([, ms]) => ms!).filter((ms) => itemWaitsMs.includes(ms))).toEqual(
      itemWaitsMs,
    );
    waits.mockRestore();
  });

  it('shows progress without saving it, and takes a wrong size in its stride', async () => {
    world.host.publish([film({ sizeBytes: world.media.video.length })]);
    world.host.fail('film/1/tr.mp4', 'slow');
    const app = await launch();
    await until(() => world.host.timesAsked('film/1/tr.mp4') === 1);
    const steps: number[] = [];
    app.library.useProgress.subscribe((progress) => steps.push(progress));
    jest.mocked(AsyncStorage.setItem).mockClear();
    await app.settles();
    expect(steps).toEqual([...steps].sort());
    expect(steps.length).toBeGreaterThan(2);
    expect(steps.at(-1)).toBe(0.99);
    expect(jest.mocked(AsyncStorage.setItem).mock.calls.length).toBeLessThanOrEqual(2);
    expect(app.item('film')!.status).toBe('ready');
  });

  it('starts an item again when its earlier files vanish meanwhile', async () => {
    world.host.publish([film()]);
    world.host.fail('film/1/en.mp4', 'slow', 1);
    const app = await launch();
    await until(() => world.host.timesAsked('film/1/en.mp4') === 1);
    rmSync(fileURLToPath(await files.uri('film.v1', '1.mp4')));
    await app.reaches('film', 'ready');
    expect(bytesAt((await openFolder(files, 'film.v1', 'tr')).main)).toEqual(world.media.video);
  });

  it('fetches nothing that would not fit', async () => {
    phone.freeBytes = 50_000_000;
    const app = await downloaded(film({ sizeBytes: 45_000_000 }), photo());
    expect([app.item('film')!.failure, app.item('photo')!.status]).toEqual(['storage', 'ready']);
    expect(world.host.timesAsked('film/1/thumb.jpg')).toBe(0);
  });

  it('keeps videos queued on mobile data until the parent allows them', async () => {
    world.host.publish([film(), photo(), tale()]);
    const app = await launch('cellular');
    await Promise.all([app.reaches('photo', 'ready'), app.reaches('tale', 'ready')]);
    expect(app.item('film')!.status).toBe('queued');
    expect(world.host.timesAsked('film/1/thumb.jpg')).toBe(0);
    app.settings.save({ wifiOnlyVideos: false });
    await app.reaches('film', 'ready');
  });

  it.each(['cellular', 'offline'] as const)('spends no retries on going %s in mid-download', async (lost) => {
    world.host.publish([film()]);
    world.host.fail('film/1/tr.mp4', 'silent', 6);
    const app = await launch();
    for (let round = 1; round <= 6; round++) {
      await until(() => world.host.timesAsked('film/1/tr.mp4') === round);
      app.connect(lost);
      await app.reaches('film', 'queued');
      app.connect('wifi');
    }
    await app.reaches('film', 'ready');
  });

  it('does not blame the host for a download that died in the background', async () => {
    world.host.publish([film()]);
    world.host.fail('film/1/tr.mp4', 'silent', 1);
    const app = await launch('wifi', { retry: { itemWaitsMs: [], stallMs: 1000 } });
    await until(() => world.host.timesAsked('film/1/tr.mp4') === 1);
    app.foreground.setState(false, true);
    await app.reaches('film', 'queued');
    app.foreground.setState(true, true);
    await app.reaches('film', 'ready');
  });

  it('goes on with a running download through a check', async () => {
    world.host.publish([film()]);
    world.host.fail('film/1/tr.mp4', 'slow');
    const app = await launch();
    await until(() => world.host.timesAsked('film/1/tr.mp4') === 1);
    await app.library.check();
    await app.reaches('film', 'ready');
    expect(world.host.timesAsked('film/1/tr.mp4')).toBe(1);
  });
});

describe('the catalog', () => {
  onFreshPhone('ios');

  it('is checked at a launch only after 24 hours, or when the clock went back', async () => {
    world.host.publish([]);
    const checks = [];
    for (const hours of [0, 23.9, 0.2, -48]) {
      world.now += hours * HOUR_MS;
      await (await launch()).close();
      checks.push(world.host.timesAsked('catalog.json'));
    }
    expect(checks).toEqual([1, 1, 2, 3]);
  });

  it('is not asked for offline, and is as soon as the connection is back', async () => {
    world.host.publish([photo()]);
    const app = await launch('offline');
    await app.library.check();
    expect([world.host.requests, app.settings.use.getState().lastCatalogCheck]).toEqual([[], null]);
    app.connect('cellular');
    await app.reaches('photo', 'ready');
  });

  it('makes no request without a base URL', async () => {
    world.host.publish([film()]);
    const earlier = await launch('cellular');
    await earlier.reaches('film', 'queued');
    await earlier.close();
    const app = await launch('wifi', { baseUrl: null });
    await app.library.check();
    expect([app.item('film')!.status, world.host.requests.length]).toEqual(['queued', 1]);
  });

  it('is tried again, ever more slowly, until the host is back', async () => {
    const waits = jest.spyOn(globalThis, 'setTimeout');
    world.host.publish([photo()]);
    world.host.fail('catalog.json', 'error-500', 6);
    const hostWaitsMs = [11, 22, 44];
    await (await launch('wifi', { retry: { hostWaitsMs } })).reaches('photo', 'ready');
    const waited = waits.mock.calls.map(([, ms]) => ms!).filter((ms) => hostWaitsMs.includes(ms));
    expect(waited).toEqual([11, 22, 44, 44, 44, 44]);
    waits.mockRestore();
  });

  it('keeps an item whose entry it cannot read as it was, and remembers how many there were', async () => {
    const first = await downloaded(photo({ id: 'yağmur' }), film());
    world.host.publish([photo({ id: 'yağmur', version: 'two' }), film(), null!]);
    await first.library.check();
    await first.close();
    const app = await launch();
    expect(app.item('yağmur')).toMatchObject({ status: 'ready', listed: true });
    expect(app.library.useCatalogNotes.getState().unreadableEntries).toBe(2);
  });

  it.each(['<html>', '{"version":2}', ' '.repeat(LIMITS.catalogBytes + 1)])(
    'leaves the list alone when it is unusable (%#)',
    async (text) => {
      const app = await downloaded(photo());
      const before = app.library.useItems.getState();
      world.host.files.set('catalog.json', text);
      await app.library.check();
      expect(app.library.useStatus.getState().check).toBe('unreadable');
      expect(app.library.useItems.getState()).toBe(before);
    },
  );

  it('may name files with Turkish letters and spaces, and one language only', async () => {
    world.host.files.set('şarkılar/Yağmur & İz', world.media.video);
    const app = await downloaded(film({ remotePathTr: 'şarkılar/Yağmur & İz', remotePathEn: null }));
    expect(app.item('film')!.copy!.languages).toEqual(['tr']);
    expect((await openFolder(files, 'film.v1', 'tr')).main).toMatch(/\/content\/film\.v1\/1\.mp4$/);
  });

  it('hides a book in a language that a page lacks, and fails one whose page leaves the host', async () => {
    const items = [tale(), stocked({ id: 'bad', kind: 'book' })];
    const page = { index: 0, imagePath: 'tale/1/0.jpg', audioTr: 'tale/1/0-tr.m4a' };
    world.host.files.set('tale/1/book.json', JSON.stringify([page]));
    world.host.files.set('bad/1/book.json', JSON.stringify([{ ...page, imagePath: '../secret.jpg' }]));
    const app = await downloaded(...items);
    expect([app.item('tale')!.copy!.languages, app.item('bad')!.failure]).toEqual([['tr'], 'bad-file']);
  });

  it('replaces a version only when the new one is whole, and no screen shows the old', async () => {
    const app = await downloaded(film());
    world.host.publish([film({ version: 2 })]);
    world.host.fail('film/2/en.mp4', 'drop', 4);
    await app.library.check();
    await app.settles();
    expect(app.item('film')).toMatchObject({ status: 'failed', localPath: 'film.v1' });

    const letGo = app.library.hold('film.v1');
    await app.library.check();
    await app.settles();
    expect([app.item('film')!.localPath, foldersOnDisk()]).toEqual(['film.v2', ['film.v1', 'film.v2']]);
    letGo();
    await until(() => foldersOnDisk().join() === 'film.v2');
  });

  it('keeps a withdrawn item that is ready, and drops one that is not', async () => {
    world.host.publish([film(), photo()]);
    const app = await launch('cellular');
    await app.reaches('photo', 'ready');
    world.host.publish([]);
    await app.library.check();
    await app.close();
    const { library } = await launch();
    expect(library.useItems.getState()).toMatchObject([{ id: 'photo', status: 'ready', listed: false }]);
  });

  it('never brings back what a parent deleted, until they ask', async () => {
    const first = await downloaded(film());
    await first.library.remove(['film']);
    await first.close();
    const app = await launch();
    for (const items of [[], [film({ version: 2 })]]) {
      world.host.publish(items);
      await app.library.check();
    }
    expect([app.item('film')!.status, foldersOnDisk()]).toEqual(['available', []]);
    app.library.request(['film']);
    await app.reaches('film', 'ready');
  });

  it('stops and clears a download that a parent deletes', async () => {
    world.host.publish([film()]);
    world.host.fail('film/1/en.mp4', 'stall');
    const app = await launch();
    await until(() => world.host.timesAsked('film/1/en.mp4') === 1);
    await app.library.remove(['film']);
    await until(() => foldersOnDisk().length === 0);
    expect(app.item('film')!.status).toBe('available');
  });
});
