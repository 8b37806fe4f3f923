import {
  type Art,
  art,
  type Box,
  COLORS,
  dot,
  mirrored,
  type Move,
  oval,
  repeat,
  shape,
  slab,
  softShape,
  type Stance,
  star,
  stroke,
} from '@/kit/pure';

import type { Item } from '../rules';
import { balloon, bee, cloud, fir, hills, shower, sun } from './scenery';
import {
  at,
  BLUE,
  BROWN,
  CREAM,
  flower,
  GREEN,
  heart,
  ORANGE,
  PINK,
  PURPLE,
  RED,
  scatter,
  SOOT,
  twinkle,
  WHITE,
  YELLOW,
} from './sewing';

/** A narrow mirror shows only x from -105 to 105, and the doll hides the middle, so what matters lies between. */
export const VIEW_BOUNDS: Box = { x: -190, y: 0, width: 380, height: 400 };

/** Where some clothes belong. `drifting` moves for a few seconds as the view appears, and then rests. */
export type MirrorView = { readonly still: Art; readonly drifting: Art; readonly drift: Move };

const DRIFT_MS = 7000;
const FALL = 400;
const GLINT = shape('M-190 210L10 0H62L-190 264ZM-190 280L78 0H92L-190 296Z', WHITE, 0.13);

function view(sky: string, still: string[], drifting: string, from: Stance): MirrorView {
  return {
    still: art([-190, 0, 380, 400], slab(-190, 0, 380, 400, 0, sky), ...still, GLINT),
    drifting: art([-190, 0, 380, 400 - Math.min(from.y ?? 0, 0)], drifting),
    drift: { frames: [from, {}], ms: DRIFT_MS, easing: 'ease-out' },
  };
}

const BRIGHTS = [PINK.deep, YELLOW.base, BLUE.base, GREEN.base, ORANGE.base];
const bright = (index: number): string => BRIGHTS[index % BRIGHTS.length] ?? WHITE;

