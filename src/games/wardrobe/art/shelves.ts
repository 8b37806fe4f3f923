import { type Art, art, group, mirrored, oval, stroke } from '@/kit/pure';

import { type Category, type Item, ITEMS } from '../rules';
import { BACK_HAIR, EYE_LEVEL, EYES, FACE, onArm, onLeg } from './body';
import { CLOTHES } from './clothes';
import { GLASSES } from './glasses';
import { at, BROWN } from './sewing';
import { SHOES } from './shoes';

type Bounds = Parameters<typeof art>[0];

export type Shelved = {
  /** What it is kept on, which stays in the wardrobe when it is carried off. */
  readonly stand: Art;
  readonly picture: Art;
  /** In the doll's own space, so that it lands where it is worn. */
  readonly inFlight: Art;
};

const HANGER = stroke('M0 166V158C11 154 9 141 0 141Q-7 141-8 147M-34 178L0 164L34 178Z', BROWN.tint, 5);

/** How far each garment reaches to the side and down. Leggings stay in the drawer, so a coat hangs as itself. */
const HANGING: Readonly<Record<Item<'clothes'>, { reach: number; hem: number; legs?: true }>> = {
  raincoat: { reach: 78, hem: 312 },
  pyjamas: { reach: 78, hem: 358, legs: true },
  dungarees: { reach: 66, hem: 358, legs: true },
  'winter-coat': { reach: 83, hem: 304 },
  'beach-clothes': { reach: 62, hem: 306, legs: true },
  'party-dress': { reach: 82, hem: 322 },
  'doctor-coat': { reach: 78, hem: 312 },
  'bee-costume': { reach: 86, hem: 306 },
};

function onHanger(item: Item<'clothes'>): Shelved {
  const { wings = '', leg, body, sleeve } = CLOTHES[item];
  const { reach, hem, legs } = HANGING[item];
  const bounds: Bounds = [-reach, 137, 2 * reach, hem - 137];
  const picture = art(
    bounds,
    group('scale(.82 1)', wings),
    legs ? mirrored(onLeg(leg)) : '',
    body,
    mirrored(onArm(sleeve)),
  );
  return { stand: art(bounds, HANGER), picture, inFlight: picture };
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
function onShelf(item: Item<'shoes'>): Shelved {
  const shoe = SHOES[item];
  const height = SHOE_HEIGHTS[item];
  const [aside, above] = height > 50 ? [24, 38] : [14, 46];
  const bounds: Bounds = [
    -21,
    -height - above - 2,
    aside + (item === 'flippers' ? 78 : 64),
    height + above + 14,
  ];
  const both = (drawn: string): Art => art(bounds, at(aside, -above, drawn), drawn);
  return {
    stand: both(oval(11, 2, 31, 6, '#EDD3A8')),
    picture: both(shoe),
    inFlight: art([-78, 318, 156, 90], mirrored(onLeg(shoe))),
  };
}

/** The face behind a pair is pale, so that the glasses stand out. "No glasses" is her own face. */
function onFace(item: Item<'glasses'>): Shelved {
  const bounds: Bounds = [-69, 36, 138, 130];
  const face = BACK_HAIR + FACE + EYES;
  const glasses = group(`translate(0 ${EYE_LEVEL}) scale(1.1) translate(0 ${-EYE_LEVEL})`, GLASSES[item]);
  return {
    stand: art(bounds, `<g opacity="0.3">${face}</g>`),
    picture: art(bounds, item === 'no-glasses' ? face : glasses),
    inFlight: art(bounds, GLASSES[item]),
  };
}

export const SHELVED = Object.fromEntries([
  ...ITEMS.clothes.map((item) => [item, onHanger(item)]),
  ...ITEMS.shoes.map((item) => [item, onShelf(item)]),
  ...ITEMS.glasses.map((item) => [item, onFace(item)]),
]) as Readonly<Record<Item, Shelved>>;

export const TAB_PICTURES: Readonly<Record<Category, Art>> = {
  clothes: art([-82, 158, 164, 164], SHELVED['party-dress'].picture.markup),
  shoes: art([-21, -74, 64, 78], SHOES['rain-boots']),
  glasses: art([-56, 88, 112, 50], GLASSES['square-glasses']),
};
