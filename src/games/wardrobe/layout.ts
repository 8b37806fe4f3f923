import {
  type Box,
  boxAround,
  clamp,
  fitInside,
  inset,
  PAIR_SHAPE,
  SPACE,
  type Stage,
  TOUCH,
} from '@/kit/pure';

import { DOLL_BOUNDS } from './art/body';
import { CATEGORIES, type Category, ITEMS } from './rules';

type Furniture = {
  readonly cabinet: Box;
  readonly tabs: Readonly<Record<Category, Box>>;
  readonly cubbies: readonly Box[];
};

type DressingCorner = {
  readonly mirror: Box;
  readonly doll: Box;
  readonly wand: Box;
  readonly guides: Box;
};

export type Layout = Furniture & DressingCorner & { readonly floorY: number };

const CHOICES = ITEMS.clothes.length;
const GUIDES_SHAPE = PAIR_SHAPE.height / PAIR_SHAPE.width;
/** From this width on, a tall wardrobe of two columns still has room for its tabs. */
const TABLET_WIDTH = 900;

function furnish(cabinet: Box, columns: number, frame: number, tabRow: Box): Furniture {
  const inside = inset(cabinet, frame);
  const width = inside.width / columns;
  const height = inside.height / (CHOICES / columns);
  const cubbies = Array.from({ length: CHOICES }, (_, index) => ({
    x: inside.x + (index % columns) * width,
    y: inside.y + Math.floor(index / columns) * height,
    width,
    height,
  }));
  const tabWidth = tabRow.width / CATEGORIES.length;
  const tab = (index: number): Box => ({ ...tabRow, x: tabRow.x + index * tabWidth, width: tabWidth });
  return { cabinet, cubbies, tabs: { clothes: tab(0), shoes: tab(1), glasses: tab(2) } };
}

/** The wand hangs above the guides, below `wandTop`, and the doll has the rest of the area. */
function dressingCorner(area: Box, wandTop: number, unit: number): DressingCorner {
  const bottom = area.y + area.height;
  const column = clamp(area.width * 0.35, 116, 300);
  const beside = { ...area, x: area.x + column, width: area.width - column };
  const standing = fitInside(DOLL_BOUNDS, {
    ...inset(beside, SPACE.xs, 0),
    y: area.y + area.height * 0.07,
    height: area.height * 0.93,
  });
  const doll = { ...standing, y: bottom - standing.height };
  const width = Math.min(beside.width, doll.height * 0.86);
  const top = Math.max(area.y, doll.y - doll.height * 0.12);
  const mirror = {
    x: doll.x + (doll.width - width) / 2,
    y: top,
    width,
    height: bottom - doll.height * 0.075 - top,
  };
  const left = (area.x + mirror.x) / 2;
  const guides = boxAround(
    { x: left, y: bottom - (column * GUIDES_SHAPE) / 2 },
    column,
    column * GUIDES_SHAPE,
  );
  const wandSide = Math.min(TOUCH.tile * unit ** 0.8 + SPACE.s, column, guides.y - wandTop);
  return { mirror, doll, guides, wand: boxAround({ x: left, y: (wandTop + guides.y) / 2 }, wandSide) };
}

function sideBySide(
  { safe, leftCorner, rightCorner, unit }: Stage,
  frame: number,
): Furniture & DressingCorner {
  const top = rightCorner.y + rightCorner.height;
  const height = safe.y + safe.height - top;
  const columns = safe.width >= TABLET_WIDTH && height > safe.width * 0.48 ? 2 : 4;
  const width = columns === 2 ? safe.width * 0.36 : Math.max(4 * TOUCH.piece + 2 * frame, safe.width * 0.45);
  const margin = clamp((safe.width - 640) * 0.05, SPACE.xs, SPACE.xl);
  const cabinet = { x: safe.x + safe.width - margin - width, y: top, width, height };
  const tabsX = cabinet.x + frame;
  const tabHeight = rightCorner.height - SPACE.s * unit;
  const tabRow = {
    x: tabsX,
    y: top - tabHeight,
    width: Math.min(rightCorner.x - tabsX, tabHeight * 4),
    height: tabHeight,
  };
  const area = {
    x: safe.x,
    y: safe.y + SPACE.xs * unit,
    width: cabinet.x - margin - safe.x,
    height: safe.height - SPACE.xs * unit,
  };
  return {
    ...furnish(cabinet, columns, frame, tabRow),
    ...dressingCorner(area, leftCorner.y + leftCorner.height, unit),
  };
}

function stacked({ board, unit }: Stage, frame: number): Furniture & DressingCorner {
  const height = Math.max(2 * TOUCH.piece + 2 * frame, board.height * 0.31);
  const cabinet = { ...board, y: board.y + board.height - height, height };
  const tabHeight = TOUCH.control * Math.sqrt(unit);
  const tabRow = boxAround(
    { x: board.x + board.width / 2, y: cabinet.y - tabHeight / 2 },
    tabHeight * 4,
    tabHeight,
  );
  const area = { ...board, height: tabRow.y - SPACE.m - board.y };
  return { ...furnish(cabinet, 4, frame, tabRow), ...dressingCorner(area, area.y, unit) };
}

export function layOut(stage: Stage): Layout {
  const frame = Math.round(6 * stage.unit);
  const boxes = stage.portrait ? stacked(stage, frame) : sideBySide(stage, frame);
  return { ...boxes, floorY: boxes.doll.y + boxes.doll.height * 0.8 };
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

/** The mirror without its frame. */
export function glassOf(mirror: Box): Box {
  return inset(mirror, mirror.width * 0.04);
}

/** The rounding at the top of the mirror or its glass. */
export function archOf({ width }: Box): number {
  return width * 0.4;
}
