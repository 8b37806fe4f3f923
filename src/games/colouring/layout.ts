import {
  type Box,
  boxAround,
  centreOf,
  fitInside,
  gridCells,
  PAIR_SHAPE,
  SIDE_EDGE,
  SPACE,
  type Stage,
  TOUCH,
} from '@/kit/pure';

import { COLOURS } from './palette';
import { SHEET } from './pictures';

export type ColouringLayout = {
  readonly sheet: Box;
  readonly swatches: readonly Box[];
  readonly undo: Box;
  readonly clear: Box;
  readonly guides: Box;
};

function guidesOfWidth({ safe }: Stage, width: number): Box {
  const height = (width * PAIR_SHAPE.height) / PAIR_SHAPE.width;
  return { x: safe.x + SPACE.xs, y: safe.y + safe.height - height, width, height };
}

/** The buttons lie between the corners, then the sheet, then the guides beside the paints. */
function upright(stage: Stage): ColouringLayout {
  const { safe, board, leftCorner, unit } = stage;
  const height = 3 * TOUCH.control * Math.min(unit, 1.5);
  const width = Math.min((4 * height) / 3, safe.width - 100);
  const paints = {
    x: safe.x + safe.width - width - SPACE.xs,
    y: safe.y + safe.height - height,
    width,
    height,
  };
  const side = leftCorner.width * 0.9;
  const button = (shift: number): Box =>
    boxAround({ x: centreOf(safe).x + shift * side, y: centreOf(leftCorner).y }, side);
  return {
    sheet: fitInside(SHEET, { ...board, height: paints.y - board.y - SPACE.xs }),
    swatches: gridCells(COLOURS.length, paints),
    undo: button(-0.5),
    clear: button(0.5),
    guides: guidesOfWidth(stage, Math.min(paints.x - safe.x - SPACE.s, 120 * unit)),
  };
}

/** The buttons and the guides stand left of the sheet, and the paints right of it. */
function sideways(stage: Stage): ColouringLayout {
  const { safe, board, leftCorner, unit } = stage;
  const side = leftCorner.width;
  const width = side * 2.45;
  const paints = {
    x: safe.x + safe.width - width - SPACE.xs,
    y: safe.y + side,
    width,
    height: safe.height - side,
  };
  const left = safe.x + side * 1.3;
  const sheet = fitInside(SHEET, { ...board, x: left, width: paints.x - left - SPACE.xs });
  const button = (row: number): Box => ({
    x: Math.max(safe.x, SIDE_EDGE),
    y: leftCorner.y + side * (1.1 + row * 0.9),
    width: side * 0.9,
    height: side * 0.9,
  });
  const clear = button(1);
  const headroom = safe.y + safe.height - clear.y - clear.height;
  const widest = Math.min(148 * unit, (headroom * PAIR_SHAPE.width) / PAIR_SHAPE.height);
  return {
    sheet,
    swatches: gridCells(COLOURS.length, paints),
    undo: button(0),
    clear,
    guides: guidesOfWidth(stage, Math.min(sheet.x - safe.x - SPACE.s, widest)),
  };
}

export function layOutColouring(stage: Stage): ColouringLayout {
  return stage.portrait ? upright(stage) : sideways(stage);
}
