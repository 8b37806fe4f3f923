import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { SavedStore } from '@/kit/stores/savedStore';

import { urlOf } from './address';
import { CATALOG_PATH, LIMITS, parseCatalog } from './catalog';
import { failureOf } from './failure';
import type { FileStore } from './fileStore';
import { type ContentItem, deleted, isCheckDue, mergeCatalog, wanted } from './item';
import type { NetworkInfo } from './networkInfo';
import { createQueue, type Patience, type Queue } from './queue';
import { recover } from './recover';
import { fetchText } from './request';
import type { SavedList } from './savedList';
import { createShelf, type Shelf } from './shelf';

export const PATIENCE: Patience = { backoffMs: [2000, 4000, 8000], stallMs: 30_000 };

export type Surroundings = Patience & {
  /** With `null`, no request is ever made. */
  readonly baseUrl: string | null;
  readonly files: FileStore;
  readonly list: SavedList;
  readonly network: NetworkInfo;
  readonly settings: SavedStore<{ wifiOnlyVideos: boolean; lastCatalogCheck: string | null }>;
  readonly foreground: Pick<StoreApi<boolean>, 'getState' | 'subscribe'>;
  readonly now: () => number;
};

export type LibraryState = {
  /** `unusable` when the content folder cannot be opened. */
  readonly phase: 'loading' | 'open' | 'unusable';
  readonly online: boolean;
  readonly wifi: boolean;
  readonly check: 'idle' | 'checking' | 'done' | 'unreachable' | 'unreadable';
  /** Folders that would not play. They are hidden until the next launch, and kept, as the fault may pass. */
  readonly unplayable: readonly string[];
};

export type Library = Pick<Shelf, 'hold'> &
  Pick<Queue, 'useProgress'> & {
    readonly useItems: Shelf['use'];
    readonly useStatus: UseBoundStore<Omit<StoreApi<LibraryState>, 'setState'>>;
    /** Reads the list, clears strays, resumes the queue and checks the catalog if that is due. Runs once. */
    readonly start: () => Promise<void>;
    readonly hasHost: boolean;
    readonly freeBytes: FileStore['freeBytes'];
    readonly check: () => Promise<void>;
    /** Retries failed items, or brings back deleted ones. */
    readonly request: (ids: readonly string[]) => void;
    readonly remove: (id: string) => Promise<void>;
    readonly reportUnplayable: (folder: string) => void;
  };

export function createLibrary(surroundings: Surroundings): Library {
  const { baseUrl, files, list, network, settings, foreground, now, backoffMs, stallMs } = surroundings;
  const useStatus = create<LibraryState>(() => ({
    phase: 'loading',
    online: true,
    wifi: true,
    check: 'idle',
    unplayable: [],
  }));
  const shelf = createShelf(list, files);
  const queue = createQueue({
    ...{ shelf, files, backoffMs, stallMs, baseUrl: baseUrl ?? '' },
    allows,
    isInFront: foreground.getState,
    refreshNetwork: network.refresh,
  });
  let starting: Promise<void> | undefined;
  /** A check was asked for, or the list needs one, and none has succeeded since. */
  let checkOwed = false;
  let checkAgain: ReturnType<typeof setTimeout> | undefined;

  function allows({ kind }: ContentItem): boolean {
    const needsWifi = kind === 'video' && settings.use.getState().wifiOnlyVideos;
    return baseUrl !== null && network.isOnline() && (network.isWifi() || !needsWifi);
  }

  async function fetchCatalog(failures: number): Promise<void> {
    const { phase, check } = useStatus.getState();
    if (baseUrl === null || phase !== 'open' || check === 'checking' || !network.isOnline()) return;
    clearTimeout(checkAgain);
    useStatus.setState({ check: 'checking' });
    let text: string | undefined;
    try {
      text = await fetchText(urlOf(baseUrl, CATALOG_PATH), LIMITS.catalogBytes, stallMs);
      shelf.replaceAll(mergeCatalog(shelf.use.getState(), parseCatalog(text)));
    } catch (error) {
      const unreachable = text === undefined && failureOf(error) === 'transfer';
      useStatus.setState({ check: unreachable ? 'unreachable' : 'unreadable' });
      const wait = unreachable ? backoffMs[failures] : undefined;
      if (wait !== undefined) checkAgain = setTimeout(() => void fetchCatalog(failures + 1), wait);
      return;
    }
    checkOwed = false;
    settings.save({ lastCatalogCheck: new Date(now()).toISOString() });
    useStatus.setState({ check: 'done' });
    queue.review();
  }

  function resume(): void {
    queue.review();
    const due = checkOwed || isCheckDue(settings.use.getState().lastCatalogCheck, now());
    if (due && foreground.getState()) void fetchCatalog(0);
  }

  /** Answers whether anything changed: the systems also report signal strength and speed. */
  function noteConnection(): boolean {
    const [online, wifi] = [network.isOnline(), network.isWifi()];
    const before = useStatus.getState();
    useStatus.setState({ online, wifi });
    return online !== before.online || wifi !== before.wifi;
  }

  function onInterruption(): void {
    queue.excuse();
    resume();
  }

  async function open(): Promise<void> {
    const [saved] = await Promise.all([list.load(), settings.load()]);
    const recovery = await recover(saved, files).catch(() => null);
    if (!recovery) return useStatus.setState({ phase: 'unusable' });
    shelf.replaceAll(recovery.items);
    for (const folder of recovery.strays) void shelf.remove(folder);
    checkOwed = recovery.damaged;
    useStatus.setState({ phase: 'open' });

    await network.refresh();
    noteConnection();
    network.watch(() => noteConnection() && onInterruption());
    foreground.subscribe(onInterruption);
    settings.use.subscribe(
      (state, before) => state.wifiOnlyVideos !== before.wifiOnlyVideos && queue.review(),
    );
    resume();
  }

  const start = (): Promise<void> => (starting ??= open());

  return {
    useItems: shelf.use,
    useStatus,
    useProgress: queue.useProgress,
    hold: shelf.hold,
    start,
    hasHost: baseUrl !== null,
    freeBytes: files.freeBytes,
    async check() {
      await start();
      checkOwed = true;
      await fetchCatalog(0);
    },
    request(ids) {
      const asked = new Set(ids);
      shelf.replaceAll(
        shelf.use.getState().map((item) => (asked.has(item.id) && item.listed ? wanted(item) : item)),
      );
      queue.review();
    },
    async remove(id) {
      const item = shelf.find(id);
      if (!item) return;
      // The list first, so that a kill in between leaves a stray and never a half-deleted item.
      shelf.change(id, deleted);
      shelf.saveNow();
      queue.review();
      useStatus.setState(({ unplayable }) => ({
        unplayable: unplayable.filter((folder) => folder !== item.localPath),
      }));
      if (item.localPath) await shelf.remove(item.localPath);
      // On a full disk the first write failed, and there is room now.
      shelf.change(id, (latest) => ({ ...latest }));
      shelf.saveNow();
    },
    reportUnplayable: (folder) =>
      useStatus.setState(({ unplayable }) => ({ unplayable: [...unplayable, folder] })),
  };
}
