import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { phone } from '../../../../jest/fakeFileSystem';
import { largeFilm } from '../../../../scripts/lib/testMedia';
import { foldersOnDisk, launch, onFreshPhone, stocked, until, world } from './device';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));

const MB = 1_000_000;
const PATH = 'film/1/tr.mp4';
const folder = () => join(phone.documents, 'content/film.v1');
const isKept = (film: Buffer) => readFileSync(join(folder(), '1.mp4')).equals(film);

function publish(film: Buffer) {
  world.host.publish([stocked({ id: 'film', kind: 'video', remotePathEn: null, sizeBytes: film.length })]);
  world.host.files.set(PATH, film);
  return film;
}

/** Closes the app once the connection has broken 5 MB in. */
async function beginAndClose() {
  world.host.habits.dropEvery = 5 * MB;
  const app = await launch('wifi', { retry: { itemWaitsMs: [3000] } });
  await until(() => world.host.bytesSent() === 5 * MB && app.item('film')!.status === 'queued');
  await app.close();
  world.host.habits.dropEvery = Infinity;
  return app;
}

describe.each(['android', 'ios'] as const)('a large download on %s', (system) => {
  onFreshPhone(system);

  it('finishes on a link that drops every 5 MB, with nothing sent back that the host chose', async () => {
    const film = publish(largeFilm(40 * MB));
    world.host.habits.dropEvery = 5 * MB;
    await (await launch()).reaches('film', 'ready');
    expect(isKept(film)).toBe(true);
    expect(world.host.bytesSent()).toBeLessThan((system === 'ios' ? 60 : 41) * MB);
    expect(readdirSync(folder()).sort()).toEqual(['0.jpg', '1.mp4', 'item.json']);
    const sent = world.host.requests.flatMap(({ headers }) =>
      Object.keys(headers).filter((name) => headers[name]),
    );
    expect(sent.filter((name) => /cookie|referer|^if-/.test(name))).toEqual([]);
  });

  it('goes on after a restart', async () => {
    const film = publish(largeFilm(8 * MB));
    await beginAndClose();
    await (await launch()).reaches('film', 'ready');
    expect([isKept(film), world.host.timesAsked('film/1/thumb.jpg')]).toEqual([true, 1]);
    expect(world.host.bytesSent()).toBeLessThan(10 * MB);
  });

  it.each([
    ['is another of the same size', () => largeFilm(8 * MB, 2)],
    ['differs only in a byte that was kept', () => largeFilm(8 * MB).fill(7, MB, MB + 1)],
    ['is shorter than what was kept', () => largeFilm(MB)],
  ])('starts again when the file %s', async (_, replacement) => {
    publish(largeFilm(8 * MB));
    await beginAndClose();
    const film = publish(replacement());
    await (await launch()).reaches('film', 'ready');
    expect(isKept(film)).toBe(true);
  });

  it('starts again when the file changes between two pieces', async () => {
    publish(largeFilm(4 * MB));
    const film = largeFilm(4 * MB, 2);
    phone.beforeChange = (change) => change === 'append' && world.host.files.set(PATH, film);
    await (await launch()).reaches('film', 'ready');
    expect(isKept(film)).toBe(true);
  });

  it.each([512 * 1024, 3 * MB])('takes %i bytes whole from a host that serves no ranges', async (bytes) => {
    const film = publish(largeFilm(bytes));
    world.host.habits.ranges = false;
    await (await launch()).reaches('film', 'ready');
    expect(isKept(film)).toBe(true);
  });

  it('gives up where the link drops and the host serves no ranges', async () => {
    publish(largeFilm(3 * MB));
    Object.assign(world.host.habits, { ranges: false, dropEvery: MB });
    await (await launch()).reaches('film', 'failed');
    await until(() => foldersOnDisk().length === 0);
  });

  it('gives up on a damaged file after three retries, although each made progress', async () => {
    publish(largeFilm(2 * MB).subarray(0, -1));
    const app = await launch();
    await app.reaches('film', 'failed');
    expect([app.item('film')!.failure, Math.round(world.host.bytesSent() / MB)]).toEqual(['bad-file', 8]);
  });

  it('needs room only for what is left', async () => {
    publish(largeFilm(8 * MB));
    await beginAndClose();
    phone.freeBytes = 15 * MB;
    await (await launch()).reaches('film', 'ready');
  });

  it('is cleared when a parent deletes it after a restart', async () => {
    publish(largeFilm(8 * MB));
    await beginAndClose();
    const app = await launch('offline');
    expect(foldersOnDisk()).toEqual(['film.v1']);
    await app.library.remove(['film']);
    await until(() => foldersOnDisk().length === 0);
  });
});
