import { CLOUD, COLORS, dot, oval, repeat, shape, slab, softShape, star, stroke } from '@/kit/pure';

import { face, put, type Spot } from '../cast';
import { CREAM, WOOD } from '../scenery';

function bow(spot: Spot, colour: string): string {
  return put(spot, softShape('M-13-8L13 8V-8L-13 8Z', colour, 4));
}

/** Its origin is between its eyes, and its foot is 92 below. */
export function kite(spot: Spot, asleep: boolean = false): string {
  return put(
    spot,
    stroke('M0 90q-4 34 24 44t40 30t44 18', CREAM, 4),
    bow([14, 128, 1, -40], '#F6CB5B') + bow([56, 152, 1, -40], '#5CB8E4') + bow([98, 182, 1, -80], '#A48BF2'),
    softShape('M0-70L62-6L0 88L-62-6Z', '#F47C6E', 10),
    shape('M0-75L67-6H0ZM0 94L-67-6H0Z', '#F6CB5B'),
    dot(0, 0, 35, CREAM),
    put([0, 0, 0.82], face(asleep)),
  );
}

export function string(path: string): string {
  return stroke(path, WOOD.shade, 2.5);
}

export function gust(spot: Spot): string {
  return put(
    spot,
    stroke('M0 0q60-16 120-6q36 4 36-20q-2-18-20-16q-12 4-8 16M30 26q70-10 140 0', '#FFFFFF', 6, 0.9),
  );
}

export function windCloud(spot: Spot): string {
  const puffing =
    stroke('M-22-26q7 8 14 0M14-26q7 8 14 0', '#4A3A30', 3) +
    oval(-22, -6, 13, 10, '#F9C6C0') +
    oval(40, -3, 6, 7, '#B5655A');
  return put(spot, put([0, 0, 2.6], shape(CLOUD, '#FFFFFF')), puffing);
}

export function dust(spot: Spot): string {
  return put(spot, dot(0, 0, 14, CREAM, 0.9), dot(-24, 3, 10, CREAM, 0.8), dot(-44, 4, 6, CREAM, 0.7));
}

export function river(): string {
  return (
    shape(
      'M-30-76q-50 20-110 60T-260 140T-200 700T-400 1600H420Q200 900 320 500Q380 300 290 120T50-76z',
      '#8FD0EC',
    ) +
    stroke(
      'M-150 84q20 9 40 0t40 0M120 84q20 9 40 0t40 0M-110 240q20 9 40 0t40 0M90 340q20 9 40 0t40 0M-60 480q20 9 40 0t40 0',
      '#FFFFFF',
      5,
      0.7,
    )
  );
}

/** The height of the bridge's deck. */
export function deckAt(x: number): number {
  return -84 + (x / 330) ** 2 * 96;
}

export function bridge(): string {
  const posts = repeat(9, (index) =>
    slab(index * 76 - 312, deckAt(index * 76 - 304) - 84, 16, 90, 8, WOOD.light),
  );
  return (
    stroke('M-310-68Q0-236 310-68', WOOD.base, 12) +
    posts +
    softShape('M-330 12Q0-180 330 12V30H250Q0-124-250 30H-330Z', WOOD.shade, 8) +
    stroke('M-330 16Q0-176 330 16', WOOD.base, 18)
  );
}

export function bedroom(): string {
  const curtain = shape('M-128-112h62q0 110-40 150q14 40 12 86h-34z', '#F5A3C0');
  return [
    slab(-1500, -2000, 3000, 2000, 0, '#CFC4EE'),
    repeat(25, (index) => slab(index * 110 - 1340, -2000, 46, 2000, 0, '#D7CDF2')),
    slab(-1500, -70, 3000, 1700, 0, '#DDB78E'),
    slab(-1500, -84, 3000, 20, 0, CREAM),
    stroke(
      repeat(12, (index) => `M-1500 ${index * 70 - 14}h3000`),
      '#CDA377',
      3,
    ),
    put(
      [0, -336],
      slab(-112, -106, 224, 212, 18, CREAM) + slab(-98, -92, 196, 184, 10, COLORS.night),
      softShape('M36-66A30 30 0 1 0 60-26A24 24 0 0 1 36-66Z', '#FBE7A8', 3),
      star(-40, -50, 9, '#FBE7A8') + star(-30, 44, 7, '#FBE7A8') + star(44, 52, 9, '#FBE7A8'),
      stroke('M-6-92V92M-98 10H98', CREAM, 7),
      curtain + put([0, 0, -1], curtain) + stroke('M-142-114H142', WOOD.base, 9),
    ),
    put(
      [-450, -50],
      dot(0, -170, 100, '#FFF3CF', 0.35) +
        slab(-52, -100, 104, 108, 10, WOOD.base) +
        slab(-40, -84, 80, 38, 6, WOOD.light),
      dot(0, -65, 5, CREAM) +
        oval(0, -122, 20, 24, '#7CC0E2') +
        softShape('M-24-204H24L44-148H-44Z', '#FCE7A6', 8),
    ),
    oval(10, 16, 370, 62, '#F5A3C0') + oval(10, 15, 340, 50, '#F9C3D6') + oval(10, 14, 310, 39, '#F5A3C0'),
  ].join('');
}
