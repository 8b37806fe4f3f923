import { type Box, fitInside, type Size } from '@/utils/geometry';

import { BOBI_SHAPE, ELA_SHAPE } from './poses';

export const PAIR_SHAPE: Size = { width: ELA_SHAPE.width + BOBI_SHAPE.width, height: ELA_SHAPE.height };

export type PairBoxes = { readonly ela: Box; readonly bobi: Box };

/** The pair as large as fits, side by side, centred on the bottom edge of the box. */
export function pairBoxes(box: Box): PairBoxes {
  const pair = fitInside(PAIR_SHAPE, box);
  const unit = pair.width / PAIR_SHAPE.width;
  const standing = (x: number, { width, height }: Size): Box => ({
    x,
    y: box.y + box.height - height * unit,
    width: width * unit,
    height: height * unit,
  });
  return { ela: standing(pair.x, ELA_SHAPE), bobi: standing(pair.x + ELA_SHAPE.width * unit, BOBI_SHAPE) };
}

/** A square for the speech bubble: in the room above the pair, or over Bobi's head where that is larger. */
export function bubbleBoxIn(box: Box): Box {
  const { ela, bobi } = pairBoxes(box);
  const squareOver = (floor: number, x: number, width: number): Box => {
    const side = Math.min(width, floor - box.y);
    return { x: x + (width - side) / 2, y: floor - side, width: side, height: side };
  };
  const overBoth = squareOver(ela.y, ela.x, ela.width + bobi.width);
  const overBobi = squareOver(bobi.y, bobi.x, bobi.width);
  return overBoth.width > overBobi.width ? overBoth : overBobi;
}
