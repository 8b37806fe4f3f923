import { createSavedStore, useUnsavedStores } from '@/kit/stores/savedStore';
import { cached } from '@/utils/cached';
import * as v from 'valibot';

import { type ContentItem, ContentItemSchema, wanted } from './item';

/** Android cannot read back a row of over 2 MB, so the list is spread by id over this many. */
const ROWS = 16;

/** So that the largest catalog leaves room for settings and play time in the 5 MB that a browser gives. */
const ROW_CHARACTERS = 150_000;

/** A damaged item is lost alone. */
const RowSchema = v.object({
  items: v.fallback(v.array(v.fallback(v.nullable(ContentItemSchema), null)), []),
});

type Row = v.InferOutput<typeof RowSchema>;

/** By id: an item as another tab has saved it, or `null` for one that it has dropped. */
export type Changes = ReadonlyMap<string, ContentItem | null>;

export type SavedList = {
  readonly load: () => Promise<ContentItem[]>;
  /** Writes only the rows that changed or failed before. `all` is read again after any news from another tab. */
  readonly save: (all: () => readonly ContentItem[]) => void;
  /** Call it after `load`. */
  readonly watch: (onChanges: (changes: Changes) => void) => void;
};

function rowOf(id: string): number {
  return [...id].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65_521, 0) % ROWS;
}

/** Equal for equal items, whatever the order of their fields. The copy's own fields follow from `localPath`. */
function textOf(item: ContentItem): string {
  return JSON.stringify(item, Object.keys(item).sort());
}

const lengths = new WeakMap<ContentItem, number>();

function lengthOf(item: ContentItem): number {
  return cached(lengths, item, () => JSON.stringify(item).length);
}

/** What a parent deleted comes first, since all else is found again from its folder or the catalog. */
function whatFits(items: readonly ContentItem[]): ContentItem[] {
  const isDeleted = ({ status }: ContentItem): boolean => status === 'available';
  let room = ROW_CHARACTERS;
  return [...items.filter(isDeleted), ...items.filter((item) => !isDeleted(item))].filter(
    (item) => (room -= lengthOf(item)) >= 0,
  );
}

function spread(all: readonly ContentItem[]): ContentItem[][] {
  const rows = Array.from({ length: ROWS }, (): ContentItem[] => []);
  // Which item is downloading is each tab's own affair.
  for (const item of all) rows[rowOf(item.id)]?.push(item.status === 'downloading' ? wanted(item) : item);
  return rows.map(whatFits);
}

function changesBetween(before: Row, after: Row): Changes {
  const earlier = new Map(before.items.filter((item) => item !== null).map((item) => [item.id, item]));
  const changes = new Map<string, ContentItem | null>();
  for (const item of after.items.filter((each) => each !== null)) {
    const was = earlier.get(item.id);
    earlier.delete(item.id);
    if (was !== item && (!was || textOf(was) !== textOf(item))) changes.set(item.id, item);
  }
  for (const id of earlier.keys()) changes.set(id, null);
  return changes;
}

export function createSavedList(): SavedList {
  const rows = Array.from({ length: ROWS }, (_, row) =>
    createSavedStore({ name: `content-${row}`, schema: RowSchema }),
  );

  return {
    async load() {
      await Promise.all(rows.map((row) => row.load()));
      return rows.flatMap((row) => row.use.getState().items).filter((item) => item !== null);
    },
    save(all) {
      const first = all();
      const wantedRows = spread(first);
      rows.forEach((row, index) => {
        const items = wantedRows[index] ?? [];
        const unsaved = useUnsavedStores.getState().includes(`content-${index}`);
        if (!unsaved && changesBetween(row.use.getState(), { items }).size === 0) return;
        row.save(() => ({ items: all() === first ? items : (spread(all())[index] ?? []) }));
      });
    },
    watch(onChanges) {
      for (const row of rows) row.watchOtherTabs((after, before) => onChanges(changesBetween(before, after)));
    },
  };
}
