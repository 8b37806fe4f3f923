import fc from 'fast-check';

import { measureStage, type Stage } from '@/kit/screen/stageLayout';
import { type Box, distanceToBox, inset, overlaps } from '@/utils/geometry';

export const ROUNDING = 0.01;
const NOTCH = { top: 0, right: 47, bottom: 21, left: 47 };

/** Any screen that the app promises to fit: a phone or a tablet, either way round, with a notch or without. */
export const anyStage = fc.oneof(
  fc
    .tuple(fc.integer({ min: 360, max: 1024 }), fc.integer({ min: 133, max: 222 }))
    .map(([height, shape]) =>
      measureStage({ width: Math.min(1366, Math.max(640, (height * shape) / 100)), height }),
    ),
  fc.constantFrom(
    measureStage({ width: 640, height: 360 }),
    measureStage({ width: 844, height: 390 }, NOTCH),
    measureStage({ width: 360, height: 640 }),
    measureStage({ width: 390, height: 844 }, { top: 47, right: 0, bottom: 34, left: 0 }),
    measureStage({ width: 820, height: 1180 }),
  ),
);

/** Each box is at least this large, inside the safe area, and clear of the others and of the corner buttons. */
export function expectRoomy(stage: Stage, boxes: readonly Box[], least: number) {
  boxes.forEach((whole, index) => {
    const box = inset(whole, ROUNDING);
    expect(Math.min(whole.width, whole.height)).toBeGreaterThanOrEqual(least - ROUNDING);
    expect(distanceToBox(box, stage.safe)).toBe(0);
    expect(distanceToBox({ x: box.x + box.width, y: box.y + box.height }, stage.safe)).toBe(0);
    const others = [stage.leftCorner, stage.rightCorner, ...boxes.slice(index + 1)];
    expect(others.filter((other) => overlaps(box, other))).toEqual([]);
  });
}
