import { type Box, clamp, type Point } from '@/utils/geometry';

/** Where a guide in this box looks to see the finger: -1, 0 or 1 each way, so that a drag changes it seldom. */
export function gazeToward(finger: Point, guide: Box): Point {
  const step = (offset: number): number => clamp(Math.round(offset / guide.width), -1, 1) || 0;
  return {
    x: step(finger.x - (guide.x + guide.width / 2)),
    y: step(finger.y - (guide.y + guide.height / 3)),
  };
}
