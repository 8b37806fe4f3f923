import { COLORS, dot, dots, mirrored, oval, repeat, ringAround, shape, stroke } from '@/kit/pure';

import type { DollId } from '../outfit';
import { EYE_LEVEL, type Skin } from './body';
import { bow, CREAM, GREEN, scatter, WHITE } from './shapes';

type Wool = { readonly base: string; readonly deep: string; readonly light: string };

export const SKINS: Readonly<Record<DollId, Skin>> = {
  mina: { base: '#D39C70', deep: '#BA8055', cheek: '#EE8374' },
  ali: { base: '#F3C8A0', deep: '#DDA77A', cheek: '#F49A88' },
  duru: { base: '#9C6542', deep: '#7F4E30', cheek: '#D4685C' },
};

const GINGER: Wool = { base: '#DB6A34', deep: '#B94F24', light: '#EE8A4E' };
const CHESTNUT: Wool = { base: '#8A5A34', deep: '#684022', light: '#AB7849' };
const BLACK: Wool = { base: '#3D2E31', deep: '#2C2124', light: '#68525A' };

function face({ base, deep, cheek }: Skin): string {
  return [
    oval(0, 111, 60, 53, base),
    mirrored(oval(39, 136, 10.5, 8.5, cheek, 0.8)),
    oval(0, 128, 5, 3.6, deep),
    shape('M-12 140Q0 144 12 140Q10 152 0 152T-12 140Z', '#7A2F2C'),
    shape('M-6 150Q0 145 6 150Q0 154-6 150Z', '#F08F8A'),
  ].join('');
}

function plaitKnot(x: number, y: number, radius: number): string {
  return (
    oval(x, y, radius, radius * 0.95, GINGER.base) +
    stroke(`M${x - radius * 0.6} ${y - 4}q${radius * 0.5} 11 ${radius * 1.3} 8`, GINGER.deep, 1.8) +
    stroke(`M${x - radius * 0.2} ${y - 7}q${radius * 0.3} 6 ${radius * 0.8} 6`, GINGER.light, 1.8)
  );
}

function plaitedHead(skin: Skin): string {
  const strands = 'M4 60C14 78 36 86 57 86M6 50C22 66 44 74 63 76M18 45C32 52 46 58 56 63M59 93q2 10 5 15';
  return [
    oval(0, 98, 68, 60, GINGER.deep),
    mirrored(
      stroke('M78 176l-7 17M79 176l-1 20M80 176l5 19M81 176l9 14', GINGER.base, 4.5),
      plaitKnot(77, 163, 11),
      plaitKnot(72, 145, 13),
      plaitKnot(65, 125, 14),
      bow(79, 176, 11, GREEN.base, GREEN.deep),
    ),
    face(skin),
    mirrored(
      scatter([35, 135, 42, 133, 41, 139], (x, y) => dot(x, y, 1, skin.deep)),
      shape('M-1 42C38 36 76 62 67 118C58 112 56 102 53 93C32 93 10 84-1 66Z', GINGER.base),
      stroke(strands, GINGER.deep, 1.8),
      stroke('M12 62C22 73 34 78 48 80M18 52C28 60 38 64 48 67', GINGER.light, 2.2),
    ),
    repeat(4, (index) => stroke(`M-3 ${46 + index * 5.5}h6`, GINGER.deep, 2)),
  ].join('');
}

function croppedHead(skin: Skin): string {
  const mop =
    'M-60 108C-76 70-46 40-4 41C40 36 76 66 60 108Q54 100 53 84Q44 90 34 78Q28 88 12 76Q2 88-14 78Q-26 90-34 80Q-42 90-53 86Q-54 100-60 108Z';
  return [
    mirrored(dot(61, 118, 11, skin.base), stroke('M63 113q5 5 0 10', skin.deep, 2)),
    face(skin),
    stroke('M-2 44q-2-8-10-10M2 44q2-9 9-11', CHESTNUT.base, 5),
    shape(mop, CHESTNUT.base),
    stroke(
      'M0 46Q-14 58-14 74M4 47Q14 58 12 72M10 46Q32 56 34 74M-6 46Q-30 56-34 76M22 46Q52 56 57 90M-20 47Q-54 58-58 90',
      CHESTNUT.deep,
      1.8,
    ),
    stroke(
      'M0 58q1 8-1 16M20 58q4 7 4 16M-20 60q-4 7-4 16M40 62q5 8 5 16M-41 64q-4 7-4 15',
      CHESTNUT.light,
      2.2,
    ),
    mirrored(stroke('M18 96q7-4 14 0', CHESTNUT.base, 2.6)),
  ].join('');
}

function curlyHead(skin: Skin): string {
  const halo = ringAround({ x: 0, y: 99 }, 16, 56).filter(({ y }) => y < 140);
  const fringe = [-52, 88, -41, 73, -22, 65, 0, 62, 22, 65, 41, 73, 52, 88];
  const curl = (x: number, y: number): string =>
    `M${Math.round(x) - 5} ${Math.round(y) + 2}a5.5 5.5 0 1 1 7 4`;
  return [
    dots(
      halo.map(({ x, y }) => ({ x: x * 1.08, y })),
      16,
      BLACK.deep,
    ),
    oval(0, 97, 62, 56, BLACK.deep),
    stroke(halo.map(({ x, y }) => curl(x * 1.17, y - 2)).join(''), BLACK.light, 1.6),
    face(skin),
    scatter(fringe, (x, y) => dot(x, y, 14, BLACK.base)),
    stroke(scatter(fringe, curl), BLACK.light, 1.8),
  ].join('');
}

const HEADS: Readonly<Record<DollId, (skin: Skin) => string>> = {
  mina: plaitedHead,
  ali: croppedHead,
  duru: curlyHead,
};

/** All but the eyes. Every head has the same face, so every hat and pair of glasses fits. */
export function head(doll: DollId): string {
  return HEADS[doll](SKINS[doll]);
}

export type Eyes = 'open' | 'smiling' | 'asleep';

export function eyes(doll: DollId, look: Eyes = 'open'): string {
  if (look === 'smiling') return mirrored(stroke(`M17 ${EYE_LEVEL + 3}q8-11 16 0`, COLORS.ink, 3.6));
  if (look === 'asleep') return mirrored(stroke(`M16 ${EYE_LEVEL}q9 9 18 0`, COLORS.ink, 3.4));
  const lash = doll === 'ali' ? '' : stroke(`M30 ${EYE_LEVEL - 4}l5-3`, COLORS.ink, 1.8);
  // On the darkest cloth, the eyes need their whites to be seen.
  const white = doll === 'duru' ? oval(25, EYE_LEVEL, 9.4, 10.4, CREAM) : '';
  return [
    mirrored(white, oval(25, EYE_LEVEL, 7, 8.6, COLORS.ink), lash),
    dot(-22.5, EYE_LEVEL - 3.4, 2.6, WHITE),
    dot(27.5, EYE_LEVEL - 3.4, 2.6, WHITE),
  ].join('');
}
