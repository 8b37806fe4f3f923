import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { type Failure, failureOf } from './failure';
import { fetchItem } from './fetchItem';
import type { FileStore } from './fileStore';
import { type ContentItem, folderOf, wanted } from './item';
import { copyOf, type SavedFile } from './record';
import type { Shelf } from './shelf';

export type Patience = {
  /** The wait before each retry. */
  readonly backoffMs: readonly number[];
  readonly stallMs: number;
};

type QueueOptions = Patience & {
  readonly shelf: Shelf;
  readonly files: FileStore;
  readonly baseUrl: string;
  /** Whether the connection and the parent's choice allow this item now. */
  readonly allows: (item: ContentItem) => boolean;
  readonly isInFront: () => boolean;
  readonly refreshNetwork: () => Promise<void>;
};

export type Queue = {
  /** How far the one running download is, from 0 to 1. It is never saved. */
  readonly useProgress: UseBoundStore<Omit<StoreApi<number>, 'setState'>>;
  /** Stops what may no longer run, and starts what may. */
  readonly review: () => void;
  /** The connection changed or the app left the front, so a failure of the running download is not the host's. */
  readonly excuse: () => void;
};

/** What is remembered of an item between its attempts. */
type Effort = {
  readonly id: string;
  readonly saved: Map<string, SavedFile>;
  failures: number;
  rest?: ReturnType<typeof setTimeout>;
};

type Run = { readonly item: ContentItem; readonly controller: AbortController; excused: boolean };

/** Trying again cannot mend these. */
const FINAL: readonly Failure[] = ['storage', 'too-large'];

/** Downloads one item at a time: pictures and books before videos, and the newest first. */
export function createQueue(options: QueueOptions): Queue {
  const { shelf, files, baseUrl, stallMs, backoffMs, allows } = options;
  const useProgress = create<number>(() => 0);
  /** By folder. */
  const efforts = new Map<string, Effort>();
  let run: Run | undefined;

  /** The item, if that folder is still what it is waiting for. */
  function awaiting(id: string, folder: string): ContentItem | undefined {
    const item = shelf.find(id);
    const pending = item?.status === 'queued' || item?.status === 'downloading';
    return pending && folderOf(item) === folder ? item : undefined;
  }

  function abandon(folder: string): void {
    clearTimeout(efforts.get(folder)?.rest);
    efforts.delete(folder);
    void shelf.remove(folder);
  }

  function next(): ContentItem | undefined {
    const isDue = (item: ContentItem): boolean =>
      item.status === 'queued' && allows(item) && efforts.get(folderOf(item))?.rest === undefined;
    const items = shelf.use.getState();
    return items.find((item) => item.kind !== 'video' && isDue(item)) ?? items.find(isDue);
  }

  function onFailure(item: ContentItem, effort: Effort, failure: Failure, excused: boolean): void {
    const final = FINAL.includes(failure);
    if (excused && !final) return shelf.change(item.id, wanted);
    const wait = final ? undefined : backoffMs[effort.failures++];
    if (wait === undefined) return shelf.change(item.id, (now) => ({ ...now, status: 'failed', failure }));
    shelf.change(item.id, wanted);
    effort.rest = setTimeout(() => {
      effort.rest = undefined;
      review();
    }, wait);
  }

  async function attempt(current: Run): Promise<void> {
    const { item, controller } = current;
    const { signal } = controller;
    const folder = folderOf(item);
    const earlier = efforts.get(folder);
    const effort = earlier ?? { id: item.id, saved: new Map(), failures: 0 };
    efforts.set(folder, effort);
    useProgress.setState(0, true);
    shelf.change(item.id, (now) => ({ ...now, status: 'downloading' }));
    // In whole percents, and short of the end, since the size is an estimate.
    const onBytes = (bytes: number): void =>
      useProgress.setState(Math.min(99, Math.floor((100 * bytes) / (item.sizeBytes || 1))) / 100, true);
    try {
      if (!earlier) await shelf.remove(folder);
      const record = await fetchItem(item, { files, baseUrl, stallMs, signal, saved: effort.saved, onBytes });
      const now = awaiting(item.id, folder);
      if (!now) return;
      efforts.delete(folder);
      shelf.change(item.id, () => wanted({ ...now, localPath: folder, copy: copyOf(record) }));
      if (now.localPath) shelf.retire(now.localPath);
    } catch (error) {
      await options.refreshNetwork();
      const excused = current.excused || signal.aborted || !allows(item);
      if (awaiting(item.id, folder)) onFailure(item, effort, failureOf(error), excused);
    }
  }

  function review(): void {
    const running = run && folderOf(run.item);
    for (const [folder, { id }] of efforts) if (folder !== running && !awaiting(id, folder)) abandon(folder);
    if (run) {
      const item = awaiting(run.item.id, folderOf(run.item));
      if (!item || !allows(item)) run.controller.abort();
      // A new catalog puts everything unfinished back in the queue.
      else if (item.status === 'queued') shelf.change(item.id, (now) => ({ ...now, status: 'downloading' }));
      return;
    }
    const item = options.isInFront() ? next() : undefined;
    if (!item) return shelf.saveNow();
    run = { item, controller: new AbortController(), excused: false };
    void attempt(run).finally(() => {
      run = undefined;
      // A listener may have asked for a review between the attempt's last change and here.
      if (shelf.find(item.id)?.status === 'downloading') shelf.change(item.id, wanted);
      review();
    });
  }

  return {
    useProgress,
    review,
    excuse() {
      if (run) run.excused = true;
    },
  };
}
