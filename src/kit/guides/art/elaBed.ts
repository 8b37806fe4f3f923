import { art, dot, group, shape, slab, softShape, star, stroke } from '@/utils/art';

import { bone, type Extras, type Face, type RigPart } from '../rig';
import { armBone, reach } from './elaArm';
import { clothesFor } from './elaClothes';
import { elaHead } from './elaHead';
import { groundShadow } from './features';

const WOOD = '#C08D5C';
const WOOD_SHADE = '#9A6844';
const SHEET = '#FFFBF2';
const SHEET_SHADE = '#E3D3B6';
const PILLOW = 'M-168-138q52-14 106-2q8 30 0 58q-54 6-106 0q-8-28 0-56z';

function post(x: number, height: number): string {
  return (
    slab(x - 10, -height, 20, height + 2, 9, WOOD) +
    dot(x, -height - 4, 14, WOOD) +
    dot(x - 4, -height - 8, 4, '#DDB184')
  );
}

const BED = art(
  [-222, -194, 372, 206],
  groundShadow(-36, 184).markup,
  slab(-188, -80, 304, 40, 16, SHEET),
  softShape(PILLOW, '#CFC4F4', 16),
  softShape(PILLOW, '#F4F0FF', 11),
  slab(-192, -50, 312, 26, 4, WOOD_SHADE),
  post(-194, 172),
  post(122, 112),
);

const BLANKET = art(
  [-62, -108, 176, 122],
  softShape(
    'M-4-88q24-6 44 6q14 8 30 2q36-10 38 30v52q-14 8-28 0q-14 8-28 0q-14 8-28 0q-14 8-28 0q-14 8-28 0q30-36 28-90z',
    '#7DC0E2',
    8,
  ),
  star(44, -58, 9, SHEET),
  star(88, -54, 7, SHEET),
  star(66, -26, 9, SHEET),
  star(24, -20, 7, SHEET),
  star(96, -16, 5, SHEET),
  stroke('M-2-86q0 50-32 84', SHEET_SHADE, 23),
  stroke('M-2-86q0 50-32 84', SHEET, 20),
);

export const ARM_ON_BLANKET = reach([22, 26], [56, 14]);

/** She wears pyjamas in bed, whatever outfit was asked for. */
export function sleepingEla(face: Face, { hat }: Extras): readonly RigPart[] {
  const clothes = clothesFor('pyjamas');
  const shoulders = art(
    [-84, -138, 96, 84],
    group('translate(-40 -96)', shape('M-20-22q30-22 64-14l-12 74h-66z', clothes.sleeve[0])),
  );
  return [
    BED,
    shoulders,
    bone('breath', 0, -44, BLANKET),
    armBone('near', -44, -92, { arm: ARM_ON_BLANKET, clothes, flip: -1 }),
    elaHead('front', -62, -108, face, { hat }),
  ];
}
