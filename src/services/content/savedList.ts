import { createSavedStore } from '@/kit/stores/savedStore';
import * as v from 'valibot';

import { type ContentItem, ContentItemSchema } from './item';

/** Android cannot read back a row of over 2 MB, so the list is spread by id over this many. */
const ROWS = 16;

/** So that the largest catalog leaves room for settings and play time in the 5 MB that a browser gives. */
const ROW_CHARACTERS = 150_000;

/** A damaged item is lost alone. */
const RowSchema = v.object({
  items: v.fallback(v.array(v.fallback(v.nullable(ContentItemSchema), null)), []),
});

export type SavedList = {
  readonly load: () => Promise<ContentItem[]>;
  /** Writes only the rows in which something changed. */
  readonly save: (items: readonly ContentItem[]) => void;
};

function rowOf(id: string): number {
  return [...id].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65_521, 0) % ROWS;
}

const lengths = new WeakMap<ContentItem, number>();

/** What a parent deleted comes first, since all else is found again from its folder or the catalog. */
function whatFits(items: readonly ContentItem[]): ContentItem[] {
  const isDeleted = ({ status }: ContentItem): boolean => status === 'available';
  let room = ROW_CHARACTERS;
  return [...items.filter(isDeleted), ...items.filter((item) => !isDeleted(item))].filter((item) => {
    const length = lengths.get(item) ?? JSON.stringify(item).length;
    lengths.set(item, length);
    return (room -= length) >= 0;
  });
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
      const spread = rows.map((): ContentItem[] => []);
      for (const item of all) spread[rowOf(item.id)]?.push(item);
      rows.forEach((row, index) => {
        const items = whatFits(spread[index] ?? []);
        const before = row.use.getState().items;
        const same = items.length === before.length && items.every((item, at) => item === before[at]);
        if (!same) row.save({ items });
      });
    },
  };
}
