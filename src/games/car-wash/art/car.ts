import {
  type Art,
  circlePath,
  COLORS,
  dot,
  oval,
  type Point,
  shape,
  slab,
  softShape,
  stroke,
} from '@/kit/pure';

import { type Car, CAR_BOX } from '../cars';
import { stepsHad, type Wash } from '../rules';

function wheel(x: number): string {
  return dot(x, 146, 30, '#5E5560') + dot(x, 146, 17, '#F3EDE4') + dot(x, 146, 7, '#C9BFB4');
}

export function drawCar({ paint, cabin, windows }: Car): Art {
  const shapes = [
    oval(160, 173, 150, 7, COLORS.ink, 0.12),
    shape(cabin, paint.base),
    shape('M14 112q0-32 36-32H246q60 2 60 44V150H14z', paint.base),
    shape('M14 132H306v8q0 14-14 14H28q-14 0-14-14z', paint.deep),
    softShape(windows, '#DDF2FB', 5),
    shape('M46 154a38 42 0 1 1 76 0zM194 154a38 42 0 1 1 76 0z', paint.deep),
    stroke('M162 96h16', paint.deep, 5),
    slab(10, 102, 12, 20, 5, '#FFE9B8'),
    slab(4, 136, 30, 14, 7, '#F3EDE4'),
    slab(286, 136, 30, 14, 7, '#F3EDE4'),
    dot(279, 103, 11, COLORS.card),
    dot(281, 103, 6.5, COLORS.ink),
    dot(283, 100.5, 2.2, COLORS.card),
    stroke('M281 122q11 10 23 1', COLORS.ink, 3),
    wheel(84),
    wheel(232),
  ];
  return { box: CAR_BOX, markup: shapes.join('') };
}

type Layer = {
  /** The counts of steps after which a patch shows this layer. */
  readonly after: readonly number[];
  /** `odd` is 0, 1 or 2, and keeps neighbouring patches from looking alike. */
  readonly path: (patch: Point, odd: number) => string;
  readonly colour: string;
  readonly opacity?: number;
};

function splash({ x, y }: Point, odd: number): string {
  const side = odd - 1;
  return (
    circlePath(x + side * 3, y + side * 4, 8 + odd * 2.5) +
    circlePath(x + 9 - odd * 6, y + 6 - odd * 5, 7) +
    circlePath(x - 12 + odd * 9, y - 11 + odd * 12, 2.6)
  );
}

function suds({ x, y }: Point, odd: number): string {
  return (
    circlePath(x - 7, y - 3 + odd * 3, 10) +
    circlePath(x + 7, y - 7 + odd * 2, 7 + odd) +
    circlePath(x + 4, y + 10 - odd, 5)
  );
}

function lather({ x, y }: Point, odd: number): string {
  return circlePath(x, y - 2 + odd * 2, 18 + odd) + circlePath(x - 13, y - 11 + odd * 9, 10);
}

function drop(x: number, y: number): string {
  return `M${x} ${y - 10}c3 6 6.5 9 6.5 13a6.5 6.5 0 0 1-13 0c0-4 3.5-7 6.5-13`;
}

const LAYERS: readonly Layer[] = [
  { after: [0, 1], path: splash, colour: '#94683F', opacity: 0.92 },
  { after: [1], path: ({ x, y }, odd) => suds({ x: x + 1, y: y + 2 }, odd), colour: '#F3BCD3' },
  { after: [1], path: suds, colour: '#FFEDF5' },
  { after: [2], path: ({ x, y }, odd) => lather({ x: x + 1, y: y + 4 }, odd), colour: '#C6E2F2' },
  { after: [2], path: lather, colour: COLORS.card },
  {
    after: [2],
    path: ({ x, y }, odd) => circlePath(x + 8 - odd * 7, y + odd * 5 - 4, 2.5 + odd * 1.5),
    colour: '#D9EDF8',
  },
  { after: [3], path: ({ x, y }, odd) => drop(x + odd * 2 - 2, y + odd * 5 - 5), colour: '#2F8FD0' },
  {
    after: [3],
    path: ({ x, y }, odd) => circlePath(x + odd * 2 - 4, y + odd * 5 - 2, 2.2),
    colour: COLORS.card,
  },
  {
    after: [4],
    path: ({ x, y }, odd) => (odd === 1 ? `M${x} ${y - 11}q1 10 9 11q-8 1-9 11q-1-10-9-11q8-1 9-11` : ''),
    colour: COLORS.card,
    opacity: 0.9,
  },
];

/** Mud, suds, lather, drops and shine, each as one path however many patches show it. */
export function drawCoating(wash: Wash): Art {
  const layers = LAYERS.map(({ after, path, colour, opacity }) => {
    const outline = wash.car.patches
      .map((patch, index) =>
        after.includes(stepsHad(wash, patch)) ? path(patch, (index + (index >> 2)) % 3) : '',
      )
      .join('');
    return outline && shape(outline, colour, opacity);
  });
  return { box: CAR_BOX, markup: layers.join('') };
}
