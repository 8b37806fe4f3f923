import type { Frame, Move } from '@/kit/motion/moves';
import {
  type Art,
  art,
  dot,
  dots,
  group,
  oval,
  repeat,
  ringAround,
  shape,
  slab,
  softShape,
  star,
  stroke,
} from '@/utils/art';
import type { Point } from '@/utils/geometry';

import { MOTIONS } from '../motions';
import { type Overlay, OVERLAY_MS } from './overlays';
import { PAINT } from './paints';
import { daisy, leaf } from './plants';
import { bubble, snowLump } from './toys';

// In points on the smallest phone, about the point where it is shown. The side it is played from is on the right.

const WATER = '#5FB0E4';
const AUTUMN = ['#E8914A', '#D9694F', '#F2BE55', '#C9764F'];

const OUT: Frame = { opacity: 0 };
const BURST: Frame[] = [
  { scale: 0.3, opacity: 0 },
  { at: 0.15, scale: 0.75, y: -3 },
  { at: 0.6, y: -6 },
  { scale: 1.15, y: 4, opacity: 0 },
];
const RISE: Frame[] = [
  { scale: 0.5, opacity: 0 },
  { at: 0.2, y: -6 },
  { at: 0.75, y: -20, x: -3 },
  { y: -28, opacity: 0 },
];
const FALL: Frame[] = [
  { y: -34, x: 10, opacity: 0 },
  { at: 0.2, y: -27, rotate: -5 },
  { at: 0.55, y: -12, x: 6, rotate: 5 },
  { at: 0.85 },
  OUT,
];
const STAY: Frame[] = [
  { scale: 0.3, opacity: 0 },
  { at: 0.08, scale: 1.06 },
  { at: 0.14 },
  { at: 0.88 },
  OUT,
];
const SPREAD: Frame[] = [
  { scale: 0.2, opacity: 0 },
  { at: 0.15, scale: 0.45 },
  { at: 0.6, scale: 0.85, opacity: 0.8 },
  OUT,
];
const pourFrom = (at: number): Frame[] => [
  { at, x: 5, y: -9, opacity: 0.75 },
  { at: at + 0.29, x: -2, y: 4 },
];
const POUR: Frame[] = [
  { x: 5, y: -9, opacity: 0 },
  ...pourFrom(0.04),
  ...pourFrom(0.34),
  ...pourFrom(0.64),
  OUT,
];

function scatter(
  count: number,
  across: number,
  up: number,
  draw: (spot: Point, index: number) => string,
): string {
  return repeat(count, (index) =>
    draw(
      {
        x: Math.round(across * (((index * 0.7549 + 0.2) % 1) * 2 - 1)),
        y: -Math.round(up * ((index * 0.5698) % 1)),
      },
      index,
    ),
  );
}

/** Things thrown out in a fan, each turned the way it flies. */
function fan(count: number, reach: number, spread: number, draw: (index: number) => string): string {
  return repeat(count, (index) =>
    group(
      `rotate(${spread * (index / (count - 1) - 0.5)}) translate(0 ${-reach * (index % 2 ? 0.68 : 1)})`,
      draw(index),
    ),
  );
}

const droplet = (): string => shape('M0 6c-7-9-3-12 0-12s7 3 0 12z', WATER) + dot(-1, -3, 1, '#FFFFFF');
const ring = (rx: number, colour: string): string =>
  stroke(`M${-rx} 0a${rx} ${rx * 0.3} 0 1 0 ${2 * rx} 0a${rx} ${rx * 0.3} 0 1 0 ${-2 * rx} 0`, colour, 2);
const heart = ({ x, y }: Point, index: number): string =>
  group(
    `translate(${x} ${y}) scale(${0.55 - index * 0.08})`,
    shape('M0 13c-30-18-16-38 0-24c16-14 30 6 0 24', PAINT.coral),
  );
const note = ({ x, y }: Point, colour: string): string =>
  oval(x, y, 4, 3.3, colour) + stroke(`M${x + 3} ${y}v-13q5 1 6 6`, colour, 2);
const fallenLeaf = ({ x, y }: Point, index: number): string =>
  group(
    `translate(${x} ${y}) rotate(${((index * 67) % 120) - 60}) scale(.5) translate(-16 0)`,
    leaf(AUTUMN[index % 4] ?? WATER),
  );
const petal = ({ x, y }: Point, index: number): string =>
  group(
    `translate(${x} ${y}) rotate(${index * 50})`,
    oval(0, 0, 4.5, 2.8, index % 2 ? PAINT.pink : '#FDE2EB'),
  );
const snowFace = (x: number, y: number): string =>
  dots(
    [
      { x: x - 3.5, y },
      { x: x + 3.5, y },
    ],
    1.3,
    PAINT.eye,
  );

function picture(...shapes: string[]): Art {
  return art([-70, -84, 140, 124], ...shapes);
}

