import type { Daylight, Season } from '@/kit/calendar/calendar';
import {
  art,
  type Art,
  blossoms,
  circlePath,
  CLOUD,
  dot,
  dots,
  group,
  mirrored,
  oval,
  repeat,
  shape,
  slab,
  softShape,
  star,
  stroke,
} from '@/utils/art';
import type { Point } from '@/utils/geometry';

import { PAINT } from '../garden/art/paints';
import { MOON, MOONLIGHT } from '../times-up/nightArt';

const SKIES: Record<Daylight, { top: string; low: string; cloud: string; dusk: number; lamp: Point }> = {
  morning: { top: '#BFE4F7', low: '#FFF0CC', cloud: '#FFFFFF', dusk: 0, lamp: { x: 96, y: -48 } },
  day: { top: '#9FD6F3', low: '#E6F5F8', cloud: '#FFFFFF', dusk: 0, lamp: { x: 56, y: -84 } },
  evening: { top: '#D7A9D2', low: '#FDD3A0', cloud: '#FDE6DC', dusk: 0.1, lamp: { x: 112, y: -26 } },
  night: { top: '#2E2B5C', low: '#574C9C', cloud: '#6C5CA8', dusk: 0.5, lamp: { x: 70, y: -76 } },
};

const IN_TREE = [
  [-140, -32],
  [-112, -56],
  [-84, -34],
  [-112, -22],
  [-132, -8],
  [-90, -8],
].map(([x = 0, y = 0]) => ({ x, y }));
const ON_GROUND = [
  [-146, 92],
  [-108, 80],
  [-72, 96],
  [92, 94],
  [124, 76],
  [150, 96],
].map(([x = 0, y = 0]) => ({ x, y }));

const fallenLeaves = ON_GROUND.map(({ x, y }, index) =>
  group(
    `translate(${x} ${y}) rotate(${index * 50})`,
    shape('M-10 0q10-11 20 0q-10 11-20 0z', index % 2 ? '#DE6F4A' : '#EF9F45'),
  ),
);

const LANDS: Record<Season, { hill: string; lawn: string; crown: string; shade: string; trim: string }> = {
  spring: {
    hill: '#C9E8BC',
    lawn: '#ABDB98',
    crown: '#F9C4D8',
    shade: '#EFA0C0',
    trim: blossoms([...IN_TREE, ...ON_GROUND], 8, '#FFFFFF', PAINT.yellow),
  },
  summer: {
    hill: '#B5DFA4',
    lawn: '#94CF84',
    crown: '#7FC487',
    shade: '#5FAA6D',
    trim: dots(IN_TREE, 5.5, PAINT.coral) + blossoms(ON_GROUND, 8, '#FADB7E', PAINT.woodShade),
  },
  autumn: {
    hill: '#E6D9A0',
    lawn: '#CBCF88',
    crown: '#F4AE56',
    shade: '#DF873C',
    trim: dots(IN_TREE, 4, '#DE6F4A') + fallenLeaves.join(''),
  },
  winter: {
    hill: '#D9E8F5',
    lawn: '#F3F8FD',
    crown: '#FFFFFF',
    shade: '#C5D9EE',
    trim: ON_GROUND.map(({ x, y }) => stroke(`M${x - 10} ${y}q10-7 20 0`, '#C5D9EE', 3.5)).join(''),
  },
};

const CROWN = [
  [-134, -22, 28],
  [-112, -46, 31],
  [-88, -22, 28],
  [-111, -14, 26],
] as const;
const STARS = [
  [-60, -104, 7],
  [-8, -118, 5],
  [-30, -70, 5],
  [128, -44, 6],
  [14, -84, 4],
  [-58, -50, 4],
] as const;

function arch(reach: number, top: number, foot: number): string {
  return `M${-reach} ${foot}V-10C${-reach} ${top * 0.7} ${-reach / 2} ${top} 0 ${top}S${reach} ${top * 0.7} ${reach}-10V${foot}z`;
}

/** The window, and what the day looks like through it. The sun or moon and the visitor are drawn over it. */
export function drawView(season: Season, daylight: Daylight): Art {
  const { top, low, cloud, dusk } = SKIES[daylight];
  const { hill, lawn, crown, shade, trim } = LANDS[season];
  const hills = 'M-172 26q80-34 172-6t172-4v96h-344z';
  const lumps = CROWN.map(([x, y, radius]) => dot(x, y, radius, shade));
  // In a browser all drawings share one page, so each sky's gradient has a name of its own.
  const id = `window-${daylight}`;
  return art(
    [-200, -150, 400, 300],
    `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="0.7"><stop offset="0" stop-color="${top}"/><stop offset="1" stop-color="${low}"/></linearGradient></defs>`,
    shape(arch(172, -134, 112), `url(#${id})`),
    daylight === 'night'
      ? STARS.map(([x, y, radius]) => star(x, y, radius, MOONLIGHT)).join('')
      : group('translate(-36 -86) scale(.8)', shape(CLOUD, cloud)),
    shape(hills, hill),
    shape('M-172 52q172-22 344 0v60h-344z', lawn),
    softShape('M-122 60q6-20 5-60h12q-1 40 5 60z', PAINT.wood, 3),
    ...lumps,
    ...CROWN.map(([x, y, radius]) => dot(x - 1, y - 4, radius - 5, crown)),
    trim,
    shape(hills + CROWN.map(([x, y, radius]) => circlePath(x, y, radius)).join(''), SKIES.night.top, dusk),
    stroke(arch(178, -139, 120), PAINT.purpleShade, 20),
    stroke(arch(177, -139, 120), PAINT.purple, 13),
    slab(-184, 126, 368, 16, 8, PAINT.purpleShade),
    slab(-198, 110, 396, 22, 11, '#C4B6F2'),
  );
}

const SUN = [
  repeat(10, (ray) => group(`rotate(${ray * 36})`, stroke('M0-30v-6', '#F9CF5E', 5))),
  dot(0, 0, 23, '#F9CF5E'),
  mirrored(dot(8, -4, 2.6, '#8A5A2B'), oval(14, 4, 4, 3, '#F4A08A')),
  stroke('M-6 5q6 7 12 0', '#8A5A2B', 2.4),
].join('');

export function drawSunOrMoon(daylight: Daylight): Art {
  const { x, y } = SKIES[daylight].lamp;
  const drawn = daylight === 'night' ? group('scale(.56)', MOON) : SUN;
  return art([x - 48, y - 48, 96, 96], group(`translate(${x} ${y})`, drawn));
}
