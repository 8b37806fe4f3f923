import fc from 'fast-check';

import { anyRandom } from '../../../../jest/seeded';
import { itemLines, lines } from '../lines';
import { createRemarker, REMARK_GAP_MS } from '../remarks';
import {
  CATEGORIES,
  createWand,
  FIRST_OUTFIT,
  ITEMS,
  restoreOutfit,
  SWEEP_MS,
  SWEEP_PASSES_MS,
} from '../rules';

const EVERY_ITEM = CATEGORIES.flatMap((category) => [...ITEMS[category]]);
const anyOutfit = fc.record({
  clothes: fc.constantFrom(...ITEMS.clothes),
  shoes: fc.constantFrom(...ITEMS.shoes),
  glasses: fc.constantFrom(...ITEMS.glasses),
});

test('each category has eight items, and no two items share an id', () => {
  expect(CATEGORIES.map((category) => ITEMS[category].length)).toEqual([8, 8, 8]);
  expect(new Set(EVERY_ITEM).size).toBe(24);
});

describe('a saved outfit', () => {
  test('comes back as it was', () => {
    fc.assert(fc.property(anyOutfit, (outfit) => void expect(restoreOutfit(outfit)).toEqual(outfit)));
    expect(restoreOutfit(null)).toEqual(FIRST_OUTFIT);
  });

  test('falls back only in the category whose item is gone', () => {
    const gone = fc.constantFrom('', 'space-suit', 'constructor');
    fc.assert(
      fc.property(anyOutfit, fc.constantFrom(...CATEGORIES), gone, (outfit, category, id) => {
        expect(restoreOutfit({ ...outfit, [category]: id })).toEqual({
          ...outfit,
          [category]: FIRST_OUTFIT[category],
        });
      }),
    );
  });

  test("never puts one category's item in another", () => {
    expect(restoreOutfit({ clothes: 'skates', shoes: 'goggles', glasses: 'raincoat' })).toEqual(FIRST_OUTFIT);
  });
});

describe('the wand', () => {
  test('goes through every item of a category before it repeats one, round after round', () => {
    fc.assert(
      fc.property(anyOutfit, anyRandom, (first, random) => {
        const wand = createWand(random);
        let worn = first;
        for (let round = 0; round < 3; round++) {
          const outfits = ITEMS.clothes.map(() => (worn = wand(worn)));
          for (const category of CATEGORIES) {
            expect(outfits.map((outfit) => outfit[category]).sort()).toEqual([...ITEMS[category]].sort());
          }
        }
      }),
    );
  });

  test('changes every piece, whatever the child puts on between sweeps', () => {
    fc.assert(
      fc.property(fc.array(anyOutfit, { minLength: 20, maxLength: 30 }), anyRandom, (outfits, random) => {
        const wand = createWand(random);
        const changes = outfits.map((worn) => ({ worn, next: wand(worn) }));
        for (const category of CATEGORIES) {
          expect(changes.filter(({ worn, next }) => worn[category] === next[category])).toEqual([]);
          expect(new Set(changes.slice(0, 7).map(({ next }) => next[category])).size).toBe(7);
        }
      }),
    );
  });

  test('passes from head to toe within its sweep', () => {
    const { headwear, glasses, clothes, shoes } = SWEEP_PASSES_MS;
    const times = [headwear, glasses, clothes, shoes, SWEEP_MS];
    expect(times).toEqual([...times].sort((a, b) => a - b));
  });
});

describe('the guides', () => {
  test('remark only now and then, however fast the child chooses', () => {
    const choices = fc.array(fc.tuple(fc.constantFrom(...EVERY_ITEM), fc.nat(6000)));
    fc.assert(
      fc.property(choices, anyRandom, (steps, random) => {
        const remark = createRemarker(random);
        let now = 0;
        let lastAt = -Infinity;
        for (const [item, wait] of steps) {
          now += wait;
          const due = now - lastAt >= REMARK_GAP_MS && item !== 'no-glasses';
          expect(remark(item, now)).toHaveLength(due ? 1 : 0);
          if (due) lastAt = now;
        }
      }),
    );
  });

  test('have at least 45 lines in each language, and none judges her looks', () => {
    const all = [...Object.values(itemLines), ...Object.values(lines)];
    for (const language of ['en', 'tr'] as const) {
      const said = new Set(all.flatMap(({ words }) => words[language] ?? []));
      expect(said.size).toBeGreaterThanOrEqual(45);
      expect([...said].join(' ')).not.toMatch(/pretty|beautiful|cute|lovely|wrong|güzel|şık|yakış|yanlış/i);
    }
  });
});
