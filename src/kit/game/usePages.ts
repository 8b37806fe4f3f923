import { useState } from 'react';

import { useDirector } from '../sound/useDirector';
import { touches } from '../touch/touches';

export type Pages<Item> = {
  readonly shown: readonly Item[];
  /** From 0. */
  readonly page: number;
  /** Show `MoreArrow` when there is more than one. */
  readonly count: number;
  /** Goes to the next page, and from the last to the first. */
  readonly turn: () => void;
};

/** A list in pages, since nothing scrolls. After a resize it shows the page that holds what came first before. */
export function usePages<Item>(items: readonly Item[], perPage: number): Pages<Item> {
  const [first, setFirst] = useState(0);
  const { effect } = useDirector();
  const count = Math.max(1, Math.ceil(items.length / perPage));
  const page = Math.min(Math.floor(first / perPage), count - 1);
  return {
    shown: items.slice(page * perPage, (page + 1) * perPage),
    page,
    count,
    turn() {
      touches.settle();
      effect('page');
      setFirst(((page + 1) % count) * perPage);
    },
  };
}
