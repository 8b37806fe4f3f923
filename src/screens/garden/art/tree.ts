import type { Season } from '@/kit/calendar/calendar';
import { type Art, art, blossoms, dot, dots, group, oval, shape, slab, star, stroke } from '@/utils/art';

import { PAINT } from './paints';
import { leaf } from './plants';

function hangingBook(place: string, cover: string, spine: string, badge: string): string {
  return group(
    place,
    stroke('M0-42v-22', PAINT.cream, 3, 0.8),
    slab(-31, -38, 68, 82, 9, PAINT.cream),
    slab(-36, -44, 68, 82, 9, cover),
    shape('M-27-44h4v82h-4q-9 0-9-9v-64q0-9 9-9z', spine),
    badge,
  );
}

function sprig(x: number, y: number, turn: number, colour: string): string {
  return group(
    `translate(${x} ${y}) rotate(${turn}) scale(.72)`,
    leaf(colour),
    group('rotate(-62)', leaf(colour)),
  );
}

const FOLIAGE: Record<Season, readonly [shade: string, base: string, light: string]> = {
  spring: ['#EFA5C0', '#F9C6D8', '#FDE2EB'],
  summer: [PAINT.leafShade, PAINT.leaf, PAINT.leafLight],
  autumn: ['#DD7F47', '#F0A54F', '#F8CB6E'],
  winter: ['#6E9F90', '#8DB9A8', '#A9CDBD'],
};

const SHRUBS: Record<Season, readonly [body: string, top: string]> = {
  spring: ['#74BD80', '#92CF92'],
  summer: ['#55A366', '#6DB77A'],
  autumn: ['#C9764F', '#DE9559'],
  winter: ['#6E9F90', '#FBFDFF'],
};

/** The places on the crown that no book hides. */
const TWIGS = [
  [-150, -322],
  [-84, -352],
  [-40, -402],
  [34, -410],
  [84, -356],
  [146, -322],
  [-168, -240],
  [166, -236],
  [-28, -226],
  [30, -218],
].map(([x = 0, y = 0]) => ({ x, y }));

function ornaments(season: Season): string {
  if (season === 'spring') return blossoms(TWIGS, 17, '#FFFFFF', PAINT.yellow);
  if (season === 'autumn')
    return TWIGS.map(({ x, y }, index) =>
      sprig(x - 8, y + 8, index * 40, index % 2 ? '#D5654A' : '#FBD97E'),
    ).join('');
  if (season === 'summer') {
    const cherries = TWIGS.flatMap(({ x, y }) => [
      { x: x - 9, y: y + 8 },
      { x: x + 9, y: y + 11 },
    ]);
    return (
      stroke(TWIGS.map(({ x, y }) => `M${x - 9} ${y + 6}l10-20l8 22`).join(''), '#3F8753', 3) +
      dots(cherries, 8.5, '#E2564F')
    );
  }
  const cap =
    'M-184-292a72 72 0 0 1 96-98a94 94 0 0 1 172 0a72 72 0 0 1 100 98q-16 14-30-6q-18 10-30-18q-22 6-34-26q-24 6-40-24q-50-24-98 0q-16 30-42 24q-12 30-34 26q-12 28-30 18q-14 20-30 6z';
  const ledges = 'M-180-232q14-16 34-6M146-228q18-14 36-2M-40-216q36-24 76-2';
  return (
    group('translate(0 7)', shape(cap, '#BCD4EA')) + shape(cap, '#FFFFFF') + stroke(ledges, '#FFFFFF', 15)
  );
}

export const TREE_BOUNDS = { x: -208, y: -462, width: 416, height: 472 };

/** The shrub is for the guides to hide behind. */
export function trunkArt(season: Season): Art {
  const [body, top] = SHRUBS[season];
  const shrub =
    'M-124-6a44 44 0 0 1-10-74a50 50 0 0 1 60-50a80 60 0 0 1 148 0a50 50 0 0 1 60 50a44 44 0 0 1-10 74z';
  return art(
    [-160, -240, 320, 250],
    shape(shrub, top),
    group('translate(0 -1) scale(.99 .88)', shape(shrub, body)),
    shape(
      'M-72 2q38-26 36-126l-62-88l24-16l58 62l4-72h26l2 80l54-64l24 18l-58 84q-4 96 38 122q-26 6-44-4q-30 12-58 0q-20 10-44 4z',
      PAINT.wood,
    ),
    shape('M16-120q-4 84 14 118q18 10 44 4q-42-26-38-122l58-84l-10-8z', PAINT.woodShade, 0.55),
    oval(-6, -84, 15, 20, PAINT.woodShade),
    oval(-5, -82, 10, 15, '#6F4A34'),
    stroke('M-22-44q-2 14-8 24M2-40v18', PAINT.woodShade, 4, 0.6),
  );
}

export function crownArt(season: Season): Art {
  const [shade, base, light] = FOLIAGE[season];
  return art(
    [-208, -466, 416, 314],
    shape(
      'M-150-190a62 62 0 0 1-22-112a72 72 0 0 1 86-82a92 92 0 0 1 168 0a72 72 0 0 1 90 82a62 62 0 0 1-22 112a80 60 0 0 1-104 0a70 50 0 0 1-92 0a80 60 0 0 1-104 0z',
      shade,
    ),
    shape(
      'M-150-222a52 52 0 0 1-12-84a66 66 0 0 1 80-70a86 86 0 0 1 158 0a62 62 0 0 1 66 92a70 60 0 0 1-96 52a70 50 0 0 1-98 6a70 50 0 0 1-98 4z',
      base,
    ),
    shape('M-148-322a56 56 0 0 1 72-42a78 78 0 0 1 112-46q-60 4-84 62q-60-8-100 26z', light, 0.6),
    ornaments(season),
    hangingBook(
      'translate(-98 -258) rotate(-9)',
      PAINT.coral,
      PAINT.coralShade,
      dot(5, 1, 15, PAINT.cream) + shape('M5-15q2-10 12-10q-1 10-12 10', PAINT.cream),
    ),
    hangingBook('translate(2 -312) rotate(3)', PAINT.yellow, PAINT.yellowShade, star(5, -2, 15, PAINT.cream)),
    hangingBook(
      'translate(100 -254) rotate(10)',
      PAINT.blue,
      PAINT.blueShade,
      shape('M5 13c-30-18-16-38 0-24c16-14 30 6 0 24', PAINT.cream),
    ),
  );
}
