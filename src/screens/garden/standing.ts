import { TOUCH } from '@/constants/sizes';
import { BOBI_SHAPE, ELA_SHAPE } from '@/kit/guides/poses';
import type { Speaker } from '@/kit/voice/line';
import { ringAround } from '@/utils/art';
import { footedAt } from '@/utils/framing';
import { type Box, clamp, overlaps, type Point, type Size } from '@/utils/geometry';

import { FIXTURES, type GardenLayout } from './layout';

export const GUIDE_SHAPES: Record<Speaker, Size> = { ela: ELA_SHAPE, bobi: BOBI_SHAPE };

const SIZE_AT_FENCE = 0.55;
const SMALLEST = 0.62;
/** How finely a free spot is sought, in points of the smallest phone. */
const SEARCH_STEP = 5;

/** How large a guide with feet at this height is, from 1 at the front of the lawn down to the fence. */
export function depthAt({ lawn }: GardenLayout, y: number): number {
  return clamp(SIZE_AT_FENCE + ((1 - SIZE_AT_FENCE) * (y - lawn.y)) / lawn.height, SMALLEST, 1);
}

/** The guide's picture, standing at rest. */
export function figureBox(layout: GardenLayout, who: Speaker, { x, y }: Point): Box {
  const scale = layout.guideScale * depthAt(layout, y);
  const { width, height } = GUIDE_SHAPES[who];
  return footedAt(x, y, { width: width * scale, height: height * scale });
}

/** The guide's touch area, which stays large enough for a finger however far off they stand. */
export function touchBox(layout: GardenLayout, who: Speaker, feet: Point): Box {
  const { width, height } = figureBox(layout, who, feet);
  return footedAt(feet.x, feet.y, {
    width: Math.max(width, TOUCH.control),
    height: Math.max(height, TOUCH.control),
  });
}

/** Whether a guide could rest here: on the lawn, and over no door, no toy and nothing in `taken`. */
export function isFree(layout: GardenLayout, who: Speaker, feet: Point, taken: readonly Box[] = []): boolean {
  const { lawn } = layout;
  if (feet.y <= lawn.y || feet.y > lawn.y + lawn.height) return false;
  const box = touchBox(layout, who, feet);
  return (
    box.x >= lawn.x &&
    box.x + box.width <= lawn.x + lawn.width &&
    !FIXTURES.some((name) => overlaps(box, layout[name])) &&
    !overlaps(box, layout.birdhouse) &&
    !taken.some((other) => overlaps(box, other))
  );
}

export function freeSpotNear(
  layout: GardenLayout,
  who: Speaker,
  wanted: Point,
  taken: readonly Box[] = [],
): Point {
  if (isFree(layout, who, wanted, taken)) return wanted;
  const { lawn, unit } = layout;
  const step = SEARCH_STEP * unit;
  const front = lawn.y + lawn.height - unit;
  const aim = { x: clamp(wanted.x, lawn.x, lawn.x + lawn.width), y: clamp(wanted.y, lawn.y, front) };
  // Ever wider rings, so the first free spot is the nearest.
  for (let radius = step; radius < lawn.width + lawn.height; radius += step) {
    const ring = ringAround(aim, 4 * Math.ceil((1.6 * radius) / step), radius);
    const spot = ring.find((one) => isFree(layout, who, one, taken));
    if (spot) return spot;
  }
  return layout.meetingPoint;
}

/** Free spots for the pair, as near as may be to either side of this point. */
export function pairSpotsNear(
  layout: GardenLayout,
  middle: Point,
  bobiSide: number = 1,
): Record<Speaker, Point> {
  const half = touchBox(layout, 'ela', middle).width / 2 + layout.unit / 2;
  const ela = freeSpotNear(layout, 'ela', { ...middle, x: middle.x - half * bobiSide });
  const beside = { x: ela.x + 2 * half * bobiSide, y: (ela.y + middle.y) / 2 };
  return { ela, bobi: freeSpotNear(layout, 'bobi', beside, [touchBox(layout, 'ela', ela)]) };
}
