import {
  type Box,
  boxAround,
  centreOf,
  clamp,
  fitInside,
  inset,
  PAIR_SHAPE,
  type Point,
  SPACE,
  type Stage,
  TOUCH,
} from '@/kit/pure';

import { DOLL_BOUNDS } from './art/body';
import { type Category, ITEMS } from './items';
import type { DollId } from './outfit';

type Furniture = {
  readonly cabinet: Box;
  readonly tabs: Readonly<Record<Category, Box>>;
  readonly cubbies: readonly Box[];
  readonly wand: Box;
  /** The dolls' shelf, and each one's seat on it. */
  readonly shelf: Box;
  readonly seats: Readonly<Record<DollId, Box>>;
};

type DressingCorner = { readonly mirror: Box; readonly doll: Box; readonly guides: Box };

export type Layout = Furniture & DressingCorner & { readonly floorY: number; readonly bubble: Box };

const COLUMNS = 4;
const ROWS = ITEMS.clothes.length / COLUMNS;
/** The bottom row, with the wand and the dolls, is this much taller than a row of cubbies. */
const BOTTOM_ROW = 1.15;
const GUIDES_SHAPE = PAIR_SHAPE.height / PAIR_SHAPE.width;

function third(row: Box, index: number): Box {
  return { ...row, x: row.x + (index * row.width) / 3, width: row.width / 3 };
}

function furnish(cabinet: Box, frame: number, tabRow: Box): Furniture {
  const inside = inset(cabinet, frame);
  const width = inside.width / COLUMNS;
  const height = inside.height / (ROWS + BOTTOM_ROW);
  const cubbies = ITEMS.clothes.map((_, index) => ({
    x: inside.x + (index % COLUMNS) * width,
    y: inside.y + Math.floor(index / COLUMNS) * height,
    width,
    height,
  }));
  const wand = {
    x: inside.x,
    y: inside.y + ROWS * height,
    width: width * BOTTOM_ROW,
    height: height * BOTTOM_ROW,
  };
  const shelf = { ...wand, x: wand.x + wand.width, width: inside.width - wand.width };
  return {
    cabinet,
    cubbies,
    wand,
    shelf,
    seats: { mina: third(shelf, 0), ali: third(shelf, 1), duru: third(shelf, 2) },
    tabs: { clothes: third(tabRow, 0), shoes: third(tabRow, 1), glasses: third(tabRow, 2) },
  };
}

/** As large as fits, and never much wider or taller than a square. */
function mirrorIn(wall: Box): Box {
  return boxAround(
    centreOf(wall),
    Math.min(wall.width, wall.height * 1.15),
    Math.min(wall.height, wall.width * 1.3),
  );
}

/** The doll stands by the cabinet. Beside it are the guides, and over them the mirror, clear of the back button. */
function dressingCorner(area: Box, { leftCorner, unit }: Stage): DressingCorner {
  const bottom = area.y + area.height;
  const gap = SPACE.s * unit;
  const size = fitInside(DOLL_BOUNDS, { ...area, width: area.width * 0.44, height: area.height * 0.96 });
  const column = area.width - Math.min(size.width * 1.24, area.width * 0.45);
  const doll = { ...size, x: area.x + (column + area.width - size.width) / 2, y: bottom - size.height };

  const width = Math.min(column - gap * 1.5, (area.height * 0.48) / GUIDES_SHAPE);
  const height = width * GUIDES_SHAPE;
  const guides = { x: area.x + (column + gap * 1.5 - width) / 2, y: bottom - height, width, height };

  const wallFrom = (x: number, y: number): Box => ({
    x,
    y,
    width: area.x + column - x,
    height: guides.y - gap / 2 - y,
  });
  const under = mirrorIn(wallFrom(area.x + gap, Math.max(area.y, leftCorner.y + leftCorner.height)));
  const beside = mirrorIn(wallFrom(leftCorner.x + leftCorner.width, area.y + gap / 2));
  return { doll, guides, mirror: beside.width * beside.height > under.width * under.height ? beside : under };
}

