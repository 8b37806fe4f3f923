import { withoutGroundShadow } from '@/kit/guides/art/features';
import { bobiArt } from '@/kit/guides/portraits';
import type { BobiPose } from '@/kit/guides/poses';
import { visitorArt } from '@/kit/visitors/visitorArt';
import {
  art,
  type Art,
  dot,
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

import { PAINT } from '../garden/art/paints';
import type { Partner, Place } from './shadowPlays';

const FLOOR = 88;
const SHADOW = { dark: [0x4a, 0x34, 0x3c], light: [0x9a, 0x74, 0x66] };

/** The lit sheet, in its wooden frame. */
export const THEATRE = art(
  [-200, -150, 400, 300],
  slab(-188, -118, 376, 262, 28, PAINT.woodShade),
  slab(-188, -126, 376, 262, 28, PAINT.wood),
  slab(-170, -104, 340, 212, 12, '#FBD998'),
  oval(0, 6, 164, 100, '#FDE6B2'),
  oval(0, 10, 120, 80, '#FFF1CE'),
  slab(-170, FLOOR, 340, 20, 0, '#B08C72'),
  mirrored(stroke(`M126 ${FLOOR}l-6-14m12 14v-20m6 20l7-14`, '#B08C72', 4)),
);

/** It hangs from this edge, and is gathered toward it. */
export const CURTAIN_EDGE = -170;

/** The left one. */
export const CURTAIN = art(
  [-171, -104, 172, 212],
  slab(CURTAIN_EDGE, -104, 170.5, 212, 0, PAINT.coral),
  repeat(5, (fold) => stroke(`M${-150 + fold * 28}-90q-5 90 0 186`, PAINT.coralShade, 4, 0.6)),
  slab(CURTAIN_EDGE, 96, 170.5, 7, 0, PAINT.yellow),
);

/** On the closed curtains, to say whose show it is. */
export const PAW_BADGE = art(
  [-52, -46, 104, 104],
  dot(0, 6, 52, PAINT.cream),
  shape('M0 2c-14 0-16 12-23 19c-8 12 4 20 23 14c19 6 31-2 23-14c-7-7-9-19-23-19z', PAINT.woodShade),
  mirrored(oval(11, -17, 8, 11, PAINT.woodShade), oval(29, -1, 7.5, 10, PAINT.woodShade)),
);

/** What stands in front of the curtains. */
export const PELMET = art(
  [-200, -150, 400, 300],
  repeat(8, (index) => shape(`M${-170 + index * 42.5}-105a21.25 22 0 0 0 42.5 0z`, PAINT.coralShade)),
  repeat(10, (index) => dot(-153 + index * 34, -115, 5.5, PAINT.moon)),
  slab(-198, 106, 396, 20, 10, '#D8A272'),
  dot(0, -126, 22, PAINT.coralShade),
  star(0, -125, 12, PAINT.moon),
);

/** Every colour becomes a tone of the shadow, so that a face still shows, as on a leather puppet. */
function inShadow(markup: string): string {
  return markup.replace(/#fff\b|#[0-9A-F]{6}/g, (colour) => {
    const light = colour === '#fff' ? 1 : (parseInt(colour.slice(3, 5), 16) / 255) ** 2;
    const levels = SHADOW.dark.map((dark, index) => dark + ((SHADOW.light[index] ?? dark) - dark) * light);
    return `#${levels.map((level) => Math.round(level).toString(16)).join('')}`;
  });
}

function shadowAt([x, up]: Place, { box, markup }: Art, size: number): Art {
  const y = FLOOR - up;
  return art(
    [x + box.x * size, y + box.y * size, box.width * size, box.height * size],
    group(`translate(${x} ${y}) scale(${size})`, inShadow(withoutGroundShadow(markup))),
  );
}

export function bobiShadow(pose: BobiPose, place: Place): Art {
  return shadowAt(place, bobiArt(pose), 0.58);
}

const BALL = art(
  [-21, -41, 42, 42],
  dot(0, -20, 20, PAINT.coralShade),
  stroke('M-12-31q18 4 22 23', '#fff', 6),
);

export function partnerShadow(partner: Partner, place: Place): Art {
  if (partner === 'ball') return shadowAt(place, BALL, 1);
  return shadowAt(place, visitorArt(partner), partner === 'rabbit' ? 0.62 : 0.46);
}

export const PLAY_BADGE = art(
  [-50, -50, 100, 100],
  dot(0, 0, 48, '#FFFFFF'),
  softShape('M-11-22l34 22l-34 22z', PAINT.blueShade, 12),
);
