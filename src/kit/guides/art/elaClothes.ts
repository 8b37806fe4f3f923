import { blossoms, dot, dots, group, mirrored, shape, slab, softShape, star, stroke } from '@/utils/art';

import type { Outfit } from '../poses';
import { SKIN, SKIN_SHADE, type View } from './elaHead';
import { CORAL } from './features';

/** A colour, and the darker tone that edges it. */
export type Cloth = readonly [fill: string, shade: string];

export type Clothes = {
  /** Her body, about her waist. */
  readonly torso: (view: View) => string;
  /** One leg, hanging from the hip with its toe to the right. */
  readonly leg: string;
  readonly sleeve: Cloth;
  /** Only long sleeves have one. */
  readonly cuff?: Cloth;
  readonly gloves?: Cloth;
};

const WHITE: Cloth = ['#FFFBF2', '#E3D3B6'];
const YELLOW: Cloth = ['#F6CB5B', '#E0AA32'];
const RED: Cloth = [CORAL, '#DB6F60'];
const PINK: Cloth = ['#F7A8C6', '#E585AB'];
const AQUA: Cloth = ['#62C4DA', '#3FA5C0'];
const BLUE: Cloth = ['#6F9FE3', '#5080C8'];
const LILAC: Cloth = ['#C3B2F7', '#9F88E6'];
const NECK = slab(-12, -106, 24, 24, 8, SKIN_SHADE);

/** From the side she is narrower, and what is on her front moves round toward the way she faces. */
function turnedTo(view: View, garment: string, front: string): string {
  if (view === 'front') return garment + front;
  return group('scale(.86 1)', garment) + group('translate(25 0) skewX(9) scale(.6 1)', front);
}

function heart(y: number, colour: string, size: number = 1): string {
  return group(`translate(0 ${y}) scale(${size})`, shape('M0 8c-15-9-8-20 0-13c8-7 15 4 0 13', colour));
}

const POCKET = softShape('M-16-42h32v13q0 15-16 15t-16-15z', WHITE[0], 3) + heart(-29, CORAL);

function pinafore([fill, shade]: Cloth, print: string = ''): Clothes['torso'] {
  const dress = [
    NECK,
    softShape('M-32-89q14-5 18-4q14 14 28 0q4-1 18 4l2 36h-68z', WHITE[0], 4),
    softShape('M-27-70h54q18 30 33 72q-60 22-120 0q15-42 33-72z', fill, 4),
    softShape('M-58-3q58 20 116 0l2 6q-60 22-120 0z', shade, 4),
    print,
  ];
  const straps = mirrored(stroke('M22-88l-2 22', fill, 11), dot(19, -63, 4.5, WHITE[0]));
  return (view) => turnedTo(view, dress.join(''), straps + POCKET);
}

const PRINT_SPOTS = [
  { x: -42, y: -11 },
  { x: -29, y: -36 },
  { x: -17, y: -3 },
  { x: 17, y: -3 },
  { x: 29, y: -36 },
  { x: 42, y: -11 },
];

function sundress(view: View): string {
  const frill = [-52, -35, -18, 0, 18, 35, 52].map((x) => ({ x, y: 11 - (x * x) / 300 }));
  const dress = [
    NECK,
    softShape('M-32-89q14-5 18-4q14 6 28 0q4-1 18 4v30h-64z', SKIN, 4),
    dots(frill, 10.5, WHITE[1]) + dots(frill, 9, WHITE[0]),
    softShape('M-30-74q30 8 60 0q14 32 30 74q-60 22-120 0q16-42 30-74z', AQUA[0], 4),
    mirrored(stroke('M22-90v18', AQUA[0], 9)),
    dots(PRINT_SPOTS, 5, WHITE[0]),
    stroke('M-35-55q35 8 70 0', YELLOW[0], 8),
  ];
  return turnedTo(view, dress.join(''), group('translate(0 4)', POCKET));
}

const COAT = 'M-32-90q32-10 64 0q16 40 26 92q-58 20-116 0q10-52 26-92z';

function raincoat(view: View): string {
  const hood = softShape(
    view === 'front' ? 'M-46-104h92q0 22-46 28q-46-6-46-28z' : 'M-30-100q-34-6-30 14q6 20 34 12l52-16v-10z',
    YELLOW[1],
    6,
  );
  const coat =
    softShape(COAT, YELLOW[0], 4) + softShape('M-57-2q57 19 114 0l1 5q-58 20-116 0z', YELLOW[1], 4);
  const front = [
    stroke('M0-78v88', YELLOW[1], 3),
    stroke('M-7-62h14M-7-42h14M-7-22h14', '#9A6844', 6),
    mirrored(group('translate(30 4) scale(.75)', POCKET)),
  ];
  return turnedTo(view, coat + hood, front.join(''));
}

