import { SPACE } from '@/constants/sizes';
import type { Stage } from '@/kit/screen/stageLayout';
import { type Box, fitInside, inset } from '@/utils/geometry';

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
