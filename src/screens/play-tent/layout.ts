import { BOBI_SHAPE, ELA_SHAPE } from '@/kit/guides/poses';
import type { Stage } from '@/kit/screen/stageLayout';
import { type Box, inset, type Size } from '@/utils/geometry';
import { gridCells } from '@/utils/grid';

export type TentLayout = { readonly tiles: readonly Box[]; readonly ela: Box; readonly bobi: Box };

const LARGEST_TILE = 200;

/** The tiles in the middle, with a guide standing at each side. */
export function layOutTent(
  { safe, board, leftCorner, portrait, unit }: Stage,
  tileCount: number,
): TentLayout {
  const wing = portrait ? board.width / 3 : Math.max(leftCorner.width, safe.width * 0.13 - 4);
  const area = portrait ? board : inset({ ...board, x: safe.x, width: safe.width }, wing, 0);
  const tiles = gridCells(tileCount, area, {
    columns: portrait ? 3 : 5,
    largest: LARGEST_TILE,
    gap: 8 * (unit - 1),
  });
  const floor = safe.y + safe.height;
  const headroom = portrait ? floor - (tiles.at(-1)?.y ?? 0) : safe.height - leftCorner.height;
  const scale = Math.min(wing / ELA_SHAPE.width, headroom / ELA_SHAPE.height);
  const stand = (centre: number, shape: Size): Box => {
    const [width, height] = [shape.width * scale, shape.height * scale];
    return { x: centre - width / 2, y: floor - height, width, height };
  };
  return {
    tiles,
    ela: stand(safe.x + wing / 2, ELA_SHAPE),
    bobi: stand(safe.x + safe.width - wing / 2, BOBI_SHAPE),
  };
}
