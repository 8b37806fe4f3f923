import { type Box, gridCells, inset, layOutGame, SPACE, type Stage } from '@/kit/pure';

import { type Board, SHAPES } from './rules';

export function layOutCards(stage: Stage, board: Board): Box[] {
  const { rows, columns } = SHAPES[board];
  return gridCells(rows * columns, inset(layOutGame(stage).area, SPACE.s), {
    columns: stage.portrait ? rows : columns,
    largest: 150 * stage.unit,
    gap: SPACE.xs,
  });
}

/** The boards to choose from stand under the sound button, or beside it on an upright screen. */
export function chooserArea({ safe, leftCorner, rightCorner, portrait }: Stage): Box {
  const side = rightCorner.width;
  return portrait
    ? { ...leftCorner, x: leftCorner.x + side, width: safe.width - 2 * side }
    : inset({ ...rightCorner, y: rightCorner.y + side, height: safe.height - side }, side * 0.08, 0);
}
