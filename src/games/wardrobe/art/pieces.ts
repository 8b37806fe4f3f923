import { type Art, art, group } from '@/kit/pure';

import type { Worn } from '../rules';
import { ARM, BACK_HAIR, EYES, FACE, LEG, onArm, onLeg, PLAITS, SMILING_EYES, TRUNK } from './body';
import { CLOTHES } from './clothes';
import { GLASSES } from './glasses';
import { SHOES } from './shoes';

type Bounds = Parameters<typeof art>[0];
type Pair = { readonly left: Art; readonly right: Art };

const HEAD: Bounds = [-100, 4, 200, 198];
const EYES_BOUNDS: Bounds = [-40, 100, 80, 26];
const BODY: Bounds = [-86, 146, 172, 180];

/** Left and right are as the child sees them. */
function pairOf([x, y, width, height]: Bounds, markup: string): Pair {
  return {
    left: art([-x - width, y, width, height], group('scale(-1 1)', markup)),
    right: art([x, y, width, height], markup),
  };
}

const arms = (markup: string): Pair => pairOf([14, 162, 78, 116], markup);
const legs = (markup: string): Pair => pairOf([-4, 250, 86, 156], markup);

/** The doll herself, in the parts that move. */
export const DOLL = {
  legs: legs(LEG),
  trunk: art(BODY, TRUNK),
  face: art(HEAD, BACK_HAIR, PLAITS, FACE),
  eyes: art(EYES_BOUNDS, EYES),
  smilingEyes: art(EYES_BOUNDS, SMILING_EYES),
  arms: arms(ARM),
};

type Pieces = Record<'wings' | 'hood' | 'body' | 'hat' | 'glasses', Art> &
  Record<'trousers' | 'shoes' | 'sleeves', Pair>;

/** What she wears, cut to move with those parts. A piece that an outfit lacks has no markup. */
export function piecesOf(worn: Worn): Pieces {
  const { wings = '', leg, body, sleeve } = CLOTHES[worn.clothes];
  const { hood = '', hat = '' } = CLOTHES[worn.headwear];
  return {
    wings: art([-106, 160, 212, 130], wings),
    hood: art(HEAD, hood),
    trousers: legs(onLeg(leg)),
    shoes: legs(onLeg(SHOES[worn.shoes])),
    body: art(BODY, body),
    hat: art(HEAD, hat),
    glasses: art(HEAD, GLASSES[worn.glasses]),
    sleeves: arms(onArm(sleeve)),
  };
}
