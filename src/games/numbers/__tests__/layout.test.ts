import fc from 'fast-check';

import { centreOf, distance, distanceToBox, inset, overlaps, TOUCH } from '@/kit/pure';

import { anyStage } from '../../../../jest/stages';
import { expectRoomFor } from '../../../../jest/targets';
import { layOutMatch, layOutOrder, layOutPlace, layOutPlate, layOutTiles, seatInBox } from '../layout';
import { NUMBERS, supplyFor } from '../rules';

const anyAmount = fc.constantFrom(...NUMBERS);

test('up to ten things to count are all full-sized pieces', () => {
  fc.assert(
    fc.property(anyStage, anyAmount, (stage, amount) => {
      const tiles = layOutTiles(stage, amount);
      expect(tiles).toHaveLength(amount);
      expectRoomFor(stage, tiles, TOUCH.piece);
    }),
  );
});

test('the things to place are clear of the box, and each has its own seat inside it', () => {
  fc.assert(
    fc.property(anyStage, anyAmount, (stage, amount) => {
      const { things, box } = layOutPlace(stage, supplyFor(amount));
      expectRoomFor(stage, [...things, box], TOUCH.control);
      const seats = NUMBERS.slice(0, amount).map((_, index) => seatInBox(box, index, amount));
      for (const seat of seats) {
        expect(distanceToBox(seat, box)).toBe(0);
        expect(seats.filter((other) => overlaps(inset(seat, 0.01), other))).toEqual([seat]);
      }
    }),
  );
});

test('the slots to order numerals in make one row, from left to right', () => {
  fc.assert(
    fc.property(anyStage, fc.constantFrom(3, 4, 5), (stage, count) => {
      const { cards, slots } = layOutOrder(stage, count);
      expectRoomFor(stage, [...cards, ...slots], TOUCH.control);
      expect(new Set(slots.map(({ y }) => y)).size).toBe(1);
      expect(slots).toEqual([...slots].sort((a, b) => a.x - b.x));
    }),
  );
});

test('the numeral and its three plates are full-sized pieces', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { card, plates } = layOutMatch(stage);
      expectRoomFor(stage, [card, ...plates], TOUCH.piece);
    }),
  );
});

test.each(NUMBERS)('a plate of %i holds just that many, apart and within its rim', (amount) => {
  const plate = { x: 10, y: 20, width: 100, height: 100 };
  for (const most of NUMBERS.slice(amount - 1)) {
    const things = layOutPlate(plate, amount, most);
    expect(things).toHaveLength(amount);
    for (const thing of things) {
      expect(distance(centreOf(thing), centreOf(plate)) + thing.width / 2).toBeLessThan(45);
      expect(things.filter((other) => overlaps(thing, other))).toEqual([thing]);
    }
  }
});
