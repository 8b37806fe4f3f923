import { art, dot, group, mirrored, oval, shape, softShape, stroke } from '@/utils/art';

import { type Bone, bone, type Extras, type Face } from '../rig';
import { CORAL, DARK, eyes, MOUTH, TONGUE, worn } from './features';

export const SKIN = '#F7CFAE';
export const SKIN_SHADE = '#E3A67C';
const HAIR = '#6B4231';
const HAIR_SHADE = '#583527';
const HAIR_SHINE = '#8A5A44';
const BOW_SIZE = 76;

function ear(x: number, y: number): string {
  return dot(x, y, 13, SKIN) + dot(x + Math.sign(x) * 2, y, 6.5, '#E9B088');
}

function earmuff(x: number, y: number): string {
  return oval(x, y, 17, 21, '#E9DCC8') + oval(x, y, 15, 19, '#FFFBF2') + oval(x, y, 8, 11, '#FBD3CB');
}

const FRONT_SKULL = [
  mirrored(dot(65, -132, 29, HAIR), stroke('M66-150q14 2 18 15', HAIR_SHINE, 4)),
  shape('M-73-46c-26-136 172-136 146 0z', HAIR),
  mirrored(stroke('M71-114q-10-15-26-23', CORAL, 10), ear(70, -49)),
  shape('M-68-68c0-72 136-72 136 0c4 50-28 74-68 74s-72-24-68-74z', SKIN),
  shape('M-75-58c-6-102 156-102 150 0q-38-14-55-50q-28 40-95 50z', HAIR),
  stroke('M-46-112q12-16 32-20M-3-134h5', HAIR_SHINE, 5),
].join('');

const FRONT_EARMUFFS = stroke('M-75-66c-4-98 154-98 150 0', '#F6CB5B', 7) + mirrored(earmuff(75, -52));

const SIDE_SKULL = [
  dot(34, -144, 26, HAIR_SHADE),
  stroke('M15-143q20 0 37 14', '#DB6F60', 10),
  dot(-62, -128, 29, HAIR),
  stroke('M-64-146q-14 2-18 15', HAIR_SHINE, 4),
  shape('M-42-12c-50-26-50-130 36-134c56-2 84 36 76 84z', HAIR),
  stroke('M-71-108q9-17 27-26', CORAL, 10),
  shape('M-42-62c0-72 112-72 112-6c0 10 5 18 5 30c0 28-26 44-60 44s-57-22-57-68z', SKIN),
  shape('M-48-44c-22-104 132-124 123-22q-18-12-26-40q-18 30-64 40q-6 12-14 22z', HAIR),
  ear(-38, -42),
  stroke('M-36-108q12-16 32-21M7-131h5', HAIR_SHINE, 5),
].join('');

const SIDE_EARMUFFS = stroke('M-38-62q-2-56 30-82', '#F6CB5B', 7) + earmuff(-38, -45);

const OPEN_MOUTH =
  softShape('M-13 0q13 3 26 0q-2 16-13 16t-13-16z', MOUTH, 3) + shape('M-8 13q8-9 16 0q-8 7-16 0z', TONGUE);

const MOUTHS: Record<Face['mouth'], string> = {
  smile: stroke('M-12 2q12 13 24 0', MOUTH, 4),
  open: OPEN_MOUTH,
  round: oval(0, 8, 6.5, 8, MOUTH),
  yawn: oval(-2, 8, 12, 14, MOUTH) + oval(-2, 16, 7.5, 5, TONGUE),
};

const MOUTH_BOUNDS = [-20, -8, 40, 34] as const;

/** For an eye at the origin, on its right. */
const LASHES: Record<Face['eyes'], string> = {
  open: 'M8-4l4.5-3',
  wide: 'M9-6l4.5-3',
  happy: 'M8 1l5-2',
  shut: 'M8 1l5 2',
};

const VIEWS = {
  front: {
    skull: FRONT_SKULL,
    earmuffs: FRONT_EARMUFFS,
    cheeksAndNose: mirrored(oval(45, -28, 12, 8, CORAL, 0.45)) + stroke('M-4-36q4 4 8 0', '#D99A74', 3.5),
    middle: 0,
    eyeReach: 28,
  },
  side: {
    skull: SIDE_SKULL,
    earmuffs: SIDE_EARMUFFS,
    cheeksAndNose:
      oval(-4, -27, 12, 8, CORAL, 0.45) +
      oval(66, -28, 6, 7, CORAL, 0.45) +
      stroke('M39-40q7 3 1 7', '#D99A74', 3.5),
    middle: 33,
    eyeReach: 21,
  },
};

export type View = keyof typeof VIEWS;

/** It turns on her chin. From the side, her face is three-quarters round. */
export function elaHead(view: View, x: number, y: number, face: Face, { outfit, hat }: Extras): Bone {
  const { skull, earmuffs, cheeksAndNose, middle, eyeReach } = VIEWS[view];
  const lashes = mirrored(group(`translate(${eyeReach} 0)`, stroke(LASHES[face.eyes], DARK, 3)));
  const features = bone(
    'gaze',
    0,
    0,
    art([-60, -44, 136, 28], cheeksAndNose),
    { ...eyes(face.eyes, -48, [-eyeReach, eyeReach], lashes), at: { x: middle, y: -48 } },
    {
      ...bone('mouth', middle, -24, art(MOUTH_BOUNDS, MOUTHS[face.mouth])),
      speaking: art(MOUTH_BOUNDS, OPEN_MOUTH),
    },
  );
  const drawn = art([-98, -170, 196, 180], skull, outfit === 'winter' ? earmuffs : '');
  return bone('head', x, y, drawn, ...worn(hat, -2, -124, BOW_SIZE, -6), features);
}
