import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { createStore } from 'zustand';

import { createSavedStore } from '@/kit/stores/savedStore';

import { phone } from '../../../../jest/fakeFileSystem';
import { type FakeHost, type Media, startFakeHost, stock } from '../../../../scripts/lib/fakeHost';
import { TEST_MEDIA } from '../../../../scripts/lib/testMedia';
import { files } from '../files';
import { createLibrary, type Library, type Surroundings } from '../library';
import { createSavedList } from '../savedList';

export type Connection = 'wifi' | 'cellular' | 'offline';

type Changes = Partial<Omit<Surroundings, 'retry'>> & { retry?: Partial<Surroundings['retry']> };

const QUICK_RETRIES = { itemWaitsMs: [5, 10, 20], hostWaitsMs: [5, 10, 20], stallMs: 10_000, turnMs: 10_000 };

const SettingsSchema = v.object({
  wifiOnlyVideos: v.fallback(v.boolean(), true),
  lastCatalogCheck: v.fallback(v.nullable(v.string()), null),
});

export const world = { media: TEST_MEDIA } as { host: FakeHost; media: Media; now: number };
const running: (() => Promise<void>)[] = [];
const temporary: string[] = [];

export async function until(condition: () => boolean) {
  for (const deadline = Date.now() + 20_000; !condition(); await pause(2))
    if (Date.now() > deadline) throw new Error(`Never came true: ${condition}`);
}

export const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const stocked = (item: Parameters<typeof stock>[2]) => stock(world.host, world.media, item);

export const foldersOnDisk = () => readdirSync(join(phone.documents, 'content')).sort();

export function temporaryFolder() {
  temporary.push(mkdtempSync(join(tmpdir(), 'garden phone-')));
  return temporary.at(-1)!;
}

function isAtRest(library: Library) {
  const busy = library.useItems.getState().some(({ status }) => status === 'downloading');
  return !busy && library.useStatus.getState().check !== 'checking';
}

/** Starts the content service on whatever the disk and the saved stores hold. */
export async function launch(connection: Connection = 'wifi', changes: Changes = {}) {
  const network = createStore<Connection>(() => connection);
  const foreground = createStore<boolean>(() => true);
  const settings = createSavedStore({ name: 'settings', schema: SettingsSchema });
  const library = createLibrary({
    ...{ baseUrl: world.host.url, files, list: createSavedList(), settings, foreground },
    now: () => world.now,
    network: {
      isOnline: () => network.getState() !== 'offline',
      isWifi: () => network.getState() === 'wifi',
      refresh: async () => {},
      watch: (onChange) => void network.subscribe(onChange),
    },
    ...changes,
    retry: { ...QUICK_RETRIES, ...changes.retry },
  });
  const item = (id: string) => library.useItems.getState().find((each) => each.id === id);
  const connect = (next: Connection) => network.setState(next, true);
  const close = async () => {
    connect('offline');
    await until(() => isAtRest(library));
    await pause(5);
  };
  running.push(close);
  await library.start();
  return {
    ...{ library, settings, foreground, item, connect, close },
    reaches: (id: string, status: string) => until(() => item(id)?.status === status),
    /** Everything has ended, one way or another. */
    async settles() {
      await until(
        () => isAtRest(library) && library.useItems.getState().every(({ status }) => status !== 'queued'),
      );
      await pause(5);
    },
  };
}

/** A new phone and a new host for each test. */
export function onFreshPhone(system: typeof phone.system) {
  beforeEach(async () => {
    Object.assign(phone, {
      system,
      documents: temporaryFolder(),
      freeBytes: 1e10,
      full: false,
      cookie: undefined,
    });
    Object.assign(world, { host: await startFakeHost(), now: Date.parse('2027-03-10T09:00:00Z') });
    phone.beforeChange = () => {};
    await AsyncStorage.clear();
  });
  afterEach(async () => {
    for (const close of running.splice(0)) await close();
    world.host.close();
    for (const folder of temporary.splice(0)) rmSync(folder, { recursive: true });
  });
}
