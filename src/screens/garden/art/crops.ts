import { type Art, art, dot, dots, group, mirrored, oval, shape, slab, stroke } from '@/utils/art';

import { type Bed, type Crop, isRipe } from '../bed';
import { PAINT } from './paints';
import { leaf } from './plants';
import { FLOWER } from './playthings';

const STRAWBERRY = [
  shape('M0-17c26-8 26 26 0 42c-26-16-26-50 0-42z', '#E9584F'),
  shape('M14-17c12 8 6 30-14 42q17-20 14-42z', '#CF443F'),
  dots(
    [
      [-10, -4],
      [0, -2],
      [9, -4],
      [-5, 6],
      [5, 6],
      [0, 15],
    ].map(([x = 0, y = 0]) => ({ x, y })),
    1.4,
    '#FDE6A0',
  ),
  shape('M0-20l14-2l-5 6l4 6l-9-3l-4 6l-4-6l-9 3l4-6l-5-6z', PAINT.leafShade),
  stroke('M0-19q0-5 3-7', PAINT.leafShade, 3),
].join('');

const CARROT_TOP =
  stroke('M0-10v-17M-2-10l-9-13M2-10l9-13', PAINT.leafShade, 5.5) + stroke('M0-14v-12', PAINT.leaf, 2.5);
const CARROT_ROOT =
  shape('M-11-6q0-7 11-7t11 7q-2 22-11 37q-9-15-11-37z', '#F4953F') +
  stroke('M-9 0h7M3 7h5M-5 14h5', '#D9772B', 1.8);

/** Picked, and drawn about its middle. */
export const CROP_ART: Record<Crop, Art> = {
  flower: art(
    [-32, -32, 64, 64],
    stroke('M0 0q-2 16 0 29', PAINT.leafShade, 4),
    group('translate(0 24) rotate(-34) scale(.55)', leaf(PAINT.leafShade)),
    group('translate(0 28) scale(.42)', FLOWER.bloom.markup),
  ),
  strawberry: art([-32, -32, 64, 64], STRAWBERRY),
  carrot: art([-32, -32, 64, 64], group('rotate(24)', CARROT_TOP, CARROT_ROOT)),
};

function leaves(y: number, scale: number, colour: string): string {
  return mirrored(group(`translate(0 ${y}) rotate(-28) scale(${scale})`, leaf(colour)));
}

function plant(bed: Bed): string {
  if (bed.waterings === 0)
    return group('rotate(20 0 -26)', oval(0, -27, 4.5, 6.5, '#F3D9A4'), stroke('M0-31v7', '#D9B779', 1.2));
  if (bed.waterings === 1) return stroke('M0-22v-13', PAINT.leafShade, 3) + leaves(-34, 0.45, '#6DB77A');
  if (!isRipe(bed))
    return (
      stroke('M0-22q-2-14 0-28', PAINT.leafShade, 3.4) +
      leaves(-26, 0.68, PAINT.leafShade) +
      leaves(-40, 0.5, '#6DB77A') +
      oval(0, -54, 5, 7, PAINT.leaf)
    );
  return {
    flower: group('translate(0 -19) scale(.39)', FLOWER.stem.markup, FLOWER.bloom.markup),
    strawberry:
      leaves(-24, 0.9, PAINT.leafShade) +
      stroke('M-8-22q-14-44 8-44', PAINT.leafShade, 3) +
      group('translate(3 -46) scale(.8)', STRAWBERRY),
    carrot: group(
      'translate(0 -32) scale(1.35)',
      CARROT_TOP,
      shape('M-11-6q0-7 11-7t11 7l-2 13h-18z', '#F4953F'),
      stroke('M-9-3h7M3 2h5', '#D9772B', 1.6),
    ),
  }[bed.crop];
}

/** A planter. While its crop is in someone's hand, it shows bare soil. */
export function bedArt(bed: Bed, picked: boolean): Art {
  return art(
    [-48, -78, 96, 78],
    oval(0, -5, 46, 5, PAINT.shadow, 0.17),
    shape('M-38-20q4-9 20-8q18-4 36 0q16-1 20 8z', '#7A5238'),
    dot(-24, -24, 1.5, '#9C7254') + dot(20, -25, 1.5, '#9C7254') + dot(28, -23, 1.2, '#9C7254'),
    picked ? '' : plant(bed),
    slab(-40, -21, 80, 16, 3, '#CF9A68'),
    stroke('M-38-13h76', PAINT.wood, 1.4),
    mirrored(slab(-43, -25, 8, 22, 3, PAINT.wood)),
  );
}
