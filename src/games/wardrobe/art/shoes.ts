import { dot, group, oval, repeat, shape, slab, star, stroke } from '@/kit/pure';

import type { Item } from '../rules';
import {
  BLUE,
  bow,
  BROWN,
  CREAM,
  flower,
  GREEN,
  PINK,
  PURPLE,
  RED,
  scatter,
  SOOT,
  stitches,
  WHITE,
  YELLOW,
} from './sewing';

/** Wider than any trouser leg, so that it covers them. */
function boot(height: number, fill: string): string {
  return shape(`M-18 ${-height}H18L17-32Q38-29 38-11V-3H-17Z`, fill);
}

const SANDAL_STRAPS = 'M-11-29H11M-10-28L-7-7M16-21L12-7M4-28L15-20';

/** One shoe of each pair, drawn on the leg. */
export const SHOES: Readonly<Record<Item<'shoes'>, string>> = {
  'rain-boots': [
    boot(66, RED.base),
    slab(-19.5, -71, 39, 10, 5, RED.deep),
    scatter([-8, -51, 8, -44, -6, -32, 9, -22, -8, -15, 25, -17], (x, y) => dot(x, y, 3.6, WHITE)),
    slab(-18, -7, 58, 8, 4, RED.deep),
  ].join(''),
  slippers: [
    ...[-14, 20].map((turn) =>
      group(
        `translate(${13 + turn * 0.35} -24) rotate(${turn})`,
        oval(0, -16, 7, 18, PINK.base),
        oval(0, -17, 3.2, 12, PINK.tint),
      ),
    ),
    slab(-17, -7, 55, 8, 4, PINK.deep),
    shape('M-16-5C-18-38 38-44 38-5Z', PINK.base),
    scatter([6, -20, 24, -20], (x, y) => dot(x, y, 2.4, SOOT)),
    oval(15, -12, 8, 5.5, PINK.tint),
    oval(15, -14.5, 3, 2.2, PINK.deep),
  ].join(''),
  trainers: [
    slab(-13.5, -41, 27, 14, 4, WHITE),
    slab(-13.5, -38, 27, 3, 0, RED.base),
    shape('M-16-32Q-2-26 11-35Q20-26 30-23Q39-20 39-6H-17Z', BLUE.deep),
    shape('M25-24Q39-22 39-6H22Q20-16 25-24Z', BLUE.tint),
    stroke('M6-27l7-4M11-22l7-4', WHITE, 2.6),
    star(-5, -17, 5, YELLOW.base),
    slab(-18, -9, 59, 10, 5, '#C9D6E2'),
    slab(-18, -9, 59, 7, 3.5, WHITE),
  ].join(''),
  'snow-boots': [
    boot(54, BROWN.base),
    stitches('M-14-14H14Q16-24 24-27', BROWN.tint),
    stroke('M-2-42l13 8M11-42l-13 8', CREAM, 2.2),
    repeat(
      4,
      (index) =>
        dot(-12 + index * 8.3, -55 + (index % 2) * 1.5, 8.5, '#EBDDC3') +
        dot(-12 + index * 8.3, -57, 7.5, CREAM),
    ),
    slab(-18, -9, 58, 8, 4, BROWN.deep),
    repeat(5, (index) => slab(-16 + index * 11.5, -4, 8, 6, 2, BROWN.deep)),
  ].join(''),
  sandals: [
    stroke(SANDAL_STRAPS, WHITE, 9),
    stroke(SANDAL_STRAPS, '#FB8420', 6.5),
    slab(-17, -7, 52, 8, 4, '#FB8420'),
    flower(12, -23, 8, WHITE),
  ].join(''),
  'ballet-shoes': [
    slab(-13, -41, 26, 25, 4, '#E2D8FC'),
    shape('M-12-28H12Q26-24 28-12H-12Z', '#E2D8FC'),
    stroke('M-11-22L11-37H-11L11-22', PURPLE.deep, 3.4),
    shape('M-15-24Q2-8 20-24Q37-20 37-8Q37 0 26 0H-6Q-17 0-15-24Z', PURPLE.deep),
    bow(20, -20, 10, '#CDBEF9', WHITE),
  ].join(''),
  flippers: [
    shape('M-15-34H14Q30-22 54-14Q58-4 46-2Q44 8 30 4Q22 12 10 6Q-4 11-14 3Q-19-10-15-34Z', GREEN.base),
    stroke('M14-18L44-4M8-14L28 2M0-12L9 4', GREEN.deep, 2.6),
    shape('M-15-34H14Q22-22 12-15Q-2-10-16-16Z', GREEN.deep),
    slab(-17, -42, 34, 11, 5, '#BFE5BD'),
  ].join(''),
  skates: [
    shape('M-17-54H17L16-35Q37-32 37-17V-10H-17Z', YELLOW.base),
    slab(-19, -58, 38, 8, 4, YELLOW.deep),
    stroke('M5-44h9M5-37h9M10-30l8-2', WHITE, 2.6),
    star(-6, -28, 6, WHITE),
    slab(-18, -14, 57, 7, 3.5, YELLOW.deep),
    scatter([-6, -1, 26, -1], (x, y) => dot(x, y, 9.5, PINK.deep) + dot(x, y, 3.8, WHITE)),
  ].join(''),
};
