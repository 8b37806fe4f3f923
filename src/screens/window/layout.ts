import { SPACE } from '@/constants/sizes';
import type { Stage } from '@/kit/screen/stageLayout';
import { footedAt, frameScene } from '@/utils/framing';
import { type Box, fitInside, inset } from '@/utils/geometry';

import { WAITING_BOUNDS } from '../cinema/layout';

export type WindowLayout = { readonly frame: Box; readonly sill: Box; readonly replay: Box };

const PANE_SHAPE = { width: 4, height: 3 };

export function layOutWindow({ board, rightCorner, portrait, unit }: Stage): WindowLayout {
  const ledge = SPACE.m * unit;
  const frame = fitInside(
    PANE_SHAPE,
    inset({ ...board, height: board.height - ledge }, ledge * 0.75, SPACE.xs),
  );
  const sill = { ...frame, y: frame.y + frame.height - SPACE.xs, height: ledge + SPACE.xs };
  const replay = portrait
    ? { ...rightCorner, x: rightCorner.x - rightCorner.width }
    : { ...rightCorner, y: rightCorner.y + rightCorner.height };
  return { frame, sill: inset(sill, -ledge * 0.75, 0), replay };
}

/** A touch area, and the box of its picture inside it. */
export type Touchable = { readonly area: Box; readonly picture: Box };

/** Where the sky's touches end and the visitor's begin, in the units of `WAITING_BOUNDS`. */
const HORIZON = -20;
const VISITOR = footedAt(8, 112, { width: 156, height: 156 });

/** The empty window in `box`: all of it answers, as the sun or moon or else as the visitor. */
export function layOutView(
  box: Box,
  sunOrMoon: Box,
): { readonly sky: Touchable; readonly ground: Touchable } {
  const { place } = frameScene(WAITING_BOUNDS, box, 0);
  const touchable = (top: number, bottom: number, drawn: Box): Touchable => {
    const area = place({ ...WAITING_BOUNDS, y: top, height: bottom - top });
    const picture = place(drawn);
    return {
      area: { ...area, x: box.x + area.x, y: box.y + area.y },
      picture: { ...picture, y: picture.y - area.y },
    };
  };
  const { y, height } = WAITING_BOUNDS;
  return { sky: touchable(y, HORIZON, sunOrMoon), ground: touchable(HORIZON, y + height, VISITOR) };
}
