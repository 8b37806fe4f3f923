import { art, type Art, dot, group, oval, repeat, stroke } from '@/utils/art';

import { bone, type Face, type RigPart } from '../rig';

export const DARK = '#4A3A30';
export const CORAL = '#F08A7A';
export const TONGUE = '#F592AE';
export const MOUTH = '#9B4440';

const EYES: Record<Face['eyes'], string> = {
  open: oval(0, 0, 8.8, 11, DARK) + dot(2.2, -4, 3.3, '#fff'),
  happy: stroke('M-9 3q9-13 18 0', DARK, 4.4),
  shut: stroke('M-9 0q9 10 18 0', DARK, 4),
};

/** Eyes on the line `y`, one at each of `across`. Only open ones can blink. */
export function eyes(kind: Face['eyes'], y: number, across: readonly number[], trim: string = ''): RigPart {
  const pair = repeat(across.length, (index) => group(`translate(${across[index]} 0)`, EYES[kind]));
  return bone(kind === 'open' ? 'blink' : 'lids', 0, y, art([-48, -16, 96, 32], pair, trim));
}

export function groundShadow(x: number, reach: number): Art {
  return art([x - reach, -9, 2 * reach, 20], oval(x, 1, reach, 10, '#4A5A3C', 0.16));
}
