import fc from 'fast-check';

import { distanceToBox, inset, overlaps } from '@/utils/geometry';

import { anyStage } from '../../../../jest/stages';
import { layOutTent } from '../layout';

it('fits thirteen tiles of 96 points on any screen, clear of each other, the guides and the corners', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { tiles, ela, bobi } = layOutTent(stage, 13);
      const boxes = [...tiles, ela, bobi, stage.leftCorner, stage.rightCorner].map((box) => inset(box, 0.1));
      for (const tile of tiles) expect(tile.width).toBeGreaterThanOrEqual(96);
      for (const box of boxes) {
        expect(distanceToBox({ x: box.x + box.width, y: box.y + box.height }, stage.safe)).toBe(0);
        expect(boxes.filter((other) => overlaps(box, other))).toEqual([box]);
      }
    }),
  );
});
