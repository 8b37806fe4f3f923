import {
  type Art,
  art,
  type Box,
  blossoms,
  boxAround,
  dot,
  FAMILIES,
  group,
  mirrored,
  oval,
  repeat,
  shape,
  slab,
  softShape,
  stroke,
} from '@/kit/pure';

import type { Animal } from './rules';

export type Home = {
  readonly back: Art;
  /** Drawn over the animal once it is in. */
  readonly front?: Art;
  /** Where the animal sits, as fractions of the drawing's side. */
  readonly seat: Box;
};

const { blue, coral, orange, pink, purple } = FAMILIES;
const WOOD = '#D9A66C';
const BARK = '#A9744A';
const INSIDE = '#6B4A36';
const STRAW = '#F3D27A';
const LEAF = '#6FBF73';
const DEEP_LEAF = '#54A862';
const CREAM = '#FFF8EC';
const WATER = '#8FD3F0';

const SQUARE = [-50, 0, 100, 100] as const;
const GRASS = oval(0, 87, 49, 12, '#9FD28F');

function home(seat: readonly [x: number, y: number, side: number], back: string[], front?: string[]): Home {
  const [x, y, side] = seat;
  return {
    back: art(SQUARE, GRASS, ...back),
    front: front && art(SQUARE, ...front),
    seat: boxAround({ x: x / 100 + 0.5, y: y / 100 }, side / 100),
  };
}

function at(x: number, y: number, ...shapes: string[]): string {
  return group(`translate(${x} ${y})`, ...shapes);
}

function daisy(x: number, y: number): string {
  return blossoms([{ x, y }], 4.4, CREAM, '#F6C747');
}

function reed(x: number, top: number): string {
  return stroke(`M${x} 72V${top - 4}`, DEEP_LEAF, 2) + slab(x - 3, top, 6, 16, 3, BARK);
}

function egg(x: number, y: number, colour: string): string {
  return at(x, y, shape('M0-8c4 0 6 6 6 9a6 6 0 0 1-12 0c0-3 2-9 6-9z', colour));
}

function leaf(x: number, y: number, turn: number): string {
  return at(x, y, group(`rotate(${turn})`, shape('M0 0q-8-8 0-17q8 9 0 17z', DEEP_LEAF)));
}

const BONE = mirrored(slab(-1, -2, 8, 4, 0, CREAM), dot(7, -2, 2.6, CREAM), dot(7, 2, 2.6, CREAM));

const kennel = home(
  [0, 70, 50],
  [
    softShape('M-29 86V46L0 20l29 26v40z', WOOD, 4),
    stroke('M-30 58h60M-30 68h60M-30 78h60', '#C8935A', 1.4),
    stroke('M-37 50L0 17l37 33', blue.deep, 9),
    shape('M-16 88V66a16 16 0 0 1 32 0v22z', INSIDE),
    at(0, 39, BONE),
    oval(35, 86, 8, 3.5, BARK),
    softShape('M26 87h18l2 6h-22z', coral.base, 2),
  ],
);

const basket = home(
  [-4, 50, 54],
  [
    shape('M-41 66q0-32 37-32t37 32z', '#C8935A'),
    stroke('M-41 66q0-32 37-32t37 32', WOOD, 5),
    oval(-4, 66, 35, 13, pink.base),
    oval(-4, 63, 26, 7, '#F9B4CF'),
  ],
  [
    shape('M-43 66q39 14 78 0l-5 18q-34 14-68 0z', WOOD),
    repeat(7, (index) => stroke(`M${index * 9.5 - 32.5} ${79 - Math.abs(index - 3) * 1.4}v8`, BARK, 2, 0.5)),
    stroke('M-42 66q38 15 76 0', '#E8BF8A', 6),
    stroke('M34 93q-10 5-18 1t-14 1', purple.deep, 1.5),
    dot(37, 85, 9.5, purple.base),
    stroke('M30 80q8 0 14 9M29 86q6 0 10 7M36 76.5q6 2 9 7', purple.deep, 1.3),
  ],
);

const barn = home(
  [0, 69, 56],
  [
    softShape('M-36 86V44l11-21L0 11l25 12l11 21v42z', coral.deep, 3),
    stroke('M-41 47l14-26L0 8l27 13l14 26', '#8C5A48', 6),
    slab(-8, 24, 16, 15, 3, CREAM),
    slab(-5.5, 26.5, 11, 10, 1.5, INSIDE),
    slab(-17, 50, 34, 38, 0, INSIDE),
    shape('M-17 88q2-13 12-11q6-6 12 0q9-1 10 11z', STRAW),
    mirrored(stroke('M18 50h15v36H18zl15 36M33 50L18 86M0 50h18', CREAM, 2.6)),
  ],
);

const field = home(
  [0, 66, 54],
  [
    shape('M-48 86Q-46 36-12 34q22 0 32 12q26-2 28 40z', '#8CCB82'),
    shape('M-48 86q6-24 48-24t48 24q-48 18-96 0z', '#9FD28F'),
    stroke('M-42 53h84M-42 63h84', '#E8BF8A', 4),
    repeat(5, (index) => softShape(`M${index * 19 - 40} 70V46l2-3l2 3v24z`, CREAM, 2)),
    stroke('M-12 84l-2-6M-9 84v-8M-6 84l2-6M14 91l-2-5M17 91v-7M20 91l2-5', DEEP_LEAF, 1.6),
    daisy(-35, 82),
    daisy(34, 80),
    daisy(-22, 91),
  ],
);

