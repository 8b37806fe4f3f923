import { cpSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { phone } from '../../../../jest/fakeFileSystem';
import { LIMITS } from '../catalog';
import { files } from '../files';
import { deleted, hasCopy, newItem } from '../item';
import { openFolder } from '../playable';
import { createSavedList } from '../savedList';
import { foldersOnDisk, launch, onFreshPhone, stocked, temporaryFolder, world } from './device';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));

const storage = AsyncStorage as unknown as { __INTERNAL_MOCK_STORAGE__: Record<string, string> };
const listKeys = () =>
  Object.keys(storage.__INTERNAL_MOCK_STORAGE__).filter((key) => key.includes('content'));

async function withTwoReady() {
  world.host.publish([stocked({ id: 'film', kind: 'video' }), stocked({ id: 'photo', kind: 'picture' })]);
  const app = await launch();
  await app.settles();
  return app;
}

describe.each(['android', 'ios'] as const)('a kill on %s', (system) => {
  onFreshPhone(system);

  it('at any stage loses nothing ready, shows nothing partial, and is made good at the next launch', async () => {
    const app = await withTwoReady();
    const moments: { disk: string; saved: Record<string, string>; ready: string[] }[] = [];
    // What a kill would leave, before every change to the disk and after every change to the list.
    function remember() {
      const disk = temporaryFolder();
      cpSync(phone.documents, disk, { recursive: true });
      const ready = app.library.useItems
        .getState()
        .filter(hasCopy)
        .map(({ id }) => id);
      moments.push({ disk, saved: { ...storage.__INTERNAL_MOCK_STORAGE__ }, ready });
    }
    phone.beforeChange = remember;
    const stop = app.library.useItems.subscribe(remember);
    world.host.publish([
      stocked({ id: 'film', kind: 'video', version: 2 }),
      stocked({ id: 'new', kind: 'picture' }),
    ]);
    await app.library.check();
    await app.settles();
    await app.close();
    stop();
    phone.beforeChange = () => {};
    expect(moments.length).toBeGreaterThan(25);

    world.now += 48 * 3_600_000;
    for (const { disk, saved, ready } of moments) {
      phone.documents = disk;
      storage.__INTERNAL_MOCK_STORAGE__ = saved;
      const after = await launch('offline');
      const shown = after.library.useItems.getState().filter(hasCopy);
      expect(shown.map(({ id }) => id)).toEqual(expect.arrayContaining(ready));
      for (const { localPath } of shown) await openFolder(files, localPath, 'en');
      after.connect('wifi');
      await after.settles();
      expect(foldersOnDisk()).toEqual(['film.v2', 'new.v1', 'photo.v1']);
      await after.close();
    }
  }, 120_000);
});

describe('a damaged list', () => {
  onFreshPhone('android');

  it.each(['{"version":1,"sta', 'null', '{"version":1,"state":{"items":[7,{"id":"film"}]}}'])(
    'of %s is rebuilt from the folders, with nothing fetched twice',
    async (damage) => {
      await (await withTwoReady()).close();
      for (const key of listKeys()) await AsyncStorage.setItem(key, damage);
      const app = await launch('offline');
      expect(app.library.useItems.getState()).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
      app.connect('wifi');
      await app.settles();
      expect([world.host.timesAsked('catalog.json'), world.host.timesAsked('film/1/tr.mp4')]).toEqual([2, 1]);
    },
  );

  it('does not take in a folder with a shortened file', async () => {
    await (await withTwoReady()).close();
    await AsyncStorage.clear();
    truncateSync(join(phone.documents, 'content/film.v1/1.mp4'), 10);
    const app = await launch('offline');
    await app.close();
    expect([app.item('film'), foldersOnDisk()]).toEqual([undefined, ['photo.v1']]);
  });

  it('leaves alone what the disk will not let it read', async () => {
    await (await withTwoReady()).close();
    await AsyncStorage.clear();
    const refuse = () => Promise.reject(new Error('Input/output error'));
    await (await launch('offline', { files: { ...files, read: refuse } })).close();
    const { library } = await launch('wifi', { files: { ...files, folders: refuse } });
    expect([library.useStatus.getState().phase, foldersOnDisk()]).toEqual([
      'unusable',
      ['film.v1', 'photo.v1'],
    ]);
  });

  it('fetches again an item whose folder is gone', async () => {
    await (await withTwoReady()).close();
    rmSync(join(phone.documents, 'content/film.v1'), { recursive: true });
    const app = await launch('cellular');
    expect(app.item('film')).toMatchObject({ status: 'queued', localPath: null });
    app.connect('wifi');
    await app.reaches('film', 'ready');
  });

  it('leaves room for other records under the largest catalog, and forgets nothing that was deleted', async () => {
    const entry = newItem(stocked({ id: 'a', kind: 'picture', thumbPath: 'a'.repeat(LIMITS.pathLength) }));
    const items = Array.from({ length: LIMITS.items }, (_, index) => ({ ...entry, id: `picture-${index}` }));
    const list = createSavedList();
    await list.load();
    const all = [...items.slice(100), ...items.slice(0, 100).map(deleted)];
    list.save(() => all);
    const rows = listKeys().map((key) => storage.__INTERNAL_MOCK_STORAGE__[key]!);
    expect(rows.join('').length).toBeLessThan(2_500_000);
    const kept = await createSavedList().load();
    expect(kept.filter(({ status }) => status === 'available')).toHaveLength(100);
    expect(kept.length).toBeGreaterThan(3000);
  });
});
