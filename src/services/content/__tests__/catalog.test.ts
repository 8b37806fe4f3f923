import { LIMITS } from '../catalog';
import { files } from '../files';
import { openFolder } from '../playable';
import { foldersOnDisk, launch, onFreshPhone, stocked, until, world } from './device';
import { downloaded, film, photo, tale } from './items';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));

const HOUR_MS = 3_600_000;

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
