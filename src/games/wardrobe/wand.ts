import { type Box, contains, createDeck, distanceToBox, pick, type Point, type Random } from '@/kit/pure';

import { goTogether, PALETTES, PATTERNS } from './colours';
import { type Category, type Item, ITEMS } from './items';
import { type Outfit, outfitOf } from './outfit';

export const SWEEP_MS = 1300;

/** When the sweep passes each piece, on its way from head to toe. */
export const SWEEP_PASSES_MS: Readonly<Record<Category, number>> = {
  glasses: 220,
  clothes: 640,
  shoes: 1060,
};

/**
 * Nothing is rare: it goes through a whole category, and all the patterns, before it repeats one. It never picks
 * what is being worn, and gives the shoes and glasses colours that go with the clothes.
 */
export function createWand(random: Random): (worn: Outfit) => Outfit {
  const picked = new Set<Item>();
  const dealPattern = createDeck(PATTERNS, random);

  function nextItem(category: Category, worn: Outfit): Item {
    const items: readonly Item[] = ITEMS[category];
    const others = items.filter((item) => item !== worn[category].item);
    if (others.every((item) => picked.has(item))) items.forEach((item) => picked.delete(item));
    const next = pick(
      others.filter((item) => !picked.has(item)),
      random,
    );
    picked.add(next);
    return next;
  }

  return (worn) => {
    const clothes = nextItem('clothes', worn);
    const main = pick(PALETTES[clothes], random);
    return outfitOf((category) => {
      if (category === 'clothes') return { item: clothes, colour: main, pattern: dealPattern() };
      const item = nextItem(category, worn);
      const matching = PALETTES[item].filter((colour) => goTogether(colour, main));
      return { item, colour: pick(matching, random), pattern: 'plain' };
    });
  };
}

/** A trembling hand must go this far outside a thing before it has left it. */
const LEAVING_MARGIN = 6;
/** Rubbed on one thing without leaving, the wand works again after this long. */
export const RUBBING_MS = 2500;

/** Follows a carried wand, and gives the thing that it has just come to, if any. The first of `things` wins. */
export function createTouchTracker<Thing extends { readonly box: Box }>(
  things: readonly Thing[],
): (at: Point, now: number) => Thing | undefined {
  let last: { thing: Thing; at: number } | undefined;
  return (at, now) => {
    const stays = last && distanceToBox(at, last.thing.box) <= LEAVING_MARGIN ? last : undefined;
    if (stays && now - stays.at < RUBBING_MS) return undefined;
    const thing = things.find(({ box }) => contains(box, at));
    last = thing && { thing, at: now };
    return thing;
  };
}
