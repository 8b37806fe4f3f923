import fc from 'fast-check';

import { anyRandom } from '../../../../jest/seeded';
import { goTogether, PALETTES, PATTERNS } from '../colours';
import { CATEGORIES, ITEMS } from '../items';
import { fromShelf, recoloured } from '../outfit';
import { createTouchTracker, createWand, RUBBING_MS } from '../wand';
import { anyOutfit, EVERY_ITEM } from './arbitraries';

const RUNS = { numRuns: 30 };

describe('a spell', () => {
  test('goes through every item of a category, and every pattern, before it repeats one', () => {
    fc.assert(
      fc.property(anyOutfit, anyRandom, (first, random) => {
        const wand = createWand(random);
        let worn = first;
        const made = Array.from({ length: 16 }, () => (worn = wand(worn)));
        for (const round of [made.slice(0, 8), made.slice(8)]) {
          for (const category of CATEGORIES)
            expect(round.map((outfit) => outfit[category].item).sort()).toEqual([...ITEMS[category]].sort());
        }
        expect(new Set(made.slice(0, 6).map(({ clothes }) => clothes.pattern))).toEqual(new Set(PATTERNS));
      }),
      RUNS,
    );
  });

  test('changes every piece, in colours of its own that go with the clothes', () => {
    fc.assert(
      fc.property(fc.array(anyOutfit, { minLength: 20, maxLength: 20 }), anyRandom, (outfits, random) => {
        const wand = createWand(random);
        for (const worn of outfits) {
          const next = wand(worn);
          for (const category of CATEGORIES) {
            expect(next[category].item).not.toBe(worn[category].item);
            expect(PALETTES[next[category].item]).toContain(next[category].colour);
            expect(goTogether(next[category].colour, next.clothes.colour)).toBe(true);
          }
        }
      }),
      RUNS,
    );
  });

  test('can always find such a colour', () => {
    const mains = ITEMS.clothes.flatMap((item) => PALETTES[item]);
    const stuck = EVERY_ITEM.filter((item) =>
      mains.some((main) => !PALETTES[item].some((colour) => goTogether(colour, main))),
    );
    expect(stuck).toEqual([]);
  });
});

describe('recolouring', () => {
  test.each(EVERY_ITEM.filter((item) => item !== 'no-glasses'))('%s goes round four colours', (item) => {
    let piece = fromShelf(item);
    const round = Array.from({ length: 4 }, () => (piece = recoloured(piece)));
    expect(new Set(round.map(({ colour }) => colour)).size).toBe(4);
    expect(piece).toEqual(fromShelf(item));
  });

  test('gives a bare face glasses', () => {
    expect(recoloured(fromShelf('no-glasses')).item).toBe('round-glasses');
  });
});

describe('the carried wand', () => {
  const upper = { box: { x: 0, y: 0, width: 100, height: 100 } };
  const lower = { box: { x: 0, y: 100, width: 100, height: 100 } };
  const along = (...stops: [y: number, now: number][]) => {
    const track = createTouchTracker([upper, lower]);
    return stops.flatMap(([y, now]) => track({ x: 50, y }, now) ?? []);
  };

  test('works on a thing each time that it comes back to it', () => {
    expect(along([50, 0], [60, 1], [150, 2], [300, 3], [150, 4], [50, 5])).toEqual([
      upper,
      lower,
      lower,
      upper,
    ]);
  });

  test('is not set off by trembling on an edge', () => {
    expect(along([98, 0], [103, 1], [97, 2], [104, 3])).toEqual([upper]);
  });

  test('works again when it is rubbed on one thing for long', () => {
    expect(along([50, 0], [60, RUBBING_MS - 1], [50, RUBBING_MS], [60, RUBBING_MS + 1])).toEqual([
      upper,
      upper,
    ]);
  });
});
