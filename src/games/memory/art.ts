import { type Art, art, COLORS, dot, FAMILIES, group, repeat, slab } from '@/kit/pure';

import { type Board, SHAPES } from './rules';

const { base, deep, tint } = FAMILIES.purple;

const FLOWER =
  repeat(5, (petal) => group(`rotate(${petal * 72})`, dot(0, -12, 9, tint))) + dot(0, 0, 7, COLORS.gold);

/** The same outline as the `Tile` that is its face. */
export const CARD_BACK = art(
  [-50, -48, 100, 100],
  slab(-47, -42.5, 94, 93.5, 23, COLORS.lip),
  slab(-47, -47, 94, 93.5, 23, COLORS.card),
  slab(-41.5, -41.5, 83, 82.5, 18, base),
  repeat(4, (corner) => group(`rotate(${corner * 90})`, dot(27, 27, 3.5, deep))),
  FLOWER,
);

export function drawBoard(board: Board): Art {
  const { rows, columns } = SHAPES[board];
  const card = (index: number): string =>
    slab((index % columns) * 10 + 1, Math.floor(index / columns) * 10 + 1, 8, 8, 2, deep);
  return art([0, 0, columns * 10, rows * 10], repeat(rows * columns, card));
}

/** Two cards that are alike. */
export const PAIR = art(
  [-50, -50, 100, 100],
  repeat(2, (side) =>
    group(
      side === 0 ? 'translate(-22 -6) rotate(-10)' : 'translate(22 6) rotate(10)',
      slab(-23, -31, 46, 62, 9, side === 0 ? deep : base),
      group('scale(0.8)', FLOWER),
    ),
  ),
);
