import { TOUCH } from '@/constants/sizes';
import { BOBI_SHAPE, ELA_SHAPE } from '@/kit/guides/poses';
import type { Stage } from '@/kit/screen/stageLayout';
import { type Box, centreOf, inset, type Size } from '@/utils/geometry';
import { gridCells } from '@/utils/grid';

export type TentLayout = { readonly tiles: readonly Box[]; readonly ela: Box; readonly bobi: Box };

const LARGEST_TILE = 200;
const COLUMNS = { sideways: 5, upright: 3 };
/** Bobi's ears and tail swing past his box, so he takes no more than this share of his side. */
const BOBI_SHARE = 0.84;

/** Where a cutout leaves too little between the corner buttons: the top row is one tile shorter. */
function tilesUnderCorners({ safe, board }: Stage, count: number): Box[] {
  const side = TOUCH.tile;
  const top = centreOf(board).y - side * 1.5;
  const inTopRow = COLUMNS.sideways - 1;
  const rows = (tiles: number, y: number, columns: number): Box[] =>
    gridCells(tiles, { ...safe, y, height: side * Math.ceil(tiles / columns) }, { columns, largest: side });
  return [...rows(inTopRow, top, inTopRow), ...rows(count - inTopRow, top + side, COLUMNS.sideways)];
}

function layOutTiles(stage: Stage, count: number): Box[] {
  const { safe, board, leftCorner, portrait, unit } = stage;
  const wing = Math.max(leftCorner.width, safe.width * 0.13 - 4);
  const area = portrait ? board : inset({ ...board, x: safe.x, width: safe.width }, wing, 0);
  const columns = portrait ? COLUMNS.upright : COLUMNS.sideways;
  const tiles = gridCells(count, area, { columns, largest: LARGEST_TILE, gap: 8 * (unit - 1) });
  return portrait || tiles.every(({ width }) => width >= TOUCH.tile)
    ? tiles
    : tilesUnderCorners(stage, count);
}

/** The tiles in the middle, fourteen at most, with a guide standing at each side, as large as the room allows. */
export function layOutTent(stage: Stage, tileCount: number): TentLayout {
  const { safe, leftCorner } = stage;
  const tiles = layOutTiles(stage, tileCount);
  const floor = safe.y + safe.height;
  // A guide may stand beside the whole grid, or below the rows that are longer than the last.
  const rooms = [leftCorner, ...tiles].map(({ y, height }) => {
    const beside = tiles.filter((tile) => tile.y + tile.height > y + height + 1);
    const wing = Math.min(safe.width / 3, ...beside.map(({ x }) => x - safe.x));
    return { wing, scale: Math.min(wing / ELA_SHAPE.width, (floor - y - height) / ELA_SHAPE.height) };
  });
  const { wing, scale } = rooms.reduce((best, room) => (room.scale > best.scale ? room : best));
  const stand = (centre: number, shape: Size, size: number): Box => {
    const [width, height] = [shape.width * size, shape.height * size];
    return { x: centre - width / 2, y: floor - height, width, height };
  };
  const bobiWidth = Math.max(wing * BOBI_SHARE, TOUCH.adult);
  return {
    tiles,
    ela: stand(safe.x + wing / 2, ELA_SHAPE, scale),
    bobi: stand(safe.x + safe.width - wing / 2, BOBI_SHAPE, Math.min(scale, bobiWidth / BOBI_SHAPE.width)),
  };
}
