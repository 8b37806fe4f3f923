import {
  type Box,
  COLORS,
  dot,
  group,
  mirrored,
  oval,
  type Point,
  repeat,
  shape,
  slab,
  stroke,
} from '@/kit/pure';

import { at, bow, CREAM, GREEN, SKIN, stitches, WHITE } from './sewing';

/** The doll's own space: she stands on x = 0, with room for a hat above and wheels below. */
export const DOLL_BOUNDS: Box = { x: -95, y: 8, width: 190, height: 396 };
export const NECK: Point = { x: 0, y: 160 };
export const EYE_LEVEL = 113;
export const SHOULDER: Point = { x: 35, y: 184 };
export const HIP: Point = { x: 21, y: 268 };

const WOOL = { base: '#DB6A34', deep: '#B94F24', light: '#EE8A4E' };

/** Arms and sleeves are drawn hanging straight down from 0, 0. */
export function onArm(...shapes: string[]): string {
  return group(`translate(${SHOULDER.x} ${SHOULDER.y}) rotate(-25)`, ...shapes);
}

/** Legs, trousers and shoes are drawn upwards from the ground at 0, 0, with the toe to the right. */
export function onLeg(...shapes: string[]): string {
  return at(HIP.x, 394, ...shapes);
}

export const ARM = onArm(
  slab(-10, -8, 20, 86, 10, SKIN.base),
  oval(0, 76, 12, 13, SKIN.base),
  group('rotate(35 -10 72)', oval(-11, 73, 5, 8, SKIN.base)),
  stroke('M0 83v5M6 81l1 5', SKIN.deep, 1.4),
  stitches('M-8 42q8 3 16 0', SKIN.deep),
);

export const LEG = onLeg(
  slab(-12, -134, 24, 124, 10, SKIN.base),
  shape('M-12-26H12Q28-22 28-11Q28-5 20-5H-5Q-12-5-12-12Z', SKIN.base),
  stroke('M22-15h4M22-11h5', SKIN.deep, 1.3),
  stitches('M-9-72q9 3 18 0', SKIN.deep),
);

/** The vest and shorts are sewn on, so she is dressed even halfway through a change. */
export const TRUNK = [
  slab(-13, 150, 26, 32, 8, SKIN.deep),
  shape('M-15 170Q0 182 15 170L32 174L34 268H-34L-32 174Z', CREAM),
].join('');

const plait = (x: number, y: number, radius: number): string =>
  oval(x, y, radius, radius * 0.95, WOOL.base) +
  stroke(`M${x - radius * 0.6} ${y - 4}q${radius * 0.5} 11 ${radius * 1.3} 8`, WOOL.deep, 1.8) +
  stroke(`M${x - radius * 0.2} ${y - 7}q${radius * 0.3} 6 ${radius * 0.8} 6`, WOOL.light, 1.8);

export const BACK_HAIR = oval(0, 98, 68, 60, WOOL.deep);

export const PLAITS = mirrored(
  stroke('M78 176l-7 17M79 176l-1 20M80 176l5 19M81 176l9 14', WOOL.base, 4.5),
  plait(77, 163, 11),
  plait(72, 145, 13),
  plait(65, 125, 14),
  bow(79, 176, 11, GREEN.base, GREEN.deep),
);

export const FACE = [
  oval(0, 111, 60, 53, SKIN.base),
  mirrored(
    oval(39, 136, 10.5, 8.5, '#EE8374', 0.8),
    dot(35, 135, 1, SKIN.deep),
    dot(42, 133, 1, SKIN.deep),
    dot(41, 139, 1, SKIN.deep),
  ),
  oval(0, 128, 5, 3.6, SKIN.deep),
  shape('M-12 140Q0 144 12 140Q10 152 0 152T-12 140Z', '#8A3B36'),
  shape('M-6 150Q0 145 6 150Q0 154-6 150Z', '#F08F8A'),
  mirrored(
    shape('M-1 42C38 36 76 62 67 118C58 112 56 102 53 93C32 93 10 84-1 66Z', WOOL.base),
    stroke(
      'M4 60C14 78 36 86 57 86M6 50C22 66 44 74 63 76M18 45C32 52 46 58 56 63M59 93q2 10 5 15',
      WOOL.deep,
      1.8,
    ),
    stroke('M12 62C22 73 34 78 48 80M18 52C28 60 38 64 48 67', WOOL.light, 2.2),
  ),
  repeat(4, (index) => stroke(`M-3 ${46 + index * 5.5}h6`, WOOL.deep, 2)),
].join('');

export const EYES = [
  mirrored(oval(25, EYE_LEVEL, 7, 8.6, COLORS.ink), stroke(`M30 ${EYE_LEVEL - 4}l5-3`, COLORS.ink, 1.8)),
  dot(-22.5, EYE_LEVEL - 3.4, 2.6, WHITE),
  dot(27.5, EYE_LEVEL - 3.4, 2.6, WHITE),
].join('');

export const SMILING_EYES = mirrored(stroke(`M17 ${EYE_LEVEL + 3}q8-11 16 0`, COLORS.ink, 3.6));
