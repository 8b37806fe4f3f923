/** Gives a number from 0 up to, but not including, 1. The app passes `Math.random`; tests pass a seeded one. */
export type Random = () => number;

/** Both ends included. */
export function wholeBetween(least: number, most: number, random: Random): number {
  return least + Math.floor(random() * (most - least + 1));
}

export function pick<Item>(items: readonly Item[], random: Random): Item {
  const item = items[wholeBetween(0, items.length - 1, random)];
  if (item === undefined) throw new RangeError('There is nothing to pick from');
  return item;
}

/** Never the last one again, unless it is the only one. */
export function pickAnother<Item>(items: readonly Item[], last: Item | undefined, random: Random): Item {
  const others = items.filter((item) => item !== last);
  return pick(others.length > 0 ? others : items, random);
}

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

/** Deals every item once, in a random order, before any comes again, and never one twice running. */
export function createDeck<Item>(items: readonly Item[], random: Random): () => Item {
  let left: readonly Item[] = [];
  let last: Item | undefined;
  return () => {
    if (left.length === 0) left = items;
    const next = pickAnother(left, last, random);
    left = left.filter((item) => item !== next);
    last = next;
    return next;
  };
}
