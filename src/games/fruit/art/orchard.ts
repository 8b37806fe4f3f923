import {
  type Art,
  art,
  type Box,
  CLOUD,
  dot,
  group,
  oval,
  repeat,
  shape,
  slab,
  type Stage,
  stroke,
} from '@/kit/pure';

import { SHADOW } from './cart';

const BLOSSOMS = [
  [-34, -128],
  [6, -156],
  [38, -122],
  [-4, -112],
  [-48, -96],
  [22, -88],
  [54, -94],
  [-22, -84],
] as const;

function flower(x: number, y: number, petal: string): string {
  const petals = repeat(5, (index) => group(`rotate(${index * 72})`, dot(0, -3.6, 2.9, petal)));
  return group(`translate(${x} ${y})`, petals, dot(0, 0, 2, '#F6C747'));
}

// The trees are in blossom, so that the only fruit to be seen is on the cart.
const TREE =
  oval(0, 0, 44, 6, SHADOW, 0.12) +
  shape('M-13 0q7-30 4-76h18q-3 46 4 76z', '#B98A5E') +
  shape('M-44-62a32 32 0 0 1-16-58a62 62 0 0 1 120 0a32 32 0 0 1-16 58q-44 10-88 0z', '#6DB77A') +
  shape('M-48-74a26 26 0 0 1-12-46a62 62 0 0 1 114-16q14 50-36 62q-34 8-66 0z', '#88CA8D') +
  BLOSSOMS.map(([x, y], index) => flower(x, y, index % 2 === 0 ? '#FFFFFF' : '#FBD3E1')).join('');

const FAR_TREE =
  slab(-2.5, -16, 5, 18, 2, '#C9B08E') + dot(0, -28, 18, '#AEDBA8') + dot(-3, -31, 13, '#BDE3B4');

/** Hills, a fence and trees, with the ground placed under the cart's wheels. */
export function drawOrchard({ width, height, unit }: Stage, cart: Box): Art {
  const ground = cart.y + cart.height * 0.66;
  const at = (x: number, y: number, scale: number, drawing: string): string =>
    group(`translate(${x} ${y}) scale(${unit * scale})`, drawing);
  const land = (top: number, swell: number, colour: string): string =>
    shape(`M0 ${top}Q${width / 2} ${top - swell * unit} ${width} ${top}V${height}H0z`, colour);
  const every = (step: number, drawing: (x: number, index: number) => string): string =>
    repeat(Math.ceil(width / (step * unit)) + 1, (index) => drawing(index * step * unit, index));
  const cloud = shape(CLOUD, '#FFFFFF', 0.9);
  const hills = Math.min(ground - 74 * unit, height * 0.42);
  const lawn = height - ground;
  return art(
    [0, 0, width, height],
    slab(0, 0, width, height, 0, '#E3F3FA'),
    at(width * 0.19, height * 0.13, 1, dot(0, 0, 30, '#FDF0BF') + dot(0, 0, 21, '#FADF86')),
    at(width * 0.235, height * 0.13 + 18 * unit, 0.8, cloud),
    at(width * 0.8, hills * 0.55, 1, cloud),
    land(hills, 40, '#D9EEC9'),
    every(52, (x, index) => at(x, hills + (index % 2) * 12 * unit, 1, FAR_TREE)),
    land(ground - 14 * unit, 10, '#C5E5B0'),
    stroke(`M0 ${ground - 12 * unit}H${width}`, '#F3E9D4', 5 * unit),
    every(22, (x) => at(x, ground + 2 * unit, 1, slab(-4.5, -32, 9, 34, 4.5, '#FFFBF2'))),
    land(ground, 0, '#B2DC9F'),
    at(44 * unit, ground + 10 * unit, 0.9, TREE),
    at(width - 30 * unit, ground + 20 * unit, 1, TREE),
    land(ground + lawn * 0.62, 22, '#A6D694'),
    every(67, (x, index) =>
      at(
        x + 14 * unit,
        ground + lawn * (0.5 + (index % 3) * 0.2),
        1,
        stroke('M0 0v9', '#6DB77A', 2) + flower(0, 0, index % 2 === 0 ? '#FFFFFF' : '#FBD3E1'),
      ),
    ),
  );
}
