import { type Art, art, group, mirrored, oval, shape, slab, stroke } from '@/kit/pure';

import type { Category, Item, Outfit } from '../rules';
import { ARM, EYES, FACE, LEG, onArm, onLeg, SMILING_EYES, TRUNK } from './body';
import { CLOTHES } from './clothes';
import { GLASSES } from './glasses';
import { BROWN } from './sewing';
import { SHOES } from './shoes';

type Bounds = Parameters<typeof art>[0];
type Pair = { readonly left: Art; readonly right: Art };

const HEAD: Bounds = [-100, 4, 200, 198];
const EYES_BOUNDS: Bounds = [-40, 100, 80, 26];
const BODY: Bounds = [-86, 146, 172, 180];

/** Left and right are as the child sees them. */
function pairOf([x, y, width, height]: Bounds, markup: string): Pair {
  return {
    left: art([-x - width, y, width, height], markup && group('scale(-1 1)', markup)),
    right: art([x, y, width, height], markup),
  };
}

const arms = (markup: string): Pair => pairOf([14, 162, 78, 116], markup);
const legs = (markup: string): Pair => pairOf([-4, 250, 86, 156], markup);

/** The doll herself, in the parts that move. */
export const DOLL = {
  legs: legs(LEG),
  trunk: art(BODY, TRUNK),
  face: art(HEAD, FACE),
  eyes: art(EYES_BOUNDS, EYES),
  smilingEyes: art(EYES_BOUNDS, SMILING_EYES),
  arms: arms(ARM),
};

export type Pieces = Record<'behind' | 'body' | 'hat' | 'glasses', Art> &
  Record<'trousers' | 'shoes' | 'sleeves', Pair>;

/** What she wears, cut to move with those parts. A piece that an outfit lacks has no markup. */
export function piecesOf(outfit: Outfit): Pieces {
  const { wings = '', leg, body, hood = '', hat = '', sleeve } = CLOTHES[outfit.clothes];
  return {
    behind: art([-106, 14, 212, 290], wings, hood),
    trousers: legs(leg ? onLeg(leg) : ''),
    shoes: legs(onLeg(SHOES[outfit.shoes])),
    body: art(BODY, body),
    hat: art(HEAD, hat),
    glasses: art(HEAD, GLASSES[outfit.glasses]),
    sleeves: arms(onArm(sleeve)),
  };
}

/** Each category's pictures lie in the doll's own space, so one that flies to her lands where it is worn. */
const SHOWN: Readonly<Record<Category, Bounds>> = {
  clothes: [-92, 132, 184, 228],
  shoes: [-76, 312, 152, 100],
  glasses: [-68, 48, 136, 132],
};

/** Tights stay in the drawer, so that a coat or a dress hangs as itself. */
const WITH_TIGHTS: readonly Item[] = ['raincoat', 'party-dress', 'bee-costume', 'winter-coat', 'doctor-coat'];

function hanging(item: Item<'clothes'>): string {
  const { wings = '', leg = '', body, sleeve } = CLOTHES[item];
  return (
    group('scale(.88 1)', wings) +
    (WITH_TIGHTS.includes(item) ? '' : mirrored(onLeg(leg))) +
    body +
    mirrored(onArm(sleeve))
  );
}

function pictures<Of extends Item>(
  bounds: Bounds,
  drawn: Record<Of, unknown>,
  draw: (item: Of) => string,
): Record<Of, Art> {
  return Object.fromEntries(
    (Object.keys(drawn) as Of[]).map((item) => [item, art(bounds, draw(item))]),
  ) as Record<Of, Art>;
}

export const PICTURES: Readonly<Record<Item, Art>> = {
  ...pictures(SHOWN.clothes, CLOTHES, hanging),
  ...pictures(SHOWN.shoes, SHOES, (item) => mirrored(onLeg(SHOES[item]))),
  ...pictures(SHOWN.glasses, GLASSES, (item) => GLASSES[item]),
  'no-glasses': art([-94, 26, 188, 182], FACE, EYES),
};

/** What each thing is kept on. It stays in the wardrobe when the thing is carried off. */
export const STANDS: Readonly<Record<Category, Art>> = {
  clothes: art(
    SHOWN.clothes,
    stroke('M0 166V156C12 152 10 137 0 137Q-7 137-8 144', BROWN.tint, 4),
    stroke('M-36 178L0 163L36 178Z', BROWN.tint, 7),
  ),
  shoes: art(SHOWN.shoes, oval(0, 397, 68, 11, '#EEDDBE')),
  glasses: art(
    SHOWN.glasses,
    slab(-12, 156, 24, 18, 4, '#E6CDA8'),
    slab(-30, 170, 60, 9, 4.5, '#E6CDA8'),
    shape('M0 60C36 60 56 84 56 114S32 164 0 164S-56 144-56 114S-36 60 0 60Z', '#F4E2C6'),
    mirrored(stroke('M19 112q7 7 14 0', BROWN.tint, 3)),
    stroke('M-9 144q9 8 18 0', BROWN.tint, 3),
  ),
};

export const TAB_PICTURES: Readonly<Record<Category, Art>> = {
  clothes: art([-82, 158, 164, 164], PICTURES['party-dress'].markup),
  shoes: art([0, 320, 64, 78], onLeg(SHOES['rain-boots'])),
  glasses: art([-56, 88, 112, 50], GLASSES['square-glasses']),
};
