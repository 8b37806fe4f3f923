import fc from 'fast-check';

import { FINDS_IN_A_ROUND, inset, overlaps, TOUCH } from '@/kit/pure';

import { anyStage } from '../../../../jest/stages';
import { fruitBoxes, heapIn, layOutFruit } from '../layout';

test('every fruit is a full-sized piece, clear of the others, the basket, the guides and the corners', () => {
  fc.assert(
    fc.property(anyStage, fc.constantFrom(3, 4), (stage, count) => {
      const { counter, basket, guides, bubble } = layOutFruit(stage);
      const fruits = fruitBoxes(count, counter);
      for (const fruit of fruits) {
        expect(fruit.width).toBeGreaterThanOrEqual(TOUCH.piece);
        const others = [...fruits, basket, guides, bubble, stage.leftCorner, stage.rightCorner];
        expect(others.filter((other) => overlaps(inset(fruit, 0.01), other))).toEqual([fruit]);
      }
    }),
  );
});

test('the basket has a place for each fruit of a round', () => {
  expect(heapIn({ width: 230, height: 150 })).toHaveLength(FINDS_IN_A_ROUND);
});
