import type { Season } from '@/kit/calendar/calendar';
import { type Art, art, dot, group, oval, shape, slab, softShape, stroke } from '@/utils/art';

import { PAINT } from './paints';
import { BIRD, PUDDLE, SNAIL } from './playthings';

const SNAIL_SKIN = '#F3D9A4';
const SNAIL_RIM = '#DDB877';

/** It dozes with its head out, and stretches up wide awake when it is played with. It faces right. */
export function snailArt(awake: boolean): Art {
  const dozing = [
    stroke('M-56-36q-6-8-14-11M-45-38q0-10-4-17', SNAIL_RIM, 4.5),
    dot(-71, -48, 5, '#E6BE7A'),
    dot(-50, -57, 5, '#E6BE7A'),
    softShape('M6-1h-46q-30 0-30-20c0-24 36-26 38-4q4 8 38 8z', SNAIL_RIM, 3),
    shape('M6-1h-46q-30 0-30-20c0-24 36-26 38-4q4 8 38 8z', SNAIL_SKIN),
    stroke('M-62-23q3 4 6 0M-48-23q3 4 6 0M-55-15q3 3 6 0', PAINT.eye, 2),
    dot(-64, -15, 3, PAINT.coral, 0.5),
    dot(-40, -15, 3, PAINT.coral, 0.5),
  ];
  return art(
    [-58, -118, 138, 128],
    group(
      'scale(-1 1)',
      oval(-10, 0, 58, 7, PAINT.shadow, 0.17),
      softShape('M-24-12h44q12 4 26 10h-70z', SNAIL_RIM, 7),
      softShape('M-24-12h44q12 4 26 10h-70z', SNAIL_SKIN, 4),
      ...(awake ? [SNAIL.head.markup] : dozing),
      SNAIL.shell.markup,
    ),
  );
}

/** Its feet are on the bottom edge. */
export function birdArt(wingUp: boolean): Art {
  const wing = wingUp
    ? group('rotate(62 4 -90) scale(1.25) translate(-1 18)', BIRD.wing.markup)
    : BIRD.wing.markup;
  return art([-50, -161, 100, 100], BIRD.body.markup, wing);
}

export function puddleArt(season: Season): Art {
  const banks =
    season === 'winter' ? stroke('M-74-4q22-20 62-17M30-22q34 0 52 16M-60 32q30 10 58 6', '#FFFFFF', 7) : '';
  return art([-90, -76, 180, 131], PUDDLE.water.markup, banks, PUDDLE.leaf.markup);
}

/** A sheet of paper with the picture on it, hung by two pegs. */
export function peggedArt({ box, markup }: Art): Art {
  const peg = (x: number): string => slab(x, -49, 7, 17, 2.5, PAINT.coralShade);
  return art(
    [-54, -62, 108, 108],
    group(
      'rotate(-3)',
      slab(-41, -38, 84, 82, 4, '#D5C8B4'),
      slab(-42, -41, 84, 82, 4, '#FFFFFF'),
      group(`translate(-37 -36) scale(${74 / box.width}) translate(${-box.x} ${-box.y})`, markup),
      peg(-30),
      peg(23),
    ),
  );
}

/** The rug that the doll sits on. */
export function seatedArt({ box, markup }: Art): Art {
  const scale = Math.min(84 / box.width, 92 / box.height);
  return art(
    [-50, -96, 100, 100],
    oval(0, -8, 48, 11, PAINT.pinkShade),
    oval(0, -10, 46, 10, '#FBD3E0'),
    group(
      `translate(0 -3) scale(${scale}) translate(${-box.x - box.width / 2} ${-box.y - box.height})`,
      markup,
    ),
  );
}
