import { art, type Art, dot, group, mirrored, oval, shape, slab, softShape, star, stroke } from '@/utils/art';

import { type Bone, bone, type Face, type RigPart, type Rig } from '../rig';
import { CORAL, DARK, eyes, groundShadow, MOUTH, TONGUE } from './features';

const SKIN = '#F7CFAE';
export const SKIN_SHADE = '#E9B088';
const HAIR = '#6B4231';
const HAIR_SHINE = '#8A5A44';
const DRESS = '#F6CB5B';
const DRESS_SHADE = '#E5B23C';
const BLOUSE = '#FFFBF2';
const BLOUSE_SHADE = '#EADCC3';
const CORAL_SHADE = '#DB6F60';

const SKULL = art(
  [-98, -166, 196, 176],
  mirrored(dot(65, -132, 29, HAIR), stroke('M66-150q14 2 18 15', HAIR_SHINE, 4)),
  shape('M-73-46c-26-136 172-136 146 0z', HAIR),
  mirrored(stroke('M71-114q-10-15-26-23', CORAL, 10), dot(70, -49, 13, SKIN), dot(72, -49, 6.5, SKIN_SHADE)),
  shape('M-68-68c0-72 136-72 136 0c4 50-28 74-68 74s-72-24-68-74z', SKIN),
  shape('M-75-58c-6-102 156-102 150 0q-38-14-55-50q-28 40-95 50z', HAIR),
  stroke('M-46-112q12-16 32-20M-3-134h5', HAIR_SHINE, 5),
);

const OPEN_MOUTH =
  softShape('M-13 0q13 3 26 0q-2 16-13 16t-13-16z', MOUTH, 3) + shape('M-8 13q8-9 16 0q-8 7-16 0z', TONGUE);

const MOUTHS: Record<Face['mouth'], string> = {
  smile: stroke('M-12 2q12 13 24 0', MOUTH, 4),
  open: OPEN_MOUTH,
  speaking: OPEN_MOUTH,
  yawn: oval(-2, 8, 12, 14, MOUTH) + oval(-2, 16, 7.5, 5, TONGUE),
};

const LASHES: Record<Face['eyes'], string> = {
  open: 'M36-4l4.5-3',
  happy: 'M36 1l5-2',
  shut: 'M36 1l5 2',
};

const CHEEKS_AND_NOSE =
  mirrored(oval(45, -28, 12, 8, CORAL, 0.45)) + stroke('M-4-36q4 4 8 0', '#D99A74', 3.5);

function head(x: number, y: number, face: Face): Bone {
  const mouth = art([-20, -8, 40, 34], MOUTHS[face.mouth]);
  const features = bone(
    'gaze',
    0,
    0,
    art([-60, -42, 120, 26], CHEEKS_AND_NOSE),
    eyes(face.eyes, -48, [-28, 28], mirrored(stroke(LASHES[face.eyes], DARK, 3))),
    bone(face.mouth === 'speaking' ? 'speech' : 'mouth', 0, -24, mouth),
  );
  return bone('head', x, y, SKULL, features);
}

/** Lines of skin, as path and width, with one darker rim round them all so that a hand shows against a cheek. */
export function flesh(lines: readonly (readonly [string, number])[]): string {
  const pass = (colour: string, extra: number): string =>
    lines.map(([path, width]) => stroke(path, colour, width + extra)).join('');
  return pass(SKIN_SHADE, 3) + pass(SKIN, 0);
}

const HANDS = {
  soft: [
    ['M0 35v5', 23],
    ['M-6 31l-8 6', 8.5],
  ],
  spread: [
    ['M0 35v2', 23],
    ['M-6 32l-12 5', 8.5],
    ['M-6 40l-5 13', 8],
    ['M-1 42v14', 8],
    ['M4 41l4 13', 8],
    ['M7 37l8 10', 7.5],
  ],
  flat: [
    ['M0 33v7', 20],
    ['M-5 38v14', 8],
    ['M0 38v17', 8],
    ['M5 38v14', 8],
    ['M-6 31l-8 8', 8],
  ],
  pointing: [
    ['M0 35v3', 23],
    ['M6 40v22', 8.5],
    ['M-6 38v6', 9],
    ['M0 40v7', 9],
  ],
} as const;

type Hand = keyof typeof HANDS;

