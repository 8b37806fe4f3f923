import { art, type Art, dot, group, oval, repeat, stroke } from '@/utils/art';
import { boxAround, fitInside, type Point } from '@/utils/geometry';

import { bone, type Face, type RigPart } from '../rig';

export const DARK = '#4A3A30';
export const CORAL = '#F08A7A';
export const TONGUE = '#F592AE';
export const MOUTH = '#9B4440';

const EYES: Record<Face['eyes'], string> = {
  open: oval(0, 0, 8.8, 11, DARK) + dot(2.2, -4, 3.3, '#fff'),
  wide: oval(0, -1, 9.8, 13, DARK) + dot(2.4, -5.5, 3.8, '#fff') + dot(-3, 5, 1.7, '#fff'),
  happy: stroke('M-9 3q9-13 18 0', DARK, 4.4),
  shut: stroke('M-9 0q9 10 18 0', DARK, 4),
};

/** Eyes on the line `y`, one at each of `across`. Only open ones can blink. */
export function eyes(kind: Face['eyes'], y: number, across: readonly number[], trim: string = ''): RigPart {
  const pair = repeat(across.length, (index) => group(`translate(${across[index]} 0)`, EYES[kind]));
  return bone(kind === 'open' ? 'blink' : 'lids', 0, y, art([-48, -16, 96, 32], pair, trim));
}

const GROUND_SHADE = '#4A5A3C';

export function groundShadow(x: number, reach: number): Art {
  return art([x - reach, -9, 2 * reach, 20], oval(x, 1, reach, 10, GROUND_SHADE, 0.16));
}

/** For a figure that is shown off the ground. */
export function withoutGroundShadow(markup: string): string {
  return markup.replaceAll(GROUND_SHADE, 'none');
}

/** The thing, scaled to fit a square about this point and turned clockwise. */
export function fitted({ box, markup }: Art, centre: Point, side: number, turn: number = 0): Art {
  const scale = side / Math.max(box.width, box.height);
  const middle = `translate(${-box.x - box.width / 2} ${-box.y - box.height / 2})`;
  return {
    box: boxAround(centre, turn === 0 ? side : side * Math.SQRT2),
    markup: group(`translate(${centre.x} ${centre.y}) rotate(${turn}) scale(${scale}) ${middle}`, markup),
  };
}

/** A hat or a bow, if there is one, with the middle of its bottom edge at this point. */
export function worn(hat: Art | undefined, x: number, y: number, side: number, turn: number): Art[] {
  if (!hat) return [];
  const rise = fitInside(hat.box, boxAround({ x, y }, side)).height / 2;
  return [fitted(hat, { x: x + rise * Math.sin((turn * Math.PI) / 180), y: y - rise }, side, turn)];
}
