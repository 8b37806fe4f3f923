import { SPACE } from '@/constants/sizes';
import { layOutGame } from '@/kit/game/gameLayout';
import type { Stage } from '@/kit/screen/stageLayout';
import { type Box, fitInside, inset } from '@/utils/geometry';
import { gridCells } from '@/utils/grid';

export const FILMS_PER_PAGE = 6;

/** A card's width over its height. */
const CARD_SHAPE = 1.4;

export function layOutFilms(stage: Stage, count: number): Box[] {
  const area = inset(layOutGame(stage).area, 0, SPACE.xs);
  // The grid makes squares, so it is given a narrowed area and its cells are widened again.
  const narrowed = { ...area, x: area.x / CARD_SHAPE, width: area.width / CARD_SHAPE };
  const cells = gridCells(count, narrowed, { largest: 180 * stage.unit, gap: SPACE.xs * stage.unit });
  return cells.map((cell) => ({ ...cell, x: cell.x * CARD_SHAPE, width: cell.width * CARD_SHAPE }));
}

/** The space in which the empty cinema and the empty window are drawn. */
export const WAITING_BOUNDS: Box = { x: -200, y: -150, width: 400, height: 300 };

/** With nothing to show: the guides on the floor, and the thing that they wait at beside or above them. */
export function layOutWaiting({ board, portrait }: Stage): { readonly guides: Box; readonly thing: Box } {
  const part = (x: number, y: number, width: number, height: number): Box => ({
    x: board.x + board.width * x,
    y: board.y + board.height * y,
    width: board.width * width,
    height: board.height * height,
  });
  return portrait
    ? { thing: fitInside(WAITING_BOUNDS, part(0, 0.04, 1, 0.52)), guides: part(0.12, 0.6, 0.76, 0.38) }
    : { thing: fitInside(WAITING_BOUNDS, part(0.4, 0.02, 0.6, 0.8)), guides: part(0, 0.34, 0.38, 0.64) };
}
