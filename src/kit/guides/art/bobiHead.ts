import { art, dot, group, mirrored, oval, shape, softShape, stroke } from '@/utils/art';

import { type Bone, bone, type Extras, type Face, type RigPart } from '../rig';
import { CORAL, DARK, eyes, fitted, MOUTH, TONGUE, worn } from './features';

export const FUR = '#FFEFD3';
export const FUR_SHADE = '#EBCFA3';
export const FUR_RIM = '#CDA16A';
export const TAN = '#CC8748';
export const TAN_SHADE = '#B06E36';
const PATCH = '#EDBE88';
const CARRIED_SIZE = 74;
const HAT_SIZE = 92;

/** A tan rim keeps his cream coat clear of a cream ground. */
export function furry(path: string): string {
  return softShape(path, FUR_RIM, 5) + shape(path, FUR);
}

const JAW = art(
  [-18, -4, 36, 32],
  shape('M-14 0h28q-1 19-14 19t-14-19z', MOUTH),
  shape('M-8.5 10q8.5-5 17 0v6q0 10-8.5 10t-8.5-10z', TONGUE),
  stroke('M0 11v7', '#E0708F', 2),
);

/** What shows under his upper lip, which is at this point. */
function mouth(x: number, y: number, face: Face, { carrying }: Extras): RigPart[] {
  if (carrying) return [fitted(carrying, { x, y: y + 29 }, CARRIED_SIZE)];
  return [{ ...bone('mouth', x, y, ...(face.mouth === 'smile' ? [] : [JAW])), speaking: JAW }];
}

const EAR = 'M-3-7c-27 0-45 33-45 61c1 26 30 24 35 0c3-18 14-34 18-50q2-11-8-11z';

function ear(name: string, x: number, y: number, flip: 1 | -1): Bone {
  const markup = group(`scale(${flip} 1)`, shape(EAR, TAN), stroke('M-37 56q0-12 5-24', TAN_SHADE, 3.5));
  return bone(name, x, y, art([-50, -10, 100, 86], markup));
}

const FRONT_SKULL = art(
  [-62, -105, 124, 116],
  furry('M-57-46c0-66 114-66 114 0c4 38-24 52-57 52s-61-14-57-52z'),
  stroke('M-5-94q0-6 5-8M3-94q2-4 7-5', FUR_RIM, 3),
);

const FRONT_MARKINGS = art(
  [-54, -78, 108, 82],
  oval(25, -52, 19, 22, PATCH),
  mirrored(oval(40, -27, 9, 6, CORAL, 0.35)),
  oval(0, -20, 29, 21, '#fff'),
);

const FRONT_NOSE = art(
  [-26, -44, 52, 36],
  mirrored(shape('M0-22q8 12 19 2v-8h-19z', '#fff')),
  mirrored(stroke('M0-28v6q8 12 19 2', DARK, 3.6)),
  softShape('M-10-37q10-5 20 0q0 9-10 11q-10-2-10-11z', DARK, 3),
  oval(-3, -36, 4, 1.8, '#fff', 0.55),
);

/** Seen from the front, turning on his chin. */
export function frontHead(x: number, y: number, face: Face, extras: Extras): Bone {
  const features = [
    FRONT_MARKINGS,
    eyes(face.eyes, -51, [-24, 24]),
    ...mouth(0, -20, face, extras),
    FRONT_NOSE,
  ];
  return bone(
    'head',
    x,
    y,
    FRONT_SKULL,
    bone('gaze', 0, 0, ...features),
    ear('farEar', -37, -84, 1),
    ear('nearEar', 37, -84, -1),
    ...worn(extras.hat, 2, -82, HAT_SIZE, 6),
  );
}

const SIDE_SKULL = art(
  [-44, -90, 132, 103],
  furry('M-38-34c0-62 84-62 88-12c6 4 14 4 22 6c14 6 10 36-14 41c-14 3-30 7-48 7c-30 0-48-14-48-42z'),
  stroke('M6-76q-2-6 2-10M14-75q1-5 6-7', FUR_RIM, 3),
  oval(22, -44, 19, 21, PATCH),
  oval(56, -20, 22, 18, '#fff'),
  oval(18, -16, 9, 6, CORAL, 0.35),
);

const SIDE_NOSE = art(
  [28, -48, 62, 44],
  shape('M35-20q14 16 36 3v-9h-36z', '#fff'),
  stroke('M35-20q14 16 36 3', DARK, 3.6),
  oval(75, -34, 11, 9, DARK),
  dot(77, -38, 2.4, '#fff', 0.55),
);

/** In profile, turning on his neck. */
export function sideHead(x: number, y: number, face: Face, extras: Extras): Bone {
  return bone(
    'head',
    x,
    y,
    SIDE_SKULL,
    eyes(face.eyes, -44, [26]),
    ...mouth(52, -16, face, extras),
    SIDE_NOSE,
    ear('nearEar', 0, -68, 1),
    ...worn(extras.hat, 6, -64, HAT_SIZE, -4),
  );
}