export const MIRROR_VIEWS: Readonly<Record<Item<'clothes'>, MirrorView>> = {
  raincoat: view(
    '#C5DCEB',
    [
      hills('#A6CFB6', '#8CC49D'),
      scatter(
        [-84, 366, 88, 352, 156, 380, -160, 344],
        (x, y) => oval(x, y, 34, 9, '#B9E0F4') + oval(x, y, 15, 3.5, '#E3F3FB'),
      ),
      cloud(-66, 48, 1.15, '#F2F7FA'),
      cloud(70, 58, 1, '#9FBBD0'),
      cloud(8, 16, 1, '#B0C9DB'),
      cloud(-150, 110, 0.9, '#9FBBD0'),
      cloud(152, 124, 0.9, '#F2F7FA'),
    ],
    shape(
      shower(84, 400 + FALL, (x, y) => `M${x} ${y - 8}c6 8 5 14 0 14s-6-6 0-14z`),
      '#5FA9DA',
    ),
    { y: -FALL },
  ),
  pyjamas: view(
    '#47468A',
    [
      hills('#3A3976', COLORS.night),
      dot(-68, 58, 36, YELLOW.tint, 0.12),
      shape('M-66 33a25 25 0 1 0 21 35a21 21 0 0 1-21-35Z', '#FBE38A'),
      scatter([-86, 318, 92, 326, -150, 300], (x, y) =>
        at(
          x,
          y,
          slab(-16, -8, 32, 28, 2, '#6463A8'),
          softShape('M-20-8L0-26L20-8Z', '#8583C4', 3),
          slab(-5, 0, 10, 10, 2, '#FBE38A'),
        ),
      ),
    ],
    shower(34, 260, (x, y) => dot(x, y, 1.6, CREAM)) +
      scatter([62, 36, 104, 150, -104, 132, 148, 84, -150, 200, 96, 226, -98, 240], (x, y) =>
        star(x, y, 7, '#FBE38A'),
      ),
    { x: -14, opacity: 0.6 },
  ),
  dungarees: view(
    '#CFEBF8',
    [
      sun(-68, 58),
      hills('#B4E0A8', '#96D391'),
      repeat(9, (index) => slab(-186 + index * 16, 272, 10, 46, 5, WHITE)),
      slab(-190, 288, 140, 6, 0, WHITE),
      slab(102, 200, 18, 136, 6, BROWN.tint),
      scatter([112, 150, 84, 196, 140, 194, 110, 216], (x, y) => dot(x, y, 40, '#7CC487')),
      scatter([98, 132, 132, 158, 96, 214, 146, 204, 118, 186, 76, 232, 122, 236], (x, y) =>
        dot(x, y, 7, RED.base),
      ),
      oval(-112, 370, 66, 16, '#B98A5E'),
      scatter([-150, 364, -122, 370, -94, 366, -68, 370], (x, y) =>
        at(
          x,
          y,
          stroke('M0-8v-15M0-8l-7-12M0-8l7-12', GREEN.deep, 3.4),
          shape('M-7 2Q-8-10 0-10T7 2Z', '#F7892B'),
        ),
      ),
      flower(76, 362, 9, WHITE),
      flower(104, 376, 9, PINK.base),
      flower(146, 358, 9, WHITE),
    ],
    cloud(58, 46, 0.8, WHITE) + cloud(-132, 150, 0.8, WHITE),
    { x: -36 },
  ),
  'winter-coat': view(
    '#B7D6F0',
    [
      hills('#E2EEF9', WHITE),
      fir(-92, 312),
      fir(-146, 290),
      fir(148, 284),
      at(
        88,
        346,
        dot(0, 10, 24, '#D3E4F4'),
        dot(-2, 8, 22, '#F6FAFE'),
        dot(0, -24, 17, '#D3E4F4'),
        dot(-1, -25, 15.5, '#F6FAFE'),
        stroke('M-12-10q12 6 24 0l2 12', RED.base, 5),
        mirrored(dot(5.5, -28, 2, SOOT)),
        softShape('M0-24l-11 3l11 2Z', '#F7892B', 1.5),
        dot(0, 6, 2.2, SOOT),
        dot(0, 16, 2.2, SOOT),
      ),
    ],
    shower(70, 400 + FALL / 2, (x, y, index) =>
      index % 3 ? dot(x, y, 3.6, WHITE) : at(x, y, stroke('M0-7V7M-6-3.5L6 3.5M-6 3.5L6-3.5', WHITE, 2.2)),
    ),
    { y: -FALL / 2 },
  ),
  'beach-clothes': view(
    '#C6ECFA',
    [
      sun(66, 44),
      cloud(-70, 44, 0.7, WHITE),
      cloud(150, 140, 0.7, WHITE),
      slab(-190, 232, 380, 120, 0, '#63C1E6'),
      scatter([-160, 262, -84, 296, 70, 300, 132, 268, 160, 304], (x, y) =>
        at(x, y, stroke('M-14 0q7-6 14 0t14 0', WHITE, 2.4, 0.8)),
      ),
      shape('M-190 326Q-90 306 0 324T190 318V400H-190Z', WHITE),
      shape('M-190 335Q-90 315 0 333T190 327V400H-190Z', '#F8E2A8'),
      star(-82, 368, 13, '#F47C6E'),
      at(
        88,
        376,
        shape('M-24 0V-22h7v5h6v-17h7v5h8v-5h7v17h6v-5h7V0Z', '#E3BE6E'),
        slab(-5, -13, 10, 13, 4, '#C79C4C'),
        stroke('M0-30v-18', BROWN.base, 1.6),
        shape('M0-49l13 5l-13 5Z', RED.base),
      ),
    ],
    at(
      -96,
      238,
      softShape('M-22 0H22L14 11H-14Z', RED.base, 3),
      softShape('M-2-42V-6H-22Z', WHITE, 2),
      softShape('M4-32V-6H19Z', YELLOW.base, 2),
    ),
    { x: -60 },
  ),
  'party-dress': view(
    '#FFEFC9',
    [
      slab(-190, 326, 380, 74, 0, '#BFE4F3'),
      shower(40, 320, (x, y, index) => dot(x, y, 2.8, bright(index), 0.6)),
      stroke('M-190 14Q0 70 190 14', WHITE, 2.4),
      repeat(11, (index) =>
        at((index - 5) * 30, 43 - (index - 5) ** 2 * 0.7, softShape('M-10 0H10L0 20Z', bright(index), 2)),
      ),
      at(
        -86,
        376,
        slab(-20, -34, 40, 34, 4, ORANGE.base),
        slab(-4, -34, 8, 34, 0, WHITE),
        mirrored(oval(8, -39, 8, 5, WHITE)),
      ),
      at(
        88,
        376,
        slab(-26, -4, 52, 5, 2.5, WHITE),
        slab(-21, -30, 42, 26, 5, PINK.deep),
        stroke('M-17-27q4 7 8.5 0t8.5 0t8.5 0t8.5 0', WHITE, 7),
        stroke('M0-32v-11', BLUE.base, 3.5),
        oval(0, -50, 3, 4.5, ORANGE.base),
      ),
    ],
    scatter([-90, 104, 92, 96, 134, 160, -138, 168, 100, 218], (x, y, index) => balloon(x, y, bright(index))),
    { y: 90 },
  ),
  'doctor-coat': view(
    '#CDEEE6',
    [
      slab(-190, 250, 380, 84, 0, '#ABDFD4'),
      slab(-190, 246, 380, 7, 0, WHITE),
      slab(-190, 334, 380, 66, 0, '#F1E5CF'),
      at(-72, 66, slab(-22, -22, 44, 44, 10, WHITE), stroke('M0-11V11M-11 0H11', GREEN.base, 9)),
      slab(112, 120, 26, 126, 5, CREAM),
      repeat(7, (index) => stroke(`M116 ${132 + index * 17}h${index % 2 ? 8 : 15}`, bright(index), 3)),
      at(
        -90,
        352,
        stroke('M-16 8v22M16 8v22', BROWN.tint, 5),
        slab(-25, 2, 50, 8, 4, BLUE.base),
        oval(0, -12, 16, 16, '#C08A55'),
        mirrored(dot(12, -49, 6, '#C08A55'), oval(14, -1, 7, 6, '#A9733F')),
        dot(0, -37, 15, '#C08A55'),
        oval(0, -32, 7, 5, CREAM),
        mirrored(dot(6, -40, 1.8, SOOT)),
        dot(0, -34, 2, SOOT),
        stroke('M-6-10l12-6', CREAM, 6),
      ),
      at(
        90,
        378,
        stroke('M-9-28v-8h18v8', RED.deep, 4),
        slab(-23, -29, 46, 31, 7, RED.base),
        heart(0, -13, 10, WHITE),
      ),
    ],
    heart(70, 60, 16, PINK.base) + heart(96, 98, 9, PINK.base) + heart(-128, 150, 11, PINK.base),
    { y: 40, opacity: 0.5 },
  ),
  'bee-costume': view(
    '#FFF4CF',
    [
      cloud(-70, 52, 0.8, WHITE),
      twinkle(130, 130, 7, WHITE),
      hills('#C3E6A4', '#A2D786'),
      scatter(
        [-92, 304, 92, 312, -136, 220, 140, 236, -68, 360, 70, 366, -160, 330, 158, 344],
        (x, y, index) =>
          stroke(`M${x} ${y}V400`, GREEN.deep, 4) +
          oval(x + 10, y + 36, 10, 5, GREEN.deep) +
          flower(
            x,
            y,
            index < 4 ? 25 : 16,
            [PINK.base, PURPLE.base, WHITE, '#F47C6E'][(index + (index >> 2) * 2) % 4] ?? WHITE,
          ),
      ),
    ],
    bee(76, 66) + bee(-98, 120) + bee(132, 180),
    { x: 30, y: 30 },
  ),
};