const LOOKS: Record<Exclude<Overlay, 'string'>, () => readonly [Art, readonly Frame[]]> = {
  touchRing: () => [
    picture(oval(0, 0, 26, 8, '#FFFFFF', 0.35), ring(26, '#FFFFFF'), ring(28, '#9DBFC4')),
    SPREAD,
  ],
  ripples: () => [picture(ring(30, '#FFFFFF'), ring(17, '#FFFFFF')), SPREAD],
  splash: () => [picture(ring(24, '#FFFFFF'), fan(7, 34, 150, droplet)), BURST],
  bigSplash: () => [
    picture(
      ring(30, '#FFFFFF'),
      group('rotate(18) scale(1.2)', fan(9, 50, 110, droplet), fan(5, 24, 120, droplet)),
    ),
    BURST,
  ],
  water: () => [
    picture(group('translate(14 -26) rotate(204)', fan(5, 30, 36, droplet), fan(2, 15, 30, droplet))),
    POUR,
  ],
  spray: () => [picture(fan(11, 50, 230, droplet)), BURST],
  soil: () => [picture(fan(7, 30, 120, (index) => dot(0, 0, 2 + (index % 3), '#8A6244'))), BURST],
  hearts: () => [
    picture(
      [
        { x: 0, y: -6 },
        { x: 17, y: -16 },
        { x: -15, y: -20 },
      ]
        .map(heart)
        .join(''),
    ),
    RISE,
  ],
  notes: () => [
    picture(note({ x: 0, y: 6 }, PAINT.purpleShade), note({ x: 15, y: -2 }, PAINT.coralShade)),
    RISE,
  ],
  sparkles: () => [
    picture(
      ...ringAround({ x: 0, y: 0 }, 6, 30).map(({ x, y }, index) =>
        star(x, y, 3.5 + (index % 2) * 2, PAINT.yellow),
      ),
    ),
    BURST,
  ],
  daisy: () => [picture(group('scale(1.5)', daisy(PAINT.purple))), STAY],
  petals: () => [picture(scatter(14, 34, 44, petal)), FALL],
  bubbles: () => [
    picture(scatter(8, 32, 44, ({ x, y }, index) => bubble(x, y, 4 + ((index * 3) % 7)))),
    RISE,
  ],
  bigBubble: () => [
    picture(bubble(0, -26, 33)),
    MOTIONS.float.frames.flatMap((frame, index, all) => {
      const placed = { ...frame, at: index / (all.length - 1) };
      if (index === 0) return [{ ...placed, opacity: 0.4 }];
      return index === all.length - 1 ? [{ ...placed, opacity: 0 }] : [placed];
    }),
  ],
  foam: () => [
    picture(
      scatter(
        16,
        28,
        16,
        ({ x, y }, index) => dot(x, y, 5 + (index % 4), '#FFFFFF') + bubble(x, y, 5 + (index % 4)),
      ),
    ),
    STAY,
  ],
  leaves: () => [picture(scatter(12, 38, 50, fallenLeaf)), FALL],
  leafPile: () => [
    picture(
      shape('M-34 0q4-30 34-38q30 8 34 38z', '#D98245'),
      scatter(34, 30, 38, ({ x, y }, index) => fallenLeaf({ x: x * (1 + y / 46), y: y - 1 }, index)),
    ),
    STAY,
  ],
  leafBoats: () => [
    picture(scatter(6, 26, 10, fallenLeaf)),
    [OUT, { at: 0.1 }, { at: 0.5, x: 6 }, { at: 0.9, x: -3 }, OUT],
  ],
  oneLeaf: () => [picture(group('scale(1.3)', fallenLeaf({ x: 0, y: 0 }, 0))), FALL],
  snowPuff: () => [picture(fan(9, 30, 240, (index) => snowLump(0, 0, 3 + (index % 3)))), BURST],
  snowHeap: () => [
    picture(
      softShape('M-32 0q2-13 16-12q16-11 32 0q14-1 16 12z', '#B7D0EA', 4),
      softShape('M-31-1q2-12 15-11q16-11 32 0q13-1 15 11z', '#FFFFFF', 2),
    ),
    STAY,
  ],
  snowSnail: () => [
    picture(
      stroke('M-17-22l-3-9M-11-22l3-9', PAINT.woodShade, 1.8),
      slab(-20, -9, 44, 9, 4.5, '#B7D0EA'),
      slab(-19, -9, 42, 7.5, 4, '#FFFFFF'),
      snowLump(-14, -15, 9),
      snowLump(7, -19, 15),
      stroke('M7-19a2 2 0 0 1-4 0a5 5 0 0 1 10 0a8 8 0 0 1-16 0', '#A9C6E4', 1.8),
      snowFace(-14, -16),
    ),
    STAY,
  ],
  snowman: () => [
    picture(
      stroke('M-13-24l-14-9M13-24l14-9', PAINT.woodShade, 2),
      snowLump(0, -17, 18),
      snowLump(0, -43, 13),
      stroke('M-9-32q9 5 18 0M6-31l3 11', PAINT.coral, 4.5),
      snowFace(0, -46),
      shape('M-1-43l10 2l-10 2.5z', '#F4953F'),
      dots(
        [
          { x: 0, y: -20 },
          { x: 0, y: -12 },
        ],
        1.6,
        PAINT.eye,
      ),
    ),
    STAY,
  ],
};

/** The kite's string, which sags on its way to this point. */
function stringTo({ x, y }: Point): Art {
  const bounds = [Math.min(x, 0) - 4, Math.min(y, 0) - 4, Math.abs(x) + 8, Math.abs(y) + 20] as const;
  return art(bounds, stroke(`M0 0Q${x * 0.4} ${Math.max(y, 0) * 0.9 + 10} ${x} ${y}`, PAINT.woodShade, 1.2));
}

/** `hand` is Ela's, as the overlay's own point sees it. */
export function overlayLook(overlay: Overlay, hand: Point): { readonly art: Art; readonly move: Move } {
  const [drawn, frames] =
    overlay === 'string' ? [stringTo(hand), [OUT, { at: 0.08 }, { at: 0.92 }, OUT]] : LOOKS[overlay]();
  return {
    art: drawn,
    move: { frames, ms: OVERLAY_MS[overlay], easing: frames === POUR ? 'linear' : 'ease-in-out' },
  };
}