function sideBySide(stage: Stage, frame: number): Furniture & DressingCorner {
  const { safe, rightCorner, unit } = stage;
  const bottom = safe.y + safe.height;
  const width = Math.max(COLUMNS * TOUCH.piece + 2 * frame, safe.width * 0.44);
  const height = Math.min(bottom - rightCorner.y - rightCorner.height, width * 1.04);
  const margin = clamp((safe.width - 640) * 0.05, SPACE.xs, SPACE.xl);
  const cabinet = { x: safe.x + safe.width - margin - width, y: bottom - height, width, height };
  const tabsX = cabinet.x + frame;
  const tabHeight = rightCorner.height - SPACE.s * unit;
  const tabRow = {
    x: tabsX,
    y: cabinet.y - tabHeight,
    width: Math.min(rightCorner.x - tabsX, tabHeight * 4),
    height: tabHeight,
  };
  const area = {
    ...safe,
    y: safe.y + SPACE.xs * unit,
    width: cabinet.x - safe.x,
    height: safe.height - SPACE.xs * unit,
  };
  return { ...furnish(cabinet, frame, tabRow), ...dressingCorner(area, stage) };
}

function stacked(stage: Stage, frame: number): Furniture & DressingCorner {
  const { board, unit } = stage;
  const height = Math.max((ROWS + BOTTOM_ROW) * TOUCH.piece + 2 * frame, board.height * 0.39);
  const cabinet = { ...board, y: board.y + board.height - height, height };
  const tabHeight = TOUCH.control * Math.sqrt(unit);
  const tabRow = boxAround(
    { x: board.x + board.width / 2, y: cabinet.y - tabHeight / 2 },
    tabHeight * 4,
    tabHeight,
  );
  const area = { ...board, height: tabRow.y - SPACE.s - board.y };
  return { ...furnish(cabinet, frame, tabRow), ...dressingCorner(area, stage) };
}

export function layOut(stage: Stage): Layout {
  const frame = Math.round(6 * stage.unit);
  const boxes = stage.portrait ? stacked(stage, frame) : sideBySide(stage, frame);
  const { x, y, width, height } = boxes.guides;
  // Over Bobi's head.
  const bubble = boxAround({ x: x + width * 0.8, y: y + height * 0.13 }, width * 0.46);
  return { ...boxes, bubble, floorY: boxes.guides.y + boxes.guides.height * 0.55 };
}

/** Where a part of the doll's own space lies on the screen. */
export function onDoll(doll: Box, part: Box): Box {
  const scale = doll.height / DOLL_BOUNDS.height;
  return {
    x: doll.x + (part.x - DOLL_BOUNDS.x) * scale,
    y: doll.y + (part.y - DOLL_BOUNDS.y) * scale,
    width: part.width * scale,
    height: part.height * scale,
  };
}

/** The bands of the doll, from the top, that belong to each category, in its own space. */
const BANDS: Readonly<Record<Category, readonly [number, number]>> = {
  glasses: [DOLL_BOUNDS.y, 164],
  clothes: [164, 322],
  shoes: [322, DOLL_BOUNDS.y + DOLL_BOUNDS.height],
};
/** A tap above this is on the hair. */
const BROW = 76;

export function bandOf(doll: Box, category: Category): Box {
  const [top, bottom] = BANDS[category];
  return onDoll(doll, { ...DOLL_BOUNDS, y: top, height: bottom - top });
}

/** The piece under a tap on the doll, or `undefined` for the hair. */
export function pieceAt(doll: Box, { y }: Point): Category | undefined {
  const level = DOLL_BOUNDS.y + ((y - doll.y) * DOLL_BOUNDS.height) / doll.height;
  if (level < BROW) return undefined;
  if (level < BANDS.clothes[0]) return 'glasses';
  return level < BANDS.shoes[0] ? 'clothes' : 'shoes';
}
