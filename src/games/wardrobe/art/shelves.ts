import { type Art, art, group, mirrored, oval, slab, stroke } from '@/kit/pure';

import { type Category, type Item, ITEMS } from '../items';
import { type DollId, fromShelf, type Piece } from '../outfit';
import { EYE_LEVEL, onArm, onLeg } from './body';
import { garmentOf, glassesOf, shoeOf } from './doll';
import { eyes, head } from './heads';
import { at, BROWN } from './shapes';

type Bounds = Parameters<typeof art>[0];

export type Shelved = {
  readonly picture: Art;
  /** In the doll's own space, so that it lands where it is worn. */
  readonly inFlight: Art;
};

const HANGER = stroke('M0 166V160C10 156 8 145 0 145Q-6 145-7 150M-30 178L0 165L30 178Z', BROWN.tint, 5);
const SHADOW = '#EDD3A8';

/** How far each garment reaches to the side and down. Leggings stay in the drawer, so a coat hangs as itself. */
const HANGING: Readonly<Record<Item<'clothes'>, { reach: number; hem: number; legs?: true }>> = {
  raincoat: { reach: 84, hem: 310 },
  pyjamas: { reach: 84, hem: 358, legs: true },
  dungarees: { reach: 66, hem: 358, legs: true },
  'winter-coat': { reach: 90, hem: 304 },
  'beach-clothes': { reach: 66, hem: 306, legs: true },
  'party-dress': { reach: 82, hem: 322 },
  'doctor-coat': { reach: 84, hem: 310 },
  'bee-costume': { reach: 92, hem: 306 },
};

function onHanger(piece: Piece<'clothes'>): Shelved {
  const { wings = '', leg, body, sleeve } = garmentOf(piece);
  const { reach, hem, legs } = HANGING[piece.item];
  const bounds: Bounds = [-reach, 141, 2 * reach, hem - 141];
  const behind = group('scale(.84 1)', wings);
  const garment = [legs ? mirrored(onLeg(leg)) : '', mirrored(onArm(sleeve)), body];
  return { picture: art(bounds, behind, HANGER, ...garment), inFlight: art(bounds, behind, ...garment) };
}

const SHOE_HEIGHTS: Readonly<Record<Item<'shoes'>, number>> = {
  'rain-boots': 71,
  slippers: 58,
  trainers: 41,
  'snow-boots': 65,
  sandals: 35,
  'ballet-shoes': 41,
  flippers: 42,
  skates: 58,
};

/** One behind the other, which shows them far larger than side by side would. */
function onShelf(piece: Piece<'shoes'>): Shelved {
  const shoe = shoeOf(piece);
  const standing = oval(11, 2, 31, 6, SHADOW) + shoe;
  const height = SHOE_HEIGHTS[piece.item];
  const [aside, above] = height > 50 ? [38, 18] : [18, 44];
  const width = aside + (piece.item === 'flippers' ? 78 : 64);
  return {
    picture: art(
      [-21, -height - above - 2, width, height + above + 14],
      at(aside, -above, standing),
      standing,
    ),
    inFlight: art([-78, 318, 156, 90], mirrored(onLeg(shoe))),
  };
}

/** Each pair rests on a little wooden stand. "No glasses" is the doll's own bare face. */
function onStand(piece: Piece<'glasses'>, doll: DollId): Shelved {
  const glasses = glassesOf(piece);
  const stand = [
    oval(0, 164, 34, 6, SHADOW),
    slab(-4, EYE_LEVEL, 8, 46, 4, '#D9B382'),
    slab(-24, 155, 48, 9, 4.5, BROWN.tint),
  ];
  return {
    picture:
      piece.item === 'no-glasses'
        ? art([-92, 22, 184, 178], head(doll), eyes(doll))
        : art([-65, 72, 130, 102], ...stand, glasses),
    inFlight: art([-68, 82, 136, 62], glasses),
  };
}

function isIn<Of extends Category>(piece: Piece, category: Of): piece is Piece<Of> {
  return (ITEMS[category] as readonly Item[]).includes(piece.item);
}

export function shelved(piece: Piece, doll: DollId): Shelved {
  if (isIn(piece, 'clothes')) return onHanger(piece);
  return isIn(piece, 'shoes') ? onShelf(piece) : onStand(piece as Piece<'glasses'>, doll);
}

export function tabPicture(category: Category): Art {
  if (category === 'shoes') return art([-21, -74, 64, 78], shoeOf(fromShelf('rain-boots')));
  if (category === 'glasses') return art([-64, 88, 128, 50], glassesOf(fromShelf('square-glasses')));
  const { body, sleeve } = garmentOf({ item: 'pyjamas', colour: 'blue', pattern: 'plain' });
  return art([-84, 156, 168, 124], mirrored(onArm(sleeve)), body);
}
