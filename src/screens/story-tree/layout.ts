import type { Stage } from '@/kit/screen/stageLayout';
import { type Box, boxAround, centreOf, inset } from '@/utils/geometry';
import { gridCells } from '@/utils/grid';

export const COVERS_PER_PAGE = 4;
/** A cover's height for each point of its width. */
const COVER_SHAPE = 1.24;

export type TreeLayout = {
  /** Where the leaves are thickest. The covers hang inside it. */
  readonly crown: Box;
  readonly covers: readonly Box[];
  readonly guides: Box;
};

export function layOutTree({ safe, board, portrait, unit }: Stage, count: number): TreeLayout {
  const floor = safe.y + safe.height;
  const crown = { ...board, height: board.height * (portrait ? 0.72 : 0.68) };
  const room = inset({ ...crown, y: crown.y + 14 * unit }, 4, 20 * unit);
  // The grid's cells are square, so it is laid out in a room squashed to match.
  const cells = gridCells(
    count,
    { ...room, y: 0, height: room.height / COVER_SHAPE },
    {
      columns: portrait ? 2 : count,
      gap: (portrait ? 30 : 12) * unit,
      largest: 160 * unit,
    },
  );
  const covers = cells.map((cell) => {
    const { x, y } = centreOf(cell);
    return boxAround({ x, y: room.y + y * COVER_SHAPE }, cell.width, cell.width * COVER_SHAPE);
  });
  const top = crown.y + crown.height;
  const guides = { x: board.x, y: top, width: board.width * (portrait ? 0.46 : 0.38), height: floor - top };
  return { crown, covers, guides };
}
