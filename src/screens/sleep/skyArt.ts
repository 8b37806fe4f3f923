import { COLORS } from '@/constants/colors';
import type { Mark, Painting } from '@/kit/skia/painting';
import { circlePath, CLOUD, dot, group, oval, shape, star, stroke } from '@/utils/art';
import { type Box, distance } from '@/utils/geometry';

import { MOON, MOONLIGHT } from '../times-up/nightArt';

// In the guides' units. They lie on y = 0.

const MOON_AT = { x: 210, y: -320 };

function sparkle(x: number, y: number, reach: number): string {
  const via = `Q${x} ${y} `;
  return `M${x} ${y - reach}${via}${x + reach} ${y}${via}${x} ${y + reach}${via}${x - reach} ${y}${via}${x} ${y - reach}z`;
}

/** One star for each `area` of the view, spread evenly and clear of the moon. Each `series` falls on other places. */
function sow(
  view: Box,
  area: number,
  series: number,
  draw: (x: number, y: number, index: number) => string,
): string {
  const count = Math.round((view.width * view.height) / area);
  const stars = Array.from({ length: count }, (_, index) => {
    const along = (stride: number): number =>
      (0.5 + (index + series * count) * stride + Math.sin(index * 7) * 0.02) % 1;
    const at = {
      x: Math.round(view.x + view.width * along(0.7549)),
      y: Math.round(view.y + view.height * along(0.5698)),
    };
    return distance(at, MOON_AT) < 120 ? '' : draw(at.x, at.y, index);
  });
  return stars.join('');
}

export function paintSky(view: Box): Painting {
  const { x, y, width, height } = view;
  const marks: Mark[] = [
    {
      path: `M${x - 9} ${y - 9}h${width + 18}v${height + 18}H${x - 9}z`,
      paint: { colours: ['#24224D', COLORS.night, '#54489A'], from: { x, y }, to: { x, y: y + height } },
    },
    {
      path: circlePath(MOON_AT.x, MOON_AT.y, 260),
      paint: { colours: [`${MOONLIGHT}30`, `${MOONLIGHT}00`], centre: MOON_AT, radius: 260 },
    },
    {
      path: sow(view, 7000, 0, (x, y, index) => circlePath(x, y, 1.4 + (index % 3) * 0.6)),
      paint: '#B9B0E8',
    },
  ];
  return { box: view, marks };
}

/** One set of the stars that twinkle. */
export function paintSparkles(view: Box, series: number): Painting {
  const path = sow(view, 42_000, series, (x, y, index) => sparkle(x, y, 10 + (index % 3) * 4));
  return { box: view, marks: [{ path, paint: MOONLIGHT }] };
}

const PUFFS = [
  [-272, 22, 48],
  [-200, -4, 66],
  [-90, -16, 76],
  [40, -8, 70],
  [160, -8, 72],
  [262, 20, 52],
  [-160, 28, 56],
  [-50, 20, 76],
  [70, 24, 70],
  [180, 26, 58],
] as const;

function farCloud(x: number, y: number, size: number): string {
  return group(`translate(${x} ${y}) scale(${size})`, shape(CLOUD, '#6C5CA8', 0.55));
}

/** The moon, and the cloud that the guides sleep on. */
export const CLOUD_BED = [
  farCloud(-470, -120, 2.4) + farCloud(480, -60, 2) + farCloud(-170, 330, 2.2) + farCloud(150, -700, 1.8),
  group(`translate(${MOON_AT.x} ${MOON_AT.y}) scale(1.7)`, MOON),
  stroke('M262-262v22', '#B9B0E8', 2) + star(262, -228, 15, MOONLIGHT),
  ...PUFFS.map(([x, y, radius]) => dot(x, y + 9, radius, '#7D6DB9')),
  ...PUFFS.map(([x, y, radius]) => dot(x, y, radius, '#9A8DD2')),
  oval(0, 4, 270, 40, '#A99DDD'),
].join('');
