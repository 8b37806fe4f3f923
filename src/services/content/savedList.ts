import { createSavedStore } from '@/kit/stores/savedStore';
import * as v from 'valibot';

import { type ContentItem, ContentItemSchema } from './item';

/** Android cannot read back a row of over 2 MB, so the list is spread by id over this many. */
const ROWS = 16;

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
        const items = spread[index] ?? [];
        const before = row.use.getState().items;
        const same = items.length === before.length && items.every((item, at) => item === before[at]);
        if (!same) row.save({ items });
      });
    },
  };
}
