import { art, type Art, group, softShape, stroke } from '@/utils/art';

import { type Bone, bone } from '../rig';
import type { Cloth, Clothes } from './elaClothes';
import { SKIN, SKIN_SHADE } from './elaHead';

type Lines = readonly (readonly [path: string, width: number])[];

const BARE: Cloth = [SKIN, SKIN_SHADE];

/** Thick lines with one darker rim round them all, so that a hand shows against a cheek. */
export function flesh(lines: Lines, [fill, shade]: Cloth = BARE): string {
  const pass = (colour: string, extra: number): string =>
    lines.map(([path, width]) => stroke(path, colour, width + extra)).join('');
  return pass(shade, 3.4) + pass(fill, 0);
}

/** Each hangs down from the middle of its palm, with the thumb to the left. `creases` part the fingers. */
const HANDS = {
  soft: {
    lines: [
      ['M0-2v5', 22],
      ['M-6-6l-8 6', 8.5],
    ],
    creases: 'M-3 9v4M3.5 9v4',
  },
  spread: {
    lines: [
      ['M0-2v2', 22],
      ['M-6-4l-13 5', 8],
      ['M-6 4l-6 14', 7],
      ['M-1 5l-1 17', 7],
      ['M4 5l4 15', 7],
      ['M8 1l8 12', 6.5],
    ],
    creases: 'M-6 12l-1 4M2.5 12l.5 4M9.5 9l2 3',
  },
  flat: {
    lines: [
      ['M0-4v8', 21],
      ['M-6.5 2v14', 8],
      ['M0 2v17', 8],
      ['M6.5 2v14', 8],
      ['M-7-6l-9 9', 8],
    ],
    creases: 'M-3.3 10v9M3.3 10v9',
  },
  pointing: {
    lines: [
      ['M0-2v3', 22],
      ['M6 3v21', 8.5],
      ['M-6 1v6', 9],
      ['M0 3v6', 9],
    ],
    creases: 'M-4 7v4M1.5 7v6',
  },
} as const;

export type Hand = keyof typeof HANDS;

type Spot = readonly [x: number, y: number];

/** Lengths vary with the pose, since an arm that points at the reader looks short. Angles are clockwise from straight down. */
export type Arm = {
  readonly hand: Hand;
  readonly upper: number;
  readonly fore: number;
  readonly atShoulder: number;
  readonly atElbow: number;
};

const USUAL_LENGTH = 38;

/** Lengths near the usual one become it, so that most poses share their drawings. */
function lengthOf(x: number, y: number): number {
  const length = Math.round(Math.hypot(x, y));
  return Math.abs(length - USUAL_LENGTH) <= 6 ? USUAL_LENGTH : length;
}

/** An arm from the shoulder through the elbow to the palm. Both are measured from the shoulder, with x outward. */
export function reach([elbowX, elbowY]: Spot, [palmX, palmY]: Spot, hand: Hand = 'soft'): Arm {
  const angle = (x: number, y: number): number => Math.round((Math.atan2(-x, y) * 180) / Math.PI);
  const atShoulder = angle(elbowX, elbowY);
  return {
    hand,
    upper: lengthOf(elbowX, elbowY),
    fore: lengthOf(palmX - elbowX, palmY - elbowY),
    atShoulder,
    atElbow: ((angle(palmX - elbowX, palmY - elbowY) - atShoulder + 540) % 360) - 180,
  };
}

const PUFF = 'M-12 0c0-15 24-15 24 0l2 15q-14 5-28 0z';

function upperArm(length: number, { sleeve, cuff }: Clothes): string {
  if (cuff) return flesh([[`M0 0v${length}`, 23]], sleeve);
  return flesh([[`M0 4V${length}`, 19]]) + softShape(PUFF, sleeve[1], 6) + softShape(PUFF, sleeve[0], 3);
}

function forearm({ fore, hand, atElbow }: Arm, { sleeve, cuff, gloves = BARE }: Clothes): string {
  const { lines, creases } = HANDS[hand];
  const [fill, width] = cuff ? [sleeve, 22] : [BARE, 18];
  // An open elbow has no rim across it. A folded one needs the whole rim, to part forearm from upper arm.
  const folded = Math.abs(atElbow) > 100;
  const limb =
    flesh([[`M0 ${folded ? 0 : 5}V${fore - 16}`, width]], fill) + stroke('M0 0v6', fill[0], width + 0.5);
  const palm = group(`translate(0 ${fore})`, flesh(lines, gloves), stroke(creases, gloves[1], 1.6));
  if (cuff) return limb + palm + flesh([[`M-8 ${fore - 15}h16`, 7]], cuff);
  return limb + palm + stroke(`M0 ${fore - 20}v14`, SKIN, 17.5);
}

type ArmParts = { readonly arm: Arm; readonly clothes: Clothes; readonly held?: Art; readonly flip: 1 | -1 };

/** `held` is drawn about the palm, under the fingers. */
export function armBone(
  side: 'near' | 'far',
  x: number,
  y: number,
  { arm, clothes, held, flip }: ArmParts,
): Bone {
  const lower = art([-27, -15, 54, arm.fore + 47], group(`scale(${flip} 1)`, forearm(arm, clothes)));
  const inHand = held && {
    box: { ...held.box, y: held.box.y + arm.fore },
    markup: group(`translate(0 ${arm.fore})`, held.markup),
  };
  return bone(
    `${side}Arm`,
    x,
    y,
    art([-18, -16, 36, arm.upper + 31], upperArm(arm.upper, clothes)),
    bone(`${side}Forearm`, 0, arm.upper, ...(inHand ? [inHand, lower] : [lower])),
  );
}