function winterCoat(view: View): string {
  const coat = [
    softShape(COAT, BLUE[0], 6),
    stroke('M-43-54q43 12 86 0M-51-28q51 14 102 0', BLUE[1], 2.6),
    stroke('M-55 0q55 18 110 0', WHITE[1], 17),
    stroke('M-55 0q55 18 110 0', WHITE[0], 14),
  ];
  const scarf = [softShape('M6-82h18l4 44h-18z', YELLOW[1], 4), stroke('M10-60h15M11-50h15', WHITE[0], 3.5)];
  const front = dots(
    [
      { x: -4, y: -58 },
      { x: -4, y: -36 },
      { x: -4, y: -14 },
    ],
    4.5,
    WHITE[0],
  );
  return turnedTo(view, coat.join(''), front + scarf.join('')) + stroke('M-28-92q28 16 56 0', YELLOW[0], 19);
}

function pyjamaTop(view: View): string {
  const top = [
    NECK,
    softShape('M-36-14h72l-1 26h-70z', LILAC[1], 4),
    softShape('M-32-89q14-5 18-4q14 14 28 0q4-1 18 4q10 40 13 86q-45 14-90 0q3-46 13-86z', LILAC[0], 4),
    mirrored(star(27, -14, 6, WHITE[0]), star(24, -58, 5, WHITE[0])),
    stroke('M-16-93q16 17 32 0', WHITE[0], 7),
  ];
  return turnedTo(view, top.join(''), heart(-38, CORAL, 1.4));
}

const BOOT = [
  shape('M15 44h-29v29q0 9 9 9h27q9 0 8-9q-1-11-15-14z', RED[0]),
  stroke('M15 44h-29M-10 80h36', RED[1], 5),
  stroke('M9 53v6', '#FBB8AC', 3.5),
].join('');

const BARE_LEG = stroke('M0 0v50', SKIN, 23);
const SOCKED_LEG = BARE_LEG + slab(-12, 34, 24, 12, 3, WHITE[0]) + BOOT;

const PYJAMA_LEG = [
  slab(-10, 56, 20, 16, 4, SKIN),
  shape('M-14 70q12 3 20-5c22-6 32 17 14 17h-26q-9 0-8-12z', RED[0]),
  stroke('M-10 81h32', RED[1], 3),
  dot(17, 69, 4.5, WHITE[0]),
  softShape('M-16 0h32l-3 54h-26z', LILAC[1], 4),
  star(1, 34, 5, WHITE[0]),
  stroke('M-11 57h22', LILAC[0], 8),
].join('');

/** Her buns, her coral boots and a heart or a yellow touch stay, so that she is always Ela. */
const CLOTHES: Record<Outfit | 'pinafore', Clothes> = {
  pinafore: { torso: pinafore(YELLOW), leg: SOCKED_LEG, sleeve: WHITE },
  spring: {
    torso: pinafore(PINK, blossoms(PRINT_SPOTS, 7.5, WHITE[0], YELLOW[0])),
    leg: SOCKED_LEG,
    sleeve: WHITE,
    cuff: PINK,
  },
  summer: { torso: sundress, leg: BARE_LEG + BOOT, sleeve: AQUA },
  autumn: { torso: raincoat, leg: stroke('M0 0v50', '#7C6BB8', 23) + BOOT, sleeve: YELLOW, cuff: WHITE },
  winter: {
    torso: winterCoat,
    leg: stroke('M0 0v50', '#56568F', 24) + BOOT + stroke('M-12 43h25', WHITE[0], 11),
    sleeve: BLUE,
    cuff: WHITE,
    gloves: RED,
  },
  pyjamas: { torso: pyjamaTop, leg: PYJAMA_LEG, sleeve: LILAC, cuff: WHITE },
};

/** Every colour a little darker, which parts her far leg from her near one. */
export function inShade(markup: string): string {
  return markup.replace(/#[0-9A-F]{6}/g, (colour) =>
    colour.replace(/\w\w/g, (level) => Math.round(parseInt(level, 16) * 0.9).toString(16)),
  );
}

export function clothesFor(outfit: Outfit | undefined): Clothes {
  return CLOTHES[outfit ?? 'pinafore'];
}
