import { type Box, gridCells, layOutCarrying, SPACE, type Stage } from '@/kit/pure';

import { HOMES } from './art';
import type { Animal } from './rules';

export function layOut(stage: Stage): { readonly animals: Box[]; readonly homes: Box[] } {
  const { pieces, places } = layOutCarrying(stage, stage.portrait ? 0.32 : 0.52);
  return {
    animals: gridCells(3, pieces, { largest: 116 * stage.unit, gap: SPACE.s }),
    homes: gridCells(3, places, { gap: SPACE.xs }),
  };
}

/** Where the animal sits when its home is drawn in this square. */
export function seatIn({ x, y, width: side }: Box, animal: Animal): Box {
  const { seat } = HOMES[animal];
  return { x: x + seat.x * side, y: y + seat.y * side, width: seat.width * side, height: seat.height * side };
}