const mud = home(
  [0, 62, 56],
  [
    stroke('M-36 72V42M36 72V42M0 66V42', BARK, 5),
    stroke('M-42 48h84M-42 59h84', WOOD, 5),
    shape('M-44 80q-3-12 16-12q10-7 28-3q20-4 28 3q20 2 16 14q-3 9-22 9q-16 7-34 1q-30 2-32-12z', '#96684A'),
    oval(0, 79, 30, 8, '#7F563C'),
    stroke('M-33 76q3-3 9-3M14 86q9 0 14-3', '#B98B68', 2),
    dot(-8, 77, 3, '#B98B68'),
    dot(9, 75, 2, '#B98B68'),
    oval(-31, 94, 4, 1.8, '#96684A'),
    oval(33, 93, 3, 1.5, '#96684A'),
  ],
  [shape('M-24 88q4-7 12-4q6-4 12 0q7-4 13 0q8-2 11 4q-24 8-48 0z', '#96684A')],
);

const henhouse = home(
  [6, 50, 42],
  [
    stroke('M-22 66v19M28 66v19', BARK, 5),
    softShape('M-28 66V30l62-8v44z', '#F6C747', 3),
    stroke('M-28 42h62M-28 54h62', orange.base, 1.2),
    stroke('M-35 29l76-11', coral.deep, 8),
    dot(-16, 44, 6.5, CREAM),
    dot(-16, 44, 4.3, INSIDE),
    shape('M-3 67V48a12 12 0 0 1 24 0v19z', INSIDE),
    softShape('M-2 67h22l10 24H6z', WOOD, 2),
    stroke('M2 73h18M5 80h18M8 87h18', BARK, 2),
    egg(-34, 81, CREAM),
    egg(-23, 82, '#F8E3C4'),
    shape('M-44 84q15 5 31 0q-2 10-15 10t-16-10z', STRAW),
  ],
);

const pond = home(
  [-4, 65, 52],
  [
    shape('M36 72q2-20 11-28q-2 16-5 30zM-36 72q-2-16-10-22q1 14 4 24z', LEAF),
    reed(25, 30),
    reed(35, 22),
    reed(-33, 38),
    oval(0, 79, 46, 17, blue.base),
    oval(0, 80.5, 43, 14.5, WATER),
    stroke('M-32 74q4 3 8 0q4 3 8 0M12 74q4 3 8 0q4 3 8 0', CREAM, 1.8),
    oval(-36, 91, 7, 4.5, '#C9C2B8'),
    oval(-26, 94, 5, 3.2, '#DDD6CB'),
  ],
  [
    shape('M-24 82q5-4 10 0t10 0t10 0t10 0t8 0l-4 9l-20 3l-22-3z', WATER),
    stroke('M-6 88q4 3 8 0q4 3 8 0', CREAM, 1.8),
  ],
);

const lilyPad = home(
  [-7, 58, 42],
  [
    oval(0, 76, 48, 21, WATER),
    shape('M-5 75l-14 16A37 17 0 1 1-3 92z', DEEP_LEAF),
    shape('M-5 72l-14 16A37 17 0 1 1-3 89z', LEAF),
    stroke('M-5 72l-27-3M-5 72l-12-11M-5 72l10-12M-5 72l27 3M-5 72l16 11', '#9BD89A', 1.5),
    at(
      27,
      66,
      mirrored(shape('M0 0q14 3 21-9Q8-14 0 0z', pink.deep), shape('M0 0q15-6 13-21Q0-16 0 0z', pink.base)),
      shape('M0 0q-11-13 0-26q11 13 0 26z', '#F9B4CF'),
    ),
  ],
);

const nest = home(
  [9, 39, 50],
  [
    softShape('M-42 87q4-30 2-68h8q-1 38 4 68z', BARK, 2),
    dot(-33, 18, 16, DEEP_LEAF),
    dot(-19, 13, 12, LEAF),
    stroke('M-34 76q30-12 76-8', BARK, 6),
    leaf(40, 67, 25),
    leaf(32, 70, 140),
    oval(7, 48, 28, 8, INSIDE),
    egg(-5, 45, '#A9DDF2'),
    egg(19, 45, '#A9DDF2'),
    egg(7, 44, '#CDEBF8'),
  ],
  [
    shape('M-23 48q30 10 60 0q-2 22-30 22t-30-22z', '#C8935A'),
    stroke('M-26 48q30 13 66 0M-18 58q18 8 36 2M4 66q16 0 28-9', STRAW, 2.2),
    stroke('M-22 53l22 9M12 57l26-4M-10 65l14-7', BARK, 1.6),
  ],
);

const hollow = home(
  [0, 60, 42],
  [
    shape('M-33 90q11-8 11-26V30h44v34q0 18 11 26q-33 6-66 0z', BARK),
    stroke('M-17 80q-1 5-4 8M15 82l3 6M0 85v4', '#8C5A38', 1.6),
    mirrored(dot(28, 27, 16, DEEP_LEAF), dot(15, 18, 16, LEAF)),
    dot(0, 22, 16, LEAF),
    oval(0, 60, 18, 21, WOOD),
    oval(0, 60, 14.5, 17.5, INSIDE),
  ],
);

export const HOMES: Record<Animal, Home> = {
  dog: kennel,
  cat: basket,
  cow: barn,
  sheep: field,
  pig: mud,
  hen: henhouse,
  duck: pond,
  frog: lilyPad,
  bird: nest,
  owl: hollow,
};
