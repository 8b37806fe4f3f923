import {
  type Art,
  art,
  blossoms,
  type Box,
  CLOUD,
  dot,
  dots,
  group,
  oval,
  places,
  type Point,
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

/** White and pink by turns. */
function flowers(centres: readonly Point[], size: number): string {
  return ['#FFFFFF', '#FBD3E1']
    .map((petal, turn) =>
      blossoms(
        centres.filter((_, index) => index % 2 === turn),
        6.2 * size,
        petal,
        '#F6C747',
      ),
    )
    .join('');
}

// The trees are in blossom, so that the only fruit to be seen is on the cart.
const TREE =
  oval(0, 0, 44, 6, SHADOW, 0.12) +
  shape('M-13 0q7-30 4-76h18q-3 46 4 76z', '#B98A5E') +
  shape('M-44-62a32 32 0 0 1-16-58a62 62 0 0 1 120 0a32 32 0 0 1-16 58q-44 10-88 0z', '#6DB77A') +
  shape('M-48-74a26 26 0 0 1-12-46a62 62 0 0 1 114-16q14 50-36 62q-34 8-66 0z', '#88CA8D') +
  flowers(
    BLOSSOMS.map(([x, y]) => ({ x, y })),
    1,
  );

/** An upright line of that length from each place. */
function posts(feet: readonly Point[], length: number, colour: string, width: number): string {
  return stroke(feet.map(({ x, y }) => `M${x} ${y}v${length}`).join(''), colour, width);
}

function farTrees(feet: readonly Point[], unit: number): string {
  const above = (aside: number, up: number): Point[] =>
    feet.map(({ x, y }) => ({ x: x + aside * unit, y: y - up * unit }));
  return (
    posts(feet, -14 * unit, '#C9B08E', 5 * unit) +
    dots(above(0, 28), 18 * unit, '#AEDBA8') +
    dots(above(-3, 31), 13 * unit, '#BDE3B4')
  );
}

/** Hills, a fence and trees, with the ground placed under the cart's wheels. */
export function drawOrchard({ width, height, unit }: Stage, cart: Box): Art {
  const ground = cart.y + cart.height * 0.66;
  const at = (x: number, y: number, scale: number, drawing: string): string =>
    group(`translate(${x} ${y}) scale(${unit * scale})`, drawing);
  const land = (top: number, swell: number, colour: string): string =>
    shape(`M0 ${top}Q${width / 2} ${top - swell * unit} ${width} ${top}V${height}H0z`, colour);
  const every = (step: number, heightOf: (index: number) => number, start: number = 0): Point[] =>
    places(Math.ceil(width / (step * unit)) + 1, (index) => ({
      x: (start + index * step) * unit,
      y: heightOf(index),
    }));
  const cloud = shape(CLOUD, '#FFFFFF', 0.9);
  const hills = Math.min(ground - 74 * unit, height * 0.42);
  const lawn = height - ground;
  const sown = every(67, (index) => ground + lawn * (0.5 + (index % 3) * 0.2), 14);
  return art(
    [0, 0, width, height],
    slab(0, 0, width, height, 0, '#E3F3FA'),
    at(width * 0.19, height * 0.13, 1, dot(0, 0, 30, '#FDF0BF') + dot(0, 0, 21, '#FADF86')),
    at(width * 0.235, height * 0.13 + 18 * unit, 0.8, cloud),
    at(width * 0.8, hills * 0.55, 1, cloud),
    land(hills, 40, '#D9EEC9'),
    farTrees(
      every(52, (index) => hills + (index % 2) * 12 * unit),
      unit,
    ),
    land(ground - 14 * unit, 10, '#C5E5B0'),
    stroke(`M0 ${ground - 12 * unit}H${width}`, '#F3E9D4', 5 * unit),
    posts(
      every(22, () => ground),
      -26 * unit,
      '#FFFBF2',
      9 * unit,
    ),
    land(ground, 0, '#B2DC9F'),
    at(44 * unit, ground + 10 * unit, 0.9, TREE),
    at(width - 30 * unit, ground + 20 * unit, 1, TREE),
    land(ground + lawn * 0.62, 22, '#A6D694'),
    posts(sown, 9 * unit, '#6DB77A', 2 * unit),
    flowers(sown, unit),
  );
}
