import { COLORS } from '@/constants/colors';
import { dot, group, mirrored, oval, repeat, shape, slab, softShape, star, stroke } from '@/utils/art';

// The Garden after dark, in the guides' units. They lie on y = 0, and the scenery runs on far past any screen's edge.

export const MOONLIGHT = '#FBE7A8';
const LEAF = { shade: '#27525E', base: '#31656A', lit: '#417B78' } as const;
const GRASS = { far: '#35406F', middle: '#2F506A', near: '#2A4862', blade: '#427480' } as const;

const STARS = [
  [-60, -356, 8],
  [36, -292, 5],
  [98, -368, 6],
  [300, -360, 7],
  [352, -290, 5],
  [430, -350, 8],
  [492, -262, 5],
  [-478, -250, 6],
  [-20, -238, 4],
  [-250, -520, 8],
  [-90, -470, 5],
  [60, -560, 9],
  [230, -480, 6],
  [-180, -690, 6],
  [140, -740, 7],
  [270, -640, 5],
  [-30, -820, 8],
  [-270, -850, 5],
  [220, -910, 6],
] as const;

const sky =
  `<defs><linearGradient id="night" gradientUnits="userSpaceOnUse" x1="0" y1="-430" x2="0" y2="-110">` +
  `<stop offset="0" stop-color="${COLORS.night}"/><stop offset="1" stop-color="#4B4283"/></linearGradient></defs>` +
  slab(-1400, -440, 2800, 440, 0, 'url(#night)') +
  STARS.map(
    ([x, y, radius]) => star(x, y, radius, MOONLIGHT) + dot(x + 52 - radius * 14, y + 44, 1.8, '#B9B0E8'),
  ).join('');

export const MOON = group(
  'rotate(-14)',
  dot(0, 0, 84, MOONLIGHT, 0.05),
  dot(0, 0, 66, MOONLIGHT, 0.07),
  softShape('M14-46A48 48 0 1 0 46 14A38 38 0 0 1 14-46Z', MOONLIGHT, 4),
  stroke('M-35-2q7 8 15 1', '#B08A3E', 3),
  stroke('M-16 25q8 6 16 1', '#B08A3E', 3),
  dot(-29, 15, 6, '#F4B7A0', 0.8),
);

const hills =
  shape('M-1400-150Q-900-230-560-160T-60-158T420-170T1400-140V0H-1400Z', GRASS.far) +
  slab(-1400, -128, 2800, 7, 0, '#565A92') +
  repeat(48, (post) => slab(post * 34 - 816, -148, 15, 60, 7.5, '#565A92')) +
  shape('M-1400-96Q0-122 1400-96V900H-1400Z', GRASS.middle) +
  shape('M-1400 70Q-500 10-160 56T520 34T1400 60V900H-1400Z', GRASS.near);

/** The Play Tent, with its curtains drawn. */
const tent = group(
  'translate(392 -78)',
  oval(0, 0, 92, 11, GRASS.near),
  stroke('M0-150V-182', '#5A4560', 4),
  softShape('M2-181L26-170L2-163Z', '#B9A06E', 2),
  softShape('M-68-80H68L76-2H-76Z', '#9C93B8', 4),
  mirrored(softShape('M46-80H68L76-2H50Z', '#96587C', 4), shape('M0-80H16L20 0H0Z', '#887EA8')),
  stroke('M0-74V-2', '#635A8A', 3),
  softShape('M0-152Q-24-108-78-84H78Q24-108 0-152Z', '#96587C', 4),
  mirrored(shape('M0-152Q6-112 16-83H48Q16-112 0-152Z', '#A9A0C2')),
  repeat(5, (flap) => shape(`M${flap * 32 - 80}-84h32a16 14 0 0 1-32 0Z`, flap % 2 ? '#8F86AE' : '#7F4A6E')),
);

const CROWN = [
  [-92, -212, 56],
  [-52, -270, 62],
  [26, -278, 66],
  [92, -226, 58],
  [0, -214, 62],
] as const;

const tree = group(
  'translate(-366 -58)',
  oval(0, 0, 96, 13, GRASS.near),
  softShape('M-36 0Q-18-30-20-110L-56-176H-36L-4-136L34-180H52L20-108Q18-30 38 0Z', '#5C4658', 6),
  shape('M8-108H22Q20-30 41 3H16Q8-40 8-108Z', '#70566A'),
  ...CROWN.map(([x, y, radius]) => dot(x, y, radius, LEAF.shade)),
  ...CROWN.map(([x, y, radius]) => dot(x + 5, y - 7, radius - 9, LEAF.base)),
  stroke('M-88-222q9 9 18 0M-40-290q9 9 18 0M40-296q9 9 18 0M-8-226q9 9 18 0M88-238q9 9 18 0', LEAF.lit, 4.5),
);

const lantern = group(
  'translate(-290 -228)',
  dot(0, 0, 46, MOONLIGHT, 0.07),
  dot(0, 0, 31, MOONLIGHT, 0.11),
  stroke('M0-40V-18', '#8A6F72', 3),
  slab(-13, -16, 26, 32, 11, '#F9D98A'),
  oval(0, 1, 5, 9, '#FFF6D8'),
  slab(-9, -21, 18, 7, 3, '#8A6F72'),
  slab(-9, 14, 18, 6, 3, '#8A6F72'),
);

const rug =
  oval(0, 0, 330, 58, '#22385A', 0.55) +
  oval(0, -6, 316, 54, '#6C5CA8') +
  oval(0, -7, 292, 44, '#7D6DB9') +
  oval(0, -8, 268, 35, '#6C5CA8');

/** A flower that has closed for the night. */
function bud(x: number, y: number, colour: string): string {
  return group(
    `translate(${x} ${y})`,
    stroke('M0 0Q-3-16 2-30', GRASS.blade, 3.5),
    shape('M-1-4Q-18-6-19-22Q-3-20-1-4Z', GRASS.blade),
    group(
      'translate(3 -36) rotate(16)',
      oval(0, 0, 9, 12, colour),
      stroke('M1-10Q-3 0 0 10', COLORS.night, 1.5, 0.25),
    ),
  );
}

function tuft(x: number, y: number): string {
  return stroke(`M${x - 8} ${y}l-4-11M${x} ${y}v-15M${x + 8} ${y}l4-11`, GRASS.blade, 3);
}

const meadow =
  bud(-392, 44, '#B77FAC') +
  bud(-358, 62, '#B9B0E8') +
  bud(366, 58, '#C9AE7C') +
  bud(402, 40, '#B77FAC') +
  bud(-210, 210, '#B9B0E8') +
  bud(-172, 230, '#C9AE7C') +
  bud(200, 176, '#B77FAC') +
  tuft(-456, -20) +
  tuft(-270, 66) +
  tuft(262, 70) +
  tuft(470, 6) +
  tuft(250, -70) +
  tuft(20, 150) +
  tuft(130, 270);

export const NIGHT_GARDEN =
  sky + group('translate(196 -300)', MOON) + hills + tent + tree + lantern + rug + meadow;
