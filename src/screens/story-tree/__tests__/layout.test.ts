import fc from 'fast-check';

import { moreArrowBox } from '@/kit/game/gameLayout';
import { distanceToBox, overlaps } from '@/utils/geometry';

import { anyStage } from '../../../../jest/stages';
import { COVERS_PER_PAGE, layOutTree } from '../layout';

test('covers are large, inside the safe area, and clear of each other, the guides and the buttons', () => {
  fc.assert(
    fc.property(anyStage, fc.integer({ min: 1, max: COVERS_PER_PAGE }), (stage, count) => {
      const { covers, guides } = layOutTree(stage, count);
      const others = [stage.leftCorner, stage.rightCorner, moreArrowBox(stage), guides];
      expect(covers).toHaveLength(count);
      covers.forEach((cover, index) => {
        expect(cover.width).toBeGreaterThanOrEqual(96);
        expect(distanceToBox(cover, stage.safe)).toBe(0);
        expect(distanceToBox({ x: cover.x + cover.width, y: cover.y + cover.height }, stage.safe)).toBe(0);
        expect([...others, ...covers.slice(0, index)].filter((other) => overlaps(cover, other))).toEqual([]);
      });
    }),
  );
});
