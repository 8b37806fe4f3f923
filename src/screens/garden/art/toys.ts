import { type Art, art, dot, group, oval, repeat, shape, slab, softShape, star, stroke } from '@/utils/art';

import type { SeasonToy } from '../player/state';
import { PAINT } from './paints';
import { leaf } from './plants';

// Each is drawn about its own middle, so that it can be turned, or put in a hand.

export function bubble(x: number, y: number, radius: number): string {
  const rim = `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  const shine = `M${x - radius * 0.55} ${y - radius * 0.2}q${radius * 0.1} ${-radius * 0.35} ${radius * 0.4} ${-radius * 0.4}`;
  return (
    dot(x, y, radius, '#E4F5FD', radius > 20 ? 0.25 : 0.5) +
    stroke(rim, '#7CC0E2', Math.min(1.6, radius * 0.2)) +
    stroke(shine, '#FFFFFF', Math.min(2.4, radius * 0.24))
  );
}

export function snowLump(x: number, y: number, radius: number): string {
  return (
    dot(x, y, radius, '#A9C6E4') +
    dot(x - radius * 0.02, y - radius * 0.03, radius * 0.93, '#DDEAF8') +
    dot(x - radius * 0.12, y - radius * 0.14, radius * 0.78, '#FFFFFF')
  );
}

/** Its spout is on the right. */
export const CAN = art(
  [-40, -30, 80, 60],
  stroke('M-20-10c-22-8-22 28 0 24', '#7F66CC', 5),
  stroke('M-16-15c0-14 22-14 22 0', '#7F66CC', 4),
  softShape('M8 8l18-20l4 4l-20 28z', '#8D74DA', 2),
  group('rotate(42 30 -12)', oval(30, -12, 9.5, 5.5, PAINT.yellowShade), oval(30, -14, 9, 4, PAINT.yellow)),
  softShape('M-19-13h28l4 38h-36z', '#A48BF2', 5),
  shape('M-25 20h40l.5 5q0 2.5-2.5 2.5h-36q-2.5 0-2.5-2.5z', '#8D74DA'),
  slab(-23, -18, 36, 7, 3.5, '#C4B3F8'),
  shape('M-5 13c-14-9-7-18 0-11c7-7 14 2 0 11', PAINT.cream),
);

const bow = (x: number, y: number, colour: string): string =>
  softShape(`M${x - 4} ${y - 4}l8 8l1-7l-10 6z`, colour, 1.5);

export const SEASON_TOY_ART: Record<SeasonToy, Art> = {
  kite: art(
    [-36, -36, 72, 72],
    stroke('M-6 18q-4 16-14 10t-12 4', PAINT.woodShade, 1.6),
    bow(-12, 29, PAINT.purple),
    bow(-27, 27, PAINT.coral),
    group(
      'translate(6 -8) rotate(24)',
      softShape('M0-26l21 19l-21 35l-21-35z', PAINT.coral, 3),
      softShape('M0-26l21 19h-21zM0-7v35l-21-35z', PAINT.yellow, 2),
      stroke('M0-26v54M-21-7h42', PAINT.cream, 2),
    ),
  ),
  bubbles: art(
    [-34, -36, 68, 72],
    stroke('M-2 2l7-16', PAINT.yellowShade, 3.5),
    stroke('M-1-22a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0', PAINT.yellow, 4),
    slab(-18, 2, 30, 32, 8, PAINT.pinkShade),
    slab(-13, -4, 20, 8, 3, PAINT.coralShade),
    slab(-18, 12, 30, 14, 0, PAINT.cream),
    star(-3, 19, 4.5, PAINT.blue),
    bubble(-19, -20, 10),
    bubble(25, -4, 7),
    bubble(26, -29, 5),
  ),
  rake: art(
    [-36, -36, 72, 72],
    group('translate(-4 30) rotate(-20) scale(.6)', leaf('#E8914A')),
    group('translate(33 31) scale(-.55 .55) rotate(-14)', leaf('#D9694F')),
    group(
      'translate(2 0) rotate(-34)',
      stroke('M0-36v42', PAINT.wood, 5.5),
      stroke('M0-37v8', PAINT.yellow, 7),
      stroke(
        repeat(6, (index) => `M0 4L${-19 + index * 7.6} ${28 - Math.abs(index - 2.5) * 1.6}v3`),
        PAINT.blueShade,
        3.4,
      ),
      softShape('M0 2l13 15q-13 5-26 0z', PAINT.blue, 3),
    ),
  ),
  snowball: art(
    [-30, -30, 60, 60],
    snowLump(0, 0, 29),
    stroke('M8 12q5-1 8-6M-14 8q2 4 6 5M6-12q4 0 7 3', '#C3D9EF', 2.4),
  ),
};
