// What the samples show and say. Every line is one that the Garden already has.
import {
  type Art,
  bobiArt,
  type BobiPose,
  elaArt,
  type ElaPose,
  group,
  type Line,
  oval,
  slab,
  stroke,
} from '@/kit/pure';
import { PAINT } from '@/screens/garden/art/paints';
import { toadstool } from '@/screens/garden/art/plants';
import { BALL, BIRD, FLOWER, PUDDLE, SNAIL } from '@/screens/garden/art/playthings';
import { lines } from '@/screens/garden/lines';

import type { PerLanguage } from '../../host/item';
import { onTheLawn, put, shadow } from './scenery';

export type Named = { readonly id: string; readonly title: PerLanguage<string> };
export type Still = { readonly scene: Art; readonly line: Line };
export type Film = Named & {
  readonly seconds: number;
  readonly sceneAt: (seconds: number) => Art;
  readonly speech: readonly { readonly at: number; readonly line: Line }[];
};

function ela(x: number, pose: ElaPose, scale: number = 1.05): string {
  return put(x, 490, scale, shadow(74), elaArt(pose));
}

function bobi(x: number, pose: BobiPose, scale: number = 1.05): string {
  return put(x, 492, scale, shadow(86), bobiArt(pose));
}

function ball(x: number, lift: number = 0): string {
  return put(x, 496, 1.3, shadow(28), put(0, -28 - lift, 1, BALL));
}

/** Eases from 0 to 1 between two moments. */
function between(from: number, to: number, seconds: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, (seconds - from) / (to - from))))) / 2;
}

function flower(open: number, sway: number = 0): string {
  const { x, y } = FLOWER.heart;
  const grown = (drawing: Art, scale: number, turn: number): string =>
    group(`translate(${x} ${y}) rotate(${turn}) scale(${scale}) translate(${-x} ${-y})`, drawing.markup);
  const bud = grown(FLOWER.bud, Math.min(1, 2.2 * (1 - open)), 0);
  const bloom = grown(FLOWER.bloom, open, -50 * (1 - open));
  return group(`rotate(${sway})`, FLOWER.stem.markup, ...(open < 1 ? [bloom, bud] : [bloom]));
}

/** The Garden's snail, without the toadstool that it is drawn beside. */
function snail(nod: number = 0): string {
  const foot = stroke('M-24-7h50l14 3', '#F3D9A4', 12);
  return put(-6, 0, 1, shadow(56)) + foot + group(`rotate(${nod})`, SNAIL.head.markup) + SNAIL.shell.markup;
}

export const FILMS: readonly Film[] = [
  {
    id: 'sample-flower-opens',
    title: { tr: 'Çiçek Açıyor', en: 'The Flower Opens' },
    seconds: 12,
    speech: [
      { at: 1, line: lines.flowerOpens },
      { at: 5, line: lines.flowerPink },
      { at: 8.2, line: lines.flowerSmell },
    ],
    sceneAt: (seconds) =>
      onTheLawn(
        { sky: 'morning', seconds },
        ela(220, 'point'),
        put(510, 494, 2.3, flower(between(0.8, 4.2, seconds), 2.5 * Math.sin(seconds * 1.1))),
        bobi(750, 'tilt', -1.05),
      ),
  },
  {
    id: 'sample-slow-snail',
    title: { tr: 'Yavaş Salyangoz', en: 'The Slow Snail' },
    seconds: 12,
    speech: [
      { at: 0.8, line: lines.snailHello },
      { at: 4.2, line: lines.snailSlow },
      { at: 8, line: lines.snailHouse },
    ],
    sceneAt: (seconds) =>
      onTheLawn(
        { seconds },
        ela(150, 'wave', 0.95),
        put(320, 470, 0.85, shadow(86), bobiArt('wag')),
        put(830, 450, 2.6, shadow(16), toadstool()),
        put(760 - 17 * seconds - 5 * Math.sin(seconds * 2), 505, 2, snail(2.5 * Math.sin(seconds * 2))),
      ),
  },
];

export const PICTURES: readonly (Named & Still)[] = [
  {
    id: 'sample-bird',
    title: { tr: 'Küçük Kuş', en: 'The Little Bird' },
    line: lines.birdSings,
    scene: onTheLawn(
      { sky: 'morning', sunX: 130 },
      put(
        470,
        500,
        2.6,
        shadow(18),
        slab(-4, -34, 8, 35, 3, PAINT.woodShade),
        put(0, -30, 1, BIRD.house, BIRD.body, BIRD.wing, BIRD.song),
      ),
    ),
  },
  {
    id: 'sample-puddle',
    title: { tr: 'Yüzen Yaprak', en: 'The Floating Leaf' },
    line: lines.puddleLeaf,
    scene: onTheLawn(
      {},
      put(560, 420, 2.7, PUDDLE.water, put(36, 2, 0.5, PUDDLE.ring), PUDDLE.leaf),
      ela(200, 'point'),
    ),
  },
  {
    id: 'sample-snail',
    title: { tr: 'Salyangoz', en: 'The Snail' },
    line: lines.snailHouse,
    scene: onTheLawn({ sunX: 130 }, put(490, 490, 3.9, SNAIL.ground, SNAIL.head, SNAIL.shell)),
  },
  {
    id: 'sample-flower',
    title: { tr: 'Pembe Çiçek', en: 'The Pink Flower' },
    line: lines.flowerPink,
    scene: onTheLawn(
      { sky: 'morning' },
      put(250, 470, 1.4, flower(0, -5)),
      put(720, 476, 1.5, flower(1, 6)),
      put(480, 504, 2.9, flower(1)),
    ),
  },
  {
    id: 'sample-boots',
    title: { tr: 'Kırmızı Çizmeler', en: 'Red Boots' },
    line: lines.elaBoots,
    scene: onTheLawn({ sunX: 130 }, put(700, 460, 1.3, PUDDLE.water), ela(450, 'wave', 1.3)),
  },
  {
    id: 'sample-ears',
    title: { tr: 'Uzun Kulaklar', en: 'Long Ears' },
    line: lines.bobiEars,
    scene: onTheLawn({}, bobi(470, 'tilt', 1.8), ball(730)),
  },
];

export const BOOK: Named & { readonly pages: readonly Still[] } = {
  id: 'sample-fetch',
  title: { tr: 'Topu Getir, Bobi', en: 'Fetch, Bobi' },
  pages: [
    { line: lines.inviteBall, scene: onTheLawn({}, ela(330, 'rest'), ball(480), bobi(630, 'tilt', -1.05)) },
    {
      line: lines.ballGo,
      scene: onTheLawn(
        {},
        ela(230, 'point'),
        bobi(470, 'stretch'),
        [0, 1, 2, 3, 4]
          .map((step) => oval(440 + step * 52, 262 - 30 * step + 9 * step * step, 6, 6, PAINT.coral, 0.45))
          .join(''),
        ball(730, 120),
      ),
    },
    { line: lines.ballChase, scene: onTheLawn({ sunX: 130 }, bobi(410, 'run', 1.4), ball(730, 16)) },
    { line: lines.ballBack, scene: onTheLawn({}, ela(320, 'clap'), bobi(630, 'wag', -1.05), ball(480)) },
    {
      line: lines.ballThanks,
      scene: onTheLawn({ sky: 'morning' }, bobi(590, 'wag', -1.05), ela(385, 'pat'), ball(740)),
    },
  ],
};