const UPPER_ARM =
  flesh([['M0 4v34', 19]]) +
  softShape('M-12 0c0-15 24-15 24 0l2 17q-14 5-28 0z', BLOUSE_SHADE, 6) +
  softShape('M-12 0c0-15 24-15 24 0l2 17q-14 5-28 0z', BLOUSE, 3) +
  stroke('M-14 18q14 5 28 0', BLOUSE_SHADE, 3.5);

function arm(side: 'near' | 'far', hand: Hand): Bone {
  const flip = side === 'near' ? 1 : -1;
  const forearm = group(
    `scale(${flip} 1)`,
    flesh([['M0 5v25', 18], ...HANDS[hand]]),
    stroke('M0 0v5', SKIN, 18.5),
  );
  return bone(
    `${side}Arm`,
    37 * flip,
    -78,
    art([-18, -16, 36, 68], UPPER_ARM),
    bone(`${side}Forearm`, 0, 38, art([-26, -12, 52, 82], forearm)),
  );
}

const LEG = [
  stroke('M21-82v50', SKIN, 23),
  slab(9, -48, 24, 12, 3, BLOUSE),
  shape('M36-38h-29v29q0 9 9 9h27q9 0 8-9q-1-11-15-14z', CORAL),
  stroke('M36-38h-29M11-2h36', CORAL_SHADE, 5),
  stroke('M30-29v6', '#FBB8AC', 3.5),
];

const LEGS = art([-56, -96, 112, 98], mirrored(...LEG));
export const STRIDING_LEGS = art(
  [-110, -96, 200, 104],
  group('translate(-44 0) rotate(52 21 -82)', ...LEG),
  group('rotate(-24 21 -82)', ...LEG),
);

const PINAFORE = art(
  [-68, -108, 136, 130],
  slab(-12, -106, 24, 24, 8, SKIN_SHADE),
  softShape('M-32-89q14-5 18-4q14 14 28 0q4-1 18 4l2 36h-68z', BLOUSE, 4),
  softShape('M-27-70h54q18 30 33 72q-60 22-120 0q15-42 33-72z', DRESS, 4),
  softShape('M-58-3q58 20 116 0l2 6q-60 22-120 0z', DRESS_SHADE, 4),
  mirrored(stroke('M22-88l-2 22', DRESS, 11), dot(19, -63, 4.5, BLOUSE)),
  softShape('M-16-42h32v13q0 15-16 15t-16-15z', BLOUSE, 3),
  shape('M0-21c-15-9-8-20 0-13c8-7 15 4 0 13', CORAL),
);

/** The near arm is on the side she faces. */
export function standingEla(near: Hand, far: Hand, legs: Art = LEGS): Rig {
  return (face) => [
    bone(
      'feet',
      0,
      0,
      art([-72, -96, 144, 108], groundShadow(0, 72).markup, legs.markup),
      bone(
        'waist',
        0,
        -76,
        bone('breath', 0, 0, PINAFORE, head(0, -96, face), arm('far', far), arm('near', near)),
      ),
    ),
  ];
}

const PILLOW = 'M-168-78q52-12 106-2q8 30 0 58q-54 6-106 0q-8-28 0-56z';

const BED: Art = art(
  [-186, -96, 300, 108],
  groundShadow(-36, 148).markup,
  slab(-178, -20, 284, 22, 11, '#B9A9EE'),
  softShape(PILLOW, '#CFC4F4', 16),
  softShape(PILLOW, '#EEE8FD', 11),
);

const BLANKET = art(
  [-92, -100, 200, 108],
  softShape('M-40-80q36-12 66 6q20 12 40 8q32-6 32 34v32h-172q30-34 34-80z', '#7DC0E2', 8),
  stroke('M-66 0h163', '#56A3CC', 9),
  star(16, -50, 9, BLOUSE),
  star(72, -42, 7, BLOUSE),
  star(44, -22, 8, BLOUSE),
  star(-2, -18, 6, BLOUSE),
  stroke('M-38-78q-4 44-36 74', BLOUSE_SHADE, 22),
  stroke('M-38-78q-4 44-36 74', BLOUSE, 19),
);

export function sleepingEla(face: Face): readonly RigPart[] {
  return [BED, head(-56, -44, face), bone('breath', 0, -6, BLANKET)];
}
