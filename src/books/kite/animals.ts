import { dot, friendlyFace, mirrored, oval, shape, softShape, stroke } from '@/kit/pure';

import { put, shadow, type Spot } from '../cast';

// Each stands on its origin and faces right.

type Puff = readonly [x: number, y: number, radius: number];

const RIM = '#DDD0BC';
const FLEECE: readonly Puff[] = [
  [-58, -62, 10],
  [-38, -50, 22],
  [-28, -72, 22],
  [-2, -78, 23],
  [22, -68, 22],
  [20, -44, 21],
  [-10, -44, 25],
];
const FORELOCK: readonly Puff[] = [
  [-13, -23, 10],
  [0, -28, 12],
  [13, -23, 10],
];

function wool(puffs: readonly Puff[]): string {
  const pass = (colour: string, extra: number): string =>
    puffs.map(([x, y, radius]) => dot(x, y, radius + extra, colour)).join('');
  return pass(RIM, 2.5) + pass('#FFFFFF', 0);
}

export function sheep(spot: Spot): string {
  const head = [
    mirrored(put([32, -6, 1, 24], oval(0, 0, 14, 7, '#DDB78E'), oval(1, 0, 8, 3, '#F5B5B0'))),
    oval(0, 0, 26, 27, '#F3D9B8'),
    wool(FORELOCK),
    friendlyFace(0, 4, 0.9),
  ];
  return put(
    spot,
    shadow(-4, 0, 58),
    stroke('M-34-30v26M-16-30v27M10-30v27M27-30v26', '#8A6A55', 10),
    wool(FLEECE),
    put([46, -82], ...head),
  );
}

export function duck(spot: Spot): string {
  const body =
    'M-52-56q16 12 40 10q14 0 14-8c-22-50 58-56 40-8q-4 6-6 12c22 22 10 46-30 46c-40 0-58-20-58-52z';
  return put(
    spot,
    softShape('M40-80q14 2 22 2q-2 12-24 9z', '#F4A04A', 4),
    softShape(body, RIM, 4) + shape(body, '#FFFFFF'),
    stroke('M-26-34q14 20 40 4', RIM, 3.5),
    oval(28, -80, 4, 5, '#4A3A30') + dot(29, -82, 1.6, '#FFFFFF') + oval(20, -69, 5.5, 3.6, '#F9A99A'),
  );
}
