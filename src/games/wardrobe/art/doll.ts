import { type Art, art, type Box, group, mirrored } from '@/kit/pure';

import type { Item } from '../items';
import type { DollId, Outfit, Piece } from '../outfit';
import { arm, HIP, leg, NECK, onArm, onLeg, SHOULDER, trunk } from './body';
import { beachClothes, dungarees, pyjamas, raincoat, winterCoat } from './clothes';
import { beeCostume, doctorCoat, partyDress } from './costumes';
import { DYES } from './dyes';
import { GLASSES } from './glasses';
import { eyes, head, SKINS } from './heads';
import type { Cloth } from './prints';
import { SHOES } from './shoes';
import type { Garment } from './garmentParts';

const CLOTHES: Readonly<Record<Item<'clothes'>, (cloth: Cloth) => Garment>> = {
  raincoat,
  pyjamas,
  dungarees,
  'winter-coat': winterCoat,
  'beach-clothes': beachClothes,
  'party-dress': partyDress,
  'doctor-coat': doctorCoat,
  'bee-costume': beeCostume,
};

export function garmentOf({ item, colour, pattern }: Piece<'clothes'>): Garment {
  return CLOTHES[item]({ ...DYES[colour], pattern });
}

export function shoeOf({ item, colour }: Piece<'shoes'>): string {
  return SHOES[item](DYES[colour]);
}

export function glassesOf({ item, colour }: Piece<'glasses'>): string {
  return GLASSES[item](DYES[colour]);
}

/** A dressed doll, from back to front. The arm, leg and shoe are those on the right as the child sees it. */
export type Layers = Readonly<Record<'back' | 'leg' | 'shoe' | 'arm' | 'body' | 'head' | 'glasses', string>>;

export const LAYER_BOUNDS = {
  back: { x: -112, y: 14, width: 224, height: 270 },
  leg: { x: -4, y: 250, width: 62, height: 146 },
  shoe: { x: -4, y: 318, width: 86, height: 90 },
  arm: { x: 12, y: 164, width: 92, height: 112 },
  body: { x: -82, y: 146, width: 164, height: 178 },
  head: { x: -100, y: 4, width: 200, height: 198 },
  eyes: { x: -40, y: 100, width: 80, height: 26 },
  glasses: { x: -68, y: 82, width: 136, height: 62 },
} as const satisfies Record<string, Box>;

export function layersOf(doll: DollId, outfit: Outfit): Layers {
  const skin = SKINS[doll];
  const { wings = '', hood = '', hat = '', ...garment } = garmentOf(outfit.clothes);
  return {
    back: wings + hood,
    leg: onLeg(leg(skin), garment.leg),
    shoe: onLeg(shoeOf(outfit.shoes)),
    arm: onArm(arm(skin), garment.sleeve),
    body: trunk(skin) + garment.body,
    head: head(doll) + hat,
    glasses: glassesOf(outfit.glasses),
  };
}

/** One flat drawing, in the doll's own space. */
export function standingDoll(doll: DollId, outfit: Outfit): Art {
  const { back, leg, shoe, arm, body, head, glasses } = layersOf(doll, outfit);
  return art([-112, 4, 224, 404], back, mirrored(leg, shoe, arm), body, head, eyes(doll), glasses);
}

/** One flat drawing of a doll who sits as a rag doll does, legs apart. Its seat is on the bottom edge. */
export function sittingDoll(doll: DollId, outfit: Outfit): Art {
  const { back, leg, shoe, arm, body, head, glasses } = layersOf(doll, outfit);
  const spread = `translate(8 280) rotate(-80) scale(.84) translate(${-HIP.x} ${-HIP.y})`;
  const slump = `translate(0 ${NECK.y}) scale(1 .88) translate(0 ${-NECK.y})`;
  return art(
    [-130, 4, 260, 316],
    back,
    mirrored(group(spread, leg, shoe), group(`rotate(4 ${SHOULDER.x} ${SHOULDER.y})`, arm)),
    group(slump, body),
    head,
    eyes(doll),
    glasses,
  );
}
