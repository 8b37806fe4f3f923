import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { phone } from '../../../../jest/fakeFileSystem';
import { files } from '../files';
import { openFolder } from '../playable';
import { foldersOnDisk, launch, onFreshPhone, until, world } from './device';
import { downloaded, film, photo, tale } from './items';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));

const bytesAt = (uri: string | null) => readFileSync(fileURLToPath(uri!));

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
