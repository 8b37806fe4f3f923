import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { type Backoff, createBackoff } from '@/utils/backoff';

import { urlOf } from './address';
import { CATALOG_PATH } from './catalog';
import { type Failure, failureOf, isRefusal } from './failure';
import { fetchItem } from './fetchItem';
import type { FileStore } from './fileStore';
import { type ContentItem, folderOf, isPending, wanted } from './item';
import { copyOf } from './record';
import { isServed } from './request';
import type { RetryPolicy } from './retryPolicy';
import type { Shelf } from './shelf';

type QueueOptions = {
  readonly shelf: Shelf;
  readonly files: FileStore;
  readonly baseUrl: string;
  readonly retry: RetryPolicy;
  /** Whether the connection and the parent's choice allow this item now. */
  readonly allows: (item: ContentItem) => boolean;
  readonly isInFront: () => boolean;
  readonly refreshNetwork: () => Promise<void>;
};

type Hook<State> = UseBoundStore<Omit<StoreApi<State>, 'setState'>>;

export type Queue = {
  /** How far the one running download is, from 0 to 1. It is never saved. */
  readonly useProgress: Hook<number>;
  /** True from a failure of the host as a whole until it next sends something. */
  readonly useHostDown: Hook<boolean>;
  /** Stops what may no longer run, and starts what may. */
  readonly review: () => void;
  /** Reviews, and waits no longer for a host that was down. */
  readonly tryNow: () => void;
  /** The connection changed or the app left the front, so a failure of the running download spends no retry. */
  readonly noteInterruption: () => void;
  /** Takes charge of the folder that an earlier launch began for this item. */
  readonly adopt: (item: ContentItem) => void;
};

/** What is remembered of an item between its attempts. */
type RetryState = {
  readonly id: string;
  readonly backoff: Backoff;
  /** Failed transfers since it last made progress. */
  failures: number;
  /** Files that arrived damaged. Progress does not clear these, since each one took progress to arrive. */
  badFiles: number;
  /** The number of its last attempt among all items' attempts, or 0. */
  lastAttempt: number;
  /** How many turns it may take at once. It doubles when a turn is lost, so that a file that cannot resume still ends. */
  turns: number;
};

type Attempt = {
  readonly item: ContentItem;
  readonly state: RetryState;
  readonly controller: AbortController;
  interrupted: boolean;
  progressed: boolean;
};

/** Trying again cannot mend these. */
const FINAL: readonly Failure[] = ['storage', 'too-large'];

/** When this many items fail one after another the host counts as down, even if it still gives its catalog. */
const FAILURES_IN_A_ROW = 3;

