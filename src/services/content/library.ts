import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { createSavedStore, type SavedStore } from '@/kit/stores/savedStore';
import { createBackoff } from '@/utils/backoff';

import { urlOf } from './address';
import { CATALOG_PATH, LIMITS, parseCatalog } from './catalog';
import { failureOf } from './failure';
import type { FileStore } from './fileStore';
import { type ContentItem, deleted, isCheckDue, mergeCatalog, wanted } from './item';
import type { NetworkInfo } from './networkInfo';
import { createQueue, type Queue } from './queue';
import { recover } from './recover';
import { fetchText } from './request';
import type { RetryPolicy } from './retryPolicy';
import type { Changes, SavedList } from './savedList';
import { createShelf, type Shelf } from './shelf';

/** What the last catalog that was read left out. */
const CatalogNotesSchema = v.object({ unreadableEntries: v.fallback(v.number(), 0) });

export type Surroundings = {
  readonly retry: RetryPolicy;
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
  Pick<Queue, 'useProgress' | 'useHostDown'> & {
    readonly useItems: Shelf['use'];
    readonly useStatus: UseBoundStore<Omit<StoreApi<LibraryState>, 'setState'>>;
    readonly useCatalogNotes: SavedStore<v.InferOutput<typeof CatalogNotesSchema>>['use'];
    /** Reads the list, clears strays, resumes the queue and checks the catalog if that is due. Runs once. */
    readonly start: () => Promise<void>;
    readonly hasHost: boolean;
    readonly freeBytes: FileStore['freeBytes'];
    readonly check: () => Promise<void>;
    /** Retries failed items, or brings back deleted ones. */
    readonly request: (ids: readonly string[]) => void;
    readonly remove: (ids: readonly string[]) => Promise<void>;
    readonly reportUnplayable: (folder: string) => void;
  };

export function createLibrary(surroundings: Surroundings): Library {
  const { baseUrl, files, list, network, settings, foreground, now, retry } = surroundings;
  const useStatus = create<LibraryState>(() => ({
    phase: 'loading',
    online: true,
    wifi: true,
    check: 'idle',
    unplayable: [],
  }));
  const catalogNotes = createSavedStore({ name: 'catalog', schema: CatalogNotesSchema });
  const shelf = createShelf(list, files);
  const queue = createQueue({
    ...{ shelf, files, retry, baseUrl: baseUrl ?? '' },
    allows,
    isInFront: foreground.getState,
    refreshNetwork: network.refresh,
  });
  let starting: Promise<void> | undefined;
  /** A check was asked for, or the list needs one, and none has succeeded since. */
  let checkOwed = false;
  const checkBackoff = createBackoff(retry.hostWaitsMs, checkIfDue);

  function allows({ kind }: ContentItem): boolean {
    const needsWifi = kind === 'video' && settings.use.getState().wifiOnlyVideos;
    return baseUrl !== null && network.isOnline() && (network.isWifi() || !needsWifi);
  }

  async function fetchCatalog(): Promise<void> {
    const { phase, check } = useStatus.getState();
    if (baseUrl === null || phase !== 'open' || check === 'checking' || !network.isOnline()) return;
    useStatus.setState({ check: 'checking' });
    let text: string | undefined;
    try {
      text = await fetchText(urlOf(baseUrl, CATALOG_PATH), LIMITS.catalogBytes, retry.stallMs);
      const catalog = parseCatalog(text);
      shelf.replaceAll(mergeCatalog(shelf.use.getState(), catalog));
      catalogNotes.save({ unreadableEntries: catalog.unreadable.length });
    } catch (error) {
      const unreachable = text === undefined && failureOf(error) === 'transfer';
      useStatus.setState({ check: unreachable ? 'unreachable' : 'unreadable' });
      if (unreachable) checkBackoff.wait();
      return;
    }
    checkOwed = false;
    checkBackoff.reset();
    settings.save({ lastCatalogCheck: new Date(now()).toISOString() });
    useStatus.setState({ check: 'done' });
    queue.tryNow();
  }

  function checkIfDue(): void {
    const due = checkOwed || isCheckDue(settings.use.getState().lastCatalogCheck, now());
    if (due && foreground.getState()) void fetchCatalog();
  }

  function resume(): void {
    queue.tryNow();
    checkBackoff.reset();
    checkIfDue();
  }

  /** Answers whether anything changed: the systems also report signal strength and speed. */
  function noteConnection(): boolean {
    const [online, wifi] = [network.isOnline(), network.isWifi()];
    const before = useStatus.getState();
    useStatus.setState({ online, wifi });
    return online !== before.online || wifi !== before.wifi;
  }

  function onInterruption(): void {
    queue.noteInterruption();
    resume();
  }

  async function open(): Promise<void> {
    const [saved] = await Promise.all([list.load(), settings.load(), catalogNotes.load()]);
    // Another tab may save while the folders are read.
    const early: Changes[] = [];
    let onChanges = (changes: Changes): void => void early.push(changes);
    list.watch((changes) => onChanges(changes));
    const recovery = await recover(saved, files).catch(() => null);
    if (!recovery) return useStatus.setState({ phase: 'unusable' });
    onChanges = (changes) => {
      shelf.apply(changes);
      // Not at once, since the news may come in the middle of a save.
      void Promise.resolve().then(queue.review);
    };
    shelf.apply(
      new Map([
        ...recovery.items.map((item) => [item.id, item] as const),
        ...early.flatMap((changes) => [...changes]),
      ]),
    );
    shelf.saveNow();
    recovery.unfinished.forEach(queue.adopt);
    for (const folder of recovery.strays) void shelf.remove(folder);
    checkOwed = recovery.damaged;
    useStatus.setState({ phase: 'open' });
    if (baseUrl === null) return;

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
    useCatalogNotes: catalogNotes.use,
    useProgress: queue.useProgress,
    useHostDown: queue.useHostDown,
    hold: shelf.hold,
    start,
    hasHost: baseUrl !== null,
    freeBytes: files.freeBytes,
    async check() {
      await start();
      checkOwed = true;
      checkBackoff.reset();
      await fetchCatalog();
    },
    request(ids) {
      const asked = new Set(ids);
      shelf.replaceAll(
        shelf.use.getState().map((item) => (asked.has(item.id) && item.listed ? wanted(item) : item)),
      );
      queue.tryNow();
    },
    async remove(ids) {
      const asked = new Set(ids);
      const folders = ids.flatMap((id) => shelf.find(id)?.localPath ?? []);
      // The list first, so that a kill in between leaves a stray and never a half-deleted item.
      shelf.replaceAll(shelf.use.getState().map((item) => (asked.has(item.id) ? deleted(item) : item)));
      queue.review();
      useStatus.setState(({ unplayable }) => ({
        unplayable: unplayable.filter((folder) => !folders.includes(folder)),
      }));
      await Promise.all(folders.map(shelf.remove));
      // On a full disk the first write failed, and there is room now.
      shelf.saveNow();
    },
    reportUnplayable: (folder) =>
      useStatus.setState(({ unplayable }) => ({ unplayable: [...unplayable, folder] })),
  };
}
