import { pick, type Random } from '@/kit/pure';

/** In the order of the tabs. */
export const CATEGORIES = ['clothes', 'shoes', 'glasses'] as const;

export const ITEMS = {
  clothes: [
    'raincoat',
    'pyjamas',
    'dungarees',
    'winter-coat',
    'beach-clothes',
    'party-dress',
    'doctor-coat',
    'bee-costume',
  ],
  shoes: [
    'rain-boots',
    'slippers',
    'trainers',
    'snow-boots',
    'sandals',
    'ballet-shoes',
    'flippers',
    'skates',
  ],
  glasses: [
    'round-glasses',
    'heart-glasses',
    'square-glasses',
    'star-glasses',
    'sunglasses',
    'flower-glasses',
    'goggles',
    'no-glasses',
  ],
} as const;

export type Category = (typeof CATEGORIES)[number];
export type Item<Of extends Category = Category> = (typeof ITEMS)[Of][number];
export type Outfit = { readonly [Of in Category]: Item<Of> };

/** What the doll has on. A hat or hood comes with the clothes, but the wand reaches it sooner. */
export type Worn = Outfit & { readonly headwear: Item<'clothes'> };

export function wearing(outfit: Outfit): Worn {
  return { ...outfit, headwear: outfit.clothes };
}

export const FIRST_OUTFIT: Outfit = { clothes: 'dungarees', shoes: 'trainers', glasses: 'no-glasses' };

function outfitOf(choose: (category: Category, items: readonly Item[]) => Item): Outfit {
  return Object.fromEntries(
    CATEGORIES.map((category) => [category, choose(category, ITEMS[category])]),
  ) as Outfit;
}

/** A saved item that no longer exists falls back for its category alone. */
export function restoreOutfit(saved: Readonly<Record<Category, string>> | null): Outfit {
  return outfitOf(
    (category, items) => items.find((item) => item === saved?.[category]) ?? FIRST_OUTFIT[category],
  );
}

/** Never picks what is being worn, and goes through a whole category before it repeats an item. */
export function createWand(random: Random): (worn: Outfit) => Outfit {
  const picked = new Set<Item>();
  return (worn) =>
    outfitOf((category, items) => {
      const others = items.filter((item) => item !== worn[category]);
      if (others.every((item) => picked.has(item))) items.forEach((item) => picked.delete(item));
      const next = pick(
        others.filter((item) => !picked.has(item)),
        random,
      );
      picked.add(next);
      return next;
    });
}

export const SWEEP_MS = 1200;

/** When the sweep passes each piece, on its way from head to toe. */
export const SWEEP_PASSES_MS: Readonly<Record<keyof Worn, number>> = {
  headwear: 120,
  glasses: 300,
  clothes: 540,
  shoes: 900,
};
