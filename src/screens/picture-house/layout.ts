import { PAIR_SHAPE } from '@/kit/guides/pairLayout';
import type { Stage } from '@/kit/screen/stageLayout';
import { type Box, boxAround } from '@/utils/geometry';

export type HouseLayout = { readonly cinema: Box; readonly window: Box; readonly guides: Box };

/** Two huge pictures, with the guides on the floor in front of them. */
export function layOutHouse({ safe, board, portrait, unit }: Stage): HouseLayout {
  const guidesHeight = 124 * unit;
  const guidesWidth = (guidesHeight * PAIR_SHAPE.width) / PAIR_SHAPE.height;
  const middle = safe.x + safe.width / 2;
  const floor = safe.y + safe.height;
  const guides = {
    x: middle - guidesWidth / 2,
    y: floor - guidesHeight,
    width: guidesWidth,
    height: guidesHeight,
  };
  const wall = guides.y - board.y;
  if (portrait) {
    const side = Math.min(board.width, wall / 2);
    const hang = (row: number): Box => boxAround({ x: middle, y: board.y + wall * (0.25 + row / 2) }, side);
    return { cinema: hang(0), window: hang(1), guides };
  }
  const side = Math.min(board.width * 0.48, wall + guidesHeight * 0.4);
  const y = board.y + (wall + guidesHeight * 0.4) / 2;
  const reach = Math.min(board.width / 2 - side / 2, side * 0.62);
  return {
    cinema: boxAround({ x: middle - reach, y }, side),
    window: boxAround({ x: middle + reach, y }, side),
    guides,
  };
}
