import { SPACE } from '@/constants/sizes';
import { type Box, boxAround } from '@/utils/geometry';

import { PAIR_SHAPE } from '../guides/pairLayout';
import type { Stage } from '../screen/stageLayout';

export type GameLayout = {
  /** For `Companions`. */
  readonly guides: Box;
  readonly bubble: Box;
  /** All that is left for the pieces, clear of the corners, the guides and their bubble. */
  readonly area: Box;
};

/** The guides stand at the bottom left with their bubble above them, or beside them on an upright screen. */
export function layOutGame({ safe, board, leftCorner, portrait, unit }: Stage): GameLayout {
  const width = 148 * unit;
  const height = (width * PAIR_SHAPE.height) / PAIR_SHAPE.width;
  const guides = { x: safe.x + SPACE.s, y: safe.y + safe.height - height, width, height };
  const side = 104 * unit;
  if (portrait) {
    const bubble = boxAround({ x: guides.x + width + side * 0.6, y: guides.y + side * 0.55 }, side);
    return { guides, bubble, area: { ...board, height: guides.y - board.y - SPACE.s } };
  }
  const top = Math.max(leftCorner.y + leftCorner.height, guides.y - side - SPACE.s);
  const left = guides.x + width + SPACE.s;
  return {
    guides,
    bubble: { x: guides.x + (width - side) / 2, y: top, width: side, height: side },
    area: { ...board, x: left, width: board.x + board.width - left },
  };
}

/** Below the sound switch: halfway down, outside the board, or at the foot of an upright screen. */
export function moreArrowBox({ safe, rightCorner, portrait }: Stage): Box {
  const room = safe.height - rightCorner.height;
  return { ...rightCorner, y: safe.y + (portrait ? room - SPACE.m : room / 2) };
}

export type CarryLayout = { readonly pieces: Box; readonly places: Box };

/** Pieces wait in the upper `share` of the area. Their places are below, and run on under the sound button. */
export function layOutCarrying(stage: Stage, share: number): CarryLayout {
  const { area } = layOutGame(stage);
  const height = area.height * share;
  const width = stage.safe.x + stage.safe.width - SPACE.s - area.x;
  return {
    pieces: { ...area, height },
    places: { x: area.x, y: area.y + height, width, height: area.height - height },
  };
}
