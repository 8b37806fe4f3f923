import fc from 'fast-check';

import { anyRandom } from '../../../jest/seeded';
import { distanceToBox, inset, overlaps } from '../geometry';
import { gridCells } from '../grid';
import { createDeck, shuffled } from '../random';

const anyItems = fc.uniqueArray(fc.nat(), { minLength: 2, maxLength: 9 });

it('deals a whole deck before any card comes again, and never one twice running', () => {
  fc.assert(
    fc.property(anyItems, anyRandom, (items, random) => {
      const deal = createDeck(items, random);
      const rounds = [1, 2, 3].map(() => items.map(deal));
      for (const round of rounds) expect(new Set(round)).toEqual(new Set(items));
      expect(rounds.flat().filter((card, index, all) => card === all[index - 1])).toEqual([]);
    }),
  );
});

it('shuffles without losing or adding anything', () => {
  fc.assert(
    fc.property(anyItems, anyRandom, (items, random) => {
      expect(shuffled(items, random).sort()).toEqual([...items].sort());
    }),
  );
});

it('lays out a grid inside its area with no cell on another', () => {
  const side = fc.integer({ min: 200, max: 1400 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30 }), side, side, fc.nat(12), (count, width, height, gap) => {
      const area = { x: 10, y: 20, width, height };
      const cells = gridCells(count, area, { gap }).map((cell) => inset(cell, 0.01));
      expect(cells).toHaveLength(count);
      expect(cells.filter((cell) => distanceToBox(cell, area) > 0)).toEqual([]);
      expect(
        cells.filter((cell) => distanceToBox({ x: cell.x + cell.width, y: cell.y + cell.height }, area) > 0),
      ).toEqual([]);
      expect(cells.filter((cell) => cells.some((other) => other !== cell && overlaps(cell, other)))).toEqual(
        [],
      );
    }),
  );
});
