import {
  type Box,
  boxAround,
  centreOf,
  fitInside,
  gridCells,
  inset,
  layOutCarrying,
  layOutGame,
  SPACE,
  type Stage,
} from '@/kit/pure';

/** Tiles to touch, as large as the area allows. */
export function layOutTiles(stage: Stage, count: number): Box[] {
  return gridCells(count, inset(layOutGame(stage).area, 0, SPACE.s), {
    largest: 128 * stage.unit,
    gap: SPACE.xs,
  });
}

export function layOutPlace(stage: Stage, supply: number): { readonly things: Box[]; readonly box: Box } {
  const { pieces, places } = layOutCarrying(stage, 0.54);
  return {
    things: gridCells(supply, pieces, { largest: 96 * stage.unit }),
    box: fitInside({ width: 260, height: 140 }, { ...places, width: pieces.width }),
  };
}

/** In the box's drawing: one row of three large things, or rows of five filled from the bottom left. */
export function seatInBox(box: Box, index: number, wanted: number): Box {
  const scale = box.width / 260;
  const across = wanted <= 3 ? 3 : 5;
  const side = (200 / across) * scale;
  return {
    x: box.x + 30 * scale + (index % across) * side,
    y: box.y + 91 * scale - Math.floor(index / across + 1) * side,
    width: side,
    height: side,
  };
}

export function layOutOrder(stage: Stage, count: number): { readonly cards: Box[]; readonly slots: Box[] } {
  const { pieces, places } = layOutCarrying(stage, 0.58);
  const largest = 110 * stage.unit;
  return {
    cards: gridCells(count, pieces, { largest }),
    slots: gridCells(count, places, { largest, columns: count }),
  };
}

export function layOutMatch(stage: Stage): { readonly card: Box; readonly plates: Box[] } {
  const { pieces, places } = layOutCarrying(stage, stage.portrait ? 0.28 : 0.48);
  const across = centreOf({ ...pieces, width: places.width });
  return {
    card: boxAround(across, Math.min(pieces.height - SPACE.s, 124 * stage.unit)),
    plates: gridCells(3, places, { gap: SPACE.xs }),
  };
}

/** A small square on a box's top right corner. */
export function badgeOn({ x, y, width }: Box): Box {
  return { x: x + width * 0.58, y: y - width * 0.04, width: width * 0.44, height: width * 0.44 };
}

/** Rows that keep inside a round plate: how many things are in each. */
const ROWS = [[1], [2], [1, 2], [2, 2], [2, 3], [3, 3], [2, 3, 2], [3, 2, 3], [3, 3, 3], [3, 4, 3]];

/** Things of one size, so that only how many there are tells two plates apart. They are larger while `most` is small. */
export function layOutPlate(plate: Box, amount: number, most: number): Box[] {
  const rows = ROWS[amount - 1] ?? [];
  const side = plate.width * (most <= 4 ? 0.31 : most <= 6 ? 0.255 : 0.215);
  const { x, y } = centreOf(plate);
  return rows.flatMap((count, row) =>
    Array.from({ length: count }, (_, column) =>
      boxAround(
        { x: x + (column - (count - 1) / 2) * side, y: y + (row - (rows.length - 1) / 2) * side * 1.05 },
        side * 0.96,
      ),
    ),
  );
}

/** On the plate's far rim, clear of what is on it. */
export function cardOnPlate({ x, y, width }: Box): Box {
  return boxAround({ x: x + width / 2, y: y - width * 0.06 }, width * 0.44);
}
