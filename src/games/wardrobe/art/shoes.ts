import { dot, group, oval, repeat, shape, slab, star, stroke } from '@/kit/pure';

import type { Item } from '../items';
import { type Dye, DYES } from './dyes';
import { trimOf } from './prints';
import { bow, CREAM, flower, scatter, SOOT, stitches, WHITE } from './shapes';

/** Wider than any trouser leg, so that it covers them. */
function boot(height: number, fill: string): string {
  return shape(`M-18 ${-height}H18L17-32Q38-29 38-11V-3H-17Z`, fill);
}

/** One shoe of each pair, drawn on the leg. */
export const SHOES: Readonly<Record<Item<'shoes'>, (dye: Dye) => string>> = {
  'rain-boots': (dye) =>
    [
      boot(66, dye.base),
      slab(-19.5, -71, 39, 10, 5, dye.deep),
      scatter([-8, -51, 8, -44, -6, -32, 9, -22, -8, -15, 25, -17], (x, y) => dot(x, y, 3.6, WHITE)),
      slab(-18, -7, 58, 8, 4, dye.deep),
    ].join(''),
  slippers: (dye) =>
    [
      ...[-14, 20].map((turn) =>
        group(
          `translate(${13 + turn * 0.35} -24) rotate(${turn})`,
          oval(0, -16, 7, 18, dye.base),
          oval(0, -17, 3.2, 12, dye.light),
        ),
      ),
      slab(-17, -7, 55, 8, 4, dye.deep),
      shape('M-16-5C-18-38 38-44 38-5Z', dye.base),
      scatter([6, -20, 24, -20], (x, y) => dot(x, y, 2.4, SOOT)),
      oval(15, -12, 8, 5.5, dye.light),
      oval(15, -14.5, 3, 2.2, dye.deep),
    ].join(''),
  trainers: (dye) =>
    [
      slab(-13.5, -41, 27, 14, 4, WHITE),
      slab(-13.5, -38, 27, 3, 0, dye.deep),
      shape('M-16-32Q-2-26 11-35Q20-26 30-23Q39-20 39-6H-17Z', dye.base),
      shape('M25-24Q39-22 39-6H22Q20-16 25-24Z', dye.light),
      stroke('M6-27l7-4M11-22l7-4', WHITE, 2.6),
      star(-5, -17, 5, DYES.yellow.light),
      slab(-18, -9, 59, 10, 5, '#C9D6E2'),
      slab(-18, -9, 59, 7, 3.5, WHITE),
    ].join(''),
  'snow-boots': (dye) =>
    [
      boot(54, dye.base),
      stitches('M-14-14H14Q16-24 24-27', dye.light),
      stroke('M-2-42l13 8M11-42l-13 8', CREAM, 2.2),
      repeat(
        4,
        (index) =>
          dot(-12 + index * 8.3, -55 + (index % 2) * 1.5, 8.5, '#EBDDC3') +
          dot(-12 + index * 8.3, -57, 7.5, CREAM),
      ),
      slab(-18, -9, 58, 8, 4, dye.deep),
      repeat(5, (index) => slab(-16 + index * 11.5, -4, 8, 6, 2, dye.deep)),
    ].join(''),
  sandals: (dye) =>
    [
      slab(-17, -8, 56, 9, 4.5, '#C9996B'),
      slab(-17, -8, 56, 4, 2, dye.light),
      stroke('M-12-9L-11-27M-2-26L4-9', dye.deep, 5),
      stroke('M-12-29Q0-24 12-29', dye.base, 7),
      shape('M11-7Q10-27 20-27Q31-26 33-7Z', dye.base),
      flower(21, -19, 7.5, WHITE),
    ].join(''),
  'ballet-shoes': (dye) =>
    [
      slab(-13, -41, 26, 25, 4, WHITE),
      shape('M-12-28H12Q26-24 28-12H-12Z', WHITE),
      stroke('M-11-22L11-37H-11L11-22', dye.deep, 3.4),
      shape('M-15-24Q2-8 20-24Q37-20 37-8Q37 0 26 0H-6Q-17 0-15-24Z', dye.base),
      bow(20, -20, 10, dye.deep, WHITE),
    ].join(''),
  flippers: (dye) =>
    [
      shape('M-15-34H14Q30-22 54-14Q58-4 46-2Q44 8 30 4Q22 12 10 6Q-4 11-14 3Q-19-10-15-34Z', dye.base),
      stroke('M14-18L44-4M8-14L28 2M0-12L9 4', dye.deep, 2.6),
      shape('M-15-34H14Q22-22 12-15Q-2-10-16-16Z', dye.deep),
      slab(-17, -42, 34, 11, 5, dye.light),
    ].join(''),
  skates: (dye) =>
    [
      shape('M-17-54H17L16-35Q37-32 37-17V-10H-17Z', dye.base),
      slab(-19, -58, 38, 8, 4, dye.deep),
      stroke('M5-44h9M5-37h9M10-30l8-2', WHITE, 2.6),
      star(-6, -28, 6, WHITE),
      slab(-18, -14, 57, 7, 3.5, dye.deep),
      scatter([-6, -1, 26, -1], (x, y) => dot(x, y, 9.5, trimOf(dye).deep) + dot(x, y, 3.8, WHITE)),
    ].join(''),
};
