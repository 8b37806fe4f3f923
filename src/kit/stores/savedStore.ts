import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import * as v from 'valibot';

import { onOtherTabsWrite, readShared } from './otherTabs';

type Change<State> = Partial<State> | ((state: State) => Partial<State>);

type Listener<State> = (state: State, before: State) => void;

export type SavedStore<State> = {
  /** A React hook, with `getState` and `subscribe` for use outside React. */
  readonly use: UseBoundStore<Omit<StoreApi<State>, 'setState'>>;
  /** Reads the record once. Never rejects. */
  readonly load: () => Promise<void>;
  /** Applies the change on top of what is saved, by this tab or another, and writes the result. */
  readonly save: (change: Change<State>) => void;
  /** Follows only what other browser tabs save. Gives back the function that stops it. */
  readonly watchOtherTabs: (listener: Listener<State>) => () => void;
};

type SavedStoreOptions<State> = {
  readonly name: string;
  /** Every field needs a `v.fallback`: it is the default, and what a damaged field becomes. */
  readonly schema: v.GenericSchema<unknown, State>;
  /** The first turns version 1 into 2, and so on; the version written is one more than their count. */
  readonly migrations?: readonly ((older: unknown) => unknown)[];
};

const Envelope = v.object({ version: v.fallback(v.pipe(v.number(), v.minValue(1)), 1), state: v.unknown() });

/** The names of stores whose changes are not reaching the disk, for the parent screens to show. */
export const useUnsavedStores = create<readonly string[]>(() => []);

function reportSaving(name: string, works: boolean): void {
  const unsaved = useUnsavedStores.getState();
  if (unsaved.includes(name) !== works) return;
  useUnsavedStores.setState(works ? unsaved.filter((other) => other !== name) : [...unsaved, name], true);
}

export function createSavedStore<State extends object>(options: SavedStoreOptions<State>): SavedStore<State> {
  const { name, schema, migrations = [] } = options;
  const key = `garden.${name}`;
  const defaults = v.parse(schema, {});
  const use = create<State>(() => defaults);
  let waiting: Change<State>[] | null = [];
  let loading: Promise<void> | undefined;
  // A record that could not be read may still be whole, so it is never written over.
  let readable = true;
  /** The record as this tab last read or wrote it. */
  let seen: string | null = null;
  const watchers = new Set<Listener<State>>();

  function decode(text: string | null): State {
    if (text === null) return defaults;
    try {
      const { version, state } = v.parse(Envelope, JSON.parse(text));
      const current = migrations.slice(version - 1).reduce((older, migrate) => migrate(older), state);
      return v.parse(schema, current);
    } catch {
      return defaults;
    }
  }

  async function write(): Promise<void> {
    try {
      const text = JSON.stringify({ version: migrations.length + 1, state: use.getState() });
      const writing = AsyncStorage.setItem(key, text);
      // A browser has already written it, or failed to.
      seen = readShared(key);
      await writing;
      reportSaving(name, true);
    } catch {
      reportSaving(name, false);
    }
  }

  function takeOtherTabsChanges(): void {
    const text = readShared(key);
    if (text === null || text === seen) return;
    seen = text;
    const before = use.getState();
    use.setState(decode(text), true);
    watchers.forEach((watcher) => watcher(use.getState(), before));
  }

  function watchOtherTabs(listener: Listener<State>): () => void {
    watchers.add(listener);
    return () => watchers.delete(listener);
  }

  async function read(): Promise<void> {
    try {
      seen = await AsyncStorage.getItem(key);
      use.setState(decode(seen), true);
      onOtherTabsWrite(key, takeOtherTabsChanges);
    } catch {
      readable = false;
      reportSaving(name, false);
    }
    const changes = waiting;
    waiting = null;
    changes?.forEach(save);
  }

  function load(): Promise<void> {
    return (loading ??= read());
  }

  function save(change: Change<State>): void {
    if (waiting) {
      waiting.push(change);
      void load();
      return;
    }
    // The news of another tab's write may not have come yet.
    if (readable) takeOtherTabsChanges();
    use.setState(change);
    if (readable) void write();
  }

  return { use, load, save, watchOtherTabs };
}
