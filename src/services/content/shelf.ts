import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { FileStore } from './fileStore';
import { type ContentItem, folderOf, newestFirst } from './item';
import type { Changes, SavedList } from './savedList';

/** A finished download is found again by its folder's record, so the list need not be written for each one. */
const SAVE_AFTER_MS = 2000;

/** The list of items and their folders. */
export type Shelf = {
  /** Newest first. */
  readonly use: UseBoundStore<Omit<StoreApi<readonly ContentItem[]>, 'setState'>>;
  readonly find: (id: string) => ContentItem | undefined;
  readonly replaceAll: (items: readonly ContentItem[]) => void;
  readonly change: (id: string, change: (item: ContentItem) => ContentItem) => void;
  /** Takes in what another tab has saved. */
  readonly apply: (changes: Changes) => void;
  readonly saveNow: () => void;
  /** Removals run in turn and never reject. What could not be removed is a stray at the next launch. */
  readonly remove: (folder: string) => Promise<void>;
  readonly removalsDone: () => Promise<void>;
  /** Removes an old version's folder, once no screen is showing it. */
  readonly retire: (folder: string) => void;
  /** Gives back the function that lets go. */
  readonly hold: (folder: string) => () => void;
};

export function createShelf(list: SavedList, files: FileStore): Shelf {
  const use = create<readonly ContentItem[]>(() => []);
  let places = new Map<string, number>();
  let saving: ReturnType<typeof setTimeout> | undefined;
  let removals = Promise.resolve();
  const held: string[] = [];
  const retired = new Set<string>();

  function saveNow(): void {
    clearTimeout(saving);
    saving = undefined;
    list.save(use.getState);
  }

  function show(items: readonly ContentItem[]): void {
    const sorted = [...items].sort(newestFirst);
    places = new Map(sorted.map(({ id }, place) => [id, place]));
    use.setState(sorted, true);
  }

  function remove(folder: string): Promise<void> {
    return (removals = removals.then(() => files.remove(folder)).catch(() => undefined));
  }

  function retire(folder: string): void {
    if (held.includes(folder)) retired.add(folder);
    else void remove(folder);
  }

  return {
    use,
    saveNow,
    remove,
    removalsDone: () => removals,
    retire,
    find: (id) => use.getState()[places.get(id) ?? -1],
    replaceAll(items) {
      show(items);
      saveNow();
    },
    apply(changes) {
      const others = use.getState().filter(({ id }) => !changes.has(id));
      if (changes.size > 0) show([...others, ...changes.values()].filter((item) => item !== null));
    },
    change(id, change) {
      const items = use.getState().slice();
      const place = places.get(id) ?? -1;
      const item = items[place];
      if (!item) return;
      items[place] = change(item);
      use.setState(items, true);
      saving ??= setTimeout(saveNow, SAVE_AFTER_MS);
    },
    hold(folder) {
      held.push(folder);
      return () => {
        held.splice(held.indexOf(folder), 1);
        // The catalog may have gone back to that version in the meantime.
        if (retired.delete(folder) && !use.getState().some((item) => folderOf(item) === folder))
          retire(folder);
      };
    },
  };
}
