import { type Box, gridCells, inset, layOutGame, SIDE_EDGE, SPACE, type Stage } from '@/kit/pure';

import { type Board, SHAPES } from './rules';

export function layOutCards(stage: Stage, board: Board): Box[] {
  const { rows, columns } = SHAPES[board];
  return gridCells(rows * columns, inset(layOutGame(stage).area, SPACE.s), {
    columns: stage.portrait ? rows : columns,
    largest: 150 * stage.unit,
    gap: SPACE.xs,
  });
}

/** The boards to choose from stand under the sound button, clear of the side edge, or beside it on an upright screen. */
export function chooserArea({ width, safe, leftCorner, rightCorner, portrait }: Stage): Box {
  const side = rightCorner.width;
  if (portrait) return { ...leftCorner, x: leftCorner.x + side, width: safe.width - 2 * side };
  const x = rightCorner.x - SPACE.s;
  const right = Math.min(rightCorner.x + side - SPACE.s, width - SIDE_EDGE);
  return { x, y: rightCorner.y + side, width: right - x, height: safe.height - side };
}
