import fc from 'fast-check';

import { PALETTES, PATTERNS } from '../colours';
import { CATEGORIES, type Category, type Item, ITEMS } from '../items';
import { DOLLS, type Dolls, type Outfit } from '../outfit';

export const EVERY_ITEM: readonly Item[] = CATEGORIES.flatMap((category) => [...ITEMS[category]]);

function anyPiece(category: Category) {
  return fc.constantFrom<Item>(...ITEMS[category]).chain((item) =>
    fc.record({
      item: fc.constant(item),
      colour: fc.constantFrom(...PALETTES[item]),
      pattern: category === 'clothes' ? fc.constantFrom(...PATTERNS) : fc.constant('plain'),
    }),
  );
}

export const anyOutfit = fc.record({
  clothes: anyPiece('clothes'),
  shoes: anyPiece('shoes'),
  glasses: anyPiece('glasses'),
}) as fc.Arbitrary<Outfit>;

export const anyDolls: fc.Arbitrary<Dolls> = fc.record({
  current: fc.constantFrom(...DOLLS),
  outfits: fc.record({ mina: anyOutfit, ali: anyOutfit, duru: anyOutfit }),
});