/** Downloads one item at a time, in turns. Of those that have had none: pictures and books before videos, newest first. */
export function createQueue(options: QueueOptions): Queue {
  const { shelf, files, baseUrl, retry, allows } = options;
  const useProgress = create<number>(() => 0);
  const useHostDown = create<boolean>(() => false);
  const hostBackoff = createBackoff(retry.hostWaitsMs, review);
  /** By folder. */
  const states = new Map<string, RetryState>();
  let running: Attempt | undefined;
  let attempts = 0;
  let failuresInARow = 0;

  function stateOf(item: ContentItem): RetryState {
    const state = states.get(folderOf(item)) ?? {
      ...{ id: item.id, failures: 0, badFiles: 0, lastAttempt: 0, turns: 1 },
      backoff: createBackoff(retry.itemWaitsMs, review),
    };
    states.set(folderOf(item), state);
    return state;
  }

  /** The item, if that folder is still what it is waiting for. */
  function awaiting(id: string, folder: string): ContentItem | undefined {
    const item = shelf.find(id);
    return item && isPending(item) && folderOf(item) === folder ? item : undefined;
  }

  function abandon(folder: string, { id, backoff }: RetryState): void {
    backoff.reset();
    states.delete(folder);
    // Another tab may have finished it.
    if (shelf.find(id)?.localPath !== folder) void shelf.remove(folder);
  }

  function next(): ContentItem | undefined {
    let best: { item: ContentItem; rank: number } | undefined;
    for (const item of shelf.use.getState()) {
      if (item.status !== 'queued' || !allows(item)) continue;
      const state = states.get(folderOf(item));
      if (state?.backoff.isWaiting()) continue;
      const rank = 2 * (state?.lastAttempt ?? 0) + Number(item.kind === 'video');
      if (rank === 0) return item;
      if (!best || rank < best.rank) best = { item, rank };
    }
    return best?.item;
  }

  function onHostWorks(): void {
    failuresInARow = 0;
    hostBackoff.reset();
    useHostDown.setState(false, true);
  }

  function onHostDown(): void {
    hostBackoff.wait();
    useHostDown.setState(true, true);
  }

  /** An item that is left pending goes back into the queue when its attempt ends. */
  async function onFailure(attempt: Attempt, error: unknown): Promise<void> {
    const { item, state } = attempt;
    const failure = failureOf(error);
    if (!FINAL.includes(failure)) {
      await options.refreshNetwork();
      if (attempt.interrupted || attempt.controller.signal.aborted || !allows(item)) return;
      if (failure === 'transfer') {
        if (attempt.progressed) return state.backoff.wait();
        if (!(await isServed(urlOf(baseUrl, CATALOG_PATH), retry.stallMs))) return onHostDown();
        const counts = state.failures === 0 && !isRefusal(error);
        if (counts && ++failuresInARow >= FAILURES_IN_A_ROW) onHostDown();
      }
      state[failure === 'transfer' ? 'failures' : 'badFiles']++;
      if (state.failures + state.badFiles <= retry.itemWaitsMs.length) return state.backoff.wait();
    }
    if (awaiting(item.id, folderOf(item)))
      shelf.change(item.id, (now) => ({ ...now, status: 'failed', failure }));
  }

  /** Stops the attempt when its turn is over and another item waits. Gives back the function that stops watching. */
  function watchTurn(attempt: Attempt): () => void {
    let turnsTaken = 0;
    const timer = setInterval(() => {
      if (++turnsTaken < attempt.state.turns || !options.isInFront() || !next()) return;
      if (!attempt.progressed) attempt.state.turns *= 2;
      attempt.controller.abort();
    }, retry.turnMs);
    return () => clearInterval(timer);
  }

  async function run(attempt: Attempt): Promise<void> {
    const { item, state, controller } = attempt;
    const folder = folderOf(item);
    state.lastAttempt = ++attempts;
    useProgress.setState(0, true);
    shelf.change(item.id, (now) => ({ ...now, status: 'downloading' }));
    // In whole percents, and short of the end, since the size is an estimate.
    const onBytes = (bytes: number): void =>
      useProgress.setState(Math.min(99, Math.floor((100 * bytes) / (item.sizeBytes || 1))) / 100, true);
    function onResumed(): void {
      attempt.progressed = true;
      state.failures = 0;
      state.backoff.reset();
      onHostWorks();
    }
    try {
      await shelf.removalsDone();
      const fetching = {
        files,
        baseUrl,
        stallMs: retry.stallMs,
        signal: controller.signal,
        onBytes,
        onResumed,
      };
      const record = await fetchItem(item, fetching).finally(watchTurn(attempt));
      onHostWorks();
      const now = awaiting(item.id, folder);
      if (!now) return;
      states.delete(folder);
      shelf.change(item.id, () => wanted({ ...now, localPath: folder, copy: copyOf(record) }));
      if (now.localPath) shelf.retire(now.localPath);
    } catch (error) {
      await onFailure(attempt, error);
    }
  }

  function review(): void {
    for (const [folder, state] of states)
      if (state !== running?.state && !awaiting(state.id, folder)) abandon(folder, state);
    if (running) {
      const item = awaiting(running.item.id, folderOf(running.item));
      if (!item || !allows(item)) running.controller.abort();
      // A new catalog puts everything unfinished back in the queue.
      else if (item.status === 'queued') shelf.change(item.id, (now) => ({ ...now, status: 'downloading' }));
      return;
    }
    const item = options.isInFront() && !hostBackoff.isWaiting() ? next() : undefined;
    if (!item) return shelf.saveNow();
    const controller = new AbortController();
    running = { item, state: stateOf(item), controller, interrupted: false, progressed: false };
    void run(running).finally(() => {
      running = undefined;
      if (shelf.find(item.id)?.status === 'downloading') shelf.change(item.id, wanted);
      review();
    });
  }

  return {
    useProgress,
    useHostDown,
    review,
    tryNow() {
      onHostWorks();
      review();
    },
    noteInterruption() {
      if (running) running.interrupted = true;
    },
    adopt: stateOf,
  };
}
